import { Redirect } from 'expo-router';

import PairingSteps from './PairingSteps.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { useRouteDevice } from '../../devices/hooks/useRouteDevice.js';
import { usePairing } from '../hooks/usePairing.js';
import { usePairingBack } from '../hooks/usePairingBack.js';
import { useSetUpTarget } from '../hooks/useSetUpTarget.js';
import { wifiChangeSchema } from '../utils/schemas.js';

export default function ChangeWifiScreen() {
    const { id, device } = useRouteDevice();
    const setUp = useSetUpTarget(device?.kind);
    const pairing = usePairing({ schema: wifiChangeSchema, target: setUp.target, deviceId: id });
    const leave = usePairingBack({ pairing, setUp });

    return (
        <>
            {setUp.target ? (
                <PairingSteps
                    title={device.name}
                    subtitle="Wi-Fi network"
                    setUp={setUp}
                    pairing={pairing}
                    doneWords="is on the new network"
                />
            ) : (
                <DeviceScreen>{() => <Redirect href={`/device-settings/${id}`} />}</DeviceScreen>
            )}
            <LeaveDialog title="Leave without moving it?" {...leave} />
        </>
    );
}
