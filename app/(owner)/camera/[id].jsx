import AlarmChoice from '../../../features/arming/components/AlarmChoice.jsx';
import CameraScreen from '../../../features/cameras/components/CameraScreen.jsx';
import { DeviceSettings } from '../../../features/pairing/components/DeviceSettingsScreen.jsx';

const renderDeviceSettings = (device) => (
    <DeviceSettings device={device}>
        <AlarmChoice device={device} />
    </DeviceSettings>
);

export default function Camera() {
    return <CameraScreen renderDeviceSettings={renderDeviceSettings} />;
}
