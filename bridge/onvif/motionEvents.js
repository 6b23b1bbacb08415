import { setTimeout as sleep } from 'node:timers/promises';

import { asList } from './OnvifDevice.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const MOTION_TOPIC = /Motion|PeopleDetect|FieldDetector/i;
// Requests are at least this far apart, because some cameras answer at once when they have nothing to tell.
const LEAST_PULL_MS = SECOND_MS / 2;
// A subscription lasts two minutes, and a request for events may take one of them.
const RENEW_MS = 30 * SECOND_MS;

const valuesIn = (items) => asList(items?.simpleItem).map(({ $ }) => String($?.Value));

/** Gives a message's `subject` and whether that `isMoving`, or null if it is not about movement in this channel. */
function readMessage({ topic, message }, sourceNames) {
    const [name, { source, data, $ } = {}] = [topic?._ ?? topic, message?.message];
    const isOurs = !sourceNames || valuesIn(source).some((value) => sourceNames.includes(value));
    // An "Initialized" message is skipped, since it only gives the state at subscribing, which may be hours old.
    if (!MOTION_TOPIC.test(name) || !isOurs || $?.PropertyOperation === 'Initialized') return null;
    return {
        subject: [name, ...valuesIn(source)].join(),
        isMoving: valuesIn(data).some((value) => /^(true|1)$/i.test(value)),
    };
}

/**
 * Tells `onChange` whether anything is moving, each time that the `device` says. `sourceNames` picks one channel of an
 * NVR. It runs until `signal` aborts, or throws.
 */
export async function followMotion(device, { sourceNames, onChange, signal }) {
    const moving = new Set();

    async function pull() {
        const { result } = await device.ask('pullMessages', {});
        for (const message of asList(result?.notificationMessage)) {
            const news = readMessage(message, sourceNames);
            if (!news || signal.aborted) continue;
            moving[news.isMoving ? 'add' : 'delete'](news.subject);
            onChange(moving.size > 0);
        }
    }

    await device.ask('createPullPointSubscription');
    try {
        for (let renewedMs = performance.now(); !signal.aborted;) {
            await Promise.all([pull(), sleep(LEAST_PULL_MS)]);
            if (performance.now() - renewedMs < RENEW_MS) continue;
            await device.askIfAble('renew', {});
            renewedMs = performance.now();
        }
    } finally {
        onChange(false);
        // A camera has room for only a few subscriptions. One that cannot be ended runs out by itself.
        await Promise.allSettled([device.ask('unsubscribe')]);
    }
}
