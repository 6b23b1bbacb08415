import { test } from '../../support/fixtures.js';

test.beforeEach(({ app }) => app.tap('Add your first device'));

test('a gas alarm’s guide', async ({ app }) => {
    await app.tap(/^Wired gas detector/);
    await app.type('Name', 'Ilé ìdáná Màmá Olúwadámilọ́lá');
    await app.sees('a certified gas alarm');
    await app.tap('Continue');
    await app.seesNo('webhooks');
    await app.tap('Steps for the installer');
    await app.sees('webhooks');
    await app.look('own-gas-alarm-waiting');
});

test('the set-up forms ask before what was typed is lost', async ({ app }) => {
    await app.tap(/^Spare phone/);
    await app.type('Name', 'Ọkọ̀ Bàbá Olúwadámilọ́lá');
    await app.sees('It cannot cut the engine');
    await app.look('own-phone-form');
    await app.tap('Back');
    await app.sees('Leave without adding it?');
    await app.look('own-form-leaving');
    await app.tap('Leave');
});
