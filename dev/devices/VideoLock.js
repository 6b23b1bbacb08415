import { withCamera } from './camera/withCamera.js';
import { Lock } from './Lock.js';

export class VideoLock extends withCamera(Lock) {
    constructor(options) {
        super({ capabilities: ['battery', 'talk', 'localRecord'], ...options });
    }
}
