/** Here rather than with the app's tests, so that the phone's real reducers are fed the server's real documents. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';

import { createPersistoid } from 'redux-persist';

import { accountSlice, pinDeclined, themeChosen, themeSlice } from '../../../features/account/slice.js';
import { saveChanged, savesSlice } from '../../../features/cameras/savesSlice.js';
import { stillsSlice, stillTaken } from '../../../features/cameras/slice.js';
import { contactsReceived, contactsSlice } from '../../../features/contacts/slice.js';
import { devicesReceived, devicesSlice } from '../../../features/devices/slice.js';
import * as homes from '../../../features/homes/slice.js';
import * as incidents from '../../../features/incidents/slice.js';
import { keyHoldersReceived, keyHoldersSlice, lockReceived, locksSlice } from '../../../features/locks/slice.js';
import * as notices from '../../../features/notifications/slice.js';
import { checkInReceived, checkInSlice } from '../../../features/sos/checkIn.js';
import { evidenceQueued, evidenceSlice } from '../../../features/sos/evidenceSlice.js';
import { MAX_QUEUED_ITEMS } from '../../../features/sos/services/evidenceQueue.js';
import * as sos from '../../../features/sos/slice.js';
import {
    MAX_KEPT_TRIPS,
    tripsReceived,
    tripsSlice,
    vehicleReceived,
    vehiclesSlice,
} from '../../../features/vehicles/slice.js';
import { newId } from '../../../functions/services/secrets.js';
import { MAX_CONTACTS } from '../../../functions/shared/contacts.js';
import { NAME_MAX_CHARS } from '../../../functions/shared/fields.js';
import { MAX_GEOFENCES } from '../../../functions/shared/geofences.js';
import {
    ADDRESS_MAX_CHARS,
    MAX_HOMES,
    MAX_MEMBERSHIPS,
    MAX_NEIGHBOURS,
    MAX_PEOPLE,
    newHome,
} from '../../../functions/shared/homes.js';
import { KEY_HOLDERS_DOCUMENT, MAX_KEY_HOLDERS, MAX_KEYS_EACH } from '../../../functions/shared/keyHolders.js';
import { MAX_GUEST_PINS } from '../../../functions/shared/locks.js';
import { userPath } from '../../../functions/shared/paths.js';
import { NOTE_MAX_CHARS } from '../../../functions/shared/sos.js';
import { HOUR_MS } from '../../../functions/shared/time.js';
import { clockSlice } from '../../../services/clock.js';
import { MAX_MEDIA_ITEMS, mediaSaved, mediaSlice } from '../../../services/mediaSlice.js';
import { profileReceived, sessionSlice } from '../../../services/session.js';
import { exerciseEveryFeature } from '../../support/everyFeature.js';
import { startTestServer } from '../../support/testServer.js';

const DAYS = 365;
const name = 'Ọláṣùbọ̀mí '.padEnd(NAME_MAX_CHARS, 'Adé ');

const world = await startTestServer();
after(world.stop);
const owner = await world.signIn();
const { lock, tracker } = await exerciseEveryFeature(owner, { now: world.now, mediaStore: world.server.mediaStore });
await world.pass(HOUR_MS);

const at = world.now();
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const copies = (count, samples) => times(count, (index) => ({ ...samples[index % samples.length], id: newId(), name }));

async function grown(count, path) {
    const samples = await world.list(path);
    assert.notEqual(samples.length, 0, path);
    return copies(count, samples);
}

const devices = await grown(200, userPath(owner.uid, 'devices'));
const [limits, live] = await world.list(`${tracker.path}/vehicle`);
const vehicle = [live, { ...limits, geofences: copies(MAX_GEOFENCES, limits.geofences) }];
const passwords = await grown(MAX_GUEST_PINS + 10, `${lock.path}/passwords`);
const [events, trips] = [
    await grown(30, `${lock.path}/accessEvents`),
    await grown(MAX_KEPT_TRIPS, `${tracker.path}/trips`),
];
const [holder] = (await world.read(userPath(owner.uid, ...KEY_HOLDERS_DOCUMENT))).holders;
const listed = async (count, collection) => ({ list: await grown(count, userPath(owner.uid, collection)), at });

function clip() {
    const [id, deviceId] = [newId(), devices[0].id];
    const item = { id, deviceId, type: 'clip', uri: `media/${id}.mp4`, view: 'cabin', durationSec: 120, bytes: 3e7 };
    return { ...item, takenAt: at, createdAt: at };
}
const nearlyFull = { ...mediaSlice.getInitialState(), items: times(MAX_MEDIA_ITEMS - 1, clip) };

const fix = (index) => ({ lat: 6.524412345678 + index / 997, lng: 3.379212345678, at: at + index, accuracyM: 12 });
const unsentSos = () => [
    sos.sosTapped({ id: newId(), shareToken: newId(), senderKey: newId(), startedAt: at }),
    sos.countdownFinished(at),
    ...times(130, (index) => sos.fixTaken(fix(index))),
    sos.sosEnded({ at }),
];
const recording = { sessionId: newId(), type: 'audio', format: 'm4a', createdAt: at, durationSec: 20, sizeBytes: 9e4 };

await owner.call('sos.startCheckIn', { dueAt: at + HOUR_MS, note: 'ọ'.repeat(NOTE_MAX_CHARS) });
const checkIns = await grown(DAYS, userPath(owner.uid, 'checkIns'));

const person = { phone: '+2348030000001', role: 'family', joinedAt: at };
const fullHome = {
    ...newHome(owner.uid),
    address: 'ọ'.repeat(ADDRESS_MAX_CHARS),
    people: copies(MAX_PEOPLE, [person]),
    neighbours: copies(MAX_NEIGHBOURS, [person]),
};

const unsavedClip = () => ({ deviceId: newId(), view: 'main', from: at, to: at, status: 'unsaved', problem: name });

/** For each stored slice, a year of the heaviest use that its limits allow. */
const A_YEAR = [
    [themeSlice, [themeChosen('system')]],
    [sessionSlice, [profileReceived(await world.read(userPath(owner.uid)))]],
    [accountSlice, [pinDeclined()]],
    [savesSlice, times(DAYS, () => saveChanged(unsavedClip()))],
    [clockSlice, [clockSlice.actions.clockSet({ aheadMs: -at, checkedAt: at })]],
    [devicesSlice, times(DAYS, () => devicesReceived({ list: devices, at }))],
    [
        homes.homesSlice,
        [
            homes.ownHomesReceived({ list: copies(MAX_HOMES, [fullHome]), at }),
            ...copies(MAX_MEMBERSHIPS, [fullHome]).map(homes.joinedHomeReceived),
        ],
    ],
    [locksSlice, times(DAYS, () => lockReceived({ id: newId(), passwords, events }))],
    [
        keyHoldersSlice,
        [keyHoldersReceived(copies(MAX_KEY_HOLDERS, [{ ...holder, keys: Array(MAX_KEYS_EACH).fill(holder.keys[0]) }]))],
    ],
    [tripsSlice, times(DAYS, () => tripsReceived({ id: newId(), trips }))],
    [vehiclesSlice, times(DAYS, () => vehicleReceived(newId(), vehicle))],
    [stillsSlice, devices.map(({ id }) => stillTaken({ deviceId: id, path: `stills/${id}-${at}.jpg`, at }))],
    [incidents.alarmsSlice, times(DAYS, () => incidents.alertDismissed({ incidentId: newId(), round: 1 }))],
    [incidents.incidentsSlice, [incidents.incidentsReceived(await listed(incidents.KEPT_INCIDENTS, 'incidents'))]],
    [contactsSlice, [contactsReceived(await listed(MAX_CONTACTS, 'contacts'))]],
    [notices.activitySlice, [notices.activityReceived(await listed(notices.ACTIVITY_PAGE_ROWS, 'activity'))]],
    [notices.permissionPromptSlice, [notices.permissionPrompted()]],
    [mediaSlice, [mediaSaved({ item: clip(), deviceName: name })], nearlyFull],
    [sos.sosSlice, times(52, unsentSos).flat()],
    [checkInSlice, checkIns.map((current) => checkInReceived({ current, at }))],
    [evidenceSlice, times(MAX_QUEUED_ITEMS, () => evidenceQueued({ ...recording, id: newId() }))],
];

async function storedBytes(state) {
    let text;
    const writer = createPersistoid({ key: '', storage: { setItem: async (_key, value) => (text = value) } });
    writer.update(state);
    await writer.flush();
    return Buffer.byteLength(text);
}

test('every stored slice is measured', () => {
    const featureFiles = readdirSync('features', { recursive: true }).filter((path) => /^\w+\/index\.js$/.test(path));
    const source = ['../store/features.js', ...featureFiles].map((path) => readFileSync(`features/${path}`)).join();
    const WITH_A_VERSION = /(\w+)Slice(?=, version: \d|[\w, ]*\]\.map.*version: \d)/g;
    const stored = [...source.matchAll(WITH_A_VERSION)].map(([, slice]) => slice);
    const namesInCode = { [savesSlice.name]: 'saves', trayPrompt: 'permissionPrompt' };
    assert.deepEqual(A_YEAR.map(([slice]) => namesInCode[slice.name] ?? slice.name).sort(), stored.sort());
});

for (const [slice, actions, start] of A_YEAR) {
    test(`the ${slice.name} key stays under 1 MB after a year`, async (t) => {
        const bytes = await storedBytes(actions.reduce(slice.reducer, start));
        t.diagnostic(`${bytes} bytes`);
        assert.ok(bytes < 1e6);
    });
}
