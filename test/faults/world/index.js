import { EventEmitter } from 'node:events';

import { createCloud } from './cloud.js';
import { loadDice } from './dice.js';
import { createNetwork } from './network.js';
import { createProviders } from './providers.js';
import { takeOverTime } from './virtualTime.js';
import { createWeather } from './weather.js';
import { HOUR_MS, SECOND_MS } from '../../../functions/shared/time.js';

const SWEPT_HOURS = 3;

/** All that a story is handed, but for the `owner`. What happens in it is written to `trace`, `checks` and `failures`. */
export function createWorld(seed, { trace, checks, failures }, worstFaults = []) {
    const [dice, time, events] = [loadDice(seed), takeOverTime(), new EventEmitter().setMaxListeners(0)];
    const world = {
        ...{ dice, time, events },
        note: (what, detail) => trace.push([time.elapsedMs(), what, detail]),

        fail(check, words) {
            world.note(`BROKEN ${check}`, words);
            failures.push({ check, words });
            events.emit('broken', check);
        },

        check(name, holds, words) {
            checks[name] = (checks[name] ?? 0) + 1;
            if (!holds) world.fail(name, words);
        },

        /** Calls `act` at random gaps of up to `longestGapSec`, for as long as the storm lasts. */
        nowAndThen(longestGapSec, act) {
            events.once('storm', async () => {
                const rest = () => time.sleep(dice.between(0, longestGapSec * SECOND_MS));
                for (await rest(); world.weather.stormy; await rest()) act();
            });
        },

        /** Switches the phone and devices off for good, so that days can pass cheaply. */
        async leaveAlone(spanMs) {
            events.emit('switchOff');
            // A sweep runs only at the end of each of the last few hours.
            await time.sleep(spanMs - SWEPT_HOURS * HOUR_MS);
            for (let hour = 0; hour < SWEPT_HOURS; hour++) {
                await time.sleep(HOUR_MS);
                await world.cloud.sweep();
            }
        },
    };
    world.weather = createWeather(world, worstFaults);
    world.providers = createProviders(world);
    world.cloud = createCloud(world);
    world.request = createNetwork(world);
    return world;
}
