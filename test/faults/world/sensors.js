import { pairDevice } from './firmware.js';

/**
 * Pairs a sensor with no clock, which keeps each trigger until a report that carried it is answered. `sense(type)` gives
 * the trigger's true `{ id, type, at }`.
 */
export async function pairSensor(world, traits) {
    const { dice, time } = world;
    let [unsent, lastBoot] = [[], 1];
    const sensor = await pairDevice(world, {
        ...traits,
        report({ boot }) {
            lastBoot = boot;
            const dated = ({ id, type, at, ...sensed }) => ({
                id,
                type,
                ...(sensed.boot === boot && { ageMs: time.now() - at }),
            });
            return { state: { open: false }, triggers: unsent.map(dated) };
        },
        delivered: ({ triggers }) => (unsent = unsent.filter(({ id }) => !triggers.some((sent) => sent.id === id))),
    });

    function sense(type) {
        const trigger = { id: dice.id(), type, at: time.now(), boot: lastBoot };
        unsent = [...unsent, trigger].slice(-100);
        sensor.reportNow();
        return trigger;
    }

    await sensor.reportNow();
    return { ...sensor, sense };
}
