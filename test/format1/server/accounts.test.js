import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';

import { assertToldOnce, documents, DOCUMENTS_PATH, keys, load, openLink, phones, world } from './savedWorld.js';
import { URLS } from '../../../dev/thisCopy.js';
import { hashSafetyPin } from '../../../functions/features/safetyPin/hashes.js';
import { PIN_RESET_WAIT_MS } from '../../../functions/shared/account.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { allDocuments } from '../../support/emulatorData.js';

const storedPaths = async () => (await allDocuments(process.env.GCLOUD_PROJECT)).map(({ path }) => path);

test('the saved files are as format 1 wrote them, since a change to them would prove nothing', () => {
    const digest = createHash('sha256').update(JSON.stringify([documents, phones, keys]));
    assert.equal(digest.digest('hex'), '207ef704450762a78f6ecf32a7cb5a10e33a4b4eb047b4aa38d638e331b7db1c');
});

describe('the account', () => {
    async function readStatus({ idToken }, path) {
        const headers = { Authorization: `Bearer ${idToken}` };
        return (await fetch(`${URLS.firestore}/${DOCUMENTS_PATH}/${path}`, { headers })).status;
    }

    test('the rules let its owner read all of it, and nobody else any', async () => {
        const [furnished, noPin] = [await load('furnished'), await load('noPin')];
        const own = Object.keys(documents).filter((path) => path.startsWith(`users/${furnished.uid}`));
        for (const path of own) assert.equal(await readStatus(furnished, path), 200, path);

        const oneOfEachKind = new Map(own.map((path) => [path.split('/').at(-2), path]));
        // An untrusted phone may read its own record.
        oneOfEachKind.set('phones', `users/${furnished.uid}/phones/${furnished.phoneId}`);
        for (const path of oneOfEachKind.values()) {
            for (const other of [furnished.phones.untrusted, noPin]) assert.equal(await readStatus(other, path), 403);
        }
        assert.equal(await readStatus(furnished, `vaults/${furnished.uid}`), 403);
    });

    test('its number signs in to the same account, even with a code that was already sent', async () => {
        const furnished = await load('furnished');
        const noPin = await load('noPin');
        assert.equal((await world.signIn(furnished.phone)).uid, furnished.uid);
        const { phone, signInCode: code } = noPin;
        assert.ok((await world.call('verifyCode', { phone, code })).token);
    });

    test('the safety PIN admits an untrusted phone, and gives it the hashes that the others hold', async () => {
        const furnished = await load('furnished');
        const { safetyPin, contacts } = furnished;
        const { untrusted } = furnished.phones;
        const markRead = () => untrusted.call('notifications.markRead', { upTo: world.now() });
        await assert.rejects(markRead(), { reason: 'untrustedPhone' });
        await assert.rejects(untrusted.sos('sos.confirmPin', { pin: '1111' }), { reason: 'wrongPin' });
        const { hashes } = await untrusted.sos('sos.confirmPin', { pin: safetyPin });
        assert.deepEqual(hashes, JSON.parse(phones.furnished.keychain.safetyPin).hashes);
        await markRead();
        await world.pass(SECOND_MS);
        assert.deepEqual(contacts.sister.texts(), []);
    });

    test('the duress PIN warns the contacts', async () => {
        const { sos, duressPin, contacts } = await load('furnished');
        await sos('sos.confirmPin', { pin: duressPin });
        await world.pass(SECOND_MS);
        for (const { texts } of Object.values(contacts)) assertToldOnce(texts(), /Amina Okafor.*under threat/);
    });

    test('a PIN that could no longer be chosen still works, and can be changed', async () => {
        const { uid, call, sos } = await load('threatened');
        const [seen] = await world.server.store.read([`vaults/${uid}`]);
        const data = { ...seen.data, safetyPinHash: hashSafetyPin(uid, '1234') };
        await world.server.store.commit([{ ...seen, data, seen }]);
        assert.ok((await sos('sos.confirmPin', { pin: '1234' })).hashes);
        assert.ok((await call('account.setSafetyPin', { oldPin: '1234', pin: '6047' })).hashes);
    });

    test('a reset of a forgotten PIN keeps its wait', async () => {
        const forgetful = await load('forgetful');
        const finish = () => forgetful.phones.untrusted.call('phones.finishPinReset', { pin: '6047' });
        await assert.rejects(finish(), { reason: 'pinResetNotDue' });
        world.setClock(world.now() + PIN_RESET_WAIT_MS);
        assert.ok((await finish()).safetyPinId);
    });

    test('the sweep alone runs every job, deletes what is due, and keeps the rest of the history', async () => {
        const [furnished, deleted, threatened] = [
            await load('furnished'),
            await load('deleted'),
            await load('threatened'),
        ];
        for (const spanMs of [MINUTE_MS, 2 * HOUR_MS, 40 * DAY_MS, 2 * HOUR_MS]) {
            world.setClock(world.now() + spanMs);
            await world.sweep();
        }
        const paths = await storedPaths();
        assert.deepEqual(await world.list('jobs', { where: [['dueAt', '<', world.now()]] }), []);
        assert.deepEqual([...world.mediaStore.files.keys()], []);
        const isDue = (path) =>
            path.includes(deleted.uid) || path.includes(`sosSessions/${furnished.sessions.ended.id}`);
        assert.deepEqual(paths.filter(isDue), []);

        const history = new RegExp(`^users/${furnished.uid}/.*(activity|contacts|accessEvents|trips|tracks|Commands)/`);
        const isLost = (path) =>
            history.test(path) && !path.includes(furnished.removedDevice.id) && !paths.includes(path);
        assert.deepEqual(Object.keys(documents).filter(isLost), []);

        // The day of threat is over, so a test is no longer swapped for a warning.
        await threatened.call('contacts.drill');
        assert.match(threatened.contacts.friend.texts().at(-1), /^TEST/);
    });
});

describe('SOS', () => {
    test('old links open: a running SOS with its car, an ended one, and not one that has expired', async () => {
        const furnished = await load('furnished');
        const { running, ended, lost } = furnished.sessions;
        assert.match(await openLink(running.shareToken), /Amina Okafor needs help[^]*Corolla/);
        assert.match(await openLink(ended.shareToken), /ended/);
        assert.equal(await openLink(lost.shareToken), null);
    });

    test('a running SOS takes positions and evidence, reaches the contact it had missed, and ends', async () => {
        const { sos, sessions, contacts } = await load('furnished');
        const { evidence, ...session } = sessions.running;
        const report = (fields) => sos('sos.report', { ...session, status: 'active', opened: true, ...fields });
        await world.pass(10 * SECOND_MS);
        assertToldOnce(contacts.brother.texts(), new RegExp(`^SOS! Amina Okafor.*${session.shareToken}`));

        const { texts } = await report({ fixes: [{ lat: 6.61, lng: 3.36, at: world.now(), accuracyM: 9 }] });
        assert.deepEqual(Object.values(texts), ['sent', 'sent', 'sent']);
        assert.match(await openLink(session.shareToken), /6\.61000, 3\.36000/);
        const { storagePath, ...unsent } = evidence.find(({ uploaded }) => !uploaded);
        assert.equal((await sos('sos.recordEvidence', { ...unsent, uploaded: true })).storagePath, storagePath);

        await report({ status: 'ended', endedAt: world.now() });
        assert.match(await openLink(session.shareToken), /ended/);
        for (const contact of Object.values(contacts)) assert.match(contact.texts().at(-1), /ended/);
    });

    test('a running SOS guards the devices and the other phones, and its contacts can answer', async () => {
        const { call, devices, idToken, safetyPin, sessions } = await load('furnished');
        const removal = { action: 'devices.remove', id: 'without-a-pin', input: { deviceId: devices.landingSmoke.id } };
        await assert.rejects(world.call('owner', removal, idToken), { reason: 'pinDuringSos' });
        await assert.rejects(call('phones.signOutOthers', { pin: safetyPin }), { reason: 'sosActive' });
        const { shareToken } = sessions.running;
        await fetch(`${world.url}/s/${shareToken}?as=0`, {
            method: 'POST',
            body: new URLSearchParams({ did: 'going' }),
        });
        assert.match(await openLink(shareToken), /is on the way/);
    });

    test('the contacts hear when the phone of a running SOS goes silent', async () => {
        const furnished = await load('furnished');
        await world.pass(2 * MINUTE_MS);
        assertToldOnce(furnished.contacts.sister.texts(), /No signal/);
    });

    test('an SOS that the phone had ended offline with the duress PIN warns the contacts when it arrives', async () => {
        const furnished = await load('furnished');
        const [session] = JSON.parse(JSON.parse(phones.furnished.storage['persist:sos']).finished);
        await world.pass(phones.furnished.savedAt - world.now());
        await furnished.phones.saved.sos('sos.report', session);
        assertToldOnce(furnished.contacts.sister.texts(), /under threat/);
    });

    const WAITING_TEXTS = {
        pocketed: [/needs help/, /needs help/],
        interrupted: [/needs help/, /needs help/],
        threatened: [/under threat/, /threat/],
        overdue: [/missed .* check-in/, /Night bus to Ibadan/],
        drilling: [/^TEST/, /test/i],
        justEnded: [/ended/],
    };
    for (const [name, [words, page]] of Object.entries(WAITING_TEXTS)) {
        test(`the text that was waiting in the account “${name}” goes once, and any link in it opens`, async () => {
            const { contacts } = await load(name);
            await world.pass(100 * SECOND_MS);
            const text = assertToldOnce(contacts.friend.texts(), words);
            if (page) assert.match(await openLink(text), page);
        });
    }

    test('a check-in reminds its owner, then texts the contacts, and the PIN confirms it', async () => {
        const { call, checkInId: id, safetyPin: pin, contacts, pushes } = await load('furnished');
        await world.pass(30 * MINUTE_MS);
        assertToldOnce(pushes(), /Time to check in/);
        await world.pass(10 * MINUTE_MS);
        const text = assertToldOnce(contacts.sister.texts(), /missed .* check-in/);
        assert.match(await openLink(text), /Driving home from Ikeja/);
        await call('sos.confirmCheckIn', { id, pin });
        assert.doesNotMatch(await openLink(text), /Driving home from Ikeja/);
    });

    test('a check-in that was already missed can be confirmed, and the contact is told', async () => {
        const { call, checkInId: id, safetyPin: pin, contacts } = await load('overdue');
        await world.pass(100 * SECOND_MS);
        await call('sos.confirmCheckIn', { id, pin });
        assert.match(contacts.friend.texts().at(-1), /confirmed/);
    });
});
