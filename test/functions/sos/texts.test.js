import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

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
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { anyPoint } from '../../support/anyPoint.js';
import { check } from '../../support/properties.js';

const NOW = Date.UTC(2027, 0, 8, 20, 14);
const linkIn = (projectId) => `https://europe-west1-${projectId}.cloudfunctions.net/s/${'k'.repeat(32)}`;
const LINK = linkIn('maigadi-ng');
const FIX = { lat: 12.0022, lng: 13.592, accuracyM: 20, at: NOW };
const SOS = { name: 'Amina Okafor', phone: '+2348031234567', link: LINK, fix: FIX, startedAt: NOW };
const ONE_GSM_PART = /^[ -Z_a-z]{1,160}$/;

const earlier = fc.integer({ min: NOW - 40 * DAY_MS, max: NOW });

test('an alert has the name, number, Lagos time, coordinates and link', () => {
    const expected = `SOS from Amina Okafor +2348031234567 at 21:14, 12.0022,13.5920 ${LINK}`;
    assert.equal(alertText(SOS, NOW), expected);
    assert.match(alertText({ ...SOS, fix: null }, NOW), /21:14.* no location yet https/);
    assert.match(alertText({ ...SOS, fix: { ...FIX, at: NOW - 12 * MINUTE_MS } }, NOW), /13\.5920 12min ago/);
});

test('a rough position says "about" in every text that gives one', () => {
    const roughly = (accuracyM) => ({ ...SOS, endedAt: NOW, lastHeardAt: NOW, fix: { ...FIX, accuracyM } });
    for (const write of [alertText, pastText, silenceText]) {
        assert.match(write(roughly(2000), NOW), / about 12\.00,13\.59 https/);
        assert.match(write(roughly(400), NOW), / about 12\.002,13\.592 https/);
        assert.doesNotMatch(write(roughly(null), NOW), /about/);
    }
});

test('names are folded, and the surname goes before the first name or the link', () => {
    const textFor = (name) => alertText({ ...SOS, name, fix: { ...FIX, at: NOW - HOUR_MS } }, NOW);
    assert.match(textFor('Ɗanjuma Bello'), / Danjuma Bello \+234/);
    assert.match(textFor('Ọláṣùbọ̀mí Ògúnlẹ́yẹ-Akínwándé'), / Olasubomi \+234.*12\.0022/);
    assert.match(textFor('Dr. Oluwafunmilayo Adeyemi-Williams 🙏'), / Dr\. Oluwafunmilayo \+234.*12\.0022/);
    assert.equal(textFor('A'.repeat(60)), `SOS ${'A'.repeat(47)} 12.0022,13.5920 1h ago ${LINK}`);
    assert.match(textFor(''), /^SOS.{0,5} \+234/);
});

test('with no short address, the longest project id and a long name keep the number and the coordinates', () => {
    const link = linkIn('maigadi-home-security-ng-4f2a1');
    const text = alertText({ ...SOS, name: 'Oluwafunmilayo Adeyemi', link }, NOW);
    assert.equal(text, `SOS Oluwafunmilayo +2348031234567 12.0022,13.5920 ${link}`);
    assert.match(
        alertText({ ...SOS, name: '', link, fix: { ...FIX, at: NOW - HOUR_MS } }, NOW),
        /\+234.*12\.0022.*ago/,
    );
});

test('whatever the project, name, place and times, every text is one GSM-7 part with its link and coordinates', () => {
    const name = fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 60 }),
        fc.stringMatching(/^[a-z]{5,60}$/, { size: 'max' }),
    );
    const fix = fc.option(fc.tuple(anyPoint, earlier).map(([point, at]) => ({ ...point, at })));
    // A project's id has 6 to 30 characters.
    const link = fc.integer({ min: 6, max: 30 }).map((length) => linkIn('p'.repeat(length)));
    const facts = fc.record({ name, link, fix, startedAt: earlier, endedAt: earlier, lastHeardAt: earlier });
    check(
        fc.property(facts, (fields) => {
            for (const write of [alertText, pastText, silenceText, contactLostText, endedText]) {
                const text = write({ ...SOS, ...fields }, NOW);
                assert.match(text, ONE_GSM_PART);
                assert.ok(write === endedText || text.endsWith(` ${fields.link}`));
            }
            for (const write of fields.fix ? [alertText, pastText, silenceText] : []) {
                const { lat, lng } = fields.fix;
                assert.ok(write({ ...SOS, ...fields }, NOW).includes(`${lat.toFixed(4)},${lng.toFixed(4)}`));
            }
            const sos = { ...SOS, ...fields, dueAt: fields.startedAt, confirmedAt: fields.startedAt };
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
