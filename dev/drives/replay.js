import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { readDrive } from './readDrive.js';
import { ARMED, crossingsOf, replayDrive, theftSignsOf } from './replayDrive.js';
import { geofenceSchema } from '../../functions/shared/geofences.js';

const USAGE = 'Usage: npm run -s replay -- FILE.csv [--armed] [--fence LAT,LNG,RADIUS_M] [--batch ROWS]';
const MAX_BATCH = 1000;

const iso = (at) => new Date(at).toISOString();

function readFence(text) {
    const [, lat, lng, radiusM] = /^([^,]+),([^,]+),([^,]+)$/.exec(text) ?? [];
    const fence = { name: 'Fence', lat: Number(lat), lng: Number(lng), radiusM, onEnter: true, onExit: true };
    const { success, data } = geofenceSchema.safeParse(fence);
    if (success) return data;
    throw new Error(`--fence "${text}" must be like 6.4541,3.3947,500, with a radius from 100 to 50000 m.`);
}

/** A southern latitude starts with a dash, so it would pass for an option unless it is joined to its own. */
function joinFence(arg, index, args) {
    if (arg === '--fence') return `--fence=${args[index + 1] ?? ''}`;
    return args[index - 1] === '--fence' ? [] : arg;
}

async function main() {
    const args = process.argv.slice(2).flatMap(joinFence);
    const options = {
        armed: { type: 'boolean' },
        fence: { type: 'string', multiple: true, default: [] },
        batch: { type: 'string', default: '1' },
    };
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    if (positionals.length !== 1) throw new Error(USAGE);
    const batch = Number(values.batch);
    if (!Number.isInteger(batch) || batch < 1 || batch > MAX_BATCH) {
        throw new Error(`--batch "${values.batch}" must be a whole number from 1 to ${MAX_BATCH}.`);
    }

    const rows = readDrive(await readFile(resolve(process.env.INIT_CWD ?? '', positionals[0])));
    const vehicle = { fences: values.fence.map(readFence), ...(values.armed && ARMED) };
    const { trips, events, setAside } = await replayDrive(rows, { ...vehicle, batch });
    const alerts = [...theftSignsOf(events), ...crossingsOf(events)].sort((one, other) => one.at - other.at);
    if (setAside > 0) console.error(`Set aside ${setAside} of ${rows.length} rows for their position or date.`);
    const result = {
        trips: trips.map(({ startAt, endAt, distanceKm, approximate }) => ({
            startAt: iso(startAt),
            endAt: iso(endAt),
            distanceKm,
            ...(approximate && { approximate }),
        })),
        alerts: alerts.map(({ type, at, crossedAt = at }) => ({
            type,
            at: iso(at),
            ...(crossedAt !== at && { crossedAt: iso(crossedAt) }),
        })),
    };
    console.log(JSON.stringify(result, null, 2));
}

await main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
