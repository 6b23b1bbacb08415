import { z } from 'zod';

import { linkPath, linkUrl } from './links.js';
import { idSchema, latSchema, lngSchema, timeSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { DAY_MS, lagosClock } from '../../shared/time.js';

async function textContacts(tx, { uid, vault }, { shareToken, startedAt }) {
    const body = `SOS from ${vault.phone} at ${lagosClock(startedAt)}. ${linkUrl(shareToken)}`;
    for (const { phone } of await tx.list(userPath(uid, 'contacts'))) {
        tx.send({ ownerId: uid, channel: 'sms', to: phone, body });
    }
}

/** The phone states its whole session each time, so any number of retries gives one session. */
const report = {
    schema: z.object({
        id: idSchema,
        shareToken: z.string().regex(/^[\w-]{32}$/),
        status: z.enum(['active', 'ended', 'cancelled']),
        startedAt: timeSchema,
        fix: z.object({ lat: latSchema, lng: lngSchema, at: timeSchema }).nullish(),
    }),
    repeatable: true,
    async run(tx, { fix, ...session }, caller) {
        const path = userPath(caller.uid, 'sosSessions', session.id);
        const stored = await tx.get(path);
        if (stored && stored.status !== 'active') return;

        const active = session.status === 'active';
        const place = active && fix && { lastLat: fix.lat, lastLng: fix.lng, lastFixAt: fix.at };
        tx.update(path, { ...session, ...place, userId: caller.uid, endedAt: active ? null : tx.now });
        if (session.status === 'cancelled') return;

        const expiresAt = active ? null : tx.now + DAY_MS;
        tx.set(linkPath(session.shareToken), { ownerId: caller.uid, sessionId: session.id, expiresAt });
        if (!stored) await textContacts(tx, caller, session);
    },
};

export const sos = { sosActions: { 'sos.report': report }, expiring: ['shareLinks'] };
