import PairingSteps from './PairingSteps.jsx';
import Notice from '../../../components/Notice.jsx';
import { useStepBack } from '../../../hooks/useStepBack.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { useRouteDevice } from '../../devices/hooks/useRouteDevice.js';
import { usePairing } from '../hooks/usePairing.js';
import { useSetUpTarget } from '../hooks/useSetUpTarget.js';
import { wifiChangeSchema } from '../utils/schemas.js';

export default function ChangeWifiScreen() {
    const { id, device } = useRouteDevice();
    const setUp = useSetUpTarget(device?.kind);
    const pairing = usePairing({ schema: wifiChangeSchema, target: setUp.target, deviceId: id });
    useStepBack(pairing.progress ? pairing.progress.step !== 'done' && pairing.cancel : setUp.forgetLock);

    if (!setUp.target)
        return <DeviceScreen>{() => <Notice text="This device uses its SIM, not Wi-Fi." />}</DeviceScreen>;
    return (
        <PairingSteps
            title="Wi-Fi network"
            subtitle={device.name}
            setUp={setUp}
            pairing={pairing}
            doneWords="is on the new network"
        />
    );
}
