import { identifyDevice, removed } from './credentials.js';
import { callFamilies, familiesOf } from './families.js';
import { findDevice } from './records.js';
import { applyReport, reportSchema } from './report.js';
import { openRequests } from './requests.js';
import { parseOrRefuse } from '../../services/refusal.js';
import { transact } from '../../services/transact.js';
import { devicePath } from '../../shared/paths.js';
import { SECOND_MS } from '../../shared/time.js';

function exchange(server, key, report) {
    const ids = { ownerId: key.ownerId, id: key.deviceId };
    const paths = familiesOf(server, key.kind).flatMap((family) => family.reads?.(ids, report) ?? []);
    return transact(server, async (tx) => {
        const [stored] = await Promise.all([findDevice(tx, key), ...paths.map((path) => tx.get(path))]);
        if (!stored) throw removed();
        const device = report ? await applyReport(tx, stored, report) : stored;
        const desired = [openRequests(device, tx.now), ...(await callFamilies(tx, device, 'desired'))].flat();
        return { device, desired };
    });
}

/** True when the device's revision moves on, or it is removed, within `waitMs`. */
function revisionChanges(server, device, waitMs) {
    let timer, stopWatching;
    return new Promise((resolve, reject) => {
        timer = setTimeout(resolve, waitMs, false);
        stopWatching = server.store.watch(
            devicePath(device),
            (latest) => latest?.rev !== device.rev && resolve(true),
            reject,
        );
    }).finally(() => {
        clearTimeout(timer);
        stopWatching();
    });
}

export async function sync(server, { secretHash, body }) {
    const key = await identifyDevice(server, secretHash);
    const report = parseOrRefuse(reportSchema(server, key.kind), body);

    let reply = await exchange(server, key, report);
    const holds = reply.desired.length === 0 && report.waitSec > 0;
    if (holds && (await revisionChanges(server, reply.device, report.waitSec * SECOND_MS))) {
        reply = await exchange(server, key);
    }
    // A slow commit or provider can outlast an item that was in time when it was chosen.
    const time = server.clock.now();
    return { time, desired: reply.desired.filter(({ value }) => time < (value?.expiresAt ?? Infinity)) };
}
