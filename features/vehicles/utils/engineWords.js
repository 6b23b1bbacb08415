import {
    CUT_LIMIT_KMH,
    isEngineCut,
    LIMITED_COMMANDS_WORDS,
    mayEngineBeCut,
    tooFastWords,
} from '../../../functions/shared/engine.js';
import { lagosMoment } from '../../../functions/shared/time.js';

export const ACTIONS = {
    cut: {
        name: 'Cut request',
        button: 'Cut engine',
        icon: 'engine-off-outline',
        question: (name) => `Cut the engine of ${name}?`,
        warning: 'Think of the people aboard. Steering and brakes get heavy, and they may be stranded with a thief.',
    },
    restore: {
        name: 'Restore request',
        button: 'Restore engine',
        icon: 'engine-outline',
        question: (name) => `Restore the engine of ${name}?`,
        warning: 'Whoever has the key will be able to start it and drive.',
    },
};

const CUT_WITHDRAWN = 'The cut will not be sent again unless you ask.';

const OUTCOMES = {
    checking: { tone: 'accent', words: 'Checking the speed' },
    sent: { tone: 'accent', words: 'Waiting for the tracker' },
    acknowledged: { tone: 'safe', words: 'Confirmed' },
    cancelled: { tone: 'neutral', words: 'Cancelled' },
    tooFast: { tone: 'caution', words: 'Refused', explain: ({ speedKmh }) => tooFastWords(speedKmh) },
    noReport: {
        tone: 'caution',
        words: 'Refused',
        explain: () => 'The tracker did not report its speed, so the vehicle may be moving. No cut was sent.',
    },
    declined: { tone: 'caution', words: 'Refused', explain: () => 'The tracker would not do it.' },
    notConnected: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'Traccar could not pass it on. The tracker may be out of coverage.',
    },
    badToken: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'Traccar refused your token. Enter a new one in Device settings, under Engine control.',
    },
    restricted: { tone: 'caution', words: 'Not sent', explain: () => LIMITED_COMMANDS_WORDS },
    noAccess: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'Your Traccar account no longer has this tracker. Ask whoever runs Traccar to give it back.',
    },
    unsupported: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'Traccar has no such command for this kind of tracker.',
    },
    queued: {
        tone: 'caution',
        words: 'Not confirmed',
        explain: () =>
            'Traccar kept the cut for later, so the engine could stop at any speed when the tracker reconnects. ' +
            'Cuts are now switched off. Have Traccar updated, and its queued commands deleted.',
    },
    spedUp: {
        tone: 'caution',
        words: 'Not confirmed',
        explain: () => `The vehicle passed ${CUT_LIMIT_KMH} km/h before the tracker answered. ${CUT_WITHDRAWN}`,
    },
    noAnswer: {
        tone: 'caution',
        words: 'Not confirmed',
        explain({ action, reply }) {
            if (reply) return 'Check the vehicle, or ask the tracker’s installer what that means.';
            return action === 'cut'
                ? `The tracker did not answer in 30 seconds. ${CUT_WITHDRAWN}`
                : 'The tracker did not answer. It will get the restore when it next connects.';
        },
    },
};

export const outcomeOf = (command) => OUTCOMES[command.reason ?? command.status];

/** Who sent a command and when, and any reply to it that the server could not read. */
export function requestWords({ action, at, isAutomatic, status, reply }, now) {
    const request = isAutomatic
        ? `The vehicle passed ${CUT_LIMIT_KMH} km/h before the tracker confirmed your cut, so Maigadi sent a restore at ${lagosMoment(at, now)}.`
        : `You asked for a ${action} at ${lagosMoment(at, now)}.`;
    const isUnread = reply && status !== 'acknowledged';
    return isUnread ? `${request} The tracker answered “${reply}”, which Maigadi does not understand.` : request;
}

export function engineStatus(device) {
    if (isEngineCut(device)) {
        return { tone: 'caution', words: 'Engine is cut', detail: 'It will not start until you restore it.' };
    }
    if (mayEngineBeCut(device)) {
        const { cut, command } = device.vehicle.engine;
        const detail =
            cut || command?.action === 'restore'
                ? 'The tracker has not confirmed the restore.'
                : 'The tracker has not confirmed the cut. Restore to call it off.';
        return { tone: 'caution', words: 'Engine state unknown', detail };
    }
    return { tone: 'accent', words: 'Engine can run', detail: `It can be cut at ${CUT_LIMIT_KMH} km/h or slower.` };
}
