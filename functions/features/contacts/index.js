import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { contactSchema, MAX_CONTACTS } from '../../shared/contacts.js';
import { idSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';

const save = {
    schema: contactSchema.extend({ id: idSchema }),
    async run(tx, contact, { uid, vault }) {
        const others = (await tx.list(userPath(uid, 'contacts'))).filter(({ id }) => id !== contact.id);
        if (others.length >= MAX_CONTACTS) {
            throw new Refusal('tooManyContacts', `You can have ${MAX_CONTACTS} contacts. Remove one first.`);
        }
        if (contact.phone === vault.phone)
            throw new Refusal('ownNumber', 'That is your own number.', { field: 'phone' });
        const twin = others.find(({ phone }) => phone === contact.phone);
        if (twin) throw new Refusal('duplicateContact', `${twin.name} already has that number.`, { field: 'phone' });

        tx.serialiseOn(vaultPath(uid));
        tx.set(userPath(uid, 'contacts', contact.id), { ...contact, userId: uid });
    },
};

const remove = {
    schema: z.object({ id: idSchema }),
    run: (tx, { id }, { uid }) => tx.delete(userPath(uid, 'contacts', id)),
};

export const contacts = { actions: { 'contacts.save': save, 'contacts.remove': remove } };
