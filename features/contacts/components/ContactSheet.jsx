import { openSettings } from 'expo-linking';
import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { contactSchema } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';
import { callOwner } from '../../../services/server.js';
import { readCard } from '../utils/readCard.js';

const DENIED = 'Allow contacts in the phone’s settings, or type the number.';

/** One form for adding a contact and for editing any of `contacts`. `onFirstAdded` hears when the first is saved. */
export function useContactForm(contacts, onFirstAdded) {
    const form = useSheetForm({
        schema: contactSchema,
        valuesOf(subject) {
            const { name = '', phone } = contacts.find(({ id }) => id === subject.id) ?? subject;
            return { name, phone: phone ? displayPhone(phone) : '' };
        },
        async save(contact, { id, isFirst }) {
            await callOwner('contacts.save', { ...contact, id });
            if (isFirst) onFirstAdded();
        },
    });

    return { ...form, add: () => form.open({ id: newId(), isNew: true, isFirst: contacts.length === 0 }) };
}

export default function ContactSheet({ form, onDelete }) {
    const { isNew } = form.subject;
    const [card, setCard] = useState(null);
    const [problem, setProblem] = useState(null);
    const picking = useWrite(pick, setProblem, { local: true });
    const settings = useWrite(openSettings, setProblem, { local: true });

    function fill({ name }, { number }) {
        setCard(null);
        form.setValue('name', name);
        form.setValue('phone', number, { shouldValidate: true });
    }

    async function pick() {
        const allowed = await platform.addressBook.allow();
        setProblem(allowed ? null : DENIED);
        const picked = allowed && (await platform.addressBook.pick());
        if (!picked) return;
        const read = readCard(picked);
        if (read.choices.length > 1) setCard(read);
        else fill(read, read.choices[0]);
    }

    if (card) {
        return (
            <Sheet open title="Which number?" onClose={form.close}>
                <Text ink="inkSoft">Choose the one that {card.name} always has on. Only that one is saved.</Text>
                <RowGroup>
                    {card.choices.map((choice) => (
                        <Row
                            key={choice.number}
                            icon="cellphone"
                            title={choice.number}
                            detail={choice.label}
                            onPress={() => fill(card, choice)}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        );
    }

    const deleteButton = <Button kind="caution" icon="trash-can-outline" title="Delete contact" onPress={onDelete} />;
    return (
        <FormSheet form={form} title={isNew ? 'New contact' : 'Edit contact'} actions={!isNew && deleteButton}>
            {isNew && <Button kind="plain" icon="contacts-outline" title="From address book" onPress={picking.run} />}
            <Notice text={problem}>
                {problem === DENIED && (
                    <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
                )}
            </Notice>
            <Field
                form={form}
                name="name"
                label="Name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('phone')}
            />
            <Field
                form={form}
                name="phone"
                label="Phone number"
                inputMode="tel"
                hint="Abroad? Start with the code, like +44."
            />
        </FormSheet>
    );
}
