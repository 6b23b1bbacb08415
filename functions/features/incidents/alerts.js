/** The ladder's pushes and texts. Each is worded from the incident as it stands at that try. */
import { applyUnheard, changePerson, isAnswered, newPerson } from './ladder.js';
import { advance, ALERT_MESSAGE, findOpen, loadContext } from './lifecycle.js';
import { incidentNotice, incidentPath, neighbourNotice, personIn } from '../../shared/incidents.js';
import { pushMessageOf } from '../../shared/notices.js';
import { userPath } from '../../shared/paths.js';
import { findDevice } from '../devices/records.js';
import { emit } from '../notifications/emit.js';
import { onePartText } from '../notifications/onePartText.js';

const WORST_FIRST = ['dropped', 'retrying', 'failed', 'notSetUp', 'unknown', 'muted', 'sent'];

/** A later ring or text replaces one that is still being tried, and so does the all-clear. */
function isStillOwed(incident, listed, { step, number }) {
    const person = personIn(incident, listed.id);
    const [ended, answered] = [incident.status === 'ended', isAnswered(incident, person)];
    if (step === 'ring') return number === person.rings && !answered && !ended;
    if (step !== 'text') return true;
    return number === person.texts && (listed.textAtOnce || !answered) && !(ended && person.owedAllClear);
}

async function compose(tx, { ownerId, about }, recipient) {
    const stored = await tx.get(incidentPath({ ownerId, id: about.incidentId }));
    if (!stored) return null;
    const { incident, audience } = await loadContext(tx, stored);
    const listed = audience.find(({ id }) => id === recipient.personId);
    if (!listed || !isStillOwed(incident, listed, recipient)) return null;
    // Nobody may read "All clear" while the same device has a newer incident open.
    if (incident.status === 'ended' && (await findOpen(tx, incident))) return null;

    if (recipient.channel === 'push') return pushMessageOf(incidentNotice(incident, listed.id, tx.now));
    if (listed.hasApp) return { body: onePartText(incident, (short) => incidentNotice(short, listed.id, tx.now)) };
    const user = listed.phone && (await tx.get(userPath(ownerId)));
    if (!user) return null;
    const facts = { incident, owner: { name: user.displayName, phone: user.phone } };
    return { body: onePartText(facts, (short) => neighbourNotice(short.incident, short.owner, tx.now)) };
}

/** A person's record keeps the first message of each step that may have reached them, or else the latest failure. */
function noteOutcome(incident, { personId, step }, outcome, now) {
    return changePerson(incident, personId, ({ told }) => {
        const known = WORST_FIRST.indexOf(told[step]?.outcome);
        const isNews = known < WORST_FIRST.indexOf('unknown') || WORST_FIRST.indexOf(outcome) > known;
        return isNews && outcome !== told[step]?.outcome && { told: { ...told, [step]: { outcome, at: now } } };
    });
}

/** The owner hears once whether the neighbour's text went. */
async function reportNeighbourText(tx, incident, { personId, number, phone }, outcome) {
    const device = number === 1 && (await findDevice(tx, incident));
    if (!device) return;
    const data = { incidentId: incident.id, name: phone && personIn(incident, personId).name };
    if (outcome === 'sent') await emit(tx, device, 'neighbourTexted', data);
    else if (!phone || ['failed', 'notSetUp'].includes(outcome)) await emit(tx, device, 'neighbourNotTexted', data);
}

/** An all-clear that a newer incident held back becomes that incident's to give. */
async function handOverAllClear(tx, incident, recipient) {
    const [{ audience }, newer] = await Promise.all([loadContext(tx, incident), findOpen(tx, incident)]);
    const listed = audience.find(({ id, hasApp, phone }) => id === recipient.personId && (hasApp || phone));
    if (!listed) return;
    const { ownerId, id: incidentId } = incident;
    // The newer one has ended in the meantime.
    if (!newer) return tx.send(ALERT_MESSAGE, { ownerId, about: { incidentId }, to: [recipient] });
    const people = personIn(newer, listed.id) ? newer.people : [...newer.people, newPerson(listed)];
    const owing = changePerson({ ...newer, people }, listed.id, () => ({ owedAllClear: true }));
    tx.set(incidentPath(newer), owing);
}

async function onOutcomes(tx, { ownerId, about }, outcomes) {
    let incident = await tx.get(incidentPath({ ownerId, id: about.incidentId }));
    if (!incident) return;
    for (const { recipient, outcome } of outcomes) {
        const { personId, step } = recipient;
        incident = noteOutcome(incident, recipient, outcome, tx.now);
        const unheard = step === 'ring' && !['sent', 'dropped'].includes(outcome);
        if (unheard) incident = applyUnheard(incident, personId, tx.now);
        if (step === 'text' && !recipient.uid) await reportNeighbourText(tx, incident, recipient, outcome);
        if (step === 'allClearText' && outcome === 'dropped') await handOverAllClear(tx, incident, recipient);
    }
    await advance(tx, incident);
}

export const alertMessage = { compose, onOutcomes };
