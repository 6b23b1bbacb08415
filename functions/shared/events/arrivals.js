import { armingOf } from '../arming.js';
import { KEY_HOLDERS_DOCUMENT, KEY_NAMES } from '../keyHolders.js';
import { lagosClock, lagosMoment } from '../time.js';

/** For a message that stops being true when the person comes in, or when more is known. */
const WHILE_OVERDUE = {
    subject: () => KEY_HOLDERS_DOCUMENT,
    holds({ holders }, { data: { holderId, deadline, finding } }) {
        const overdue = holders.find(({ id }) => id === holderId)?.overdue;
        return overdue?.deadline === deadline && overdue.told === finding;
    },
};

const doorWords = (doors) =>
    doors.length > 2 ? `any of ${doors.length} doors` : doors.map(({ name }) => name).join(' or ');

function awayAdvice({ isOff, graceEndsAt }, home, now) {
    if (isOff && armingOf(home).mode === 'night') {
        return ['That turned Away off.', 'The schedule turned Night on, so opening a door will ring the alarm.'];
    }
    if (isOff) return ['That turned Away off.'];
    if (armingOf(home).mode !== 'away') return [];
    if (graceEndsAt <= now) return ['Away is still on.'];
    return [
        `Away is still on, and can ring again from ${lagosClock(graceEndsAt)}.`,
        'Turn it off if they are staying.',
    ];
}

export const arrivalEvents = {
    cameIn: {
        level: 'news',
        icon: 'door-open',
        subject: ({ away }) => away && ['homes', away.homeId],
        words({ device, subject: home, data: { name, method, enteredAt, away } }, now) {
            const opened = `${name} opened ${device.name} with a ${KEY_NAMES[method]}`;
            const body = enteredAt
                ? `${opened} at ${lagosMoment(enteredAt, now)}.`
                : `${opened}. The lock’s clock was not set correctly, so the time is not known.`;
            return { title: `${name} came in`, body, advice: away ? awayAdvice(away, home, now) : [] };
        },
    },
    notCameIn: {
        ...WHILE_OVERDUE,
        level: 'security',
        icon: 'account-clock-outline',
        words: ({ data: { name, doors, since, deadline } }, now) => ({
            title: `${name} has not come in`,
            body: `${name} did not open ${doorWords(doors)} between ${lagosClock(since)} and ${lagosMoment(deadline, now)}.`,
            advice: ['Somebody else may have let them in, so call to check.'],
        }),
    },
    arrivalUnknown: {
        ...WHILE_OVERDUE,
        level: 'news',
        icon: 'account-question-outline',
        words({ device, data: { name, finding, deadline, lastHeardAt } }, now) {
            const title = `Cannot tell whether ${name} is in`;
            const expected = `${name} was expected by ${lagosMoment(deadline, now)}`;
            if (finding === 'clockWrong') {
                return { title, body: `${expected}, and opened ${device.name}, but its clock was not set correctly.` };
            }
            if (finding === 'logBroken') {
                return { title, body: `${expected}, but the bridge may have missed an entry at ${device.name}.` };
            }
            const silence = lastHeardAt ? `since ${lagosMoment(lastHeardAt, now)}` : 'yet';
            const advice = ['You will be told when it reconnects.'];
            return { title, body: `${expected}, but ${device.name} has not reported ${silence}.`, advice };
        },
    },
};
