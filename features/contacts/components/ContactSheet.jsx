import Button from '../../../components/Button.jsx';
import PersonSheet from '../../../components/overlays/PersonSheet.jsx';
import { contactSchema } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { newId } from '../../../services/ids.js';
import { callOwner } from '../../../services/server.js';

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
    const deleteButton = <Button kind="caution" icon="trash-can-outline" title="Delete contact" onPress={onDelete} />;
    return (
        <PersonSheet
            form={form}
            title={isNew ? 'New contact' : 'Edit contact'}
            phoneHint="For a number abroad, start with its country code, like +44."
            actions={!isNew && deleteButton}
        />
    );
}
