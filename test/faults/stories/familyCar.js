import { travel } from '../../../functions/shared/geo.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { north } from '../../support/drives.js';
import { pairDevice } from '../world/firmware.js';
import { SAFETY_PIN as pin } from '../world/owner.js';

// Metres north of home.
const PLACES = { home: 0, fuelStation: 1500, market: 3000 };
const LEG_M = 750;

/** The family's car, for `familyMonth.js`. Its receiver drifts, and between two sound fixes may give a wild place or speed. */
export async function addFamilyCar(world, traits) {
    const { dice, time, owner } = world;
    const hasIgnitionWire = dice.chance(0.5);
    let [metres, speedKmh, isRunning, switchedOffAt, fault, unsent] = [0, 0, false, time.now(), null, []];

    function takeFix() {
        const isParked = !isRunning && time.now() - switchedOffAt > 10 * MINUTE_MS;
        fault = isParked && !fault && dice.chance(0.25) ? dice.pick(['place', 'speed']) : null;
        const place = travel(north(metres), dice.between(0, 359), dice.between(0, fault === 'place' ? 450 : 40));
        return { ...place, at: time.now(), speedKmh: fault === 'speed' ? 40 : speedKmh };
    }

    const tracker = await pairDevice(world, {
        ...traits,
        report: () => ({
            state: hasIgnitionWire ? { ignition: isRunning } : {},
            positions: (unsent = [...unsent, takeFix()]),
        }),
        delivered: ({ positions }) => (unsent = unsent.filter((fix) => !positions.includes(fix))),
    });
    await tracker.reportNow();

    const act = async (action) => (await owner.tap(`vehicles.${action}`, { deviceId: tracker.id, pin })) || act(action);
    const reportAfter = (waitMs) => time.sleep(waitMs).then(() => void tracker.reportNow());

    async function driveTo(place) {
        isRunning = true;
        await reportAfter(SECOND_MS);
        while (metres !== PLACES[place]) {
            await time.sleep(MINUTE_MS);
            metres += Math.sign(PLACES[place] - metres) * LEG_M;
            speedKmh = metres === PLACES[place] ? 0 : 45;
            tracker.reportNow();
        }
        [isRunning, switchedOffAt] = [false, time.now()];
        await reportAfter(10 * SECOND_MS);
    }

    async function liveDay(dayStart) {
        const until = (hour) => time.sleep(dayStart + hour * HOUR_MS - time.now());
        // It leaves either before Night ends, once it has been disarmed, or seconds after that.
        if (dice.chance(0.2)) await until(5).then(() => act('disarm'));
        else await until(6 + dice.between(2, 90) / 3600);
        await driveTo('market');
        const isArmedThere = dice.chance(0.5);
        if (isArmedThere) await time.sleep(30 * SECOND_MS).then(() => act('arm'));
        // On some days it is still out when Night begins, and stops for fuel on its way back.
        await until(dice.pick([17, 17, 21.9, 22.5]));
        if (isArmedThere) await act('disarm');
        await driveTo('fuelStation');
        await time.sleep(8 * MINUTE_MS);
        await driveTo('home');
    }

    return { liveDay, steal: () => driveTo('market') };
}
