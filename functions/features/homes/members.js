/** A change of role, and every way of leaving a home. Each takes effect in one commit. */
import { z } from 'zod';

import { notAllowed } from './access.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { devicesIn, getHousehold, householdPath, saveHome, saveMembership } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { safetyPinSchema } from '../../shared/account.js';
import { idSchema } from '../../shared/fields.js';
import { homeName, maySee, memberRoleSchema } from '../../shared/homes.js';
import { reviewSoon } from '../incidents/lifecycle.js';
import { askLock } from '../locks/pinSync.js';
import { readPins, savePins } from '../locks/pinTable.js';
import { emit, emitForAccount } from '../notifications/emit.js';
import { checkSafetyPin } from '../safetyPin/checks.js';

const ONE_MEMBER = z.object({ homeId: idSchema, memberId: idSchema });

function memberOf(home, id) {
    const member = home.people.find((person) => person.id === id && person.role !== 'owner');
    if (member) return member;
    throw new Refusal('noSuchMember', 'That person is not a member of this home.', { status: 'not-found' });
}

/** For each lock of the home: all its `pins`, and those `made` by this person that have not been revoked or run out. */
async function guestPinsMadeBy(tx, home, memberId) {
    const isTheirs = ({ madeBy, asked, validTo }) =>
        madeBy?.id === memberId && asked.state !== 'revoked' && validTo > tx.now;
    const locks = (await devicesIn(tx, home)).filter(({ lock }) => lock);
    const tables = await Promise.all(locks.map((device) => readPins(tx, device)));
    return tables.map((pins, index) => ({ device: locks[index], pins, made: pins.filter(isTheirs) }));
}

async function revoke(tx, { device, pins, made }, by) {
    if (made.length === 0) return;
    await savePins(
        tx,
        device,
        pins.map((pin) => (made.includes(pin) ? askLock(tx, device, pin, 'revoked') : pin)),
    );
    await emit(tx, device, 'pinsChanged', { change: 'revoked', guestName: made[0].name, count: made.length }, { by });
}

/** A camera checks tokens by itself, so it has to be told that those already given out are void. */
async function endDeviceAccess(tx, home, role) {
    const seen = (await devicesIn(tx, home)).filter((device) => maySee(role, device));
    for (const device of seen) await callFamilies(tx, device, 'onAccessLost');
}

/** Gives how many guest PINs that the member made are left standing. */
async function endMembership(tx, home, member, { revokePins, by }) {
    const locks = await guestPinsMadeBy(tx, home, member.id);
    await saveHome(tx, { ...home, people: home.people.filter(({ id }) => id !== member.id) });
    await saveMembership(tx, home, member.id, null);
    await endDeviceAccess(tx, home, member.role);
    reviewSoon(tx, home.ownerId);
    if (!revokePins) return locks.flatMap(({ made }) => made).length;
    for (const lock of locks) await revoke(tx, lock, by);
    return 0;
}

async function leaveHome(tx, home, uid, options) {
    const member = memberOf(home, uid);
    const pinCount = await endMembership(tx, home, member, options);
    await emitForAccount(tx, home.ownerId, 'memberLeft', { name: member.name, homeName: homeName(home), pinCount });
}

/** For a home that is being deleted. Its members must not go on believing that its alarms would reach them. */
export async function dismissMembers(tx, home) {
    for (const { id } of home.people.filter(({ role }) => role !== 'owner')) {
        await saveMembership(tx, home, id, null);
        await emitForAccount(tx, id, 'homeClosed', { homeName: homeName(home) });
    }
}

/** For an account that is being deleted. */
export async function closeHousehold(tx, uid) {
    const { homes, memberships } = await getHousehold(tx, uid);
    for (const home of Object.values(homes)) await dismissMembers(tx, home);
    for (const [homeId, { ownerId }] of Object.entries(memberships)) {
        await leaveHome(tx, (await getHousehold(tx, ownerId)).homes[homeId], uid, { revokePins: false });
    }
    tx.delete(householdPath(uid));
}

const listGuestPins = {
    schema: ONE_MEMBER,
    repeatable: true,
    async run(tx, { memberId }, { uid, home, role }) {
        if (role !== 'owner' && memberId !== uid) throw notAllowed('manage');
        const locks = await guestPinsMadeBy(tx, home, memberOf(home, memberId).id);
        return {
            pins: locks.flatMap(({ device, made }) => made.map(({ name }) => ({ deviceName: device.name, name }))),
        };
    },
};

const removeMember = {
    schema: ONE_MEMBER.extend({ revokePins: z.boolean().default(false) }),
    async run(tx, { memberId, revokePins }, { home, by }) {
        await endMembership(tx, home, memberOf(home, memberId), { revokePins, by });
        await emitForAccount(tx, memberId, 'removedFromHome', { homeId: home.id, homeName: homeName(home) });
    },
};

const leave = {
    schema: z.object({ homeId: idSchema, revokePins: z.boolean().default(false) }),
    async run(tx, { revokePins }, { uid, home, role, by }) {
        if (role === 'owner') throw new Refusal('ownHome', 'You own this home, so you cannot leave it.');
        await leaveHome(tx, home, uid, { revokePins, by });
    },
};

const setRole = {
    schema: ONE_MEMBER.extend({ role: memberRoleSchema, pin: safetyPinSchema.optional() }),
    async run(tx, { memberId, role, pin }, caller) {
        const { home } = caller;
        const member = memberOf(home, memberId);
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (refusal || member.role === role) return refusal;

        await saveHome(tx, { ...home, people: home.people.map((one) => (one === member ? { ...one, role } : one)) });
        await saveMembership(tx, home, memberId, role);
        if (role === 'staff') await endDeviceAccess(tx, home, member.role);
        await emitForAccount(tx, memberId, 'roleChanged', { homeId: home.id, homeName: homeName(home), role });
        reviewSoon(tx, home.ownerId);
    },
};

export const memberActions = {
    'homes.leave': leave,
    'homes.listGuestPins': listGuestPins,
    'homes.removeMember': removeMember,
    'homes.setRole': setRole,
};
