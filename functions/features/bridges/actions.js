/** What an owner asks of a bridge: to look for a device, and to put what it has found in the app. */
import { z } from 'zod';

import { devicesBehind, searchPath, updateBridge, viaAndSecret } from './records.js';
import { findDevice, requireVisibleDevice, scheduleForDevice, wakeBridge } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { newId, seal } from '../../services/secrets.js';
import { additionSchema, foundIdSchema, LINKS, MAX_ADDED_AT_ONCE, searchSchema } from '../../shared/bridges.js';
import { idSchema } from '../../shared/fields.js';
import { homeIdOf } from '../../shared/homes.js';
import { addDevice, restoreDevice } from '../devices/addDevice.js';
import { ANSWER_LIMIT_MS } from '../devices/requests.js';

export const SEARCH_TASK = 'bridges.searchDue';

/** The details may hold a password, so they are sealed where no phone can read them, and kept for 30 s at most. */
export const search = {
    schema: z.object({ deviceId: idSchema, search: searchSchema }),
    async run(tx, { deviceId, search: details }, caller) {
        const bridge = await requireVisibleDevice(tx, caller, deviceId, ['bridge']);
        const { through } = details;
        if (!bridge.online) {
            throw new Refusal('bridgeOffline', `${bridge.name} is offline. Check its power and its network cable.`);
        }
        if (!bridge.bridge.links[through]) {
            throw new Refusal('linkDown', `${LINKS[through]} is not working on ${bridge.name}. Ask whoever set it up.`);
        }
        const id = newId();
        tx.set(searchPath(bridge), { sealed: seal('bridgeSearchKey', bridge.id, JSON.stringify({ ...details, id })) });
        updateBridge(tx, bridge, { search: { id, through, askedAt: tx.now, status: 'asked', reason: null } });
        scheduleForDevice(tx, bridge, { type: SEARCH_TASK, at: tx.now + ANSWER_LIMIT_MS });
        wakeBridge(tx, bridge);
        return { searchId: id };
    },
};

export async function searchDue(tx, ids) {
    const bridge = await findDevice(tx, ids);
    if (bridge?.bridge.search?.status !== 'asked') return;
    tx.delete(searchPath(bridge));
    updateBridge(tx, bridge, { search: { ...bridge.bridge.search, status: 'failed', reason: 'noAnswer' } });
}

/** The `secretHash` and the traits that a device has because of what its bridge found. */
function asFound(bridge, foundId, name) {
    const found = bridge.bridge.found.find(({ id }) => id === foundId);
    if (!found) throw new Refusal('notFound', `${bridge.name} can no longer see ${name}.`, { status: 'not-found' });
    const { kind, model, capabilities, heartbeatSec } = found;
    return { kind, model, capabilities, heartbeatSec, ...viaAndSecret(bridge, found) };
}

function addFound(tx, bridge, { foundId, name, place }) {
    const { secretHash, ...traits } = asFound(bridge, foundId, name);
    return addDevice(tx, secretHash, { ownerId: bridge.ownerId, homeId: homeIdOf(bridge), name, place, ...traits });
}

/** Gives the `deviceIds` in the order asked. One that is already in the app is left as it is. */
export const addDevices = {
    schema: z.object({ deviceId: idSchema, devices: z.array(additionSchema).min(1).max(MAX_ADDED_AT_ONCE) }),
    repeatable: true,
    async run(tx, { deviceId, devices: additions }, caller) {
        const bridge = await requireVisibleDevice(tx, caller, deviceId, ['bridge']);
        const added = new Map((await devicesBehind(tx, bridge)).map(({ id, via }) => [via.foundId, id]));
        for (const addition of additions) {
            if (!added.has(addition.foundId)) added.set(addition.foundId, (await addFound(tx, bridge, addition)).id);
        }
        updateBridge(tx, bridge, { found: bridge.bridge.found.filter(({ id }) => !added.has(id)) });
        wakeBridge(tx, bridge);
        return { deviceIds: additions.map(({ foundId }) => added.get(foundId)) };
    },
};

/**
 * Format 1 stored an IP camera with the addresses of a `recorder`, which phones called themselves. This gives its card to
 * a camera that a bridge has found, so that it keeps its name, its sharing and its saved clips.
 */
export const moveCamera = {
    schema: z.object({ deviceId: idSchema, bridgeId: idSchema, foundId: foundIdSchema }),
    repeatable: true,
    async run(tx, { deviceId, bridgeId, foundId }, caller) {
        const camera = await requireVisibleDevice(tx, caller, deviceId, ['camera']);
        const bridge = await requireVisibleDevice(tx, caller, bridgeId, ['bridge']);
        if (camera.via?.foundId === foundId) return;
        const { secretHash, ...traits } = asFound(bridge, foundId, 'that camera');
        if (!camera.recorder || traits.kind !== 'camera') {
            throw new Refusal('unsupported', 'Only an IP camera that has no bridge can be moved to one.');
        }
        if (homeIdOf(camera) !== homeIdOf(bridge)) {
            throw new Refusal('otherHome', `${bridge.name} is in another home. Choose a bridge in this camera’s home.`);
        }
        await restoreDevice(tx, camera, secretHash, { ...traits, recorder: null });
        updateBridge(tx, bridge, { found: bridge.bridge.found.filter(({ id }) => id !== foundId) });
        wakeBridge(tx, bridge);
    },
};
