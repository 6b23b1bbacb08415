import { readJson, request, unreachable } from './request.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { newId } from '../../../services/ids.js';
import { callInBackground } from '../../../services/server.js';

const LOCAL_HEAD_START_MS = SECOND_MS;

// Enough for the longest clip to play to its end.
const MIN_LIFE_LEFT_MS = 6 * MINUTE_MS;

const HOME_ONLY = 'The camera did not answer. It can be watched only on its own Wi-Fi.';

const links = new Map();

export async function fetchFromCamera(url, options) {
    const { ok, text } = await request(url, options);
    return (ok && readJson(text)) || Promise.reject(unreachable());
}

/** What answers the `challenge` at `address`, if anything. The phone's clock may be wrong, so the camera's is kept. */
async function askForProof(address, challenge) {
    const answer = address && (await fetchFromCamera(`${address}/v1/proof?challenge=${challenge}`).catch(() => null));
    return answer && { address, proof: answer.proof, aheadMs: answer.time - Date.now() };
}

/**
 * On another network a stranger may hold the same local address, so the token waits for the camera's proof. The camera
 * is asked while the server is, at the `localUrl` that the phone last heard of.
 */
async function openLink(deviceId, localUrl) {
    const challenge = newId();
    const local = askForProof(localUrl, challenge);
    const [access, promptLocal] = await Promise.all([
        callInBackground('cameras.open', { deviceId, challenge }),
        withTimeLimit(local, LOCAL_HEAD_START_MS).catch(() => null),
    ]);
    if (access.localUrl !== localUrl) return openLink(deviceId, access.localUrl);

    // Anyone can fetch the remote proof, so it must not pass at the local address.
    const proven = (where, answer) => answer?.proof === access.proofs[where] && answer;
    const found =
        proven('local', promptLocal) ||
        proven('remote', await askForProof(access.remoteUrl, challenge)) ||
        proven('local', await local);
    if (!found) throw access.remoteUrl ? unreachable() : unreachable(HOME_ONLY);
    const { address, aheadMs } = found;
    return { base: `${address}/v1/${access.token}`, aheadMs, endsAt: access.expiresAt - aheadMs };
}

/** `{ base, aheadMs, endsAt }`: a working address with its token. All callers share one until it is nearly spent. */
export function linkTo(device) {
    const known = links.get(device.id);
    if (known && known.endsAt - Date.now() > MIN_LIFE_LEFT_MS) return known.opening;

    const entry = { endsAt: Infinity, opening: openLink(device.id, device.camera.localUrl) };
    entry.opening.then(
        ({ endsAt }) => (entry.endsAt = endsAt),
        () => (entry.endsAt = 0),
    );
    links.set(device.id, entry);
    return entry.opening;
}

export const forgetLink = (device) => void links.delete(device.id);

export const forgetLinks = () => links.clear();

export function forgetLinksExcept(deviceIds) {
    for (const id of links.keys()) if (!deviceIds.includes(id)) links.delete(id);
}
