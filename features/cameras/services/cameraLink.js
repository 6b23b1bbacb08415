import { readJson, request, unreachable } from './request.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { callInBackground } from '../../../services/server.js';

const LOCAL_HEAD_START_MS = SECOND_MS;

// Enough for the longest clip to play to its end.
const MIN_LIFE_LEFT_MS = 6 * MINUTE_MS;

const links = new Map();

const HOME_ONLY = 'The camera did not answer. It can be watched only on its own Wi-Fi.';

export async function fetchFromCamera(url, options) {
    const { ok, text } = await request(url, options);
    return (ok && readJson(text)) || Promise.reject(unreachable());
}

/** On another network a stranger may hold the same local address, so the token waits for the camera's proof. */
async function tryAddress(address, { token, proof, expiresAt }) {
    const answer = address && (await fetchFromCamera(`${address}/v1/proof?expiresAt=${expiresAt}`));
    if (answer?.proof !== proof) throw unreachable();
    // The phone's clock may be wrong, so times are reckoned from the camera's.
    const aheadMs = answer.time - Date.now();
    return { base: `${address}/v1/${token}`, aheadMs, endsAt: expiresAt - aheadMs };
}

async function openLink(deviceId) {
    const access = await callInBackground('cameras.open', { deviceId });
    const local = tryAddress(access.localUrl, access);
    if (!access.remoteUrl) return local.catch(() => Promise.reject(unreachable(HOME_ONLY)));
    return withTimeLimit(local, LOCAL_HEAD_START_MS)
        .catch(() => tryAddress(access.remoteUrl, access))
        .catch(() => local);
}

/** `{ base, aheadMs, endsAt }`: a working address with its token. All callers share one until it is nearly spent. */
export function linkTo(deviceId) {
    const known = links.get(deviceId);
    if (known && known.endsAt - Date.now() > MIN_LIFE_LEFT_MS) return known.opening;

    const entry = { endsAt: Infinity, opening: openLink(deviceId) };
    entry.opening.then(
        ({ endsAt }) => (entry.endsAt = endsAt),
        () => (entry.endsAt = 0),
    );
    links.set(deviceId, entry);
    return entry.opening;
}

export const forgetLink = (deviceId) => void links.delete(deviceId);

export const forgetLinks = () => links.clear();
