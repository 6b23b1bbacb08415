/** Talks to a device that is in set-up mode, over Bluetooth or its hotspot. */
import { SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { platform } from '../../../services/platform.js';
import { Problem } from '../../../utils/problemWords.js';

export const STEP_LIMITS_MS = {
    searching: 40 * SECOND_MS,
    listing: 20 * SECOND_MS,
    connecting: 45 * SECOND_MS,
    registering: 30 * SECOND_MS,
};

export function stopIfCancelled(signal) {
    if (signal.aborted) throw new Problem('cancelled');
}

function within(step, work, lateReason) {
    return withTimeLimit(work, STEP_LIMITS_MS[step]).catch((error) => {
        throw error.name === 'TimeoutError' ? new Problem(lateReason) : error;
    });
}

/** A phone on a device's hotspot has no internet, so `signal` hangs up at once and does not wait for a step to end. */
async function withSession({ target, pairingCode }, signal, work) {
    await platform.provisioning.prepare(target.transport);
    stopIfCancelled(signal);
    const session = platform.provisioning.open(target);
    signal.addEventListener('abort', session.close);
    try {
        await within('searching', session.connect(pairingCode), 'nothingFound');
        stopIfCancelled(signal);
        return await work(session);
    } finally {
        signal.removeEventListener('abort', session.close);
        // Closing it a second time would hang up on a later try.
        if (!signal.aborted) session.close();
    }
}

/** Resolves once the device has joined the network. `enter` hears when it has been found. */
export const sendNetwork = ({ ssid, password, ...device }, { signal, enter }) =>
    withSession(device, signal, (session) => {
        enter('connecting');
        return within('connecting', session.sendNetwork({ ssid, password }), 'joinFailed');
    });

/** The networks that the device can see, strongest first. Hidden ones have no name, and are left out. */
export async function listNetworks(device, signal) {
    const found = await withSession(device, signal, (session) =>
        within('listing', session.listNetworks(), 'scanFailed'),
    );
    return found
        .filter(({ ssid }) => ssid)
        .sort((one, other) => other.rssi - one.rssi)
        .filter((network, _index, all) => network === all.find(({ ssid }) => ssid === network.ssid));
}
