import { expect, test } from '../support/fixtures.js';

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

    for (const question of ['A PIN to end an SOS', 'Who is it from?', 'Let them find you', 'Keep evidence']) {
        await app.sees(question);
        await app.look(`contacts-set-up-${question.split(' ')[0].toLowerCase()}`);
        await app.tap('Not now');
    }
    expect(uploads.join()).toContain('8050000012');
    expect(uploads.join()).not.toContain('8030000011');

    await app.tap('Add contact');
    await app.type('Name', 'Ngozi');
    for (const [number, words] of [
        [phone, 'That is your own number.'],
        ['+234 805 000 0012', 'Chidi Eze already has that number.'],
        ['+44 7400 123456', 'Trusted · 2 of 5'],
    ]) {
        await app.type('Phone number', number);
        await app.tap('Save');
        await app.sees(words);
    }
    await app.seesNo('New contact');
    await app.look('contacts');

    await app.tap(/^Ngozi/);
    await app.type('Name', 'Ngozi Eze');
    await app.tap('Save');
    await app.tap(/^Ngozi Eze/);
    await app.tap('Delete contact');
    await app.tap('Delete');
    await app.sees('Trusted · 1 of 5');
});
