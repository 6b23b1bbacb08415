import FrameCover from '../../../../components/video/FrameCover.jsx';
import { problemWords } from '../../../../utils/problemWords.js';
import { MAX_TRIES } from '../../utils/streamRules.js';

const RELAY_CLOSED = ['relayNotSetUp', 'relayUnsupported', 'relayOff', 'relayUsedUp'];

function coverFor({ phase, failures, problem }, device) {
    if (phase === 'connecting') return { title: 'Connecting', onRetry: null };
    const isRelayClosed = RELAY_CLOSED.includes(problem?.reason);
    // A camera that is reporting to the server is not offline, even though this phone has no way to it.
    if (isRelayClosed && device.online) {
        return { icon: 'wifi-off', title: 'Out of this phone’s reach', text: problemWords(problem) };
    }
    return {
        failed: {
            icon: 'alert-outline',
            title: 'No picture',
            text: `Try ${failures} of ${MAX_TRIES} failed. Trying again shortly.`,
        },
        cameraOffline: {
            icon: 'cctv-off',
            title: 'Camera offline',
            text:
                problem && !isRelayClosed
                    ? problemWords(problem)
                    : 'No video is arriving. Check its power and its network.',
        },
        noConnection: {
            icon: 'cloud-off-outline',
            title: 'No connection',
            text: 'With no internet, you can still watch on the camera’s own Wi-Fi.',
        },
    }[phase];
}

export default function StreamCover({ stream, device }) {
    const cover = coverFor(stream, device);
    return cover ? <FrameCover onRetry={stream.retry} {...cover} /> : null;
}
