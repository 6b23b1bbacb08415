import { useState } from 'react';
import { useSelector } from 'react-redux';

import GuestPinSheet from './GuestPinSheet.jsx';
import PasswordActions from './PasswordActions.jsx';
import PasswordRow from './PasswordRow.jsx';
import PinReveal from './PinReveal.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Loading from '../../../components/Loading.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useGuestPinForm } from '../hooks/useGuestPinForm.js';
import { selectLock } from '../slice.js';

const doubtsThenNewest = (one, other) => other.inDoubt - one.inDoubt || other.createdAt - one.createdAt;

/** It stays mounted while another tab is `shown`, so that a draft, or a PIN not yet shared, is not lost. */
export default function Passwords({ device, shown }) {
    const passwords = useSelector((state) => selectLock(state, device.id).passwords);
    const now = useNow();
    const [sheet, setSheet] = useState({});
    // New PINs' digits by password id. They live only here, until they have been seen active.
    const [digits, setDigits] = useState({});
    const close = () => setSheet({});
    const form = useGuestPinForm(device, ({ passwordId: id, pin }) => {
        setDigits((known) => ({ ...known, [id]: pin }));
        setSheet({ name: 'reveal', id });
    });
    if (!shown) return null;

    const chosen = passwords?.find(({ id }) => id === sheet.id);
    const sorted = [...(passwords ?? [])].sort(doubtsThenNewest);
    const past = sorted.filter((password) => !password.live || password.validTo <= now);
    const current = sorted.filter((password) => !past.includes(password));

    function startNew() {
        form.prepare();
        setSheet({ name: 'new' });
    }

    function closeReveal() {
        if (chosen?.status === 'active') setDigits(({ [sheet.id]: _seen, ...rest }) => rest);
        close();
    }

    const drawRows = (list) => (
        <RowGroup>
            {list.map((password) => (
                <PasswordRow
                    key={password.id}
                    device={device}
                    password={password}
                    onOpen={() => setSheet({ name: 'actions', id: password.id })}
                    onReveal={digits[password.id] && (() => setSheet({ name: 'reveal', id: password.id }))}
                />
            ))}
        </RowGroup>
    );

    return (
        <>
            <Button title="New guest PIN" icon="plus" onPress={startNew} />
            {!passwords && <Loading what="this lock’s passwords" />}
            {passwords?.length === 0 && (
                <EmptyState
                    icon="dialpad"
                    title="No guest PINs"
                    text="Give a visitor or a worker a PIN that opens the door only on the days you choose."
                />
            )}
            {current.length > 0 && drawRows(current)}
            {past.length > 0 && <Section title="Past">{drawRows(past)}</Section>}
            {sheet.name === 'new' && <GuestPinSheet device={device} form={form} onClose={close} />}
            {sheet.name === 'reveal' && (
                <PinReveal device={device} password={chosen} pin={digits[sheet.id]} onClose={closeReveal} />
            )}
            {sheet.name === 'actions' && chosen?.live && (
                <PasswordActions device={device} password={chosen} onClose={close} />
            )}
        </>
    );
}
