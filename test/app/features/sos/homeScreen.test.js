import { redirectSystemPath } from '../../../../app/+native-intent.js';
import { createAndroidPhone } from '../../../support/android/phone.js';

async function phoneInUse() {
    const phone = createAndroidPhone();
    phone.open();
    await phone.pass(1000);
    phone.pocket();
    return phone;
}

const WAYS = {
    widget: (phone) => ({ url: phone.widget.clickActionData.uri }),
    shortcut: (phone) => ({ shortcut: phone.shortcuts[0] }),
};

const STATES = {
    'in the background': () => {},
    closed: (phone) => phone.kill({ restartsService: false }),
    'killed, but still in the recent apps': (phone) => phone.kill(),
    async 'running only to draw the widget'(phone) {
        phone.kill({ restartsService: false });
        const renderWidget = ({ props }) => (phone.widget = props);
        await phone.launch().onWidgetEvent({ widgetInfo: { width: 70, height: 90 }, renderWidget });
    },
};

async function statusAfter(phone, intent) {
    phone.open(intent);
    await phone.pass(1000);
    return phone.stored?.sos.session?.status;
}

test.each([
    ...Object.keys(STATES).map((state) => ['widget', state]),
    // React Native drops the intent that wakes a killed app, and only a link can be found again afterwards.
    ...Object.keys(STATES).flatMap((state) => (state.startsWith('killed') ? [] : [['shortcut', state]])),
])('the %s starts an SOS when the app is %s', async (way, state) => {
    const phone = await phoneInUse();
    await STATES[state](phone);
    await phone.pass(1000);
    expect(await statusAfter(phone, WAYS[way](phone))).toBe('countdown');
    expect(phone.stored.sos.screenWanted).toBe(true);
    phone.pocket();
    await phone.pass(10000);
    expect(phone.server.heard.at(-1).status).toBe('active');
    expect(phone.service.foregroundServiceType).toEqual(['location', 'microphone']);
});

test.each(Object.keys(WAYS))(
    'the %s works again, but an intent that Android hands over twice does not',
    async (way) => {
        const phone = await phoneInUse();
        STATES.closed(phone);
        const used = WAYS[way](phone);
        await statusAfter(phone, used);
        phone.app.dispatch('sosCancelled', phone.now);
        await phone.pass(1000);

        expect(await statusAfter(phone, used)).toBeUndefined();
        phone.kill();
        expect(await statusAfter(phone, {})).toBeUndefined();
        expect(await statusAfter(phone, WAYS[way](phone))).toBe('countdown');
    },
);

test.each([
    { url: 'maigadi://sos' },
    { url: 'maigadi://start-sos/' },
    { url: 'maigadi://start-sos/null' },
    { url: `maigadi://start-sos/${'0'.repeat(32)}` },
    { shortcut: { id: 'sos' } },
    { shortcut: { id: 'sos', params: { key: true } } },
])('%j, which any app or page could send, starts nothing', async (intent) => {
    const phone = await phoneInUse();
    expect(await statusAfter(phone, intent)).toBeUndefined();
    STATES.closed(phone);
    phone.storage.clear();
    expect(await statusAfter(phone, intent)).toBeUndefined();
});

test('after sign-out the shortcut is gone, the widget says so, and a tap on it is not kept for later', async () => {
    const phone = await phoneInUse();
    const earlier = WAYS.widget(phone);
    phone.open();
    phone.app.signOut();
    await phone.pass(0);
    expect([phone.shortcuts, phone.widget.accessibilityLabel]).toEqual([[], 'Sign in to use SOS']);
    STATES.closed(phone);
    expect(await statusAfter(phone, earlier)).toBeUndefined();
});

test('the router opens no screen for the widget’s link, which could give a discreet SOS away', () => {
    const path = 'maigadi://start-sos/key';
    expect([true, false].map((initial) => redirectSystemPath({ path, initial }))).toEqual(['/', null]);
    expect(redirectSystemPath({ path: 'maigadi://activity', initial: true })).toBe('maigadi://activity');
});
