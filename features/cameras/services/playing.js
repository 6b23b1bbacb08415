import { download } from '../../../services/download.js';
import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';

const FOLDER = 'playing';

/** The `uri` from which to play `span`. A clip that had to be downloaded is deleted when `signal` aborts. */
export async function openClip({ camera, view }, span, signal) {
    const { source, streams, route } = await camera.clip(view, span);
    if (streams) return { uri: source.uri, route };

    const path = `${FOLDER}/${newId()}.mp4`;
    signal.addEventListener('abort', () => platform.files.remove(path));
    await download(path, source, signal);
    return { uri: await platform.files.uri(path) };
}

/** Removes a clip that was playing when the app was last closed. */
export const dropPlayedClips = () => platform.files.clearFolder(FOLDER);
