import { randomUUID } from 'node:crypto';

import { newNumber } from './numbers.js';
import { transact } from '../../functions/services/transact.js';
import { describeEntry } from '../../functions/shared/events/index.js';
import { userPath } from '../../functions/shared/paths.js';

export const HOUSEHOLD_PIN = '2580';

/** An account's Activity, oldest first, each entry with the words that the app would give it. */
export async function activityOf(world, uid, deviceId) {
    const entries = await world.list(userPath(uid, 'activity'), { orderBy: ['at'] });
    return entries
        .filter((entry) => !deviceId || entry.deviceId === deviceId)
        .map((entry) => ({ ...entry, ...describeEntry(entry) }));
}

/** A new owner on the test server `world`, with a phone that takes push, and all that they have been told. */
export async function newHousehold(world, registration = { pushToken: randomUUID() }) {
    const owner = await world.signIn();
    await owner.call('notifications.registerPush', registration);

    async function addDevice({ channels, ...traits } = {}) {
        const device = await owner.addDevice({ kind: 'gasDetector', heartbeatSec: 86400, ...traits });
        if (channels)
            await transact(world.server, async (tx) =>
                tx.set(device.path, { ...(await tx.get(device.path)), channels }),
            );
        const incident = async () =>
            world.read(userPath(owner.uid, 'incidents', (await device.read()).detector.incidentId));
        async function see({ dismissed = false, by = owner } = {}) {
            const { id: incidentId, round } = await incident();
            await by.call('incidents.markSeen', { incidentId, round, dismissed });
        }
        return {
            ...device,
            incident,
            see,
            report: (status, order) => device.sync({ ...order, state: { status } }),
            detector: async () => (await device.read()).detector,
        };
    }

    let hasPin = false;
    async function setPin() {
        if (!hasPin) await owner.call('account.setSafetyPin', { pin: HOUSEHOLD_PIN });
        hasPin = true;
    }

    /** Invites a new person, who has a safety PIN and can then `accept`. */
    async function invite(role, { name = 'Ngozi', homeId = owner.uid } = {}) {
        const [person] = await Promise.all([newHousehold(world), setPin()]);
        const { phone } = person;
        await Promise.all([
            person.setPin(),
            owner.call('homes.invite', { homeId, name, phone, role, pin: HOUSEHOLD_PIN }),
        ]);
        const [{ id: invitationId }] = await world.list('invitations', { where: [['phone', '==', phone]] });
        return { ...person, invitationId, accept: () => person.call('homes.accept', { invitationId }) };
    }

    /** A new member. What was sent about their joining is taken out, so that a test sees only what it caused. */
    async function addMember(role, options) {
        const member = await invite(role, options);
        await member.accept();
        const isAboutJoining = ({ to, data }) =>
            to === member.phone || (to === owner.phone && data?.type === 'memberJoined');
        for (const { sent } of [world.sms, world.push])
            sent.splice(0, Infinity, ...sent.filter((one) => !isAboutJoining(one)));
        return member;
    }

    async function addNeighbour(fields) {
        const neighbour = { homeId: owner.uid, id: randomUUID(), name: 'Ada', phone: newNumber(), ...fields };
        await owner.call('homes.saveNeighbour', neighbour);
        return { ...neighbour, texts: () => world.sms.to(neighbour.phone).map(({ body }) => body) };
    }

    return {
        ...owner,
        ...{ setPin, invite, addMember, addNeighbour },
        addDevice,
        pushes: () => world.push.to(owner.phone),
        texts: () => world.sms.to(owner.phone).map(({ body }) => body),
        activity: () => activityOf(world, owner.uid),
        incidents: () => world.list(userPath(owner.uid, 'incidents'), { orderBy: ['startedAt'] }),
    };
}

/** A household with one `gas` detector, and `act(action, input)` to call one of the detectors' actions on it. */
export async function homeWithDetector(world, traits, registration) {
    const home = await newHousehold(world, registration);
    const gas = await home.addDevice({ name: 'Cooker', place: 'Kitchen', ...traits });
    const act = (action, input) => home.call(`detectors.${action}`, { deviceId: gas.id, ...input });
    return { home, gas, act };
}
