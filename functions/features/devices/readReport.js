/**
 * Reads the body of a sync. Firmware repeats a report that is refused, so one bad field would otherwise silence the
 * device for good. What is malformed is set aside and named, and the rest counts.
 */
import { z } from 'zod';

import { counterSchema } from './order.js';
import { familiesOf, isAlarm } from '../../records/deviceFamilies.js';
import { invalid, withValidUnicode } from '../../services/refusal.js';
import { clamp } from '../../shared/clamp.js';

// Each sync is a write, so a device that listens all day costs less the longer that it may wait.
export const MAX_WAIT_SEC = 120;
const MAX_ACKS = 100;
const MOST_NAMED = 20;

const ackSchema = z.object({
    item: z.string().max(80),
    rev: counterSchema,
    ok: z.boolean(),
    reason: z.string().max(40).optional(),
});

function buildSchema(families) {
    const fields = (part) => Object.assign({}, ...families.map((family) => family[part]));
    return z.object({
        boot: counterSchema,
        seq: counterSchema,
        waitSec: z.int().min(0).max(MAX_WAIT_SEC).default(0),
        state: z.object({ batteryPct: z.int().min(0).max(100).optional(), ...fields('stateFields') }).prefault({}),
        acks: z.array(ackSchema).max(MAX_ACKS).default([]),
        ...fields('reportFields'),
    });
}

const schemas = {};

export const reportSchema = (server, kind) => (schemas[kind] ??= buildSchema(familiesOf(server, kind)));

/** The same schema, for what is left of a report that has lost its counters or a required part of its state. */
const loosen = (schema) =>
    schema.partial({ boot: true, seq: true }).extend({ state: schema.shape.state.unwrap().partial().prefault({}) });

const valueAt = (body, path) => path.reduce((value, key) => value?.[key], body);

/**
 * Takes what the `issues` name out of `body`. If a required field is missing, whatever holds it goes instead. A list
 * that is too long keeps its end, where the newest entries are.
 */
function removeMalformed(body, issues) {
    const lists = new Map();
    const paths = issues.map(({ path }) => (valueAt(body, path) === undefined ? path.slice(0, -1) : path));
    paths.forEach((path, index) => {
        const [holder, value] = [valueAt(body, path.slice(0, -1)), valueAt(body, path)];
        const { code, maximum } = issues[index];
        if (code === 'too_big' && Array.isArray(value)) return lists.set(value, maximum);
        delete holder?.[path.at(-1)];
        if (Array.isArray(holder) && !lists.has(holder)) lists.set(holder, Infinity);
    });
    for (const [list, maximum] of lists) {
        // Deleting leaves holes, which `Object.values` skips.
        const kept = Object.values(list).slice(-maximum);
        Object.assign(list, kept, { length: kept.length });
    }
}

function parseWhatIsSound(schema, body) {
    const { data, error } = schema.safeParse(body);
    if (!error) return withValidUnicode(data);
    removeMalformed(body, error.issues);
    return parseWhatIsSound(schema, body);
}

const isCounter = ({ path }) => path[0] === 'boot' || path[0] === 'seq';

// A tracker forgets the fixes of a report that is answered, so it is told to send them in parts instead.
const isTooManyFixes = ({ path, code, origin }) => path[0] === 'positions' && code === 'too_big' && origin === 'array';

/**
 * Gives the report, with a `{ field, message }` in `setAside` for each malformed field. `lacksState` means that a
 * required field of its `state` was among them. A report that cannot be ordered is refused, unless it is an alarm.
 */
export function readReport(server, kind, body) {
    const schema = reportSchema(server, kind);
    const { data, error } = schema.safeParse(body);
    if (!error) return { ...withValidUnicode(data), setAside: [] };
    const { issues } = error;
    if (issues[0].path.length === 0) throw invalid(issues[0]);

    const report = parseWhatIsSound(loosen(schema), structuredClone(body));
    const fatal = issues.find((issue) => isCounter(issue) || isTooManyFixes(issue));
    if (fatal && !isAlarm(server, kind, report)) throw invalid(fatal);
    return {
        ...report,
        // With no wait at all, a device that listens would sync again without a pause.
        waitSec: typeof body.waitSec === 'object' ? 0 : clamp(Math.round(body.waitSec) || 0, 0, MAX_WAIT_SEC),
        lacksState: !schema.shape.state.safeParse(report.state).success,
        setAside: issues.slice(0, MOST_NAMED).map(({ path, message }) => ({ field: path.join('.'), message })),
    };
}
