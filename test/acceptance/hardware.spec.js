import { MOCK_TOKEN, MOCK_TRACKER } from '../../dev/hardware/mockTraccar.js';
import { URLS } from '../../dev/thisCopy.js';
import { HOME } from '../support/drives.js';
import { expect, test } from '../support/fixtures.js';
import { forwarded, osmandFields, sendForm, sendJson, sendQuery } from '../support/ownHardware.js';

const CAR = 'Ọkọ̀ Bàbá Olúwadámilọ́lá';
const LANDING = 'Ọ̀dẹ̀dẹ̀ òkè ilé Mọ́remí';

const going = (speedKmh) => ({ ...HOME, at: Date.now(), speedKmh, heading: 90 });

async function choose(app, row, name) {
    await app.tap('Add your first device');
    await app.tap(row);
    await app.type('Name', name);
}

async function copy(app, label) {
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.tap(`Copy ${label}`);
    await app.sees(`${label} copied`);
    return app.page.evaluate('navigator.clipboard.readText()');
}

test('a spare phone becomes a tracker, and its address can be replaced', async ({ app }) => {
    await choose(app, /^Spare phone/, CAR);
    await app.tap('Continue');
    await app.sees('Waiting for a report');
    await app.look('own-phone-waiting');
    await app.tap('Back');
    await app.sees('Have you copied the address?');
    await app.look('own-phone-leaving');
    await app.tap('Stay');
    const first = await copy(app, 'Secret address');
    await sendForm(first, osmandFields(going(42)));
    await app.sees(`${CAR} has reported`);
    await app.tap('Done');
    await app.choosePin();
    await app.tap(new RegExp(`^${CAR}.*On a trip`));

    await app.tap('Device settings');
    await app.tap(/^Secret address/);
    await app.seesNo(first);
    await app.look('own-phone-replace');
    await app.tap('Replace');
    await app.sees('Waiting for a report');
    await app.look('own-phone-replaced');
    await app.tap('Close');
    await app.sees('Have you copied the address?');
    await app.tap('Stay');
    const second = await copy(app, 'Secret address');
    expect([await sendQuery(first), await sendQuery(second, { id: '1' })]).toEqual([410, 200]);
    await app.sees(`${CAR} has reported`);
    expect(await app.page.evaluate('JSON.stringify(localStorage)')).not.toContain(second.slice(-32));
    for (const name of ['Close', 'Leave']) await app.tap(name);
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a wired tracker reports and is cut through Traccar', async ({ app, request }) => {
    await choose(app, /^Wired tracker/, CAR);
    await app.tap('Continue');
    await app.sees('Enter the tracker’s ID');
    await app.type('Tracker ID', MOCK_TRACKER.uniqueId);
    await app.look('own-tracker-form');
    await app.tap('Continue');
    const address = await copy(app, 'Secret address');
    await app.seesNo(/Traccar/);
    await app.tap('Send to your installer');
    const message = () => app.page.evaluate('navigator.clipboard.readText()');
    await expect.poll(message).toMatch(new RegExp(`${MOCK_TRACKER.uniqueId}.*forward\\.url.*${address}$`, 's'));
    await sendJson(address, forwarded(going(0), { device: { id: 18, uniqueId: '42' } }));
    await app.sees(`whether ${MOCK_TRACKER.uniqueId} is the right ID`);
    await app.look('own-tracker-waiting');
    await sendJson(address, forwarded(going(0)));
    await app.tap('Done');
    await app.choosePin();
    await app.tap(new RegExp(`^${CAR}`));
    await app.sees('No trips yet');
    await expect(app.button('Controls', 'tab')).toHaveCount(0);

    await app.tap('Device settings');
    await app.tap(/^Engine control/);
    await app.type('Tracking website', 'gps.example');
    await app.type('Access key', 'expired');
    await app.tap('Save');
    await app.sees('The website refused that access key');
    await app.look('own-tracker-link');
    await app.type('Access key', MOCK_TOKEN);
    await app.tap('Save');
    await app.sees('It is on, through gps.example');
    await app.look('own-tracker-settings');
    await app.tap(/^Engine control/);
    await expect(app.field('Access key')).toHaveValue('');
    await app.look('own-tracker-linked');
    await app.tap('Close');
    await app.tap('Back');

    await app.tap('Controls', 'tab');
    await app.tap('Cut engine');
    await sendJson(address, forwarded(going(0)));
    await app.tap('Cut engine');
    const commands = async () => (await request.get(`${URLS.workbench}/api/traccar-commands`)).text();
    await expect.poll(commands).toContain('engineStop');
    await app.sees('Engine may be cut');
    await sendJson(address, forwarded(going(0), { attributes: { result: 'DYD=Success!' } }));
    await app.sees('Engine is cut');
});

test('a Shelly smoke alarm reports alarms only', async ({ app }) => {
    await choose(app, /^Shelly smoke detector/, LANDING);
    await app.look('own-alarm-form');
    await app.tap('Continue');
    await app.sees('Press its test button');
    await app.look('own-alarm-waiting');
    const [alarm, clear] = [await copy(app, 'Alarm address'), await copy(app, 'Alarm off address')];
    await fetch((await copy(app, 'Test address')).replace(/\$\{.*\}/, '86'));
    await app.tap('Dismiss alert');
    await app.sees(`${LANDING} has reported`);
    await app.sees('That shows that one address works');
    await app.look('own-alarm-heard');
    await app.tap('Done');
    await app.choosePin();

    await app.sees('Reports alarms only');
    await app.seesNo(/online|offline|reporting/i);
    await app.look('own-alarm-home');
    await app.tap(new RegExp(`^${LANDING}`));
    await app.sees('Last tested');
    await app.seesNo(/online|offline|^Normal|Sensitivity|Test alarm/i);
    await app.look('own-alarm');

    await fetch(alarm);
    await app.tap('Dismiss alert');
    await app.sees('It has not said that it has stopped');
    await app.seesNo('contact lost');
    await fetch(clear);
    await app.sees('No alarm reported');
});
