/** What the incident screen says. */
import { describeEntry } from '../../../functions/shared/events/index.js';
import { CLEAR_FOR_MS, ENDED_BY_A_PERSON, hasSeen } from '../../../functions/shared/incidents.js';
import { lagosMoment } from '../../../functions/shared/time.js';

const LEVEL_TONES = { alarm: 'alarm', security: 'caution', allClear: 'safe' };

const ENDINGS = {
    cleared: {
        tone: 'safe',
        icon: 'check-circle-outline',
        headline: 'All clear',
        text: 'The alarm stayed off for five minutes.',
    },
    checked: {
        tone: 'neutral',
        icon: 'clipboard-check-outline',
        headline: 'Checked',
        text: 'Somebody looked at the place and ended this alarm in the app.',
    },
    falseAlarm: {
        tone: 'neutral',
        icon: 'bell-off-outline',
        headline: 'False alarm',
        text: 'One of the household said that nothing was wrong.',
    },
    keyUsed: {
        tone: 'safe',
        icon: 'door-open',
        headline: 'The lock let somebody in',
        text: 'The lock had accepted a PIN, card or fingerprint just before the door opened, but its report came late.',
    },
    removed: {
        tone: 'neutral',
        icon: 'link-off',
        headline: 'Device removed',
        text: 'Maigadi stopped following this alarm when its device was removed.',
    },
    replaced: {
        tone: 'neutral',
        icon: 'history',
        headline: 'A new alarm followed',
        text: 'It went off again before this alarm was known to be over.',
    },
};

/** `{ tone, icon, headline, text }` for how the incident stands, or how it ended. */
export function summaryOf({ kind, status, ending, activeSince, clearedAt }, now) {
    if (ending === 'checked' && ENDED_BY_A_PERSON.includes(kind)) {
        return {
            ...ENDINGS.checked,
            headline: 'It is over',
            text: 'One of the household ended this alarm in the app.',
        };
    }
    if (status === 'ended') return ENDINGS[ending];
    if (status === 'active') {
        const text = `It has been in alarm since ${lagosMoment(activeSince, now)}.`;
        return { tone: 'alarm', icon: 'alarm-light-outline', headline: 'Still in alarm', text };
    }
    const [stoppedAt, overAt] = [clearedAt, clearedAt + CLEAR_FOR_MS].map((at) => lagosMoment(at, now));
    return {
        tone: 'caution',
        icon: 'timer-sand',
        headline: 'The alarm has stopped',
        text: `It went back to normal at ${stoppedAt}. Check the place. If it stays off, the all-clear follows at ${overAt}.`,
    };
}

export const nameOf = (person, uid) => (person.id === uid ? 'You' : person.name || 'The owner');

function responseOf(incident, person, now) {
    if (person.goingAt) return { rank: 0, words: `On the way since ${lagosMoment(person.goingAt, now)}` };
    if (hasSeen(incident, person)) return { rank: 2, words: `Saw it at ${lagosMoment(person.seenAt, now)}` };
    if (person.hasApp) return { rank: 3, words: 'Has not seen it yet' };
    const { text } = person.told;
    if (text?.outcome === 'sent') return { rank: 4, words: `Texted at ${lagosMoment(text.at, now)}` };
    return { rank: 4, words: text?.outcome === 'unknown' ? 'The text may not have arrived' : 'Has not been texted' };
}

/** Everybody else who could help, as `{ name, phone, words }`: whoever is going, then the person to call at the home. */
export function peopleToCall(incident, uid, now) {
    const { people, contact, readerIds } = incident;
    const others = people
        .filter(({ id, hasApp }) => id !== uid && (!hasApp || readerIds.includes(id)))
        .map((person) => ({ name: nameOf(person, uid), phone: person.phone, ...responseOf(incident, person, now) }));
    const isListed = people.some(({ phone }) => phone === contact?.phone);
    const atHome = contact && !isListed ? [{ ...contact, rank: 1, words: 'The person to call at this home' }] : [];
    return [...others, ...atHome].sort((one, other) => one.rank - other.rank);
}

/** Each `{ at, tone, title, body }`, oldest first: the events, who saw it or went, and the end. */
export function timelineOf(incident, uid) {
    const events = incident.events.map((event) => {
        const { level, title, body } = describeEntry({ ...event, home: null });
        return { at: event.at, tone: LEVEL_TONES[level] ?? 'neutral', title, body, event };
    });
    const sightings = incident.people
        .filter(({ seenAt }) => seenAt && seenAt !== incident.endedAt)
        .map((person) => ({ at: person.seenAt, tone: 'accent', title: `${nameOf(person, uid)} saw it` }));
    const goers = incident.people
        .filter(({ goingAt }) => goingAt)
        .map((person) => ({
            at: person.goingAt,
            tone: 'accent',
            title: `${nameOf(person, uid)} set off for the home`,
        }));
    // When a person ended the alarm, that is already among the events, so it needs no entry of its own.
    const ending = !['checked', 'falseAlarm'].includes(incident.ending) && ENDINGS[incident.ending];
    const end = ending ? [{ at: incident.endedAt, tone: ending.tone, title: ending.headline }] : [];
    return [...events, ...sightings, ...goers, ...end].sort((one, other) => one.at - other.at);
}

const STEP_NAMES = { ring: 'Push', text: 'Text', allClearText: 'All-clear text' };

// "Sent" means that a provider took it. Nothing here can know that it arrived.
const OUTCOMES = {
    sent: (time) => ({ tone: 'neutral', words: `sent at ${time}` }),
    muted: (time) => ({ tone: 'caution', words: `sent at ${time}, but it may not have rung` }),
    unknown: (time) => ({ tone: 'caution', words: `tried at ${time}, and may not have arrived` }),
    retrying: () => ({ tone: 'caution', words: 'not sent yet. Maigadi keeps trying' }),
    failed: () => ({ tone: 'caution', words: 'could not be sent' }),
    notSetUp: () => ({ tone: 'caution', words: 'not sent, because it is not set up' }),
    dropped: () => ({ tone: 'neutral', words: 'not sent' }),
};

/** The `{ tone, words }` lines that say how one person was told, and whether they saw it. */
export function toldLines(incident, person, now) {
    const lines = Object.entries(STEP_NAMES).flatMap(([step, name]) => {
        const told = person.told[step];
        if (!told) return [];
        const { tone, words } = OUTCOMES[told.outcome](lagosMoment(told.at, now));
        return { tone, words: `${name} ${words}` };
    });
    if (person.textAt) {
        const condition = person.hasApp ? 'if still unseen' : 'if nobody sees it';
        lines.push({ tone: 'accent', words: `Will be texted at ${lagosMoment(person.textAt, now)} ${condition}` });
    } else if (!person.hasApp && person.texts === 0) {
        lines.push({ tone: 'neutral', words: 'Did not need to be texted' });
    }
    if (!person.hasApp) return lines;
    if (person.goingAt) return [...lines, { tone: 'safe', words: `Set off at ${lagosMoment(person.goingAt, now)}` }];
    return hasSeen(incident, person)
        ? [...lines, { tone: 'safe', words: `Saw it at ${lagosMoment(person.seenAt, now)}` }]
        : [...lines, { tone: 'caution', words: person.seenAt ? 'Not seen since it rang again' : 'Not seen yet' }];
}
