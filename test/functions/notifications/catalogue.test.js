import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { onePartText } from '../../../functions/features/notifications/onePartText.js';
import { accountEvents } from '../../../functions/shared/events/account.js';
import { describeEntry, describeEvent, EVENT_TYPES } from '../../../functions/shared/events/index.js';
import { NAME_MAX_CHARS } from '../../../functions/shared/fields.js';
import { LANGUAGES } from '../../../functions/shared/homes.js';
import { INCIDENT_KINDS, incidentNotice, neighbourNotice } from '../../../functions/shared/incidents.js';
import { channelsFor, LEVELS } from '../../../functions/shared/notices.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';

// Yesterday, so that every time is at its longest, with a date.
const AT = Date.UTC(2027, 11, 28, 9);
const NOW = AT + DAY_MS;

// The ASCII characters of GSM-7's basic table. The rest take two places, or force the whole text into UCS-2.
const ONE_PART = /^[ -Z_a-z]{1,160}$/;

const seenByCamera = () => ({ stillId: 'a-still', happenedAt: AT });
const A_TRIGGER = { trigger: 'wrongEntries', happenedAt: AT };

/** The `data` of each type that has any, given something that a user typed. */
const SAMPLE_DATA = {
    armedVehicleSilent: () => ({ since: AT }),
    armedWithGap: () => ({ mode: 'night', gap: 'tampered', otherCount: 12 }),
    ...{ doorbell: seenByCamera, impact: seenByCamera, motionAlert: seenByCamera, motionSeen: seenByCamera },
    arrivalUnknown: (name) => ({ name, finding: 'lockSilent', deadline: AT, lastHeardAt: AT }),
    barredPinUsed: (guestName) => ({ guestName, state: 'revoked', usedAt: AT }),
    cameIn: (name) => ({ name, method: 'fingerprint', enteredAt: null, away: { isOff: true } }),
    checkInDue: () => ({ dueAt: AT, alertAt: AT }),
    geofenceCrossings: (fenceName) => ({
        fenceName,
        crossings: [true, false, true].map((inside) => ({ inside, at: AT, isRough: true })),
    }),
    earlierTrigger: () => ({ ...A_TRIGGER, mode: 'night', certain: false }),
    entryDelay: () => ({ ...A_TRIGGER, dueAt: NOW + 30000 }),
    forced: () => A_TRIGGER,
    intrusion: () => A_TRIGGER,
    modeChanged: (byName) => ({ mode: 'off', previous: 'away', cause: 'key', byName }),
    silentInBreakIn: () => ({ since: AT }),
    tampered: () => A_TRIGGER,
    geofenceEntry: (fenceName) => ({ fenceName, seenAt: AT }),
    geofenceExit: (fenceName) => ({ fenceName, seenAt: AT }),
    engineCommanded: () => ({ action: 'restore' }),
    homeClosed: (homeName) => ({ homeName }),
    invitationDeclined: (name) => ({ name, homeName: name }),
    invited: (name) => ({ ownerName: name, homeName: name, ownerPhone: '+2348030000001', expiresAt: AT }),
    joinAsked: (deviceName) => ({ deviceName, phone: '+2348030000001' }),
    memberJoined: (name) => ({ name, homeName: name, role: 'family' }),
    memberLeft: (name) => ({ name, homeName: name, pinCount: 12 }),
    pinsChanged: (guestName) => ({ guestName, change: 'extended', count: 100 }),
    removedFromHome: (homeName) => ({ homeName }),
    roleChanged: (homeName) => ({ homeName, role: 'staff' }),
    incident: () => ({ kind: 'smoke', clearedAt: AT }),
    lowBattery: () => ({ batteryPct: 19 }),
    neighbourNotTexted: (name) => ({ name }),
    neighbourTexted: (name) => ({ name }),
    notCameIn: (name) => ({ name, doors: [{ name }, { name }], since: AT, deadline: AT }),
    outage: (name) => ({ area: 'home', since: AT, devices: Array(200).fill({ name }) }),
    outsideHours: () => ({ seenAt: AT, from: '06:00', to: '21:00' }),
    phoneSignedIn: () => ({ trusted: true }),
    pinMayStillOpen: (name) => ({ guests: Array(20).fill({ name }) }),
    pinResetAsked: () => ({ pinResetAt: AT }),
    pinSaved: (guestName) => ({ guestName }),
    silentInAlarm: () => ({ since: AT }),
    speeding: () => ({ seenAt: AT, speedKmh: 128, speedLimitKmh: 100 }),
    silentInTheft: () => ({ since: AT }),
    theftSign: () => ({ trigger: 'towed', happenedAt: AT }),
    trackerPowerLost: () => ({ seenAt: AT }),
    trackerSilent: () => ({ seenAt: AT }),
    vehicleAlarmEnded: () => ({ outcome: 'safe' }),
    wrongEntries: () => ({ count: 5, triedAt: AT }),
};

const names = fc.oneof(
    fc.constantFrom(
        'W'.repeat(NAME_MAX_CHARS),
        'Mama`s [back] kitchen ~ {gas} | 100€ ^',
        'Ilé ìdáná Olúwafúnmiláyọ̀ 🔥',
    ),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: NAME_MAX_CHARS, size: 'max' }),
);

/** The text is one part, and its last sentence was not cut off to make it so. */
function assertWhole(text) {
    assert.match(text, ONE_PART);
    assert.match(text, /\.$/);
    assert.doesNotMatch(text, /undefined|NaN/, 'Give this type its data in SAMPLE_DATA.');
}

for (const [type, { level }] of Object.entries(EVENT_TYPES)) {
    test(`${type} has a level, and its text is one GSM-7 part whatever the names`, () => {
        assert.ok(level in LEVELS);
        const fits = (name, place, typed) => {
            const device = { kind: 'smokeDetector', name, place };
            const home = type in accountEvents ? null : { name: place };
            const event = { type, at: AT, device, home, by: { name: typed }, data: SAMPLE_DATA[type]?.(typed) ?? {} };
            assertWhole(onePartText(event, (short) => describeEvent(short, NOW)));
        };
        check(fc.property(names, names, names, fits), { numRuns: 40 });
    });
}

const CAUSES = {
    breakIn: A_TRIGGER,
    theft: { trigger: 'slowed', happenedAt: AT },
    panic: { trigger: 'sos', happenedAt: AT },
};

const STANDINGS = [
    { status: 'active', round: 2 },
    { status: 'cleared', clearedAt: AT },
    { status: 'cleared', clearedAt: AT, alarmCount: 2 },
    { status: 'cleared', clearedAt: AT, events: [{ type: 'lateAlarm' }] },
    { status: 'ended', clearedAt: AT },
    ...['checked', 'removed', 'replaced', 'falseAlarm', 'keyUsed'].map((ending) => ({
        status: 'ended',
        ending,
        endedAt: AT,
    })),
];

for (const [kind, { steps, keyWord }] of Object.entries(INCIDENT_KINDS)) {
    test(`every text about a ${kind} incident is one part, and a live one keeps what to do first`, () => {
        const fits = (name, place, ownerName, standing, language) => {
            const times = { startedAt: AT, activeSince: AT };
            const incident = {
                kind,
                device: { name, place },
                home: { name: ownerName },
                alarmCount: 1,
                cause: CAUSES[kind],
                events: [{}],
                people: [],
                ...times,
                ...standing,
            };
            const owner = { name: ownerName, phone: '+2348030000001' };
            const toOwner = onePartText(incident, (short) => incidentNotice(short, 'owner', NOW));
            assertWhole(toOwner);
            if (standing.status === 'active') assert.ok(toOwner.includes(Object.values(steps)[0]), toOwner);
            if (!keyWord) return;
            const facts = { incident, homeName: ownerName, owner, language };
            const toNeighbour = onePartText(facts, (short) => neighbourNotice(short, NOW));
            assert.match(toNeighbour, ONE_PART);
            assert.ok(toNeighbour.startsWith(keyWord) && toNeighbour.includes(owner.phone), toNeighbour);
            if (standing.status === 'active') assert.ok(toNeighbour.includes(' 112. '), toNeighbour);
        };
        check(
            fc.property(
                names,
                names,
                names,
                fc.constantFrom(...STANDINGS),
                fc.constantFrom(...Object.keys(LANGUAGES)),
                fits,
            ),
        );
    });
}

test('Activity words an event under its device’s present name, and shows what it cannot word', () => {
    const entry = { type: 'lockJammed', at: AT, device: { name: 'Door' }, data: {} };
    assert.match(describeEntry(entry).body, /^Door is jammed/);
    assert.match(describeEntry(entry, { name: 'Gate' }).body, /^Gate is jammed/);
    assert.equal(describeEntry({ title: 'Lock jammed', body: 'From format 1.' }).body, 'From format 1.');
    assert.equal(describeEntry({ ...entry, type: 'constructor' }).body, 'Update Maigadi to read it.');
});

test('a crossing names the car and the place, is always pushed and listed, and is texted by choice', () => {
    const titles = {
        geofenceEntry: 'Corolla entered School',
        geofenceExit: 'Corolla left School',
        geofenceCrossings: 'Corolla left School and came back',
    };
    for (const [type, title] of Object.entries(titles)) {
        const event = { type, at: AT, device: { name: 'Corolla' }, data: SAMPLE_DATA[type]('School') };
        assert.equal(describeEvent(event, NOW).title, title);
        for (const sms of [true, false]) {
            const channels = channelsFor(EVENT_TYPES[type], { push: false, inApp: false, sms });
            assert.deepEqual(channels, { push: true, inApp: true, sms });
        }
    }
});
