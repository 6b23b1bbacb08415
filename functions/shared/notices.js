/**
 * A notice is an event or an incident in words: `{ level, title, body, advice }`, the `homeName` where it needs one, and
 * for a push a `tag` and `data`.
 */
import { MINUTE_MS, SECOND_MS } from './time.js';

export const LOCK_SCREEN_WAIT_MS = 10 * SECOND_MS;

/** The usual quiet periods for a condition that can come and go. It is told at most three times in the first hour. */
export const WAVERING_QUIET_MS = [10, 20, 40, 80].map((minutes) => minutes * MINUTE_MS);

/** What each level decides for itself. A channel that it leaves out follows the person's toggle. */
export const LEVELS = {
    alarm: { push: true, inApp: true },
    test: { push: true, inApp: true, sms: false },
    // Home is not green while one of these is unread.
    security: { push: true, inApp: true },
    checkIn: { push: true, inApp: true, sms: true },
    upkeep: {},
    // Something that the person wants to hear of, but that is no cause for worry.
    news: { push: true, inApp: true, sms: false },
    // A device's own word that a danger has passed.
    allClear: { push: false, inApp: true, sms: false },
    // Something that a person did, kept only for the record.
    record: { push: false, inApp: true, sms: false },
};

const URGENT_LEVELS = ['alarm', 'test'];

/** The `{ push, sms, inApp }` that carry a type of event, given a person's toggles. */
export const channelsFor = ({ level, channels }, toggles) => ({ ...toggles, ...LEVELS[level], ...channels });

export const titleWithHome = ({ title, homeName }) => (homeName ? `${title} · ${homeName}` : title);

/** A notice as a push message. An `urgent` one rings on the phone's alarm channel. */
export function pushMessageOf(notice) {
    const { level, tag, body, advice = [], data } = notice;
    const urgent = URGENT_LEVELS.includes(level);
    return { tag, title: titleWithHome(notice), body: [body, ...advice].join(' '), data: { ...data, level }, urgent };
}
