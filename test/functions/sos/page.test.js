import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { drawMap } from '../../../functions/services/linkPage/map.js';
import { frameView, scaleBar } from '../../../functions/services/linkPage/projection.js';
import { userPath } from '../../../functions/shared/paths.js';
import { MAX_FIXES_PER_REPORT } from '../../../functions/shared/sos.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { inRows } from '../../../utils/inRows.js';
import { anyPoint, degrees } from '../../support/anyPoint.js';
import { withPush } from '../../support/newcomer.js';
import { check } from '../../support/properties.js';
import { newKey, windingDrive } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

describe('the link page', () => {
    test('is whole in one private answer, keeps a name as text, and changes nothing', async (context) => {
        const home = await newSosHousehold(world, { name: '<b>Ada</b> Ọlá' });
        const sos = home.newSos();
        await sos.report({ batteryPct: 7, fixes: [{ lat: 6.4541, lng: 3.3947, accuracyM: 35, at: world.now() }] });
        const commit = context.mock.method(world.server.store, 'commit');
        const response = await fetch(`${sos.url}.`);
        const page = await response.text();

        const parts = ['&lt;b&gt;Ada&lt;/b&gt; Ọlá needs help', '6.45410, 3.39470', 'within 35 m', '7%'];
        parts.push(lagosClock(world.now()), `tel:${home.phone}`, 'tel:112', 'geo:6.45410,3.39470', 'who is hiding');
        parts.push('<noscript><meta http-equiv="refresh" content="10">');
        for (const part of parts) assert.ok(page.includes(part), part);
        assert.match(page.split('tel:112')[0], /As of \d\d:\d\d:\d\d, Lagos time[^]*Open in maps/);
        assert.doesNotMatch(page, /<script src|https?:|<b>Ada|ended|<svg/);
        assert.doesNotMatch(page.split('</head>')[0], /Ada|6\.454/);
        const headers = ['Cache-Control', 'Referrer-Policy', 'X-Robots-Tag'].map((name) => response.headers.get(name));
        assert.match(headers.join(), /^no-store,no-referrer,noindex/);
        assert.equal(commit.mock.callCount(), 0);

        await sos.report({ fixes: [{ lat: 6.4541, lng: 3.3947, accuracyM: 2000, at: world.now() }] });
        assert.match(await sos.page(), /About 6\.454, 3\.395.*within 2/);

        const onIphone = await fetch(sos.url, { headers: { 'User-Agent': 'Mozilla/5.0 (iPhone)' } });
        assert.match(await onIphone.text(), /maps:\/\/\?ll=6\.45410,3\.39470/);
    });

    test('expires 24 hours after the end, and is then like one that never was', async () => {
        const sos = (await newSosHousehold(world)).newSos();
        await sos.end();
        await world.pass(DAY_MS - 1);
        assert.match(await sos.page(), /SOS ended/);
        assert.doesNotMatch(await sos.page(), /tel:|call |check on them|<form/i);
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

describe('the people who help', () => {
    const post = (url, fields) => fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
    const pageAfter = async (url, fields) => (await post(url, fields)).text();

    test('a contact answers with a plain form, and the owner and the others see who', async () => {
        const { sos } = await world.beginSos();
        assert.match(await pageAfter(sos.url, { did: 'going' }), /Who are you\?[^]*Contact 2[^]*Somebody else/);
        await fetch(`${sos.url}?as=1&did=going`, { headers: { 'User-Agent': 'WhatsApp/2.24' } });
        await post(`${sos.url}?as=1`, { did: 'constructor' });
        assert.equal((await sos.report()).answers, undefined);

        await post(`${sos.url}?as=1`, { did: 'going' });
        assert.match(await pageAfter(`${sos.url}?as=1`, { did: 'going' }), /name="undo" value="going"/);
        await Promise.all(['0', 'other'].map((who) => post(`${sos.url}?as=${who}`, { did: 'called112' })));
        await post(`${sos.url}?as=other`, { undo: 'called112' });
        assert.match(await sos.page(), /Contact 2 is on the way\.[^]*Contact 1 has called 112\./);
        assert.deepEqual((await sos.report()).answers, { going: ['Contact 2'], called112: ['Contact 1'] });

        await sos.end();
        assert.match(await pageAfter(`${sos.url}?as=0`, { did: 'going' }), /SOS ended/);
        assert.equal((await sos.read()).answers.length, 2);
    });

    test('an only contact answers in one tap, and an untrusted phone’s link names nobody', async () => {
        const home = await newSosHousehold(world, { contactCount: 1 });
        const sos = home.newSos();
        const newcomer = await world.signIn(home.phone);
        const report = () => newcomer.sos('sos.report', { ...sos.identity, status: 'active' });
        await report();
        const page = await pageAfter(sos.url, { did: 'going' });
        assert.match(page, /The number ending \d{3} is on the way/);
        assert.doesNotMatch(page + JSON.stringify(await report()), /Contact 1/);
    });

    test('a contact who uses Maigadi is rung until they answer, three times at most', async () => {
        const home = await newSosHousehold(world, { contactCount: 3 });
        const signIn = async ({ phone }) => withPush(world, await world.signIn(phone));
        const users = await Promise.all(home.contacts.slice(1).map(signIn));
        const sos = home.newSos();
        await sos.report();
        await world.pass(1);
        const [{ title, urgent, data }] = world.push.to(users[0].phone);
        assert.deepEqual([title, urgent], ['SOS from Amina Okafor', true]);

        await post(sos.url + data.sosLink.split(sos.shareToken)[1], { did: 'going' });
        await world.pass(HOUR_MS);
        assert.deepEqual(
            users.map((user) => user.pushTitles().length),
            [1, 3],
        );
    });

    test('a contact whose own SOS is on is texted, and is not rung until it has ended', async () => {
        const home = await newSosHousehold(world, { contactCount: 1 });
        const hiding = await withPush(world, await world.signIn(home.contacts[0].phone));
        await hiding.call('contacts.save', { id: newKey(), name: 'Amina', phone: home.phone });
        const theirSos = home.newSos().identity;
        await hiding.sos('sos.report', { ...theirSos, status: 'active' });
        await home.newSos().report();
        await world.pass(1);
        assert.match(home.texts().at(-1), /Amina Okafor .* needs help/);
        assert.deepEqual(hiding.pushTitles(), []);

        await hiding.sos('sos.report', { ...theirSos, status: 'ended', endedAt: world.now() });
        await world.pass(HOUR_MS);
        assert.deepEqual(hiding.pushTitles(), Array(2).fill('SOS from Amina Okafor'));
    });

    test('a contact who may be abroad is not led to 112', async () => {
        const home = await newSosHousehold(world, { contactCount: 1 });
        await home.call('contacts.save', { id: newKey(), name: 'Ngozi', phone: '+447911123456' });
        const sos = home.newSos();
        await sos.report();
        const leadsTo112 = async (query) => (await (await fetch(sos.url + query)).text()).includes('>Call 112<');
        assert.deepEqual(await Promise.all(['', '?as=0', '?as=1'].map(leadsTo112)), [false, true, false]);
        assert.match(await sos.page(), /112 does not reach Nigeria/);
    });
});

describe('the car as a beacon', () => {
    test('the link follows only the chosen vehicles, and only while the SOS is active', async () => {
        const home = await newSosHousehold(world);
        const car = await home.addCar({ name: '<b>Corolla</b>' });
        await home.addCar({ name: 'Hilux', shown: false, lat: 7.1 });
        const sos = home.newSos();
        await sos.report();
        await world.pass(10 * MINUTE_MS);
        assert.match(await sos.page(), /&lt;b&gt;Corolla[^]*worrying[^]*10 min ago[^]*6\.60180, 3\.35150/);
        await car.driveTo(6.62);
        assert.match(await sos.page(), /just now[^]*6\.62000, 3\.35150[^]*42 km\/h.*going north-east/);
        assert.doesNotMatch(await sos.page(), /Hilux|7\.10000/);

        await home.assertNothingCutsOff(car, 'sosActive');
        await sos.end();
        assert.doesNotMatch(await sos.page(), /Corolla|3\.35150/);
    });

    test('a new phone’s SOS shows the car and guards the contacts once that phone gives the PIN', async () => {
        const home = await newSosHousehold(world);
        await home.addCar();
        const sos = home.newSos();
        const newcomer = await world.signIn(home.phone);
        const report = (status) => newcomer.sos('sos.report', { ...sos.identity, status });
        const marks = () => world.read(userPath(home.uid)).then((user) => [user.activeSosId, user.untrustedSosId]);
        await report('active');
        assert.doesNotMatch(await sos.page(), /Corolla/);

        await newcomer.sos('sos.confirmPin', { pin: '2580' });
        await report('active');
        assert.match(await sos.page(), /Corolla/);
        await assert.rejects(home.call('contacts.remove', home.contacts[0]), { reason: 'sosActive' });
        assert.deepEqual([await marks(), home.texts().length], [[sos.id, null], 1]);
        await report('ended');
        assert.deepEqual(await marks(), [null, null]);
    });

    test('consent is for the owner’s own trackers, five at most, and can be taken back', async () => {
        const [home, stranger] = [await newSosHousehold(world), await world.signIn()];
        const show = (owner, { id }, shown = true) => owner.call('sos.setBeacon', { deviceId: id, shown });
        const cars = [];
        while (cars.length < 5) cars.push(await home.addCar());
        await assert.rejects(show(stranger, cars[0]), { reason: 'noSuchDevice' });
        await assert.rejects(show(home, await home.addDevice({ kind: 'lock' })), { reason: 'noSuchDevice' });
        const unheard = await home.addDevice({ kind: 'tracker', name: 'Keke' });
        await assert.rejects(show(home, unheard), { reason: 'tooManyBeacons' });

        await home.call('devices.remove', { deviceId: cars.pop().id });
        await show(home, unheard);
        for (const car of cars) await show(home, car, false);
        const sos = home.newSos();
        await sos.report();
        assert.match(await sos.page(), /Keke[^]*has sent no position/);
        assert.doesNotMatch(await sos.page(), /Corolla/);
    });
});

describe('its map', () => {
    test('a view holds every point, anywhere on Earth, and its scale bar fits', () => {
        check(
            fc.property(anyPoint, fc.array(fc.tuple(degrees(3), degrees(3))), (fix, offsets) => {
                const points = offsets.map(([north, east]) => ({ lat: fix.lat + north, lng: fix.lng + east }));
                const view = frameView({ fix, points, width: 360, height: 240 });
                for (const [x, y] of [fix, ...points].map(view.place)) assert.ok(x > 0 && x < 360 && y > 0 && y < 240);
                const { lengthPx } = scaleBar(view, 100);
                assert.ok(lengthPx >= 40 && lengthPx <= 100);
            }),
        );
    });

    test('street tiles appear only when a server is named', () => {
        const model = { fix: { lat: 6.4541, lng: 3.3947 }, trail: [] };
        assert.doesNotMatch(String(drawMap(model, {})), /<image/);
        const tiles = { url: 'https://tiles.test/{z}/{x}/{y}.png' };
        assert.match(String(drawMap(model, { tiles })), /"https:\/\/tiles\.test\/17\/66771\/63181\.png"/);
    });
});
