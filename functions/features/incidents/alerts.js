/** The ladder's pushes and texts. Each is worded from the incident as it stands at that try. */
import {
    applyTextCalledOff,
    applyTextUnanswered,
    applyUnheard,
    changePerson,
    isAnswered,
    newPerson,
} from './ladder.js';
import { advance, ALERT_MESSAGE, findOngoingDanger, isToBeSent, loadContext } from './lifecycle.js';
import { findDevice } from '../../records/devices.js';
import { homeOf } from '../../records/homes.js';
import { homeName, ownerEntry } from '../../shared/homes.js';
import { ENDED_BY_A_PERSON, incidentNotice, incidentPath, neighbourNotice, personIn } from '../../shared/incidents.js';
import { pushMessageOf } from '../../shared/notices.js';
import { userPath } from '../../shared/paths.js';
import { threatReminder } from '../contacts/duressWarnings.js';
import { emit } from '../notifications/emit.js';
import { onePartText } from '../notifications/onePartText.js';

const WORST_FIRST = ['dropped', 'retrying', 'failed', 'notSetUp', 'unknown', 'muted', 'sent'];

/** A later ring or text replaces one that is still being tried, and so does the all-clear. */
function isStillOwed(incident, person, { step, number }) {
    const [ended, answered] = [incident.status === 'ended', isAnswered(incident, person)];
    if (step === 'ring') return number === person.rings && !answered && !ended;
    if (step !== 'text') return true;
    return number === person.texts && (person.textAtOnce || !answered) && !(ended && person.owedAllClear);
}

async function textForNeighbour(tx, incident, { language }) {
    const [user, home] = await Promise.all([tx.peek(userPath(incident.ownerId)), homeOf(tx, incident)]);
    if (!user) return null;
    const owner = ownerEntry(user);
    const facts = { incident, owner, language, homeName: homeName({ ...home, people: [owner] }, { shared: true }) };
    return { body: onePartText(facts, (short) => neighbourNotice(short, tx.now)) };
}

/** Somebody who was warned of a duress PIN must not then be texted that all is well. */
function warningInPlaceOfAllClear(tx, { kind, endedBy }, { phone }) {
    if (!endedBy || !ENDED_BY_A_PERSON.includes(kind)) return null;
    return threatReminder(tx, endedBy, { phone, deed: 'ended an alarm' });
}

async function compose(tx, { ownerId, about }, recipient) {
    const stored = await tx.get(incidentPath({ ownerId, id: about.incidentId }));
    if (!stored) return null;
    const { incident, audience } = await loadContext(tx, stored);
    const person = personIn(incident, recipient.personId);
    if (!isToBeSent(incident, audience, recipient) || !isStillOwed(incident, person, recipient)) return null;
    if (incident.status === 'ended' && (await findOngoingDanger(tx, incident, person))) return null;

    if (recipient.channel === 'push') return pushMessageOf(incidentNotice(incident, person.id, tx.now));
    const warning = await warningInPlaceOfAllClear(tx, incident, person);
    if (warning) return warning;
    if (!person.hasApp) return textForNeighbour(tx, incident, person);
    const body = onePartText(incident, (short) => incidentNotice(short, person.id, tx.now));
    // The kind decides whether the text waits while this person's discreet SOS is on.
    return { body, data: { kind: incident.kind } };
}

/** A person's record keeps the first message of each step that may have reached them, or else the latest failure. */
function noteOutcome(incident, { personId, step }, outcome, now) {
    return changePerson(incident, personId, ({ told }) => {
        const known = WORST_FIRST.indexOf(told[step]?.outcome);
        const isNews = known < WORST_FIRST.indexOf('unknown') || WORST_FIRST.indexOf(outcome) > known;
        return isNews && outcome !== told[step]?.outcome && { told: { ...told, [step]: { outcome, at: now } } };
    });
}

/** Activity notes a neighbour's first text, and the household is warned if it could not be sent. */
async function reportNeighbourText(tx, incident, { personId, number }, outcome) {
    const device = number === 1 && (await findDevice(tx, incident));
    if (!device) return;
    const data = { incidentId: incident.id, name: personIn(incident, personId).name };
    if (outcome === 'sent') await emit(tx, device, 'neighbourTexted', data);
    else if (['failed', 'notSetUp'].includes(outcome)) await emit(tx, device, 'neighbourNotTexted', data);
}

/** An all-clear that another incident held back becomes that incident's to give. */
async function handOverAllClear(tx, incident, recipient) {
    const listed = personIn(incident, recipient.personId);
    const [{ audience }, ongoing] = await Promise.all([
        loadContext(tx, incident),
        findOngoingDanger(tx, incident, listed),
    ]);
    if (!isToBeSent(incident, audience, recipient) || !(await tx.peek(userPath(incident.ownerId)))) return;
    const { ownerId, id: incidentId } = incident;
    // The other one has ended in the meantime.
    if (!ongoing) return tx.send(ALERT_MESSAGE, { ownerId, about: { incidentId }, to: [recipient] });
    const people = personIn(ongoing, listed.id) ? ongoing.people : [...ongoing.people, newPerson(listed)];
    const owing = changePerson({ ...ongoing, people }, listed.id, () => ({ owedAllClear: true }));
    tx.set(incidentPath(ongoing), owing);
}

async function onOutcomes(tx, { ownerId, about }, outcomes) {
    let incident = await tx.get(incidentPath({ ownerId, id: about.incidentId }));
    if (!incident) return;
    for (const { recipient, outcome, words } of outcomes) {
        const { personId, step } = recipient;
        incident = noteOutcome(incident, recipient, outcome, tx.now);
        const unheard = step === 'ring' && !['sent', 'dropped'].includes(outcome);
        if (unheard) incident = applyUnheard(incident, personId, tx.now);
        // One that is called off after a try that nobody knows the end of is "unknown", and may never have gone.
        const wasCalledOff = !words && ['dropped', 'unknown'].includes(outcome);
        if (step === 'text' && wasCalledOff) incident = applyTextCalledOff(incident, recipient, outcome);
        else if (step === 'text' && outcome === 'unknown') incident = applyTextUnanswered(incident, recipient);
        if (step === 'text' && !recipient.uid) await reportNeighbourText(tx, incident, recipient, outcome);
        if (step === 'allClearText' && wasCalledOff) await handOverAllClear(tx, incident, recipient);
    }
    await advance(tx, incident, { withToggles: true });
}

export const alertMessage = { compose, onOutcomes };
