/**
 * The demo household's past week. An episode is a list of moments, each `[at, run(household)]`. One that would not be
 * over by now is left out whole, so the demo opens calm at any hour: the car is at home and the mode is Off.
 */
import { DEMO } from './account.js';
import { DRIVER, FINGERS, HOUSE_HELP, moveIn } from './moveIn.js';
import { Past } from './Past.js';
import { areaOf } from '../../functions/shared/outages.js';
import {
    DAY_MS,
    formatLagos,
    HOUR_MS,
    lagosDayStart,
    MINUTE_MS,
    readClock,
    SECOND_MS,
} from '../../functions/shared/time.js';
import { dayOfErrands, ERRANDS, ROADS } from '../drives/schoolRun.js';

const DAYS = 7;
// Long enough for a trip to be closed.
const SETTLING_MS = 6 * MINUTE_MS;
const FIXES_IN_A_REPORT = 6;
// How many minutes late each day runs, from today backwards, so that no two are alike.
const LATE_MIN = [2, 0, 7, -4, 11, 3, -2, 5];
// How fast each leg of a road is, against the whole drive.
const TRAFFIC = [0.7, 1.4, 0.7, 1.9, 0.8, 1.2];

const isSchoolDay = (dayStart) => Number(formatLagos(dayStart, 'i')) <= 5;

function drive(dayStart, errands) {
    return errands.flatMap(([leaves, road, kmh]) => {
        const speeds = road.slice(1).map((_, leg) => kmh[leg] ?? Math.round(kmh * TRAFFIC[leg % TRAFFIC.length]));
        const fixes = dayOfErrands(dayStart, [[leaves, road, speeds]]);
        const reports = [];
        while (fixes.length > 0) reports.push(fixes.splice(0, FIXES_IN_A_REPORT));
        return reports.map((positions) => [
            positions.at(-1).at,
            ({ past, devices }) => past.sync(devices.tracker, { positions }),
        ]);
    });
}

const opens =
    (kind, key) =>
    ({ past, devices }) => {
        devices[kind].react({ clock: past.now, ...key });
        // The simulated bolt would otherwise stay open for five real seconds, which is the rest of the week.
        devices[kind].react({ jammed: false });
        return past.sync(devices[kind]);
    };

const comesHome = (name) => opens('videoLock', { fingerprint: FINGERS[name] });

/** A camera's event with its picture. Amina may have kept it on her phone, `savedAs` a "clip" or a "photo". */
const cameraSees =
    (kind, type, savedAs) =>
    async ({ past, devices, homeId, savedMedia }) => {
        const [camera, at] = [devices[kind], past.now];
        camera.recordedEvents.push({ trigger: type, at });
        await past.sync(camera, { cameraEvents: [{ id: at, type, at }] });
        await past.send(camera, `stills/${at}`, camera.endpoint.source.snapshot('main', at));
        const device = { id: camera.id, name: camera.name, ownerId: homeId };
        if (savedAs) savedMedia.push({ device, takenAt: at, scene: camera.sceneAt('main', at), savedAs });
    };

const visit = (at, { atGate, atDoor } = {}) => [
    [at, cameraSees('camera', 'motion', atGate)],
    [at + MINUTE_MS, cameraSees('videoLock', 'doorbell', atDoor)],
];

const setsMode = (person, mode) => (household) =>
    household[person]('arming.setMode', { homeId: household.homeId, mode, pin: DEMO.safetyPin });

function plumber(at) {
    const guest = { name: 'Plumber', pin: '6203958', once: true, validFrom: at - HOUR_MS, validTo: at + 5 * HOUR_MS };
    async function makePin({ past, emeka, devices }) {
        await emeka('locks.createPin', { deviceId: devices.videoLock.id, ...guest });
        await past.sync(devices.videoLock);
    }
    return [
        [guest.validFrom, makePin],
        ...visit(at, { atDoor: 'photo' }),
        [at + 3 * MINUTE_MS, opens('videoLock', { keypad: guest.pin })],
    ];
}

const heartbeats =
    (area) =>
    async ({ past, devices }) => {
        for (const device of Object.values(devices)) if (!area || areaOf(device) === area) await past.sync(device);
    };

function powerCut(from, to) {
    async function goDark(household) {
        await heartbeats()(household);
        for (let at = from; at < from + 2 * MINUTE_MS; at += 20 * SECOND_MS) {
            await household.past.passTo(at, { noticesSilence: true });
            await heartbeats('vehicles')(household);
        }
    }
    return [
        [from, goDark],
        [to, heartbeats()],
    ];
}

function schoolDay(day, on, { lateMin, goesToMarket }) {
    const { toSchool, backFromSchool, dashToMarket, backFromMarket } = ERRANDS;
    const afternoonRun = [
        ['14:15', ROADS.toSchool, 31 - lateMin],
        ['14:50', ROADS.toSchool.toReversed(), 26],
    ];
    return [
        [[on('06:48'), opens('lock', { keypad: DRIVER.pin })]],
        drive(day, goesToMarket ? [toSchool, dashToMarket, backFromMarket] : [toSchool, backFromSchool]),
        [[on('07:34'), opens('videoLock', { keypad: HOUSE_HELP.pin })]],
        [...drive(day, afternoonRun), [on('15:09'), comesHome('Zara')]],
        [[on('17:42'), comesHome('Amina')]],
        [[on('19:16'), comesHome('Emeka')]],
    ];
}

function weekendDay(day, on) {
    if (formatLagos(on('12:00'), 'EEE') === 'Sun') {
        return [[...drive(day, [['16:30', ROADS.roundTheIsland, 32]]), [on('16:51'), comesHome('Emeka')]]];
    }
    const shopping = [['08:45', ROADS.fromMarket.toReversed(), 33], ERRANDS.backFromMarket];
    return [
        [[on('08:06'), opens('videoLock', { keypad: HOUSE_HELP.pin })]],
        [...drive(day, shopping), [on('11:02'), opens('lock', { fingerprint: FINGERS.Amina })]],
    ];
}

/** What happened only once, by how many days ago. No other moment at home may fall within the power cut. */
const ONE_OFFS = {
    6: (on) => [visit(on('13:05'), { atGate: 'photo' })],
    4: (on) => [plumber(on('12:20'))],
    3: (on) => [visit(on('18:10'), { atGate: 'clip' })],
    2: (on) => [powerCut(on('11:35'), on('13:52')), [[on('20:41'), cameraSees('camera', 'motion')]]],
    1: (on) => [visit(on('18:24'), { atGate: 'photo', atDoor: 'clip' })],
    0: (on) => [visit(on('09:12'))],
};

function episodesUpTo(now) {
    const dayStarts = Array.from({ length: DAYS }, (_, daysAgo) => lagosDayStart(now) - daysAgo * DAY_MS);
    const marketDay = dayStarts.slice(1).find(isSchoolDay);
    const episodes = dayStarts.flatMap((dayStart, daysAgo) => {
        const lateMin = LATE_MIN[daysAgo];
        const day = dayStart + lateMin * MINUTE_MS;
        const on = (clock) => day + readClock(clock);
        const routine = isSchoolDay(dayStart) ? schoolDay : weekendDay;
        const lastNight = [
            [on('22:25') - DAY_MS, setsMode('emeka', 'night')],
            [on('05:55'), setsMode('amina', 'off')],
        ];
        return [
            lastNight,
            ...routine(day, on, { lateMin, goesToMarket: dayStart === marketDay }),
            ...(ONE_OFFS[daysAgo]?.(on) ?? []),
        ];
    });
    return episodes.filter((moments) => moments.every(([at]) => at < now - SETTLING_MS));
}

/**
 * Lives through the week up to the time on `clock`, for the `people`, who are the owner and the spouse. Gives the
 * server's `documents`, the simulated `devices` that belong to them, and the `savedMedia` for the owner's phone.
 */
export async function liveTheWeek({ people, clock, mediaStore }) {
    const past = new Past(lagosDayStart(clock.now()) - DAYS * DAY_MS + readClock('16:00'), mediaStore);
    const household = await moveIn(past, people);
    const moments = episodesUpTo(clock.now()).flat();
    for (const [at, run] of moments.sort(([one], [other]) => one - other)) {
        await past.passTo(at);
        await run(household);
    }
    await past.passTo(clock.now());
    await heartbeats()(household);
    const { amina, emeka, devices, savedMedia } = household;
    for (const person of [amina, emeka]) await person('notifications.markRead', { upTo: past.now });
    return { documents: await past.end(), devices, savedMedia };
}
