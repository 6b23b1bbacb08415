import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { newKey, sealWith } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

// Hundreds of calls would take minutes on the emulator's store.
const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);
afterEach(world.loseTimers);

let lastNumber = 447911123000;

async function addContactAbroad(home) {
    const contact = { id: newKey(), name: 'Ngozi', phone: `+${++lastNumber}` };
    await home.call('contacts.save', contact);
    home.contacts.push(contact);
}

/** An owner with one contact abroad, who has just had as many SOS as are texted at once. */
async function homeAtTheLimit() {
    const home = await newSosHousehold(world, { contactCount: 0 });
    await addContactAbroad(home);
    const earlier = Array.from({ length: 5 }, () => home.newSos());
    for (const sos of earlier) await sos.report().then(() => sos.end());
    assert.equal(home.texts().length, 10);
    return { home, last: earlier.at(-1) };
}

const FLOODS = {
    'begun and ended': (sos) => sos.report().then(() => sos.end()),
    'never ended': (sos) => sos.report(),
    'begun and ended offline': (sos) => sos.end(),
    'left to the server’s countdown': (sos) => sos.report({ status: 'countdown' }),
    'ended with the duress PIN': (sos, keys) => sos.end({ seal: sealWith(keys, '7391', sos.id) }),
};

for (const [how, run] of Object.entries(FLOODS)) {
    test(`forty more SOS in ten minutes, ${how}, are all accepted and cost few texts`, async () => {
        const { home } = await homeAtTheLimit();
        const keys = await home.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
        for (let count = 0; count < 40; count++) {
            await run(home.newSos(), keys);
            await world.pass(15 * SECOND_MS);
        }
        assert.ok(home.texts().length <= 10 + 7, `${home.texts().length} texts`);
    });
}

test('the next SOS shows at once at the link that the contacts have, and is texted when its turn comes', async () => {
    const { home, last } = await homeAtTheLimit();
    const real = home.newSos();
    const reply = await real.report({ fixes: [{ lat: 6.4541, lng: 3.3947, at: world.now() }] });
    assert.deepEqual([reply.status, Object.values(reply.texts)], ['active', ['retrying']]);
    assert.match(await last.page(), /needs help[^]*6\.45410/);

    await world.pass(MINUTE_MS);
    assert.match(home.texts().at(-1), new RegExp(`^SOS.*6.4541.*${real.shareToken}$`));
    assert.deepEqual(Object.values((await real.report()).texts), ['sent']);
    await real.end();
    assert.match(home.texts().at(-1), / ended at /);

    await home.newSos().end();
    await world.pass(2 * MINUTE_MS);
    assert.match(home.texts().at(-1), /^Past SOS/);
});

test('one that comes an hour after the last text never waits, and nor does a duress warning', async () => {
    const { home } = await homeAtTheLimit();
    const keys = await home.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
    const forced = home.newSos();
    await forced.end({ seal: sealWith(keys, '7391', forced.id) });
    await world.pass(1);
    assert.match(home.texts().at(-1), /under threat/);

    await world.pass(MINUTE_MS);
    for (let passedMs = 0; passedMs < DAY_MS; passedMs += HOUR_MS) {
        await world.pass(HOUR_MS);
        const sos = home.newSos();
        await sos.end();
        assert.ok(home.texts().at(-1).endsWith(sos.shareToken));
    }
});

test('a removed contact’s link shows no later SOS', async () => {
    const { home, last } = await homeAtTheLimit();
    await home.call('contacts.remove', home.contacts[0]);
    await addContactAbroad(home);
    await home.newSos().report();
    assert.match(await last.page(), /SOS ended/);
});

test('whoever holds the SIM cannot make the owner’s SOS wait', async () => {
    const home = await newSosHousehold(world, { contactCount: 0 });
    await addContactAbroad(home);
    const thief = await world.signIn(home.phone);
    for (let count = 0; count < 10; count++)
        await thief.sos('sos.report', { ...home.newSos().identity, status: 'ended' });
    const real = home.newSos();
    await real.report();
    assert.ok(home.texts().at(-1).endsWith(real.shareToken));
});
