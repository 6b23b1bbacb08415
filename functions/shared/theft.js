/** The words for a vehicle's theft, and what reporting it stolen asks for. */
import { z } from 'zod';

import { tidy } from './fields.js';
import { phoneSchema } from './phone.js';
import { lagosMoment } from './time.js';

export const STOLEN_LINK_DAYS = 7;

/** The triggers that only a tracker gives. */
export const TRACKER_ALARMS = ['sos', 'towed', 'jammed'];

/**
 * All that an incident's timeline can say of a vehicle, with the `words` that follow its name. One that `isQuiet` rings nobody.
 * One with a `question` always rings, because it is a chance that will pass.
 */
export const THEFT_SIGNS = {
    sos: { title: 'SOS button pressed', words: 'had its SOS button pressed' },
    ignition: { title: 'Started', words: 'was started' },
    moved: { title: 'Moved away', words: 'was driven or towed away' },
    towed: { title: 'Towing sensed', words: 'sensed that it was being towed' },
    jammed: { title: 'Signal jammed', words: 'had its tracker’s signal jammed' },
    powerLost: { title: 'Tracker lost power', words: 'had its tracker’s power cut' },
    stopped: { title: 'Vehicle stopped', words: 'stopped', question: 'It has stopped. Cut the engine?' },
    slowed: {
        title: 'Vehicle slowed down',
        words: 'slowed to a crawl',
        question: 'It has slowed down. Cut the engine?',
    },
    movingAgain: { title: 'Moving again', words: 'drove on', isQuiet: true },
    engineCut: { title: 'Engine cut', words: 'had its engine cut', isQuiet: true },
    silent: { title: 'Contact lost', words: 'went silent', isQuiet: true },
};

export const signWords = ({ name }, { trigger, happenedAt }, now) =>
    `${name} ${THEFT_SIGNS[trigger].words} at ${lagosMoment(happenedAt, now)}.`;

/** What an alarm's push or text says has happened. */
export function theftAlarmWords(alarm, now) {
    const { question } = THEFT_SIGNS[alarm.trigger];
    return question
        ? `${alarm.name}, at ${lagosMoment(alarm.happenedAt, now)}. ${question}`
        : signWords(alarm, alarm, now);
}

const detailSchema = (mostChars) => z.string().overwrite(tidy).max(mostChars, `Use at most ${mostChars} characters.`);

export const MOST_HOURS_AGO = 24;

/** Only the number is required, so that somebody who cannot recall the plate is not held up. */
export const stolenReportSchema = z.object({
    plate: detailSchema(20).toUpperCase(),
    make: detailSchema(40),
    colour: detailSchema(30),
    phone: phoneSchema({ abroad: true }),
    // Where the trail begins, unless an alarm has already dated the theft.
    takenHoursAgo: z.int().min(0).max(MOST_HOURS_AGO).default(1),
});

/** "Silver Toyota Corolla, LND 482 KJ", or an empty text. */
export function descriptionWords({ plate, make, colour }) {
    const words = [`${colour} ${make || (colour && 'vehicle')}`.trim(), plate].filter(Boolean).join(', ');
    return words.charAt(0).toUpperCase() + words.slice(1);
}
