import { DAY_MS, lagosClock, lagosMoment } from '../../../functions/shared/time.js';

/** The `{ tone, words }` for Home's card, or null while nothing asks for the vehicle to be armed. */
export function armingTag({ online, vehicle: { arming, theft } }) {
    if (theft) return { tone: 'alarm', words: theft.isReported ? 'Reported stolen' : 'Theft alarm' };
    if (!arming) return null;
    if (!arming.armedAt) return { tone: 'neutral', words: 'Not armed yet' };
    return online ? { tone: 'safe', words: 'Armed' } : { tone: 'caution', words: 'Armed, but offline' };
}

function waitingWords({ by, dueAt, isAway }, now) {
    const time = dueAt && lagosClock(dueAt);
    if (by === 'person') return `Not armed yet. It will be ${time ? `at ${time}` : 'once it has parked'}.`;
    if (isAway && dueAt - now >= DAY_MS) return 'It is away from home, so Night will not arm it here tonight.';
    if (isAway) return `Not armed, because it is away from home. If it stays here, Night arms it at ${time}.`;
    return `Not armed yet. Night arms it ${time ? `at ${time}` : 'once it has parked at home'}.`;
}

/** `{ tone, words }` for whether the vehicle is armed, as a whole sentence for its own screen. */
export function armingStatus({ online, vehicle: { arming } }, now) {
    if (!arming) return { tone: 'neutral', words: 'Not armed, so no alarm rings if it is taken.' };
    if (!arming.armedAt) return { tone: 'neutral', words: waitingWords(arming, now) };
    if (!online) return { tone: 'caution', words: 'Armed, but no alarm can ring while its tracker is offline.' };
    const since = lagosMoment(arming.armedAt, now);
    return {
        tone: 'safe',
        words: `Armed ${arming.by === 'night' ? 'by Night ' : ''}since ${since}. The alarm rings if it is taken.`,
    };
}
