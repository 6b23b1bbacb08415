import { expect, test } from '../support/fixtures.js';
import { addActivePin, opens } from '../support/lockSteps.js';

test('a householder adds a bridge and what it finds, and those are then ordinary devices', async ({
    app,
    addDevice,
}) => {
    const bridge = await addDevice({ kind: 'bridge', ownerPhone: undefined });
    await app.tap('Add device');
    await app.tap(/^Zigbee or Matter device/);
    await app.sees('You need a bridge first');
    await app.look('bridge-none');
    await app.tap('I have its pairing code');
    await app.type('Pairing code', bridge.pairingCode);
    await app.type('Name', 'Hall bridge');
    await app.tap('Save');
    await app.choosePin();
    await app.button('Add the 4 devices it found').waitFor();
    await app.look('bridge-added');
    await app.tap('Add the 4 devices it found');
    await app.look('bridge-found');
    await app.tap('Add all 4');
    await app.sees('Already added');

    await app.tap(/^Zigbee device/);
    await app.sees('Now put the device into pairing mode');
    await app.look('bridge-searching');
    await expect(() => bridge.change({ pairMotionSensor: true })).toPass();
    await app.tap(/^Motion sensor/);
    await app.type('Name', 'Parlour');
    await app.tap('Save');
    await expect(app.button(/^Parlour.*Online/)).toBeVisible();

    await app.tap(/^Matter device/);
    await app.type('Sharing code', '1234');
    await app.tap('Connect');
    await app.sees(/A sharing code has 11 digits/);
    await app.look('bridge-matter-code');
    await app.tap('Close');

    await app.tap(/^Side gate.*Online/);
    await addActivePin(app, 'Chidi', '048213');
    expect(await opens(bridge, '048213')).toBe(true);

    await app.open('/');
    await app.tap(/^Hall bridge/);
    await app.sees('Working');
    await app.look('bridge');
    await bridge.change({ zigbee: false });
    await app.sees(/No alarm from the bridge’s Zigbee devices can reach you/);
    await expect(app.button(/^Back door.*The bridge cannot hear it/)).toBeVisible();
    await app.look('bridge-zigbee-down');
    await bridge.change({ zigbee: true, status: 'alarm' });
    await app.sees('Call emergency 112');
});
