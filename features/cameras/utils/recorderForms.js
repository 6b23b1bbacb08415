import { z } from 'zod';

import { onPort, pathOf, wholeAddress } from './addresses.js';
import { cameraAddressSchema } from '../../../functions/shared/cameras.js';
import { streamSchema } from '../../../functions/shared/recorders.js';

const LIVE_PORT = 8888;
const PLAYBACK_PORT = 9996;

export const usualPlaybackUrl = (liveUrl) => onPort(liveUrl, PLAYBACK_PORT);

const addressSchema = z
    .string()
    .min(1, 'Enter its address.')
    .refine((address) => !/^rtsps?:/.test(address), 'An RTSP address belongs in the recorder’s settings, not here.')
    .pipe(cameraAddressSchema);

const loginText = z.string().max(128, 'Use at most 128 characters.');

// A password is never trimmed, since a space may be part of it.
const loginFields = (who) => ({ [`${who}User`]: loginText.trim(), [`${who}Password`]: loginText });

/** The login that a form's `values` hold for `who`, "recorder" or "camera". */
export function loginIn(values, who) {
    const [username, password] = [values[`${who}User`], values[`${who}Password`]];
    return username || password ? { username, password } : null;
}

/** People paste the address of the stream's page or playlist, which ends in the stream's name. */
function tidyRecorder(typed) {
    const address = wholeAddress(typed.liveUrl, LIVE_PORT).replace(/\/index\.m3u8$/, '');
    const stream = (typed.stream.trim() || pathOf(address)).replace(/^\/|\/$/g, '');
    const liveUrl = pathOf(address).endsWith(`/${stream}`) ? address.slice(0, -stream.length - 1) : address;
    return { ...typed, liveUrl, stream, playbackUrl: wholeAddress(typed.playbackUrl, PLAYBACK_PORT) || null };
}

function withServicePath(typed) {
    const address = wholeAddress(typed);
    return address && !pathOf(address) ? `${address}/onvif/device_service` : address;
}

export const recorderFormSchema = z.preprocess(
    tidyRecorder,
    z.object({
        liveUrl: addressSchema,
        stream: streamSchema,
        playbackUrl: addressSchema.nullable(),
        ...loginFields('recorder'),
    }),
);

export const onvifFormSchema = z.object({
    onvifUrl: z.preprocess(withServicePath, addressSchema),
    ...loginFields('camera'),
});

export const loginsFormSchema = z.object({ ...loginFields('recorder'), ...loginFields('camera') });
