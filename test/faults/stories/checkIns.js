import { userPath } from '../../../functions/shared/paths.js';
import { lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const GRACE_MS = 10 * MINUTE_MS;
const FEWEST_TRIES_IN_GRACE = 2;

/**
 * One check-in after another, confirmed early, at the last second, late or never. One that is missed reminds the
 * owner and texts every contact, and one that is confirmed in time texts nobody.
 */
export function checkIns({ dice, time, providers, cloud, events, owner, check, nowAndThen }) {
    const truths = new Map();
    // A text names its check-in only by the minute that it was due, so no two share one.
    const usedMinutes = new Set();
    const current = () => [...truths.values()].find(({ confirmedAt }) => !confirmedAt);
    const textsAbout = ({ dueAt }, phone) => {
        const naming = new RegExp(`${lagosClock(dueAt)} (safety )?check-in`);
        return providers.textsTo(phone).filter(({ body }) => naming.test(body));
    };

    function start() {
        let dueAt = Math.ceil(time.now() / MINUTE_MS) * MINUTE_MS;
        while (usedMinutes.has(lagosClock(dueAt))) dueAt += MINUTE_MS;
        usedMinutes.add(lagosClock(dueAt));
        owner.tap('sos.startCheckIn', { dueAt });
    }

    function planAnswer({ id, dueAt }) {
        const [earliestSec, latestSec] = dice.pick([
            [-600, -300],
            [-20, 20],
            [0, 120],
        ]);
        const answerAt = dueAt + GRACE_MS + dice.between(earliestSec * SECOND_MS, latestSec * SECOND_MS);
        const action = dice.chance(0.1) ? 'sos.putOffCheckIn' : 'sos.confirmCheckIn';
        if (dice.chance(0.9))
            time.after(answerAt - time.now(), () => owner.tap(action, { id, pin: dice.pick(owner.pins) }));
    }

    events.on('write', (path, checkIn) => {
        if (!path.startsWith(userPath(owner.uid, 'checkIns'))) return;
        if (!truths.has(path)) planAnswer(checkIn);
        truths.set(path, { ...checkIn });
    });
    events.on('delete', (path, _data, { body }) => {
        if (truths.has(path) && body?.action === 'sos.confirmCheckIn') truths.get(path).confirmedAt = time.now();
    });

    async function checkTexts(truth, phone) {
        const { id, dueAt, status, confirmedAt = Infinity } = truth;
        const texts = textsAbout(truth, phone);
        const tooEarly = texts.some(({ at }) => Math.min(at, confirmedAt) < dueAt + GRACE_MS);
        check('checkInQuiet', !tooEarly, `${phone} was texted about check-in ${id}, which was not overdue.`);

        if (confirmedAt === Infinity) {
            const link = texts.length > 0 && (await cloud.openLink(texts[0].body));
            check('checkInReaches', link?.status === 'missed', `${phone} has no link to missed check-in ${id}.`);
        } else if (status === 'missed') {
            // After a duress PIN, a warning goes in that text's place.
            const warned = providers
                .textsTo(phone)
                .some(({ at, body }) => at > confirmedAt && /do not call/.test(body));
            const overtaken = [...truths.values()].some((later) => later.status === 'missed' && later.dueAt > dueAt);
            const told = warned || overtaken || texts.some(({ body }) => body.includes('was confirmed'));
            check('checkInReaches', told, `${phone} never heard that missed check-in ${id} was confirmed.`);
        }
    }

    const tried = [];
    events.on('tried', (message) => message.channel === 'sms' && message.to === owner.phone && tried.push(message));

    /** A reminder that the gateway is still refusing when its check-in is confirmed is rightly dropped. */
    function checkReminder({ id, dueAt, confirmedAt }) {
        const isReminder = ({ body }) => body.includes(`due at ${lagosClock(dueAt)}`);
        const keptTrying = confirmedAt && tried.filter(isReminder).length >= FEWEST_TRIES_IN_GRACE;
        const reminded = providers.textsTo(owner.phone).some(isReminder) || keptTrying;
        check('checkInReaches', reminded, `The owner was never reminded of missed check-in ${id}.`);
    }

    nowAndThen(60, () => current() || start());
    return {
        isBusy: () => current() && time.now() < current().alertAt + 5 * MINUTE_MS,
        async lastCheck() {
            for (const truth of truths.values()) {
                if (truth.status === 'missed') checkReminder(truth);
                for (const { phone } of owner.contacts) await checkTexts(truth, phone);
            }
        },
    };
}
