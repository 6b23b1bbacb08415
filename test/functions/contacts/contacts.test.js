import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { readAddressBookEntry } from '../../../utils/readAddressBookEntry.js';
import { newNumber } from '../../support/numbers.js';
import { newKey } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

test('there are five at most, from anywhere, with no duplicate, own number or reach into another account', async () => {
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

test('a card offers each different mobile number once', () => {
    const numbers = ['0803 123 4567', '+2348031234567', '01 270 0000 / +44 7400 123456', undefined];
    const { choices } = readAddressBookEntry({
        name: 'Ada',
        numbers: numbers.map((number) => ({ number, label: '_$!<Mobile>!$_' })),
    });
    assert.deepEqual(choices, [
        { label: 'Mobile', number: '0803 123 4567' },
        { label: 'Mobile', number: '+44 7400 123456' },
    ]);
});

describe('a drill', () => {
    const stateOf = async ({ uid }, { id }) => (await world.read(userPath(uid, 'contacts', id))).drill?.state;

    test('each contact gets one TEST, whose link works for a day and shows no place', async () => {
        const home = await newSosHousehold(world, { name: '<b>Ada</b>' });
        await home.addCar();
        const id = newKey();
        for (const callId of [id, id]) await home.call('contacts.drill', {}, callId);
        for (const index of [0, 1]) assert.match(home.texts(index).join('\n'), /^TEST.*Ada.*\+234.* http\S+$/);
        assert.match(await home.open(), /og:title" content="Maigadi TEST[^]*only a test[^]*&lt;b&gt;Ada/);
        assert.doesNotMatch(await home.open(), /Corolla|tel:112/);
        assert.deepEqual(await world.list(userPath(home.uid, 'sosSessions')), []);
        await world.pass(DAY_MS);
        assert.match(await home.open(), /Nothing to show/);
    });

    test('a refused text shows as failed and never comes late, and a new number is untested', async () => {
        const home = await newSosHousehold(world);
        const [unreached, reached] = home.contacts;
        world.refuseTextsTo(unreached);
        await home.call('contacts.drill');
        await world.pass(2 * MINUTE_MS);
        world.sms.behaviour = null;
        await world.pass(HOUR_MS);
        assert.deepEqual([await stateOf(home, unreached), home.texts()], ['failed', []]);

        await home.call('contacts.save', { ...reached, name: 'Renamed' });
        assert.equal(await stateOf(home, reached), 'sent');
        await home.call('contacts.save', { ...reached, phone: newNumber() });
        assert.equal(await stateOf(home, reached), undefined);
    });

    test('there are three a day, which never limits an SOS', async () => {
        const home = await newSosHousehold(world);
        await assert.rejects((await world.signIn()).call('contacts.drill'), { reason: 'noContacts' });
        const tries = await Promise.allSettled([1, 2, 3, 4].map(() => home.call('contacts.drill')));
        assert.deepEqual(
            tries.flatMap(({ reason }) => reason?.reason ?? []),
            ['tooMany'],
        );
        await home.newSos().end();
        await world.pass(DAY_MS);
        await home.call('contacts.drill');
        assert.deepEqual(
            home.texts().map((text) => text.slice(0, 4)),
            ['TEST', 'TEST', 'TEST', 'Past', 'TEST'],
        );
    });
});
