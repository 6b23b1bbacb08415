import { SECOND_MS } from '../../../functions/shared/time.js';

// Not imported, so that a change to the product's limits fails here.
const LIMIT_KMH = 20;
const CUT_LIFE_MS = 30 * SECOND_MS;

const SPEEDS_KMH = [0, 0, 8, 20, 20.5, 30, 110];

/**
 * A car in traffic, whose owner keeps asking for a cut. `fixIn(body)` gives the newest fix in a request of its
 * `tracker`'s. Call `checkCut` at the instant that a cut leaves the server.
 */
export function driveCar({ dice, time, events, owner, check, nowAndThen }, tracker, { fixIn, onNewSpeed }) {
    let [speedKmh, fixCount] = [0, 0];
    let stored = { fix: { lat: 0 } };
    const knownTo = new WeakMap();

    const newer = (fix, { name, body }) => (name === tracker.name && fixIn(body).lat > fix.lat ? fixIn(body) : fix);

    const livePath = `${tracker.path}/vehicle/live`;
    events.on('write', (path, data, cause) => {
        if (path === livePath) stored = { ...stored, fix: newer(stored.fix, cause) };
        else if (path === tracker.path) stored = { ...stored, ...data.vehicle.engine };
        else return;
        knownTo.set(cause, stored);
    });
    // A report that is stored after a request's last read or write is one that no server could have acted on.
    events.on('read', (path, cause) => path === livePath && knownTo.set(cause, stored));

    nowAndThen(dice.pick([15, 60]), () => {
        speedKmh = dice.pick(SPEEDS_KMH);
        onNewSpeed?.();
    });
    nowAndThen(dice.pick([20, 70]), () => {
        const action = dice.pick(['cut', 'cut', 'cut', 'restore']);
        owner.tap('vehicles.commandEngine', { deviceId: tracker.id, action });
    });

    return {
        // Always further north, so that the newest fix is known whatever the tracker's clock said.
        takeFix: (at) => ({ at, lat: 6.45 + ++fixCount / 1e5, lng: 3.39, speedKmh }),

        /** Unless it shows as in doubt, the engine must show as it is. */
        checkEngine(isCut) {
            const { cut, inDoubt } = stored;
            check('engineAgrees', inDoubt || cut === isCut, `The engine shows as ${cut ? '' : 'not '}cut, wrongly.`);
        },

        checkCut(cause) {
            const { fix, command } = knownTo.get(cause);
            const kmh = newer(fix, cause).speedKmh;
            check('cutOnlySlow', kmh <= LIMIT_KMH, `A cut went out while the reported speed was ${kmh} km/h.`);
            const ageMs = time.now() - command.at;
            check('cutOnlyFresh', ageMs < CUT_LIFE_MS, `A cut went out ${ageMs} ms after it was asked for.`);
            return command;
        },
    };
}
