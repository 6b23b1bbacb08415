import { test } from '../../support/fixtures.js';
import { newNumber } from '../../support/numbers.js';
import { credentialsOf } from '../../support/phoneCredentials.js';
import { CONTACT_NAME, IN_LAGOS } from '../../support/sosFixtures.js';

test.use(IN_LAGOS);

test('an account with only SOS', async ({ app }) => {
    const owner = await credentialsOf(app);
    await owner.call('contacts.save', { id: 'contact-1', name: 'Ngozi', phone: newNumber() });
    await owner.call('contacts.save', { id: 'contact-2', name: CONTACT_NAME, phone: newNumber() });
    await owner.call('account.setSafetyPin', { pin: '2580' });
    await app.tap('Protection: Only SOS is set up');
    await app.sees('Add a device to watch your home or car.');
    await app.look('protection-only-sos');
});
