import {
    alarmChoiceOf,
    gapsIn,
    MODES,
    nextScheduledChange,
    PASSAGES,
    watchesIn,
} from '../../../functions/shared/arming.js';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { DAY_MS, formatLagos, lagosClock, lagosMoment } from '../../../functions/shared/time.js';

const MOST_NAMED = 3;

export const MODE_ICONS = { off: 'shield-off-outline', night: 'weather-night', away: 'home-export-outline' };

export const GAP_CONSEQUENCES = {
    offline: 'It cannot do its job until it is back online.',
    open: 'It is watched again once it has been shut.',
    unlocked: 'Lock it at the door.',
    jammed: 'The door may not be locked.',
    tampered: 'Its cover is open, or it is off its mount.',
};

/** "Turn Night on" or "Turn Away off". */
export const changeWords = (mode, previous) =>
    mode === 'off' ? `Turn ${MODES[previous]} off` : `Turn ${MODES[mode]} on`;

/** What the schedule will do next, or an empty text. */
export function nextChangeWords(arming, now) {
    const next = nextScheduledChange(arming);
    if (!next) return '';
    const when = `${next.at - now < DAY_MS ? '' : `on ${formatLagos(next.at, 'EEEE')} `}at ${lagosClock(next.at)}`;
    return next.mode === 'off' ? `It ends ${when}.` : `${MODES[next.mode]} starts ${when}.`;
}

/**
 * The `{ tone, words }` for a mode that is on with no device to notice a break-in, or else null. It is no cause for worry
 * in a Night that has vehicles to arm.
 */
export function unwatchedStatus(mode, devices) {
    const present = devices.filter((device) => !isClaimedElsewhere(device));
    if (mode === 'off' || present.some((device) => watchesIn(device, mode))) return null;
    return mode === 'night' && present.some(({ vehicle }) => vehicle)
        ? { tone: 'neutral', words: 'Night is on for your vehicles. Nothing is watching for a break-in.' }
        : { tone: 'caution', words: `${MODES[mode]} is on, but none of your devices is watching for a break-in.` };
}

/** The `{ tone, words }` under the choice of mode. It is green only while nothing that the mode relies on is missing. */
export function modeStatus(arming, devices, now, { seesEveryDevice }) {
    const { mode, since } = arming;
    const next = nextChangeWords(arming, now);
    if (mode === 'off') return { tone: 'neutral', words: next || 'The break-in alarm is off.' };
    const gaps = gapsIn(devices, mode);
    const nothingWatches = seesEveryDevice && unwatchedStatus(mode, devices);
    if (nothingWatches && (nothingWatches.tone === 'caution' || gaps.length === 0)) return nothingWatches;
    if (gaps.length === 0) {
        return {
            tone: 'safe',
            words: next
                ? `${MODES[mode]} is on. ${next}`
                : `${MODES[mode]} has been on since ${lagosMoment(since, now)}.`,
        };
    }
    const unwatched = gaps.filter(({ device, gap }) => ['offline', 'open'].includes(gap) && device.kind !== 'siren');
    const names = (unwatched.length > 0 ? unwatched : gaps).map(({ device }) => device.name);
    const named =
        names.length > MOST_NAMED
            ? [...names.slice(0, MOST_NAMED - 1), `${names.length - MOST_NAMED + 1} more`]
            : names;
    return {
        tone: 'caution',
        words: `${MODES[mode]} is on, but ${unwatched.length > 0 ? 'is not watching' : 'check'} ${listInWords(named)}.`,
    };
}

/** One line on when a device rings. */
export function choiceWords(device) {
    const { armedFrom, wayIn } = alarmChoiceOf(device);
    if (device.vehicle) return 'Once armed, it rings if it is started, moved or unplugged';
    if (armedFrom === 'never') return 'Never rings';
    const modes = armedFrom === 'night' ? 'in Night and Away' : 'only in Away';
    if (!PASSAGES[device.kind]) {
        return `Rings in Night and Away if it reports being ${device.lock ? 'forced' : 'tampered with'}, which some models cannot do`;
    }
    return wayIn ? `Rings ${modes}` : `Rings at once, ${modes}`;
}
