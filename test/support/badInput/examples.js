/**
 * One valid input for each action and device route. A new action fails `npm test -- server badInput` until it has one.
 * Those tests send it, and then the same with one field spoiled or with another owner's id. Each must be carried out,
 * or refused with a reason and nothing changed. `MAIGADI_RUNS_TIMES=10` gives ten times the cases.
 */
import { MOCK_TRACKER } from '../../../dev/hardware/mockTraccar.js';
import { savePhone } from '../../../functions/features/phones/records.js';
import { vaultPath } from '../../../functions/services/privatePaths.js';
import { transact } from '../../../functions/services/transact.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { OWN_HARDWARE } from '../../../functions/shared/hardware.js';
import { homePath } from '../../../functions/shared/homes.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { fenceAt, HOME } from '../drives.js';
import { newHousehold } from '../household.js';
import { newNumber } from '../numbers.js';
import { addOwn } from '../ownHardware.js';
import { addContacts, newKey, sosIdentity } from '../sosClient.js';

const pin = '2580';
const details = { name: 'Gate', place: 'Lekki' };

const finger = { method: 'fingerprint', credentialId: '3' };
const weekly = { days: [1, 2, 3, 4, 5, 6, 7], startMin: 420, endMin: 1020 };
const guestPin = (digits, now) => ({ name: 'Chidi', pin: digits, validFrom: now, validTo: now + DAY_MS });

const foundSensor = {
    ...{ id: 'matter:contact:1-1', through: 'matter', kind: 'doorSensor', name: 'Door', model: 'P2' },
    ...{ capabilities: [], heartbeatSec: 3600 },
};

/** A report with the fields of every kind of device. Each kind ignores those of the others. */
export const fullReport = (now) => ({
    ...{ boot: 2, seq: 1, waitSec: 0, unlockRequest: { boot: 2, seq: 1 } },
    ...{ found: [foundSensor], cursor: 'start', heardAgoMs: 0, silent: false, logUnbrokenMs: 1000 },
    timedPins: [{ id: 'a-guest-pin', removeAt: now, missing: false }],
    state: {
        ...{ links: { matter: true }, search: { id: 'a-search', status: 'failed', reason: 'notFound' } },
        ...{ batteryPct: 80, status: 'normal', sensitivity: 'med', testing: false, bolt: 'locked' },
        ...{ ignition: true, externalPower: true, engineCut: false, usedPins: ['a-guest-pin'], householdKeys: 4 },
        ...{ open: true, sounding: false, tampered: false },
        camera: { keyId: 'none', localUrl: 'http://127.0.0.1', motionSensitivity: 'low', powerSave: false },
    },
    acks: [{ item: 'sensitivity', rev: 1, ok: false, reason: 'fault' }],
    events: [
        {
            boot: 2,
            seq: 1,
            at: now,
            method: 'guestPin',
            result: 'fail',
            passwordId: 'a-guest-pin',
            credentialId: '3',
            reason: 'used',
        },
    ],
    triggers: [{ id: '9f2c41d7', type: 'tampered', ageMs: 40, at: now }],
    cameraEvents: [{ id: 'an-event', type: 'motion', ageMs: 20, at: now }],
    positions: [{ ...HOME, at: now, speedKmh: 42, heading: 80, valid: true }],
});

/** A new owner on the test server `world`, with one of everything that an action can name. */
export async function furnishHome(world) {
    const [owner, now] = [await world.signIn(), world.now()];
    const devices = {};
    for (const kind of Object.keys(DEVICE_KINDS)) {
        const device = await owner.addDevice({ kind, capabilities: ['battery', 'engineControl', 'weeklyPins'] });
        devices[kind] = { ...device, deviceId: device.id };
    }
    for (const name of Object.keys(OWN_HARDWARE)) devices[name] = await addOwn(owner, name, world);
    const on = (name, fields) => ({ deviceId: devices[name].deviceId, ...fields });

    const [contact] = await addContacts(owner, 1);
    await owner.call('account.setSafetyPin', { pin });
    await owner.call('notifications.registerPush', { pushToken: newKey() });
    await owner.call('detectors.setSensitivity', on('gasDetector', { sensitivity: 'high' }));
    const guest = on('lock', await owner.call('locks.createPin', on('lock', guestPin('0482137', now))));
    const session = sosIdentity(now);
    for (const status of ['active', 'ended']) await owner.sos('sos.report', { ...session, status });
    return { world, owner, now, devices, on, contact, guest, session };
}

const waitingDevice = async ({ world }) => ({ pairingCode: (await world.announce({ kind: 'lock' })).pairingCode });
const checkIn = ({ now }) => ({ dueAt: now + HOUR_MS, note: 'On the Ibadan road' });
const runningCheckIn = async (home) => ({ ...(await home.owner.call('sos.startCheckIn', checkIn(home))), pin });

const homeDetails = { name: 'Lekki', address: '4 Admiralty Way', contact: { name: 'Musa', phone: '+2348030000009' } };
const inHome = ({ owner }, fields) => ({ homeId: owner.uid, ...fields });
const secondHome = ({ owner }) => owner.call('homes.add', homeDetails);

/** Has `host` invite `guest` to their first home, and gives the input that answers it. */
export async function invitationFrom(world, host, { phone }, role = 'family') {
    await host.call('homes.invite', { homeId: host.uid, name: 'Ngozi', phone, role, pin });
    const invitations = await world.list('invitations', { where: [['phone', '==', phone]] });
    return { invitationId: invitations.find(({ ownerId }) => ownerId === host.uid).id };
}

export async function personWithPin(world) {
    const person = await world.signIn();
    await person.call('account.setSafetyPin', { pin });
    return person;
}

const invitationToOwner = async ({ world, owner }) => invitationFrom(world, await personWithPin(world), owner);

async function newMember(home) {
    const member = await personWithPin(home.world);
    await member.call('homes.accept', await invitationFrom(home.world, home.owner, member));
    return inHome(home, { memberId: member.uid });
}

async function shortAlarm({ devices: { gasDetector } }) {
    for (const status of ['alarm', 'normal']) await gasDetector.sync({ state: { status } });
    return (await gasDetector.read()).detector.incidentId;
}

async function bridgeWithSensor({ on, devices }) {
    await devices.bridge.sync({ state: { links: { matter: true } }, found: [foundSensor] });
    return on('bridge');
}

/** Each is given a furnished home. */
export const ACTION_EXAMPLES = {
    'account.checkDate': () => ({}),
    'account.delete': ({ guest }) => ({ pin, accepted: [guest.deviceId] }),
    'account.setDuressPin': () => ({ pin, duressPin: '7391' }),
    'account.setEndsByPinOnly': () => ({ pin, endsByPinOnly: true }),
    'account.setSafetyPin': () => ({ pin: '7391', oldPin: pin }),
    'account.signOut': () => ({}),
    'arming.allowFingerprint': () => ({ pin, fingerprintKey: newKey() }),
    async 'arming.endBreakIn'(home) {
        const { world, owner, devices } = home;
        await owner.call('arming.setMode', inHome(home, { mode: 'night' }));
        await devices.motionSensor.sync({ triggers: [{ id: newKey(), type: 'tampered', ageMs: 0 }] });
        const { arming } = await world.read(homePath({ ownerId: owner.uid, id: owner.uid }));
        return { incidentId: arming.breakInId, falseAlarm: true, turnOff: true, pin };
    },
    'arming.saveSchedule': (home) => inHome(home, { schedule: [{ ...weekly, mode: 'away' }], pin }),
    'arming.setChoice': ({ on }) => on('doorSensor', { armedFrom: 'away', wayIn: false, pin }),
    'arming.setMode': (home) => inHome(home, { mode: 'away', pin, fingerprintKey: newKey() }),
    'bridges.addDevices': async (home) => ({
        ...(await bridgeWithSensor(home)),
        devices: [{ foundId: foundSensor.id, ...details }],
    }),
    async 'bridges.moveCamera'({ world, owner, devices, on }) {
        const path = devicePath({ ownerId: owner.uid, id: devices.camera.id });
        await world.server.store.commit([
            { path, data: { ...(await world.read(path)), recorder: { stream: 'gate' } } },
        ]);
        const found = { ...foundSensor, id: 'camera:camera:1', through: 'camera', kind: 'camera' };
        await devices.bridge.sync({ state: { links: { camera: true } }, found: [found] });
        return on('camera', { bridgeId: devices.bridge.id, foundId: found.id });
    },
    'bridges.search': async (home) => ({
        ...(await bridgeWithSensor(home)),
        search: { through: 'matter', code: '3497-011-2332' },
    }),
    'cameras.configure': ({ on }) => on('camera', { motionSensitivity: 'low', powerSave: true }),
    'cameras.linkTracker': ({ on, devices }) => on('dashCam', { trackerId: devices.tracker.id }),
    async 'cameras.open'({ on, devices }) {
        const report = (keyId) => devices.camera.sync({ state: { camera: { keyId, localUrl: 'http://127.0.0.1' } } });
        await report((await report(null)).desired[0].value.id);
        return on('camera', { challenge: 'a-challenge' });
    },
    'cameras.setMotionAlerts': ({ on }) => on('camera', { motionAlerts: 'always' }),
    'cameras.setRelay': ({ on }) => on('camera', { on: false }),
    'contacts.drill': () => ({}),
    'contacts.remove': ({ contact }) => ({ id: contact.id }),
    'contacts.save': ({ contact }) => ({ ...contact, phone: newNumber() }),
    'detectors.setSensitivity': ({ on }) => on('gasDetector', { sensitivity: 'low' }),
    'detectors.test': ({ on }) => on('smokeDetector'),
    'devices.claim': async (home) => inHome(home, { ...(await waitingDevice(home)), ...details }),
    'devices.lookUp': async (home) => ({ ...(await waitingDevice(home)), since: home.now }),
    'devices.remove': ({ on }) => on('lock', { anyway: true }),
    'hardware.add': (home) => inHome(home, { ...details, hardware: 'wiredTracker', uniqueId: MOCK_TRACKER.uniqueId }),
    'hardware.linkTraccar': ({ on }) => on('wiredTracker', { url: 'https://gps.example.com', token: 'a-token' }),
    'hardware.replaceAddress': ({ on }) => on('sparePhone'),
    'hardware.unlinkTraccar': ({ on }) => on('wiredTracker'),
    'homes.accept': invitationToOwner,
    'homes.add': () => homeDetails,
    'homes.adopt': () => ({}),
    'homes.askToJoin': async ({ world }) => ({
        pairingCode: (await (await newHousehold(world)).addDevice()).pairingCode,
    }),
    'homes.cancelInvitation': (home) => inHome(home, { phone: newNumber() }),
    'homes.decline': invitationToOwner,
    'homes.invite': (home) => inHome(home, { name: 'Ngozi', phone: newNumber(), role: 'family', pin }),
    'homes.leave': async (home) => ({
        ...(await home.owner.call('homes.accept', await invitationToOwner(home))),
        revokePins: true,
    }),
    'homes.listGuestPins': newMember,
    'homes.moveDevice': async (home) => home.on('lock', await secondHome(home)),
    'homes.remove': secondHome,
    'homes.removeMember': async (home) => ({ ...(await newMember(home)), revokePins: true }),
    'homes.removeNeighbour': (home) => inHome(home, { id: 'a-neighbour' }),
    'homes.save': (home) => inHome(home, homeDetails),
    'homes.saveNeighbour': (home) =>
        inHome(home, { id: 'a-neighbour', name: 'Musa', phone: newNumber(), language: 'ha', textAtOnce: true }),
    'homes.setChannel': ({ on }) => on('lock', { channel: 'sms', on: true }),
    'homes.setRole': async (home) => ({ ...(await newMember(home)), role: 'staff', pin }),
    'homes.shareDevice': ({ on }) => on('camera', { shownTo: 'owner' }),
    'incidents.markChecked': async (home) => ({ incidentId: await shortAlarm(home), since: home.now }),
    'incidents.markSeen': async (home) => ({ incidentId: await shortAlarm(home), round: 1, dismissed: true }),
    'incidents.setGoing': async (home) => ({ incidentId: await shortAlarm(home), going: true }),
    async 'locks.assignKey'({ owner, on }) {
        const { holderId } = await owner.call('locks.saveKeyHolder', on('lock', { ...finger, name: 'Ada' }));
        return on('videoLock', { ...finger, holderId });
    },
    'locks.createPin': ({ on, now }) =>
        on('lock', { ...guestPin('9153062', now), weekly, digitsId: 'known-only-to-a-phone' }),
    'locks.dismissNotice': ({ on }) => on('lock', { notice: 'keysUnchecked' }),
    'locks.extendPin': ({ guest, now }) => ({ ...guest, validTo: now + 2 * DAY_MS }),
    'locks.freezePin': ({ guest }) => guest,
    'locks.freezePins': ({ on, guest }) => on('lock', { passwordIds: [guest.passwordId] }),
    'locks.renamePin': ({ guest }) => ({ ...guest, name: 'Ngozi' }),
    'locks.retryPin': ({ guest }) => guest,
    'locks.revokeAllPins': ({ on }) => on('lock'),
    'locks.revokePin': ({ guest }) => guest,
    'locks.saveKeyHolder': ({ on }) =>
        on('lock', { ...finger, name: 'Ada', tellsArrival: true, expected: { days: [1], byMin: 960, windowMin: 360 } }),
    'locks.unfreezePin': ({ guest }) => guest,
    'locks.unfreezePins': ({ on, guest }) => on('lock', { passwordIds: [guest.passwordId] }),
    'notifications.markRead': ({ now }) => ({ upTo: now }),
    'notifications.registerPush': () => ({ pushToken: 'a-push-token', allowed: true }),
    'notifications.testPush': () => ({}),
    'phones.askPinReset': () => ({}),
    'phones.finishPinReset': ({ world, owner, now }) =>
        transact(world.server, async (tx) => {
            await tx.get(vaultPath(owner.uid));
            savePhone(tx, owner.uid, owner.phoneId, { pinResetAt: now });
            return { pin: '7391' };
        }),
    'phones.signOut': ({ world, owner, now }) =>
        transact(world.server, async (tx) => {
            const phoneId = newKey();
            await tx.get(vaultPath(owner.uid));
            savePhone(tx, owner.uid, phoneId, { name: 'Spare', signedInAt: now, trusted: true, pinResetAt: null });
            return { phoneId, pin, evenDuringSos: true };
        }),
    'phones.signOutOthers': () => ({ pin }),
    'sensors.testSiren': ({ on }) => on('siren'),
    'sos.confirmCheckIn': runningCheckIn,
    'sos.confirmPin': () => ({ pin }),
    'sos.delete': ({ session }) => ({ id: session.id, pin }),
    'sos.end': ({ session }) => ({ id: session.id, pin }),
    'sos.putOffCheckIn': runningCheckIn,
    'sos.recordEvidence': ({ session, now }) => ({
        ...{ id: newKey(), sessionId: session.id, type: 'audio', format: 'm4a' },
        ...{ createdAt: now, durationSec: 30, uploaded: true },
    }),
    'sos.report': ({ now }) => ({
        ...{ ...sosIdentity(now), status: 'active', sentAt: now, endedAt: null, seal: null, batteryPct: 64 },
        fixes: [{ ...HOME, at: now, accuracyM: 10 }],
    }),
    'sos.setBeacon': ({ on }) => on('tracker', { shown: true }),
    'sos.startCheckIn': checkIn,
    'sos.stopLink': ({ session }) => ({ id: session.id, pin }),
    'vehicles.arm': ({ on }) => on('tracker', {}),
    'vehicles.clearPowerWarning': ({ on }) => on('tracker', {}),
    'vehicles.commandEngine': ({ on }) => on('tracker', { action: 'cut' }),
    'vehicles.deleteGeofence': ({ on }) => on('tracker', { id: 'a-geofence' }),
    'vehicles.disarm': ({ on }) => on('tracker', { pin }),
    'vehicles.endPanic': ({ on }) => on('tracker', { pin }),
    'vehicles.reportStolen': ({ on }) =>
        on('tracker', {
            plate: 'LND 482 KJ',
            make: 'Corolla',
            colour: 'Silver',
            phone: '+2348030000009',
            takenHoursAgo: 1,
        }),
    'vehicles.seePowerWarning': ({ on }) => on('tracker', {}),
    'vehicles.stopStolenLink': ({ on }) => on('tracker', { pin }),
    'vehicles.saveGeofence': ({ on }) => on('tracker', fenceAt(HOME, { id: 'a-geofence' })),
    'vehicles.setDrivingAlerts': ({ on }) =>
        on('tracker', { onSpeed: true, speedLimitKmh: 80, onHours: true, from: '06:00', to: '21:00' }),
};

const TRACCAR_ANSWERS = {
    '/api/server': { version: '6.7' },
    '/api/devices': [MOCK_TRACKER],
    '/api/commands/types': [{ type: 'engineStop' }, { type: 'engineResume' }],
};

/** An `outbound` that answers as Traccar does and opens no connection, whatever address it is given. */
export const cannedTraccar = async (url) => ({
    status: 200,
    text: JSON.stringify(TRACCAR_ANSWERS[new URL(url).pathname]),
});
