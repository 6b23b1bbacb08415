/** An invitation gives nothing until the person who holds its number accepts it. */
import { z } from 'zod';

import { adoptedHome } from './format1.js';
import { findDevice } from '../../records/devices.js';
import { getHousehold, homeOf, householdPath, saveHome, saveMembership } from '../../records/homes.js';
import { checkRateLimit } from '../../services/rateLimit.js';
import { Refusal } from '../../services/refusal.js';
import { keyedHash } from '../../services/secrets.js';
import { safetyPinSchema } from '../../shared/account.js';
import { pairingCodeSchema } from '../../shared/devices.js';
import { newEvent } from '../../shared/events/index.js';
import { idSchema } from '../../shared/fields.js';
import {
    homeName,
    INVITATION_LASTS_MS,
    invitationSchema,
    MAX_MEMBERSHIPS,
    MAX_PEOPLE,
    roleIn,
} from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { DAY_MS } from '../../shared/time.js';
import { hashCode } from '../devices/hello.js';
import { pairingPath } from '../devices/pairing.js';
import { reviewSoon } from '../incidents/lifecycle.js';
import { emitForAccount, messageOf } from '../notifications/emit.js';
import { checkSafetyPin, refuseWithoutPin } from '../safetyPin/checks.js';

export const INVITATION_MESSAGE = 'homes.invitation';

const INVITATIONS = {
    name: 'invitations',
    max: 40,
    windowMs: DAY_MS,
    message: 'You have sent too many invitations today.',
};
const JOIN_REQUESTS = {
    name: 'joinRequests',
    max: 10,
    windowMs: DAY_MS,
    message: 'You have asked to join too many homes today.',
};

// A number has one invitation, or one request, for each home.
const idOf = (home, phone) => keyedHash('invitation', home.id, phone).slice(0, 32);
const invitationPath = (id) => `invitations/${id}`;
const requestPath = (home, phone) => userPath(home.ownerId, 'joinRequests', idOf(home, phone));

const forHome = ({ id }) => ({ where: [['homeId', '==', id]] });

export async function withdrawInvitations(tx, home) {
    const lists = ['invitations', userPath(home.ownerId, 'joinRequests')];
    for (const list of lists) for (const { id } of await tx.list(list, forHome(home))) tx.delete(`${list}/${id}`);
}

async function refuseWithoutRoom(tx, home, phone, ownPhone) {
    if (phone === ownPhone || home.people.some((person) => person.phone === phone)) {
        const message = 'That number already belongs to this home.';
        throw new Refusal('alreadyMember', message, { status: 'already-exists', field: 'phone' });
    }
    const invited = await tx.list('invitations', forHome(home));
    const waiting = invited.filter((other) => other.expiresAt > tx.now && other.phone !== phone);
    if (home.people.length + waiting.length >= MAX_PEOPLE) {
        const message = `A home holds ${MAX_PEOPLE} people, counting you and those invited. Remove somebody first.`;
        throw new Refusal('homeFull', message);
    }
}

const invite = {
    schema: invitationSchema.extend({ homeId: idSchema, pin: safetyPinSchema.optional() }),
    async run(tx, { name, phone, role, pin }, caller) {
        refuseWithoutPin(caller.vault);
        await refuseWithoutRoom(tx, caller.home, phone, caller.vault.phone);
        const spend = await checkRateLimit(tx, INVITATIONS, caller.uid);
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (refusal) return refusal;
        spend();

        const home = await saveHome(tx, await adoptedHome(tx, caller));
        // Two invitations that are sent at once must not both take the last place.
        tx.serialiseOn(householdPath(home.ownerId));
        const [id, owner] = [idOf(home, phone), home.people[0]];
        const { expiresAt } = tx.set(invitationPath(id), {
            id,
            ownerId: owner.id,
            homeId: home.id,
            // What the invited person is shown, since they cannot read the home.
            homeName: homeName(home, { shared: true }),
            ownerName: owner.name,
            ownerPhone: owner.phone,
            // Their number, and the name and role that they will have in the home.
            phone,
            name,
            role,
            expiresAt: tx.now + INVITATION_LASTS_MS,
        });
        tx.delete(requestPath(home, phone));
        tx.send(INVITATION_MESSAGE, { ownerId: owner.id, about: { id, expiresAt }, to: [{ channel: 'sms', phone }] });
    },
};

export const invitationMessage = {
    async compose(tx, { about: { id, expiresAt } }, recipient) {
        const invitation = await tx.peek(invitationPath(id));
        if (invitation?.expiresAt !== expiresAt) return null;
        return messageOf(newEvent('invited', { data: invitation, at: tx.now }), recipient, tx.now);
    },
};

const cancelInvitation = {
    schema: invitationSchema.pick({ phone: true }).extend({ homeId: idSchema }),
    run(tx, { phone }, { home }) {
        tx.delete(invitationPath(idOf(home, phone)));
        tx.delete(requestPath(home, phone));
    },
};

/** Uses up the caller's own invitation, and gives it with its home. */
async function takeInvitation(tx, id, { vault }) {
    const invitation = await tx.get(invitationPath(id));
    const isOpen = invitation?.phone === vault.phone && invitation.expiresAt > tx.now;
    const [owner, household] = isOpen
        ? await Promise.all([tx.get(userPath(invitation.ownerId)), getHousehold(tx, invitation.ownerId)])
        : [];
    const home = owner && household.homes[invitation.homeId];
    if (!home) {
        const message = 'That invitation has expired or was withdrawn. Ask the owner for a new one.';
        throw new Refusal('noSuchInvitation', message, { status: 'not-found' });
    }
    tx.delete(invitationPath(id));
    return { invitation, home };
}

const accept = {
    schema: z.object({ invitationId: idSchema }),
    async run(tx, { invitationId }, caller) {
        const { invitation, home } = await takeInvitation(tx, invitationId, caller);
        // Without a PIN, whoever took this person's SIM would get the home's doors and cameras.
        refuseWithoutPin(caller.vault);
        if (Object.keys((await getHousehold(tx, caller.uid)).memberships).length >= MAX_MEMBERSHIPS) {
            throw new Refusal('tooManyHomes', `You can belong to ${MAX_MEMBERSHIPS} homes. Leave one first.`);
        }
        const { name, phone, role } = invitation;
        await saveHome(tx, {
            ...home,
            // Somebody who now has the app must not be texted twice.
            neighbours: home.neighbours.filter((neighbour) => neighbour.phone !== phone),
            people: [...home.people, { id: caller.uid, name, phone, role, joinedAt: tx.now }],
        });
        await saveMembership(tx, home, caller.uid, role);
        await emitForAccount(tx, home.ownerId, 'memberJoined', { name, role, homeName: invitation.homeName });
        reviewSoon(tx, home.ownerId);
        return { homeId: home.id };
    },
};

const decline = {
    schema: z.object({ invitationId: idSchema }),
    async run(tx, { invitationId }, caller) {
        const { invitation } = await takeInvitation(tx, invitationId, caller);
        const { ownerId, name } = invitation;
        await emitForAccount(tx, ownerId, 'invitationDeclined', { name, homeName: invitation.homeName });
    },
};

/** For somebody who tried to add a device that is already in a home. They learn nothing of that home. */
const askToJoin = {
    schema: z.object({ pairingCode: pairingCodeSchema }),
    async run(tx, { pairingCode }, { uid, vault: { phone } }) {
        const [spend, pairing, { displayName: name }] = await Promise.all([
            checkRateLimit(tx, JOIN_REQUESTS, uid),
            tx.get(pairingPath(hashCode(pairingCode))),
            tx.peek(userPath(uid)),
        ]);
        spend();
        const device = pairing && (await findDevice(tx, pairing));
        if (!device)
            return new Refusal('wrongPairingCode', 'No home has a device with that code.', { status: 'not-found' });
        const home = await homeOf(tx, device);
        if (roleIn(home, uid))
            throw new Refusal('alreadyMember', 'You already belong to the home that has this device.');

        const path = requestPath(home, phone);
        if ((await tx.get(path))?.expiresAt > tx.now) return;
        const asker = { name, phone, deviceName: device.name };
        tx.set(path, { id: idOf(home, phone), homeId: home.id, ...asker, expiresAt: tx.now + INVITATION_LASTS_MS });
        await emitForAccount(tx, home.ownerId, 'joinAsked', { phone, deviceId: device.id, deviceName: device.name });
    },
};

export const invitationActions = {
    'homes.accept': accept,
    'homes.askToJoin': askToJoin,
    'homes.cancelInvitation': cancelInvitation,
    'homes.decline': decline,
    'homes.invite': invite,
};
