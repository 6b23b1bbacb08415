import { momentWords, remainingWords, startWords } from './validity.js';
import { offlineSince } from '../../../functions/shared/bridges.js';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import {
    doubtEndsAt,
    isOffTheLock,
    isSettled,
    MAY_STILL_OPEN,
    mayStillOpen,
    needsShuttingOut,
    nextOpening,
    NOT_SAVED,
} from '../../../functions/shared/locks.js';
import { lagosMoment } from '../../../functions/shared/time.js';

const REFUSALS = new Map([
    ['full', 'The lock is full. Revoke a PIN that you no longer need.'],
    [
        'duplicate',
        'Not saved to the lock, because somebody else already uses these digits. Revoke this PIN and make another.',
    ],
    ['unknown', 'The lock no longer has this PIN. Revoke it and make a new one.'],
    ['notTaken', 'The lock did not take this PIN. It may have these digits already, so revoke it and choose others.'],
    ['noOneTimePins', 'This lock cannot limit a PIN to one use. Revoke this PIN and make one with Dates.'],
    ['lowBattery', 'The lock’s battery is too low to save changes.'],
]);

// No retry can put these right.
const FINAL_REFUSALS = ['duplicate', 'unknown', 'noOneTimePins'];

/** Which change the lock has yet to confirm. */
function pendingChange({ asked, confirmed, extendedFrom, stillFrozen }) {
    if (asked.state === 'frozen') return stillFrozen ? 'extending' : 'freezing';
    if (!confirmed) return 'adding';
    return extendedFrom && confirmed.state === 'active' ? 'extending' : 'unfreezing';
}

const OPENS_UNTIL_CONFIRMED = 'It may still open the door until the lock confirms.';

const PENDING = {
    adding: { icon: 'sync', words: 'Pending sync', note: 'Waiting for the lock to save it.' },
    extending: {
        icon: 'calendar-sync-outline',
        words: 'Pending sync: extending',
        note: 'Waiting for the lock to save the later end.',
    },
    freezing: {
        icon: 'snowflake',
        words: 'Pending sync: freezing',
        note: OPENS_UNTIL_CONFIRMED,
    },
    unfreezing: {
        icon: 'snowflake-off',
        words: 'Pending sync: unfreezing',
        note: 'It may not open the door until the lock confirms.',
    },
};

function revokedHeadline(password, now) {
    if (password.used) return { icon: 'check', tone: 'neutral', words: 'Used' };
    const icon = 'key-remove';
    if (password.erased) return { icon, tone: 'neutral', words: 'Erased by a reset' };
    if (isSettled(password) || doubtEndsAt(password) <= now) return { icon, tone: 'neutral', words: 'Revoked' };
    if (password.inDoubt) return { icon, tone: 'caution', words: 'Revoked, not confirmed' };
    const note = needsShuttingOut(password) ? OPENS_UNTIL_CONFIRMED : undefined;
    return { icon, tone: 'accent', words: 'Revoked, waiting for the lock', note };
}

/** A PIN reads Active only while it would open the door. */
function activeHeadline(password, device, now) {
    const icon = 'account-key-outline';
    if (isClaimedElsewhere(device)) {
        return { icon, tone: 'neutral', words: 'Probably erased', note: 'Another account has added this lock.' };
    }
    const opening = nextOpening(password, now);
    if (!opening) {
        return { icon, tone: 'neutral', words: 'No days left', note: 'It ends before its weekly hours come again.' };
    }
    if (opening.from > now) {
        const verb = password.validFrom > now ? 'Starts' : 'Next opens';
        return { icon, tone: 'accent', words: `${verb} ${startWords(opening.from, now)}` };
    }
    // For a lock with no schedules of its own, the bridge adds the PIN each time that its hours begin. It cannot do
    // that without power.
    if (password.missing || (password.removeAt && !device.online && opening.from > offlineSince(device))) {
        return {
            icon,
            tone: 'caution',
            words: 'May not work',
            note: 'The bridge has not confirmed that this PIN is on the lock.',
        };
    }
    const note = password.once && !device.online ? 'The lock is offline, so it may have been used already.' : undefined;
    return { icon, tone: 'safe', words: 'Active', note };
}

function headline(password, device, now) {
    const { status, validTo } = password;
    if (status === 'revoked') return revokedHeadline(password, now);
    if (password.overstays) return { icon: 'key-alert-outline', tone: 'caution', words: 'Not removed on time' };
    if (password.removeAt && password.removeAt <= now) {
        return { icon: 'sync', tone: 'accent', words: 'Ended, waiting for the lock' };
    }
    if (validTo <= now) return { icon: 'timer-sand-complete', tone: 'neutral', words: 'Expired' };
    if (status === 'pendingSync') return { tone: 'accent', ...PENDING[pendingChange(password)] };
    if (status === 'syncFailed') return { icon: 'sync-alert', tone: 'caution', words: 'Sync failed' };
    if (status === 'frozen') return { icon: 'snowflake', tone: 'neutral', words: 'Frozen' };
    return activeHeadline(password, device, now);
}

function atTheDoor(password, now) {
    const { refusal, confirmed, extendedFrom } = password;
    if (mayStillOpen(password, now)) return MAY_STILL_OPEN;
    if (isOffTheLock(password)) return 'This PIN will not open the door';
    if (refusal === 'duplicate') return 'Do not give this PIN to your guest';
    if (pendingChange(password) === 'extending') {
        return `This PIN may ${extendedFrom > now ? 'still end' : 'have ended'} on ${momentWords(extendedFrom, now)}`;
    }
    return confirmed ? 'This PIN may still be frozen' : 'This PIN may not open the door yet';
}

function causeOf({ refusal }, device, now) {
    const since = offlineSince(device);
    if (refusal) return REFUSALS.get(refusal) ?? `The lock refused it: “${refusal}”.`;
    if (device.online) return 'The lock may be asleep. Touch its keypad.';
    return since ? `The lock has been offline since ${lagosMoment(since, now)}.` : 'The lock has not been online yet.';
}

function troubleOf(password, device, now) {
    const { status, failed, inDoubt, refusal, unsent, overstays } = password;
    if (doubtEndsAt(password) <= now) return null;
    if (overstays) {
        const cause = 'This lock cannot end a PIN by itself, and the bridge has not said that it removed this one.';
        const advice = 'Check that the bridge has power. It removes the PIN as soon as it can reach the lock.';
        return { meaning: MAY_STILL_OPEN, cause, advice, canRetry: false };
    }
    if (unsent?.problem) {
        const advice = `It may not have been ${unsent.verb === 'freeze' ? 'frozen' : 'revoked'}.`;
        return { meaning: MAY_STILL_OPEN, advice, cause: unsent.problem, canRetry: true };
    }
    // Revoking a PIN that is already used or frozen only frees its place, so a delay needs nothing from the owner.
    if (!inDoubt && (!failed || status === 'revoked')) return null;
    const trouble = { meaning: atTheDoor(password, now), cause: causeOf(password, device, now) };
    if (FINAL_REFUSALS.includes(refusal)) return { ...trouble, advice: null, canRetry: false };
    return { ...trouble, advice: failed ? NOT_SAVED : 'Trying again now.', canRetry: failed };
}

/** `{ icon, tone, words, note, dates, trouble }`. `trouble` says what a failed change means at the door, and why. */
export const passwordStatus = (password, device, now) => ({
    ...headline(password, device, now),
    dates: remainingWords(password, now),
    trouble: troubleOf(password, device, now),
});

/** What the owner can do with a password. An expired PIN stays on the lock for a week, so it can still be extended. */
export function verbsFor({ asked, validTo }, now) {
    if (asked.state === 'revoked') return ['rename'];
    if (validTo <= now) return ['rename', 'extend', 'revoke'];
    return ['rename', 'extend', 'alerts', asked.state === 'frozen' ? 'unfreeze' : 'freeze', 'revoke'];
}
