/** What the server gives a phone for a camera: see `openCamera` in the functions. */
import { keepPass, passFor } from './passes.js';
import { hasCamera, PASS_LIFE_MS, TOKEN_LIFE_MS } from '../../../functions/shared/cameras.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { selectLive } from '../../../services/connection.js';
import { newId } from '../../../services/ids.js';
import { logFailure } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { platform } from '../../../services/platform.js';
import { callInBackground } from '../../../services/server.js';
import { selectDevices } from '../../devices/slice.js';

// Enough for the longest clip to play to its end.
const MIN_LIFE_LEFT_MS = 6 * MINUTE_MS;
const RENEW_PASS_AFTER_MS = PASS_LIFE_MS / 10;

// By device: the last request for access, as `{ asking, endsAt }`.
const latest = new Map();

export const hasLifeLeft = ({ endsAt }) => endsAt - Date.now() > MIN_LIFE_LEFT_MS;

/** Adds the `watchBase` under which the server has the camera's relay and stills, and when its tokens end by this phone's clock. */
export function askAccess(deviceId, challenge = newId()) {
    const endsAt = Date.now() + TOKEN_LIFE_MS;
    const asking = callInBackground('cameras.open', { deviceId, challenge }).then(async (access) => {
        // A sign-out or a removal may have come meanwhile, and must leave no pass behind.
        if (latest.has(deviceId)) await keepPass(deviceId, access.pass);
        return {
            ...access,
            endsAt,
            watchBase: `${platform.backend.functionsUrl}/device/v1/watch/${access.watchToken}`,
        };
    });
    const entry = { asking, endsAt };
    asking.catch(() => (entry.endsAt = 0));
    latest.set(deviceId, entry);
    return asking;
}

/** The access that the phone already has, or else a new one. */
export function accessTo(deviceId) {
    const known = latest.get(deviceId);
    return known && hasLifeLeft(known) ? known.asking : askAccess(deviceId);
}

/** Makes `accessTo` ask again, since the server voids every token when anybody loses access. */
export function distrustAccess(deviceId) {
    if (latest.has(deviceId)) latest.get(deviceId).endsAt = 0;
}

export function forgetAccessExcept(deviceIds) {
    for (const id of latest.keys()) if (!deviceIds.includes(id)) latest.delete(id);
}

const selectReadyCameras = (state) =>
    selectDevices(state).filter((device) => hasCamera(device) && device.camera?.ready);

async function renewPass({ id, camera: { heldKey = 0 } }) {
    const pass = await passFor(id);
    if (!(pass?.keyVersion >= heldKey && Math.abs(Date.now() - pass.keptAt) < RENEW_PASS_AFTER_MS)) await askAccess(id);
}

/** Fetches each camera's pass ahead of need, because it cannot be fetched once the internet has gone. */
export function keepPassesFresh(store) {
    const selectKeys = (state) =>
        selectLive(state) && String(selectReadyCameras(state).map(({ id, camera }) => [id, camera.heldKey]));
    return observe(store, selectKeys, (keys) => {
        if (!keys) return;
        for (const device of selectReadyCameras(store.getState()))
            renewPass(device).catch(logFailure('renewing a pass'));
    });
}
