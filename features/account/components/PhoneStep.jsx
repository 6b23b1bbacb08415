import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { selectEndedBecause, selectKeptFor, signedOut } from '../../../services/session.js';

const WELCOME = {
    title: 'Your home,\nyour car,\nyour people.',
    text: 'Sign in with your mobile number, and we will text you a code.',
    hint: 'Type it with or without the first 0.',
};

const SIGN_IN_LOST = {
    title: 'This phone was signed out',
    text: 'SOS does not work, and alarms may not ring, until you sign in again.',
    hint: 'Use the same number. Signing in with another erases what is saved on this phone.',
};

const ENDINGS = {
    signedOut: {
        title: 'This phone was signed out',
        text: 'Its alarms have stopped, and SOS does not work, until you sign in again. Another phone on the account signed it out, so what it had saved was erased.',
    },
    accountDeleted: {
        title: 'The account was deleted',
        text: 'It was deleted on another phone, so what this one had saved was erased. Its alarms have stopped, and SOS does not work. Signing in starts a new account.',
    },
};

function EraseKeptData() {
    const dispatch = useDispatch();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button kind="quiet" title="Erase what is saved" onPress={() => setOpen(true)} />
            <Dialog
                open={open}
                local
                icon="trash-can-outline"
                title="Erase what is saved?"
                text="Clips, snapshots and any SOS evidence that was never uploaded will be gone for good."
                confirm="Erase"
                onConfirm={() => dispatch(signedOut())}
                onClose={() => setOpen(false)}
            />
        </>
    );
}

export default function PhoneStep({ form }) {
    const lost = Boolean(useSelector(selectKeptFor));
    const ending = ENDINGS[useSelector(selectEndedBecause)];
    const { title, text, hint } = lost ? SIGN_IN_LOST : { ...WELCOME, ...ending };
    return (
        <>
            <Text variant="display" level={1}>
                {title}
            </Text>
            <Text ink="inkSoft">{text}</Text>
            <Field
                form={form}
                name="phone"
                label="Phone number"
                large
                start={<Text variant="strong">+234</Text>}
                inputMode="tel"
                autoComplete="tel"
                hint={hint}
            />
            <Notice text={form.problem} />
            <Button title={form.problem ? 'Retry' : 'Send code'} size="large" busy={form.busy} onPress={form.submit} />
            {lost && <EraseKeptData />}
        </>
    );
}
