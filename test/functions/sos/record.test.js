import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';

import { MAX_FIXES_PER_REPORT } from '../../../functions/shared/sos.js';
import { DAY_MS, HOUR_MS, lagosClock } from '../../../functions/shared/time.js';
import { inRows } from '../../../utils/inRows.js';
import { newKey, windingDrive } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(() => world.stop());
afterEach(() => world.loseTimers());

describe('the link page', () => {
    test('is whole in one private answer, keeps a name as text, and changes nothing', async (context) => {
        const home = await newSosHousehold(world, { name: '<b>Ada</b> Ọlá' });
        const sos = home.newSos();
        await sos.report({ batteryPct: 7, fixes: [{ lat: 6.4541, lng: 3.3947, accuracyM: 35, at: world.now() }] });
        const commit = context.mock.method(world.server.store, 'commit');
        const response = await fetch(`${sos.url}.`);
        const page = await response.text();

        const parts = ['&lt;b&gt;Ada&lt;/b&gt; Ọlá needs help', '6.45410, 3.39470', 'within 35 m', '7%', '100 m'];
        parts.push(lagosClock(world.now()), `tel:${home.phone}`, 'tel:112', 'geo:6.45410,3.39470', 'who is hiding');
        for (const part of [...parts, 'http-equiv="refresh" content="10"']) assert.ok(page.includes(part), part);
        assert.match(page.split('tel:112')[0], /As of \d\d:\d\d:\d\d, Lagos time/);
        assert.doesNotMatch(page, /<script|https?:|<b>Ada|ended/);
        assert.doesNotMatch(page.split('</head>')[0], /Ada|6\.454/);
        const headers = ['Cache-Control', 'Referrer-Policy', 'X-Robots-Tag'].map((name) => response.headers.get(name));
        assert.match(headers.join(), /^no-store,no-referrer,noindex/);
        assert.equal(commit.mock.callCount(), 0);

        const onIphone = await fetch(sos.url, { headers: { 'User-Agent': 'Mozilla/5.0 (iPhone)' } });
        assert.match(await onIphone.text(), /maps:\/\/\?ll=6\.45410,3\.39470/);
    });

    test('expires 24 hours after the end, and is then like one that never was', async () => {
        const sos = (await newSosHousehold(world)).newSos();
        await sos.end();
        await world.pass(DAY_MS - 1);
        assert.match(await sos.page(), /SOS ended/);
        await world.pass(1);
        const answers = await Promise.all(
            [sos.url, `${world.url}/s/${newKey()}`, `${world.url}/s/`].map((url) => fetch(url)),
        );
        assert.deepEqual(
            answers.map(({ status }) => status),
            [404, 404, 404],
        );
        assert.equal(new Set(await Promise.all(answers.map((answer) => answer.text()))).size, 1);
    });

    test('stays under 14 KB with a trail that has outgrown its limit', async () => {
        const sos = (await newSosHousehold(world)).newSos(world.now() - 3 * HOUR_MS);
        for (const fixes of inRows(windingDrive(sos.startedAt, 3 * HOUR_MS), MAX_FIXES_PER_REPORT)) {
            await sos.report({ fixes });
        }
        assert.equal((await world.read(`${sos.path}/trail/route`)).points.split(' ').length, 720);
        for (const url of [sos.url, `${sos.url}?view=trail`]) {
            const bytes = Number((await fetch(url)).headers.get('Content-Length'));
            assert.ok(bytes > 3000 && bytes < 14000, `${bytes} bytes`);
        }
    });
});

describe('evidence', () => {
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
        return { home, sos, item, held };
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
        const stranger = await world.signIn();
        await assert.rejects(stranger.sos('sos.recordEvidence', item), { reason: 'noSuchSos' });
        await assert.rejects(stranger.call('sos.delete', { id: sos.id }), { reason: 'noSuchSos' });
        await assert.rejects(home.call('sos.delete', { id: sos.id, pin: '0000' }), { reason: 'wrongPin' });

        world.mediaStore.behaviour = () => Promise.reject(new Error('Refused.'));
        await home.call('sos.delete', { id: sos.id, pin: '2580' });
        await world.pass(1);
        assert.deepEqual(await held(), [true, 1]);
        world.mediaStore.behaviour = null;
        await world.pass(HOUR_MS);
        assert.deepEqual([await held(), await sos.read(), (await fetch(sos.url)).status], [[false, 0], null, 404]);
    });
});
