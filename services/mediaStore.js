/**
 * MediaStore is the whole of what the app asks of a place for SOS evidence. An operator hands one to `start` as
 * `mediaStore`. The server names each path, and its own store must reach the same bytes by it.
 *
 * @typedef {object} MediaStore
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} put Replaces what was there. It resolves only once the
 *     bytes are safe, since the phone then deletes its copy. One that rejects or hangs is tried again.
 * @property {(path: string) => Promise<Uint8Array | undefined>} get Gives nothing, or rejects, where there are none.
 * @property {(path: string) => Promise<void>} delete Succeeds if the bytes are already gone.
 */

import { platform } from './platform.js';

export const hasMediaStore = () => Boolean(platform.mediaStore);
