import {
    CUT_LIMIT_KMH,
    isEngineCut,
    LIMITED_COMMANDS_WORDS,
    mayEngineBeCut,
    takesCommand,
    tooFastWords,
} from '../../../functions/shared/engine.js';
import { lagosMoment } from '../../../functions/shared/time.js';

export const ACTIONS = {
    cut: {
        name: 'Request to cut',
        button: 'Cut engine',
        icon: 'engine-off-outline',
        question: (name) => `Cut the engine of ${name}?`,
        warning: 'The steering and brakes get heavy, and the people aboard may be stranded with a thief.',
    },
    restore: {
        name: 'Request to restore',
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
    declined: {
        tone: 'caution',
        words: 'Refused',
        explain: () => 'The tracker would not do it. Some refuse while they are moving or have no GPS signal.',
    },
    notConnected: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'The tracker could not be reached. It may be out of coverage, so try again soon.',
    },
    badToken: {
        tone: 'caution',
        words: 'Not sent',
        explain: () =>
            'The tracking website refused your access key. Ask your installer for a new one, and enter it in Device settings, under Engine control.',
    },
    restricted: { tone: 'caution', words: 'Not sent', explain: () => LIMITED_COMMANDS_WORDS },
    noAccess: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'Your tracking account no longer has this tracker. Ask your installer to add it again.',
    },
    unsupported: {
        tone: 'caution',
        words: 'Not sent',
        explain: () => 'This kind of tracker cannot do that. Ask your installer.',
    },
    queued: {
        tone: 'caution',
        words: 'Not confirmed',
        explain: () =>
            'The tracking website kept the cut for later, so the engine could stop at any speed. Cuts are now switched ' +
            'off. Before anybody drives, ask your installer to cancel the waiting cut and update the website. ' +
            'They will find the cut under “queued commands”.',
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

/** What was asked for and when, and any reply to it that the server could not read. */
export function requestWords({ action, at, isAutomatic, status, reply }, now) {
    const request = isAutomatic
        ? `The vehicle passed ${CUT_LIMIT_KMH} km/h before the tracker confirmed the cut, so Maigadi sent a restore at ${lagosMoment(at, now)}.`
        : `A ${action} was requested at ${lagosMoment(at, now)}.`;
    const isUnread = reply && status !== 'acknowledged';
    return isUnread ? `${request} The tracker answered “${reply}”, which Maigadi does not understand.` : request;
}

function doubtWords(device) {
    const { cut, command } = device.vehicle.engine;
    // A linked tracker loses its cuts only when Traccar has queued one, and a restore would wait behind that cut.
    const hasLostCuts = takesCommand(device, 'restore') && !takesCommand(device, 'cut');
    if (!cut && (hasLostCuts || command?.reason === 'queued')) {
        return 'A cut may still be waiting, and could come at any speed. Do not drive until your installer has cancelled it. Then tap Restore engine.';
    }
    return cut || command?.action === 'restore'
        ? 'The tracker has not confirmed the restore.'
        : 'The tracker has not confirmed the cut. Tap Restore engine to call it off.';
}

export function engineStatus(device) {
    if (isEngineCut(device)) {
        return { tone: 'caution', words: 'Engine is cut', detail: 'It will not start until you restore it.' };
    }
    if (mayEngineBeCut(device)) return { tone: 'caution', words: 'Engine may be cut', detail: doubtWords(device) };
    return {
        tone: 'accent',
        words: 'Engine can run',
        detail: `You can cut it while the vehicle is going at ${CUT_LIMIT_KMH} km/h or less.`,
    };
}
