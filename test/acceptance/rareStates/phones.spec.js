import { AppDriver } from '../../support/AppDriver.js';
import { test } from '../../support/fixtures.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

test('Phones with no safety PIN, during a reset, and offline', async ({ app, browser, phone }) => {
    const second = new AppDriver(await browser.newPage());
    await second.signIn(phone);
    for (const name of ['Settings', /^Phones/]) await app.tap(name);
    await app.sees('You have no safety PIN');
    await app.sees('Sign out the others');
    await app.look('phones-no-pin');
    await app.tap('Sign out the others');
    await app.sees('Sign them out');
    await app.look('phones-sign-out-no-pin');
    await app.tap('Cancel');

    await (await credentialsOf(app)).call('account.setSafetyPin', { pin: '2580' });
    for (const name of ['Forgot your PIN?', 'Start the reset']) await second.tap(name);
    await second.sees('Wait until');
    await second.open('/phones');
    await second.sees('Choose a new one from');
    await second.look('new-phone-resetting');
    await second.page.close();

    await app.sees('Asked to reset your PIN');
    await app.goOffline();
    await app.sees('Offline, last updated');
    await app.look('phones-offline');
});
