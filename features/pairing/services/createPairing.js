import { SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { pause } from '../../../utils/pause.js';
import { isPassing, Problem } from '../../../utils/problemWords.js';

export const STEP_LIMITS_MS = { searching: 40 * SECOND_MS, connecting: 45 * SECOND_MS, registering: 30 * SECOND_MS };

const POLL_MS = SECOND_MS;

function within(step, work, lateReason) {
    return withTimeLimit(work, STEP_LIMITS_MS[step]).catch((error) => {
        throw error.name === 'TimeoutError' ? new Problem(lateReason) : error;
    });
}

/**
 * Gives `pair(request, enter)`, which resolves to the device's id. The request is `{ pairingCode, name, place }`, with
 * `{ target, ssid, password }` for Wi-Fi, and `deviceId` to move a device that is already ours. `enter(step)` hears
 * each step, and may throw to cancel. The network goes to `provisioning` alone, never to `call`.
 */
export function createPairing({ provisioning, call }) {
    // The server's time at the first try of each code, so that a retry notices what an earlier try achieved.
    const firstTries = new Map();
    let lastJoin = Promise.resolve();

    async function provision({ target, pairingCode, ssid, password }, enter) {
        await provisioning.prepare(target.transport);
        const session = provisioning.open(target);
        try {
            await within('searching', session.connect(pairingCode), 'nothingFound');
            enter('connecting');
            await within('connecting', session.sendNetwork({ ssid, password }), 'joinFailed');
        } finally {
            session.close();
        }
    }

    /** A cancelled try may still hold the radio, and would hang up on this one. */
    function joinWifi(request, enter) {
        lastJoin = lastJoin.catch(() => {}).then(() => provision(request, enter));
        return lastJoin;
    }

    /** The phone itself may be off the internet at first, on its way back from the device's hotspot. */
    async function awaitDevice({ pairingCode, since }, enter) {
        const giveUpAt = Date.now() + STEP_LIMITS_MS.registering;
        let failure;
        while (Date.now() < giveUpAt) {
            enter('registering');
            try {
                const found = await call('devices.lookUp', { pairingCode, since });
                since ??= found.time;
                if (found.waiting || found.heard) return found;
                failure = new Problem('noInternet');
            } catch (error) {
                if (!isPassing(error)) throw error;
                failure = error;
            }
            await pause(POLL_MS);
        }
        throw failure;
    }

    async function claim({ pairingCode, name, place }, enter) {
        enter('registering');
        return (await call('devices.claim', { pairingCode, name, place })).deviceId;
    }

    async function add(request, enter) {
        const { pairingCode } = request;
        const before = await call('devices.lookUp', { pairingCode, since: firstTries.get(pairingCode) });
        if (!firstTries.has(pairingCode)) firstTries.set(pairingCode, before.time);
        if (!before.waiting && !before.heard) {
            await joinWifi(request, enter);
            await awaitDevice({ pairingCode, since: before.time }, enter);
        }
        return claim(request, enter);
    }

    async function move(request, enter) {
        const { pairingCode, deviceId } = request;
        const before = await call('devices.lookUp', { pairingCode });
        if (before.deviceId !== deviceId) throw new Problem('wrongCode');
        await joinWifi(request, enter);
        // Only a report from now on counts, since an earlier one may have come by the old network.
        const { heard } = await awaitDevice({ pairingCode }, enter);
        if (!heard) throw new Problem('wasReset');
        return deviceId;
    }

    return async function pair(request, enter) {
        if (!request.target) return claim(request, enter);
        enter('searching');
        return (request.deviceId ? move : add)(request, enter);
    };
}
