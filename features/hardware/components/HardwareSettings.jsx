import EngineControlRow from './EngineControlRow.jsx';
import SecretAddressRow from './SecretAddressRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';

export default function HardwareSettings({ device }) {
    if (!device.hardware) return null;
    return (
        <RowGroup>
            <SecretAddressRow device={device} />
            {device.traccar && <EngineControlRow device={device} />}
        </RowGroup>
    );
}
