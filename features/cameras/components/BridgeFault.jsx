import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { recordingFaultOf, videoFaultOf, wordsFor } from '../utils/bridgeFaults.js';

/** Says what to do when a camera's bridge cannot watch it or record it. The picture’s cover gives the cause. */
export default function BridgeFault({ device }) {
    const may = useMay(device);
    const [video, recording] = [videoFaultOf(device), recordingFaultOf(device)];
    if (recording) return <Notice title="This camera is not recording" text={wordsFor(recording)} />;
    if (!video) return null;
    return (
        <Notice title="This camera cannot alert you" text={video.advice}>
            {video.needsPassword && may('manage') && (
                <Button
                    size="small"
                    title="Enter its password"
                    onPress={goTo(`/through-bridge?kind=camera&id=${device.via.bridgeId}`)}
                />
            )}
        </Notice>
    );
}
