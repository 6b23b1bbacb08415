import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import RoleChoice from './RoleChoice.jsx';
import PersonSheet from '../../../components/overlays/PersonSheet.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import SafetyPinEntry, { NewPinEntry } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Text from '../../../components/Text.jsx';
import { invitationSchema } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { PIN_REFUSALS } from '../../../functions/shared/wrongPins.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { logError } from '../../../services/log.js';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { problemWords } from '../../../utils/problemWords.js';
import { nameAndNumber } from '../utils/words.js';

/** The invitation's form, which leads on to the safety PIN. Open it with any `{ name, phone, role }` that is known. */
export function useInviteForm(home) {
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const [ready, setReady] = useState(null);
    const form = useSheetForm({
        schema: invitationSchema.refine(({ phone }) => !home.people.some((person) => person.phone === phone), {
            path: ['phone'],
            error: 'That number already belongs to this home.',
        }),
        valuesOf: ({ name = '', phone, role = 'family' }) => ({ name, phone: phone ? displayPhone(phone) : '', role }),
    });

    async function send(pin) {
        try {
            await callOwner('homes.invite', { ...ready.invitation, homeId: home.id, pin });
            form.finish();
            showToast(`${ready.invitation.name} was invited.`);
        } catch (error) {
            // A wrong PIN is shown on the PIN step, so that it can be typed again. Any other failure goes back to the
            // form.
            if (error.reason in PIN_REFUSALS) throw error;
            logError(error, 'inviting somebody');
            form.setError('root.server', { message: problemWords(error) });
        }
        setReady(null);
    }

    const askForPin = form.handleSubmit((invitation) => setReady({ invitation, needsNewPin: !hasPin }));
    return { ...form, submit: () => askForPin(), ready, send, backToForm: () => setReady(null) };
}

function PinStep({ form: { ready, send, backToForm } }) {
    const { invitation, needsNewPin } = ready;
    const summary = `You are inviting ${nameAndNumber(invitation)} as ${invitation.role}.`;
    return (
        <Sheet open title={needsNewPin ? 'First, set a safety PIN' : 'Confirm this invitation'} onClose={backToForm}>
            <Text ink="inkSoft">
                {needsNewPin ? `${summary} A PIN stops anybody who gets your SIM from doing the same.` : summary}
            </Text>
            {needsNewPin ? (
                <NewPinEntry save={(pin) => saveSafetyPin(pin).then(() => send(pin))} />
            ) : (
                <SafetyPinEntry prompt="Type your safety PIN to invite them" submit={send} />
            )}
        </Sheet>
    );
}

export default function InviteSheet({ home, form }) {
    const { field: role } = useController({ control: form.control, name: 'role' });
    if (form.ready) return <PinStep form={form} />;
    return (
        <PersonSheet
            form={form}
            title="Invite somebody"
            submitTitle="Send invitation"
            phoneHint="They get a text, and join by signing in to Maigadi with this number."
        >
            <RoleChoice home={home} value={role.value} onChange={role.onChange} />
        </PersonSheet>
    );
}
