import EmptyState from '../../../components/EmptyState.jsx';
import Notice from '../../../components/Notice.jsx';
import Text from '../../../components/Text.jsx';

function UnconfirmedPins({ name, unconfirmedPins }) {
    const these = unconfirmedPins.length > 1 ? 'These PINs' : 'This PIN';
    return (
        <Notice
            icon="lock-alert-outline"
            title={`${name} has not confirmed`}
            text={`${these} may still open the door: ${unconfirmedPins.join(', ')}. The lock erases its guest PINs when it next connects.`}
        />
    );
}

/** What stands between the owner and a safe deletion. It empties as the devices answer. */
export default function DeletionRisks({ risks, children }) {
    if (risks.length === 0) {
        const text = 'No guest PIN opens your doors, and no engine is cut. Your account is not deleted yet.';
        return <EmptyState icon="check-circle-outline" tone="safe" title="Your devices have confirmed" text={text} />;
    }
    return (
        <>
            <Text variant="title" level={2}>
                Before you go
            </Text>
            <Text ink="inkSoft">
                Your account is not deleted yet, but its guest PINs are revoked. You can wait here for your devices to
                confirm.
            </Text>
            {children}
            {risks
                .filter(({ unconfirmedPins }) => unconfirmedPins.length > 0)
                .map((risk) => (
                    <UnconfirmedPins key={risk.deviceId} {...risk} />
                ))}
        </>
    );
}
