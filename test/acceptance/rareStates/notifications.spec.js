import { userPath } from '../../../functions/shared/paths.js';
import { changeField } from '../../support/emulatorData.js';
import { expect, test } from '../../support/fixtures.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const OUTCOMES = {
    notSetUp: 'Push is not set up on this phone.',
    failed: 'The push service did not take it.',
    muted: 'Test sent, but it cannot ring',
};

const isRegistration = (request) => request.postData()?.includes('registerPush');

async function lookAt(app, name, words) {
    await app.sees(words);
    await app.look(name, app.text(words).first());
}

/** Restarts the app, with `answer(route)` deciding what becomes of its registration for push. */
async function restartRegistering(app, answer) {
    await app.page.route('**/owner', (route) => (isRegistration(route.request()) ? answer(route) : route.continue()));
    await app.open('/');
}

test('the locked-screen test says how it went', async ({ app }) => {
    const { uid } = await credentialsOf(app);
    const registered = app.page.waitForResponse((response) => isRegistration(response.request()));
    await Promise.all([app.open('/notifications'), registered]);
    await app.tap('Test locked screen');
    await app.text('Test sent. Did it ring?').waitFor();
    await lookAt(app, 'lock-screen-test-sent', 'Test sent. Did it ring?');
    for (const [outcome, words] of Object.entries(OUTCOMES)) {
        const pushTest = { mapValue: { fields: { outcome: { stringValue: outcome } } } };
        await changeField(userPath(uid), 'pushTest.outcome', { pushTest });
        await app.sees(words);
    }
    await lookAt(app, 'lock-screen-test-muted', OUTCOMES.muted);
});

test('push that is not set up, or cannot be, is said on Home and in Notifications', async ({ app }) => {
    await restartRegistering(app, (route) => route.abort());
    await app.sees('Push could not be set up');

    await restartRegistering(app, async (route) => {
        const { data } = route.request().postDataJSON();
        const postData = { data: { ...data, input: { ...data.input, pushToken: null } } };
        await route.fulfill({ response: await route.fetch({ postData }), json: { result: { pushSetUp: false } } });
    });
    await app.tap(/^Protection: Push is not set up/);
    await app.sees('It comes by text');
    await app.look('protection-no-push');
    await app.tap(/Go to notification settings/);
    await app.sees('Defaults for new devices');
    await app.look('notifications-no-push');
    await app.tap('Test locked screen');
    await lookAt(app, 'lock-screen-test-refused', 'so no test can be sent');

    await app.page.evaluate(() => localStorage.setItem('tray:blocked', 'yes'));
    await app.page.reload();
    await app.sees('Turn on notifications');
    await app.look('notifications-off');
});

test('a channel says that it is saving, and why it did not save', async ({ app }) => {
    for (const name of ['Settings', /^Notification defaults/]) await app.tap(name);
    await app.page.route('**/documents:commit*', (route) => route.abort());
    await app.tap('Push', 'switch');
    await app.sees('No connection');
    await expect(app.button('Push', 'switch')).toBeChecked();

    await app.page.route('**/documents:commit*', () => {});
    await app.tap('SMS', 'switch');
    await app.sees('Saving…');
    await app.look('channels-unsaved');
});

test('Activity opens offline, and says how old it is', async ({ app, addDevice }) => {
    await addDevice({ kind: 'smokeDetector', name: 'Yàrá Olúwafúnmiláyọ̀ Adébáyọ̀', batteryPct: 12 });
    await app.button('Activity, 1 unread').waitFor();
    await app.goOffline();
    await app.tap('Activity, 1 unread');
    for (const words of ['is at 12%', 'Offline, last updated']) await app.sees(words);
    await app.look('activity-offline');
});
