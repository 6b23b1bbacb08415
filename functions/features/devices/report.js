import { comesAfter, lastCountersOf, orderReport } from './order.js';
import { paceAfter } from './pace.js';
import { applyAcks } from './requests.js';
import { watchForSilence } from './silence.js';
import { callFamilies, contactPath, familiesOf, withLatestContact } from '../../records/deviceFamilies.js';
import { updateDevice } from '../../records/devices.js';
import { isOwnHardware, reportsAlarmsOnly } from '../../shared/hardware.js';
import { devicePath } from '../../shared/paths.js';

/** A report whose state is ignored does not show that the device is well, so it does not count as `heard`. */
function weighSync(tx, device, report) {
    // An alarm whose counters are malformed is given those of the newest report.
    const hasCounters = report.boot !== undefined && report.seq !== undefined;
    const { boot, seq } = hasCounters ? report : (lastCountersOf(device) ?? { boot: 0, seq: 0 });
    const counters = { boot: boot + (device.bootOffset ?? 0), seq };
    if (report.lacksState && !report.silent) return { ...counters, fresh: false, heard: false };

    const alarms = familiesOf(tx.server, device.kind).map((family) =>
        family.unshownAlarm?.(device, { ...report, ...counters }),
    );
    const place = orderReport(device, { boot, seq, alarm: alarms.find(Boolean) }, tx.now);
    // A bridge sends `silent` for a device that it cannot hear, so the report's state is only what was last known.
    if (report.silent) return { ...place, seq, fresh: false, heard: false, fellSilent: place.fresh };
    return { ...place, seq, heard: place.fresh };
}

/** An adapter numbers a report by its time, and a healthy tracker's heartbeat may repeat the time of its last fix. */
function weighAdapted(_tx, device, { boot, seq }) {
    const fresh = comesAfter({ boot, seq }, device.lastReport);
    return { boot, seq, fresh, heard: true, changes: fresh && { lastReport: { boot, seq } } };
}

/** A bridge says how long ago it heard the device itself, so that it never vouches for one that has gone quiet. */
const heardAt = ({ lastSeenAt }, { heardAgoMs }, now) => (heardAgoMs ? Math.max(lastSeenAt, now - heardAgoMs) : now);

/** Applies one parsed report, from our protocol or an adapter, and gives the device as it then stands. */
export async function applyReport(tx, stored, parsed) {
    const device = tx.set(devicePath(stored), await withLatestContact(tx, tx.current(devicePath(stored))));
    tx.resumeFrom(contactPath(tx, device));
    const { heard, changes, ...place } = (isOwnHardware(device) ? weighAdapted : weighSync)(tx, device, parsed);
    const wasInTouch = device.online && place.boot === device.lastReport?.boot;
    const report = { ...parsed, ...place, wasInTouch, unheardSince: device.lastSeenAt ?? device.addedAt };
    const hasNewestBattery = report.fresh || (report.lacksState && comesAfter(report, device.lastReport));
    const updated = updateDevice(tx, device, {
        ...changes,
        ...(heard && { online: !reportsAlarmsOnly(device), lastSeenAt: heardAt(device, report, tx.now) }),
        ...(report.fellSilent && report.heardAgoMs >= 0 && { lastSeenAt: heardAt(device, report, tx.now) }),
        ...(hasNewestBattery && { batteryPct: report.state.batteryPct ?? device.batteryPct }),
        pace: paceAfter(tx, device, report),
    });
    if (report.waitSec > 0) updateDevice(tx, device, { holdCount: (device.holdCount ?? 0) + 1 });
    if (heard && updated.online) watchForSilence(tx, updated);
    applyAcks(tx, updated, report.acks);
    await callFamilies(tx, device, 'onReport', report);
    await callFamilies(tx, device, 'afterReport', stored, report);
    return tx.current(devicePath(device));
}
