import { AppDriver } from '../support/AppDriver.js';
import { expect } from '../support/fixtures.js';
import { IN_LAGOS, test } from '../support/sosFixtures.js';

test('contacts come from the address book or the keyboard, and the first one sets SOS up', async ({ app, phone }) => {
    const uploads = [];
    app.page.on('request', (request) => uploads.push(request.postData()));
    await app.tap('SOS');
    await app.sees('SOS needs a trusted contact');
    await expect(app.button('Call 112')).toBeVisible();
    await app.look('sos-no-contacts');
    await app.tap('Add a contact');
    await app.sees('Who should hear your SOS?');
    await app.look('contacts-empty');

    await app.tap('Add contact');
    await app.tap('From address book');
    await app.tap('Estate office');
    await app.sees(/landline/);
    await app.look('contact-new');
    await app.tap('From address book');
    await app.tap('Chidi Eze');
    await expect(app.button(/^080\d /)).toHaveCount(2);
    await app.look('contact-which-number');
    await app.tap(/^0805 000 0012/);
    await app.tap('Save');

    for (const [step, question] of Object.entries({
        pin: 'Set up your safety PIN',
        name: 'What is your name?',
        location: 'Let your contacts find you',
        evidence: 'Allow photos and audio',
    })) {
        await app.sees(question);
        await app.look(`contacts-set-up-${step}`);
        await app.tap('Not now');
    }
    expect(uploads.join()).toContain('8050000012');
    expect(uploads.join()).not.toContain('8030000011');

    await app.tap('Add contact');
    await app.type('Name', 'Ngozi');
    for (const [number, words] of [
        [phone, 'That is your own number.'],
        ['+234 805 000 0012', 'Chidi Eze already has that number.'],
        ['+44 7400 123456', 'Trusted contacts · 2 of 5'],
    ]) {
        await app.type('Phone number', number);
        await app.tap('Save');
        await app.sees(words);
    }
    await app.seesNo('New contact');
    await app.look('contacts');
    await app.tap(/^Check-in/);
    await app.sees('Set a safety PIN first');
    await app.look('check-in-no-pin');
    await app.tap('Back');
    await app.tap(/^SOS options/);
    await app.sees('Add a tracker');
    await expect(app.button('Set safety PIN')).toBeVisible();
    await app.look('sos-options-no-pin');
    await app.tap('Back');

    await app.tap(/^Ngozi/);
    await app.type('Name', 'Ngozi Eze');
    await app.tap('Save');
    await app.tap(/^Ngozi Eze/);
    await app.look('contact-edit');
    await app.tap('Delete contact');
    await app.look('contact-delete');
    await app.tap('Delete');
    await app.sees('Trusted contacts · 1 of 5');

    await app.goOffline();
    await app.sees(/^Offline, last updated/);
    await app.look('contacts-offline');
});

test.describe('once SOS is set up', () => {
    test.use(IN_LAGOS);

    test('a drill sends a TEST with a working link, three times a day', async ({ app, sos }) => {
        await sos.getReady();
        await app.look('contacts-tools');
        for (const count of [1, 2, 3]) {
            await app.tap(/^Send a test/);
            await app.sees(count === 1 ? 'Not tested yet' : /^Text sent /);
            await app.tap('Send test');
            await app.sees('Now ask each contact whether it arrived');
            if (count === 1) await app.look('drill-sent');
            await app.tap('Done');
        }
        await app.tap(/^Send a test/);
        await app.tap('Send test');
        await app.sees(/You can send 3 tests a day\. Try again in 2[34] h/);
        await app.look('drill-limit');

        expect(await sos.texts()).toEqual(Array(3).fill(expect.stringMatching(/^TEST/)));
        const link = new AppDriver(await sos.openLink());
        await link.sees('This is only a test');
        await link.look('link-drill');
    });
});
