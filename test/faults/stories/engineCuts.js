import { SECOND_MS } from '../../../functions/shared/time.js';
import { pairDevice } from '../world/firmware.js';

// Not imported, so that a change to the product's limits fails here.
const LIMIT_KMH = 20;
const CUT_LIFE_MS = 30 * SECOND_MS;

const SPEEDS_KMH = [0, 0, 8, 20, 20.5, 45, 110];

/** A car in traffic, whose owner keeps asking for a cut. None leaves the server above 20 km/h, or after its 30 s. */
export async function engineCuts(world) {
    const { dice, time, events, owner, check } = world;
    const hasIgnitionWire = dice.chance(0.5);
    let speedKmh = 0;
    let fixCount = 0;
    let unsent = [];

    const tracker = await pairDevice(world, {
        kind: 'tracker',
        capabilities: ['engineControl'],
        report() {
            // Always further north, so that the newest fix is known whatever the tracker's clock said.
            unsent.push({ at: tracker.now(), lat: 6.45 + ++fixCount / 1e5, lng: 3.39, speedKmh });
            return { state: hasIgnitionWire ? { ignition: speedKmh > 0 } : {}, positions: [...unsent] };
        },
        delivered: ({ positions }) => (unsent = unsent.filter((fix) => !positions.includes(fix))),
        // It has no guard of its own, so the server's is the only one.
        obey: () => ({ ok: true }),
    });

    let reported = { lat: 0 };
    const speedOnRecord = new WeakMap();
    const askedAt = new Map();

    events.on('write', (path, data, cause) => {
        if (path !== tracker.path) return;
        const { name, body } = cause;
        if (name === 'tracker' && body.positions.at(-1).lat > reported.lat) reported = body.positions.at(-1);
        speedOnRecord.set(cause, reported);
        const { command } = data.vehicle.engine;
        if (command?.rev) askedAt.set(command.rev, command.at);
    });

    // A report that is stored after a request's last read or commit is one that no server could have acted on.
    events.on('read', (path, cause) => path === tracker.path && speedOnRecord.set(cause, reported));

    events.on('reply', ({ desired }, cause) => {
        const cut = desired?.find(({ value }) => value.action === 'cut');
        if (!cut) return;
        const [stored, own] = [speedOnRecord.get(cause), cause.body.positions.at(-1)];
        const kmh = (own.lat > stored.lat ? own : stored).speedKmh;
        check('cutOnlySlow', kmh <= LIMIT_KMH, `A cut went out while the reported speed was ${kmh} km/h.`);
        const ageMs = time.now() - askedAt.get(cut.rev);
        check('cutOnlyFresh', ageMs < CUT_LIFE_MS, `A cut went out ${ageMs} ms after it was asked for.`);
    });

    tracker.reportNow();
    world.nowAndThen(dice.pick([15, 60]), () => {
        speedKmh = dice.pick(SPEEDS_KMH);
        tracker.reportNow();
    });
    world.nowAndThen(dice.pick([20, 70]), () =>
        owner.tap('vehicles.commandEngine', {
            deviceId: tracker.id,
            action: dice.pick(['cut', 'cut', 'cut', 'restore']),
        }),
    );
}
