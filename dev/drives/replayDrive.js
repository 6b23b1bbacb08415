import { NEW_VEHICLE } from '../../functions/features/vehicles/records.js';
import { placeFence } from '../../functions/features/vehicles/rules/geofences.js';
import { newArmedPeriod } from '../../functions/features/vehicles/rules/movedAway.js';
import { runSteps, vehicleDueAt } from '../../functions/features/vehicles/steps.js';
import { Transaction } from '../../functions/services/Transaction.js';
import { devicePath } from '../../functions/shared/paths.js';
import { HISTORY_KEPT_MS } from '../../functions/shared/retention.js';
import { secondOf, unpackFixes } from '../../functions/shared/tracks.js';
import { createMemoryStore } from '../../test/faults/world/memoryStore.js';
import { inRows } from '../../utils/inRows.js';

const DEVICE = { ownerId: 'owner', id: 'tracker' };

/** The fields of a vehicle that is armed wherever its first fix finds it. */
export const ARMED = { armedByHand: true, armedPeriod: newArmedPeriod({ armedAt: 0 }) };

/**
 * A vehicle on the server's own steps, with its tracks and trips in memory and a clock that the caller moves. It starts
 * with these `fences` and any other `fields` of a vehicle. Each of its `events` is `{ type, data, at }`.
 */
export function vehicleInMemory({ fences = [], ...fields } = {}) {
    const store = createMemoryStore();
    const list = async (name) =>
        (await store.query(devicePath(DEVICE, name), { orderBy: ['startAt'] })).map(({ data }) => data);

    async function step(report, at) {
        const tx = new Transaction({ store, clock: { now: () => at } });
        const { vehicle, events } = await runSteps(tx, DEVICE, car.vehicle, report);
        await store.commit(tx.writes());
        car.vehicle = vehicle;
        car.events.push(...events.map((event) => ({ ...event, at })));
    }

    const car = {
        vehicle: { ...NEW_VEHICLE, geofences: fences.map((fence) => placeFence(fence, null)), ...fields },
        events: [],
        trips: async () => (await list('trips')).map(({ deviceId, expiresAt, ...trip }) => trip),
        fixes: async () => [...(await list('tracks')), car.vehicle.history.unfiled].flatMap(unpackFixes),

        /** Fires each timer that is due by `end`. */
        async waitUntil(end) {
            const dueAt = () => vehicleDueAt(car.vehicle);
            while (dueAt() <= end && dueAt() < Infinity) await step({}, dueAt());
        },

        async report({ positions = [], state = {}, ...rest }, at) {
            await car.waitUntil(at);
            await step({ positions, state, ...rest }, at);
        },

        /** Applies `changesTo(vehicle, at)`, as an action does. */
        async change(changesTo, at) {
            await car.waitUntil(at);
            car.vehicle = { ...car.vehicle, ...changesTo(car.vehicle, at) };
            await step({}, at);
        },
    };
    return car;
}

/** Reports `rows` in file order, `batch` at a time, with the newest so far as the clock, and lets the timers run out. */
export async function replayDrive(rows, { batch = 1, ...vehicle } = {}) {
    const car = vehicleInMemory(vehicle);
    // As the clock, a row that is dated years from today would make all the others too old to keep.
    const dated = rows.filter(({ at }) => at !== null && at < Date.now() + HISTORY_KEPT_MS);
    let now = 0;
    for (const positions of inRows(dated, batch)) {
        now = Math.max(now, ...positions.map(({ at }) => at));
        await car.report({ positions }, now);
    }
    await car.waitUntil(Infinity);

    // A track keeps one fix for each second, and the others of that second are not worth a mention.
    const kept = new Set((await car.fixes()).map(secondOf));
    const setAside = rows.filter((row) => !kept.has(secondOf(row))).length;
    return { trips: await car.trips(), events: car.events, setAside };
}

/** The geofence crossings among `events`, each as `{ type, at, crossedAt }`. `at` is when the owner was told. */
export const crossingsOf = (events) =>
    events.flatMap(({ type, data, at }) => {
        const single = { geofenceEntry: true, geofenceExit: false }[type];
        const crossings = single === undefined ? (data?.crossings ?? []) : [{ inside: single, at: data.seenAt }];
        return crossings.map((crossing) => ({ type: crossing.inside ? 'enter' : 'exit', at, crossedAt: crossing.at }));
    });

/** The signs of theft among `events`, each as `{ type, at }`. */
export const theftSignsOf = (events) =>
    events.filter(({ type }) => type === 'theftSign').map(({ data, at }) => ({ type: data.trigger, at }));
