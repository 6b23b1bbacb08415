import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { HOST } from '../../dev/addresses.js';
import { PORTS } from '../../dev/thisCopy.js';
import { OWNER_COLLECTIONS } from '../../features/account/utils/collectData.js';
import { SHOWN_TO_ROLE } from '../../functions/shared/homes.js';

const USER = 'users/ada';
const memberOf = (homeId, role, ownerId = 'ada') => ({ memberships: { [homeId]: { ownerId, role } } });

const PROFILES = {
    family: memberOf('lekki', 'family'),
    staff: memberOf('lekki', 'staff'),
    untrusted: memberOf('lekki', 'family'),
    removed: { memberships: {} },
    invitee: {},
    otherHome: memberOf('shop', 'family'),
    otherOwner: memberOf('lekki', 'family', 'bola'),
};
const EVERYBODY = Object.keys(PROFILES);

/** Each document of Ada's home, with its data and the people who may read it. */
const DOCUMENTS = [
    [USER, {}, []],
    [`${USER}/homes/lekki`, {}, ['family', 'staff']],
    ['invitations/one', { ownerId: 'ada', phone: 'invitee' }, ['invitee']],
    ['invitations/two', { ownerId: 'ada', phone: 'untrusted' }, []],
    ['vaults/ada/household/all', {}, []],
    [`${USER}/devices/format1`, {}, []],
    [`${USER}/activity/account`, {}, []],
    [`${USER}/incidents/told`, { homeId: 'lekki', shownTo: 'everybody', readerIds: EVERYBODY }, ['family', 'staff']],
];
for (const name of ['contacts', 'checkIns', 'phones', 'sosSessions', 'joinRequests']) {
    DOCUMENTS.push([`${USER}/${name}/one`, { homeId: 'lekki', shownTo: 'everybody' }, []]);
}
for (const [shownTo, seers] of Object.entries({ owner: [], family: ['family'], everybody: ['family', 'staff'] })) {
    const [device, data] = [`${USER}/devices/${shownTo}`, { homeId: 'lekki', shownTo, readerIds: [] }];
    const withHistory = seers.filter((who) => who !== 'staff');
    DOCUMENTS.push(
        [device, data, seers],
        [`${device}/vehicle/position`, {}, seers],
        [`${device}/vehicle/live`, {}, withHistory],
        [`${device}/stolenLinks/family`, {}, withHistory],
        ...['ada', 'staff', 'removed'].map((holder) => [`${device}/stolenLinks/${holder}`, {}, []]),
        [`${USER}/activity/${shownTo}`, data, withHistory],
        [`${USER}/incidents/${shownTo}`, data, withHistory],
        ...OWNER_COLLECTIONS.devices.map((name) => [`${device}/${name}/one`, {}, withHistory]),
    );
}

setLogLevel('silent');
const environment = await initializeTestEnvironment({
    projectId: 'demo-member-rules',
    firestore: { host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
});
after(() => environment.cleanup());

const store = (records) =>
    environment.withSecurityRulesDisabled((server) => {
        const db = server.firestore();
        return Promise.all(records.map(([path, data]) => db.doc(path).set(data)));
    });
const signIn = (uid, profile) => [
    [`users/${uid}`, { ...profile, phone: uid }],
    [`users/${uid}/phones/own`, { trusted: uid !== 'untrusted' }],
];
await store([...DOCUMENTS, ...Object.entries(PROFILES).flatMap(([uid, profile]) => signIn(uid, profile))]);

const dbOf = (uid) => environment.authenticatedContext(uid, { phoneId: 'own' }).firestore();
const allowedIf = (allowed, request) => (allowed ? assertSucceeds : assertFails)(request);

for (const who of EVERYBODY) {
    const db = dbOf(who);

    test(`${who} reads just what their role allows, and writes nothing`, async () => {
        for (const [path, , readers] of DOCUMENTS) {
            await Promise.all([
                allowedIf(readers.includes(who), db.doc(path).get()),
                assertFails(db.doc(path).update({ name: 'Mine' })),
            ]).catch((cause) => Promise.reject(new Error(path, { cause })));
        }
    });

    test(`${who} can run just the app’s queries for their role`, async () => {
        const [isFamily, isMember] = [who === 'family', ['family', 'staff'].includes(who)];
        const inHome = (name) => db.collection(`${USER}/${name}`).where('homeId', '==', 'lekki');
        const shownTo = (name, role) => inHome(name).where('shownTo', 'in', SHOWN_TO_ROLE[role]);
        const queries = [
            [isMember, shownTo('devices', 'staff')],
            [isFamily, shownTo('devices', 'family')],
            [false, shownTo('devices', 'owner')],
            [isFamily, shownTo('activity', 'family').orderBy('at', 'desc')],
            [isFamily, shownTo('activity', 'staff')],
            [isMember, inHome('incidents').where('readerIds', 'array-contains', who).orderBy('expiresAt', 'desc')],
            [isFamily, db.collection(`${USER}/devices/everybody/passwords`)],
            [false, db.collection(`${USER}/devices/owner/trips`)],
            [false, db.collection(`${USER}/devices/everybody/stolenLinks`)],
            [who !== 'untrusted', db.collection('invitations').where('phone', '==', who)],
            [false, db.collection('invitations').where('ownerId', '==', 'ada')],
            [false, db.collection(`${USER}/homes`)],
            ...['devices', 'activity', 'incidents'].map((name) => [false, inHome(name)]),
        ];
        for (const [allowed, query] of queries) await allowedIf(allowed, query.get());
    });
}

test('an owner lists the invitations that they sent', async () => {
    await store([[`${USER}/phones/own`, { trusted: true }]]);
    await assertSucceeds(dbOf('ada').collection('invitations').where('ownerId', '==', 'ada').get());
});

test('the same token loses a home the moment that the membership ends', async () => {
    const device = dbOf('leaver').doc(`${USER}/devices/family`);
    await store(signIn('leaver', PROFILES.family));
    await assertSucceeds(device.get());
    await store(signIn('leaver', PROFILES.removed));
    await assertFails(device.get());
});
