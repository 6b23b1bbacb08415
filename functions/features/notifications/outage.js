/**
 * A power cut is one entry in Activity and at most one push. `vaults/{ownerId}/outages/{area}` holds the `open` outages
 * of one area, and its `quiet` period. Only this file's task writes it, so a hundred silent devices do not contend.
 */
import { isDeepStrictEqual } from 'node:util';

import { saveEntry } from './activity.js';
import { messageOf, routeEvent } from './emit.js';
import { addSilent, expectsMore, isOver, noteReturns, startOf } from './outageRules.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { isClaimedElsewhere } from '../../shared/devices.js';
import { newEvent, quietAfterTelling } from '../../shared/events/index.js';
import { areaOf, OUTAGE_AREAS, outageTag } from '../../shared/outages.js';
import { userPath } from '../../shared/paths.js';
import { HOUR_MS, SECOND_MS } from '../../shared/time.js';
import { findDevice, updatePart } from '../devices/records.js';

export const OUTAGE_TASK = 'notifications.outageDue';
export const OUTAGE_MESSAGE = 'notifications.outage';

const GATHER_MS = 15 * SECOND_MS;

const gather = (tx, ownerId) => tx.schedule({ type: OUTAGE_TASK, key: ownerId, ownerId, at: tx.now + GATHER_MS });

export function noteSilence(tx, device) {
    // Neither is an ordinary power cut, and each has an alert of its own.
    if (device.detector?.status === 'alarm' || isClaimedElsewhere(device)) return;
    updatePart(tx, device, 'notices', { silenceUntold: true, silent: true, backAt: null });
    gather(tx, device.ownerId);
}

export function noteContact(tx, device) {
    const { silent, silenceUntold } = device.notices;
    if (!device.online || !(silent || silenceUntold)) return;
    updatePart(tx, device, 'notices', { silenceUntold: false, silent: false, backAt: tx.now });
    if (!silenceUntold) gather(tx, device.ownerId);
}

function outageEvent(area, entries, at) {
    const event = newEvent('outage', { data: { area, since: startOf(entries), devices: entries }, at });
    return { ...event, deviceId: entries.length === 1 ? entries[0].id : null };
}

/** Each device's own toggles decide where it is named. One that has been removed is named nowhere. */
async function withRoutes(tx, entries, devices) {
    const routed = entries.map(async (entry) => {
        const device = devices.find(({ id }) => id === entry.id);
        return device ? { entry, ...(await routeEvent(tx, 'outage', { ownerId: device.ownerId, device })) } : [];
    });
    return (await Promise.all(routed)).flat();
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

async function reviewArea(tx, { ownerId, area, waitMs }, devices) {
    const path = vaultPath(ownerId, 'outages', area);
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
    for (const [index, outage] of outages.entries()) {
        const routed = await withRoutes(tx, outage.devices, devices);
        const listed = routed.filter(({ inActivity }) => inActivity).map(({ entry }) => entry);
        const hasChanged = !isDeepStrictEqual(outage.devices, stored.open[index]?.devices);
        if (hasChanged && listed.length > 0) saveEntry(tx, ownerId, outage.id, outageEvent(area, listed, outage.at));

        const to = untoldRecipients(outage, routed);
        if (to.length === 0) continue;
        const tellAt = Math.max(startOf(outage.devices) + waitMs, quiet?.until ?? 0);
        if (tellAt > tx.now) {
            lookAgainAt = Math.min(lookAgainAt, tellAt);
            continue;
        }
        tx.send(OUTAGE_MESSAGE, { ownerId, about: { area }, to });
        outages[index] = { ...outage, told: [...outage.told, ...to.map(({ key }) => key)] };
        quiet = quietAfterTelling('outage', quiet, tx.now);
    }
    if (lookAgainAt < Infinity) tx.schedule({ type: OUTAGE_TASK, key: `${ownerId}:${area}`, ownerId, at: lookAgainAt });
    tx.set(path, { open: outages.filter((outage) => !isOver(outage)), quiet });
}

export async function outageDue(tx, { ownerId }) {
    const [devices, user] = await Promise.all([
        tx.list(userPath(ownerId, 'devices'), { peek: true }),
        tx.get(userPath(ownerId)),
    ]);
    if (!user) return;
    for (const area of OUTAGE_AREAS) {
        const waitMs = area === 'home' ? (user.outageWaitHours ?? 0) * HOUR_MS : 0;
        const inArea = devices.filter((device) => areaOf(device) === area && !isClaimedElsewhere(device));
        await reviewArea(tx, { ownerId, area, waitMs }, inArea);
    }
}

export const outageMessage = {
    upkeep: true,
    async compose(tx, { ownerId, about: { area } }, { channel, entries }) {
        const devices = await Promise.all(entries.map(({ id }) => findDevice(tx, { ownerId, deviceId: id })));
        const stillSilent = entries.filter((entry, index) => devices[index]?.lastSeenAt === entry.lastSeenAt);
        if (stillSilent.length === 0) return null;
        return messageOf(outageEvent(area, stillSilent, tx.now), { channel, tag: outageTag(area) }, tx.now);
    },
};
