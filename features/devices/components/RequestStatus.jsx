import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { useDeviceStatus } from '../hooks/useDevice.js';

// This counts from the request. A device has 30 s to answer, so its failure stays on screen for at least 30 s more.
const FAILURE_SHOWN_MS = MINUTE_MS;

/** A failed request that will not be tried again is hidden once the device has been mended, or has reported since. */
function isOldFailure({ status, reason, lapses, askedAt }, { detector, lastSeenAt }) {
    if (status === 'refused' && reason === 'fault' && detector) return detector.status !== 'fault';
    const isFinal = status === 'refused' || (status === 'unconfirmed' && lapses);
    return isFinal && lastSeenAt > askedAt + FAILURE_SHOWN_MS;
}

function failureWords({ status, reason, lapses }, unanswered) {
    if (status === 'refused') return reason === 'fault' ? 'The device has a fault.' : 'The device would not do it.';
    return lapses ? unanswered : `${unanswered} It will be asked again when it next connects.`;
}

/**
 * What became of the latest request for `item`, which is called `what` on screen. It shows nothing once the device has
 * confirmed it.
 */
export default function RequestStatus({ device, item, what, sending, onRetry }) {
    const connection = useDeviceStatus(device);
    const request = device.requests[item];
    if (sending) return <Status tone="neutral" words="Sending…" />;
    if (!request || request.status === 'confirmed' || isOldFailure(request, device)) return null;
    if (request.status === 'pending')
        return <Status tone="accent" words={`Waiting for ${device.name} to confirm ${what}`} />;

    return (
        <Notice
            title={`${device.name} ${request.status === 'refused' ? 'refused' : 'did not confirm'} ${what}`}
            text={failureWords(request, device.online ? 'The device did not answer.' : `${connection.words}.`)}
        >
            {onRetry && <Button kind="caution" size="small" title="Retry" onPress={() => onRetry(request.value)} />}
        </Notice>
    );
}
