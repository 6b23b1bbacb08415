import { z } from 'zod';

import { openAllowance } from '../../services/rateLimit.js';
import { DRILLS_PER_DAY } from '../../shared/contacts.js';
import { userPath } from '../../shared/paths.js';
import { drillText } from '../../shared/sosTexts.js';
import { DAY_MS, MINUTE_MS } from '../../shared/time.js';
import { standingWarning } from '../sos/duress.js';
import { issueLink, LINK_OUTLIVES_MS } from '../sos/links.js';
import { refuseWithoutContacts, textEach, wordsOf } from '../sos/texts.js';
import { refuseWhileWatched } from '../sos/underway.js';

const DAILY = {
    name: 'drills',
    max: DRILLS_PER_DAY,
    windowMs: DAY_MS,
    message: `You can send ${DRILLS_PER_DAY} tests a day.`,
};
// A TEST that came hours late could land in the middle of a real SOS.
const GIVE_UP_MS = MINUTE_MS;

/** Texts each contact a TEST by the way that an SOS goes. `drill` on the contact says how theirs went. */
export const drill = {
    schema: z.object({}),
    async run(tx, _input, { uid: userId, vault, callId: id }) {
        refuseWhileWatched(vault, 'send a test');
        refuseWithoutContacts(vault, 'A test');
        const paths = vault.contacts.map((contact) => userPath(userId, 'contacts', contact.id));
        const reads = [userPath(userId), ...paths].map((path) => tx.get(path));
        const [spend] = await Promise.all([openAllowance(tx, DAILY, vault.phone), ...reads]);
        spend();
        for (const path of paths) {
            if (tx.current(path)) tx.update(path, { drill: { id, at: tx.now, state: 'sending' } });
        }

        const link = issueLink(tx, { kind: 'drill', userId, expiresAt: tx.now + LINK_OUTLIVES_MS });
        const warning = standingWarning(tx, userId, 'sent a test');
        const text = { kind: 'drill', body: drillText(wordsOf(link)), receiptType: 'contacts.drillOutcome', warning };
        textEach(tx, { userId, id }, vault.contacts, { ...text, giveUpMs: GIVE_UP_MS });
    },
};

export async function drillOutcome(tx, { userId, id, contactId, outcome }) {
    const path = userPath(userId, 'contacts', contactId);
    const contact = await tx.get(path);
    if (contact?.drill?.id === id) tx.update(path, { drill: { ...contact.drill, state: outcome } });
}
