import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { earlyByMs } from '../../../functions/features/notifications/activity.js';
import { withChangedPin, withDuressPin } from '../../../functions/features/safetyPin/hashes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { allDocuments } from '../../support/emulatorData.js';
import { newNumber } from '../../support/numbers.js';
import { check } from '../../support/properties.js';
import { addContacts, hashAsPhone, newKey, sealWith } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startSosWorld } from '../../support/sosWorld.js';

const world = await startSosWorld();

const [SAFETY, DURESS] = ['2580', '7391'];
const WARNING = /under threat; do not call them\. http/;
const refuseTexts = () => (world.sms.behaviour = () => assert.fail('The provider is down.'));

async function newHome() {
    const home = await newSosHousehold(world, { contactCount: 1 });
    const keys = await home.call('account.setDuressPin', { pin: SAFETY, duressPin: DURESS });
    const car = await home.addCar();
    const sos = home.newSos();
    return {
        ...{ ...home, keys, car, session: sos },
        raise: () => sos.report({ fixes: [{ lat: 6.4541, lng: 3.3947, at: world.now() }] }),
        end: (pin) => sos.end({ seal: sealWith(keys, pin, sos.id) }),
        confirm: (pin) => home.sos('sos.confirmPin', { pin }),
        startCheckIn: () =>
            home.call('sos.startCheckIn', { dueAt: world.now() + HOUR_MS, note: 'By the Third Mainland' }),
        warnings: () => home.texts().filter((text) => WARNING.test(text)),
    };
}

/** Takes out what differs between any two accounts: ids and what is made from them, numbers, and the order of fields. */
function alike(value) {
    const inOrder = (_key, part) =>
        part?.constructor === Object ? Object.fromEntries(Object.entries(part).sort()) : part;
    return JSON.stringify(value, inOrder)
        .replace(/"silenceGroup":\{.*?\}/, '')
        .replace(/[\w-]{28,}|\+\d{13}/g, (id) => `<${id.length}>`);
}

async function ownerView({ uid, phone, session }) {
    const documents = await allDocuments(process.env.GCLOUD_PROJECT, userPath(uid));
    // How early an account's Activity expires is made from its id too.
    for (const { fields } of documents.filter(({ path }) => path.includes('/activity/'))) {
        fields.expiresAt = Number(fields.expiresAt.integerValue) + earlyByMs(uid);
    }
    const readable = [await world.read(userPath(uid)), ...documents];
    const firstLink = (await session.page()).replace(/Call them on [^<]+/, '');
    return [...readable, firstLink, world.sms.to(phone), world.push.to(phone)].map(alike).sort();
}

describe('no reply, document, message or link of the owner’s tells the two PINs apart', () => {
    const raise = (home) => home.raise();
    const end = (home, pin) => home.end(pin);
    const start = async (home) => void (home.checkIn = await home.startCheckIn());
    const call = (action, input) => (home, pin) => home.call(action, { pin, ...home.checkIn, ...input?.(home, pin) });
    const reportAsNewcomer = (home, fields) => home.newcomer.sos('sos.report', { ...home.session.identity, ...fields });
    const stories = {
        'ending an SOS': [raise, end, end],
        'one begun and ended offline': [end],
        'one whose texts are refused for a while': [
            refuseTexts,
            raise,
            end,
            () => (world.sms.behaviour = null),
            MINUTE_MS,
        ],
        'a PIN typed while the text about the end is waiting': [
            raise,
            refuseTexts,
            (home) => home.end(SAFETY),
            (home, pin) => home.confirm(pin),
            () => (world.sms.behaviour = null),
            MINUTE_MS,
        ],
        'ending from another phone': [raise, (home, pin) => home.sos('sos.end', { id: home.session.id, pin })],
        'an end that another phone beat': [raise, (home) => home.sos('sos.end', { ...home.session, pin: SAFETY }), end],
        'an end that another phone beat, whose text is still waiting': [
            raise,
            refuseTexts,
            (home) => home.sos('sos.end', { ...home.session, pin: SAFETY }),
            end,
            () => (world.sms.behaviour = null),
            MINUTE_MS,
        ],
        'deleting the session': [
            raise,
            (home) => home.end(SAFETY),
            call('sos.delete', (home) => home.session.identity),
        ],
        'stopping its link': [raise, (home) => home.end(SAFETY), call('sos.stopLink', (home) => home.session.identity)],
        'a new phone': [async (home, pin) => (await world.signIn(home.phone)).sos('sos.confirmPin', { pin })],
        'ending a new phone’s SOS': [
            async (home) => {
                home.newcomer = await world.signIn(home.phone);
                return reportAsNewcomer(home, { status: 'active' });
            },
            (home, pin) => home.newcomer.sos('sos.confirmPin', { pin }),
            (home, pin) => reportAsNewcomer(home, { status: 'ended', seal: sealWith(home.keys, pin, home.session.id) }),
        ],
        'stopping a reset': [call('phones.askPinReset'), (home, pin) => home.confirm(pin)],
        'signing the other phones out': [call('phones.signOutOthers')],
        'changing the PIN': [call('account.setSafetyPin', (_home, oldPin) => ({ oldPin, pin: '1357' }))],
        'removing the duress PIN': [call('account.setDuressPin', () => ({ duressPin: null }))],
        'allowing a fingerprint': [call('account.setEndsByPinOnly', () => ({ endsByPinOnly: false }))],
        'putting a check-in off': [start, call('sos.putOffCheckIn')],
        'confirming a check-in': [start, call('sos.confirmCheckIn')],
        'confirming a missed one': [start, 2 * HOUR_MS, call('sos.confirmCheckIn')],
        'deleting the account': [call('account.delete')],
    };

    for (const [name, steps] of Object.entries(stories)) {
        test(name, async () => {
            const [free, forced] = await Promise.all([newHome(), newHome()]);
            for (const step of [MINUTE_MS, ...steps, SECOND_MS]) {
                if (typeof step === 'number') await world.pass(step);
                else assert.equal(alike([await step(forced, DURESS)]), alike([await step(free, SAFETY)]));
                assert.deepEqual(...(await Promise.all([forced, free].map(ownerView))));
            }
            assert.deepEqual([free.warnings().length, forced.warnings().length], [0, forced.newcomer ? 2 : 1]);
            assert.match(await forced.open(), /Do not call or text them[^]*Corolla/);
        });
    }
});

test('the new link shows the phone’s last place, and the car for 24 hours, and offers no call to them', async () => {
    const home = await newHome();
    await home.raise();
    await home.end(DURESS);
    assert.equal(home.texts().length, 2);
    assert.match(home.texts()[1], /^SOS from Amina .*\+234\d+ ended under threat; do not call them\. http/);
    assert.match(await home.session.page(), /SOS ended/);
    assert.doesNotMatch(await home.session.page(), /threat|Corolla/);

    await world.pass(DAY_MS - 1);
    await home.end(DURESS);
    await home.car.driveTo(6.7);
    const page = await home.open();
    assert.match(page, /Ended under threat[^]*6\.70000, 3\.35150[^]*23 h ago[^]*6\.45410, 3\.39470/);
    assert.ok(!page.includes(`tel:${home.phone}`));
    await world.pass(1);
    assert.match(await home.open(), /Nothing to show/);
    assert.doesNotMatch(await home.open(), />Call 112</);
    assert.deepEqual([home.warnings().length, (await world.read(`vaults/${home.uid}`)).threat], [1, null]);
});

test('whatever a robber does next, the contacts keep their warning and link, and he hears of neither', async () => {
    const home = await newHome();
    await home.raise();
    refuseTexts();
    await home.end(DURESS);
    await home.call('sos.delete', { id: home.session.id, pin: DURESS });
    await home.call('sos.setBeacon', { deviceId: home.car.id, shown: false });
    await home.call('contacts.remove', home.contacts[0]);
    const [robber] = await addContacts(home, 1);
    world.sms.behaviour = ({ to }) => assert.equal(to, robber.phone);
    const trial = home.newSos();
    await trial.report();
    await trial.end({ seal: sealWith(home.keys, DURESS, trial.id) });
    await home.call('account.delete', { pin: DURESS });
    await world.pass(MINUTE_MS);

    world.sms.behaviour = null;
    await world.pass(HOUR_MS);
    assert.match(world.sms.to(robber.phone).at(-1).body, / ended at /);
    assert.doesNotMatch(JSON.stringify(world.sms.to(robber.phone)), /threat/);
    const pages = await Promise.all(home.warnings().map((text) => home.open(text)));
    assert.ok(pages.some((page) => /Corolla[^]*6\.60180[^]*Removed in the app[^]*6\.45410/.test(page)));

    await world.pass(DAY_MS);
    await world.sweep();
    assert.ok(!JSON.stringify(await allDocuments(process.env.GCLOUD_PROJECT)).includes(home.uid));
});

test('a number that was added or changed in the last day is not warned while there are older ones', async () => {
    const home = await newHome();
    const [edited] = await addContacts(home, 1);
    await world.pass(DAY_MS);
    const [added] = await addContacts(home, 1);
    const swapped = { ...edited, phone: newNumber() };
    for (const contact of [swapped, { ...home.contacts[0], name: 'Mama' }]) await home.call('contacts.save', contact);
    await home.raise();
    await home.end(DURESS);
    await world.pass(SECOND_MS);

    assert.equal(home.warnings().length, 1);
    for (const { phone } of [added, swapped])
        assert.match(world.sms.to(phone).at(-1).body, /ended at .* check on them/);

    const before = await ownerView(home);
    const url = world.url + /\/s\/\w+$/.exec(home.warnings()[0])[0];
    const answered = await fetch(url, { method: 'POST', body: new URLSearchParams({ did: 'called112' }) });
    assert.match(await answered.text(), /Mama has called 112/);
    assert.deepEqual(await ownerView(home), before);
});

test('a robber cannot replace every contact without the PIN, and the duress PIN warns the one that goes', async () => {
    const [free, forced] = await Promise.all([newHome(), newHome()]);
    await world.pass(DAY_MS);
    const [[robber], [friend]] = await Promise.all([addContacts(forced, 1), addContacts(free, 1)]);
    const renumbered = { ...forced.contacts[0], phone: newNumber() };
    await assert.rejects(forced.call('contacts.save', renumbered), { reason: 'pinForContact' });
    const remove = ({ contacts: [input], idToken }, safetyPin) =>
        world.call('owner', { action: 'contacts.remove', id: newKey(), input, safetyPin }, idToken);
    await assert.rejects(remove(forced), { reason: 'pinForContact' });
    await assert.rejects(remove(forced, '1111'), { reason: 'wrongPin' });
    assert.deepEqual(await remove(forced, DURESS), await remove(free, SAFETY));
    await world.pass(SECOND_MS);
    assert.equal(forced.warnings().length, 1);

    await Promise.all([forced.end(DURESS), free.end(DURESS)]);
    await world.pass(SECOND_MS);
    const wasWarned = ({ phone }) => world.sms.to(phone).some(({ body }) => WARNING.test(body));
    assert.deepEqual([forced.warnings().length, wasWarned(robber)], [2, false]);
    // Somebody whom the owner really removed hears nothing more.
    assert.deepEqual([free.texts(), wasWarned(friend)], [[], true]);
});

test('a test cannot pass the warning off as a drill', async () => {
    const home = await newHome();
    await home.end(DURESS);
    await home.call('contacts.drill');
    assert.match(home.texts().at(-1), /warning was real; do not call them\.$/);
    assert.equal((await world.list(userPath(home.uid, 'contacts')))[0].drill.state, 'sent');
});

test('after a warning, no later end or check-in asks the contacts to check on them', async () => {
    const home = await newHome();
    await home.confirm(DURESS);
    await world.pass(SECOND_MS);
    await home.raise();
    await home.session.end();
    assert.match(home.texts().at(-1), /ended an SOS .* warning was real; do not call them\.$/);

    const { id } = await home.startCheckIn();
    await world.pass(2 * HOUR_MS);
    await home.call('sos.confirmCheckIn', { id, pin: SAFETY });
    assert.match(home.texts().at(-1), /checked in .* warning was real; do not call them\.$/);
});

test('a phone gets as many hashes with a duress PIN as without, and the server keeps no salt', async () => {
    const home = await newHome();
    const without = await home.call('account.setDuressPin', { pin: SAFETY, duressPin: null });
    const accepted = (keys) => [SAFETY, DURESS].filter((pin) => keys.hashes.includes(hashAsPhone(keys.salt, pin)));
    assert.deepEqual([accepted(home.keys), accepted(without)], [[SAFETY, DURESS], [SAFETY]]);
    assert.equal(alike(home.keys), alike(without));
    assert.deepEqual(home.keys.hashes, home.keys.hashes.toSorted());
    assert.ok(!JSON.stringify(await allDocuments(process.env.GCLOUD_PROJECT)).includes(without.salt));
    await assert.rejects(home.confirm(DURESS), { reason: 'wrongPin' });

    // A phone that has been offline since still takes the old one.
    await home.end(DURESS);
    assert.equal(home.warnings().length, 1);
});

test('a PIN that a robber chooses warns the contacts too, at most once an hour', async () => {
    const home = await newHome();
    await home.call('account.setSafetyPin', { oldPin: DURESS, pin: '1357' });
    await assert.rejects(home.confirm(DURESS), { reason: 'wrongPin' });
    for (const [pin, warnings] of [
        ['1357', 1],
        [SAFETY, 1],
        ['1357', 2],
    ]) {
        await home.confirm(pin);
        await world.pass(HOUR_MS);
        assert.equal(home.warnings().length, warnings);
    }
});

test('setting it takes the safety PIN and other digits, and not during an SOS', async () => {
    const home = await newHome();
    const set = (pin, duressPin, owner = home) => owner.call('account.setDuressPin', { pin, duressPin });
    const pinOnly = (pin) => home.call('account.setEndsByPinOnly', { pin, endsByPinOnly: true });
    await assert.rejects(set(SAFETY, DURESS, await world.signIn()), { reason: 'noSafetyPin' });
    await assert.rejects(set('1111', '4826'), { reason: 'wrongPin' });
    await assert.rejects(pinOnly('1111'), { reason: 'wrongPin' });
    await assert.rejects(set(SAFETY, SAFETY), /different digits/);
    await home.raise();
    await assert.rejects(set(SAFETY, null), { reason: 'sosActive' });
    await assert.rejects(pinOnly(SAFETY), { reason: 'sosActive' });
});

test('whatever a robber does with one PIN, the same PINs of his work, and none is the safety PIN unless his was', () => {
    const deeds = fc.array(fc.tuple(fc.constantFrom('change', 'setDuress', 'removeDuress'), fc.nat()), {
        maxLength: 8,
    });
    function rob(vault, steps) {
        for (const [index, [deed, pick]] of steps.entries()) {
            const his = [vault.safetyPinHash, ...vault.duressPinHashes].filter((pin) => pin !== 'secret');
            const typed = his[pick % his.length];
            if (deed === 'change') vault = withChangedPin(vault, typed, `his ${index}`);
            else vault = withDuressPin(vault, typed, deed === 'setDuress' ? `his ${index}` : null);
        }
        return [vault.safetyPinHash, ...vault.duressPinHashes];
    }
    check(
        fc.property(deeds, (steps) => {
            const free = rob({ safetyPinHash: 'given', duressPinHashes: [] }, steps);
            assert.deepEqual(rob({ safetyPinHash: 'secret', duressPinHashes: ['given'] }, steps), ['secret', ...free]);
        }),
    );
});
