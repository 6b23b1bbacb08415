import { lagosDayStart, MINUTE_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { pairDevice } from '../world/firmware.js';

const CHILDREN = ['Ada', 'Emeka', 'Tolu', 'Zainab'];

/**
 * Children are expected home within the next few minutes, and some come in. However late the lock's reports are, nobody
 * who came in on time is called absent. In the end, everybody who never came is.
 */
export async function arrivals(world) {
    const { dice, time, events, owner, check } = world;
    const [enteredAt, calledAbsent] = [new Map(), new Set()];
    let entries = [];

    const lock = await pairDevice(world, {
        kind: 'lock',
        report: () => ({ state: { bolt: 'locked' }, events: [...entries] }),
        delivered(report) {
            entries = entries.filter((entry) => !report.events.includes(entry));
        },
    });

    function enter(name) {
        enteredAt.set(name, time.now());
        const key = { method: 'fingerprint', credentialId: name };
        entries.push({ ...key, boot: 1, seq: enteredAt.size, at: time.now(), result: 'success' });
        lock.reportNow();
    }

    for (const name of CHILDREN) {
        const byMin = Math.floor((time.now() - lagosDayStart(time.now())) / MINUTE_MS) + dice.between(1, 3);
        const choices = { name, expected: { days: EVERY_DAY, byMin, windowMin: 60 } };
        await owner.call('locks.saveKeyHolder', {
            deviceId: lock.id,
            method: 'fingerprint',
            credentialId: name,
            ...choices,
        });
        if (dice.chance(0.7)) events.once('storm', () => time.after(dice.between(0, 3 * MINUTE_MS), () => enter(name)));
    }

    events.on('write', (path, { type, data }) => {
        if (!path.includes('/activity/') || type !== 'notCameIn') return;
        calledAbsent.add(data.name);
        check(
            'absenceTrue',
            !(enteredAt.get(data.name) <= data.deadline),
            `${data.name} was in, but is called absent.`,
        );
    });

    function lastCheck() {
        for (const name of CHILDREN) {
            check(
                'absenceTrue',
                enteredAt.has(name) || calledAbsent.has(name),
                `Nobody is told that ${name} never came.`,
            );
        }
    }

    lock.reportNow();
    return { lastCheck };
}
