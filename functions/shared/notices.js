import { SECOND_MS } from './time.js';

export const LOCK_SCREEN_WAIT_MS = 10 * SECOND_MS;

// What each level decides for itself. A channel that it leaves out follows the owner's toggle.
const FIXED_CHANNELS = {
    alarm: { push: true, inApp: true },
    test: { push: true, inApp: true, sms: false },
    security: { push: true, inApp: true },
    checkIn: { push: true, inApp: true, sms: true },
    upkeep: {},
    allClear: { push: false, inApp: true, sms: false },
};

const URGENT_LEVELS = ['alarm', 'test'];

/** The `{ push, sms, inApp }` that carry a notice of `level`, given the owner's toggles. */
export const channelsFor = (level, toggles) => ({ ...toggles, ...FIXED_CHANNELS[level] });

export const withAdvice = ({ body, advice }) => (advice ? `${body} ${advice}` : body);

/** A notice as a push message. An `urgent` one rings on the phone's alarm channel. */
export function pushMessageOf({ level, tag, title, data, ...words }) {
    return { tag, title, body: withAdvice(words), data: { ...data, level }, urgent: URGENT_LEVELS.includes(level) };
}
