import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { PIN_RESET_WAIT_MS } from '../../../functions/shared/account.js';
import { pinResetText, pinWasResetText } from '../../../functions/shared/sosTexts.js';
import { HOUR_MS } from '../../../functions/shared/time.js';
import { give, homeAndNewcomer, standing } from '../../support/newcomer.js';
import { newNumber } from '../../support/numbers.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const [PIN, DURESS, NEW_PIN] = ['2580', '7391', '4826'];

const finish = (phone) => phone.call('phones.finishPinReset', { pin: NEW_PIN });

test('a PIN is reset after 48 hours, by the phone that asked, and everyone is told once', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    await home.call('account.setDuressPin', { pin: PIN, duressPin: DURESS });
    await newcomer.call('phones.askPinReset');
    await world.pass(PIN_RESET_WAIT_MS - 1);
    await newcomer.call('phones.askPinReset');
    assert.deepEqual([home.texts(0).length, home.texts(1).length], [1, 1]);
    assert.match(home.texts()[0], /reset the Maigadi safety PIN of Amina Okafor/);
    assert.match(home.pushTitles().at(-1), /asked to reset/);
    await assert.rejects(finish(newcomer), { reason: 'pinResetNotDue', retryInMs: 1 });

    await world.pass(1);
    const bystander = await world.signIn(home.phone);
    await assert.rejects(finish(bystander), { reason: 'noPinReset' });
    assert.equal(await standing(newcomer), 'untrustedPhone');
    await finish(newcomer);
    assert.equal(await standing(newcomer), 'trusted');
    await assert.rejects(finish(newcomer), { reason: 'noPinReset' });
    for (const old of [PIN, DURESS]) await assert.rejects(give(bystander, old), { reason: 'wrongPin' });
    await give(bystander, NEW_PIN);
});

test('wrong guesses at the forgotten PIN do not count against the new one', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    for (const guess of ['0001', '0002', '0003']) await assert.rejects(give(newcomer, guess), { reason: 'wrongPin' });
    await newcomer.call('phones.askPinReset');
    await world.pass(PIN_RESET_WAIT_MS);
    await finish(newcomer);

    const spouse = await world.signIn(home.phone);
    await assert.rejects(give(spouse, '0004'), { reason: 'wrongPin' });
    await give(spouse, NEW_PIN);
});

for (const [name, pin] of Object.entries({ 'the safety PIN': PIN, 'the duress PIN': DURESS })) {
    test(`a reset is stopped by ${name}, and not by a wrong one`, async () => {
        const { home, newcomer } = await homeAndNewcomer(world);
        await home.call('account.setDuressPin', { pin: PIN, duressPin: DURESS });
        await newcomer.call('phones.askPinReset');
        await assert.rejects(give(home, '0000'), { reason: 'wrongPin' });
        await assert.rejects(finish(newcomer), { reason: 'pinResetNotDue' });
        await give(home, pin);
        await world.pass(PIN_RESET_WAIT_MS + HOUR_MS);
        await assert.rejects(finish(newcomer), { reason: 'noPinReset' });
    });
}

test('a reset warns the contacts not to trust the end of an SOS or check-in that it overtakes', async () => {
    const homes = await Promise.all([1, 2, 3].map(() => newSosHousehold(world)));
    await homes[0].newSos().report();
    await homes[1].call('sos.startCheckIn', { dueAt: world.now() + HOUR_MS });
    for (const home of homes) await home.call('phones.askPinReset');
    await world.pass(PIN_RESET_WAIT_MS);
    for (const home of homes) await finish(home);
    assert.deepEqual(
        homes.map((home) => /they may not be safe/.test(home.texts().at(-1))),
        [true, true, false],
    );
});

test('a reset cannot be used to flood the contacts, nor to use up a trusted phone’s turn', async () => {
    const { home } = await homeAndNewcomer(world);
    const ask = async () => (await world.signIn(home.phone)).call('phones.askPinReset');
    for (let count = 0; count < 3; count++) await ask();
    await assert.rejects(ask(), { reason: 'tooMany' });
    await home.call('phones.askPinReset');
});

test('a reset is told in one text, however long the name', () => {
    for (const write of [pinResetText, pinWasResetText]) {
        assert.ok(write({ name: 'O'.repeat(60), phone: newNumber() }).length <= 160);
    }
});
