import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Field from '../../../components/Field.jsx';
import NewPinEntry from '../../../components/NewPinEntry.jsx';
import Notice from '../../../components/Notice.jsx';
import OfflineNotice from '../../../components/OfflineNotice.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { contactSchema } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { newId } from '../../../services/ids.js';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { contactsSlice } from '../slice.js';

export default function ContactsScreen() {
    const { list, updatedAt } = useSelector(contactsSlice.selectSlice);
    const hasSafetyPin = useSelector(selectProfile)?.hasSafetyPin;
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    const form = useSchemaForm({
        schema: contactSchema,
        defaultValues: { name: '', phone: '' },
        async save(contact) {
            await callOwner('contacts.save', { ...contact, id: newId() });
            form.reset();
            setSheet(hasSafetyPin ? null : 'pin');
        },
    });

    return (
        <Screen docked title="Contacts">
            <OfflineNotice updatedAt={updatedAt} />
            {list.length === 0 ? (
                <EmptyState
                    icon="account-heart-outline"
                    title="Nobody to call on yet"
                    text="An SOS texts these people a link to where you are."
                />
            ) : (
                <RowGroup>
                    {list.map(({ id, name, phone }) => (
                        <Row key={id} icon="account-outline" title={name} detail={displayPhone(phone)} />
                    ))}
                </RowGroup>
            )}
            <Button title="Add contact" icon="plus" onPress={() => setSheet('contact')} />
            <Sheet open={sheet === 'contact'} title="New contact" onClose={close}>
                <Field form={form} name="name" label="Name" />
                <Field form={form} name="phone" label="Phone number" inputMode="tel" />
                <Notice text={form.problem} />
                <Button title="Save" busy={form.busy} onPress={form.submit} />
            </Sheet>
            <Sheet open={sheet === 'pin'} title="A PIN to end an SOS" onClose={close}>
                <NewPinEntry save={(pin) => saveSafetyPin(pin).then(close)} />
            </Sheet>
        </Screen>
    );
}
