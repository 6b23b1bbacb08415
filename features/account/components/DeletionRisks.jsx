import { useState } from 'react';

import EngineWarnings from './EngineWarnings.jsx';
import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import { mayStillOpenWords } from '../../../functions/shared/locks.js';
import { callOwner } from '../../../services/server.js';

function WorkingPins({ deviceId, name, unconfirmedPins, isOnAccount }) {
    const [asking, setAsking] = useState(false);
    const [revoked, setRevoked] = useState(false);
    const guests = `${mayStillOpenWords(unconfirmedPins.length)}: ${unconfirmedPins.join(', ')}.`;
    const advice = revoked
        ? 'You can wait here for the lock to confirm.'
        : 'The lock erases its guest PINs when it hears of the deletion, but you will not see whether it has.';
    return (
        <Notice
            icon="lock-alert-outline"
            title={revoked ? `${name} has not yet confirmed that its PINs are revoked` : `${name} has guest PINs`}
            text={`${guests} ${advice}`}
        >
            {isOnAccount && !revoked && (
                <Button kind="caution" size="small" title="Revoke them first" onPress={() => setAsking(true)} />
            )}
            <Dialog
                open={asking}
                icon="key-remove"
                title={`Revoke every guest PIN on ${name}?`}
                text="You cannot bring them back, even if you keep your account."
                confirm="Revoke"
                onConfirm={() => callOwner('locks.revokeAllPins', { deviceId }).then(() => setRevoked(true))}
                onClose={() => setAsking(false)}
            />
        </Notice>
    );
}

function RemovedWhileCut({ name }) {
    const text = 'Its tracker was removed first, so Maigadi cannot restore it.';
    return <Notice icon="engine-off-outline" title={`${name}: the engine may still be cut`} text={text} />;
}

/** Lists the guest PINs that may still work and the engines that may be cut. Each goes once its device has confirmed. */
export default function DeletionRisks({ risks, devices }) {
    if (risks.length === 0 && !devices.some(mayEngineBeCut)) {
        const text = 'The revoked PINs open no door, and no engine is cut.\nYour account is not deleted yet.';
        return <EmptyState icon="check-circle-outline" tone="safe" title="Your devices have confirmed" text={text} />;
    }
    const isOnAccount = ({ deviceId }) => devices.some(({ id }) => id === deviceId);
    return (
        <>
            <Text variant="title" level={2}>
                Check these before you delete
            </Text>
            <Text ink="inkSoft">Your account is not deleted yet. Go back to keep it.</Text>
            <EngineWarnings devices={devices} />
            {risks
                .filter((risk) => risk.engineCut && !isOnAccount(risk))
                .map((risk) => (
                    <RemovedWhileCut key={risk.deviceId} {...risk} />
                ))}
            {risks
                .filter(({ unconfirmedPins }) => unconfirmedPins.length > 0)
                .map((risk) => (
                    <WorkingPins key={risk.deviceId} {...risk} isOnAccount={isOnAccount(risk)} />
                ))}
        </>
    );
}
