import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';

function failureWords({ status, reason, lapses }, unanswered) {
    if (status === 'refused') return reason === 'fault' ? 'The device has a fault.' : 'The device would not do it.';
    return lapses ? unanswered : `${unanswered} It will be asked again when it next connects.`;
}

/** What became of the owner's request for `item`, named `what`. Shows nothing once the device has confirmed it. */
export default function RequestStatus({ device, item, what, sending, onRetry }) {
    const connection = useDeviceStatus(device);
    const request = device.requests[item];
    if (sending) return <Status tone="neutral" words="Sending" />;
    if (!request || request.status === 'confirmed') return null;
    if (request.status === 'pending') return <Status tone="accent" words={`Pending: ${what}`} />;

    return (
        <Notice
            title={`${request.status === 'refused' ? 'Refused' : 'Not confirmed'}: ${what}`}
            text={failureWords(request, device.online ? 'The device did not answer.' : `${connection.words}.`)}
        >
            {onRetry && <Button kind="caution" size="small" title="Retry" onPress={() => onRetry(request.value)} />}
        </Notice>
    );
}
