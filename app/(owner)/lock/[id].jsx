import { EmbeddedCamera } from '../../../features/cameras/components/CameraPanel.jsx';
import LockScreen from '../../../features/locks/components/LockScreen.jsx';

export default function Lock() {
    return <LockScreen renderLive={(device) => <EmbeddedCamera device={device} />} />;
}
