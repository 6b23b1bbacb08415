import { expect, test } from '../../support/fixtures.js';
import { newNumber } from '../../support/numbers.js';
import { credentialsOf } from '../../support/phoneCredentials.js';
import { CONTACT_NAME, IN_LAGOS } from '../../support/sosFixtures.js';

test.use(IN_LAGOS);

test('an account with only SOS, then a detector whose neighbour is deleted', async ({ app, addDevice }) => {
    const owner = await credentialsOf(app);
    const contactId = 'contact-1';
    await owner.call('contacts.save', { id: contactId, name: 'Ngozi', phone: newNumber() });
    await owner.call('contacts.save', { id: 'contact-2', name: CONTACT_NAME, phone: newNumber() });
    await owner.call('account.setSafetyPin', { pin: '2580' });
    await app.tap('Protection: Only SOS is set up');
    await app.sees('Add a device to watch your home or car.');
    await app.look('protection-only-sos');
    await app.tap('Close');

    const { id: deviceId } = await addDevice({ kind: 'gasDetector', name: 'Ilé ìdáná Olúwafúnmiláyọ̀' });
    await owner.call('detectors.setNeighbour', { deviceId, contactId });
    await owner.call('contacts.remove', { id: contactId });
    await app.sees('Check Ilé ìdáná');
    await app.tap(/^Protection: /);
    await app.sees('No neighbour to text');
    await app.look('protection-neighbour-deleted');
    await app.tap(/Choose someone else/);
    await app.sees('That contact was deleted');
    await app.look('neighbour-deleted', app.text('That contact was deleted'));

    await app.tap(/^Text a neighbour/);
    await app.goOffline();
    await app.tap(new RegExp(CONTACT_NAME), 'radio');
    await app.sees('No connection');
    await expect(app.page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveCount(0);
    await app.look('neighbour-unsaved');
});
