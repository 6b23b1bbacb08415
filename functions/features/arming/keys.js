/** What a PIN, card or finger that a lock has accepted, or refused, means to an armed home. */
import { withdrawIfExplained } from './breakIn.js';
import { changeMode, followSchedule } from './mode.js';
import { getArming, getWorkingState, homeRefOf, peekWorkingState, saveWorkingState } from './records.js';
import { periodAt, wasArmedSince } from './triggerRules.js';
import { applyTriggers, reviewTriggers } from './triggers.js';
import { exitEndsAt, isScheduledNight, KEY_GRACE_MS } from '../../shared/arming.js';
import { holderOf, keyOfEntry, turnsAwayOff } from '../../shared/keyHolders.js';
import { readKeyHolders } from '../locks/keyHolders.js';
import { emit } from '../notifications/emit.js';

const KEY_SPANS_KEPT = 100;

/** When an entry of a lock's log happened. With a wrong clock, that is any time since the lock was last heard. */
function spanOfEntry({ at, clockWrong }, { unheardSince }, now) {
    return clockWrong ? { from: unheardSince, to: now } : { from: Math.min(at, now), to: Math.min(at, now) };
}

/** Somebody who steps back in for their bag during the time to leave is still leaving. */
function endsAway({ from }, state) {
    const present = state.periods.at(-1);
    return present.mode === 'away' && from >= exitEndsAt(present);
}

/** Gives whether the household was told of it. */
async function admit(tx, device, entry, span) {
    const homeRef = homeRefOf(device);
    const [state, holders] = await Promise.all([getWorkingState(tx, homeRef), readKeyHolders(tx, device.ownerId)]);
    const mode = [span.to, span.from].map((at) => periodAt(state, at).mode).find((each) => each !== 'off');
    if (!mode) return false;

    const holder = holderOf(holders, keyOfEntry(entry));
    const name = holder?.name ?? entry.guestName ?? 'Somebody';
    // Only an id is stored, because the working state is kept after the lock and its names have been removed.
    const enteredBy = holder?.id ?? entry.passwordId;
    const graceEndsAt = span.to + KEY_GRACE_MS[mode];
    saveWorkingState(tx, homeRef, {
        keySpans: [...state.keySpans, { from: span.from, to: graceEndsAt, enteredBy }].slice(-KEY_SPANS_KEPT),
    });

    const isAway = endsAway(span, state);
    const awayOff = isAway && turnsAwayOff(holder, entry);
    if (awayOff) {
        await changeMode(tx, homeRef, { mode: 'off', cause: 'key', byName: name, lockId: device.id, at: span.from });
        const startsNight = isScheduledNight(await getArming(tx, homeRef), tx.now);
        if (startsNight) await changeMode(tx, homeRef, { mode: 'night', cause: 'schedule' });
    }

    // Somebody who carries the shopping in opens the door several times.
    const isRepeat = state.keySpans.some((earlier) => earlier.enteredBy === enteredBy && span.from <= earlier.to);
    if (awayOff || !isRepeat) {
        const enteredAt = entry.clockWrong ? null : entry.at;
        const away = isAway ? { homeId: homeRef.homeId, isOff: awayOff, graceEndsAt } : null;
        await emit(tx, device, 'cameIn', { name, method: entry.method, enteredAt, away });
    }
    return true;
}

/** Takes the `accepted` entries in a lock's `report`, oldest first. Gives those that the household has been told of. */
export async function onKeysAccepted(tx, device, accepted, report) {
    if (accepted.length === 0) return [];
    const homeRef = homeRefOf(device);
    await followSchedule(tx, homeRef);
    const spans = accepted.map((entry) => spanOfEntry(entry, report, tx.now));
    if (!wasArmedSince(await peekWorkingState(tx, homeRef), Math.min(...spans.map(({ from }) => from)))) return [];

    const told = [];
    for (const [index, entry] of accepted.entries()) if (await admit(tx, device, entry, spans[index])) told.push(entry);
    await withdrawIfExplained(tx, homeRef, await getWorkingState(tx, homeRef));
    await reviewTriggers(tx, homeRef);
    return told;
}

/** Takes the `entry` that completed a run of wrong ones, and gives whether the mode has dealt with it. */
export async function onWrongEntries(tx, device, entry, report) {
    const ignored = await applyTriggers(tx, device, [{ type: 'wrongEntries', ...spanOfEntry(entry, report, tx.now) }]);
    return ignored.length === 0;
}
