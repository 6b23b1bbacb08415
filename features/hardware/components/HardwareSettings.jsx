import { router } from 'expo-router';

import EngineControlRow from './EngineControlRow.jsx';
import SecretAddressRow from './SecretAddressRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import { isOwnHardware } from '../../../functions/shared/hardware.js';

export default function HardwareSettings({ device }) {
    if (!isOwnHardware(device)) return null;
    return (
        <RowGroup>
            {device.recorder && (
                <Row
                    icon="lan-connect"
                    title="Recorder"
                    detail="Addresses, passwords and ONVIF"
                    onPress={() => router.push(`/own-camera?id=${device.id}`)}
                />
            )}
            {device.hardware && <SecretAddressRow device={device} />}
            {device.traccar && <EngineControlRow device={device} />}
        </RowGroup>
    );
}
