import { useState } from 'react';
import { useSelector } from 'react-redux';

import Dialog from '../../../components/overlays/Dialog.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeName, maySee } from '../../../functions/shared/homes.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { selectDevicesIn } from '../selectors.js';

/** `ask(member)` finds the guest PINs that they made, and then gives the `ending` for one of the dialogs below. */
export function useMembershipEnding(home, onProblem) {
    const [ending, setEnding] = useState(null);
    const asking = useWrite(async (member) => {
        const { pins } = await callOwner('homes.listGuestPins', { homeId: home.id, memberId: member.id });
        setEnding({ home, member, pins, close: () => setEnding(null) });
    }, onProblem);
    return { ending, ask: asking.run, busy: asking.busy };
}

function EndingDialog({ ending: { pins, close }, whose, onConfirm, children, ...dialog }) {
    // Whoever made a guest PIN knows its digits, so it is revoked unless somebody chooses to keep it.
    const [revokePins, setRevokePins] = useState(true);
    return (
        <Dialog open {...dialog} onConfirm={() => onConfirm(revokePins)} onClose={close}>
            {pins.length > 0 && (
                <RowGroup>
                    <ToggleRow
                        title={`Revoke the ${pins.length > 1 ? `${pins.length} guest PINs` : 'guest PIN'} that ${whose} made`}
                        detail={listInWords(pins.map(({ name, deviceName }) => `${name} (${deviceName})`))}
                        value={revokePins}
                        onChange={setRevokePins}
                    />
                </RowGroup>
            )}
            {children}
        </Dialog>
    );
}

/** What a member may still be able to open, because Maigadi cannot take it from them. */
function keysLeftWith({ role }, devices) {
    const recorders = devices.filter((device) => device.recorder && maySee(role, device)).map(({ name }) => name);
    const warnings = [
        devices.some(({ lock }) => lock) && 'If a lock has their own fingerprint, card or PIN, delete it at the lock.',
        recorders.length > 0 && `Change the passwords of ${listInWords(recorders)}, which they may know.`,
    ];
    return warnings.filter(Boolean).join(' ');
}

export function RemoveMemberDialog({ ending }) {
    const { home, member } = ending;
    const devices = useSelector((state) => selectDevicesIn(state, home.id));
    async function remove(revokePins) {
        await callOwner('homes.removeMember', { homeId: home.id, memberId: member.id, revokePins });
        showToast(`${member.name} was removed.`);
    }
    return (
        <EndingDialog
            ending={ending}
            whose="they"
            icon="account-remove-outline"
            title={`Remove ${member.name}?`}
            text="They are told, and stop getting this home’s alarms at once. Their phone erases its devices and clips when it next connects."
            confirm="Remove"
            onConfirm={remove}
        >
            <Notice tone="neutral" icon="key-alert-outline" text={keysLeftWith(member, devices)} />
        </EndingDialog>
    );
}

export function LeaveHomeDialog({ ending }) {
    const { home } = ending;
    async function leave(revokePins) {
        await callOwner('homes.leave', { homeId: home.id, revokePins });
        showToast(`You left ${homeName(home)}.`);
    }
    return (
        <EndingDialog
            ending={ending}
            whose="you"
            icon="exit-run"
            title={`Leave ${homeName(home)}?`}
            text="Its alarms will stop reaching you. This phone erases its devices, and the clips that you saved from its cameras. To come back you need a new invitation."
            confirm="Leave"
            cancel="Stay"
            onConfirm={leave}
        />
    );
}
