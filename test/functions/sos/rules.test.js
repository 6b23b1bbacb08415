import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { readCard } from '../../../features/contacts/utils/readCard.js';
import { checkInStanding, nextTimeOf } from '../../../features/sos/utils/checkIn.js';
import { withChangedPin, withDuressPin } from '../../../functions/features/account/pinHashes.js';
import { drawMap } from '../../../functions/features/sos/page/map.js';
import { frameView, scaleBar } from '../../../functions/features/sos/page/projection.js';
import { applyReport, blankSession } from '../../../functions/features/sos/session/reportRules.js';
import {
    alertText,
    checkedInText,
    contactLostText,
    drillText,
    endedText,
    missedCheckInText,
    pastText,
    silenceText,
    threatStandsText,
    threatText,
} from '../../../functions/shared/sosTexts.js';
import { extendTrail, thinTrail } from '../../../functions/shared/sosTrail.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { afterWrongPin, pinWaitMs } from '../../../functions/shared/wrongPins.js';
import { check } from '../../support/properties.js';

const NOW = Date.UTC(2027, 0, 8, 20, 14);
const LINK = 'https://europe-west1-maigadi.cloudfunctions.net/s/'.padEnd(85, 'k');
const FIX = { lat: 12.0022, lng: 13.592, accuracyM: 20, at: NOW };
const SOS = { name: 'Amina Okafor', phone: '+2348031234567', link: LINK, fix: FIX, startedAt: NOW };
const ONE_GSM_PART = /^[ -Z_a-z]{1,160}$/;

const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });
const earlier = fc.integer({ min: NOW - 40 * DAY_MS, max: NOW });

describe('texts', () => {
    test('an alert has the name, number, Lagos time, coordinates and link', () => {
        const expected = `SOS from Amina Okafor +2348031234567 at 21:14, 12.0022,13.5920 ${LINK}`;
        assert.equal(alertText(SOS, NOW), expected);
        assert.match(alertText({ ...SOS, fix: null }, NOW), /21:14.* no location yet https/);
        assert.match(alertText({ ...SOS, fix: { ...FIX, at: NOW - 12 * MINUTE_MS } }, NOW), /13\.5920 12min ago/);
    });

    test('names are folded, and the surname goes before the first name or the link', () => {
        const textFor = (name) => alertText({ ...SOS, name, fix: { ...FIX, at: NOW - HOUR_MS } }, NOW);
        assert.match(textFor('Ɗanjuma Bello'), / Danjuma Bello \+234/);
        assert.match(textFor('Ọláṣùbọ̀mí Ògúnlẹ́yẹ-Akínwándé'), / Olasubomi \+234.*12\.0022/);
        assert.match(textFor('Dr. Oluwafunmilayo Adeyemi-Williams 🙏'), / Dr\. Oluwafunmilayo \+234.*12\.0022/);
        assert.equal(textFor('A'.repeat(60)), `SOS ${'A'.repeat(60)} ${LINK}`);
        assert.match(textFor(''), /^SOS.{0,5} \+234/);
    });

    test('whatever the name, place and times, every text is one GSM-7 part and keeps its link', () => {
        const name = fc.oneof(
            fc.string({ unit: 'grapheme', maxLength: 60 }),
            fc.stringMatching(/^[a-z]{5,60}$/, { size: 'max' }),
        );
        const fix = fc.option(fc.tuple(anyPoint, earlier).map(([point, at]) => ({ ...point, at })));
        const facts = fc.record({ name, fix, startedAt: earlier, endedAt: earlier, lastHeardAt: earlier });
        check(
            fc.property(facts, (fields) => {
                for (const write of [alertText, pastText, silenceText, contactLostText, endedText]) {
                    const text = write({ ...SOS, ...fields }, NOW);
                    assert.match(text, ONE_GSM_PART);
                    assert.ok(write === endedText || text.endsWith(` ${LINK}`));
                }
                const sos = { ...SOS, ...fields, dueAt: fields.startedAt };
                for (const [text, gist] of [
                    [threatText(sos, { endedSos: true }), /ended under threat; do not call them\. https/],
                    [threatText(sos, { endedSos: false }), /is under threat; do not call them\. https/],
                    [threatStandsText({ ...sos, deed: 'ended an SOS', warnedAt: sos.endedAt }, NOW), /was real/],
                    [missedCheckInText(sos, NOW), /(missed|overdue).* https/],
                    [checkedInText(sos, NOW), /was confirmed/],
                    [drillText(sos), /^TEST.* https/],
                ]) {
                    assert.match(text, ONE_GSM_PART);
                    assert.match(text, gist);
                }
            }),
        );
    });
});

describe('reports', () => {
    const report = (fields) => ({ status: 'active', startedAt: NOW, fixes: [], batteryPct: null, ...fields });

    test('in any order, a session keeps its start, closes once, and takes no position dated after its end', () => {
        const status = fc.constantFrom('countdown', 'active', 'ended', 'cancelled');
        const offsetMs = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
        check(
            fc.property(fc.array(fc.tuple(status, offsetMs, offsetMs), { minLength: 1 }), (steps) => {
                let session = blankSession({});
                const entered = [];
                steps.forEach(([reported, fixMs, clockMs], index) => {
                    const now = NOW + index * MINUTE_MS;
                    const fields = { status: reported, sentAt: now + clockMs, fixes: [{ ...FIX, at: now + fixMs }] };
                    const { state, effects } = applyReport(session, report(fields), now);
                    assert.equal(state.startedAt, session.startedAt ?? state.startedAt);
                    assert.ok(state.lastFixAt <= (state.endedAt ?? now));
                    assert.ok(state.status !== 'cancelled' || state.lastLat === null);
                    entered.push(...effects);
                    session = state;
                });
                assert.match(`${entered.join(' ')} `, /^(countdown )?(cancelled |(active )?(ended )?)$/);
            }),
        );
    });

    test('a report that was held up is not taken for a changed clock, but two that agree are', () => {
        const at = (minutes) => NOW + minutes * MINUTE_MS;
        const step = (session, sentAt, lat, now) =>
            applyReport(session, report({ sentAt, fixes: [{ ...FIX, lat, at: sentAt }] }), now).state;
        const afterLate = step(step(blankSession({}), at(5), 1, at(5)), at(1), 2, at(6));
        assert.equal(afterLate.lastLat, 1);
        const afterReset = step(step(afterLate, at(-600), 3, at(7)), at(-599), 4, at(8));
        assert.deepEqual([afterReset.lastLat, afterReset.lastFixAt], [4, at(8)]);
    });
});

describe('trails and maps', () => {
    test('thinning keeps the ends, the order and the corners', () => {
        check(
            fc.property(
                fc.array(anyPoint, { minLength: 2, maxLength: 60 }),
                fc.integer({ min: 2, max: 9 }),
                (points, max) => {
                    const kept = thinTrail(points, max);
                    assert.equal(kept.length, Math.min(max, points.length));
                    assert.deepEqual(
                        kept,
                        points.filter((point) => kept.includes(point)),
                    );
                    assert.ok(kept[0] === points[0] && kept.at(-1) === points.at(-1));
                },
            ),
        );
        const thereAndBack = [0, 1, 2, 3, 2, 1, 0].map((step) => ({ lat: 6 + step / 100, lng: 3 }));
        assert.equal(thinTrail(thereAndBack, 3)[1].lat, 6.03);
        assert.equal(extendTrail([], [FIX, FIX, FIX], 10).length, 1);
    });

    test('a view holds every point, anywhere on Earth, and its scale bar fits', () => {
        check(
            fc.property(anyPoint, fc.array(fc.tuple(degrees(3), degrees(3))), (fix, offsets) => {
                const points = offsets.map(([north, east]) => ({ lat: fix.lat + north, lng: fix.lng + east }));
                const view = frameView({ fix, points, width: 360, height: 240 });
                for (const [x, y] of [fix, ...points].map(view.place)) assert.ok(x > 0 && x < 360 && y > 0 && y < 240);
                const { lengthPx } = scaleBar(view, 100);
                assert.ok(lengthPx >= 40 && lengthPx <= 100);
            }),
        );
    });

    test('street tiles appear only when a server is named', () => {
        const model = { fix: { lat: 6.4541, lng: 3.3947 }, trail: [] };
        assert.doesNotMatch(String(drawMap(model, {})), /<image/);
        const tiles = { url: 'https://tiles.test/{z}/{x}/{y}.png' };
        assert.match(String(drawMap(model, { tiles })), /"https:\/\/tiles\.test\/17\/66771\/63181\.png"/);
    });
});

test('a clock that is set back does not lengthen the wait after wrong PINs', () => {
    const tries = afterWrongPin({ count: 3 }, NOW);
    assert.deepEqual(
        [NOW, NOW + 30000, NOW - DAY_MS].map((now) => pinWaitMs(tries, now)),
        [30000, 0, 0],
    );
});

test('a card offers each different mobile number once', () => {
    const numbers = ['0803 123 4567', '+2348031234567', '01 270 0000', '+44 7400 123456', undefined];
    const { choices } = readCard({
        name: 'Ada',
        numbers: numbers.map((number) => ({ number, label: '_$!<Mobile>!$_' })),
    });
    assert.deepEqual(choices, [
        { label: 'Mobile', number: '0803 123 4567' },
        { label: 'Mobile', number: '+44 7400 123456' },
    ]);
});

test('whatever a robber does with one PIN, the same PINs of his work, and none is the safety PIN unless his was', () => {
    const deeds = fc.array(fc.tuple(fc.constantFrom('change', 'setDuress', 'removeDuress'), fc.nat()), {
        maxLength: 8,
    });
    function rob(vault, steps) {
        for (const [index, [deed, pick]] of steps.entries()) {
            const his = [vault.safetyPinHash, ...vault.duressPinHashes].filter((pin) => pin !== 'secret');
            const typed = his[pick % his.length];
            if (deed === 'change') vault = withChangedPin(vault, typed, `his ${index}`);
            else vault = withDuressPin(vault, typed, deed === 'setDuress' ? `his ${index}` : null);
        }
        return [vault.safetyPinHash, ...vault.duressPinHashes];
    }
    check(
        fc.property(deeds, (steps) => {
            const free = rob({ safetyPinHash: 'given', duressPinHashes: [] }, steps);
            assert.deepEqual(rob({ safetyPinHash: 'secret', duressPinHashes: ['given'] }, steps), ['secret', ...free]);
        }),
    );
});

describe('a check-in’s time', () => {
    test('is the next that the clock shows, however it is typed', () => {
        const minutesTo = (typed) => (nextTimeOf(typed, NOW) - NOW) / MINUTE_MS;
        for (const typed of ['22:00', '2200', ' 10 pm', '10', '10.00']) assert.equal(minutesTo(typed), 46, typed);
        for (const typed of ['09:00', '9am']) assert.equal(minutesTo(typed), 11 * 60 + 46, typed);
        assert.deepEqual([minutesTo('12:14'), minutesTo('21:14'), nextTimeOf('soon', NOW)], [180, 24 * 60, null]);
        check(
            fc.property(earlier, fc.integer({ min: 1, max: 719 }), (now, minutes) => {
                const dueAt = now - (now % MINUTE_MS) + minutes * MINUTE_MS;
                assert.equal(nextTimeOf(lagosClock(dueAt), now), dueAt);
            }),
        );
    });

    test('runs out on a phone that hears nothing from the server', () => {
        const checkIn = { status: 'waiting', dueAt: NOW, alertAt: NOW + 10 * MINUTE_MS };
        assert.deepEqual(
            [-60, 0, 10].map((minutes) => checkInStanding(checkIn, NOW + minutes * MINUTE_MS).words),
            ['Due today, in 1 h', 'Your contacts are texted at 21:24', 'Your contacts may have been texted'],
        );
    });
});
