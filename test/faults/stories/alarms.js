import { userPath } from '../../../functions/shared/paths.js';
import { pairDevice } from '../world/firmware.js';

const ABOUT_AN_ALARM = /gas alarm/i;
const STILL_ON = /Get everyone out|on and off/;

const placeOf = ({ boot, seq }) => boot * 1e6 + seq;

/** Every round is pushed. Texts are few, so the `last` serves for later rounds too, if it says that the alarm is on. */
export const tellsOfRound = (last, { since, startedAt }, { hasPush }) =>
    last?.at >= since || (!hasPush && last?.at >= startedAt && STILL_ON.test(last.body));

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
    const [rounds, incidents] = [[], new Map()];

    function onDetector({ detector: shown }, { name, body }) {
        if (showing) lastShownAt = time.now();
        showing = shown.status === 'alarm';
        if (name === 'gasDetector') {
            newestHeard[body.state.status] = Math.max(newestHeard[body.state.status], placeOf(body));
        }
        if (newestHeard.alarm > newestHeard.normal) {
            check('alarmStands', showing, `No "normal" has followed the alarm, yet it shows as ${shown.status}.`);
        }
    }

    function onIncident(incident) {
        const before = incidents.get(incident.id);
        incidents.set(incident.id, incident);
        if (incident.alarmCount !== before?.alarmCount) lastShownAt = time.now();
        if (incident.round !== before?.round) rounds.push({ since: incident.roundAt, startedAt: incident.startedAt });
        lastSeenAt = Math.max(lastSeenAt, incident.people[0].seenAt);
    }

    events.on('write', (path, data, cause) => {
        if (path === detector.path) onDetector(data, cause);
        if (path.startsWith(userPath(owner.uid, 'incidents')) && data.deviceId === detector.id) onIncident(data);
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

    const active = () => [...incidents.values()].filter((incident) => incident.status === 'active');

    function lastCheck() {
        const told = providers.sent.filter(({ to, body }) => to === owner.phone && ABOUT_AN_ALARM.test(body));
        for (const round of rounds) {
            const reached = lastSeenAt >= round.since || tellsOfRound(told.at(-1), round, owner);
            check('alarmReaches', reached, 'An alarm was raised, but nobody saw it and no message followed.');
        }
        const rungFor = active().filter(({ needsRound }) => !needsRound).length;
        check('alarmReaches', rungFor === Number(showing), `In alarm: ${showing}. Active incidents: ${rungFor}.`);
    }

    return { isBusy: () => !owner.hasLeft && active().some(({ needsRound }) => needsRound), lastCheck };
}
