import AlarmChoice from '../../../features/arming/components/AlarmChoice.jsx';
import SensorScreen from '../../../features/sensors/components/SensorScreen.jsx';

export default function Sensor() {
    return <SensorScreen>{(device) => <AlarmChoice device={device} />}</SensorScreen>;
}
