import { userPath } from '../../../functions/shared/paths.js';
import { pairDevice } from '../world/firmware.js';

const ABOUT_AN_ALARM = /gas alarm/i;

const placeOf = ({ boot, seq }) => boot * 1e6 + seq;

/** Gas comes and goes. Every alarm reaches the owner, and silence clears none. */
export async function alarms(world) {
    const { dice, time, providers, events, owner, check } = world;
    let status = 'normal';
    let leak = null;
    const leakAt = new Map();
    const detector = await pairDevice(world, {
        kind: 'gasDetector',
        report(stamp) {
            const state = { status };
            if (status !== 'alarm') return { state };
            leakAt.set(placeOf(stamp), leak);
            // The first report of an alarm is repeated until it is answered, even after the air has cleared.
            if (!leak.reported) detector.insist({ ...stamp, state });
            leak.reported = true;
            return { state };
        },
    });

    const newestHeard = { alarm: 0, normal: 0, fault: 0 };
    let [showing, lastShownAt, lastSeenAt] = [false, 0, 0];
    const listedAt = [];

    function onDetector({ detector: shown }, { name, body }) {
        if (showing) lastShownAt = time.now();
        showing = shown.status === 'alarm';
        lastSeenAt = shown.alarmSeenAt ?? lastSeenAt;
        if (name === 'gasDetector') {
            newestHeard[body.state.status] = Math.max(newestHeard[body.state.status], placeOf(body));
        }
        if (newestHeard.alarm > newestHeard.normal) {
            check('alarmStands', showing, `No "normal" has followed the alarm, yet it shows as ${shown.status}.`);
        }
    }

    events.on('write', (path, data, cause) => {
        if (path === detector.path) onDetector(data, cause);
        if (path.startsWith(userPath(owner.uid, 'activity')) && ABOUT_AN_ALARM.test(data.title)) {
            listedAt.push((lastShownAt = time.now()));
        }
    });

    // Two leaks count as one alarm if the server never heard the "normal" between them.
    events.on('reply', (_reply, { name, body }) => {
        const heard = name === 'gasDetector' && leakAt.get(placeOf(body));
        if (heard) check('alarmReaches', showing || lastShownAt >= heard.since, 'An alarm was heard and dropped.');
    });

    detector.reportNow();
    world.nowAndThen(dice.pick([15, 90]), () => {
        const before = status;
        status = dice.pick(['alarm', 'alarm', 'normal', 'normal', 'fault']);
        if (status === 'alarm' && before !== 'alarm') leak = { since: time.now() };
        detector.reportNow();
    });

    function lastCheck() {
        const told = providers.sent.filter(
            ({ to, title, body }) => to === owner.phone && ABOUT_AN_ALARM.test(title ?? body),
        );
        for (const since of listedAt) {
            const reached = lastSeenAt >= since || told.some(({ at }) => at >= since);
            check('alarmReaches', reached, 'An alarm is in Activity, but nobody saw it and no message followed.');
        }
        const pushed = new Set(told.flatMap(({ tag }) => tag ?? [])).size;
        if (owner.hasPush)
            check('alarmReaches', pushed === listedAt.length, `${listedAt.length} alarms, ${pushed} pushes.`);
    }

    return { lastCheck };
}
