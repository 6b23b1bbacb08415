import AlarmChoice from '../../../features/arming/components/AlarmChoice.jsx';
import CameraSettings from '../../../features/cameras/components/CameraSettings.jsx';
import HardwareSettings from '../../../features/hardware/components/HardwareSettings.jsx';
import DeviceSettingsScreen from '../../../features/pairing/components/DeviceSettingsScreen.jsx';

export default function DeviceSettings() {
    return (
        <DeviceSettingsScreen>
            {(device) => (
                <>
                    <HardwareSettings device={device} />
                    <AlarmChoice device={device} />
                    <CameraSettings device={device} />
                </>
            )}
        </DeviceSettingsScreen>
    );
}
