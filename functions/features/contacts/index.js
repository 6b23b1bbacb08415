import { z } from 'zod';

import { drill, drillMessage } from './drill.js';
import { threatOver, warningDue, warningMessage } from './duressWarnings.js';
import { refuseDuringSosOrCheckIn } from './refusals.js';
import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { contactSchema, MAX_CONTACTS } from '../../shared/contacts.js';
import { idSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';

// The vault, which every call reads anyway, holds the list too, so that an SOS spends no query on it.
function contactsBesides(vault, id) {
    refuseDuringSosOrCheckIn(vault, 'change your contacts');
    return (vault.contacts ?? []).filter((contact) => contact.id !== id);
}

const saveContact = {
    schema: contactSchema.extend({ id: idSchema }),
    reads: ({ id }, uid) => [userPath(uid, 'contacts', id)],
    async run(tx, { id, name, phone }, { uid, vault }) {
        const others = contactsBesides(vault, id);
        if (others.length >= MAX_CONTACTS) {
            throw new Refusal('tooManyContacts', `You can have ${MAX_CONTACTS} contacts. Delete one first.`);
        }
        if (phone === vault.phone) throw new Refusal('ownNumber', 'That is your own number.', { field: 'phone' });
        const twin = others.find((other) => other.phone === phone);
        if (twin) throw new Refusal('duplicateContact', `${twin.name} already has that number.`, { field: 'phone' });

        const stored = vault.contacts?.find((contact) => contact.id === id);
        const phoneSetAt = stored?.phone === phone ? (stored.phoneSetAt ?? stored.addedAt) : tx.now;
        const contact = { id, name, phone, addedAt: stored?.addedAt ?? tx.now, phoneSetAt };
        tx.update(vaultPath(uid), { contacts: [...others, contact].sort((a, b) => a.addedAt - b.addedAt) });
        const path = userPath(uid, 'contacts', id);
        const before = await tx.get(path);
        // The result of the last test text is kept only if the number has not changed.
        tx.set(path, { ...(before?.phone === phone && before), ...contact, userId: uid });
    },
};

const removeContact = {
    schema: z.object({ id: idSchema }),
    run(tx, { id }, { uid, vault }) {
        tx.update(vaultPath(uid), { contacts: contactsBesides(vault, id) });
        tx.delete(userPath(uid, 'contacts', id));
    },
};

export const contacts = {
    actions: { 'contacts.save': saveContact, 'contacts.remove': removeContact, 'contacts.drill': drill },
    // The names that begin with "sos." cannot change, because stored jobs hold them.
    tasks: { 'sos.warningDue': warningDue },
    upkeepTasks: { 'sos.threatOver': threatOver },
    messages: { 'contacts.drill': drillMessage, 'sos.warning': warningMessage },
};
