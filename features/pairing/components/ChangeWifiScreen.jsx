import { Redirect } from 'expo-router';

import PairingSteps from './PairingSteps.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import { setUpRadioOf } from '../../../functions/shared/devices.js';
import { useMay } from '../../../hooks/useMay.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { useRouteDevice } from '../../devices/hooks/useDevice.js';
import { usePairing } from '../hooks/usePairing.js';

function MoveDevice({ device }) {
    const pairing = usePairing(device);
    return (
        <>
            <PairingSteps title={device.name} subtitle="Wi-Fi network" pairing={pairing} />
            <LeaveDialog title="Leave without changing its Wi-Fi?" {...pairing.leaveDialog} />
        </>
    );
}

export default function ChangeWifiScreen() {
    const { id, device } = useRouteDevice();
    const may = useMay(device);
    if (may('manage') && setUpRadioOf(device.kind)) return <MoveDevice device={device} />;
    return <DeviceScreen>{() => <Redirect href={`/device-settings/${id}`} />}</DeviceScreen>;
}
