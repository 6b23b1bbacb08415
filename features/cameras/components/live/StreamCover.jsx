import FrameCover from '../../../../components/video/FrameCover.jsx';
import { problemWords } from '../../../../utils/problemWords.js';
import { MAX_TRIES } from '../../utils/streamRules.js';

export default function StreamCover({ stream: { phase, failures, problem, retry } }) {
    if (problem?.reason === 'wrongLogin') {
        const text = 'Enter the new one in Device settings, under Recorder.';
        return <FrameCover icon="key-outline" title="Password refused" text={text} onRetry={retry} />;
    }
    const cover = {
        connecting: { title: 'Connecting' },
        failed: {
            icon: 'alert-outline',
            title: 'No picture',
            text: `Try ${failures} of ${MAX_TRIES} failed. Trying again shortly.`,
            onRetry: retry,
        },
        cameraOffline: {
            icon: 'cctv-off',
            title: 'Camera offline',
            text: problem ? problemWords(problem) : 'Check its power and its network.',
            onRetry: retry,
        },
        noConnection: {
            icon: 'cloud-off-outline',
            title: 'No connection',
            text: 'The picture returns as soon as this phone is back online.',
            // A camera on the same Wi-Fi may answer while the internet is down.
            onRetry: retry,
        },
    }[phase];
    return cover ? <FrameCover {...cover} /> : null;
}
