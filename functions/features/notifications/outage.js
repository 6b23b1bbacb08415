/**
 * A power cut is one entry in Activity and at most one push. `vaults/{ownerId}/outages/{tag}` holds the `open` outages
 * of one area of a home, and its `quiet` period.
 * Only this file's task writes it, so a hundred silent devices do not contend.
 */
import { isDeepStrictEqual } from 'node:util';

import { saveEntry } from './activity.js';
import { isStillTold, messageOf, routeEvent } from './emit.js';
import { addSilent, expectsMore, isOver, noteReturns, startOf } from './outageRules.js';
import { findDevice, updatePart } from '../../records/devices.js';
import { homeFieldsOf, homeOf } from '../../records/homes.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { armingOf, watchesIn } from '../../shared/arming.js';
import { isClaimedElsewhere } from '../../shared/devices.js';
import { newEvent, quietAfterTelling } from '../../shared/events/index.js';
import { maySee } from '../../shared/homes.js';
import { areaOf, byOutageTag, outageTag } from '../../shared/outages.js';
import { userPath } from '../../shared/paths.js';
import { HOUR_MS, SECOND_MS } from '../../shared/time.js';

export const OUTAGE_TASK = 'notifications.outageDue';
export const OUTAGE_MESSAGE = 'notifications.outage';

const GATHER_MS = 15 * SECOND_MS;

const gather = (tx, ownerId) => tx.schedule({ type: OUTAGE_TASK, key: ownerId, ownerId, at: tx.now + GATHER_MS });

export function noteSilence(tx, device) {
    const isWatchedVehicle = device.vehicle?.arming?.armedAt || device.vehicle?.theft;
    // None of these is an ordinary power cut, and each has an alert of its own.
    if (device.detector?.status === 'alarm' || isWatchedVehicle || isClaimedElsewhere(device)) return;
    // The notice about its bridge speaks for it.
    if (device.lostWithBridgeAt) return;
    updatePart(tx, device, 'notices', { silenceUntold: true, silent: true, backAt: null });
    gather(tx, device.ownerId);
}

export function noteContact(tx, device) {
    const { silent, silenceUntold } = device.notices;
    if (!device.online || !(silent || silenceUntold)) return;
    updatePart(tx, device, 'notices', { silenceUntold: false, silent: false, backAt: tx.now });
    if (!silenceUntold) gather(tx, device.ownerId);
}

/** `named` is a list of `{ entry, device }`, all in one area of one home. */
async function outageEvent(tx, named, at) {
    const [{ device }] = named;
    const devices = named.map(({ entry }) => entry);
    const { mode } = armingOf(await homeOf(tx, device));
    const unwatched = named
        .filter((one) => !one.entry.backAt && watchesIn(one.device, mode))
        .map((one) => ({ place: one.device.place || one.device.name }));
    const armed = unwatched.length > 0 && { mode, unwatched };
    const event = newEvent('outage', {
        data: { area: areaOf(device), since: startOf(devices), devices, ...armed },
        at,
    });
    return { ...event, ...(await homeFieldsOf(tx, device)), deviceId: named.length === 1 ? device.id : null };
}

/** Each device's own toggles decide where it is named. One that has been removed is named nowhere. */
async function withRoutes(tx, entries, devices) {
    const routed = entries.map(async (entry) => {
        const device = devices.find(({ id }) => id === entry.id);
        if (!device) return [];
        return { entry, device, ...(await routeEvent(tx, 'outage', { ownerId: device.ownerId, device })) };
    });
    return (await Promise.all(routed)).flat();
}

/** Family must not read of a device that they are not shown, so they then get a shorter entry of their own. */
async function listInActivity(tx, ownerId, { id, at }, routed) {
    async function save(entryId, named, shownTo, alsoHiddenFrom = []) {
        const hidden = named[0].hiddenFrom.filter((uid) => named.every(({ hiddenFrom }) => hiddenFrom.includes(uid)));
        const hiddenFrom = [...hidden, ...alsoHiddenFrom];
        saveEntry(tx, ownerId, entryId, { ...(await outageEvent(tx, named, at)), shownTo, hiddenFrom });
    }
    const all = routed.filter(({ inActivity }) => inActivity);
    const shown = all.filter(({ device }) => maySee('family', device));
    if (all.length > 0) await save(id, all, shown.length < all.length ? 'owner' : 'family');
    if (shown.length > 0 && shown.length < all.length) await save(`${id}-family`, shown, 'family', [ownerId]);
}

/** Gives one recipient, with the `entries` to name, for each person and channel that has not heard of this outage. */
function untoldRecipients(outage, routed) {
    const recipients = new Map();
    for (const { entry, to } of routed.filter(({ entry }) => !entry.backAt)) {
        for (const address of to) {
            const key = `${address.channel}:${address.uid}`;
            recipients.set(key, { ...address, key, entries: [...(recipients.get(key)?.entries ?? []), entry] });
        }
    }
    return [...recipients.values()].filter(({ key }) => !outage.told.includes(key));
}

/** Tells each person whose own wait has passed. Gives the outage as it then stands, and when the next is due. */
async function tellWhoIsDue(tx, { ownerId, area, quietUntil }, outage, routed) {
    const to = [];
    let nextAt = Infinity;
    for (const recipient of untoldRecipients(outage, routed)) {
        const waitHours = (area === 'home' && (await tx.peek(userPath(recipient.uid)))?.outageWaitHours) || 0;
        const dueAt = Math.max(startOf(outage.devices) + waitHours * HOUR_MS, outage.told.length > 0 ? 0 : quietUntil);
        if (dueAt <= tx.now) to.push(recipient);
        else nextAt = Math.min(nextAt, dueAt);
    }
    tx.send(OUTAGE_MESSAGE, { ownerId, to });
    return { outage: { ...outage, told: [...outage.told, ...to.map(({ key }) => key)] }, nextAt };
}

async function reviewArea(tx, tag, devices) {
    const [ownerId, area] = [devices[0].ownerId, areaOf(devices[0])];
    const path = vaultPath(ownerId, 'outages', tag);
    const stored = (await tx.get(path)) ?? { open: [], quiet: null };
    let silent = devices.filter((device) => !device.online && device.notices.silenceUntold);
    if (area === 'home' && expectsMore(devices, silent, tx.now)) {
        gather(tx, ownerId);
        silent = [];
    }
    for (const device of silent) updatePart(tx, device, 'notices', { silenceUntold: false, silent: true });

    const reviewed = stored.open.map((outage) => noteReturns(outage, devices));
    const outages = addSilent(reviewed, silent, { id: newId(), at: tx.now });
    if (outages.length === 0) return;

    let { quiet } = stored;
    let lookAgainAt = Infinity;
    const open = [];
    for (const [index, before] of outages.entries()) {
        const routed = await withRoutes(tx, before.devices, devices);
        const hasChanged = !isDeepStrictEqual(before.devices, stored.open[index]?.devices);
        if (hasChanged) await listInActivity(tx, ownerId, before, routed);

        const { outage, nextAt } = await tellWhoIsDue(
            tx,
            { ownerId, area, quietUntil: quiet?.until ?? 0 },
            before,
            routed,
        );
        if (before.told.length === 0 && outage.told.length > 0) quiet = quietAfterTelling('outage', quiet, tx.now);
        if (!isOver(outage)) open.push(outage);
        lookAgainAt = Math.min(lookAgainAt, nextAt);
    }
    if (lookAgainAt < Infinity) tx.schedule({ type: OUTAGE_TASK, key: tag, ownerId, at: lookAgainAt });
    tx.set(path, { open, quiet });
}

export async function outageDue(tx, { ownerId }) {
    const devices = await tx.list(userPath(ownerId, 'devices'), { peek: true });
    const groups = byOutageTag(devices.filter((device) => !isClaimedElsewhere(device)));
    for (const [tag, group] of Object.entries(groups)) await reviewArea(tx, tag, group);
}

export const outageMessage = {
    upkeep: true,
    async compose(tx, { ownerId }, { channel, uid, entries }) {
        const stillSilent = entries.map(async (entry) => {
            const device = await findDevice(tx, { ownerId, deviceId: entry.id });
            const holds = device?.lastSeenAt === entry.lastSeenAt && (await isStillTold(tx, uid, 'outage', device));
            return holds ? { entry, device } : [];
        });
        const named = (await Promise.all(stillSilent)).flat();
        if (named.length === 0) return null;
        return messageOf(await outageEvent(tx, named, tx.now), { channel, tag: outageTag(named[0].device) }, tx.now);
    },
};
