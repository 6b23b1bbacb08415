import { signInOwner } from '../../../bench/support/owner.js';
import { expect, test, workbench } from '../../support/fixtures.js';
import { newNumber } from '../../support/numbers.js';

const VILLAGE = 'Ilé Bàbá Adéṣínà';

test('two homes: a device is moved, its trouble shows from the other, and somebody asks to join', async ({
    app,
    addDevice,
}) => {
    await addDevice({ kind: 'lock', name: 'Back door' });
    const smoke = await addDevice({ kind: 'smokeDetector', name: 'Landing smoke' });
    const tracker = await addDevice({ kind: 'tracker', ownerPhone: undefined });
    await expect(app.button('Home to show', 'radiogroup')).toHaveCount(0);
    await app.open('/homes');
    await app.tap('Add another home');
    await app.type('Home name', VILLAGE);
    await app.tap('Save');
    await app.sees('Owner · 0 devices');
    await app.look('homes-list');

    await app.open(`/device-settings/${smoke.id}`);
    await app.tap(/^Its home/);
    await app.look('homes-move');
    await app.tap(VILLAGE, 'radio');
    await expect(app.button(`Its home ${VILLAGE}`)).toBeVisible();
    await app.look('homes-device-settings');
    await app.tap('Back');
    await smoke.change({ fault: true });
    await app.sees(`${VILLAGE}: Landing smoke has a fault`);
    await expect(app.button(/^Landing smoke/)).toHaveCount(0);
    await app.look('homes-switcher');
    await app.tap(`${VILLAGE} · 1 to check`, 'radio');
    await expect(app.button(/^Landing smoke/)).toBeVisible();

    for (const name of ['Add device', 'Tracker']) await app.tap(name);
    await app.type('Pairing code', tracker.pairingCode);
    await app.type('Name', 'Hilux');
    await expect(app.button(VILLAGE, 'radio')).toBeChecked();
    await app.look('homes-add-device', app.text('Which home is it in?'));
    for (const name of ['Save', 'Done']) await app.tap(name);
    await expect(app.button(/^Hilux/)).toBeVisible();

    const stranger = await signInOwner();
    await stranger.call('homes.askToJoin', { pairingCode: smoke.pairingCode });
    await stranger.close();
    await app.sees(`asks to join ${VILLAGE}`);
    await app.look('homes-join-request');
    await app.tap('Ignore this request');
    await app.seesNo('asks to join');
});

test('somebody asks for an invitation, joins as staff, chooses a language and leaves', async ({
    app,
    phone,
    addDevice,
}) => {
    const ownerPhone = newNumber();
    const owned = await addDevice({ kind: 'tracker', ownerPhone });
    for (const name of ['Add your first device', 'Tracker']) await app.tap(name);
    await app.type('Pairing code', owned.pairingCode);
    await app.type('Name', 'Hilux');
    await app.tap('Save');
    await app.sees('Do you live or work there?');
    await app.look('homes-ask');
    await app.tap('Ask for an invitation');
    await app.sees('You have asked its owner');

    await workbench.post('members', { ownerPhone, phone, role: 'staff', name: 'Musa' });
    await app.open('/');
    await app.sees('No device is shown to you');
    await app.look('homes-nothing-shown');
    for (const name of ['Settings', /^Alert language/]) await app.tap(name);
    await app.look('homes-language');
    await app.tap('Hausa', 'radio');
    await expect(app.button('Alert language Hausa')).toBeVisible();
    await app.tap(/^Home and people/);
    await app.look('homes-joined');
    await app.tap('Leave this home');
    await app.sees('Its alarms will stop reaching you.');
    await app.look('homes-leave');
    await app.tap('Leave');
    await app.sees('Name this home');
});
