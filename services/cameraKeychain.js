import { logFailure } from './log.js';
import { platform } from './platform.js';

const read = async (key) => JSON.parse(await platform.secureStore.get(key));
const write = (key, value) => platform.secureStore.set(key, JSON.stringify(value));

/** One secret for each camera. The secure store cannot list its keys, so `indexKey` names the cameras that have one. */
export function createKeychainTable(indexKey) {
    const keyOf = (deviceId) => `${indexKey}.${deviceId}`;
    let lastChange = Promise.resolve();

    function changeIndex(change) {
        const run = async () => change((await read(indexKey)) ?? []);
        return (lastChange = lastChange.then(run, run));
    }

    return {
        get: (deviceId) => read(keyOf(deviceId)),
        set: (deviceId, value) =>
            changeIndex(async (ids) => {
                if (!ids.includes(deviceId)) await write(indexKey, [...ids, deviceId]);
                await write(keyOf(deviceId), value);
            }),
        /** Forgets the secret of every camera but those with `sparedIds`. */
        forget: (sparedIds = []) =>
            changeIndex(async (ids) => {
                const gone = ids.filter((id) => !sparedIds.includes(id));
                const left = ids.filter((id) => sparedIds.includes(id));
                if (gone.length === 0) return;
                await Promise.all(gone.map((id) => platform.secureStore.delete(keyOf(id))));
                await (left.length > 0 ? write(indexKey, left) : platform.secureStore.delete(indexKey));
            }),
    };
}

/** Format 1 kept an IP camera's logins on the phone. They stay only until the camera has moved to a bridge. */
export const formerLogins = createKeychainTable('cameraLogins');

/** What format 1 stored that a bridge can use to find the camera. A login goes only to the address it was typed for. */
export async function formerDetailsOf({ id, recorder: { onvifUrl } }) {
    if (!onvifUrl) return {};
    const entry = await formerLogins.get(id).catch(logFailure('reading a camera’s login', null));
    const login = entry?.addresses.endsWith(` ${onvifUrl}`) && entry.logins.camera;
    return { address: onvifUrl, ...(login && { user: login.username, password: login.password }) };
}
