import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { detectorStatus } from '../utils/detectorStatus.js';

export default function DetectorScreen() {
    return <DeviceScreen>{(device) => <DeviceSummary device={device} describe={detectorStatus} />}</DeviceScreen>;
}
