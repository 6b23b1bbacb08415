import { crossingsOf } from '../../../dev/drives/replayDrive.js';
import { userPath } from '../../../functions/shared/paths.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { fenceAt, HOME, north } from '../../support/drives.js';
import { pairDevice } from '../world/firmware.js';

const FIX_EVERY_MS = 15 * SECOND_MS;
const STEP_M = 350;
const RADIUS_M = 500;
// Steps from home, one for each fix. Each stay on either side of the edge outlasts the debounce.
const OUTING = [0, 0, 0, 1, 2, 3, 3, 3, 3, 2, 1, 0];
const EDGE_TURN_MS = 70 * SECOND_MS;

async function addFencedTracker(world, name) {
    const tracker = await pairDevice(world, { kind: 'tracker', name });
    await world.owner.call(
        'vehicles.saveGeofence',
        fenceAt(HOME, { deviceId: tracker.id, id: 'home-fence', radiusM: RADIUS_M }),
    );
    let [seq, unanswered] = [0, 0];
    return {
        isBusy: () => unanswered > 0,
        async upload(positions) {
            unanswered++;
            await tracker.insist({ boot: 1, seq: ++seq, positions });
            unanswered--;
        },
        async crossingsTold() {
            const where = [['deviceId', '==', tracker.id]];
            const entries = await world.cloud.store.query(userPath(world.owner.uid, 'activity'), { where });
            return crossingsOf(entries.map(({ data }) => data));
        },
    };
}

/**
 * One car comes and goes through dead zones, and uploads its backlog before or after its newest fix. Each of its
 * crossings is told once. Another stands on the edge of its geofence, and alerts at most once.
 */
export async function geofences(world) {
    const { dice, time, weather, events, check } = world;
    const [car, parked] = [await addFencedTracker(world, 'fencedCar'), await addFencedTracker(world, 'carOnTheEdge')];
    const taken = [];
    let isDriving = true;

    function takeFix() {
        const steps = OUTING[taken.length % OUTING.length];
        const fix = { ...north(steps * STEP_M), at: time.now(), speedKmh: steps % 3 ? 84 : 0 };
        taken.push({ at: fix.at, type: steps * STEP_M > RADIUS_M ? 'exit' : 'enter' });
        return fix;
    }

    async function keepDriving() {
        while (weather.stormy || taken.length % OUTING.length > 0) {
            const backlog = [];
            for (let left = weather.stormy ? dice.pick([1, 1, 1, 4, 14]) : 1; left > 0; left--) {
                backlog.push(await time.sleep(FIX_EVERY_MS).then(takeFix));
            }
            if (backlog.length > 1 && dice.chance(0.5)) car.upload([backlog.pop()]).then(() => car.upload(backlog));
            else car.upload(backlog);
        }
        isDriving = false;
    }

    async function checkEdge() {
        const { length } = await parked.crossingsTold();
        check('edgeQuiet', length <= 1, `A parked car alerted ${length} times.`);
    }

    async function keepWandering() {
        for (let turn = 0; isDriving; turn++) {
            parked.upload([{ ...north(RADIUS_M + (turn % 2 ? 5 : -5)), at: time.now(), speedKmh: 0 }]);
            await time.sleep(EDGE_TURN_MS).then(checkEdge);
        }
    }

    async function lastCheck() {
        // The last alert may wait for its backlog, then for its debounce, and for the sweep if its timer was lost.
        await time.sleep(150 * SECOND_MS);
        const told = await car.crossingsTold();
        const crossings = taken.filter(({ type }, index) => index > 0 && type !== taken[index - 1].type);
        let accountedFor = 0;
        for (const [index, { type, at }] of crossings.entries()) {
            const isOfThisStay = (alert) =>
                alert.type === type && alert.crossedAt >= at && !(alert.crossedAt >= crossings[index + 1]?.at);
            const count = told.filter(isOfThisStay).length;
            check('crossingTold', count > 0, `Nobody was told of the ${type} at ${at}.`);
            check('crossingTrue', count < 2, `The ${type} at ${at} was told ${count} times.`);
            accountedFor += count;
        }
        check('crossingTrue', accountedFor === told.length, 'A crossing was told that never happened.');
        await checkEdge();
    }

    await car.upload([takeFix()]);
    events.once('storm', () => Promise.all([keepDriving(), keepWandering()]));
    return { isBusy: () => isDriving || car.isBusy() || parked.isBusy(), lastCheck };
}
