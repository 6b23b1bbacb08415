import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/Row.jsx';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectLive } from '../../../services/connection.js';
import { selectDevice } from '../../devices/slice.js';
import { GUIDES } from '../guides.js';

function nudgeFor(hardware, device, live) {
    if (!live) return 'This phone has no connection, so it cannot tell.';
    const onlyOthers = device?.traccar?.heardOthers && !device.lastSeenAt;
    return onlyOthers ? `Traccar is sending, but nothing for ID ${device.traccar.uniqueId}.` : GUIDES[hardware].nudge;
}

/** Waits for the first report to the address that was `issued`. */
export default function FirstReport({ hardware, issued, lastStep, onDone }) {
    const { accent } = usePalette();
    const live = useSelector(selectLive);
    const device = useSelector((state) => selectDevice(state, issued.deviceId));
    const heard = device?.lastSeenAt > issued.madeAt;
    return (
        <>
            <Card flush aria-live="polite">
                {heard ? (
                    <Row start={<Icon name="check-circle" ink="safe" />} title={`${device.name} has reported`} />
                ) : (
                    <Row
                        start={<ActivityIndicator aria-hidden color={accent} />}
                        title="Waiting for a report"
                        detail={nudgeFor(hardware, device, live)}
                    />
                )}
            </Card>
            {heard && lastStep}
            {heard && <Button title="Done" onPress={onDone} />}
        </>
    );
}
