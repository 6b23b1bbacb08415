import { armingOf, GAPS, MODES, TRIGGERS, triggerWords } from '../arming.js';
import { nameAndPlace } from '../devices.js';
import { lagosMoment, MINUTE_MS, SECOND_MS } from '../time.js';

// A loose cover or a rattled door reports again and again.
const REPEAT_QUIET_MS = [1, 10, 60].map((minutes) => minutes * MINUTE_MS);

const wordTrigger = ({ device, data }, now) => ({
    title: TRIGGERS[data.trigger].title,
    body: `${triggerWords(device, data, now)}.`,
});

function modeChangeWords({ mode, previous, cause, byName }) {
    const deed = mode === 'off' ? `turned ${MODES[previous]} off` : `turned ${MODES[mode]} on`;
    if (cause === 'schedule') return `The schedule ${deed}.`;
    return cause === 'key'
        ? `${byName} ${deed} by unlocking the door with a PIN, card or fingerprint.`
        : `${byName} ${deed}.`;
}

// A door may have been shut by the time that a held-up push goes, or that Activity is read.
const inThePast = (words) => words.replace(/^is/, 'was').replace(/^has/, 'had');

const ABOUT_THE_HOME = { subject: ({ homeId }) => ['homes', homeId] };

// A repeat within the quiet period is told when that ends. Its words give its time, so they stay true.
const TOLD_AGAIN_LATER = { quietMs: REPEAT_QUIET_MS, holds: () => true };

export const armingEvents = {
    /** One line of a break-in's timeline. */
    intrusion: { level: 'alarm', words: wordTrigger },
    silentInBreakIn: {
        level: 'security',
        words: ({ device, data }, now) => ({
            title: 'Contact lost',
            body: `${nameAndPlace(device)} has been silent since ${lagosMoment(data.since, now)}.`,
        }),
    },
    breakInEnded: {
        level: 'record',
        words: ({ by, data }) => ({
            title: data.falseAlarm ? 'False alarm' : 'Alarm ended',
            body: `${by.name} ${data.falseAlarm ? 'said that it was a false alarm' : 'said that it is over'}.`,
        }),
    },
    // These two are for a device that is not armed.
    tampered: { level: 'security', icon: 'screwdriver', ...TOLD_AGAIN_LATER, words: wordTrigger },
    forced: { level: 'security', icon: 'lock-alert-outline', ...TOLD_AGAIN_LATER, words: wordTrigger },
    /** The server heard of it only after the mode had been lowered, or cannot tell whether the mode was on yet. */
    earlierTrigger: {
        level: 'security',
        icon: 'history',
        words: ({ device, data }, now) => ({
            title: `${TRIGGERS[data.trigger].title} earlier`,
            body: `${triggerWords(device, data, now)}. ${MODES[data.mode]} ${data.certain ? 'was' : 'may have been'} on then.`,
            advice: ['Check the place.'],
        }),
    },
    entryDelay: {
        ...ABOUT_THE_HOME,
        level: 'news',
        icon: 'timer-sand',
        holds: (home, { data }, now) => armingOf(home).entryDueAt === data.dueAt && now < data.dueAt,
        words: ({ device, data }, now) => ({
            title: 'Somebody came in',
            body: `${triggerWords(device, data, now)}, with Away on.`,
            advice: [`If it is one of you, turn Away off within ${Math.ceil((data.dueAt - now) / SECOND_MS)} seconds.`],
        }),
        route: '/',
    },
    modeChanged: {
        level: 'record',
        icon: 'shield-home-outline',
        words: ({ data }) => ({
            title: data.mode === 'off' ? `${MODES[data.previous]} turned off` : `${MODES[data.mode]} turned on`,
            body: modeChangeWords(data),
        }),
        route: '/',
    },
    armedWithGap: {
        ...ABOUT_THE_HOME,
        level: 'news',
        icon: 'shield-alert-outline',
        holds: (home, { data }) => armingOf(home).mode === data.mode,
        words: ({ at, device, data: { mode, gap, otherCount } }, now) => ({
            title: `${MODES[mode]} is on, but a device needs checking`,
            body: `When the schedule turned ${MODES[mode]} on at ${lagosMoment(at, now)}, ${device.name} ${inThePast(GAPS[gap])}.`,
            advice: otherCount > 0 ? [`Open Maigadi to see all ${otherCount + 1} devices that need checking.`] : [],
        }),
        route: '/',
    },
};
