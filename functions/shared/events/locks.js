import { mayStillOpenWords, NO_REMOTE_UNLOCK } from '../locks.js';
import { WAVERING_QUIET_MS } from '../notices.js';
import { lagosMoment, MINUTE_MS } from '../time.js';

const stillInDoubt = ({ lock }, guests) =>
    guests.filter((guest) => lock.doubts.some(({ name }) => name === guest.name));

export const lockEvents = {
    lockJammed: {
        level: 'security',
        quietMs: WAVERING_QUIET_MS,
        holds: (device) => device.lock.bolt === 'jammed',
        words: ({ device }) => ({
            title: 'Lock jammed',
            body: `${device.name} is jammed, so the door may not be locked. Check it.`,
        }),
    },
    wrongEntries: {
        level: 'security',
        words: ({ device, data }, now) => ({
            title: 'Repeated wrong entries',
            body: `Somebody failed ${data.count} times to open ${device.name} at ${lagosMoment(data.triedAt, now)}.`,
            advice: ['If it was not one of you, check who is there.'],
        }),
    },
    barredPinUsed: {
        level: 'security',
        words: ({ device, data: { guestName, state, usedAt } }, now) => ({
            title: `A ${state} PIN was used`,
            body:
                `The PIN for ${guestName} opened ${device.name} at ${lagosMoment(usedAt, now)}, ` +
                `after it had been ${state}.`,
        }),
    },
    pinSaved: {
        level: 'news',
        icon: 'account-key-outline',
        subject: ({ deviceId, passwordId }) => ['devices', deviceId, 'passwords', passwordId],
        holds: ({ status, validTo }, _event, now) => status === 'active' && validTo > now,
        words: ({ device, data }) => ({
            title: 'The guest PIN is ready',
            body: `${device.name} now has the PIN for ${data.guestName}.`,
            advice: ['To share it, open the lock on the phone that made it.'],
        }),
    },
    pinMayStillOpen: {
        level: 'security',
        holds: (device, { data }) => stillInDoubt(device, data.guests).length > 0,
        words: ({ device, subject, data }) => {
            const guests = subject ? stillInDoubt(subject, data.guests) : data.guests;
            const whom = guests.length > 1 ? `${guests[0].name} and ${guests.length - 1} more` : guests[0].name;
            const body = `${device.name} has not confirmed that ${whom} can no longer get in. Maigadi keeps trying.`;
            return { title: mayStillOpenWords(guests.length), body, advice: ['Touch its keypad to wake it.'] };
        },
    },
    unlockRefused: {
        level: 'security',
        // A visitor who keeps pressing the button should not flood the owner's phone.
        quietMs: [1, 10, 60].map((minutes) => minutes * MINUTE_MS),
        words: ({ device }) => ({
            title: 'Unlock request refused',
            body: `${device.name} asked to be unlocked. ${NO_REMOTE_UNLOCK}, so the request was refused.`,
        }),
    },
};
