import assert from 'node:assert/strict';
import { test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { fixAt, startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

const [SAFETY_PIN, DURESS_PIN] = ['2580', '7391'];
const TWO_RETRIES_MS = 40 * SECOND_MS;

async function newHome() {
    const home = await newSosHousehold(world, { contactCount: 1 });
    await home.call('account.setDuressPin', { pin: SAFETY_PIN, duressPin: DURESS_PIN });
    return home;
}

async function refused(home, deed) {
    world.refuseTextsTo(home.contacts[0]);
    await deed();
    world.sms.behaviour = null;
}

const typePin = (home, pin) => home.call('account.setSafetyPin', { oldPin: pin, pin });

const REASSURANCES = {
    async '"SOS ended"'(home) {
        const sos = home.newSos();
        await sos.report();
        await refused(home, sos.end);
    },
    '"past SOS"': (home) => refused(home, home.newSos().end),
    TEST: (home) => refused(home, () => home.call('contacts.drill')),
    async '"check-in confirmed"'(home) {
        const { id } = await home.call('sos.startCheckIn', { dueAt: world.now() + MINUTE_MS });
        await world.pass(12 * MINUTE_MS);
        await refused(home, () => home.call('sos.confirmCheckIn', { id, pin: SAFETY_PIN }));
    },
};

const EMERGENCIES = {
    'a new SOS': { begin: (home) => home.newSos().report(), words: /needs help/ },
    'a duress warning': { begin: (home) => typePin(home, DURESS_PIN), words: /do not call them/ },
};

for (const [text, refuse] of Object.entries(REASSURANCES)) {
    for (const [emergency, { begin, words }] of Object.entries(EMERGENCIES)) {
        test(`a refused ${text} text does not follow ${emergency}`, async () => {
            const home = await newHome();
            await refuse(home);
            const countBefore = home.texts().length;
            await begin(home);
            await world.pass(TWO_RETRIES_MS);
            assert.ok(home.texts().length > countBefore);
            for (const body of home.texts().slice(countBefore)) assert.match(body, words);
        });
    }
}

/** Each does something with a PIN while a text is waiting, and gives the state that the owner is then shown. */
const WAITING_TEXTS = {
    async 'a TEST'(home, pin) {
        await REASSURANCES.TEST(home);
        await typePin(home, pin);
        return async () => (await world.list(userPath(home.uid, 'contacts')))[0].drill.state;
    },
    async 'an earlier SOS'(home, pin) {
        const sos = home.newSos();
        await refused(home, sos.end);
        await typePin(home, pin);
        return async () => (await sos.read()).contacts[0].state;
    },
    async 'an SOS that another overtakes'(home, pin) {
        const sos = home.newSos();
        await refused(home, () => sos.report().then(() => home.sos('sos.end', { id: sos.id, pin })));
        await home.newSos().report();
        return async () => (await sos.read()).contacts[0].state;
    },
};

for (const [name, act] of Object.entries(WAITING_TEXTS)) {
    test(`what becomes of the text about ${name} does not show which PIN was typed`, async () => {
        const seen = [];
        for (const pin of [SAFETY_PIN, DURESS_PIN]) {
            const home = await newHome();
            const shown = await act(home, pin);
            await world.pass(TWO_RETRIES_MS);
            seen.push(await shown());
            assert.equal(home.texts().join().includes('under threat'), pin === DURESS_PIN);
        }
        assert.equal(seen[0], seen[1]);
    });
}

test('a retried alert gives the newest position', async () => {
    const home = await newHome();
    const sos = home.newSos();
    await refused(home, sos.report);
    await sos.report({ fixes: [fixAt(world.now(), 6.5)] });
    await world.pass(TWO_RETRIES_MS);
    assert.match(home.texts().join(), /^SOS!.* 6\.5000,3\.3947 \S+$/);
});

test('a gateway that takes texts without answering sends each twice, and the owner is shown "unknown"', async (t) => {
    const home = await newHome();
    t.mock.method(process.stderr, 'write', () => true);
    world.sms.behaviour = (text) => {
        world.sms.sent.push(text);
        throw new DOMException('No answer', 'TimeoutError');
    };
    const sos = home.newSos();
    await sos.report();
    await world.pass(30 * MINUTE_MS);
    assert.equal(home.texts().filter((body) => body.includes('needs help')).length, 2);
    assert.equal((await sos.read()).contacts[0].state, 'unknown');

    assert.equal((await world.call('requestCode', { phone: home.phone })).outcome, 'unknown');
    const code = world.sms.to(home.phone).at(-1).body.slice(0, 6);
    assert.ok((await world.call('verifyCode', { phone: home.phone, code })).token);
});
