import { EventEmitter } from 'node:events';

import { alarms } from './stories/alarms.js';
import { engineCuts } from './stories/engineCuts.js';
import { guestPins } from './stories/guestPins.js';
import { sos } from './stories/sos.js';
import { createCloud } from './world/cloud.js';
import { loadDice } from './world/dice.js';
import { createNetwork } from './world/network.js';
import { signInOwner } from './world/owner.js';
import { takeOverTime } from './world/virtualTime.js';
import { createWeather } from './world/weather.js';
import { MESSAGE_TASK } from '../../functions/services/Transaction.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

// Each sets its part of the household going, and may give a check for the end.
const STORIES = [alarms, guestPins, engineCuts, sos];

const STORM_MS = 3 * MINUTE_MS;
const SHORTEST_CALM_MS = 2 * MINUTE_MS;
const LONGEST_RUN_MS = 20 * MINUTE_MS;

function createWorld(seed, { trace, checks, failures }) {
    const [dice, time] = [loadDice(seed), takeOverTime()];
    const world = {
        ...{ dice, time, events: new EventEmitter() },
        note: (what, detail) => trace.push([time.elapsedMs(), what, detail]),

        fail(check, words) {
            world.note(`BROKEN ${check}`, words);
            failures.push({ check, words });
        },

        check(name, holds, words) {
            checks[name] = (checks[name] ?? 0) + 1;
            if (!holds) world.fail(name, words);
        },

        /** Calls `act` at random gaps of up to `longestGapSec`, for as long as the storm lasts. */
        nowAndThen(longestGapSec, act) {
            world.events.once('storm', async () => {
                const rest = () => time.sleep(dice.between(0, longestGapSec * SECOND_MS));
                for (await rest(); world.weather.stormy; await rest()) act();
            });
        },
    };
    world.weather = createWeather(world);
    world.cloud = createCloud(world);
    world.request = createNetwork(world);
    return world;
}

async function live(world) {
    const { time, weather, cloud } = world;
    world.owner = await signInOwner(world);
    const lastChecks = [];
    for (const story of STORIES) lastChecks.push(await story(world));

    weather.stormy = true;
    world.events.emit('storm');
    await time.sleep(STORM_MS);
    weather.stormy = false;
    world.note('The faults stop.');

    await time.sleep(SHORTEST_CALM_MS);
    const unsent = () => cloud.store.query('jobs', { where: [['type', '==', MESSAGE_TASK]] });
    while (time.elapsedMs() < LONGEST_RUN_MS && (await unsent()).length > 0) await time.sleep(10 * SECOND_MS);
    for (const lastCheck of lastChecks) await lastCheck?.();
}

/** Lives one seed through. It takes over the process's time and randomness for good, so run one at a time. */
export async function simulate(seed) {
    const record = { trace: [], checks: {}, failures: [] };
    const world = createWorld(seed, record);
    await world.time.runUntil(live(world));
    return { ...record, faults: world.weather.struck };
}
