import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import Status from '../../../components/Status.jsx';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';

/** What became of the owner's request for `item`, named `what`. Shows nothing once the device has confirmed it. */
export default function RequestStatus({ device, item, what, onRetry }) {
    const connection = useDeviceStatus(device);
    const request = device.requests[item];
    if (!request || request.status === 'confirmed') return null;
    if (request.status === 'pending') return <Status tone="accent" words={`Pending: ${what}`} />;

    const unanswered = device.online ? 'The device did not answer.' : `${connection.words}.`;
    const refused = request.status === 'refused';
    return (
        <Notice
            title={`${refused ? 'Refused' : 'Not confirmed'}: ${what}`}
            text={refused ? 'The device would not do it.' : unanswered}
        >
            <Button kind="caution" size="small" title="Retry" onPress={() => onRetry(request.value)} />
        </Notice>
    );
}
