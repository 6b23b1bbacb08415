import { expect, workbench } from '../../support/fixtures.js';
import { newNumber } from '../../support/numbers.js';
import { enterPin, IN_LAGOS, test } from '../../support/sosFixtures.js';

test.use(IN_LAGOS);

const FOUR_MORE = ['Olúwadámilọ́lá Adébáyọ̀-Fáshọlá', 'Mama', 'Ìfẹ́olúwakìítán Akíntúndé', 'Ɗanjuma Abubakar'];

test('a check-in with no contacts, and an address book that is denied', async ({ app, sos }) => {
    await app.open('/check-in');
    await app.sees('Add a contact first');
    await app.look('check-in-no-contacts');

    await sos.setPhone({ addressBook: 'denied' });
    await app.tap('Go to Contacts');
    await app.tap('Add contact');
    await app.tap('From address book');
    await app.button('Open settings').waitFor();
    await app.look('contact-address-book-denied');
});

test('five contacts, one of whom neither a drill nor an SOS reaches', async ({ app, sos }) => {
    await sos.getReady();
    for (const name of FOUR_MORE) {
        await app.tap('Add contact');
        await app.type('Name', name);
        await app.type('Phone number', newNumber());
        await app.tap('Save');
        await app.seesNo('New contact');
    }
    await workbench.post('sms/refuse', { to: sos.contact, refuse: true });
    await app.tap(/^Send a test/);
    await expect(app.text('Not tested yet')).toHaveCount(5);
    await app.look('drill-new');
    await app.tap('Send test');
    await expect(app.text(/^Text sent /)).toHaveCount(4);
    await app.sees(/Not sent yet|Could not be texted/);
    await app.look('drill-failed');
    await app.tap('Done');
    await app.text('Trusted contacts · 5 of 5').scrollIntoViewIfNeeded();
    await app.sees('Your SOS test may not have reached them');
    await expect(app.button('Add contact')).toHaveCount(0);
    await app.look('contacts-five');

    await app.tap('SOS');
    await app.sees('Text sent to 4 of 5 contacts', { timeout: 40000 });
    await app.look('sos-five-contacts');
});

test('a phone whose keychain has lost the safety PIN asks for it once', async ({ app, sos }) => {
    await sos.getReady();
    await app.page.evaluate(() => localStorage.removeItem('secure:safetyPin'));
    await app.open('/contacts');
    await app.tap(/Not on this phone yet/);
    await app.sees('Enter your PIN once on this phone');
    await app.look('contacts-set-up-pin-again');
    await enterPin(app, '2580');
    await expect(app.page.getByText('Not on this phone yet')).toHaveCount(0);
});
