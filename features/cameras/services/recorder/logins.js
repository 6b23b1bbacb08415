import { platform } from '../../../../services/platform.js';

// The secure store cannot list its keys, so this one names the cameras that have an entry.
const INDEX_KEY = 'cameraLogins';

const keyOf = (deviceId) => `${INDEX_KEY}.${deviceId}`;
const read = async (key) => JSON.parse(await platform.secureStore.get(key));
const write = (key, value) => platform.secureStore.set(key, JSON.stringify(value));
const addressesOf = ({ liveUrl, playbackUrl, onvifUrl }) => [liveUrl, playbackUrl, onvifUrl].join(' ');

let lastChange = Promise.resolve();

function changeIndex(change) {
    const run = async () => change((await read(INDEX_KEY)) ?? []);
    return (lastChange = lastChange.then(run, run));
}

/**
 * `{ recorder, camera }`, each a `{ username, password }` or null. Null if this phone must be given them, as it must
 * after another phone changes an address: a password never goes anywhere but where it was typed for.
 */
export async function loginsFor({ id, recorder }) {
    if (!recorder.recorderLogin && !recorder.cameraLogin) return {};
    const kept = await read(keyOf(id)).catch(() => null);
    return kept?.addresses === addressesOf(recorder) ? kept.logins : null;
}

export const keepLogins = ({ id, recorder }, logins) =>
    changeIndex(async (ids) => {
        await write(INDEX_KEY, [...new Set([...ids, id])]);
        await write(keyOf(id), { addresses: addressesOf(recorder), logins });
    });

/** Forgets the logins of every camera but those with `sparedIds`. */
export const forgetLogins = (sparedIds = []) =>
    changeIndex(async (ids) => {
        const gone = ids.filter((id) => !sparedIds.includes(id));
        const left = ids.filter((id) => sparedIds.includes(id));
        if (gone.length === 0) return;
        await Promise.all(gone.map((id) => platform.secureStore.delete(keyOf(id))));
        await (left.length > 0 ? write(INDEX_KEY, left) : platform.secureStore.delete(INDEX_KEY));
    });
