import { test } from '../../support/fixtures.js';
import { untilSaved } from '../../support/phoneStorage.js';
import { IN_LAGOS } from '../../support/sosFixtures.js';

test.use(IN_LAGOS);

const WAITS = [
    { path: '/activity', name: 'activity-loading', what: 'your activity' },
    { path: '/settings', name: 'settings-loading', what: 'your settings' },
    { path: '/notifications', name: 'notifications-loading', what: 'your defaults' },
    { path: '/phones', what: 'your phones' },
    { path: '/detector/unknown', what: 'this device' },
];

/** Points every listener but this phone's own at no account, so that the app is online and its lists never come. */
const withholdLists = ({ page }) =>
    page.route('**/Listen/channel*', (route) => {
        const postData = route.request().postData();
        return route.continue({ postData: postData?.replace(/users%2F\w+%22/g, 'users%2Fnobody%22') });
    });

test('each screen says what it is waiting for, and the pill is not green meanwhile', async ({ visitor, phone }) => {
    await withholdLists(visitor);
    await visitor.signIn(phone);
    await visitor.sees('Loading your devices…');
    await visitor.look('home-loading');
    await visitor.tap('Protection: Still checking');
    await visitor.sees('Maigadi is waiting to hear');
    await visitor.look('protection-checking');

    for (const { path, name, what } of WAITS) {
        await visitor.open(path);
        await visitor.sees(`Loading ${what}…`);
        if (name) await visitor.look(name);
    }

    await visitor.goOffline();
    await visitor.open('/activity');
    await visitor.sees('Connect to the internet to load your activity.');
    await visitor.seesNo(/^Offline/);
    await visitor.look('activity-nothing-saved');
});

test('a home that has not come yet is not taken for an empty one', async ({ app }) => {
    await untilSaved(app.page, 'notificationDefaults');
    await app.page.addInitScript(() => localStorage.removeItem('persist:homes'));
    await withholdLists(app);
    await app.open('/homes');
    await app.sees('Loading your home…');
    await app.seesNo('Invite somebody');
    await app.look('home-loading');
});
