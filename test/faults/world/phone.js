import { never } from './weather.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { createSosPhone } from '../../support/sosPhone.js';

const SLOWEST_UPLOAD_MS = 40 * SECOND_MS;

/**
 * The app's own SOS state and runner, on simulated time. `events` hears a "tick" for each second that it is awake. Once
 * it is killed, what it had sent still travels, but no answer reaches it.
 */
export function switchOnPhone({ dice, time, weather, providers, events, owner }) {
    let [deaths, asleepUntil, nextTick] = [0, 0];

    const whileAlive =
        (send) =>
        (...values) => {
            const life = deaths;
            return send(...values).finally(() => life === deaths || never());
        };

    async function put(path, bytes) {
        if (weather.stormy) await time.sleep(dice.between(0, SLOWEST_UPLOAD_MS));
        return providers.mediaStore.put(path, bytes);
    }

    const phone = createSosPhone({
        call: whileAlive(owner.sos),
        mediaStore: { put: whileAlive(put), delete: whileAlive(providers.mediaStore.delete) },
        now: time.now(),
        afterEachStep() {},
    });

    async function tick(count) {
        nextTick = time.after(SECOND_MS, () => tick(count + 1));
        if (time.now() < asleepUntil) return phone.jump(SECOND_MS);
        await phone.pass(SECOND_MS, SECOND_MS);
        events.emit('tick', count);
    }

    function kill() {
        deaths++;
        phone.restart();
    }

    function switchOff() {
        deaths++;
        phone.isOn = false;
        clearTimeout(nextTick);
        phone.runner.stop();
    }

    tick(0);
    events.once('switchOff', switchOff);
    const sleep = (spanMs) => (asleepUntil = time.now() + spanMs);
    return Object.assign(phone, { isOn: true, sleep, kill, switchOff });
}
