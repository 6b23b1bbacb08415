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
    const answeredAt = [];
    const standingSince = new WeakMap();
    let [shown, lastSeenAt, lastRoundAt] = [{}, 0, 0];

    events.on('write', (path, { deviceId, startedAt, roundAt, people }) => {
        if (!path.startsWith(userPath(owner.uid, 'incidents')) || deviceId !== alarm.id) return;
        lastSeenAt = Math.max(lastSeenAt, people[0].seenAt);
        lastRoundAt = Math.max(lastRoundAt, owner.hasPush ? roundAt : startedAt);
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
        answeredAt.push(lastRoundAt);
    });

    function lastCheck() {
        const told = providers.sent.filter(({ to, body }) => to === owner.phone && /Smoke alarm: /.test(body));
        for (const since of answeredAt) {
            const reached = lastSeenAt >= since || told.some(({ at }) => at >= since);
            check(
                'hookAlarmReaches',
                reached,
                `Nobody saw the alarm that called at ${since}, and no message followed.`,
            );
        }
    }

    world.nowAndThen(dice.pick([30, 120]), () =>
        alarm.send({ tail: dice.pick(['/alarm', '/alarm', '/clear', '/test']) }).catch(() => {}),
    );
    return { lastCheck };
}
