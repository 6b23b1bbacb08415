import AlarmChoice from '../../../features/arming/components/AlarmChoice.jsx';
import CameraPrivacy from '../../../features/cameras/components/CameraPrivacy.jsx';
import HardwareSettings from '../../../features/hardware/components/HardwareSettings.jsx';
import DeviceSettingsScreen from '../../../features/pairing/components/DeviceSettingsScreen.jsx';

export default function DeviceSettings() {
    return (
        <DeviceSettingsScreen>
            {(device) => (
                <>
                    <HardwareSettings device={device} />
                    <AlarmChoice device={device} />
                    <CameraPrivacy device={device} />
                </>
            )}
        </DeviceSettingsScreen>
    );
}
