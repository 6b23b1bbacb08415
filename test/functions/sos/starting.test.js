import assert from 'node:assert/strict';
import { test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { addContacts, sosIdentity } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { createLinkedPhone, refuse } from '../../support/sosPhone.js';
import { fixAt, startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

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
    const { home } = await world.beginSos({ fixes, batteryPct: -1 });
    assert.match(home.texts()[0], /no location yet/);
});

test('a phone whose clock is a day slow still gives true times', async () => {
    const phoneNow = world.now() - DAY_MS;
    const { sos } = await world.beginSos({ startedAt: phoneNow, sentAt: phoneNow, fixes: [fixAt(phoneNow)] });
    const { startedAt, lastFixAt } = await sos.read();
    assert.deepEqual([startedAt, lastFixAt], [world.now(), world.now()]);
});

test('the server finishes the countdown of a pocketed phone, unless it is cancelled', async () => {
    const countdown = { status: 'countdown', startedAt: world.now() + 4000 };
    const [pocketed, cancelled] = [await world.beginSos(countdown), await world.beginSos(countdown)];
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
    world.refuseTextsTo(home.contacts[0]);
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
    const commits = mock.method(world.server.store, 'commit').mock;
    for (const call of [1, 2]) commits.mockImplementationOnce(crash, call);
    await home.newSos().report();
    await world.pass(MINUTE_MS);
    await world.sweep();
    assert.deepEqual(home.texts(), [home.texts()[0], home.texts()[0]]);
});

test('it needs a contact and a link of its own', async () => {
    const { sos } = await world.beginSos();
    const lonely = await world.signIn();
    const report = { ...sosIdentity(world.now()), status: 'active' };
    await assert.rejects(lonely.sos('sos.report', report), { reason: 'noContacts' });
    await addContacts(lonely, 1);
    await assert.rejects(lonely.sos('sos.report', { ...sos.identity, status: 'ended' }), { reason: 'tokenTaken' });
    await assert.rejects(lonely.sos('sos.end', { id: sos.id }), { reason: 'noSuchSos' });
    assert.equal((await sos.read()).status, 'active');
});

test('a clock that is put right between the tap and the first report gives the text the true time', async () => {
    const home = await newSosHousehold(world);
    const { phone, link } = createLinkedPhone({ now: Date.UTC(2010, 0) });
    phone.isAppActive = () => true;
    link.fault = refuse('offline');
    phone.tap();
    await phone.pass(5000 + 3 * MINUTE_MS);
    phone.feelFix();
    phone.jump(world.now() - phone.now());
    phone.runner.retryNow();

    await home.sos('sos.report', link.tries.at(-1));
    assert.match(home.texts()[0], new RegExp(`${lagosClock(world.now() - 3 * MINUTE_MS)}.* 6.4541,3.3947 http`));
});
