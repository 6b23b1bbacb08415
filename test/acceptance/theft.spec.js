import { DEMO } from '../../dev/demo/account.js';
import { AppDriver } from '../support/AppDriver.js';
import { HOME, north } from '../support/drives.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { credentialsOf } from '../support/phoneCredentials.js';

const PARKED = { ...HOME, speedKmh: 0 };

test('a car that is taken at Night rings, is reported stolen, is cut once it stops, and is armed again by hand', async ({
    app,
    addDevice,
    context,
    phone,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const clipboard = () => app.page.evaluate(() => navigator.clipboard.readText());
    const tracker = await addDevice({ kind: 'tracker', name: 'Corolla', fix: PARKED });
    await (await credentialsOf(app)).call('account.setSafetyPin', { pin: DEMO.safetyPin });
    await workbench.post('mode', { ownerPhone: phone, mode: 'night' });
    await expect(app.button(/^Corolla/)).toContainText('Armed');
    await app.look('theft-home-armed');

    for (const metres of [250, 400]) await tracker.change({ fix: { ...north(metres), speedKmh: 58 } });
    await app.sees('Do not chase it');
    await app.look('theft-alarm');
    await app.sees('Ask whether one of the family has it');
    await app.tap('See where it is');
    await app.look('theft-unreported');
    await app.tap('Report stolen');
    await app.type('Number plate', 'lnd 482 kj');
    await app.type('Make and model', 'Toyota Corolla');
    await app.type('Colour', 'Silver');
    await app.look('theft-report');
    await app.tap('Save');
    await app.tap('Copy the link');
    const url = await clipboard();

    await tracker.change({ drive: 'park' });
    await app.sees('tell the police where it is');
    await app.look('theft-stopped');
    await app.tap('Go to the engine cut');
    await app.sees('It has stopped. Cut the engine?', { timeout: 30000 });
    await app.look('theft-reported');
    const police = await context.newPage();
    await police.goto(url);
    await expect(police.getByRole('heading', { name: 'Silver Toyota Corolla, LND 482 KJ' })).toBeVisible();
    await new AppDriver(police).look('stolen-page');
    await app.page.bringToFront();
    await app.tap('Cut the engine');
    await app.sees('people aboard');
    expect((await tracker.facts()).Engine).toBe('not cut');
    await app.tap('Cut engine');
    await app.sees('Engine is cut');

    await app.tap('I have it back');
    await app.type('Safety PIN', DEMO.safetyPin);
    await app.sees(/Not armed yet\. Night arms it/);
    await police.reload();
    await expect(police.getByRole('heading', { name: 'This link has ended' })).toBeVisible();

    await app.tap('Arm this car');
    await app.sees(/Armed since \d\d:\d\d/);
    await app.look('theft-armed');
    await app.tap('Share this position');
    await app.tap('Copy coordinates');
    await expect.poll(clipboard).toBe('6.45770, 3.39470');
    await app.look('theft-share-position');
    await app.tap('Close');

    await tracker.change({ ignition: true });
    await app.sees('Do not chase it');
    await app.tap("It's me");
    await app.type('Safety PIN', DEMO.safetyPin);
    await app.sees(/Not armed yet/);
    await app.seesNo('Theft alarm');

    await tracker.change({ alarm: 'sos' });
    await app.sees('Think before you call the driver');
    await app.look('theft-sos-button');
    await app.tap('Everybody is safe');
    await app.type('Safety PIN', DEMO.safetyPin);
    await app.seesNo('Vehicle SOS');
});
