import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/rows/Row.jsx';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectLive } from '../../../services/connection.js';
import { selectDevice } from '../../devices/slice.js';

/** The `device` that a secret address was `issued` to. `heard` says whether it has reported since then. */
export function useFirstReport(issued) {
    const device = useSelector((state) => selectDevice(state, issued.deviceId));
    return { device, heard: device?.lastSeenAt > issued.madeAt };
}

function adviceFor(guide, device, live) {
    if (!live) return 'This phone has no connection, so it cannot tell whether the device has reported.';
    const onlyOthers = device?.traccar?.heardOthers && !device.lastSeenAt;
    return onlyOthers
        ? `Only another tracker has reported. Ask your installer whether ${device.traccar.uniqueId} is the right ID.`
        : guide.howToWake;
}

export default function FirstReport({ guide, device, heard }) {
    const { accent } = usePalette();
    const live = useSelector(selectLive);
    return (
        <Card flush aria-live="polite">
            {heard ? (
                <Row
                    start={<Icon name="check-circle" ink="safe" />}
                    title={`${device.name} has reported`}
                    detail={guide.stillUnproven}
                />
            ) : (
                <Row
                    start={<ActivityIndicator aria-hidden color={accent} />}
                    title="Waiting for a report"
                    detail={adviceFor(guide, device, live)}
                />
            )}
        </Card>
    );
}
