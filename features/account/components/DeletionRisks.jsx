import EngineWarnings from './EngineWarnings.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';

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

function RemovedWhileCut({ name }) {
    const text = 'Its tracker was removed first, so Maigadi cannot restore it.';
    return <Notice icon="engine-off-outline" title={`${name}: the engine may still be cut`} text={text} />;
}

/** What stands between the owner and a safe deletion. It empties as the devices answer. */
export default function DeletionRisks({ risks, devices }) {
    if (risks.length === 0 && !devices.some(mayEngineBeCut)) {
        const text = 'The revoked PINs open no door, and no engine is cut.\nYour account is not deleted yet.';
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
            <EngineWarnings devices={devices} />
            {risks
                .filter(({ deviceId, engineCut }) => engineCut && !devices.some(({ id }) => id === deviceId))
                .map((risk) => (
                    <RemovedWhileCut key={risk.deviceId} {...risk} />
                ))}
            {risks
                .filter(({ unconfirmedPins }) => unconfirmedPins.length > 0)
                .map((risk) => (
                    <UnconfirmedPins key={risk.deviceId} {...risk} />
                ))}
        </>
    );
}
