/** What a story works with: the demo's two people, its devices by kind, and what the server has stored about them. */
import { setTimeout as sleep } from 'node:timers/promises';

import { DEMO } from './account.js';
import { distanceM } from '../../functions/shared/geo.js';
import { userPath } from '../../functions/shared/paths.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { lagosDrive } from '../drives/lagosDrive.js';
import { fleet } from '../workbench/fleet.js';
import { ownerFor, server } from '../workbench/owners.js';

// The first minute of the Lagos drive, which ends as it slows for a junction.
const GETAWAY = lagosDrive().slice(0, 35);
const WAY_HOME = GETAWAY.toReversed().map((fix) => ({ ...fix, heading: (fix.heading + 180) % 360 }));

const PATIENCE_MS = 20 * SECOND_MS;

/** It gives up quietly, and whatever needed `isSo` then fails in its own words. */
async function waitFor(isSo) {
    const giveUpAt = Date.now() + PATIENCE_MS;
    while (Date.now() < giveUpAt && !(await isSo())) await sleep(SECOND_MS / 4);
}

/** Drives from the point of `road` that is nearest to the tracker, and stops at its end. */
function driveAlong(tracker, road, world) {
    const [lat, lng] = tracker.facts().Position.split(',').map(Number);
    const distances = road.map((fix) => distanceM(fix, { lat, lng }));
    const fixes = [...road.slice(distances.indexOf(Math.min(...distances))), { ...road.at(-1), speedKmh: 0 }];
    const rows = fixes.map((fix, index) => {
        const at = new Date(Date.now() + index * GETAWAY[1].at).toISOString();
        return [at, fix.lat, fix.lng, fix.speedKmh, fix.heading].join();
    });
    return tracker.change({ ...world, driveFile: btoa(['at,lat,lng,speedKmh,heading', ...rows].join('\n')) });
}

export function createStage({ people, devices }) {
    const [{ uid: homeId }] = people;
    const [amina, emeka] = people.map(
        ({ phone }) =>
            async (...call) =>
                (await ownerFor(phone)).call(...call),
    );
    const beganAt = Date.now();

    async function list(collection, ...where) {
        return (await server.store.query(userPath(homeId, collection), { where })).map(({ data }) => data);
    }
    const incidents = async () => (await list('incidents')).sort((one, other) => other.startedAt - one.startedAt);

    return {
        ...devices,
        ...{ amina, emeka, devices: Object.values(devices), list, waitFor },
        incident: async (kind) => (await incidents()).find((incident) => incident.kind === kind),
        stored: async ({ id }) => (await list('devices', ['id', '==', id]))[0],
        wasTold: async (type) => (await list('activity', ['at', '>=', beganAt])).some((entry) => entry.type === type),
        setMode: (mode) => amina('arming.setMode', { homeId, mode, pin: DEMO.safetyPin }),
        driveAway: () => driveAlong(devices.tracker, GETAWAY, { ignition: true }),
        driveHome: () => driveAlong(devices.tracker, WAY_HOME, { ignition: false }),

        /** Undoes the mishaps on the devices' cards that would leave a story waiting for ever. */
        async prepare() {
            for (const device of Object.values(devices)) {
                const isWell = device.reachesServer && device.ackDelaySec === 0;
                if (!isWell && fleet.has(device.id))
                    await device.change({ powered: true, internet: true, ackDelaySec: 0 });
            }
        },

        /** Has both people see all that happened, so that nothing is left on Home or texted afterwards. */
        async catchUp() {
            const recent = (await incidents()).filter(({ endedAt }) => endedAt >= beganAt);
            for (const person of [amina, emeka]) {
                for (const { id: incidentId, round } of recent) {
                    await person('incidents.markSeen', { incidentId, round, dismissed: true });
                }
                await person('notifications.markRead', { upTo: Date.now() });
            }
        },
    };
}
