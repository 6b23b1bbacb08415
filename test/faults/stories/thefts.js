import { travel } from '../../../functions/shared/geo.js';
import { userPath } from '../../../functions/shared/paths.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { pairDevice } from '../world/firmware.js';
import { addMember } from '../world/owner.js';

const REPORT_EVERY_MS = 15 * SECOND_MS;
const FIXES_IN_A_GETAWAY = 4;
// Not imported, so that a change to who is shown a vehicle fails here.
const ROLES_SHOWN = { owner: ['owner'], family: ['owner', 'family'], everybody: ['owner', 'family', 'staff'] };

/** A car whose receiver drifts and gives wild fixes, until a thief may come for it in one of several ways. */
async function addCar(world, shownTo) {
    const { dice, time, weather, owner } = world;
    const tracker = await pairDevice(world, { kind: 'tracker' });
    await owner.call('homes.shareDevice', { deviceId: tracker.id, shownTo });
    let [seq, unanswered, isReporting] = [0, 0, true];

    async function upload(report) {
        unanswered++;
        await tracker.insist({ boot: 1, seq: ++seq, state: { ignition: false, externalPower: true }, ...report });
        unanswered--;
    }

    const fixAt = (heading, metres, speedKmh) => ({ ...travel(HOME, heading, metres), at: time.now(), speedKmh });
    const noisyFix = (mostM) => fixAt(dice.between(0, 359), dice.between(0, mostM), dice.pick([0, 0, 40, null]));

    async function getAway({ speedKmh, isJammed }) {
        const backlog = [];
        for (let leg = 1; leg <= FIXES_IN_A_GETAWAY; leg++) {
            await time.sleep(REPORT_EVERY_MS);
            backlog.push(fixAt(90, 200 * leg, speedKmh));
            // Each report carries all that has not been answered, as the protocol asks.
            if (!isJammed) upload({ positions: [...backlog] });
        }
        if (isJammed && dice.chance(0.5)) await upload({ positions: [backlog.pop()] });
        if (isJammed) upload({ positions: backlog });
    }

    const senses = (type) => () => upload({ triggers: [{ id: dice.id(), type, at: time.now() }] });
    const THEFTS = [
        () => upload({ state: { ignition: true } }),
        () => upload({ state: { externalPower: false } }),
        () => getAway({ speedKmh: dice.pick([48, 0, null]) }),
        () => getAway({ speedKmh: 48, isJammed: true }),
        senses('towed'),
        senses('jammed'),
    ];

    const car = {
        ...{ id: tracker.id, shownTo, takenAt: null },
        isBusy: () => isReporting || unanswered > 0,
        async live() {
            for (let left = dice.between(0, 25); left > 0 && weather.stormy; left--) {
                await time.sleep(REPORT_EVERY_MS);
                const wild = { ...noisyFix(dice.pick([90, 3000])), at: time.now() - SECOND_MS };
                upload({ positions: [{ ...noisyFix(90), at: wild.at - SECOND_MS }, wild] });
            }
            if (weather.stormy) {
                car.takenAt = time.now();
                await dice.pick(THEFTS)();
            }
            isReporting = false;
        },
    };
    await upload({ positions: [fixAt(0, 0, 0)] });
    return car;
}

/** Every theft that the server hears of reaches all who are shown that car and nobody else, and nothing else rings. */
export async function thefts(world) {
    const { dice, providers, cloud, events, owner, check } = world;
    const people = [
        { ...owner, role: 'owner' },
        await addMember(world, '+2348030000401', 'family'),
        await addMember(world, '+2348030000402', 'staff'),
    ];
    const cars = [];
    for (const shownTo of Object.keys(ROLES_SHOWN)) cars.push(await addCar(world, shownTo));
    if (dice.chance(0.5)) await owner.call('arming.setMode', { homeId: owner.uid, mode: 'night' });
    else for (const { id: deviceId } of cars) await owner.call('vehicles.arm', { deviceId });

    const isShown = (car, { role }) => ROLES_SHOWN[car.shownTo].includes(role);
    events.on('sent', ({ to, body, urgent, data }) => {
        const [car, person] = [cars.find(({ id }) => id === data?.deviceId), people.find(({ phone }) => phone === to)];
        if (car) check('theftPrivate', isShown(car, person), `${to} is not shown that car, and read: ${body}`);
        if (car && urgent) check('theftTrue', car.takenAt !== null, `A car that nobody touched rang: ${body}`);
    });
    events.once('storm', () => cars.forEach((car) => car.live()));

    async function lastCheck() {
        const incidents = (await cloud.store.query(userPath(owner.uid, 'incidents'))).map(({ data }) => data);
        for (const car of cars) {
            const ofCar = incidents.filter(({ subjectId }) => subjectId === car.id);
            check('theftTrue', ofCar.length <= Number(car.takenAt !== null), `A car has ${ofCar.length} thefts.`);
            for (const person of car.takenAt ? people.filter((each) => isShown(car, each)) : []) {
                const rang = ({ to, urgent, data }) => to === person.phone && urgent && data.deviceId === car.id;
                const text = ofCar[0]?.people.find(({ id }) => id === person.uid)?.told.text;
                const wasTexted = person.hasPush === false && ['sent', 'unknown'].includes(text?.outcome);
                check('theftRings', providers.sent.some(rang) || wasTexted, `${person.phone} never heard of a theft.`);
            }
        }
    }
    return { isBusy: () => cars.some((car) => car.isBusy()), lastCheck };
}
