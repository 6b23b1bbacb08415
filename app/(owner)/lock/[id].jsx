import DoorView from '../../../features/cameras/components/DoorView.jsx';
import LockScreen from '../../../features/locks/components/LockScreen.jsx';

export default function Lock() {
    return <LockScreen renderLive={(device) => <DoorView device={device} />} />;
}
