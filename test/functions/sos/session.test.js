import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { addContacts, newKey, sosIdentity } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(() => world.stop());
afterEach(() => {
    world.sms.behaviour = null;
    world.loseTimers();
});

const fixAt = (at, lat = 6.4541) => ({ lat, lng: 3.3947, accuracyM: 12, at });

async function begin(fields) {
    const home = await newSosHousehold(world);
    const sos = home.newSos();
    await sos.report({ fixes: [fixAt(world.now())], ...fields });
    return { home, sos };
}

function refuseTextsTo({ phone }) {
    world.sms.behaviour = ({ to }) => assert.notEqual(to, phone);
}

describe('starting', () => {
    test('any number of retries gives one session and one text each', async () => {
        const home = await newSosHousehold(world);
        const sos = home.newSos();
        await Promise.all([sos.report(), sos.report(), sos.report()]);
        assert.deepEqual(Object.values((await sos.report()).texts), ['sent', 'sent']);
        assert.equal((await world.list(userPath(home.uid, 'sosSessions'))).length, 1);
        assert.deepEqual([home.texts(0).length, home.texts(1).length], [1, 1]);
    });

    test('a bad position or battery level is left out, and never refuses the SOS', async () => {
        const fixes = [{ lat: 0, lng: 0, at: world.now() }, fixAt(world.now(), 91), 'here'];
        const { home } = await begin({ fixes, batteryPct: -1 });
        assert.match(home.texts()[0], /no location yet/);
    });

    test('a phone whose clock is a day slow still gives true times', async () => {
        const phoneNow = world.now() - DAY_MS;
        const { sos } = await begin({ startedAt: phoneNow, sentAt: phoneNow, fixes: [fixAt(phoneNow)] });
        const { startedAt, lastFixAt } = await sos.read();
        assert.deepEqual([startedAt, lastFixAt], [world.now(), world.now()]);
    });

    test('the server finishes the countdown of a pocketed phone, unless it is cancelled', async () => {
        const countdown = { status: 'countdown', startedAt: world.now() + 4000 };
        const [pocketed, cancelled] = [await begin(countdown), await begin(countdown)];
        await cancelled.sos.report({ status: 'cancelled', fixes: [fixAt(world.now())] });
        await world.pass(4000);
        assert.deepEqual([pocketed.home.texts(), (await fetch(pocketed.sos.url)).status], [[], 404]);

        await world.pass(3000);
        assert.deepEqual([pocketed.home.texts().length, cancelled.home.texts().length], [1, 0]);
        const { status, lastLat } = await cancelled.sos.read();
        assert.deepEqual([status, lastLat], ['cancelled', null]);
    });

    test('one contact’s failure holds up no other, shows as it is, and is retried', async () => {
        const home = await newSosHousehold(world);
        const sos = home.newSos();
        refuseTextsTo(home.contacts[0]);
        await sos.report();
        assert.deepEqual(Object.values((await sos.report()).texts), ['retrying', 'sent']);
        world.sms.behaviour = null;
        await world.pass(10000);
        assert.deepEqual(Object.values((await sos.report()).texts), ['sent', 'sent']);
        assert.deepEqual(home.texts(0), home.texts(1));
    });

    test('a crash between a text and its record repeats the text', async ({ mock }) => {
        const home = await newSosHousehold(world, { contactCount: 1 });
        const crash = () => Promise.reject(new Error('The instance died.'));
        mock.method(world.server.store, 'commit').mock.mockImplementationOnce(crash, 1);
        await home.newSos().report();
        await world.pass(MINUTE_MS);
        await world.sweep();
        assert.deepEqual(home.texts(), [home.texts()[0], home.texts()[0]]);
    });

    test('it needs a contact and a link of its own', async () => {
        const { sos } = await begin();
        const lonely = await world.signIn();
        const report = { ...sosIdentity(world.now()), status: 'active' };
        await assert.rejects(lonely.sos('sos.report', report), { reason: 'noContacts' });
        await addContacts(lonely, 1);
        await assert.rejects(lonely.sos('sos.report', { ...sos.identity, status: 'ended' }), { reason: 'tokenTaken' });
        await assert.rejects(lonely.sos('sos.end', { id: sos.id }), { reason: 'noSuchSos' });
        assert.equal((await sos.read()).status, 'active');
    });
});

describe('ending', () => {
    test('contacts hear "ended" once, and no later position is taken', async () => {
        const { home, sos } = await begin();
        await world.pass(MINUTE_MS);
        const endedAt = world.now() - 20000;
        await sos.end({ endedAt, fixes: [fixAt(endedAt - 1, 6.5), fixAt(endedAt + 1, 6.6)] });
        await sos.end();
        assert.equal((await sos.report({ fixes: [fixAt(world.now(), 6.7)] })).status, 'ended');
        await world.pass(HOUR_MS);

        const session = await sos.read();
        assert.deepEqual([session.endedAt, session.lastLat, home.texts().length], [endedAt, 6.5, 2]);
        assert.match(home.texts()[1], / ended at /);
        assert.doesNotMatch(home.texts()[1] + (await sos.page()), /safe/i);
    });

    test('an SOS arrives as past when it was begun and ended offline, or its alert never got through', async () => {
        const offline = await begin({
            status: 'ended',
            startedAt: world.now() - HOUR_MS,
            endedAt: world.now() - MINUTE_MS,
        });
        const unlucky = await newSosHousehold(world);
        const sos = unlucky.newSos();
        refuseTextsTo(unlucky.contacts[0]);
        await sos.report();
        world.sms.behaviour = null;
        await sos.end();
        await world.pass(HOUR_MS);
        for (const home of [offline.home, unlucky])
            assert.match(home.texts().join('\n'), /^Past SOS.*ended.*\/s\/\w+$/);
    });

    test('the late end of one SOS does not pass for the end of the next', async () => {
        const { home, sos } = await begin();
        const next = home.newSos();
        await next.report();
        await sos.end();
        assert.match(home.texts().at(-1), /STILL ACTIVE/);
        assert.equal((await world.read(userPath(home.uid))).activeSosId, next.id);
    });

    test('an SOS that is first heard of as ended, beside an active one, shows its texts as sent', async () => {
        const { home } = await begin();
        const earlier = home.newSos();
        await earlier.end();
        assert.deepEqual(
            (await earlier.read()).contacts.map(({ state }) => state),
            ['sent', 'sent'],
        );
    });

    test('a phone with a slow clock adds no position to an SOS that was ended elsewhere', async () => {
        const { home, sos } = await begin();
        await world.pass(MINUTE_MS);
        await home.sos('sos.end', { id: sos.id, pin: '2580' });
        await world.pass(5000);
        const slowNow = world.now() - 20000;
        await sos.report({ sentAt: slowNow, fixes: [fixAt(slowNow, 7)] });
        assert.equal((await sos.read()).lastLat, 6.4541);
    });

    test('an SOS that a wrong clock dates to last year keeps its record and a link that works', async () => {
        const home = await newSosHousehold(world);
        const sos = home.newSos(world.now() - 365 * DAY_MS);
        await sos.end({ endedAt: sos.startedAt + MINUTE_MS });
        await world.pass(HOUR_MS);
        assert.deepEqual([(await sos.read()).status, (await fetch(sos.url)).status], ['ended', 200]);
    });

    test('a replacement phone needs the PIN, and wrong ones slow down and stop nothing', async () => {
        const { home, sos } = await begin();
        await world.pass(MINUTE_MS);
        const spare = await world.signIn(home.phone);
        const forged = { ...sos.identity, senderKey: newKey(), status: 'ended' };
        await assert.rejects(spare.sos('sos.report', forged), { reason: 'otherPhone' });

        const end = (pin) => spare.sos('sos.end', { id: sos.id, pin });
        await assert.rejects(end('2580'), { reason: 'untrustedPhone' });
        await spare.sos('sos.confirmPin', { pin: '2580' });
        await assert.rejects(end(), { reason: 'pinNeeded' });
        await assert.rejects(spare.sos('sos.confirmPin', { pin: '0000' }), { reason: 'wrongPin' });
        await assert.rejects(end('1111'), { reason: 'wrongPin' });
        await assert.rejects(end('2222'), { reason: 'wrongPin', retryInMs: 15000 });
        await assert.rejects(end('2580'), { reason: 'pinLocked' });
        assert.equal((await sos.report()).status, 'active');
        await world.pass(15000);
        await end('2580');
        assert.equal((await sos.report()).status, 'ended');
    });

    test('a flat phone does not raise again an SOS that was ended elsewhere and deleted', async () => {
        const { home, sos } = await begin();
        await home.sos('sos.end', { id: sos.id, pin: '2580' });
        await home.call('sos.delete', { id: sos.id, pin: '2580' });
        await world.pass(1000);
        const textsBefore = home.texts();
        assert.equal((await sos.report({ opened: true })).status, 'ended');
        assert.ok(!(await sos.read()));
        assert.deepEqual(home.texts(), textsBefore);
    });

    test('nothing that would cut the contacts off can be done until it has ended', async () => {
        const { home, sos } = await begin();
        const changes = {
            'contacts.save': { ...home.contacts[0], name: 'Someone else' },
            'contacts.remove': home.contacts[0],
            'account.setSafetyPin': { pin: '1357', oldPin: '2580' },
            'sos.delete': { id: sos.id, pin: '1357' },
            'account.signOut': {},
        };
        for (const [action, input] of Object.entries({ ...changes, 'account.delete': { pin: '2580' } })) {
            await assert.rejects(home.call(action, input), { reason: 'sosActive' }, action);
        }
        await sos.end();
        for (const [action, input] of Object.entries(changes)) await home.call(action, input);
    });
});

test('silence is told once, never becomes "ended", and closes as contact lost after seven days', async () => {
    const { home, sos } = await begin();
    await world.pass(MINUTE_MS);
    await sos.report();
    const words = `No signal since ${lagosClock(world.now())}`;
    await world.pass(2 * MINUTE_MS - 1);
    assert.deepEqual([home.texts().length, (await sos.page()).includes(words)], [1, false]);
    await world.pass(1);
    assert.ok(home.texts()[1].includes(words) && (await sos.page()).includes(words));

    await sos.report();
    await world.pass(14 * MINUTE_MS);
    assert.equal(home.texts().length, 2);
    await world.pass(7 * DAY_MS - 15 * MINUTE_MS);
    assert.deepEqual([home.texts().length, (await sos.read()).status], [3, 'active']);
    await world.pass(MINUTE_MS);
    assert.match(home.texts()[3], /contact lost/);
    assert.match(await sos.page(), /Contact lost/);
    assert.doesNotMatch((await sos.page()) + home.texts(), /ended/);

    await world.pass(2 * DAY_MS);
    await sos.report();
    assert.deepEqual([home.texts().length, /SOS active/.test(await sos.page())], [5, true]);
});

test('contacts: five at most, from anywhere, with no duplicate, own number or reach into another account', async () => {
    const [home, stranger] = [await newSosHousehold(world, { contactCount: 3 }), await world.signIn()];
    const save = (phone, id = newKey()) => home.call('contacts.save', { id, name: 'Ada', phone });
    await assert.rejects(save(home.phone.replace('+234', '0')), { reason: 'ownNumber' });
    await assert.rejects(save(home.contacts[0].phone.replace('+234', '0')), { reason: 'duplicateContact' });
    await save('0044 7400 123456');
    const race = await Promise.allSettled([save('+1 202 555 0143'), save('+233 24 123 4567')]);
    assert.deepEqual(
        race.flatMap(({ reason }) => reason?.reason ?? []),
        ['tooManyContacts'],
    );

    await save('0805 000 0012', home.contacts[0].id);
    await stranger.call('contacts.remove', home.contacts[0]);
    const numbers = (await world.list(userPath(home.uid, 'contacts'))).map(({ phone }) => phone);
    assert.ok(numbers.length === 5 && numbers.includes('+447400123456') && numbers.includes('+2348050000012'));
});
