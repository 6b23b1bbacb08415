import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';

const WAIT_MS = 2 * MINUTE_MS;

async function watchDetector({ dice, time, providers, events, owner, check, nowAndThen }, { data: device }, contact) {
    const isItsText = ({ to, body }) => to === contact.phone && body.includes(device.name);
    const texts = () => providers.textsTo(contact.phone).filter(isItsText);
    const [rounds, incidents] = [[], new Map()];
    const latest = () => [...incidents.values()].at(-1);
    let claims = 0;

    events.on('write', (_path, { type, deviceId }) => {
        if (type !== 'neighbourTexted' || deviceId !== device.id) return;
        check('neighbourTold', texts().length >= ++claims, 'The owner was told of a text that never went.');
    });

    events.on('write', (path, incident) => {
        if (!path.startsWith(userPath(owner.uid, 'incidents')) || incident.deviceId !== device.id) return;
        const { id, round, roundAt, startedAt, people } = incident;
        if (round !== incidents.get(id)?.round) rounds.push({ id, since: roundAt, startedAt, seenAt: Infinity });
        if (incident.ending === 'cleared' && !incidents.get(id).ending) {
            const clearMs = incident.endedAt - incident.clearedAt;
            check('allClearGiven', clearMs >= 5 * MINUTE_MS, `The all-clear came after only ${clearMs} ms.`);
        }
        incidents.set(id, incident);
        if (people.every(({ seenRound }) => seenRound < round)) return;
        for (const each of rounds) if (each.id === id) each.seenAt = Math.min(each.seenAt, time.now());
    });

    events.on('sent', (text) => {
        if (!isItsText(text)) return;
        const isOwed = rounds.some(({ since, seenAt }) => Math.min(seenAt, text.at) - since >= WAIT_MS);
        check('neighbourSpared', isOwed, `The neighbour was texted, but no ${device.name} alarm went unseen so long.`);
    });

    nowAndThen(dice.pick([120, 900]), () => {
        const { id: incidentId, round } = latest() ?? {};
        if (incidentId) owner.tap('incidents.markSeen', { incidentId, round, dismissed: dice.chance(0.5) });
    });

    /** Texts are few, so one serves for later rounds too, unless it told of a single alarm that had stopped. */
    function covers(text, { id, since, startedAt }) {
        if (!(text?.at >= startedAt)) return false;
        const returnedAt = rounds.filter((round) => round.id === id)[1]?.since;
        return text.at >= since || text.at >= returnedAt || text.body.includes('call 112');
    }

    const lastTextTo = (phone) =>
        providers
            .textsTo(phone)
            .findLast(({ body }) => new RegExp(`(alarm:|^(GAS|FIRE) .*) ${device.name}`).test(body));
    return {
        isSettling: () => latest()?.status === 'cleared',
        /** For each round of the latest incident that nobody has seen, whether the neighbour's last text covers it. */
        texted: () =>
            rounds
                .filter(({ id, seenAt }) => id === latest().id && seenAt === Infinity)
                .map((round) => covers(texts().at(-1), round)),
        /** The last text to each person, once it is all over. */
        lastTexts: () =>
            latest()?.status === 'ended' ? [owner, contact].flatMap(({ phone }) => lastTextTo(phone) ?? []) : [],
    };
}

/**
 * The home has a neighbour, who is texted about an alarm that nobody sees in two minutes, and about no other.
 * Everybody who was texted gets the all-clear.
 */
export async function neighbour(world) {
    const devices = await world.cloud.store.query(userPath(world.owner.uid, 'devices'));
    const contact = { id: world.dice.id(), name: 'Neighbour', phone: '+2348030000200' };
    await world.owner.call('homes.saveNeighbour', { ...contact, homeId: world.owner.uid });
    const watches = [];
    for (const device of devices) if (device.data.detector) watches.push(await watchDetector(world, device, contact));
    const texted = () => watches.flatMap((watch) => watch.texted());

    return {
        isBusy: () => !world.owner.hasLeft && (texted().includes(false) || watches.some((watch) => watch.isSettling())),
        lastCheck() {
            for (const told of texted()) world.check('neighbourTold', told, 'An unseen alarm was never texted.');
            for (const { to, body } of watches.flatMap((watch) => watch.lastTexts())) {
                world.check(
                    'allClearGiven',
                    /Earlier|is over/.test(body),
                    `The alarm is over, but ${to} last read: ${body}`,
                );
            }
        },
    };
}
