/**
 * Finds the way to a camera. A link is `{ route, base, aheadMs, endsAt }`: its `route` is "local", "remote" or "relay",
 * `base` is an address with its token, and `aheadMs` is how far the camera's clock is ahead of this phone's.
 *
 * A link by the relay also has `direct`, the promise of a local link, or of null, from a camera that was slow to answer.
 */
import { askAccess, hasLifeLeft } from './access.js';
import { passFor, signWithPass } from './passes.js';
import { fetchFromCamera, unreachable } from './request.js';
import { TOKEN_LIFE_MS } from '../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { newId } from '../../../services/ids.js';
import { logUnlessTimeout } from '../../../services/log.js';
import { Problem } from '../../../utils/problemWords.js';

// A camera on the same Wi-Fi has usually answered by then, which saves asking the server at all.
const QUICK_ANSWER_MS = 150;
const LOCAL_HEAD_START_MS = 600;
// A camera that was on this Wi-Fi a moment ago is worth a longer wait.
const KNOWN_LOCAL_WAIT_MS = 3 * SECOND_MS;

// A phone is not always told of a hop between two Wi-Fi networks, so the local address is proven again after this long.
const PROOF_LASTS_MS = SECOND_MS;

// By device: `{ opening, link, foundAt }`. The last two are absent until it has opened.
const links = new Map();

const within = (limitMs, work) => withTimeLimit(work, limitMs).catch(logUnlessTimeout('finding a camera', null));

/** What answers the challenge at `address`, if anything. */
async function askForProof(address, query) {
    if (!address) return null;
    const answer = await fetchFromCamera(`${address}/v1/proof?${new URLSearchParams(query)}`).catch(() => null);
    return answer && { ...answer, address, aheadMs: answer.time - Date.now() };
}

/** The token is dated by the camera's own clock, which after a power cut with no internet may be years out. */
async function linkByPass(pass, challenge, answer) {
    if (!pass || answer?.passProof !== (await signWithPass(pass, `local:${challenge}`))) return null;
    const { address, time, aheadMs } = answer;
    const expiresAt = Math.round(time) + TOKEN_LIFE_MS;
    const [holder] = pass.id.split('-');
    const token = `${pass.id}.${expiresAt}-${await signWithPass(pass, `${holder}:${expiresAt}`)}`;
    return { route: 'local', base: `${address}/v1/${token}`, aheadMs, endsAt: expiresAt - aheadMs };
}

/** On another network a stranger may hold the camera's local address, so no token is sent there before a proof. */
async function probeLocally({ id, camera: { localUrl } }) {
    const [challenge, pass] = [newId(), await passFor(id)];
    const answer = askForProof(localUrl, { challenge, ...(pass && { pass: pass.id }) });
    return { challenge, answer, byPass: answer.then((found) => linkByPass(pass, challenge, found)) };
}

async function linkByServer(device, probe, promptAnswer) {
    const { challenge } = probe;
    const access = await askAccess(device.id, challenge);
    const { localUrl, remoteUrl, token, proofs, expiresAt, endsAt, noRelay } = access;
    if (localUrl !== device.camera.localUrl) return openLink({ ...device, camera: { localUrl } });

    // Anyone can fetch the remote proof, so it must not pass at the local address.
    function proven(route, answer) {
        if (answer?.proof !== proofs[route]) return null;
        return { route, base: `${answer.address}/v1/${token}`, aheadMs: answer.aheadMs, endsAt };
    }
    const found = proven('local', await promptAnswer) ?? proven('remote', await askForProof(remoteUrl, { challenge }));
    if (found) return found;

    const direct = probe.answer.then((answer) => proven('local', answer));
    const aheadMs = expiresAt - endsAt;
    if (!noRelay)
        return (await within(0, direct)) ?? { route: 'relay', base: access.watchBase, aheadMs, endsAt, direct };
    return (await direct) ?? Promise.reject(remoteUrl ? unreachable() : new Problem(noRelay.reason, noRelay));
}

/** `known` is the link that the phone had before, if its token is still good. */
async function openLink(device, known) {
    const probe = await probeLocally(device);
    const promptAnswer = within(known?.route === 'local' ? KNOWN_LOCAL_WAIT_MS : LOCAL_HEAD_START_MS, probe.answer);
    const quick = await within(QUICK_ANSWER_MS, probe.byPass);
    if (quick) return quick;
    if (known?.route === 'relay') return { ...known, direct: probe.byPass };

    // With no internet the server fails or hangs, and a pass must not wait for that.
    const byServer = linkByServer(device, probe, promptAnswer).catch(
        async (error) => (await probe.byPass) ?? Promise.reject(error),
    );
    return Promise.race([probe.byPass.then((link) => link ?? byServer), byServer]);
}

/**
 * Gives a working link, which callers share. A call that belongs to a picture which is already playing, such as talk,
 * takes the link `asItIs`, without a new proof.
 */
export function linkTo(device, { asItIs = false } = {}) {
    const { opening, link, foundAt } = links.get(device.id) ?? {};
    const known = link && hasLifeLeft(link) ? link : null;
    const isProven = asItIs || known?.route === 'remote' || Math.abs(Date.now() - foundAt) < PROOF_LASTS_MS;
    if (opening && (!link || (known && isProven))) return opening;

    const entry = { opening: openLink(device, known) };
    const keep = (found) =>
        found && Object.assign(entry, { opening: Promise.resolve(found), link: found, foundAt: Date.now() });
    entry.opening.then(
        (found) => keep(found).link.direct?.then(keep),
        () => (entry.opening = null),
    );
    links.set(device.id, entry);
    return entry.opening;
}

/** Whether what now holds the camera's local address is still the camera. */
export async function isStillLocal(device) {
    const { challenge, answer, byPass } = await probeLocally(device);
    async function check() {
        if (await byPass) return true;
        const { proof } = (await answer) ?? {};
        return Boolean(proof) && proof === (await askAccess(device.id, challenge)).proofs.local;
    }
    return Boolean(await within(KNOWN_LOCAL_WAIT_MS, check()));
}

export const forgetLink = (device) => void links.delete(device.id);

export const forgetLinks = () => links.clear();

export function forgetLinksExcept(deviceIds) {
    for (const id of links.keys()) if (!deviceIds.includes(id)) links.delete(id);
}
