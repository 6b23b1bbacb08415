import { useState } from 'react';

import { contactSchema } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { newId } from '../../../services/ids.js';
import { callOwner } from '../../../services/server.js';

const BLANK = { name: '', phone: '' };

/** One form for adding and editing. What was typed stays until another contact is opened. */
export function useContactForm(onSaved) {
    const [subject, setSubject] = useState(null);
    const form = useSchemaForm({
        schema: contactSchema,
        defaultValues: BLANK,
        async save(contact) {
            await callOwner('contacts.save', { ...contact, id: subject.id });
            setSubject(null);
            onSaved(subject);
        },
    });

    function add({ isFirst }) {
        if (!subject?.isNew) form.reset(BLANK);
        setSubject({ id: newId(), isNew: true, isFirst });
    }

    function edit(contact) {
        if (subject?.id !== contact.id) form.reset({ name: contact.name, phone: displayPhone(contact.phone) });
        setSubject(contact);
    }

    return { form, subject, add, edit };
}
