import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';

import { createServer } from '../../../functions/createServer.js';
import { readReport } from '../../../functions/features/devices/readReport.js';
import { readOsmand } from '../../../functions/features/hardware/osmand.js';
import { readForwarded } from '../../../functions/features/hardware/traccar/forwarding.js';
import { trackerReport } from '../../../functions/features/hardware/trackerReport.js';
import { NEW_VEHICLE } from '../../../functions/features/vehicles/records.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { parseOrRefuse, Refusal } from '../../../functions/services/refusal.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { fullReport } from '../../support/badInput/examples.js';
import { fieldsOf, rubbish, spoiled } from '../../support/badInput/values.js';
import { forwarded, osmandFields, osmandJson } from '../../support/ownHardware.js';
import { check } from '../../support/properties.js';

const NOW = Date.UTC(2027, 0, 8, 9);
const SHARED = new URL('../../../functions/shared/', import.meta.url);

const server = createServer({});

function assertStorable(parsed) {
    for (const { keys, value } of fieldsOf(parsed)) {
        if (typeof value === 'number') assert.ok(Number.isFinite(value), `${keys} is ${value}`);
        if (typeof value === 'string') assert.ok(value.isWellFormed(), `${keys} is broken text`);
    }
}

const parsesOrRefuses = (schema, inputs) =>
    fc.property(inputs, (input) => {
        try {
            assertStorable(parseOrRefuse(schema, input));
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            assert.ok(error.message && error.details.field);
        }
    });

test('every shared schema gives what can be stored, or names the field that it refuses', async () => {
    const files = readdirSync(SHARED, { recursive: true }).filter((file) => file.endsWith('.js'));
    const modules = await Promise.all(files.map((file) => import(new URL(file, SHARED))));
    const schemas = modules.flatMap(Object.values).filter((exported) => exported?.safeParse);
    assert.ok(schemas.length > 20);
    for (const schema of schemas) check(parsesOrRefuses(schema, rubbish));
});

test('an adapter makes a valid report of any message', () => {
    const [fix] = fullReport(NOW).positions;
    const readers = [
        [osmandJson(fix), (body) => readOsmand({ headers: { 'content-type': 'application/json' }, body }, NOW)],
        [osmandFields(fix), (query) => readOsmand({ headers: {}, query }, NOW)],
        [forwarded(fix, { attributes: { alarm: 'powerCut' } }).position, (position) => readForwarded(position ?? {})],
    ];
    for (const [valid, read] of readers) {
        const property = fc.property(spoiled(valid), (message) => {
            const report = trackerReport(read(message), { lastReport: null, vehicle: NEW_VEHICLE }, NOW);
            assertStorable({ ...report, positions: usableFixes(report.positions, NEW_VEHICLE.clock, NOW).fixes });
        });
        check(property, { numRuns: 1000 });
    }
});

test('a spoiled report is refused only for its counters, and what is left of it can be stored', () => {
    for (const kind of Object.keys(DEVICE_KINDS)) {
        const reads = (body) => {
            try {
                assertStorable(readReport(server, kind, body));
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
                assert.match(error.details.field, /^(body|boot|seq|positions)$/);
            }
        };
        check(fc.property(spoiled(fullReport(NOW)), reads), { numRuns: 500 });
    }
});

test('no rubbish beside an alarm hides it', () => {
    const keepsAlarm = (body, state) => {
        const report = readReport(server, 'gasDetector', { ...body, state: { ...state, status: 'alarm' } });
        assert.deepEqual([report.state.status, Boolean(report.lacksState)], ['alarm', false]);
    };
    check(fc.property(spoiled(fullReport(NOW)), spoiled(fullReport(NOW).state), keepsAlarm), { numRuns: 500 });
});
