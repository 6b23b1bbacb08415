/** Finds the signs of a theft, and follows one that has begun. Each is a `theftSign` event: see `shared/theft.js`. */
import { isArmed } from './arming.js';
import { judgeCut } from './cutSafety.js';
import { followFixes, followLateFixes, isAfter } from './movedAway.js';
import { CUT_LIMIT_KMH, isUnderway } from '../../../shared/engine.js';
import { isMoving } from '../../../shared/fixes.js';
import { MINUTE_MS, SECOND_MS } from '../../../shared/time.js';

// The same sign is told at most this often, because a tracker on tow says so in every message.
const SAME_SIGN_MS = 10 * MINUTE_MS;
// A moving vehicle must stay slow for this long before a cut is offered, so that a corner does not count.
const CRAWLING_MS = 20 * SECOND_MS;

/** A vehicle's `theft`, from its first sign or from its being reported stolen, until a person ends it. */
export const newTheft = (since) => ({
    since,
    isReported: false,
    // When each sign was last told.
    toldAt: {},
    // It has been on the move since the household was last asked about a cut, and since when it has been slow enough.
    isOnTheRun: false,
    slowSince: null,
    // The last that the household heard: "cutOffered", "engineCut" or null.
    standing: null,
    // When its tracker was last heard, and when it will count as silent. That is null once it has been told.
    heardAt: null,
    silentAt: null,
});

/** Whether lost power would be told as a sign of theft, and so needs no notice of its own. */
export const ringsForTheft = (vehicle) => isArmed(vehicle) || vehicle.theft !== null;

const signEvent = (trigger, happenedAt) => ({ type: 'theftSign', data: { trigger, happenedAt } });

/** `sensed` are the tracker's own alarms, each `{ type, at }`. */
export function findTheft({ armedPeriod: before, theft }, report) {
    if (!before && !theft) return {};
    const { previous, fixes, reported, startedAt, hasLostPower, sensed, now } = report;
    const period = before && followFixes(followLateFixes(before, reported, previous), previous, fixes);
    const wasArmedAt = (at) => period !== null && at >= period.armedAt && at < (period.endedAt ?? Infinity);
    const alarms = [
        ...(startedAt ? [{ type: 'ignition', at: startedAt }] : []),
        ...(hasLostPower ? [{ type: 'powerLost', at: now }] : []),
        ...sensed,
    ];
    const signs = alarms
        .filter(({ at }) => wasArmedAt(at) || at >= theft?.since)
        .filter(({ type }, index, all) => index === all.findIndex((other) => other.type === type))
        .filter(({ type }) => now >= (theft?.toldAt[type] ?? -Infinity) + SAME_SIGN_MS);
    const hasJustLeft = period !== null && period.hasLeft && !before.hasLeft;
    if (hasJustLeft) signs.push({ type: 'moved', at: Math.min(period.farSince, now) });

    const armedPeriod = period && fixes.some((fix) => isAfter(period, fix)) ? null : period;
    if (signs.length === 0) return { armedPeriod };
    const known = theft ?? newTheft(Math.min(...signs.map(({ at }) => at)));
    const toldAt = { ...known.toldAt, ...Object.fromEntries(signs.map(({ type }) => [type, now])) };
    return {
        armedPeriod,
        theft: { ...known, toldAt, isOnTheRun: known.isOnTheRun || (hasJustLeft && fixes.some(isMoving)) },
        events: signs.map(({ type, at }) => signEvent(type, at)),
    };
}

/** Asks once at each stop whether to cut the engine, and takes the question back when it no longer holds. It cuts nothing. */
export function offerCut(vehicle, { canCut, now }) {
    const { theft, engine, ownSpeed, switchedOff, position } = vehicle;
    if (!theft) return {};
    const tell = (trigger, changes) => ({ theft: { ...theft, ...changes }, events: [signEvent(trigger, now)] });
    if (engine.cut) return theft.standing === 'engineCut' ? {} : tell('engineCut', { standing: 'engineCut' });

    const verdict = judgeCut(vehicle, now);
    if (verdict !== 'safe') {
        if (!(ownSpeed?.kmh > CUT_LIMIT_KMH)) return {};
        const running = { isOnTheRun: true, slowSince: null, standing: null };
        return theft.standing ? tell('movingAgain', running) : { theft: { ...theft, ...running } };
    }
    if (!theft.isOnTheRun || !canCut || isUnderway(engine.command)) return {};

    const offered = { isOnTheRun: false, slowSince: null, standing: 'cutOffered' };
    if (switchedOff || !isMoving({ speedKmh: ownSpeed?.kmh ?? position?.speedKmh })) return tell('stopped', offered);
    const slowSince = theft.slowSince ?? now;
    return now - slowSince >= CRAWLING_MS ? tell('slowed', offered) : { theft: { ...theft, slowSince } };
}

/** Tells of a stolen vehicle's tracker going silent. Each report moves the deadline on to `nextReportDueAt`. */
export function noteTheftSilence({ theft }, { nextReportDueAt, now }) {
    if (!theft) return {};
    if (nextReportDueAt) return { theft: { ...theft, heardAt: now, silentAt: nextReportDueAt } };
    if (now < (theft.silentAt ?? Infinity)) return {};
    return { theft: { ...theft, silentAt: null }, events: [signEvent('silent', theft.heardAt)] };
}
