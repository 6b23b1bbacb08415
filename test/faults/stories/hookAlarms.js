import { tellsOfRound } from './alarms.js';
import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { addOwnHardware } from '../world/ownHardware.js';

const SAME_ALARM_MS = MINUTE_MS;

/**
 * A smoke alarm that calls its secret address once for each event. Every alarm that the server answers reaches the
 * owner, and only a "clear" ends it.
 */
export async function hookAlarms(world) {
    const { dice, providers, events, owner, check } = world;
    const alarm = await addOwnHardware(world, { hardware: 'smokeAlarm' });
    const eventOf = ({ name, body }) => name === alarm.name && body.tail.slice(1);
    const answered = [];
    const standingSince = new WeakMap();
    let [shown, lastSeenAt, lastRound] = [{}, 0, { since: 0 }];

    events.on('write', (path, { deviceId, startedAt, roundAt, people }) => {
        if (!path.startsWith(userPath(owner.uid, 'incidents')) || deviceId !== alarm.id) return;
        lastSeenAt = Math.max(lastSeenAt, people[0].seenAt);
        if (roundAt > lastRound.since) lastRound = { since: roundAt, startedAt };
    });

    events.on('write', (path, { detector }, cause) => {
        if (path !== alarm.path) return;
        const raises = eventOf(cause) === 'alarm' && !standingSince.has(cause);
        if (raises) standingSince.set(cause, detector.alarmSince);
        const stands = raises || (shown.status === 'alarm' && eventOf(cause) !== 'clear');
        shown = detector;
        if (stands) check('alarmStands', shown.status === 'alarm', `An uncleared alarm shows as ${shown.status}.`);
    });

    events.on('reply', (_reply, cause) => {
        if (eventOf(cause) !== 'alarm') return;
        // A call within a minute of the start of a standing alarm is a repeat of it.
        const isRaised = cause.landedAt - (standingSince.get(cause) ?? shown.alarmSince) <= SAME_ALARM_MS;
        check('hookAlarmReaches', isRaised, 'A new alarm was taken for a repeat of an old one.');
        // An alarm that keeps returning may belong to a round that has been rung already.
        answered.push(lastRound);
    });

    function lastCheck() {
        const told = providers.sent.filter(({ to, body }) => to === owner.phone && /smoke alarm: /i.test(body));
        for (const round of answered) {
            const reached = lastSeenAt >= round.since || tellsOfRound(told.at(-1), round, owner);
            check(
                'hookAlarmReaches',
                reached,
                `Nobody saw the alarm that called at ${round.since}, and no message followed.`,
            );
        }
    }

    world.nowAndThen(dice.pick([30, 120]), () =>
        alarm.send({ tail: dice.pick(['/alarm', '/alarm', '/clear', '/test']) }).catch(() => {}),
    );
    return { lastCheck };
}
