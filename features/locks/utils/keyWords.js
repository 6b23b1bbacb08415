import { lagosMoment } from '../../../functions/shared/time.js';
import { clockWords, daysWords } from '../../../utils/weeklyWords.js';

export const METHOD_TITLES = { guestPin: 'Guest PIN', pin: 'PIN', card: 'Card', fingerprint: 'Fingerprint' };

export const METHOD_ICONS = {
    fingerprint: 'fingerprint',
    pin: 'dialpad',
    card: 'credit-card-wireless-outline',
    guestPin: 'account-key-outline',
};

export function expectedSentence(name, { days, byMin, windowMin }) {
    const since = `${clockWords(byMin - windowMin)}${byMin < windowMin ? ' the day before' : ''}`;
    return `You are told ${daysWords(days)} if ${name} has not opened the door between ${since} and ${clockWords(byMin)}, Lagos time.`;
}

export function alertWords({ tellsArrival, expected }) {
    const deadline = expected && `Expected by ${clockWords(expected.byMin)} ${daysWords(expected.days)}.`;
    return [tellsArrival && 'You are told when they come in.', deadline].filter(Boolean).join(' ');
}

/** `{ tone, words }` for when a key holder last came in, or that they are late. It is null if neither is known. */
export function holderStatus({ keys, overdue }, now) {
    if (overdue?.told) {
        const deadline = lagosMoment(overdue.deadline, now);
        const words =
            overdue.told === 'absent'
                ? `Had not come in by ${deadline}`
                : `The lock has not said whether they came in by ${deadline}`;
        return { tone: 'caution', words };
    }
    const lastAt = Math.max(...keys.map((key) => key.lastAt));
    const undatedAt = Math.max(...keys.map((key) => key.undatedAt));
    if (undatedAt > lastAt) return { tone: 'neutral', words: `Last came in before ${lagosMoment(undatedAt, now)}` };
    return lastAt > 0 ? { tone: 'neutral', words: `Last came in at ${lagosMoment(lastAt, now)}` } : null;
}
