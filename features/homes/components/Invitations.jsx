import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import InviteSheet, { useInviteForm } from './InviteSheet.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import { NewPinEntry } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { displayPhone } from '../../../functions/shared/phone.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { selectOwnHomes } from '../selectors.js';
import { homeChosen, selectInvitations, selectJoinRequests } from '../slice.js';
import { nameAndNumber } from '../utils/words.js';

const WHAT_YOU_MAY_DO = {
    family: {
        title: 'You can use its devices',
        detail: 'You see the ones that the owner shows to family. You can make guest PINs too.',
    },
    staff: { title: 'You can look at some devices', detail: 'You see the ones that the owner shows to everybody.' },
};

function WhatJoiningMeans({ role }) {
    return (
        <RowGroup>
            <Row
                icon="alarm-light-outline"
                title="Its alarms ring your phone"
                detail="If you miss one, you get a text too."
            />
            <Row icon="shield-home-outline" {...WHAT_YOU_MAY_DO[role]} />
            <Row
                icon="eye-lock-outline"
                title="Your SOS and location stay yours"
                detail="The others see your name and number, the alarms that you have seen, and what you change in the home."
            />
        </RowGroup>
    );
}

function InvitationSheet({ invitation: { id, homeName, role, expiresAt }, from, onClose }) {
    const dispatch = useDispatch();
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const [choosingPin, setChoosingPin] = useState(false);
    const [problem, setProblem] = useState(null);
    const declining = useWrite(() => callOwner('homes.decline', { invitationId: id }).then(onClose), setProblem);
    const accepting = useWrite(async () => {
        const { homeId } = await callOwner('homes.accept', { invitationId: id });
        dispatch(homeChosen(homeId));
        onClose();
        showToast(`You joined ${homeName}.`);
    }, setProblem);

    async function savePinAndAccept(pin) {
        await saveSafetyPin(pin);
        await accepting.run();
        setChoosingPin(false);
    }

    if (choosingPin) {
        return (
            <Sheet open title="First, set a safety PIN" onClose={onClose}>
                <Text ink="inkSoft">
                    Without one, whoever gets your SIM could sign in as you and see this home. You also need it to end
                    an SOS.
                </Text>
                <NewPinEntry save={savePinAndAccept} />
            </Sheet>
        );
    }
    const footer = (
        <>
            <Notice text={problem} />
            <Button
                title="Accept"
                busy={accepting.busy}
                onPress={hasPin ? accepting.run : () => setChoosingPin(true)}
            />
            <Button kind="plain" title="Decline" busy={declining.busy} onPress={declining.run} />
        </>
    );
    return (
        <Sheet open title={`Join ${homeName}?`} footer={footer} onClose={onClose}>
            <Text ink="inkSoft">
                {from} invited you as {role}. Accept only if you know this number. You have until{' '}
                {formatLagos(expiresAt, 'd MMM')}.
            </Text>
            <WhatJoiningMeans role={role} />
        </Sheet>
    );
}

function Invitation({ invitation }) {
    const [open, setOpen] = useState(false);
    const from = nameAndNumber({ name: invitation.ownerName, phone: invitation.ownerPhone });
    return (
        <Notice
            tone="accent"
            icon="email-outline"
            title={`You are invited to ${invitation.homeName}`}
            text={`${from} invited you. That home’s alarms reach you only once you accept.`}
        >
            <Button kind="plain" size="small" title="See the invitation" onPress={() => setOpen(true)} />
            {open && <InvitationSheet invitation={invitation} from={from} onClose={() => setOpen(false)} />}
        </Notice>
    );
}

// The notice shows the asker's number and not their name, because a stranger could give any name.
function JoinRequest({ request, home }) {
    const { phone, deviceName } = request;
    const form = useInviteForm(home);
    const refusing = useWrite(() => callOwner('homes.cancelInvitation', { homeId: home.id, phone }));
    return (
        <Notice
            tone="accent"
            icon="account-question-outline"
            title={`${displayPhone(phone)} asks to join ${home.name || 'your home'}`}
            text={`They tried to add ${deviceName} to their app. Invite them only if you know this number.`}
        >
            <Button kind="plain" size="small" title="Invite them" onPress={() => form.open(request)} />
            <Button kind="quiet" size="small" title="Ignore this request" busy={refusing.busy} onPress={refusing.run} />
            {form.isOpen && <InviteSheet home={home} form={form} />}
        </Notice>
    );
}

/** What waits for this person's answer: invitations to other homes, and requests to join theirs. */
export default function Invitations() {
    const now = useNow();
    const isOpen = ({ expiresAt }) => expiresAt > now;
    const invitations = useSelector(selectInvitations).filter(isOpen);
    const requests = useSelector(selectJoinRequests).filter(isOpen);
    const homes = useSelector(selectOwnHomes);
    return (
        <>
            {invitations.map((invitation) => (
                <Invitation key={invitation.id} invitation={invitation} />
            ))}
            {homes.flatMap((home) =>
                requests
                    .filter(({ homeId }) => homeId === home.id)
                    .map((request) => <JoinRequest key={request.id} request={request} home={home} />),
            )}
        </>
    );
}

/** For somebody who tried to add a device that is already in a home. */
export function AskToJoin({ pairingCode }) {
    const [asked, setAsked] = useState(false);
    const [problem, setProblem] = useState(null);
    const asking = useWrite(() => callOwner('homes.askToJoin', { pairingCode }).then(() => setAsked(true)), setProblem);
    if (asked) {
        return (
            <Notice
                tone="safe"
                title="You have asked its owner"
                text="If they invite you, you get a text, and the invitation shows on Home."
            />
        );
    }
    return (
        <>
            <Notice
                tone="accent"
                icon="account-group-outline"
                title="Do you live or work there?"
                text="Do not reset it, because its owner would stop getting its alerts. Ask to join their home, and you both get them. They will see your number."
            >
                <Button title="Ask for an invitation" busy={asking.busy} onPress={asking.run} />
            </Notice>
            <Notice text={problem} />
        </>
    );
}
