import { MAY_STILL_OPEN, NO_REMOTE_UNLOCK } from '../locks.js';
import { WAVERING_QUIET_MS } from '../notices.js';
import { lagosMoment, MINUTE_MS } from '../time.js';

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
            body: `${data.count} wrong tries at ${device.name}, at ${lagosMoment(data.triedAt, now)}.`,
        }),
    },
    barredPinUsed: {
        level: 'security',
        words: ({ device, data: { guestName, state, usedAt } }, now) => ({
            title: `A ${state} PIN was used`,
            body:
                `The PIN for ${guestName} opened ${device.name} at ${lagosMoment(usedAt, now)}, ` +
                `after you ${state === 'frozen' ? 'froze' : 'revoked'} it.`,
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
        holds: (device, { data }) =>
            data.guests.some((guest) => device.lock.doubts.some(({ name }) => name === guest.name)),
        words: ({ device, data: { guests } }) => {
            const whom = guests.length > 1 ? `${guests[0].name} and ${guests.length - 1} more` : guests[0].name;
            const body = `${device.name} has not confirmed shutting out ${whom}. Maigadi keeps trying.`;
            return { title: MAY_STILL_OPEN, body };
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
