import { AppDriver } from '../support/AppDriver.js';
import { expect, test as base, workbench } from '../support/fixtures.js';
import { appQueries, missingIndex } from '../support/indexes.js';
import { addActivePin, opens } from '../support/lockSteps.js';
import { newNumber } from '../support/numbers.js';
import { readPhoneStorage } from '../support/phoneStorage.js';

const test = base.extend({
    /** A second person's phone, signed in with their own number. */
    async spouse({ browser }, give) {
        const page = await browser.newPage();
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        page.on('request', (request) => errors.push(...appQueries(request).flatMap((one) => missingIndex(one) ?? [])));
        const spouse = Object.assign(new AppDriver(page), { phone: newNumber() });
        await spouse.signIn(spouse.phone);
        await give(spouse);
        await page.close();
        expect(errors).toEqual([]);
    },
});

const OWNER_PIN = '2580';
const GUEST_PIN = '582047';

async function tapEach(app, ...names) {
    for (const name of names) await app.tap(name);
}

async function fill(app, fields) {
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
}

async function choosePin(app, pin) {
    await app.type('Safety PIN', pin);
    await app.sees('Type it once more');
    await app.type('Safety PIN', pin);
}

const stored = async ({ page }) => JSON.stringify(await readPhoneStorage(page));

test('a spouse is invited, is rung by the gas alarm, sees less as staff, and is removed', async ({
    app: owner,
    spouse,
    addDevice,
}) => {
    test.slow();
    const gas = await addDevice({ kind: 'gasDetector', name: 'Cooker', place: 'Kitchen' });
    const lock = await addDevice({ kind: 'lock', name: 'Back door', pinLength: 6 });
    await addDevice({ kind: 'camera', name: 'Gate camera' });
    const car = await addDevice({ kind: 'tracker', name: 'Corolla' });
    await car.change({ fix: { lat: 6.4478, lng: 3.4723, speedKmh: 0 } });

    await test.step('the owner names the home and invites her', async () => {
        await tapEach(owner, 'Settings', /^Home and people/);
        await owner.look('home-alone');
        await owner.tap(/^Name this home/);
        await fill(owner, {
            'Home name': 'Lekki',
            Address: '4 Admiralty Way, by the filling station',
            'Their name': 'Musa',
        });
        await owner.tap('Save');
        await expect(owner.field('Phone number')).toHaveAttribute('aria-invalid', 'true');
        await owner.look('home-details');
        await owner.type('Phone number', '0803 000 0009');
        await tapEach(owner, 'Save', 'Invite somebody');
        await fill(owner, { Name: 'Ngozi', 'Phone number': spouse.phone });
        await owner.sees('They see Cooker, Back door and Gate camera.');
        await owner.look('home-invite');
        await owner.tap('Send invitation');
        await choosePin(owner, OWNER_PIN);
        await owner.sees('Has not accepted yet');
        await tapEach(owner, 'Back', /Add your name/);
        await owner.type('Your name', 'Emeka');
        await tapEach(owner, 'Save', 'Home');
    });

    await test.step('she sees nothing until she has set a PIN and accepted', async () => {
        await spouse.sees('You are invited to Lekki');
        expect((await workbench.smsTo(spouse.phone)).at(-1).body).toContain('invited you to share Lekki');
        await spouse.seesNo('Cooker');
        await spouse.look('home-invited');
        await spouse.tap('See the invitation');
        await spouse.look('home-invitation');
        await spouse.tap('Accept');
        await choosePin(spouse, '7391');
        for (const name of ['Cooker', 'Back door', 'Gate camera']) await spouse.sees(name);
        await spouse.seesNo('Corolla');
    });

    await test.step('the alarm rings both, and his dismissal does not silence her phone', async () => {
        await gas.change({ alarm: true });
        await expect(spouse.button('Dismiss alert')).toBeVisible();
        await owner.tap('Dismiss alert');
        await spouse.sees('Saw it at');
        await spouse.tap('Dismiss alert');
        await gas.change({ alarm: false });
    });

    await test.step('the car is his alone until he shows it, and Activity says who made a PIN', async () => {
        await tapEach(owner, /^Corolla/, 'Only you can see this vehicle');
        await owner.look('home-audience');
        await owner.tap(/^Family/, 'radio');
        await owner.sees('You and Ngozi can see this vehicle');
        await spouse.tap(/^Corolla/);
        await spouse.sees('You and Emeka can see this vehicle');
        await spouse.look('home-shared-vehicle');
        await tapEach(spouse, 'Back', /Gate camera/, 'Snapshot');
        await spouse.sees('Snapshot saved to Media');
        await tapEach(spouse, 'Back', /^Back door/);
        await addActivePin(spouse, 'Bisi', GUEST_PIN);
        await spouse.tap('Device settings');
        await spouse.tap('SMS', 'switch');
        await spouse.seesNo('Saving…');
        await expect(spouse.button('SMS', 'switch')).toBeChecked();
        await expect(spouse.button(/^Remove/)).toHaveCount(0);
        await spouse.tap('Back');
        await tapEach(owner, 'Back', /^Activity/);
        await owner.sees('Ngozi made a guest PIN');
        await owner.look('home-activity');
    });

    await test.step('as staff she has only the detector, and no controls', async () => {
        await tapEach(owner, 'Settings', /^Home and people/, /^Ngozi/);
        await owner.look('home-member');
        await owner.tap(/^Staff/, 'radio');
        await owner.type('Safety PIN', OWNER_PIN);
        await spouse.sees('no longer shown to you');
        await tapEach(spouse, 'Go to Home', /^Cooker/);
        await spouse.sees('You and Emeka');
        await spouse.seesNo(/Test alarm|Sensitivity/);
        await spouse.look('home-staff-detector');
        await expect.poll(() => stored(spouse)).not.toMatch(/Back door|Gate camera|Corolla|Bisi|\.jpg/);
        await spouse.tap('Back');
    });

    await test.step('removing her revokes her guest PIN and empties her phone', async () => {
        expect(await opens(lock, GUEST_PIN)).toBe(true);
        await tapEach(owner, /^Ngozi/, 'Remove from this home');
        await expect(owner.button('Revoke the guest PIN that they made', 'switch')).toBeChecked();
        await owner.look('home-remove-member');
        await owner.tap('Remove');
        await spouse.sees('Nothing is being watched yet');
        await spouse.sees('You were removed from Lekki');
        await expect.poll(() => stored(spouse)).not.toMatch(/Cooker|Kitchen|Admiralty|Musa|Emeka/);
        await expect.poll(() => opens(lock, GUEST_PIN)).toBe(false);
    });
});
