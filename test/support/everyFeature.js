import { newNumber } from './numbers.js';
import { newKey, sosIdentity } from './sosClient.js';
import { episodeId } from '../../functions/shared/detectors.js';
import { userPath } from '../../functions/shared/paths.js';
import { DAY_MS, MINUTE_MS } from '../../functions/shared/time.js';

export const SAFETY_PIN = '7391';

const HOME = { lat: 6.5244, lng: 3.3792 };

/** A sync that acknowledges whatever the device is asked. */
export async function obey(device, state) {
    const { desired } = await device.sync({ state });
    return device.sync({ state, acks: desired.map(({ item, rev }) => ({ item, rev, ok: true })) });
}

export async function addLockWithGuest(owner, now) {
    const lock = await owner.addDevice({ kind: 'lock', name: 'Back door' });
    const guest = { deviceId: lock.id, name: 'Chidi', pin: '0482137', validFrom: now, validTo: now + DAY_MS };
    const { passwordId } = await owner.call('locks.createPin', guest);
    await obey(lock, { bolt: 'locked' });
    const entry = { boot: 1, seq: 1, at: now, method: 'guestPin', result: 'success', passwordId };
    await lock.sync({ state: { bolt: 'locked' }, events: [entry] });
    return lock;
}

export async function addDrivenTracker(owner, now) {
    const tracker = await owner.addDevice({ kind: 'tracker', name: 'Corolla', capabilities: ['engineControl'] });
    const fence = { ...HOME, id: newKey(), name: 'Home', radiusM: 500, onEnter: true, onExit: true };
    await owner.call('vehicles.saveGeofence', { deviceId: tracker.id, ...fence });
    const positions = [30, 30, 30, 0].map((speedKmh, index) => ({
        ...{ at: now - (3 - index) * MINUTE_MS, speedKmh },
        ...{ lat: HOME.lat + index * 0.004, lng: HOME.lng },
    }));
    await tracker.sync({ positions, state: { ignition: false } });
    return tracker;
}

async function addBridgeWithSensor(owner) {
    const bridge = await owner.addDevice({ kind: 'bridge', name: 'Hall bridge' });
    const door = {
        id: 'the-door',
        through: 'zigbee',
        kind: 'doorSensor',
        name: 'Door',
        model: 'D1',
        heartbeatSec: 3600,
    };
    await bridge.sync({ state: { links: { zigbee: true } }, found: [door] });
    await owner.call('bridges.addDevices', { deviceId: bridge.id, devices: [{ foundId: door.id, name: door.name }] });
    await owner.call('bridges.search', { deviceId: bridge.id, search: { through: 'zigbee' } });
    return bridge;
}

export async function cutEngine(owner, tracker) {
    await tracker.sync({ state: { ignition: false } });
    await owner.call('vehicles.commandEngine', { deviceId: tracker.id, action: 'cut' });
    await obey(tracker, { ignition: false });
}

export async function startSos(owner, now) {
    await owner.call('contacts.save', { id: newKey(), name: 'Ngozi', phone: newNumber() });
    const session = { ...sosIdentity(now), status: 'active' };
    await owner.sos('sos.report', { ...session, fixes: [{ ...HOME, at: now, accuracyM: 10 }] });
    return session;
}

async function runSosWithEvidence(owner, now, mediaStore) {
    const session = await startSos(owner, now);
    const photo = { id: newKey(), sessionId: session.id, type: 'photo', format: 'jpg', createdAt: now, uploaded: true };
    const { storagePath } = await owner.sos('sos.recordEvidence', photo);
    await mediaStore.put(storagePath, new Uint8Array([1, 2, 3]));
    await owner.sos('sos.end', { id: session.id, pin: SAFETY_PIN });
    return { shareToken: session.shareToken, storagePath, sessionPath: userPath(owner.uid, 'sosSessions', session.id) };
}

/** Leaves something of each feature on the account. */
export async function exerciseEveryFeature(owner, { now, mediaStore }) {
    await owner.call('notifications.registerPush', { pushToken: newKey() });
    await owner.call('account.setSafetyPin', { pin: SAFETY_PIN });
    await owner.call('phones.signOutOthers', { pin: SAFETY_PIN });

    const detector = await owner.addDevice({ kind: 'gasDetector', name: 'Kitchen gas' });
    for (const status of ['alarm', 'normal']) await detector.sync({ state: { status } });
    await owner.call('incidents.markSeen', { incidentId: episodeId(detector.id, 1), round: 1, dismissed: false });
    await owner.call('detectors.setSensitivity', { deviceId: detector.id, sensitivity: 'high' });

    const invitation = { homeId: owner.uid, name: 'Ngozi', phone: newNumber(), role: 'family' };
    await owner.call('homes.invite', { ...invitation, pin: SAFETY_PIN });

    const lock = await addLockWithGuest(owner, now());
    const expected = { days: [1], byMin: 960, windowMin: 360 };
    await owner.call('locks.saveKeyHolder', {
        deviceId: lock.id,
        method: 'card',
        credentialId: 1,
        name: 'Ada',
        expected,
    });
    const tracker = await addDrivenTracker(owner, now());
    const dashCam = await owner.addDevice({ kind: 'dashCam', name: 'Dash cam' });
    await owner.call('cameras.linkTracker', { deviceId: dashCam.id, trackerId: tracker.id });
    await owner.call('hardware.add', { hardware: 'smokeAlarm', name: 'Hall smoke' });

    const siren = await owner.addDevice({ kind: 'siren', name: 'Yard siren' });
    await owner.call('sensors.testSiren', { deviceId: siren.id });
    await owner.call('arming.allowFingerprint', { pin: SAFETY_PIN, fingerprintKey: newKey() });
    const schedule = [{ mode: 'night', days: [1], startMin: 1320, endMin: 1321 }];
    await owner.call('arming.saveSchedule', { homeId: owner.uid, schedule });
    for (const mode of ['away', 'off'])
        await owner.call('arming.setMode', { homeId: owner.uid, mode, pin: SAFETY_PIN });
    const bridge = await addBridgeWithSensor(owner);

    const sos = await runSosWithEvidence(owner, now(), mediaStore);
    return { ...sos, lock, tracker, devices: [detector, lock, tracker, dashCam, siren, bridge] };
}
