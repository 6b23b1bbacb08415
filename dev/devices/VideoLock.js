import { withCamera } from './camera/withCamera.js';
import { Lock, LOCK_CAPABILITIES } from './Lock.js';

export class VideoLock extends withCamera(Lock) {
    constructor(options) {
        super({ capabilities: [...LOCK_CAPABILITIES, 'talk', 'localRecord'], ...options });
    }
}
