import { DEMO } from '../../dev/demo/account.js';
import { expect, test, workbench } from '../support/fixtures.js';

const PIN = DEMO.safetyPin;
const DOOR = { kind: 'doorSensor', name: 'Front door', place: 'Porch' };

test('Night names an open door first, a break-in rings and sounds the siren, and the PIN ends it', async ({
    app,
    addDevice,
    phone,
}) => {
    await addDevice({ kind: 'coDetector', name: 'Generator fumes', place: 'Bedroom' });
    await app.sees('Normal');
    await expect(app.button('Night', 'radio')).toHaveCount(0);

    const door = await addDevice(DOOR);
    const hall = await addDevice({ kind: 'motionSensor', name: 'Hall', place: 'Downstairs' });
    const siren = await addDevice({ kind: 'siren', name: 'Yard siren' });
    await door.change({ open: true });
    await app.sees(/^Open$/);
    await app.look('modes-off');
    await app.tap('Night', 'radio');
    await app.sees('Front door is open');
    await app.look('modes-gaps');
    await app.tap('Turn Night on anyway');
    await app.type('Safety PIN', PIN);
    await app.sees('Type it once more');
    await app.type('Safety PIN', PIN);
    await app.sees('Night is on, but is not watching Front door.');
    await app.look('modes-night-with-gap');

    await door.change({ open: false });
    await app.sees(/Night has been on since/);
    await hall.change({ motion: true });
    expect(await workbench.pushTo(phone)).toEqual([]);

    // The door opens and shuts again while the internet is down.
    for (const change of [{ internet: false }, { open: true }, { open: false }, { internet: true }])
        await door.change(change);
    await app.sees('Do not confront anybody.');
    await app.sees(/Door opened at \d\d:\d\d/);
    await expect.poll(async () => (await siren.facts()).Siren).toBe('SOUNDING');
    await hall.change({ motion: true });
    await app.look('modes-break-in');

    await app.tap('End this alarm for everybody');
    await app.look('modes-end-break-in');
    await app.type('Safety PIN', PIN);
    await app.sees(/Night has been on since/);
    await expect.poll(async () => (await siren.facts()).Siren).toBe('quiet');

    await app.open(`/incident/${(await workbench.pushTo(phone))[0].data.incidentId}`);
    await app.sees(/Hall \(Downstairs\) sensed movement/);
    await app.look('modes-false-alarm');
});

test('a schedule and a device’s choice are saved, and a fingerprint lowers the mode once it is set up', async ({
    app,
    addDevice,
    phone,
}) => {
    await addDevice(DOOR);
    await app.page.evaluate(() => localStorage.setItem('dev:phone', JSON.stringify({ lock: 'biometric' })));
    await workbench.post('mode', { ownerPhone: phone, mode: 'away' });
    await app.sees(/You have \d+ s to leave/);
    await app.look('modes-leaving');

    await app.tap('Modes and schedule');
    await app.tap('Add a time');
    await app.type('Starts', '10:30 pm');
    await app.look('modes-schedule-form');
    await app.tap('Save');
    await app.type('Safety PIN', PIN);
    await app.sees(/^Every day from 22:30 to 05:00 the next day$/);
    await app.look('modes-screen');

    await app.tap(/^Front door/);
    await app.tap('Away only', 'radio');
    await app.type('Safety PIN', PIN);
    await app.seesNo('Saving…');
    await app.look('modes-sensor');
    await app.tap('Back');
    await app.sees('Rings only in Away');
    await app.tap('Back');

    await app.tap('Night', 'radio');
    await app.tap('Use my fingerprint next time', 'switch');
    await app.look('modes-lower');
    await app.type('Safety PIN', PIN);
    await expect(app.button('Night', 'radio')).toBeChecked();
    await app.page.waitForFunction(() => localStorage.getItem('secure:fingerprintKeyPinId'));
    await app.tap('Off', 'radio');
    await app.tap('Use fingerprint');
    await app.tap('Unlock');
    await app.sees('Night starts at 22:30.');
});
