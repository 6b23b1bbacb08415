import { AUDIO_BITS_PER_SEC } from '../../../../functions/shared/sos.js';
import { HOUR_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { createAndroidPhone } from '../../../support/android/phone.js';

/** A phone one second into its countdown. */
async function tapSos({ options = {}, ...settings } = {}) {
    const phone = createAndroidPhone(settings);
    phone.open();
    await phone.pass(0);
    phone.app.dispatch('optionsChosen', options);
    phone.app.tapSos();
    await phone.pass(1000);
    return phone;
}

const end = (phone) => phone.app.dispatch('sosEnded', { at: phone.now });

/** The longest wait between these times, or from the last of them until now, in seconds. */
const longestGap = (phone, times) => Math.max(...times.map((at, index) => (times[index + 1] ?? phone.now) - at)) / 1000;

function longestWithoutAPosition(phone) {
    const times = phone.server.heard.filter(({ fixes }) => fixes.length > 0).map(({ heardAt }) => heardAt);
    expect(times).not.toEqual([]);
    return longestGap(phone, times);
}

const secondsUploaded = ({ server }) =>
    (server.evidence.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) * 8) / AUDIO_BITS_PER_SEC;

test('the stand-in stops the timers of a pocketed app that holds no service', async () => {
    const phone = createAndroidPhone();
    const fire = jest.fn();
    phone.open();
    await phone.pass(0);
    setTimeout(fire, 1000);
    phone.pocket();
    await phone.pass(MINUTE_MS);
    expect(fire).not.toHaveBeenCalled();
    expect([phone.service, phone.locationTask]).toEqual([null, false]);
});

test.each([
    ['no fix', { hasFix: false }],
    ['no permission at all', { without: ['ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'] }],
])('with the screen off, %s and no server, it tries every 10 s for half an hour', async (_case, settings) => {
    const phone = await tapSos(settings);
    phone.server.reachable = false;
    phone.pocket();
    await phone.pass(30 * MINUTE_MS);
    const tries = phone.server.tries.map(({ sentAt }) => sentAt);
    expect([tries.length, longestGap(phone, tries)]).toEqual([181, 10]);
});

test('the countdown buzzes long and evenly, in a pocket too', async () => {
    const phone = await tapSos();
    phone.pocket();
    await phone.pass(MINUTE_MS);
    expect(phone.buzzes.map(({ at }) => at - phone.buzzes[0].at)).toEqual([0, 1000, 2000, 3000, 4000]);
    for (const { spanMs } of phone.buzzes) expect(spanMs).toBeGreaterThanOrEqual(300);
});

test('three hours in a pocket use less than a quarter of the job quota, and all stops at the end', async () => {
    const phone = await tapSos();
    const quotaMs = phone.jobQuotaMs;
    phone.swipeAway();
    await phone.pass(3 * HOUR_MS);
    expect(longestWithoutAPosition(phone)).toBeLessThanOrEqual(10);
    expect(phone.jobQuotaMs).toBeGreaterThan(0.75 * quotaMs);

    end(phone);
    await phone.pass(1000);
    expect([phone.server.heard.at(-1).status, phone.service, phone.locationTask]).toEqual(['ended', null, false]);
});

test.each([
    ['the job quota is used up', { jobQuotaMs: 0 }],
    ['location is only "While using"', { without: ['ACCESS_BACKGROUND_LOCATION'] }],
])('positions keep going from a pocket when %s, under one notification', async (_case, settings) => {
    const phone = await tapSos(settings);
    phone.pocket();
    await phone.pass(15 * MINUTE_MS);
    expect(longestWithoutAPosition(phone)).toBeLessThanOrEqual(10);
    expect([phone.service.taskDesc, phone.otherNotifications]).toEqual(['Using your location', []]);
});

test('killed with no fix, it carries on in the service that Android restarts, and that ends with the SOS', async () => {
    const phone = await tapSos({ hasFix: false });
    phone.swipeAway();
    await phone.pass(MINUTE_MS);
    phone.kill();
    await phone.pass(30 * MINUTE_MS);
    expect(
        longestGap(
            phone,
            phone.server.heard.map(({ heardAt }) => heardAt),
        ),
    ).toBe(10);
    end(phone);
    await phone.pass(1000);
    expect(phone.service).toBeNull();
});

test.each([true, false])('restarted by a position, it is never closed again (service allowed: %s)', async (allowed) => {
    const phone = await tapSos({ batteryUnrestricted: allowed });
    await phone.pass(MINUTE_MS);
    phone.kill({ restartsService: false });
    await phone.pass(HOUR_MS);
    expect([phone.launches, Boolean(phone.service)]).toEqual([2, allowed]);
    expect(longestWithoutAPosition(phone)).toBeLessThanOrEqual(15);

    phone.open();
    await phone.pass(1000);
    expect(phone.service.foregroundServiceType).toEqual(['location', 'microphone']);
});

test.each([true, false])('a restarted app with no SOS stops location and the service (%s)', async (restartsService) => {
    const phone = await tapSos();
    phone.signedIn = false;
    phone.kill({ restartsService });
    await phone.pass(MINUTE_MS);
    expect([phone.service, phone.locationTask, phone.app?.jobs.size ?? 0]).toEqual([null, false, 0]);
});

test('an end with no data is retried from the pocket, with location off and a plain notification', async () => {
    const phone = await tapSos();
    await phone.pass(MINUTE_MS);
    phone.server.reachable = false;
    end(phone);
    phone.pocket();
    await phone.pass(HOUR_MS);
    expect([phone.locationTask, phone.service.taskDesc]).toEqual([false, '']);
    phone.server.reachable = true;
    await phone.pass(11000);
    expect([phone.server.heard.at(-1).status, phone.service]).toEqual(['ended', null]);
});

test('taps and Cancels in quick succession never stop a service that is still starting', async () => {
    const phone = await tapSos();
    for (let microtasks = 0; microtasks < 40; microtasks++) {
        phone.app.tapSos();
        for (let count = 0; count < microtasks; count++) await null;
        phone.app.dispatch('sosCancelled', phone.now);
        await phone.pass(0);
        expect(phone.service).toBeNull();
    }
});

test('a discreet SOS with audio shows one notification, which holds only the app’s name', async () => {
    const phone = await tapSos({ options: { discreet: true, audio: true } });
    phone.pocket();
    await phone.pass(MINUTE_MS);
    expect([phone.service.taskTitle, phone.service.taskDesc, phone.otherNotifications]).toEqual(['Maigadi', '', []]);
});

test('approximate location is told apart, though Android calls it granted', async () => {
    const phone = await tapSos({ without: ['ACCESS_FINE_LOCATION'] });
    expect(await phone.app.services.location.access()).toMatchObject({ level: 'always', approximate: true });
});

describe('audio that was chosen beforehand', () => {
    const WITH_AUDIO = { options: { audio: true } };

    test('is not recorded in a countdown that is cancelled', async () => {
        const phone = await tapSos(WITH_AUDIO);
        await phone.pass(3500);
        phone.app.dispatch('sosCancelled', phone.now);
        await phone.pass(MINUTE_MS);
        expect(phone.sizes.size).toBe(0);
    });

    test.each([0, 11])('is kept whole when the app is swiped away %s s in, and uploaded after the end', async (sec) => {
        const phone = await tapSos(WITH_AUDIO);
        await phone.pass(sec * 1000);
        phone.swipeAway();
        await phone.pass((104 - sec) * 1000);
        end(phone);
        await phone.pass(MINUTE_MS);
        expect(secondsUploaded(phone)).toBeGreaterThanOrEqual(99);
        expect(secondsUploaded(phone)).toBeLessThanOrEqual(100);
        expect(phone.server.evidence.map(({ durationSec }) => durationSec)).toEqual([15, 15, 15, 15, 15, 15, 10]);
        expect(phone.service).toBeNull();
    });

    test('keeps the clip that a kill cut off, says that it is paused, and resumes once the app is opened', async () => {
        const phone = await tapSos(WITH_AUDIO);
        phone.swipeAway();
        await phone.pass(26000);
        phone.kill();
        await phone.pass(MINUTE_MS);
        expect(phone.server.evidence.map(({ durationSec }) => durationSec)).toEqual([15, 7]);
        expect(phone.stored.sos.session.captureProblems.audio).toMatch(/^Audio is paused/);

        phone.open();
        await phone.pass(4000);
        phone.pocket();
        await phone.pass(MINUTE_MS);
        expect(secondsUploaded(phone)).toBeGreaterThanOrEqual(22 + 59);
        expect(phone.stored.sos.session.captureProblems.audio).toBeNull();
    });

    test('resumes after a call that took the microphone', async () => {
        const phone = await tapSos(WITH_AUDIO);
        phone.pocket();
        await phone.pass(10000);
        phone.microphoneBusy = true;
        await phone.pass(2 * MINUTE_MS);
        expect([secondsUploaded(phone), phone.stored.sos.session.capture.audio]).toEqual([15, true]);
        phone.microphoneBusy = false;
        await phone.pass(35000);
        expect(secondsUploaded(phone)).toBe(45);
    });
});

test('a microphone that is first allowed during the SOS records from a pocket too', async () => {
    const phone = await tapSos({ without: ['RECORD_AUDIO'] });
    await phone.pass(9000);
    // Android's permission dialog takes the app off the screen for a moment.
    phone.show(false);
    phone.permissions.add('RECORD_AUDIO');
    phone.show(true);
    phone.app.dispatch('captureSet', { type: 'audio', on: true });
    await phone.pass(1000);
    phone.pocket();
    await phone.pass(MINUTE_MS);
    expect(secondsUploaded(phone)).toBeGreaterThanOrEqual(59);
});

test('a foreground service that never begins is logged', async () => {
    const phone = createAndroidPhone({ logger: { error: jest.fn() } });
    phone.runService = () => {};
    phone.open();
    await phone.pass(0);
    phone.app.tapSos();
    await phone.pass(6000);
    const timeout = expect.objectContaining({ name: 'TimeoutError' });
    expect(phone.logger.error).toHaveBeenCalledWith(timeout, 'keeping the app running for an SOS');
});
