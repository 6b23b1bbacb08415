import FrameCover from '../../../../components/video/FrameCover.jsx';
import { problemWords } from '../../../../utils/problemWords.js';
import { videoFaultOf } from '../../utils/bridgeFaults.js';
import { MAX_TRIES } from '../../utils/streamRules.js';

const RELAY_CLOSED = ['relayNotSetUp', 'relayUnsupported', 'relayOff', 'relayUsedUp'];

const NO_VIDEO = 'No video is arriving. Your connection may be too slow, or the camera may have no power or network.';

export const isRelayClosed = (problem) => RELAY_CLOSED.includes(problem?.reason);

function coverFor({ phase, failures, problem }, device) {
    if (phase === 'connecting') return { title: 'Connecting to the camera', onRetry: null };
    const fault = ['failed', 'cameraOffline'].includes(phase) && videoFaultOf(device);
    if (fault) return { icon: 'cctv-off', title: 'Camera offline', text: fault.cause };
    // A camera that is reporting to the server is not offline, even though this phone has no way to it.
    if (isRelayClosed(problem) && device.online) {
        return { icon: 'wifi-off', title: 'You cannot watch from here', text: problemWords(problem) };
    }
    return {
        failed: {
            icon: 'alert-outline',
            title: 'No picture',
            text: `Try ${failures} of ${MAX_TRIES} failed. Maigadi will try again in a moment.`,
        },
        cameraOffline: {
            icon: 'cctv-off',
            title: 'Camera offline',
            text: problem && !isRelayClosed(problem) ? problemWords(problem) : NO_VIDEO,
        },
        noConnection: {
            icon: 'cloud-off-outline',
            title: 'No connection',
            text: 'With no internet, you can still watch on the same Wi-Fi as the camera.',
        },
    }[phase];
}

export default function StreamCover({ stream, device }) {
    const cover = coverFor(stream, device);
    return cover ? <FrameCover onRetry={stream.retry} {...cover} /> : null;
}
