/**
 * Orders a device's reports by their `{ boot, seq }` counters, and never by its clock, which a power cut resets.
 *
 * A brown-out can lose the counters too. The reports of the new run then look like late ones, so the server must decide
 * which they are. It keeps these fields on the device, the last three only once they are needed:
 *
 * - `lastReport`: the counters of the newest report, with `bootOffset` added
 * - `bootOffset`: added to every `boot`, so that the counters that other rules see never fall back
 * - `possibleRun`: `{ boot, seq, since, count }`, for reports that are out of order but follow on from one another
 * - `formerRun`: `{ boot, seq, bootOffset, endedAt }`, where the counters stood before they last fell back
 */
import { z } from 'zod';

import { SECOND_MS } from '../../shared/time.js';

/** No request is held up on its way for longer than this. */
export const LONGEST_DELAY_MS = 90 * SECOND_MS;
// How many reports can overtake one that is held up.
const MOST_OVERTAKING = 30;
// A device may use up this many numbers after a start, on tries that fail while its router is starting too.
const EARLY_SEQ = 200;
const SMALL_STEP = 3;

export const counterSchema = z.int().min(0);

export const comesAfter = (report, last) =>
    !last || report.boot > last.boot || (report.boot === last.boot && report.seq > last.seq);

export const hasSameCounters = (one, other) => one.boot === other?.boot && one.seq === other.seq;

/** The counters of the newest report, as the device sent them. */
export const lastCountersOf = ({ lastReport, bootOffset = 0 }) =>
    lastReport && { boot: lastReport.boot - bootOffset, seq: lastReport.seq };

/** The report is from just after a start, and too many reports have come since any start for it to be a late one. */
const looksRestarted = (report, last) => report.seq <= EARLY_SEQ && last.seq >= 4 * report.seq + MOST_OVERTAKING;

/** A late report of the former run has higher counters than the present run, and must not pass for the newest. */
function isFromFormerRun(report, last, former, now) {
    if (!former || !comesAfter(report, last)) return false;
    if (comesAfter(report, { boot: former.boot, seq: former.seq + MOST_OVERTAKING })) return false;
    const mayBeOnItsWay = now - former.endedAt < LONGEST_DELAY_MS;
    if (report.boot > last.boot) return report.seq > EARLY_SEQ || (mayBeOnItsWay && !looksRestarted(report, former));
    const step = report.seq - last.seq;
    return step > former.seq - report.seq && step > (mayBeOnItsWay ? SMALL_STEP : MOST_OVERTAKING);
}

function extendRun(run, report, now) {
    if (hasSameCounters(report, run)) return run;
    if (run && comesAfter(report, run)) return { ...run, ...report, count: run.count + 1 };
    return { ...report, since: now, count: 1 };
}

/** Late reports stop coming, so a run that outlasts any delay is a real one. */
const isProven = (run, last, now) =>
    (run.count >= 2 && looksRestarted(run, last)) || (run.count >= 3 && now - run.since >= LONGEST_DELAY_MS);

/** An alarm cannot wait for proof, so it is enough that a late report is unlikely. */
function isLikely(run, last, { mayBeRepeat, quietMs }) {
    const isJustBehind = run.boot === last.boot && run.seq < last.seq && run.seq > last.seq / 2;
    // Several late reports can come in order. Taking them for a new run would let a late "normal" clear a newer alarm.
    const wasOvertaken = isJustBehind && run.seq > Math.max(MOST_OVERTAKING, last.seq - MOST_OVERTAKING);
    if ((run.count >= 3 && !(wasOvertaken && quietMs < LONGEST_DELAY_MS)) || hasSameCounters(run, last)) return true;
    return !mayBeRepeat && (looksRestarted(run, last) || (quietMs >= LONGEST_DELAY_MS && !isJustBehind));
}

/**
 * Decides whether a report is the device's newest, which is called `fresh`. Also gives its `boot` with the offset
 * added, and the `changes` to the device. `alarm` is what the family's `unshownAlarm` made of the report.
 */
export function orderReport(device, { boot, seq, alarm }, now) {
    const { lastReport, bootOffset = 0, possibleRun, formerRun } = device;
    const report = { boot, seq };
    const last = lastCountersOf(device);
    const accept = (offset, changes) => ({
        fresh: true,
        boot: boot + offset,
        changes: { lastReport: { boot: boot + offset, seq }, ...(possibleRun && { possibleRun: null }), ...changes },
    });

    const isFormer = isFromFormerRun(report, last, formerRun, now);
    if (!isFormer && comesAfter(report, last)) return accept(bootOffset);

    const run = extendRun(possibleRun, report, now);
    const signs = { mayBeRepeat: isFormer || alarm?.mayBeRepeat, quietMs: now - device.lastSeenAt };
    if (isProven(run, last, now) || (alarm && isLikely(run, last, signs))) {
        const offset = lastReport.boot + 1 - boot;
        return accept(offset, { bootOffset: offset, formerRun: { ...last, bootOffset, endedAt: run.since } });
    }
    return {
        fresh: false,
        boot: boot + (isFormer ? formerRun.bootOffset : bootOffset),
        changes: hasSameCounters(report, last) ? {} : { possibleRun: run },
    };
}

/** Whether the server is waiting for more reports, to learn if the device's counters have fallen back. */
export const awaitsProof = ({ possibleRun }, now) => Boolean(possibleRun) && now - possibleRun.since < LONGEST_DELAY_MS;
