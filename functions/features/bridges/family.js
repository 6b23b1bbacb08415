/** What a bridge reports of itself, and what follows for its devices when it falls silent or is removed. */
import { z } from 'zod';

import { devicesBehind, searchPath, UNHEARD_BRIDGE, updateBridge } from './records.js';
import { callFamilies } from '../../records/deviceFamilies.js';
import { findDevice, scheduleForDevice, updateDevice, wakeBridge } from '../../records/devices.js';
import { homeOf, refuseWhileArmed } from '../../records/homes.js';
import { foundIdSchema, lastHeardAt, LINKS, MAX_FOUND } from '../../shared/bridges.js';
import { CAPABILITIES, DEVICE_KINDS } from '../../shared/devices.js';
import { idSchema, nameSchema } from '../../shared/fields.js';
import { homeIdOf, maySee } from '../../shared/homes.js';
import { areaOf } from '../../shared/outages.js';
import { MINUTE_MS } from '../../shared/time.js';
import { removeDevice } from '../devices/remove.js';
import { takeOffline } from '../devices/silence.js';
import { noteSilence } from '../notifications/outage.js';

export const LOST_TASK = 'bridges.lostDue';
export const REMOVED_TASK = 'bridges.removed';

// A bridge that is back makes its own sync well within this time of reporting for a device.
const OWN_SYNC_WITHIN_MS = 2 * MINUTE_MS;

const BRIDGED_KINDS = Object.keys(DEVICE_KINDS).filter((kind) => kind !== 'bridge' && areaOf({ kind }) === 'home');

const linkSchema = z.enum(Object.keys(LINKS));

/**
 * `id` is the bridge's own name for a device, and `through` is its link. The app hides guest PINs, a detector's test
 * and its sensitivity unless `capabilities` names `guestPins`, `selfTest` and `sensitivity`.
 */
const foundSchema = z.object({
    id: foundIdSchema,
    through: linkSchema,
    kind: z.enum(BRIDGED_KINDS),
    name: nameSchema,
    model: nameSchema,
    capabilities: z.array(z.enum(CAPABILITIES)).max(CAPABILITIES.length).default([]),
    heartbeatSec: z.int().min(5).max(86400),
    pinLength: z.int().min(4).max(10).nullable().default(null),
});

const progressSchema = z.object({
    id: idSchema,
    status: z.enum(['running', 'done', 'failed']),
    reason: z.string().max(40).nullable().default(null),
});

const bridgeOf = ({ ownerId, via }) => ({ ownerId, id: via.bridgeId });

function followSearch(tx, bridge, progress) {
    const { search } = bridge.bridge;
    if (search && search.id === progress?.id) {
        if (search.status === 'asked') tx.delete(searchPath(bridge));
        updateBridge(tx, bridge, { search: { ...search, ...progress } });
    } else if (search?.status === 'running') {
        updateBridge(tx, bridge, { search: { ...search, status: 'failed', reason: 'restarted' } });
    }
}

/** After a power cut a link takes a while to list its devices, and the owner may be adding one of them meanwhile. */
function withUnlisted(found, unlisted, foundBefore) {
    const isAwaited = ({ id, through }) => unlisted.includes(through) && !found.some((one) => one.id === id);
    return [...found, ...foundBefore.filter(isAwaited)].slice(0, MAX_FOUND);
}

function onBridgeReport(tx, bridge, { fresh, state, found, unlisted, heard }) {
    if (!fresh) return;
    const heardAt = Object.fromEntries(
        Object.entries(heard)
            .slice(0, MAX_FOUND)
            .map(([id, ageMs]) => [id, tx.now - ageMs]),
    );
    const listed = found && { found: withUnlisted(found, unlisted, bridge.bridge.found) };
    updateBridge(tx, bridge, { heardAt, links: state.links, ...listed });
    followSearch(tx, bridge, state.search);
}

/** Whether everybody who hears of `device` also hears of its bridge. */
const speaksFor = (bridge, device) =>
    homeIdOf(bridge) === homeIdOf(device) && (maySee('family', bridge) || !maySee('family', device));

/** Takes a silent bridge's devices offline. `noteSilence` leaves them out, so that the household gets one notice. */
async function loseDevices(tx, bridge) {
    const devices = await devicesBehind(tx, bridge);
    for (const device of devices.filter(({ online }) => online)) {
        const lostWithBridgeAt = Math.max(bridge.lastSeenAt, device.lastSeenAt);
        await takeOffline(tx, updateDevice(tx, device, { lostWithBridgeAt, lastSeenAt: lastHeardAt(device, bridge) }));
        if (!speaksFor(bridge, device)) noteSilence(tx, device);
    }
    updateBridge(tx, bridge, { lostCount: devices.length });
    // The bridge may not know that it was missed, and must learn that these devices are waiting to be heard again.
    wakeBridge(tx, bridge);
}

export async function lostDue(tx, ids) {
    const bridge = await findDevice(tx, ids);
    if (bridge && !bridge.online) await loseDevices(tx, bridge);
}

async function removalRisks(tx, bridge) {
    const devices = await devicesBehind(tx, bridge);
    return (await Promise.all(devices.map((device) => callFamilies(tx, device, 'removalRisks')))).flat(2);
}

async function refuseRemoval(tx, bridge) {
    for (const device of await devicesBehind(tx, bridge)) {
        refuseWhileArmed(await homeOf(tx, device), device, `remove ${bridge.name}, and with it`);
    }
}

function onBridgeRemove(tx, bridge) {
    wakeBridge(tx, bridge);
    scheduleForDevice(tx, bridge, { type: REMOVED_TASK, at: tx.now });
}

/** Removes the devices of a bridge that has been removed, one in each commit. */
export async function bridgeRemoved(tx, { ownerId, deviceId: id }) {
    const [device, next] = await devicesBehind(tx, { ownerId, id });
    if (device) await removeDevice(tx, device);
    if (next) scheduleForDevice(tx, { ownerId, id }, { type: REMOVED_TASK, at: tx.now, subject: next.id });
}

/** A bridge says `silent` for a device that it can no longer hear, long before that device's heartbeats are missed. */
async function onDeviceReport(tx, device, { fresh, fellSilent }) {
    if (!device.via || !(fresh || fellSilent)) return;
    const { online, lostWithBridgeAt } = device;
    const reported = lostWithBridgeAt ? updateDevice(tx, device, { lostWithBridgeAt: null }) : device;
    if (fellSilent) {
        await takeOffline(tx, reported);
        if (!online && lostWithBridgeAt && !device.notices.silent) noteSilence(tx, reported);
    } else if (lostWithBridgeAt) {
        // The power may fail again before the bridge itself is heard, and nothing else would then notice.
        scheduleForDevice(tx, bridgeOf(device), { type: LOST_TASK, at: tx.now + OWN_SYNC_WITHIN_MS });
    }
}

async function onDeviceRemove(tx, { ownerId, via }) {
    const bridge = via && (await findDevice(tx, { ownerId, deviceId: via.bridgeId }));
    if (bridge) wakeBridge(tx, bridge);
}

export const bridgeFamilies = [
    {
        kinds: ['bridge'],
        stateFields: {
            // For each way that it has of reaching devices, whether that is working.
            links: z.partialRecord(linkSchema, z.boolean()).default({}),
            // How its latest search is going.
            search: progressSchema.nullish(),
        },
        reportFields: {
            // The devices that it can see and the app lacks. It sends the list when that changes.
            found: z.array(foundSchema).max(MAX_FOUND).optional(),
            // The links whose devices `found` may lack, because the bridge has only just started.
            unlisted: z.array(linkSchema).max(Object.keys(LINKS).length).default([]),
            // By device id, how many milliseconds ago it heard each device that has had no news since its last report.
            heard: z.record(idSchema, z.int().min(0)).default({}),
            // From the last `home` that it received. It leaves this out after a start.
            cursor: z.string().max(64).nullish(),
        },
        onClaim: (tx, bridge) => updateDevice(tx, bridge, { bridge: UNHEARD_BRIDGE }),
        onReport: onBridgeReport,
        onSilence: loseDevices,
        refuseRemoval,
        removalRisks,
        onRemove: onBridgeRemove,
    },
    {
        kinds: BRIDGED_KINDS,
        reportFields: {
            // How long ago the bridge heard the device itself. Its age, and its two heartbeats, count from then.
            heardAgoMs: z.int().min(0).optional(),
            // The bridge can no longer hear it, so it goes offline. Its events and answers count, but not its state.
            silent: z.boolean().optional(),
            // The mode was Off when the bridge last heard. This only spares reads: triggers go by the real mode.
            homeIsOff: z.boolean().optional(),
        },
        onReport: onDeviceReport,
        onModeChange: (tx, device) => device.via && wakeBridge(tx, bridgeOf(device)),
        onRemove: onDeviceRemove,
    },
];
