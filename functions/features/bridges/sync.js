/**
 * The one sync that a bridge holds for its whole home. A routine one touches only the bridge's own document. The
 * devices are read when `wakeBridge` has changed the cursor, which means that something is new for one of them.
 *
 * A bridge says `hello` as the kind "bridge", and then holds this sync at `POST device/v1/bridge/sync`. It takes
 * `boot`, `seq` and `waitSec` as any sync does, and the fields in `family.js`. The reply has `time`. If anything is new
 * since the bridge's `cursor`, it comes at once and also has the whole `home`:
 *
 * - `cursor`: the one to send from now on
 * - `devices`: each that the owner has added. The bridge treats an unlisted one as removed, reports again for one whose
 *   `online` is wrong, and never clears `inAlarm` with an older reading
 * - `arming`: by home, the mode and schedule by which to sound sirens while the server cannot be reached
 * - `search`: null, or `{ id, through }` and any secret that the owner typed, such as a Matter `code`. That is kept
 *   sealed for 30 s at most, within which the bridge must report that it is looking
 *
 * The bridge reports for each device through the ordinary sync, with that device's `secret` and no `waitSec`. It does
 * so when it has news or an answer, and otherwise within the device's `heartbeatSec`, which may be hours.
 */
import { devicesBehind, searchPath, secretOf } from './records.js';
import { wakeUpPath } from '../../records/devices.js';
import { peekHousehold } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { unseal } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { Transaction } from '../../services/Transaction.js';
import { alarmChoiceOf, armingOf } from '../../shared/arming.js';
import { homeIdOf } from '../../shared/homes.js';
import { devicePath } from '../../shared/paths.js';
import { SECOND_MS } from '../../shared/time.js';
import { identifyDevice } from '../devices/credentials.js';
import { desiredOf, loadDevice, watchUntil } from '../devices/desired.js';
import { refuseIfToldToWait } from '../devices/pace.js';
import { readReport } from '../devices/readReport.js';
import { applyReport } from '../devices/report.js';
import { setAsideIn, waitOf, withoutExpired } from '../devices/sync.js';

// Nearly the longest wait, so that a bridge which syncs this seldom cannot pile up holds.
const STEADY_GAP_MS = 100 * SECOND_MS;

const cursorIn = (wakeUp) => wakeUp?.cursor ?? 'start';

async function describeDevice(tx, device) {
    const { id, kind, via, online } = device;
    const homeId = homeIdOf(device);
    const [secret, alarmChoice] = [secretOf(via), alarmChoiceOf(device)];
    const desired = withoutExpired(await desiredOf(tx, device), tx.server.clock.now());
    const inAlarm = device.detector?.status === 'alarm';
    return { id, kind, foundId: via.foundId, secret, online, inAlarm, homeId, alarmChoice, desired };
}

function describeArming(home) {
    const { mode, since, cause, schedule, nextChangeAt } = armingOf(home);
    return { mode, since, cause, schedule, nextChangeAt };
}

/** All that the bridge must know. The `cursor` was read first, so a change that this misses has a later one. */
async function describeHome(server, key, cursor) {
    const tx = new Transaction(server);
    const [bridge, devices, { homes }] = await Promise.all([
        loadDevice(tx, key),
        devicesBehind(tx, { ownerId: key.ownerId, id: key.deviceId }),
        peekHousehold(tx, key.ownerId),
    ]);
    const { search } = bridge.bridge;
    const waiting = search?.status === 'asked' && (await tx.peek(searchPath(bridge)));
    return {
        cursor,
        devices: await Promise.all(devices.map((device) => describeDevice(tx, device))),
        arming: Object.fromEntries(devices.map(homeIdOf).map((homeId) => [homeId, describeArming(homes[homeId])])),
        search: waiting ? JSON.parse(unseal('bridgeSearchKey', bridge.id, waiting.sealed)) : null,
    };
}

/** Gives the cursor once it is not the one that the bridge has, or nothing if it stays the same. */
async function newCursor(server, { bridge, isSteady }, report, closed) {
    const ifNew = (wakeUp) => (cursorIn(wakeUp.data) === report.cursor ? undefined : cursorIn(wakeUp.data));
    if (report.waitSec === 0) return ifNew((await server.store.read([wakeUpPath(bridge)]))[0]);
    const wait = { ...waitOf(bridge, report, server.clock.now()), closed };
    // Watching its own document ends this hold when the next begins. That costs a read, which a steady bridge is spared.
    const paths = [...(isSteady ? [] : [devicePath(bridge)]), wakeUpPath(bridge)];
    return watchUntil(server, paths, wait, (records) => ifNew(records.at(-1)));
}

async function takeReport(tx, key, report) {
    const stored = await loadDevice(tx, key, report);
    return {
        bridge: await applyReport(tx, stored, report),
        isSteady: tx.now - stored.pace?.paidUntil >= STEADY_GAP_MS,
    };
}

export async function bridgeSync(server, { secretHash, body, closed }) {
    const key = await identifyDevice(server, secretHash);
    if (key.kind !== 'bridge') {
        throw new Refusal('unsupported', 'Only a bridge makes this sync.', { status: 'permission-denied' });
    }
    const report = readReport(server, key.kind, body);
    refuseIfToldToWait(server, key, report);

    const taken = await transact(server, (tx) => takeReport(tx, key, report));
    const cursor = await newCursor(server, taken, report, closed);
    const home = cursor && (await describeHome(server, key, cursor));
    const setAside = setAsideIn(report, taken.bridge);
    return { time: server.clock.now(), ...(home && { home }), ...(setAside.length > 0 && { setAside }) };
}
