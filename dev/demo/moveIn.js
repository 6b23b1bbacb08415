/** How the demo's household was set up, a week ago: its people, devices, places and keys. */
import { DEMO } from './account.js';
import { newSecret } from '../../bridge/protocol/SyncClient.js';
import { NO_DRIVING_ALERTS } from '../../functions/shared/driving.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS } from '../../functions/shared/time.js';
import { MONDAY_TO_FRIDAY } from '../../functions/shared/weeklyHours.js';
import { SIMULATORS } from '../devices/simulators.js';
import { LAGOS_HOME } from '../drives/lagosDrive.js';
import { MARKET, SCHOOL_RUN_PLACES } from '../drives/schoolRun.js';
import { URLS } from '../thisCopy.js';

/** The number under which each person's finger is enrolled, on both locks. */
export const FINGERS = { Amina: 1, Emeka: 2, Zara: 3 };

export const HOUSE_HELP = {
    name: 'Blessing (house help)',
    pin: '4817362',
    weekly: { days: [...MONDAY_TO_FRIDAY, 6], startMin: 7 * 60, endMin: 17 * 60 },
};

export const DRIVER = {
    name: 'Musa (driver)',
    pin: '593047',
    weekly: { days: MONDAY_TO_FRIDAY, startMin: 6 * 60 + 30, endMin: 18 * 60 },
};

async function plugIn({ past, amina }, { place, ...options }) {
    const secret = newSecret();
    const device = new SIMULATORS[options.kind]({ ...options, secret, serverUrl: URLS.functions });
    device.internet = false;
    await device.plugIn({ installed: true });
    await past.announce(device, secret);
    const { pairingCode, name } = device;
    ({ deviceId: device.id } = await amina('devices.claim', { pairingCode, name, place }));
    await past.sync(device);
    return device;
}

async function inviteSpouse({ past, amina, emeka, homeId }) {
    const { phone, displayName: name } = DEMO.spouse;
    await emeka('contacts.save', { id: 'demo-contact-wife', name: DEMO.displayName, phone: DEMO.phone });
    await emeka('account.setSafetyPin', { pin: DEMO.safetyPin });
    await amina('homes.invite', { homeId, phone, name, role: 'family', pin: DEMO.safetyPin });
    const [invitation] = await past.list('invitations');
    await emeka('homes.accept', { invitationId: invitation.id });
}

async function setUpCar({ past, amina, devices: { tracker, dashCam } }) {
    const deviceId = tracker.id;
    await past.sync(tracker, { positions: [{ ...LAGOS_HOME, at: past.now }] });
    await amina('cameras.linkTracker', { deviceId: dashCam.id, trackerId: deviceId });
    await amina('homes.shareDevice', { deviceId, shownTo: 'family' });
    for (const place of [...SCHOOL_RUN_PLACES, MARKET]) {
        const alerts = { onEnter: place.name === 'School', onExit: false };
        await amina('vehicles.saveGeofence', { deviceId, id: `demo-place-${place.name}`, ...place, ...alerts });
    }
    await amina('vehicles.setDrivingAlerts', { deviceId, ...NO_DRIVING_ALERTS, onSpeed: true });
}

async function handOutKeys({ past, amina, devices: { videoLock, lock } }) {
    for (const [name, number] of Object.entries(FINGERS)) {
        const finger = { method: 'fingerprint', credentialId: `1-${number}` };
        const holder = { deviceId: videoLock.id, ...finger, name, tellsArrival: name === 'Zara' };
        const { holderId } = await amina('locks.saveKeyHolder', holder);
        await amina('locks.assignKey', { deviceId: lock.id, ...finger, holderId });
    }
    const eveningIn = (days) => lagosDayStart(past.now) + days * DAY_MS + 18 * HOUR_MS;
    const thisTerm = { validFrom: past.now, validTo: eveningIn(90) };
    const nextWeek = { validFrom: eveningIn(10), validTo: eveningIn(17) };
    await amina('locks.createPin', { deviceId: videoLock.id, name: 'Mama Nkechi', pin: '9052718', ...nextWeek });
    await past.passTo(past.now + MINUTE_MS);
    await amina('locks.createPin', { deviceId: videoLock.id, ...HOUSE_HELP, ...thisTerm });
    await amina('locks.createPin', { deviceId: lock.id, ...DRIVER, ...thisTerm });
    for (const each of [videoLock, lock]) {
        await past.sync(each);
        await amina('locks.dismissNotice', { deviceId: each.id, notice: 'keysUnchecked' });
    }
}

/** Gives the household: `amina` and `emeka` each run an action as that person, and `devices` are keyed by kind. */
export async function moveIn(past, [owner, spouse]) {
    const [amina, emeka] = [await past.signUp(owner), await past.signUp(spouse)];
    const household = { past, amina, emeka, homeId: owner.uid, devices: {}, savedMedia: [] };
    for (const contact of DEMO.contacts) await amina('contacts.save', contact);
    await amina('account.setSafetyPin', { pin: DEMO.safetyPin });
    await amina('homes.save', { homeId: owner.uid, ...DEMO.home });
    for (const options of DEMO.devices) {
        household.devices[options.kind] = await plugIn(household, options);
        await past.passTo(past.now + 10 * MINUTE_MS);
    }
    await setUpCar(household);
    await handOutKeys(household);
    await inviteSpouse(household);
    return household;
}
