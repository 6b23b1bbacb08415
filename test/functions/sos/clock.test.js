import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { countdownHandedOver } from '../../../features/sos/slice.js';
import { applyReport, blankSession, byServerClock } from '../../../functions/features/sos/session/reportRules.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createLinkedPhone, refuse } from '../../support/sosPhone.js';

const NOW = Date.UTC(2027, 0, 8, 20, 14);

describe('when the phone’s clock is set during an SOS', () => {
    const RESET_MS = Date.UTC(2010, 0) - NOW;

    /** An SOS that truly began at `NOW`, on a clock that is `errorMs` fast, and has been offline for ten minutes. */
    async function beginOffline({ errorMs = 0, onScreen = false, opened = false }) {
        const { phone, link } = createLinkedPhone({ now: NOW + errorMs - 5000 });
        Object.assign(phone, { isAppActive: () => onScreen, knownPast: () => NOW - DAY_MS });
        let session = blankSession({});
        const deliver = () => ({ state: session } = applyReport(session, link.tries.at(-1), phone.now() - errorMs));

        link.fault = refuse('offline');
        phone.tap();
        await phone.pass(5000);
        if (opened) deliver();
        await phone.pass(MINUTE_MS);
        phone.feelFix();
        await phone.capture('photo', { sessionId: phone.state().sos.session.id });
        await phone.pass(9 * MINUTE_MS, SECOND_MS);

        return {
            phone,
            setError(toMs) {
                phone.jump(toMs - errorMs);
                errorMs = toMs;
            },
            /** When the server takes it that the SOS began, and that its position and photo were taken. */
            async datedMinutes() {
                await phone.pass(10 * SECOND_MS);
                deliver();
                const [photo] = phone.state().evidence.waiting;
                const photoAt = byServerClock(photo.createdAt, session.phoneClock, phone.now() - errorMs);
                return [session.startedAt, session.lastFixAt, photoAt].map((at) =>
                    Math.round(Math.abs(at - NOW) / MINUTE_MS),
                );
            },
        };
    }

    for (const [name, situation] of Object.entries({
        'forward, on screen': { errorMs: -HOUR_MS, onScreen: true },
        'forward, after the server has heard': { errorMs: -HOUR_MS, onScreen: true, opened: true },
        'back, in a pocket': { errorMs: DAY_MS },
        'from a factory date, in a pocket': { errorMs: RESET_MS },
    })) {
        test(`${name}, every time stays true`, async () => {
            const { setError, datedMinutes } = await beginOffline(situation);
            setError(0);
            assert.deepEqual(await datedMinutes(), [0, 1, 1]);
        });
    }

    test('from a factory date while the app is closed, only the time since its last position is lost', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({ errorMs: RESET_MS });
        setError(0);
        phone.restart();
        assert.deepEqual(await datedMinutes(), [9, 10, 10]);
    });

    test('to a factory date by a flat battery, and then right again, nothing moves', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({});
        setError(RESET_MS);
        phone.restart();
        await phone.pass(MINUTE_MS);
        setError(0);
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('a long sleep is not taken for that, so an old position stays old', async () => {
        const { phone, datedMinutes } = await beginOffline({});
        phone.jump(3 * DAY_MS);
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('back to the very second of an old position, that position stays old', async () => {
        const { setError, datedMinutes } = await beginOffline({ errorMs: 9 * MINUTE_MS + SECOND_MS });
        setError(0);
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('back by a flat battery, and left wrong, what came before does not pass for new', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({});
        setError(-DAY_MS);
        phone.restart();
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('back by a flat battery just before the end, the unsent trail still arrives', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({});
        setError(RESET_MS);
        phone.restart();
        phone.end();
        setError(0);
        phone.restart();
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('either way, a position that comes after the end is never sent', async () => {
        for (const spanMs of [-HOUR_MS, HOUR_MS]) {
            const { phone, link } = createLinkedPhone();
            phone.isAppActive = () => true;
            phone.tap();
            await phone.pass(6000);
            const lateListener = phone.location.listener;
            link.fault = refuse('offline');
            phone.end();
            phone.jump(spanMs);
            lateListener({ lat: 9, lng: 7, accuracyM: 10, at: phone.now() });
            link.fault = null;
            await phone.pass(20000);
            assert.equal(link.heard.at(-1).status, 'ended');
            assert.deepEqual(
                link.tries.flatMap(({ fixes }) => fixes),
                [],
            );
        }
    });

    test('while a countdown sleeps in a pocket, the SOS goes as soon as the app wakes', async () => {
        for (const errorMs of [RESET_MS, DAY_MS]) {
            const { phone, link } = createLinkedPhone({ now: NOW + errorMs });
            phone.knownPast = () => NOW - DAY_MS;
            link.fault = refuse('offline');
            phone.tap();
            phone.store.dispatch(countdownHandedOver());
            await phone.pass(0);
            phone.jump(10 * MINUTE_MS - errorMs);
            phone.runner.retryNow();
            assert.equal(link.tries.at(-1).status, 'active');
        }
    });

    test('during a countdown on screen, there are still five seconds to cancel', async () => {
        for (const spanMs of [-HOUR_MS, HOUR_MS]) {
            const { phone } = createLinkedPhone();
            phone.isAppActive = () => true;
            phone.tap();
            phone.jump(spanMs);
            await phone.pass(4500);
            assert.equal(phone.state().sos.session.status, 'countdown');
            await phone.pass(1500);
            assert.equal(phone.state().sos.session.status, 'active');
        }
    });

    test('the evidence of an earlier SOS keeps its date', async () => {
        const { phone } = createLinkedPhone({ now: NOW, mediaStore: null });
        await phone.capture('earlier');
        phone.jump(DAY_MS);
        phone.tap();
        phone.jump(-HOUR_MS);
        await phone.pass(SECOND_MS);
        assert.equal(phone.state().evidence.waiting[0].createdAt, NOW);
    });
});
