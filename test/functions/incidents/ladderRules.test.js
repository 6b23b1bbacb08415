import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
    applyCleared,
    applyRaised,
    applySeen,
    applyTextCalledOff,
    takeDueSteps,
    ladderDueAt,
    standDown,
} from '../../../functions/features/incidents/ladder.js';
import { newIncident } from '../../../functions/features/incidents/lifecycle.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';

const START = Date.UTC(2027, 0, 8, 9);
const HOUR_SEC = 3600;

const HOUSEHOLD = [
    { id: 'owner', hasApp: true },
    { id: 'wife', hasApp: true },
    { id: 'gateman', hasApp: false, textAtOnce: true },
    { id: 'neighbour', hasApp: false },
];

const HAPPENINGS = {
    alarm: applyRaised,
    normal: applyCleared,
    ownerSees: (incident, now) => applySeen(incident, { personId: 'owner', round: incident.round }, now),
};

const FAULTS = {
    neighboursTextLost: (incident) => applyTextCalledOff(incident, { personId: 'neighbour', number: 2 }, 'unknown'),
};

/** Lives one incident through `script`, a list of `[second, happening]`, and gives each step with its second. */
function live(script, audience = HOUSEHOLD) {
    let incident = newIncident({}, 'id', { at: START });
    const taken = [];
    function climbAt(now) {
        const next = takeDueSteps(incident, audience, now);
        incident = next.incident;
        taken.push(...next.steps.map((step) => ({ ...step, sec: (now - START) / SECOND_MS, status: incident.status })));
    }
    for (const [sec, happening] of [...script, [HOUR_SEC]]) {
        const now = START + sec * SECOND_MS;
        const dueAt = () => (incident.round > 0 ? ladderDueAt({ ...incident, clearedAt: Infinity }) : Infinity);
        while (dueAt() <= now) climbAt(dueAt());
        if (happening) incident = { ...HAPPENINGS, ...FAULTS }[happening](incident, now);
        climbAt(now);
    }
    const of = (id, name) => taken.filter(({ personId, step }) => personId === id && step === name);
    return { incident, of, secondsOf: (id, name) => of(id, name).map(({ sec }) => sec) };
}

test('one person’s sighting silences nobody else with the app, and spares the neighbour', () => {
    const { secondsOf } = live([
        [0, 'alarm'],
        [10, 'ownerSees'],
    ]);
    assert.deepEqual([secondsOf('owner', 'ring'), secondsOf('owner', 'text')], [[0], []]);
    assert.deepEqual([secondsOf('wife', 'ring'), secondsOf('wife', 'text')], [[0, 60, 120, 180, 240, 300], [30]]);
    assert.deepEqual([secondsOf('gateman', 'text'), secondsOf('neighbour', 'text')], [[0], []]);
});

test('an alarm that returns within a quiet gap and stays rings when the gap ends', () => {
    const flickers = [0, 10, 20, 30].flatMap((sec) => [
        [sec, 'alarm'],
        [sec + 1, 'ownerSees'],
        [sec + 5, 'normal'],
    ]);
    assert.deepEqual(live(flickers.slice(0, -1)).secondsOf('owner', 'ring').slice(0, 5), [0, 10, 20, 140, 200]);
});

/** An hour of alarm and normal in turn, never clear for five minutes, with the owner looking now and then. */
const waverings = fc
    .record({
        spansSec: fc.array(fc.integer({ min: 2, max: 299 }), { minLength: 1, maxLength: 6 }),
        seenAtSec: fc.array(fc.integer({ min: 1, max: HOUR_SEC - 1 }), { maxLength: 20 }),
    })
    .map(({ spansSec, seenAtSec }) => {
        const script = [];
        for (let sec = 0; sec < HOUR_SEC; sec += spansSec[script.length % spansSec.length]) {
            script.push([sec, script.length % 2 === 0 ? 'alarm' : 'normal']);
        }
        return [...script, ...seenAtSec.map((sec) => [sec, 'ownerSees'])].sort(([one], [other]) => one - other);
    });

test('however an alarm wavers for an hour, nobody gets over 20 rings or 3 texts, and none rings while clear', () => {
    check(
        fc.property(waverings, (script) => {
            const { incident, of } = live(script);
            const allClears = standDown(incident).steps.filter(({ step }) => step === 'allClearText');
            for (const { id } of HOUSEHOLD) {
                assert.ok(of(id, 'ring').length <= 20 && of(id, 'ring').every(({ status }) => status === 'active'));
                assert.ok(of(id, 'text').length <= 2);
                assert.equal(
                    allClears.some(({ personId }) => personId === id),
                    of(id, 'text').length > 0,
                );
            }
        }),
        { numRuns: 500 },
    );
});

test('a round that began with no text left is texted once an earlier text turns out not to have gone', () => {
    const seenLate = (sec) => [
        [sec, 'alarm'],
        [sec + 130, 'ownerSees'],
        [sec + 140, 'normal'],
    ];
    const script = [...seenLate(0), ...seenLate(200), [400, 'alarm']];
    const textedAt = (happenings) => live(happenings).secondsOf('neighbour', 'text');
    assert.deepEqual(textedAt(script), [120, 320]);
    assert.deepEqual(textedAt([...script, [410, 'neighboursTextLost']]), [120, 320, 520]);
});
