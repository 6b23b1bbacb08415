import { readFileSync } from 'node:fs';

import { signInOwner } from '../../bench/support/owner.js';
import { PROJECT_ID } from '../../dev/addresses.js';
import { mediaStore } from '../../dev/functions/providers.js';
import { URLS } from '../../dev/thisCopy.js';
import { AppDriver } from '../support/AppDriver.js';
import { bringForward } from '../support/bringForward.js';
import { allDocuments, signInRecordsOf, skipEvidenceHold } from '../support/emulatorData.js';
import { cutEngine, exerciseEveryFeature, SAFETY_PIN } from '../support/everyFeature.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { savePin } from '../support/lockSteps.js';
import { newNumber } from '../support/numbers.js';
import { readPhoneStorage } from '../support/phoneStorage.js';

const ERASED = { timeout: 90_000 };

async function saveSnapshot(app) {
    await app.tap(/^Gate camera/);
    // The buttons move down as the picture starts, which would take one from under the tap.
    await app.sees(/^LIVE$/);
    await app.tap('Snapshot');
    await app.sees(/saved/i);
    await app.tap('Back');
}

async function typePins(app, label, pins) {
    for (const pin of pins) {
        await expect(app.field(label)).toHaveValue('');
        await app.type(label, pin);
    }
}

async function expectPhoneCleared({ page }, marks) {
    async function leftovers() {
        const { values, files } = await readPhoneStorage(page);
        const stored = JSON.stringify(values);
        return [...files, ...[...marks, 'safetyPin', 'firebase:authUser'].filter((mark) => stored.includes(mark))];
    }
    await expect.poll(leftovers).toEqual([]);
}

test('Settings saves theme, name and PIN, and sign-out leaves nothing for the next account', async ({
    app,
    phone,
    addDevice,
}) => {
    await addDevice({ kind: 'camera', name: 'Gate camera' });
    await app.sees('Protect your devices with a safety PIN');
    await app.look('home-asks-for-pin');
    await app.tap('Not now');
    await saveSnapshot(app);
    await app.seesNo('Protect your devices with a safety PIN');
    await app.seesNo('Snapshot saved to Media');
    await app.tap('Settings');
    await app.look('settings-new');
    await app.tap(/^Add your name/);
    await app.type('Your name', '  Olúwafúnmiláyọ̀   Adébáyọ̀-Ọláṣùbọ̀mí ');
    await app.look('settings-name');
    await app.tap('Save');
    await app.sees('Olúwafúnmiláyọ̀ Adébáyọ̀-Ọláṣùbọ̀mí');
    await app.look('settings');

    await app.tap(/Set safety PIN/);
    await typePins(app, 'Safety PIN', ['2468', '2468']);
    await app.sees('Safety PIN saved');
    await app.tap(/Change safety PIN/);
    await typePins(app, 'Safety PIN', ['1357']);
    await app.sees('Wrong PIN');
    await app.look('settings-pin');
    await typePins(app, 'Safety PIN', ['2468']);
    await typePins(app, 'New safety PIN', [SAFETY_PIN, SAFETY_PIN]);
    await expect(app.field('New safety PIN')).toHaveCount(0);
    expect((await readPhoneStorage(app.page)).values['secure:safetyPin']).toContain('"hashes"');

    await app.tap('Privacy');
    await app.sees('30 days after the SOS ends');
    await app.look('privacy');
    await app.tap('Back');
    for (const theme of ['Light', 'System']) {
        await app.tap(theme, 'radio');
        await expect(app.button(theme, 'radio')).toBeChecked();
    }

    await app.goOffline();
    await app.tap('Sign out');
    await app.sees('Saved clips and snapshots: 1');
    await app.look('sign-out');
    await app.tap('Sign out');
    await app.sees('No connection');
    await app.goOnline();
    await expect(async () => {
        await app.tap('Sign out');
        await app.sees('Sign in with your mobile number', { timeout: 10000 });
    }).toPass();
    await expectPhoneCleared(app, [phone, 'Gate camera', 'Adé']);

    await app.signIn(newNumber());
    await app.sees('Add your first device');
    await app.tap('Media');
    await app.sees('Nothing saved yet');
});

test('an account that used every feature is exported, deleted, and found nowhere', async ({
    visitor: app,
    addDevice,
    browser,
}) => {
    const owner = await signInOwner();
    await owner.close();
    const used = await exerciseEveryFeature(owner, { now: Date.now, mediaStore });
    await cutEngine(owner, used.tracker);
    await addDevice({ kind: 'camera', name: 'Gate camera', ownerPhone: owner.phone });
    const lock = await addDevice({ kind: 'lock', name: 'Side door', pinLength: 6, ownerPhone: owner.phone });
    const opens = async () => (await lock.change({ keypad: '582047' })).opened;

    const otherPhone = new AppDriver(await browser.newPage());
    await otherPhone.signIn(owner.phone, SAFETY_PIN);
    await otherPhone.sees('Gate camera');
    await otherPhone.page.goto('about:blank');
    await app.signIn(owner.phone, SAFETY_PIN);
    await saveSnapshot(app);
    await app.tap(/Side door/);
    await savePin(app, 'Bisi', '582047');
    await expect.poll(opens).toBe(true);
    await lock.change({ powered: false });

    for (const name of ['Done', 'Back', 'Settings']) await app.tap(name);
    await app.tap('Export my data');
    await app.look('export');
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export')]);
    const text = readFileSync(await download.path(), 'utf8');
    const { profile, devices, contacts, sosSessions } = JSON.parse(text);
    const named = (name) => devices.find((device) => device.name === name);
    expect([profile.phone, contacts[0].name, sosSessions[0].evidence.length]).toEqual([owner.phone, 'Ngozi', 1]);
    expect(named('Back door').accessEvents[0].guestName).toBe('Chidi');
    expect(JSON.stringify(named('Corolla'))).toContain('6.5244,3.3792');
    expect(text).not.toMatch(new RegExp(`${used.shareToken}|Hash|"0482137"`));

    await app.tap('Delete account');
    await app.sees('Corolla: the engine is still cut');
    await app.look('delete-account');
    await app.tap('Delete account');
    await app.look('delete-account-confirm');
    await app.tap('Delete');
    await typePins(app, 'Safety PIN', ['0000']);
    await app.sees('Wrong PIN');
    await typePins(app, 'Safety PIN', [SAFETY_PIN]);
    await app.sees('so you cannot delete your account before');
    await app.look('delete-account-pin');
    await skipEvidenceHold(used.sessionPath);
    await typePins(app, 'Safety PIN', [SAFETY_PIN]);
    await app.sees('This PIN may still open the door: Chidi');
    await app.sees('This PIN may still open the door: Bisi');
    await app.look('delete-account-risks');
    await app.tap('Delete anyway');
    await app.sees('Your account was deleted');

    const marks = [owner.uid, owner.phone, contacts[0].phone, ...devices.map(({ id }) => id)];
    const isMarked = (item) => marks.some((mark) => JSON.stringify(item).includes(mark));
    const left = async () => (await allDocuments(PROJECT_ID)).filter(isMarked);
    // Erasure runs again an hour later, for whatever was on its way.
    await expect.poll(async () => JSON.stringify(await left()), ERASED).toContain('secondPass');
    for (const { path, fields } of await left()) {
        expect(path).toMatch(/^jobs\//);
        await bringForward(fields.type.stringValue, fields.key.stringValue);
    }
    await expect.poll(left, ERASED).toEqual([]);
    expect(await signInRecordsOf(PROJECT_ID, owner.phone)).toEqual([]);
    expect((await workbench.get('media')).filter(isMarked)).toEqual([]);
    expect((await fetch(`${URLS.functions}/s/${used.shareToken}`)).status).toBe(404);
    await otherPhone.open('/');
    await otherPhone.sees('The account was deleted');
    await otherPhone.look('phone-account-deleted');
    for (const each of [app, otherPhone]) await expectPhoneCleared(each, marks);
    await otherPhone.page.close();

    await lock.change({ powered: true });
    await expect.poll(opens).toBe(false);
});
