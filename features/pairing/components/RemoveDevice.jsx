import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { isClaimedElsewhere, supports } from '../../../functions/shared/devices.js';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { isOwnHardware } from '../../../functions/shared/hardware.js';
import { mayStillOpenWords } from '../../../functions/shared/locks.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';

function Consequences({ device }) {
    const hasLabel = !isOwnHardware(device) && !device.via && !device.bridge;
    const keysAdvice = supports(device, 'handOver')
        ? 'It erases them when another account adds it, or when you reset it to factory settings.'
        : 'Before you sell it or move out, clear them at the lock, as its manual describes.';
    return (
        <>
            <Text ink="inkSoft">
                {device.recorder
                    ? 'Your phones forget its passwords. The recorder keeps its recordings.'
                    : 'Its alerts stop and its history is deleted.'}
                {device.lock && ' It erases its guest PINs the next time that it connects.'}
                {device.bridge && ' Every device that uses this bridge is removed too, with its history.'}
                {device.via && device.camera && ' The bridge erases its recordings and forgets its password.'}
                {device.via && ' You can add it again through its bridge.'}
                {hasLabel && ' You can add it again with the code on its label.'}
            </Text>
            {device.lock && !isClaimedElsewhere(device) && (
                <Notice title="Your household’s fingerprints, cards and PINs will still open it" text={keysAdvice} />
            )}
        </>
    );
}

function WorkingPins({ device, names, revoked }) {
    const connection = useDeviceStatus(device);
    return (
        <>
            <Notice title={mayStillOpenWords(names.length)} text={`${listInWords(names)} could still get in.`} />
            <Text ink="inkSoft">
                {revoked
                    ? 'You have revoked its guest PINs. Wait here, and the lock is removed as soon as it confirms that.'
                    : 'To be sure that your guests are shut out, revoke their PINs first. You cannot undo that.'}
                {` If you remove it anyway, reset ${device.lock ? 'the' : 'each'} lock at the door.`}
            </Text>
            {!device.online && <Status {...connection} />}
            {device.online && revoked && <Status tone="accent" words="Waiting for the lock" />}
        </>
    );
}

function RemoveSheet({ device, onClose }) {
    const navigation = useNavigation();
    const [guestNames, setGuestNames] = useState(null);
    const [revoked, setRevoked] = useState(false);
    const [problem, setProblem] = useState(null);
    const removal = useWrite(async (anyway) => {
        const answer = await callOwner('devices.remove', { deviceId: device.id, anyway });
        setProblem(null);
        if (!answer.removed) return setGuestNames(answer.unconfirmed);
        showToast(`${device.name} was removed.`);
        // An alarm or an SOS may have opened over this screen meanwhile, and must stay.
        if (navigation.isFocused()) router.dismissTo('/');
    }, setProblem);
    const revocation = useWrite(async () => {
        await callOwner('locks.revokeAllPins', { deviceId: device.id });
        setProblem(null);
        setRevoked(true);
    }, setProblem);

    const lockHasConfirmed = revoked && device.lock.pinCount === 0;
    const finish = useEffectEvent(() => removal.run(false));
    useEffect(() => {
        if (lockHasConfirmed) finish();
    }, [lockHasConfirmed]);

    return (
        <Sheet open title={`Remove ${device.name}?`} onClose={onClose}>
            {guestNames ? (
                <WorkingPins device={device} names={guestNames} revoked={revoked} />
            ) : (
                <Consequences device={device} />
            )}
            {mayEngineBeCut(device) && (
                <Notice
                    title="The engine may still be cut"
                    text="Restore it first. Once the tracker is removed, Maigadi cannot."
                />
            )}
            <Notice text={problem} />
            {guestNames && !revoked && device.lock && (
                <Button
                    kind="caution"
                    title="Revoke PINs, then remove"
                    busy={revocation.busy}
                    onPress={revocation.run}
                />
            )}
            <Button
                kind="caution"
                title={guestNames ? 'Remove anyway' : 'Remove'}
                busy={removal.busy}
                onPress={() => removal.run(Boolean(guestNames))}
            />
            <Button kind="plain" title={revoked ? 'Keep it without its PINs' : 'Keep it'} onPress={onClose} />
        </Sheet>
    );
}

export default function RemoveDevice({ device }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button kind="caution" icon="trash-can-outline" title="Remove device" onPress={() => setOpen(true)} />
            {open && <RemoveSheet device={device} onClose={() => setOpen(false)} />}
        </>
    );
}
