import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MAX_QUEUED_BYTES } from '../../../features/sos/services/evidenceQueue.js';
import { linkPath } from '../../../functions/features/contacts/links.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { newKey } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { createLinkedPhone, hang, refuse } from '../../support/sosPhone.js';
import { startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

describe('stored evidence', () => {
    async function withEvidence() {
        const home = await newSosHousehold(world);
        const sos = home.newSos();
        await sos.report();
        const item = {
            id: newKey(),
            sessionId: sos.id,
            type: 'photo',
            format: 'jpg',
            createdAt: world.now(),
            uploaded: false,
        };
        const { storagePath } = await home.sos('sos.recordEvidence', item);
        await world.mediaStore.put(storagePath, Buffer.from('a photo'));
        const held = async () => [
            world.mediaStore.files.has(storagePath),
            (await world.list(`${sos.path}/evidence`)).length,
        ];
        return { home, sos, item, storagePath, held };
    }

    test('goes after 30 days, bytes and record, even if its upload was never confirmed', async () => {
        const { sos, held } = await withEvidence();
        await world.pass(HOUR_MS);
        await sos.end();
        await world.pass(30 * DAY_MS - HOUR_MS - 1);
        assert.deepEqual(await held(), [true, 1]);
        await world.pass(1);
        assert.deepEqual(await held(), [false, 0]);
        await world.pass(HOUR_MS);
        assert.equal(await sos.read(), null);
    });

    test('goes early only for its owner’s PIN, and keeps its record until the store lets go of the bytes', async () => {
        const { home, sos, item, held } = await withEvidence();
        await sos.end();
        await world.pass(DAY_MS);
        const stranger = await world.signIn();
        await assert.rejects(stranger.sos('sos.recordEvidence', item), { reason: 'noSuchSos' });
        await assert.rejects(stranger.call('sos.delete', { id: sos.id }), { reason: 'noSuchSos' });
        await assert.rejects(home.call('sos.delete', { id: sos.id, pin: '0000' }), { reason: 'wrongPin' });

        world.mediaStore.behaviour = () => Promise.reject(new Error('Refused.'));
        await home.call('sos.delete', { id: sos.id, pin: '2580' });
        await world.pass(1);
        assert.deepEqual([await held(), (await sos.read()).deletion], [[true, 1], 'stalled']);
        assert.equal(await world.read(linkPath(sos.shareToken)), null);
        world.mediaStore.behaviour = null;
        await world.pass(HOUR_MS);
        assert.deepEqual([await held(), await sos.read(), (await fetch(sos.url)).status], [[false, 0], null, 404]);
    });

    test('no PIN deletes it, or the account, for 24 hours, but its link stops at once', async () => {
        const { home, sos, held } = await withEvidence();
        await world.pass(2 * DAY_MS);
        await sos.end({ endedAt: sos.startedAt });
        await home.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
        await assert.rejects(home.call('sos.stopLink', { id: sos.id }), { reason: 'pinNeeded' });

        await world.pass(DAY_MS - 1);
        for (const action of ['sos.delete', 'account.delete']) {
            const refusalOf = (pin) =>
                home.call(action, { id: sos.id, pin }).catch((error) => [error.reason, error.message]);
            const [free, forced] = [await refusalOf('2580'), await refusalOf('7391')];
            assert.deepEqual([forced, free[0]], [free, 'evidenceHeld']);
        }
        await world.pass(1);
        assert.deepEqual(await held(), [true, 1]);
        assert.match(home.texts().at(-1), /under threat/);

        const next = home.newSos();
        await next.end();
        await home.call('sos.stopLink', { id: next.id, pin: '2580' });
        await next.end();
        assert.equal((await fetch(next.url)).status, 404);
        assert.equal((await home.call('account.delete', { pin: '2580' })).deleted, true);
    });

    test('a long SOS is deleted in small commits', async (t) => {
        const { home, sos, item, held } = await withEvidence();
        const copy = (id) => ({
            path: `${sos.path}/evidence/${id}`,
            data: { ...item, id, ownerId: home.uid, storagePath: id },
        });
        await world.server.store.commit(Array.from({ length: 250 }, newKey).map(copy));
        await sos.end();
        await world.pass(DAY_MS);
        const commit = t.mock.method(world.server.store, 'commit');
        await home.call('sos.delete', { id: sos.id, pin: '2580' });
        await world.pass(1);
        assert.deepEqual([await held(), await sos.read()], [[false, 0], null]);
        assert.ok(commit.mock.calls.every(({ arguments: [writes] }) => writes.length < 210));
    });

    test('is kept for 30 days even if the phone’s clock says that it is older', async () => {
        const home = await newSosHousehold(world);
        const sos = home.newSos(world.now() - 365 * DAY_MS);
        await sos.end();
        const item = { id: newKey(), sessionId: sos.id, type: 'photo', format: 'jpg', createdAt: sos.startedAt };
        await home.sos('sos.recordEvidence', { ...item, uploaded: true });
        await world.pass(30 * DAY_MS - 1);
        assert.equal((await world.list(`${sos.path}/evidence`)).length, 1);
    });

    test('nothing that was on its way outlives the deletion: an upload, a record or a report', async () => {
        const { home, sos, item, storagePath, held } = await withEvidence();
        await sos.end();
        await world.pass(DAY_MS);
        await home.call('sos.delete', { id: sos.id, pin: '2580' });
        await assert.rejects(home.sos('sos.recordEvidence', { ...item, id: newKey() }), { reason: 'noSuchSos' });
        await world.pass(1);

        const textsBefore = home.texts();
        await world.mediaStore.put(storagePath, Buffer.from('a slow photo'));
        assert.equal((await sos.report()).status, 'ended');
        await world.pass(HOUR_MS);
        assert.deepEqual([await held(), await sos.read(), home.texts()], [[false, 0], null, textsBefore]);
    });
});

describe('the phone’s queue', () => {
    test('waits for positions, and survives a restart', async () => {
        const { phone, link, mediaStore } = createLinkedPhone();
        phone.tap();
        await phone.pass(6000);
        link.fault = hang;
        await phone.pass(10000);
        link.fault = null;
        await phone.capture('one');
        await phone.pass(2000);
        assert.equal(mediaStore.files.size, 0);

        phone.restart();
        await phone.pass(1000);
        assert.deepEqual([...mediaStore.files], [['one', 'bytes']]);
        assert.deepEqual([phone.files.kept.size, phone.state().evidence.tally.photo.uploaded], [0, 1]);
    });

    test('an item that the store refuses or hangs on holds up no other, and goes in the end', async () => {
        const { phone, mediaStore } = createLinkedPhone();
        mediaStore.behaviour = (path) => ({ refused: refuse('no'), slow: hang })[path]?.();
        for (const id of ['refused', 'slow', 'fine']) await phone.capture(id);
        await phone.pass(60000);
        assert.deepEqual([...mediaStore.files.keys()], ['fine']);

        mediaStore.behaviour = null;
        await phone.pass(120000);
        assert.deepEqual([mediaStore.files.size, phone.state().evidence.waiting], [3, []]);
    });

    test('when full, it keeps the beginning, the sound and the newest', async () => {
        const { phone, link } = createLinkedPhone();
        link.fault = refuse('offline');
        for (let index = 0; index < 100; index++) {
            const type = index === 30 ? 'audio' : 'photo';
            await phone.capture(String(index), { type, uri: { length: MAX_QUEUED_BYTES / 24 } });
        }
        const kept = phone.state().evidence.waiting.map(({ id }) => Number(id));
        assert.deepEqual(kept.slice(19), [19, 30, 97, 98, 99]);
        assert.deepEqual([phone.files.kept.size, phone.state().evidence.tally.photo.dropped], [24, 76]);
    });
});
