import { bringForward } from './bringForward.js';
import { documentsIn } from './emulatorData.js';
import { expect, test as base, workbench } from './fixtures.js';
import { newNumber } from './numbers.js';
import { URLS } from '../../dev/thisCopy.js';

/** A phone that has a position, and has allowed all that an SOS asks for. */
export const IN_LAGOS = {
    permissions: ['geolocation', 'camera', 'microphone'],
    geolocation: { latitude: 6.4541, longitude: 3.3947, accuracy: 40 },
};

export const CONTACT_NAME = 'Ọláṣùbọ̀mí Ògúnlẹ́yẹ-Akínwándé Adé';

export const COROLLA = { kind: 'tracker', name: 'Corolla', fix: { lat: 6.6018, lng: 3.3515, speedKmh: 0 } };

async function sessionsOf(uid) {
    const sessions = await documentsIn(`users/${uid}`, 'sosSessions');
    const plain = ([name, value]) => [name, value.integerValue ? Number(value.integerValue) : Object.values(value)[0]];
    return sessions.map(({ fields }) => Object.fromEntries(Object.entries(fields).map(plain)));
}

const hurryCheckIn = ({ userId, id }) => bringForward('sos.checkInDue', `${userId}:${id}`);

export async function enterPin(app, pin) {
    await expect(app.field('Safety PIN')).toBeFocused();
    await expect(app.field('Safety PIN')).toHaveValue('');
    await app.page.keyboard.type(pin);
}

export async function showCorolla(app) {
    await expect(app.button('Show Corolla to contacts', 'switch')).not.toBeChecked();
    await app.tap('Show Corolla to contacts', 'switch');
    await app.sees('Your contacts will see it in an emergency');
}

export const test = base.extend({
    /** The steps and readings that SOS flows share, for `app` and one contact. */
    async sos({ app }, give) {
        const contact = newNumber();
        const stored = (slice, field) =>
            app.page.evaluate(
                ([key, name]) => JSON.parse(JSON.parse(localStorage[key])[name]),
                [`persist:${slice}`, field],
            );
        const texts = async () => (await workbench.smsTo(contact)).map(({ body }) => body);
        const reports = [];
        app.page.on('request', (request) => {
            const { action, input } = (request.url().endsWith('/sos') && request.postDataJSON()?.data) || {};
            if (action === 'sos.report') reports.push(input);
        });

        async function addContact() {
            await app.tap('Contacts');
            await app.tap('Add contact');
            await app.type('Name', CONTACT_NAME);
            await app.type('Phone number', contact);
            await app.tap('Save');
            await app.sees('Choose four digits');
        }

        async function getReady() {
            await addContact();
            await app.type('Safety PIN', '2580');
            await app.sees('Type it once more');
            await app.type('Safety PIN', '2580');
            await app.type('Your name', 'Amina Okafor');
            await app.tap('Save');
            await expect(app.page.getByRole('dialog')).toHaveCount(0);
        }

        /** Opens the link of the first text that has these `words`. */
        async function openLink(words = '') {
            await expect.poll(texts).toContainEqual(expect.stringContaining(words));
            const options = { javaScriptEnabled: Boolean(process.env.MAIGADI_SCREENS) };
            const page = await app.page.context().browser().newPage(options);
            app.page.once('close', () => page.close());
            await page.goto(/http\S+/.exec((await texts()).find((text) => text.includes(words)))[0]);
            return page;
        }

        /** Playwright's own clock has a Date that cannot be subclassed, which turns every UTCDate into local time. */
        async function holdClock(at = Date.now()) {
            const hold = (heldAt) => void (Date.now = () => heldAt);
            await app.page.addInitScript(hold, at);
            await app.page.evaluate(hold, at);
        }

        /** As the workbench's button does. */
        const tapWidget = () =>
            app.page.evaluate(
                (origin) =>
                    globalThis.dispatchEvent(new MessageEvent('message', { origin, data: { widgetTapped: true } })),
                URLS.workbench,
            );

        await give({
            ...{ contact, stored, texts, reports, addContact, getReady, openLink, holdClock, tapWidget },
            sessions: async () => sessionsOf(await stored('session', 'uid')),
            hurryCheckIn: async () => hurryCheckIn(await stored('checkIn', 'current')),
            setPhone: (world) => app.page.evaluate((json) => (localStorage['dev:phone'] = json), JSON.stringify(world)),
        });
    },
});
