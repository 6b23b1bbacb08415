import { episodeId } from '../../functions/shared/detectors.js';
import { bringForward } from '../support/bringForward.js';
import { changeField, documentsIn } from '../support/emulatorData.js';
import { expect } from '../support/fixtures.js';
import { credentialsOf } from '../support/phoneCredentials.js';
import { CONTACT_NAME, test } from '../support/sosFixtures.js';

test.use({ permissions: ['geolocation', 'camera', 'microphone'] });

const COOKER = { kind: 'gasDetector', name: 'Cooker', place: 'Kitchen' };

const headlineSays = (app, words) => expect(app.button(/^Protection: /)).toHaveAccessibleName(`Protection: ${words}`);
const rows = (app) => app.page.getByRole('dialog').getByRole('button').filter({ hasText: '›' });

async function follow(app, row) {
    await app.tap(/^Protection: /);
    await app.tap(row);
}

/** Makes every text of an incident's ladder fall due now. */
async function hurryTexts(app, id) {
    const user = `users/${(await credentialsOf(app)).uid}`;
    const [{ fields }] = await documentsIn(user, 'incidents');
    for (const person of fields.people.arrayValue.values) person.mapValue.fields.textAt = { integerValue: Date.now() };
    await changeField(`${user}/incidents/${id}`, 'people', fields);
    await bringForward('incidents.due', id);
}

test('the headline lists what is wrong, worst first, and is green only when all is put right', async ({
    app,
    sos,
    addDevice,
}) => {
    const gas = await addDevice({ ...COOKER, batteryPct: 12 });
    const lock = await addDevice({ kind: 'lock', name: 'Ilẹ̀kùn Olúwatóbilọ́ba Adéyẹmí' });
    await Promise.all([gas.change({ fault: true }), lock.change({ jammed: true })]);
    await sos.setPhone({ permission: 'none' });
    await app.page.evaluate(() => localStorage.setItem('tray:blocked', 'yes'));
    await app.page.reload();
    await headlineSays(app, 'Cooker has a fault and 7 more things to check');
    await expect(app.text('Notifications are off')).toHaveCount(1);
    await app.look('protection-headline');

    await app.tap(/^Protection: /);
    await expect(rows(app)).toContainText([
        'Cooker has a fault',
        'Ilẹ̀kùn Olúwatóbilọ́ba Adéyẹmí is jammed',
        'Unread alert: Lock jammed',
        'Notifications are off',
        'No SOS contacts',
        'Location is not allowed',
        'You have no safety PIN',
        'Cooker has 12% of its battery left',
    ]);
    await app.look('protection-list');
    await app.tap(/^Notifications are off/);
    await app.seesNo('Notifications are off');
    await app.tap(/^Cooker has a fault/);
    await app.sees('Clean it and restart it');
    await app.tap('Back');

    await Promise.all([gas.change({ fault: false, batteryPct: 90 }), lock.change({ jammed: false })]);
    await sos.setPhone({});
    await follow(app, /^You have no safety PIN/);
    await app.sees('Set safety PIN');
    await app.tap('Home');
    await follow(app, /^No SOS contacts/);
    await expect(app.button('Add contact')).toBeVisible();
    await sos.getReady();
    await app.tap('Home');
    await headlineSays(app, 'Unread alert: Lock jammed');
    await follow(app, /^Unread alert/);
    await app.button('Activity').waitFor();
    await app.tap('Home');
    await headlineSays(app, 'Nothing needs you');
    await app.tap(/^Protection: /);
    await app.sees('Every device is reporting');
    await app.look('protection-clear');
    await app.tap('Close');
    await app.seesNo('Every device is reporting');

    await gas.change({ alarm: true });
    await app.tap('Dismiss alert');
    await headlineSays(app, 'Not safe right now');
    await follow(app, /^Cooker: Gas alarm/);
    await app.sees('Do not touch any switch.');
    await gas.change({ alarm: false });
    await expect(app.button(/^Protection: Cooker went off at .* Check the place/)).toBeVisible();
    await follow(app, /^Cooker: Gas alarm at/);
    await app.tap('Mark as checked');
    await app.look('incident-check');
    await app.tap('Yes, it is safe');
    await app.sees('Somebody looked at the place');
    await app.tap('Back');
    await headlineSays(app, 'Nothing needs you');
    await app.goOffline();
    await headlineSays(app, 'This phone is offline');
    await app.look('protection-offline');
});

test('an alarm that nobody sees goes to a neighbour who has no app', async ({ app, sos, addDevice }) => {
    const gas = await addDevice(COOKER);
    await sos.getReady();
    for (const name of ['Home', /^Cooker/, /Add your family/, 'Add somebody to text']) await app.tap(name);
    await app.type('Name', CONTACT_NAME);
    await app.type('Phone number', sos.contact);
    await expect(app.button(/^After 2 minutes/, 'radio')).toBeChecked();
    await app.look('neighbour-form');
    await app.tap('Save');
    await app.sees('Texted after 2 minutes, in English');
    await app.tap('Back');
    await app.sees(`And ${CONTACT_NAME}, by text`);
    await app.look('neighbour-chosen');

    await gas.change({ alarm: true });
    await app.sees('Do not touch any switch.');
    expect(await sos.texts()).toEqual([]);
    await hurryTexts(app, episodeId(gas.id, 1));
    await expect.poll(sos.texts).toEqual([expect.stringMatching(/^GAS alarm at Amina Okafor's home, Kitchen/)]);
    await gas.change({ alarm: false });
    await app.tap('Back');
    await app.tap(/^Activity/);
    await app.sees(`${CONTACT_NAME} was texted`);
    await app.tap(/^Gas alarm/);
    for (const words of ['The alarm has stopped', 'Text sent at', 'Not seen yet']) await app.sees(words);
    await app.look('incident-unseen');
    for (const name of ['I have seen this', 'Mark as checked', 'Yes, it is safe']) await app.tap(name);
    await app.sees('All-clear text sent at');
    expect((await sos.texts()).at(-1)).toContain('All clear');
    await app.look('incident-ended', app.text('All-clear text sent at').last());

    for (const name of ['Back', 'Settings', /^Home and people/, new RegExp(CONTACT_NAME)]) await app.tap(name);
    for (const name of ['Stop texting them', 'Stop texting']) await app.tap(name);
    await app.seesNo(CONTACT_NAME);
});
