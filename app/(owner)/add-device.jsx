import { AddItsDevices } from '../../features/bridges/components/BridgeScreen.jsx';
import HandOverNotices from '../../features/locks/components/HandOverNotices.jsx';
import AddDeviceScreen from '../../features/pairing/components/AddDeviceScreen.jsx';

function afterAdding(device) {
    if (device.bridge) return <AddItsDevices bridge={device} kind="plain" />;
    return device.lock && <HandOverNotices device={device} justAdded />;
}

export default function AddDevice() {
    return <AddDeviceScreen>{afterAdding}</AddDeviceScreen>;
}
