import { homePath } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { SAFETY_PIN, signInPerson } from '../world/owner.js';

const PHONES = ['+2348030000301', '+2348030000302'];
const ABOUT_A_DEVICE = /Detector|Alarm/;

/**
 * Two people are invited, join, leave and are removed. Every alarm that is raised while somebody belongs to the home
 * reaches them, and somebody who does not belong to it is told nothing of its devices and can do nothing in it.
 */
export async function members(world) {
    const { dice, time, providers, cloud, events, owner, check, nowAndThen } = world;
    const homeId = owner.uid;
    const people = [];
    for (const phone of PHONES) {
        const person = await signInPerson(world, phone);
        await person.call('account.setSafetyPin', { pin: SAFETY_PIN });
        await person.call('notifications.registerPush', { pushToken: dice.id() });
        people.push({ ...person, joinedAt: null, leftAt: 0, seenAt: 0 });
    }
    const belongedSince = ({ joinedAt, leftAt }, at) => joinedAt !== null || leftAt >= at;
    const rounds = new Map();
    let [newestRoundAt, latest] = [0];

    function onHome(home) {
        for (const person of people) {
            const belongs = home.people.some(({ id }) => id === person.uid);
            if (!belongs && person.joinedAt) person.leftAt = time.now();
            person.joinedAt = belongs ? (person.joinedAt ?? time.now()) : null;
        }
    }

    function onIncident(incident) {
        latest = incident;
        rounds.set(`${incident.id}:${incident.round}`, { at: incident.roundAt, name: incident.device.name });
        const isNewRound = incident.roundAt > newestRoundAt;
        newestRoundAt = Math.max(newestRoundAt, incident.roundAt);
        for (const person of people) {
            if (isNewRound && person.joinedAt && person.joinedAt < incident.roundAt) {
                const wasRung = incident.people.find(({ id }) => id === person.uid)?.rungAt === incident.roundAt;
                check('memberReached', wasRung, `${person.phone} was not rung with the others.`);
            }
            person.seenAt = Math.max(person.seenAt, incident.people.find(({ id }) => id === person.uid)?.seenAt ?? 0);
        }
    }

    events.on('write', (path, data) => {
        if (path === homePath({ ownerId: owner.uid, id: homeId })) onHome(data);
        if (path.startsWith(userPath(owner.uid, 'incidents'))) onIncident(data);
        if (path.startsWith('invitations/')) people.find(({ phone }) => phone === data.phone).invitationId = data.id;
    });

    events.on('sent', ({ to, body, invokedAt }) => {
        const person = ABOUT_A_DEVICE.test(body) && people.find(({ phone }) => phone === to);
        if (person) check('outsiderShutOut', belongedSince(person, invokedAt), `${to} is no member, and read: ${body}`);
    });
    events.on('reply', (_result, { name, body, landedAt }) => {
        const person = body.action === 'incidents.markSeen' && people.find(({ phone }) => phone === name);
        if (person)
            check('outsiderShutOut', belongedSince(person, landedAt), `${name} is no member, and answered an alarm.`);
    });

    const invite = (call, { phone }) =>
        call('homes.invite', { homeId, phone, name: 'Member', role: dice.pick(['family', 'staff']), pin: SAFETY_PIN });

    async function comeOrGo(person) {
        if (person.joinedAt) {
            return dice.chance(0.5)
                ? person.tap('homes.leave', { homeId })
                : owner.tap('homes.removeMember', { homeId, memberId: person.uid });
        }
        await invite(owner.tap, person);
        if (person.invitationId) await person.tap('homes.accept', { invitationId: person.invitationId });
    }

    await invite(owner.call, people[0]);
    await people[0].call('homes.accept', { invitationId: people[0].invitationId });
    for (const person of people) {
        nowAndThen(dice.pick([100, 500]), () => comeOrGo(person));
        nowAndThen(
            300,
            () =>
                latest &&
                person.tap('incidents.markSeen', { incidentId: latest.id, round: latest.round, dismissed: true }),
        );
    }

    function checkReached({ phone, joinedAt, seenAt }) {
        for (const { at, name } of [...rounds.values()].filter((round) => round.at > joinedAt)) {
            const told = providers.sent.some(
                (sent) => sent.to === phone && sent.at >= at && sent.body.includes(`alarm: ${name}`),
            );
            check('memberReached', told || seenAt >= at, `${phone} never heard of the ${name} alarm at ${at}.`);
        }
    }

    async function lastCheck() {
        for (const person of people) {
            if (person.joinedAt) checkReached(person);
            const [{ data: profile }] = await cloud.store.read([userPath(person.uid)]);
            const agrees = Boolean(profile.memberships?.[homeId]) === Boolean(person.joinedAt);
            check('outsiderShutOut', agrees, `The rules and the home disagree on whether ${person.phone} is a member.`);
        }
    }

    return { lastCheck };
}
