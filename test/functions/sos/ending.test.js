import assert from 'node:assert/strict';
import { test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { afterWrongPin, pinWaitMs } from '../../../functions/shared/wrongPins.js';
import { newKey } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { fixAt, startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

test('contacts hear "ended" once, and no later position is taken', async () => {
    const { home, sos } = await world.beginSos();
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
    const offline = await world.beginSos({
        status: 'ended',
        startedAt: world.now() - HOUR_MS,
        endedAt: world.now() - MINUTE_MS,
    });
    const unlucky = await newSosHousehold(world);
    const sos = unlucky.newSos();
    world.refuseTextsTo(unlucky.contacts[0]);
    await sos.report();
    world.sms.behaviour = null;
    await sos.end();
    await world.pass(HOUR_MS);
    for (const home of [offline.home, unlucky]) assert.match(home.texts().join('\n'), /^Past SOS.*ended.*\/s\/\w+$/);
});

test('the late end of one SOS does not pass for the end of the next', async () => {
    const { home, sos } = await world.beginSos();
    const next = home.newSos();
    await next.report();
    await sos.end();
    assert.match(home.texts().at(-1), /STILL ACTIVE/);
    assert.equal((await world.read(userPath(home.uid))).activeSosId, next.id);
});

test('an SOS that is first heard of as ended, beside an active one, shows its texts as sent', async () => {
    const { home } = await world.beginSos();
    const earlier = home.newSos();
    await earlier.end();
    assert.deepEqual(
        (await earlier.read()).contacts.map(({ state }) => state),
        ['sent', 'sent'],
    );
});

test('a phone with a slow clock adds no position to an SOS that was ended elsewhere', async () => {
    const { home, sos } = await world.beginSos();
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
    const { home, sos } = await world.beginSos();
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
    const { home, sos } = await world.beginSos();
    await home.sos('sos.end', { id: sos.id, pin: '2580' });
    await home.call('sos.delete', { id: sos.id, pin: '2580' });
    await world.pass(1000);
    const textsBefore = home.texts();
    assert.equal((await sos.report({ opened: true })).status, 'ended');
    assert.ok(!(await sos.read()));
    assert.deepEqual(home.texts(), textsBefore);
});

test('nothing that would cut the contacts off can be done until it has ended', async () => {
    const { home, sos } = await world.beginSos();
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

test('a clock that is set back does not lengthen the wait after wrong PINs', () => {
    const tries = afterWrongPin({ count: 3 }, world.now());
    assert.deepEqual(
        [0, 30000, -DAY_MS].map((laterMs) => pinWaitMs(tries, world.now() + laterMs)),
        [30000, 0, 0],
    );
});

test('silence is told once, never becomes "ended", and closes as contact lost after seven days', async () => {
    const { home, sos } = await world.beginSos();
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

test('the record follows each contact’s text about the end, apart from the alert', async () => {
    const { home, sos } = await world.beginSos();
    const states = async () => (await sos.read()).contacts.map(({ state, endState }) => `${state} ${endState}`);
    world.refuseTextsTo(home.contacts[0]);
    await sos.end();
    await world.pass(1);
    assert.deepEqual(await states(), ['sent retrying', 'sent sent']);
    world.sms.behaviour = null;
    await world.pass(MINUTE_MS);
    assert.deepEqual(await states(), ['sent sent', 'sent sent']);
});
