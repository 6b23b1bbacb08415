import { expect, test, workbench } from '../support/fixtures.js';
import { newNumber } from '../support/numbers.js';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 6.4541, longitude: 3.3947 } });

async function addContact(app) {
    const contact = newNumber();
    await app.tap('Contacts');
    await app.tap('Add contact');
    await app.type('Name', 'Ada');
    await app.type('Phone number', contact);
    await app.look('contact-new');
    await app.tap('Save');
    await app.type('Safety PIN', '2580');
    await app.sees('Type it once more');
    await app.type('Safety PIN', '2580');
    await expect(app.field('Safety PIN')).toHaveCount(0);
    return contact;
}

test('8. SOS cancel', async ({ app }) => {
    const contact = await addContact(app);
    await app.tap('SOS');
    const report = app.page.waitForResponse(
        (response) => response.url().endsWith('/sos') && response.request().method() === 'POST',
    );
    await app.tap('Cancel');
    expect((await report).request().postDataJSON().data.input.status).toBe('cancelled');
    await app.page.waitForTimeout(6000);
    expect(await workbench.smsTo(contact)).toEqual([]);
});

test('9. SOS end', async ({ app }) => {
    const contact = await addContact(app);
    await app.tap('SOS');
    await expect.poll(() => workbench.smsTo(contact)).toHaveLength(1);
    const [link] = /http\S+/.exec((await workbench.smsTo(contact))[0].body);
    const linkText = async () => (await fetch(link)).text();
    await expect.poll(linkText).toContain('6.45410, 3.39470');

    await app.tap('End SOS');
    await app.field('Safety PIN').waitFor();
    await app.page.keyboard.type('2580');
    await expect.poll(linkText).toContain('ended');
});
