import { armingOf, ENTRY_MS, EXIT_MS, SIREN_MS } from '../../../functions/shared/arming.js';
import { homePath } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { pairDevice } from '../world/firmware.js';
import { addMember, SAFETY_PIN as pin } from '../world/owner.js';
import { pairSensor } from '../world/sensors.js';

const MEMBERS = { '+2348030000401': 'family', '+2348030000402': 'staff' };

/**
 * The home is armed throughout, and burglars come and go. Every trigger that the server hears of belongs to a break-in
 * that reaches every member, Away waits its 30 s first, and the sirens are asked to sound and then to stop.
 */
export async function breakIns(world) {
    const { dice, time, providers, events, owner, check, nowAndThen } = world;
    const people = [owner];
    for (const [phone, role] of Object.entries(MEMBERS)) people.push(await addMember(world, phone, role));
    const door = await pairSensor(world, { kind: 'doorSensor' });
    const hall = await pairSensor(world, { kind: 'motionSensor' });
    const siren = await pairDevice(world, {
        kind: 'siren',
        report: () => ({ state: { sounding: false } }),
        obey: () => ({ ok: true }),
    });
    siren.reportNow();

    const mode = dice.pick(['night', 'away']);
    await owner.call('arming.setMode', { homeId: owner.uid, mode });
    await time.sleep(2 * EXIT_MS);

    const [intrusions, incidents] = [new Map(), new Map()];
    let [arming, sirenAsked, lastSoundAskedAt] = [armingOf(), undefined, 0];

    // Tampering rings at once, which would hide a fault in the entry delay, so most seeds go without it.
    const types = ['opened', 'opened', 'motion', ...(dice.chance(0.3) ? ['tampered'] : [])];
    nowAndThen(dice.pick([40, 200, 450, 450]), () => {
        const type = dice.pick(types);
        const trigger = (type === 'opened' ? door : hall).sense(type);
        if (type !== 'motion' || mode === 'away') intrusions.set(trigger.id, { ...trigger, heardAt: null });
    });

    nowAndThen(dice.pick([200, 2000]), () => {
        const open = [...incidents.values()].find(({ status }) => status === 'active');
        if (open)
            dice.pick(people.slice(0, 2)).tap('arming.endBreakIn', { incidentId: open.id, falseAlarm: true, pin });
    });

    events.on('reply', (_reply, { body }) => {
        for (const { id } of body.triggers ?? []) if (intrusions.has(id)) intrusions.get(id).heardAt ??= time.now();
    });

    function onIncident(incident) {
        const waitMs = ({ type }) => (mode === 'away' && type !== 'tampered' ? ENTRY_MS : 0);
        const isOwed = [...intrusions.values()].some((one) => one.at + waitMs(one) <= time.now());
        check('breakInTrue', isOwed, 'It rang before any break-in was due to.');
        incidents.set(incident.id, incident);
    }

    events.on('write', (path, data) => {
        if (path.startsWith(userPath(owner.uid, 'incidents'))) onIncident(data);
        if (path === homePath({ ownerId: owner.uid, id: owner.uid })) arming = armingOf(data);
        if (path !== siren.path) return;
        sirenAsked = data.requests.siren;
        if (!sirenAsked?.value.sounding) return;
        lastSoundAskedAt = sirenAsked.askedAt;
        check('sirenFollows', sirenAsked.value.expiresAt <= time.now() + SIREN_MS, 'The siren was given too long.');
    });

    function checkReached({ id, startedAt, endedAt, people: listed }) {
        for (const { uid, phone } of people) {
            const { seenAt } = listed.find((person) => person.id === uid) ?? {};
            const pushes = providers.sent.filter(({ to, data }) => to === phone && data?.incidentId === id);
            const texts = providers.textsTo(phone).filter(({ at, body }) => at >= startedAt && /break-in/i.test(body));
            // One that somebody ended before a provider took its push is rightly never rung.
            const isRung =
                endedAt ||
                seenAt ||
                pushes.some(({ urgent }) => urgent) ||
                (uid === owner.uid && !owner.hasPush && texts.length > 0);
            check(
                'breakInRings',
                isRung && seenAt !== undefined,
                `${phone} was not rung for the break-in at ${startedAt}.`,
            );
        }
    }

    function lastCheck() {
        const all = [...incidents.values()];
        for (const { type, at } of [...intrusions.values()].filter(({ heardAt }) => heardAt)) {
            const isCovered = all.some(({ endedAt }) => !endedAt || endedAt + MINUTE_MS >= at);
            check('breakInRings', isCovered, `The server heard of "${type}" at ${at}, and raised nothing.`);
        }
        all.forEach(checkReached);
        const open = all.find(({ status }) => status === 'active');
        if (open)
            check(
                'sirenFollows',
                lastSoundAskedAt + MINUTE_MS >= open.startedAt,
                'The siren was never asked to sound.',
            );
        check('sirenFollows', !sirenAsked?.value.sounding, 'The siren was never asked to stop.');
    }

    return { isBusy: () => arming.entryDueAt || sirenAsked?.value.sounding, lastCheck };
}
