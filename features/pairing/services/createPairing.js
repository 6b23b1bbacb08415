import { sendNetwork, STEP_LIMITS_MS, stopIfCancelled } from './setUpSession.js';
import { setUpRadioOf } from '../../../functions/shared/devices.js';
import { pause, SECOND_MS } from '../../../functions/shared/time.js';
import { callOwner } from '../../../services/server.js';
import { isRetryable, Problem } from '../../../utils/problemWords.js';

const POLL_MS = SECOND_MS;

// Every hotspot of one kind has the same name, so a refused code can also mean that another device answered.
const wasNotReached = ({ reason }, { transport }) =>
    reason === 'nothingFound' || (reason === 'wrongCode' && transport === 'softap');

/** Repeats `ask` until it gives something. The phone itself may be offline at first, on its way back from a hotspot. */
async function keepAsking(ask, { signal, enter }) {
    const giveUpAt = Date.now() + STEP_LIMITS_MS.registering;
    let failure;
    enter('registering');
    while (Date.now() < giveUpAt) {
        stopIfCancelled(signal);
        try {
            const answer = await ask();
            if (answer) return answer;
            failure = new Problem('noInternet');
        } catch (error) {
            if (!isRetryable(error)) throw error;
            failure = error;
        }
        await pause(POLL_MS);
    }
    throw failure;
}

/** Waits until the device reaches the server after the server's time `since`, or from now on if there is none. */
function awaitDevice({ pairingCode, since }, attempt) {
    return keepAsking(async () => {
        const found = await callOwner('devices.lookUp', { pairingCode, since });
        since ??= found.time;
        return (found.announced || found.heard) && found;
    }, attempt);
}

/** The server remembers a hello for half an hour, and the device may have lost its network since. */
async function isStillOnline({ pairingCode }, { signal }) {
    try {
        return Boolean(await awaitDevice({ pairingCode }, { signal, enter() {} }));
    } catch (error) {
        if (error.reason === 'noInternet') return false;
        throw error;
    }
}

/**
 * The ways to put a device on the account. Each takes a request and an attempt, and resolves to `{ deviceId }`, with
 * `restored` if it was ours and had been reset, and `keptItsWifi` if it was not given the network.
 *
 * The request is `{ kind, pairingCode, name, place }`, with `{ target, ssid, password }` for Wi-Fi. The network goes
 * only to the device, never to the server. The attempt is `{ signal, enter }`, and `enter(step)` hears each step.
 */
export function createPairing() {
    // The request of a claim that may have worked though its answer never came.
    let unanswered = null;
    const codesGivenWifi = new Set();

    async function claim(request, attempt) {
        const { pairingCode, kind, name, place, homeId } = request;
        const claimed = await keepAsking(() => {
            unanswered = request;
            return callOwner('devices.claim', { pairingCode, kind, name, place, homeId });
        }, attempt);
        if (!attempt.signal.aborted) unanswered = null;
        return claimed;
    }

    async function add(request, attempt) {
        const { target, pairingCode, ssid, password } = request;
        if (!target) return claim(request, attempt);

        attempt.enter('searching');
        const before = await callOwner('devices.lookUp', { pairingCode });
        // That claim did work, and the device has left set-up mode.
        if (unanswered?.pairingCode === pairingCode && before.deviceId && !before.waiting) {
            const keptItsWifi = unanswered.ssid !== ssid || unanswered.password !== password;
            return { deviceId: before.deviceId, keptItsWifi };
        }
        // It has no Wi-Fi, so there is nothing to look for, and the server will say what it really is.
        if (before.waiting && !setUpRadioOf(before.kind)) return claim(request, attempt);

        // It may have a cable, or an installer may have given it a network.
        const cameOnlineAlone = before.waiting && !codesGivenWifi.has(pairingCode);
        function enter(step) {
            codesGivenWifi.add(pairingCode);
            attempt.enter(step);
        }
        try {
            await sendNetwork(request, { ...attempt, enter });
        } catch (error) {
            if (!wasNotReached(error, target)) throw error;
            if (cameOnlineAlone && (await isStillOnline(request, attempt))) {
                return { ...(await claim(request, attempt)), keptItsWifi: true };
            }
            if (before.waiting || !before.owned) throw error;
            throw new Problem(before.deviceId ? 'oursNotInSetUp' : 'ownedNotInSetUp');
        }
        // A device that was already waiting may have said hello over an earlier network.
        await awaitDevice({ pairingCode, since: before.waiting ? undefined : before.time }, attempt);
        return claim(request, attempt);
    }

    /** Gives another network to the device `request.deviceId`, which is already ours. */
    async function move(request, attempt) {
        const { pairingCode, deviceId } = request;
        attempt.enter('searching');
        const before = await callOwner('devices.lookUp', { pairingCode });
        if (before.deviceId !== deviceId) throw new Problem('wrongCode');
        await sendNetwork(request, attempt);
        // Only a report from now on counts, since an earlier one may have come by the old network.
        const { heard } = await awaitDevice({ pairingCode }, attempt);
        if (!heard) throw new Problem('wasReset');
        return { deviceId };
    }

    return { add, move, claim };
}
