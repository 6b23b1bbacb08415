import HandOverNotices from '../../features/locks/components/HandOverNotices.jsx';
import AddDeviceScreen from '../../features/pairing/components/AddDeviceScreen.jsx';

export default function AddDevice() {
    return <AddDeviceScreen>{(device) => device.lock && <HandOverNotices device={device} />}</AddDeviceScreen>;
}
