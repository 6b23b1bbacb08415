/**
 * The one ladder: who is rung, rung again and texted about an incident, and when. It is pure, and knows no words.
 *
 * A round begins when the alarm is raised, and again when it returns. In each round, everybody with the app is rung at
 * once and then each minute, and is texted after 30 s, until that person has seen it. Anybody without the app is texted
 * after two minutes, unless somebody has seen it.
 */
import { CLEAR_FOR_MS, hasSeen } from '../../shared/incidents.js';
import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';

const TEXT_WAIT_MS = 30 * SECOND_MS;
const NEIGHBOUR_WAIT_MS = 2 * MINUTE_MS;
const RING_GAP_MS = MINUTE_MS;
export const RINGS_IN_A_ROUND = 6;

// Together, the next three keep an alarm that comes and goes under 20 rings an hour, and to three texts in all.
const ROUND_GAPS_MS = [0, 0, 0, 2, 5, 10].map((minutes) => minutes * MINUTE_MS);
const MOST_RINGS_WITH_REPEATS = 12;
const MOST_ALARM_TEXTS = 2;

/** One entry of an incident's `people`, made from what `peopleToTell` gives. */
export const newPerson = ({ id, name, phone, hasApp, language = null, textAtOnce = false }) => ({
    id,
    name,
    phone,
    hasApp,
    language,
    textAtOnce,
    // The last round that this person saw, when that was, and when they said that they were going there.
    seenRound: 0,
    seenAt: null,
    goingAt: null,
    // How often they have been rung in all, when last, and how many rings of this round remain.
    rings: 0,
    rungAt: null,
    ringsLeft: 0,
    // How many texts about the alarm were begun, how many were called off, and when the next is due.
    texts: 0,
    textsDropped: 0,
    textAt: null,
    // The numbers of the texts that the provider took without answering, and so may have delivered.
    unansweredTexts: [],
    // True when their last text may say that the alarm is still on.
    owedAllClear: false,
    // True while such a text is also unanswered, so that another would only repeat it.
    textStands: false,
    // True once they have been asked to check on an alarm that comes and goes. Their last text is kept for one that lasts.
    wasAskedToCheck: false,
    // For each step that has been taken, the outbox's best `{ outcome, at }` so far.
    told: {},
});

export function textWaitMs({ hasApp, textAtOnce }) {
    if (textAtOnce) return 0;
    return hasApp ? TEXT_WAIT_MS : NEIGHBOUR_WAIT_MS;
}

const changePeople = (incident, change) => ({
    ...incident,
    people: incident.people.map((person) => ({ ...person, ...change(person) })),
});

export const changePerson = (incident, id, change) => changePeople(incident, (one) => one.id === id && change(one));

/** One person's sighting silences nobody else with the app, but it does spare the neighbours. */
export const isAnswered = (incident, person) =>
    person.hasApp ? hasSeen(incident, person) : incident.people.some((other) => hasSeen(incident, other));

const NOTHING_DUE = { ringsLeft: 0, textAt: null, textStands: false, wasAskedToCheck: false };

function joinRound(person, now) {
    const needsText = person.texts - person.textsDropped < MOST_ALARM_TEXTS && !person.textStands;
    // An earlier deadline stands, so that an alarm which comes and goes cannot keep putting the text off.
    const textAt = needsText ? (person.textAt ?? now + textWaitMs(person)) : null;
    return { ringsLeft: person.hasApp ? RINGS_IN_A_ROUND : 0, textAt };
}

/** A member's SMS toggle is read only after their first push has gone, and then brings their text forward. */
function refresh(person, { name, phone, language = null, textAtOnce = person.textAtOnce }, now) {
    const textAt = textAtOnce && person.textAt !== null ? now : person.textAt;
    return { ...person, name, phone, language, textAtOnce, textAt };
}

/** Somebody who is no longer to be told stays on the list only if they were told. */
function followAudience(incident, audience, now) {
    const known = incident.people.flatMap((person) => {
        const listed = audience.find(({ id }) => id === person.id);
        if (listed) return refresh(person, listed, now);
        return person.rings + person.texts > 0 || person.owedAllClear ? { ...person, ...NOTHING_DUE } : [];
    });
    const added = audience
        .filter(({ id }) => !known.some((person) => person.id === id))
        .map((listed) => {
            const person = newPerson(listed);
            return incident.round > 0 && !isAnswered(incident, person)
                ? { ...person, ...joinRound(person, now) }
                : person;
        });
    return { ...incident, people: [...known, ...added] };
}

function roundDueAt({ status, needsRound, round, roundAt }) {
    if (status !== 'active' || !needsRound) return Infinity;
    const gapMs = ROUND_GAPS_MS[Math.min(round, ROUND_GAPS_MS.length - 1)];
    // Two servers' clocks can differ a little, and that must not hold back a round that has no gap.
    return gapMs === 0 ? 0 : roundAt + gapMs;
}

function beginRound(incident, audience, now) {
    const next = { ...incident, round: incident.round + 1, roundAt: now, needsRound: false };
    return changePeople(next, (person) => {
        const listed = audience.find(({ id }) => id === person.id);
        return listed && joinRound(person, now);
    });
}

/** Nobody is rung while the alarm is clear. A ring that falls due then waits for the alarm to return. */
function ringDueAt({ status }, { rings, rungAt, ringsLeft }) {
    if (status !== 'active' || ringsLeft === 0) return Infinity;
    if (ringsLeft === RINGS_IN_A_ROUND) return 0;
    return rings < MOST_RINGS_WITH_REPEATS ? rungAt + RING_GAP_MS : Infinity;
}

const textDueAt = ({ textAt }) => textAt ?? Infinity;

export const endDueAt = ({ status, clearedAt }) => (status === 'cleared' ? clearedAt + CLEAR_FOR_MS : Infinity);

const ring = (person, now) => ({ rings: person.rings + 1, rungAt: now, ringsLeft: person.ringsLeft - 1 });

function text(incident, person) {
    // While the alarm is clear, a neighbour is only asked to check. They must still hear if it returns, and when it is over.
    const textStands = incident.status === 'active' || (incident.alarmCount > 1 && person.hasApp);
    const owedAllClear = person.owedAllClear || textStands || !person.hasApp;
    const wasAskedToCheck = !textStands && incident.alarmCount > 1;
    return { texts: person.texts + 1, textAt: null, textStands, owedAllClear, wasAskedToCheck };
}

/**
 * Takes every step that is due at `now`, for the people in `audience`. Each of the `steps` that it gives is
 * `{ personId, step, number }`, where `number` counts that person's rings or texts.
 */
export function takeDueSteps(before, audience, now) {
    let incident = followAudience(before, audience, now);
    if (roundDueAt(incident) <= now) incident = beginRound(incident, audience, now);

    const steps = [];
    for (const person of incident.people) {
        if (ringDueAt(incident, person) <= now) {
            steps.push({ personId: person.id, step: 'ring', number: person.rings + 1 });
            incident = changePerson(incident, person.id, () => ring(person, now));
        }
        if (textDueAt(person) <= now) {
            steps.push({ personId: person.id, step: 'text', number: person.texts + 1 });
            incident = changePerson(incident, person.id, () => text(before, person));
        }
    }
    return { incident, steps };
}

/** When the ladder must next be looked at if nothing else happens; Infinity when nothing waits. */
export function ladderDueAt(incident) {
    const personal = incident.people.flatMap((person) => [ringDueAt(incident, person), textDueAt(person)]);
    return Math.min(roundDueAt(incident), endDueAt(incident), ...personal);
}

/** The alarm has been raised, or has returned. Whoever read that it was over now needs an all-clear after all. */
export function applyRaised(incident, now) {
    const raised = { status: 'active', activeSince: now, clearedAt: null, alarmCount: incident.alarmCount + 1 };
    const next = { ...incident, ...raised, needsRound: true };
    return changePeople(next, (person) => person.texts > 0 && { owedAllClear: true });
}

/**
 * The alarm has stopped. After a first alarm, a text that is still being tried will now say that it is back to normal, so
 * that text cannot stand for the alarm's return.
 */
export function applyCleared(incident, now) {
    const next = { ...incident, status: 'cleared', clearedAt: now };
    const maySayOver = ({ told }) => incident.alarmCount === 1 && told.text?.outcome !== 'sent';
    return changePeople(next, (person) =>
        person.wasAskedToCheck ? { textAt: null } : maySayOver(person) && { textStands: false },
    );
}

/** A sighting of an earlier round is recorded, but calls nothing off. */
export function applySeen(incident, { personId, round }, now) {
    const seenRound = Math.min(round, incident.round);
    const seen = changePerson(incident, personId, (one) => seenRound > one.seenRound && { seenRound, seenAt: now });
    return changePeople(seen, (person) => isAnswered(seen, person) && NOTHING_DUE);
}

/** A ring may not have reached this person, so the text that they are owed goes now. */
export const applyUnheard = (incident, personId, now) =>
    changePerson(incident, personId, ({ textAt }) => textAt !== null && { textAt: now });

export const applyTextUnanswered = (incident, { personId, number }) =>
    changePerson(incident, personId, ({ unansweredTexts }) => ({
        unansweredTexts: [...new Set([...unansweredTexts, number])],
    }));

/**
 * A text that was called off must not use up the few that an incident may send, even if a crash left its `outcome`
 * unknown. One that the provider still has not answered does count, or a slow provider would deliver one every round.
 */
export const applyTextCalledOff = (incident, { personId, number }, outcome) =>
    changePerson(incident, personId, (person) => {
        if (outcome === 'unknown' && person.unansweredTexts.includes(number)) return null;
        const freed = { ...person, textsDropped: person.textsDropped + 1 };
        // A round that began while they had no text left gets its text now.
        const hadNoneLeft = person.texts - person.textsDropped >= MOST_ALARM_TEXTS;
        const isOwed = hadNoneLeft && incident.status !== 'ended' && !isAnswered(incident, person);
        return isOwed ? { ...freed, textAt: joinRound(freed, incident.roundAt).textAt } : freed;
    });

/** Calls off whatever was due, and gives the all-clear's steps. Whoever ended the incident needs no push about it. */
export function standDown(incident) {
    const steps = incident.people.flatMap(({ id: personId, rings, owedAllClear }) => [
        ...(rings > 0 && personId !== incident.endedBy ? [{ personId, step: 'allClearPush' }] : []),
        ...(owedAllClear ? [{ personId, step: 'allClearText' }] : []),
    ]);
    return { incident: changePeople(incident, () => NOTHING_DUE), steps };
}
