import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { mayEngineBeCut } from '../../../functions/shared/engine.js';
import { isOwnHardware } from '../../../functions/shared/hardware.js';
import { mayStillOpenWords } from '../../../functions/shared/locks.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';

function Unconfirmed({ device, names }) {
    const connection = useDeviceStatus(device);
    return (
        <>
            <Status {...(device.online ? { tone: 'accent', words: 'Waiting for the lock' } : connection)} />
            <Notice title={mayStillOpenWords(names.length)} text={names.join(', ')} />
            <Text ink="inkSoft">
                Wait here, and it is removed once it confirms the revoke. If you remove it now, reset it at the door.
            </Text>
        </>
    );
}

function RemoveSheet({ device, onClose }) {
    const navigation = useNavigation();
    const [unconfirmed, setUnconfirmed] = useState(null);
    const [problem, setProblem] = useState(null);
    const removal = useWrite(async (anyway) => {
        const answer = await callOwner('devices.remove', { deviceId: device.id, anyway });
        setProblem(null);
        if (!answer.removed) return setUnconfirmed(answer.unconfirmed);
        showToast(`${device.name} was removed.`);
        // An alarm or an SOS may have opened over this screen meanwhile, and must stay.
        if (navigation.isFocused()) router.dismissTo('/');
    }, setProblem);

    const confirmedSince = Boolean(unconfirmed) && device.lock.pinCount === 0;
    const finish = useEffectEvent(() => removal.run(false));
    useEffect(() => {
        if (confirmedSince) finish();
    }, [confirmedSince]);

    return (
        <Sheet open title={`Remove ${device.name}?`} onClose={onClose}>
            {unconfirmed ? (
                <Unconfirmed device={device} names={unconfirmed} />
            ) : (
                <Text ink="inkSoft">
                    {device.lock && 'Its guest PINs are revoked first, for good. '}
                    {device.recorder
                        ? 'Your phones forget its passwords. The recorder keeps its recordings.'
                        : 'Its alerts stop and its history is deleted.'}
                    {!isOwnHardware(device) && ' You can add it again with the code on its label.'}
                </Text>
            )}
            {mayEngineBeCut(device) && (
                <Notice
                    title="The engine may still be cut"
                    text="Restore it first. Once the tracker is removed, Maigadi cannot."
                />
            )}
            <Notice text={problem} />
            <Button
                kind="caution"
                title={unconfirmed ? 'Remove anyway' : 'Remove'}
                busy={removal.busy}
                onPress={() => removal.run(Boolean(unconfirmed))}
            />
            <Button kind="plain" title="Keep it" onPress={onClose} />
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
