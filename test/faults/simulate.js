import { messages } from './stories/messages.js';
import { createWorld } from './world/index.js';
import { signInOwner } from './world/owner.js';
import { MESSAGE_TASK } from '../../functions/services/outbox.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const SHORTEST_CALM_MS = 2 * MINUTE_MS;
const LONGEST_CALM_MS = 60 * MINUTE_MS;

async function calmDown({ time, cloud }, stories) {
    const unsent = () => cloud.store.query('jobs', { where: [['type', '==', MESSAGE_TASK]] });
    const isBusy = async () => stories.some((story) => story.isBusy?.()) || (await unsent()).length > 0;
    const giveUpAt = time.now() + LONGEST_CALM_MS;
    await time.sleep(SHORTEST_CALM_MS);
    while (time.now() < giveUpAt && (await isBusy())) await time.sleep(10 * SECOND_MS);
}

async function live(world, scenario) {
    const { time, weather, events, note } = world;
    note(`Scenario: ${scenario.name}`);
    world.owner = await signInOwner(world);
    const stories = [];
    for (const begin of [messages, ...scenario.stories]) stories.push((await begin(world)) ?? {});

    weather.stormy = true;
    events.emit('storm');
    await time.sleep(scenario.stormMin * MINUTE_MS);
    weather.stormy = false;
    note('The faults stop.');

    await calmDown(world, stories);
    for (const story of stories) if (story.outlivesAccount || !world.owner.hasLeft) await story.lastCheck?.();
}

/**
 * Lives one seed through, or until the check that the scenario `stopsAt` is broken. It takes over the process's time and
 * randomness for good, so run one at a time.
 */
export async function simulate(seed, scenario) {
    const record = { trace: [], checks: {}, failures: [] };
    const world = createWorld(seed, record, scenario.worstFaults);
    const stopped = new Promise((stop) => world.events.on('broken', (check) => check === scenario.stopsAt && stop()));
    await world.time.runUntil(Promise.race([live(world, scenario), stopped]));
    return { ...record, faults: world.weather.struck };
}
