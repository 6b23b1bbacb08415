import { z } from 'zod';

import { alertedSince, factsOf, latestNews, recipientOf } from './contactTexts.js';
import { threatReminder } from './duressWarnings.js';
import { issueLink, LINK_OUTLIVES_MS } from './links.js';
import { refuseDuringSosOrCheckIn, refuseWithoutContacts } from './refusals.js';
import { vaultPath } from '../../services/privatePaths.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { DRILLS_PER_DAY } from '../../shared/contacts.js';
import { userPath } from '../../shared/paths.js';
import { drillText } from '../../shared/sosTexts.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';

const DAILY = {
    name: 'drills',
    max: DRILLS_PER_DAY,
    windowMs: DAY_MS,
    message: `You can send ${DRILLS_PER_DAY} tests a day.`,
};
// The owner is waiting to see how the test went, and can send another.
const GIVE_UP_MS = MINUTE_MS;

/** Texts each contact a TEST by the way that an SOS goes. `drill` on the contact says how theirs went. */
export const drill = {
    schema: z.object({}),
    async run(tx, _input, { uid: userId, vault, callId: id }) {
        refuseDuringSosOrCheckIn(vault, 'send a test');
        refuseWithoutContacts(vault, 'A test');
        const paths = vault.contacts.map((contact) => userPath(userId, 'contacts', contact.id));
        const reads = [userPath(userId), ...paths].map((path) => tx.get(path));
        const [spend] = await Promise.all([checkRateLimit(tx, DAILY, vault.phone), ...reads]);
        spend();
        for (const path of paths) {
            if (tx.current(path)) tx.update(path, { drill: { id, at: tx.now, state: 'sending' } });
        }

        const link = issueLink(tx, { kind: 'drill', userId, expiresAt: tx.now + LINK_OUTLIVES_MS });
        const news = latestNews(tx.update(vaultPath(userId), { drillId: id }));
        const about = { id, news, facts: factsOf(link) };
        tx.send('contacts.drill', { ownerId: userId, about, to: vault.contacts.map(recipientOf) });
    },
};

/** Only the drill that the vault names as `drillId` may still be texted. Any PIN that could be a duress PIN clears that. */
export const drillMessage = {
    giveUpMs: GIVE_UP_MS,
    async compose(tx, { ownerId, about: { id, news, facts } }, { phone }) {
        const [vault, reminder] = await Promise.all([
            tx.get(vaultPath(ownerId)),
            threatReminder(tx, ownerId, { phone, deed: 'sent a test' }),
        ]);
        if (vault?.drillId !== id || alertedSince(news, vault, phone)) return null;
        if (!vault.contacts.some((contact) => contact.phone === phone)) return null;
        return reminder ?? { body: drillText(facts) };
    },
    async onOutcomes(tx, { ownerId, about }, outcomes) {
        async function note({ recipient, outcome }) {
            const path = userPath(ownerId, 'contacts', recipient.contactId);
            const contact = await tx.get(path);
            if (contact?.drill?.id === about.id) tx.update(path, { drill: { ...contact.drill, state: outcome } });
        }
        await Promise.all(outcomes.map(note));
    },
};
