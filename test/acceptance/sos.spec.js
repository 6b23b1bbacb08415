import { lagosClock } from '../../functions/shared/time.js';
import { AppDriver } from '../support/AppDriver.js';
import { skipEvidenceHold } from '../support/emulatorData.js';
import { expect, workbench } from '../support/fixtures.js';
import { CONTACT_NAME, enterPin, IN_LAGOS, test } from '../support/sosFixtures.js';

test.use(IN_LAGOS);

test('8. SOS cancel', async ({ app, sos }) => {
    await sos.getReady();
    // With the phone's clock held, a slow machine cannot miss the five seconds.
    await sos.holdClock();
    await app.open('/');
    await app.tap('SOS');
    await app.sees('Sending SOS in');
    await app.page.goBack();
    await app.sees('Sending SOS in');
    await app.look('sos-countdown');
    await app.tap('Cancel');

    await sos.holdClock(Date.now() + 6000);
    await expect.poll(sos.sessions).toMatchObject([{ status: 'cancelled', lastLat: null }]);
    // Moving the clock on can bring a retry, if the first answer is slow.
    expect(sos.reports).not.toEqual([]);
    for (const report of sos.reports) expect(report).toMatchObject({ status: 'cancelled', fixes: [] });
    expect(await sos.texts()).toEqual([]);

    await app.tap('Contacts');
    await app.tap(/^SOS history/);
    await app.tap(/Cancelled/);
    await app.sees('No text or location was sent.');
    await app.sees(lagosClock((await sos.sessions())[0].startedAt));
    await app.look('sos-past-cancelled');
});

test('SOS starts from the alarm screen, and the alarm never covers Cancel', async ({ app, sos, addDevice }) => {
    await sos.getReady();
    await sos.holdClock();
    await app.open('/');
    await (await addDevice({ kind: 'gasDetector', name: 'Kitchen gas' })).change({ alarm: true });
    await app.button('Dismiss alert').waitFor();
    await app.tap('SOS');
    await expect.poll(() => sos.stored('sos', 'session')).toMatchObject({ status: 'countdown' });
    await app.open('/');
    await app.tap('Cancel');
    await expect(app.button('Dismiss alert')).toBeVisible();
});

test('9. SOS end', async ({ app, sos, phone, addDevice }) => {
    const detector = await addDevice({ kind: 'gasDetector', name: 'Kitchen gas' });
    await sos.getReady();
    await app.tap('SOS');
    const link = await sos.openLink();
    expect((await sos.texts())[0]).toMatch(new RegExp(`Amina Okafor \\${phone}.*6\\.4541,3\\.3947 http`));
    await app.sees('Text sent to 1 of 1 contact');
    await expect(link.getByRole('heading', { name: 'Amina Okafor needs help' })).toBeVisible();

    await app.page.context().setGeolocation({ latitude: 6.4562, longitude: 3.3981, accuracy: 25 });
    await expect(link.getByText('6.45620, 3.39810')).toBeVisible({ timeout: 40000 });
    await app.look('sos-active');
    await link.getByRole('button', { name: "I'm on my way" }).click();
    await expect(link.getByText(`${CONTACT_NAME} is on the way.`)).toBeVisible();
    await new AppDriver(link).look('link-active');
    await app.sees(`${CONTACT_NAME} is on the way.`);
    await app.look('sos-answered');

    await sos.setPhone({ permission: 'whileUsing', lock: 'biometric' });
    await app.sees('Location is only “While using”');
    await detector.change({ alarm: true });
    await app.sees(/Gas alarm/);
    await app.tap('End SOS');
    await enterPin(app, '1111');
    await app.sees('Wrong PIN.');
    await app.look('sos-end');
    await enterPin(app, '2580');
    await app.sees('SOS ended');
    await app.look('sos-ended');

    await expect(link.getByText('SOS ended')).toBeVisible();
    expect((await sos.texts())[1]).toContain('ended');
    await new AppDriver(link).look('link-ended');
    const reportCount = sos.reports.length;
    await app.page.waitForTimeout(11000);
    expect(sos.reports).toHaveLength(reportCount);
});

test('an SOS begun offline survives a restart, and arrives once with its evidence', async ({ app, sos, phone }) => {
    await sos.getReady();
    await app.goOffline();
    await app.open('/');
    await app.tap('SOS');
    await app.sees(/^Unsent$/);
    const { id, startedAt, shareToken } = await sos.stored('sos', 'session');
    await app.look('sos-unsent');

    await app.tap('Text my contacts');
    await app.sees(new RegExp(`Amina Okafor \\${phone} .*/s/${shareToken}`));
    await app.tap('Dismiss');
    await app.sees('cannot tell whether your text went');
    await expect(app.button('Take photos', 'switch')).not.toBeChecked();
    await app.tap('Record audio', 'switch');
    await app.tap('Take photos', 'switch');
    await expect(app.text(/\d on this phone only/)).toHaveCount(2, { timeout: 40000 });
    await app.look('sos-evidence');

    await app.open('/sos-history');
    await app.sees(/^Unsent$/);
    await app.tap('Hide this screen. The SOS goes on');
    await app.sees('Connect to see your history');
    await app.sees(/not yet uploaded:\s\d/);
    await app.look('sos-history-offline');
    await app.tap('Your SOS is unsent');
    await app.goOnline();
    await app.sees('Text sent to 1 of 1 contact');
    await expect(app.text(/\d uploaded/)).toHaveCount(2);
    expect(await sos.sessions()).toMatchObject([{ id, startedAt, status: 'active' }]);
    expect(await sos.texts()).toHaveLength(1);
    const shelved = async () => (await workbench.get('media')).filter(({ path }) => path.includes(id));
    expect(Math.min(...(await shelved()).map(({ sizeBytes }) => sizeBytes))).toBeGreaterThan(1000);

    await app.goOffline();
    await app.tap('End SOS');
    await enterPin(app, '2580');
    await app.sees('have not been told that it is over');
    await app.look('sos-end-unsent');
    await app.goOnline();
    await app.tap('See trail and evidence');
    await app.sees(/This SOS will be deleted on \d+ \w+/);
    await app.seesNo('On this phone only');
    await app.look('sos-past');

    await app
        .button(/^Audio at/)
        .first()
        .click();
    await app.sees(/^0:0[1-9] \/ 0:1\d$/);
    await app.look('sos-audio');
    await app.tap('Close');
    await app.tap(/^Photo at/);
    await expect(app.button(/^Photo at/, 'img')).toBeVisible();
    await app.look('sos-photo');
    const [shared] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share')]);
    expect(shared.suggestedFilename()).toMatch(/^SOS-photo-.*\.jpg$/);
    await app.tap('Close');

    await app.tap('Stop the link now');
    await enterPin(app, '2580');
    await app.sees('The link has been stopped');
    await app.look('sos-held', app.text('You can delete this SOS from'));
    await skipEvidenceHold(`users/${await sos.stored('session', 'uid')}/sosSessions/${id}`);
    await app.tap('Delete this SOS');
    await app.look('sos-delete');
    await enterPin(app, '2580');
    await expect.poll(shelved).toEqual([]);
    await expect.poll(sos.sessions).toEqual([]);
});

test('a replacement phone ends the SOS of one that had no fix and went flat', async ({ app, sos, phone, browser }) => {
    await sos.getReady();
    await sos.setPhone({ place: 'off' });
    await app.tap(/^SOS history/);
    await app.sees('No SOS on record');
    await app.look('sos-history-empty');
    await app.tap('SOS');
    const link = await sos.openLink();
    expect((await sos.texts())[0]).toContain('no location yet');
    await expect(link.getByText('No location yet')).toBeVisible();
    await app.sees('Location is switched off');
    await app.look('sos-no-location');
    await new AppDriver(link).look('link-no-location');
    await app.page.goto('about:blank');

    const spare = new AppDriver(await browser.newPage());
    await spare.signIn(phone, '2580');
    await spare.tap('Contacts');
    await spare.sees('Contacts cannot be changed during an SOS.');
    await spare.look('contacts-during-sos');
    await spare.tap(/^SOS history/);
    await spare.sees('Still active');
    await spare.look('sos-history');
    await spare.tap('Your SOS is on, from another phone');
    await spare.sees('This one is not sharing its location');
    await expect(spare.button('SOS')).toBeVisible();
    await spare.look('sos-elsewhere');
    await spare.tap('End SOS');
    await enterPin(spare, '2580');
    await expect.poll(sos.texts).toContainEqual(expect.stringContaining('ended'));
    await spare.sees(/Location sharing stopped after .* Your contacts have been texted/);
    await spare.page.close();
});

test('changing the safety PIN takes the present one', async ({ app, sos }) => {
    await sos.getReady();
    await app.tap('Settings');
    await app.tap(/^Change safety PIN/);
    await enterPin(app, '1111');
    await app.sees('Wrong PIN.');
    await app.look('sos-change-pin');
    await enterPin(app, '2580');
    await app.type('New safety PIN', '7391');
    await app.sees('Type it once more');
    await app.type('New safety PIN', '7391');
    await app.sees('Safety PIN saved');
});
