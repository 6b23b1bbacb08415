import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';

/** The screen of an IP camera that format 1 stored with a `recorder`, which the app no longer calls. */
export default function NeedsBridge({ device }) {
    const may = useMay(device);
    return (
        <>
            <EmptyState
                icon={KIND_LOOKS.bridge.icon}
                title="This camera now needs a bridge"
                text="A bridge is a small computer in your home. Through it, you can watch this camera from anywhere and hear of motion. The computer that runs its recorder can be the bridge."
            />
            <Notice text="Until it is moved, you cannot watch it here and it sends no alerts. The clips that you saved are still in Media." />
            {may('manage') ? (
                <Button
                    title="Move it to a bridge"
                    onPress={goTo(`/through-bridge?kind=camera&cameraId=${device.id}`)}
                />
            ) : (
                <Notice tone="neutral" text="Ask the owner of this home to move it." />
            )}
        </>
    );
}
