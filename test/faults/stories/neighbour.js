import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';

const WAIT_MS = 2 * MINUTE_MS;

async function watchDetector({ dice, time, providers, events, owner, check, nowAndThen }, { path, data: device }) {
    const contact = dice.pick(owner.contacts);
    const isItsText = ({ to, body }) => to !== owner.phone && body.includes(device.name);
    const texts = () => providers.textsTo(contact.phone).filter(isItsText);
    const episodes = [];
    let claims = 0;

    events.on('write', (_written, { title, deviceId }) => {
        if (title !== 'Neighbour texted' || deviceId !== device.id) return;
        check('neighbourTold', texts().length >= ++claims, 'The owner was told of a text that never went.');
    });

    events.on('write', (written, { detector }) => {
        if (written !== path) return;
        if (detector.episode > episodes.length) episodes.push({ since: detector.alarmSince, seenAt: Infinity });
        // Whoever sees the latest alarm has seen to those before it.
        if (detector.alarmSeenAt) for (const episode of episodes) episode.seenAt = Math.min(episode.seenAt, time.now());
    });

    events.on('sent', (text) => {
        if (!isItsText(text)) return;
        const isOwed = episodes.some(({ since, seenAt }) => Math.min(seenAt, text.at) - since >= WAIT_MS);
        check('neighbourSpared', isOwed, `The neighbour was texted, but no ${device.name} alarm went unseen so long.`);
        check('neighbourSpared', text.to === contact.phone, `${text.to} is not the neighbour of ${device.name}.`);
    });

    await owner.call('detectors.setNeighbour', { deviceId: device.id, contactId: contact.id });
    nowAndThen(dice.pick([120, 900]), () => {
        const seen = { deviceId: device.id, episode: episodes.length, dismissed: dice.chance(0.5) };
        if (seen.episode > 0) owner.tap('detectors.markSeen', seen);
    });

    /** Whether each alarm that nobody has seen has been texted. */
    return () => {
        const unseen = episodes.filter(({ seenAt }) => seenAt === Infinity);
        return unseen.map(({ since }) => texts().some(({ at }) => at >= since));
    };
}

/** Each detector has a neighbour, who is texted about an alarm that nobody sees in two minutes, and about no other. */
export async function neighbour(world) {
    const devices = await world.cloud.store.query(userPath(world.owner.uid, 'devices'));
    const watches = [];
    for (const device of devices) if (device.data.detector) watches.push(await watchDetector(world, device));
    const texted = () => watches.flatMap((watch) => watch());

    return {
        isBusy: () => texted().includes(false),
        lastCheck() {
            for (const told of texted()) world.check('neighbourTold', told, 'An unseen alarm was never texted.');
        },
    };
}
