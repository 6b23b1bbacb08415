import { readFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { HOST } from '../../dev/addresses.js';
import { PORTS } from '../../dev/thisCopy.js';
import { CALL_LIMIT_MS } from '../../functions/shared/timeLimit.js';

const channels = { push: true, sms: false, inApp: true };
const USER = 'users/ada';
const DEVICE = `${USER}/devices/door`;
const SEEDS = {
    [USER]: { phone: '+2348031234567', displayName: '', theme: 'system', notificationDefaults: channels },
    [DEVICE]: { ownerId: 'ada', name: 'Door', place: '', channels, online: false },
    [`${USER}/phones/known`]: { trusted: true },
    [`${USER}/phones/new`]: { trusted: false },
    'users/bola/phones/known': { trusted: true },
};

const under = (parent, collections) => collections.map((name) => `${parent}${name}/one`);
const OWNER_READS = [
    USER,
    DEVICE,
    ...under(`${USER}/`, [
        'activity',
        'incidents',
        'homes',
        'joinRequests',
        'contacts',
        'checkIns',
        'keyHolders',
        'phones',
        'sosSessions',
    ]),
    ...under(`${DEVICE}/`, ['passwords', 'accessEvents', 'vehicle', 'tracks', 'trips', 'engineCommands']),
    ...under(`${USER}/sosSessions/one/`, ['trail', 'evidence']),
];
const SERVER_ONLY = [
    'vaults/ada',
    'vaults/ada/devices/door/pinTables/guests',
    ...under('vaults/ada/', ['devices', 'household', 'openIncidents', 'outages', 'receipts', 'sosSenders']),
    ...under('', [
        'announcements',
        'deviceKeys',
        'jobs',
        'pairings',
        'probes',
        'pushTokens',
        'rateLimits',
        'shareLinks',
        'signInCodes',
        'upgrades',
    ]),
    `${USER}/unlisted/one`,
];

setLogLevel('silent');
const environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
});
after(() => environment.cleanup());
await environment.withSecurityRulesDisabled((server) => {
    const db = server.firestore();
    return Promise.all(
        [...OWNER_READS, ...SERVER_ONLY, ...Object.keys(SEEDS)].map((path) =>
            db.doc(path).set(SEEDS[path] ?? { ownerId: 'ada' }),
        ),
    );
});

const signedIn = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
const callers = {
    owner: signedIn('ada', { phoneId: 'known' }),
    'a phone that has not given the PIN': signedIn('ada', { phoneId: 'new', askForPin: false }),
    'a phone that was signed out': signedIn('ada', { phoneId: 'gone' }),
    'a token that names no phone': signedIn('ada'),
    'another user': signedIn('bola', { phoneId: 'known' }),
    'signed out': environment.unauthenticatedContext().firestore(),
};

for (const [who, db] of Object.entries(callers)) {
    describe(who, () => {
        for (const path of [...OWNER_READS, ...SERVER_ONLY]) {
            const reads = who === 'owner' && OWNER_READS.includes(path);
            test(`${reads ? 'only reads' : 'can do nothing with'} ${path}`, async () => {
                const document = db.doc(path);
                await (reads ? assertSucceeds : assertFails)(document.get());
                await (reads && path !== USER ? assertSucceeds : assertFails)(document.parent.get());
                await assertFails(document.parent.doc('bola').set(SEEDS[path] ?? { ownerId: 'ada' }));
                await assertFails(document.update({ status: 'active' }));
                await assertFails(document.delete());
            });
        }
    });
}

test('only the owner writes their preferences', async () => {
    const preferences = {
        [USER]: {
            displayName: 'Ọláṣùbọ̀mí',
            theme: 'dark',
            outageWaitHours: 6,
            language: 'yo',
            notificationDefaults: { ...channels, sms: true },
        },
        [DEVICE]: { name: 'ọ'.repeat(60), place: 'Yard', channels: { ...channels, push: false } },
    };
    for (const [who, db] of Object.entries(callers)) {
        for (const [path, fields] of Object.entries(preferences)) {
            await (who === 'owner' ? assertSucceeds : assertFails)(db.doc(path).update(fields));
        }
    }
});

test('a preference that arrives after the app has given up on it is refused', async () => {
    for (const [path, field] of Object.entries({ [USER]: 'displayName', [DEVICE]: 'name' })) {
        const edit = (ageMs) => callers.owner.doc(path).update({ [field]: 'Late', editedAt: Date.now() - ageMs });
        await assertFails(edit(CALL_LIMIT_MS + 1));
        await assertSucceeds(edit(0));
    }
});

test('an owner cannot take a role or plan, change identity, write device state or store rubbish', async () => {
    const forbidden = {
        [USER]: [
            { role: 'admin' },
            { plan: 'paid' },
            { relayMinutes: 9999 },
            { memberships: { bola: { ownerId: 'bola', role: 'family' } } },
            { language: 'xx' },
            { phone: '+2348030000009' },
            { hasSafetyPin: false },
            { endsByPinOnly: false },
            { beaconIds: ['door'] },
            { theme: 'pink' },
            { outageWaitHours: 9999 },
            { displayName: 'x'.repeat(61) },
            { notificationDefaults: { push: true } },
        ],
        [DEVICE]: [
            { ownerId: 'bola' },
            { homeId: 'bola' },
            { shownTo: 'everybody' },
            { online: true },
            { lock: { bolt: 'locked', doubts: [] } },
            { camera: { remoteUrl: 'https://cam.example' } },
            { dashCamId: 'windscreen' },
            { detector: { status: 'normal' } },
            { capabilities: ['engineControl'] },
            { hardware: 'wiredTracker' },
            { 'traccar.host': 'gps.example' },
            { 'vehicle.position': { lat: 6.45, lng: 3.39 } },
            { 'vehicle.geofences': [{ inside: true }] },
            { 'vehicle.engine.command': { action: 'cut', status: 'sent' } },
            { name: '' },
            { channels: { ...channels, plan: 'paid' } },
        ],
    };
    for (const [path, changes] of Object.entries(forbidden)) {
        for (const fields of changes) await assertFails(callers.owner.doc(path).update(fields));
    }
});

test('a phone reads its own standing and no other’s, and no phone writes trust', async () => {
    for (const phoneId of ['new', 'gone']) {
        const db = signedIn('ada', { phoneId });
        const path = `${USER}/phones/${phoneId}`;
        await assertSucceeds(db.doc(path).get());
        await assertFails(db.doc(`${USER}/phones/known`).get());
        await assertFails(signedIn('bola', { phoneId }).doc(path).get());
        for (const writer of [db, callers.owner]) await assertFails(writer.doc(path).set({ trusted: true }));
    }
});

test('the same token gains and loses access the moment that the server says so', async () => {
    const device = signedIn('ada', { phoneId: 'spare', askForPin: true }).doc(DEVICE);
    const asServer = (change) =>
        environment.withSecurityRulesDisabled((server) => change(server.firestore().doc(`${USER}/phones/spare`)));
    await asServer((phone) => phone.set({ trusted: true }));
    await assertSucceeds(device.get());
    await asServer((phone) => phone.delete());
    await assertFails(device.get());
});
