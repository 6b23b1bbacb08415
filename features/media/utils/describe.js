import { DASH_CAM_VIEWS } from '../../../functions/shared/cameras.js';
import { SECOND_MS, stopwatch } from '../../../functions/shared/time.js';

export const TYPES = {
    clip: { title: 'Clip', mimeType: 'video/mp4' },
    photo: { title: 'Snapshot', mimeType: 'image/jpeg' },
};

/** `words`, after "Front" or "Cabin" for what a dash cam took. */
export const withView = ({ view }, words) => [DASH_CAM_VIEWS[view], words].filter(Boolean).join(' · ');

export const lengthOf = ({ durationSec }) => durationSec && stopwatch(durationSec * SECOND_MS);

export function sizeInWords(bytes) {
    if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
    return bytes >= 1e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${Math.ceil(bytes / 1e3)} KB`;
}

export const countInWords = ({ length }) => (length === 1 ? '1 item' : `${length} items`);
