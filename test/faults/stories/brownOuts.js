import { isDeepStrictEqual } from 'node:util';

import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { pairDevice } from '../world/firmware.js';

const LONG_RUN_SEQ = 5000;
const SAME_ALARM_MS = 90 * SECOND_MS;
// A minute for the last late report, and then the time that a new run may take to prove itself.
const SETTLES_MS = 4 * MINUTE_MS;

/** Checks each report that the server takes from `device` as its newest. Gives a function for its stored document. */
function followReports({ events, check }, device) {
    let [stored, newestSerial, losses, isClearCut] = [null, 0, 0, true];
    // After a short run, a late report and a new one can have the very same counters, and no server could order them.
    events.on('countersLost', (name, seq) => {
        if (name === device.name) isClearCut = ++losses === 1 && Math.min(seq, stored?.lastReport?.seq) > LONG_RUN_SEQ;
    });
    events.on('write', (path, data, { name, body }) => {
        if (path !== device.path) return;
        if (stored && name === device.name) {
            const isTaken = !isDeepStrictEqual(data.lastReport, stored.lastReport);
            const looksHealthier = data.lastSeenAt !== stored.lastSeenAt || (data.online && !stored.online);
            check('healthEarned', isTaken || !looksHealthier, `An ignored report kept the ${name} online.`);
            if (isTaken && isClearCut) check('lateIgnored', body.serial > newestSerial, `An old ${name} report won.`);
            if (isTaken) newestSerial = body.serial;
        }
        stored = data;
    });
    return () => stored;
}

async function leakGas(world) {
    const { dice, time, events, owner, check } = world;
    let [status, leakSince, lastToldAt, alarmCounts] = ['normal', 0, 0, {}];
    const detector = await pairDevice(world, { kind: 'gasDetector', report: () => ({ state: { status }, leakSince }) });
    const stored = followReports(world, detector);

    events.on('write', (path, incident) => {
        if (!path.startsWith(userPath(owner.uid, 'incidents'))) return;
        if (incident.alarmCount !== alarmCounts[incident.id]) lastToldAt = time.now();
        alarmCounts = { ...alarmCounts, [incident.id]: incident.alarmCount };
    });
    events.on('reply', (_reply, { name, body }) => {
        if (name !== detector.name || body.state?.status !== 'alarm') return;
        const shown = stored().detector;
        const shownAt = shown.status === 'alarm' ? time.now() : Math.max(lastToldAt, shown.lastAlarm?.endedAt ?? 0);
        check('alarmReaches', shownAt >= body.leakSince - SAME_ALARM_MS, 'An alarm was answered and dropped.');
    });

    detector.reportNow();
    world.nowAndThen(dice.pick([30, 150]), () => {
        status = status === 'alarm' ? 'normal' : 'alarm';
        leakSince = time.now();
        detector.reportNow();
    });
    return () => stored().online && stored().detector.status === status;
}

async function openAndShutDoor(world) {
    const { dice, time, events } = world;
    let [bolt, unsent, boot, count, openings] = ['locked', [], 1, 0, 0];
    const logged = new Set();
    const lock = await pairDevice(world, {
        kind: 'videoLock',
        report(stamp) {
            boot = stamp.boot;
            return { state: { bolt }, events: unsent };
        },
        delivered: (report) => (unsent = unsent.filter((event) => !report.events.includes(event))),
        obey: () => ({ ok: true }),
    });
    const stored = followReports(world, lock);
    events.on('countersLost', (name) => name === lock.name && (count = 0));
    events.on('write', (path) => path.startsWith(`${lock.path}/accessEvents/`) && logged.add(path));

    let movedAt = 0;
    lock.reportNow();
    world.nowAndThen(dice.pick([20, 60]), () => {
        if (time.now() - movedAt < 3 * SECOND_MS) return;
        [bolt, movedAt] = [bolt === 'locked' ? 'unlocked' : 'locked', time.now()];
        if (bolt === 'unlocked') {
            unsent = [...unsent, { boot, seq: ++count, at: movedAt, method: 'card', result: 'success' }];
            openings++;
        }
        lock.reportNow();
    });
    return { isShown: () => stored().online && stored().lock.bolt === bolt, isLogged: () => logged.size === openings };
}

/** Every device paired from here on may lose its counters. The server follows each new run, and no late report. */
export async function brownOuts(world) {
    const { time, check } = world;
    world.hasBrownOuts = true;
    const isGasShown = await leakGas(world);
    const door = await openAndShutDoor(world);

    let settledAt;
    world.nowAndThen(5, () => (settledAt = time.now() + SETTLES_MS));
    world.events.on('reply', () => {
        if (!(time.now() >= settledAt)) return;
        check('runFollowed', isGasShown(), 'The detector does not show as it is.');
        check('runFollowed', door.isShown(), 'The lock does not show as it is.');
        check('entryLogged', door.isLogged(), 'The log does not hold each opening once.');
    });
    return { isBusy: () => time.now() < settledAt + MINUTE_MS };
}
