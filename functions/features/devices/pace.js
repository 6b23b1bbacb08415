/**
 * Bounds what a faulty device can cost. It may send a burst of reports, and after that one every two seconds. A
 * refused report writes nothing, and the device repeats it. A report that begins an alarm is never refused.
 *
 * The device's `pace` holds `paidUntil`, when its reports so far would have ended at the steady rate, and `inAlarm`,
 * whether the newest of them told of an alarm.
 */
import { familiesOf, isAlarm } from '../../records/deviceFamilies.js';
import { BoundedMap } from '../../services/BoundedMap.js';
import { Refusal } from '../../services/refusal.js';
import { SECOND_MS } from '../../shared/time.js';

export const REPORT_GAP_MS = 2 * SECOND_MS;
export const REPORT_BURST = 500;
const MAX_REMEMBERED = 2000;

// By device: when this instance told it to try again.
const turns = new BoundedMap(MAX_REMEMBERED);

const tooMany = (retryInMs) =>
    new Refusal('tooMany', 'This device is reporting too often.', { status: 'resource-exhausted', retryInMs });

/** Gives the device's `pace` after this report, or throws if it must wait. */
export function paceAfter(tx, { id, kind, pace = { paidUntil: 0, inAlarm: false } }, report) {
    const burst = Math.max(...familiesOf(tx.server, kind).map((family) => family.reportBurst ?? REPORT_BURST));
    const paidUntil = Math.max(pace.paidUntil, tx.now) + REPORT_GAP_MS;
    const turnAt = paidUntil - burst * REPORT_GAP_MS;
    const inAlarm = report.fresh ? isAlarm(tx.server, kind, report) : pace.inAlarm;

    if (turnAt <= tx.now) return { paidUntil, inAlarm };
    // A report that begins an alarm is free. The one that ends it is counted, so a device whose alarm comes and goes
    // can at most double its rate.
    if (inAlarm && !pace.inAlarm) return { ...pace, inAlarm };
    turns.set(id, turnAt);
    throw tooMany(turnAt - tx.now);
}

/** Refuses a device that this instance has already told to wait, which saves reading it again. */
export function refuseIfToldToWait(server, { deviceId, kind }, report) {
    const waitMs = turns.get(deviceId) - server.clock.now();
    if (waitMs > 0 && !isAlarm(server, kind, report)) throw tooMany(waitMs);
}
