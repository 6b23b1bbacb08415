import { expect, test, workbench } from '../support/fixtures.js';

test('7. Gas alarm', async ({ app, addDevice, phone }) => {
    const detector = await addDevice({ kind: 'gasDetector', ownerPhone: undefined });
    await app.tap('Add your first device');
    await app.type('Pairing code', detector.pairingCode.toLowerCase());
    await app.type('Name', 'Cooker');
    await app.look('add-device');
    await app.tap('Save');
    await app.tap(/^Cooker/);
    await app.sees('Normal');
    await app.look('detector');

    await detector.change({ alarm: true });
    await expect(app.button('Call emergency 112')).toBeVisible();
    expect(await workbench.pushTo(phone)).toMatchObject([{ body: expect.stringContaining('Gas alarm: Cooker') }]);
    await app.look('alarm');

    await app.tap('Dismiss alert');
    await app.sees('Gas alarm: Cooker');
    await detector.change({ alarm: false });
    await app.seesNo('Gas alarm');
});
