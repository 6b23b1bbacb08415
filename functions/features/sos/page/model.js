import { helpersOf, readerAmong } from './answers.js';
import { positionFact, vehiclePlace } from '../../../services/linkPage/places.js';
import { LOW_BATTERY_PCT } from '../../../shared/devices.js';
import { coordinatesOf, lengthInWords } from '../../../shared/geo.js';
import { displayPhone } from '../../../shared/phone.js';
import { FRESH_FIX_MS, isApproximate, lastFixOf } from '../../../shared/sos.js';
import { lagosMoment } from '../../../shared/time.js';
import { SILENT_AFTER_MS } from '../session/lifecycle.js';

function describeSos({ session: { status, startedAt, endedAt, lastHeardAt } }, who, now) {
    const at = (time) => lagosMoment(time, now);
    if (status === 'ended') {
        const detail = `It began at ${at(startedAt)} and ended at ${at(endedAt)}. Their phone has stopped sharing.`;
        return { tone: 'calm', state: 'SOS ended', headline: who, detail, over: true };
    }
    if (status === 'contactLost') {
        const detail = `No signal since ${at(lastHeardAt)}. Nobody has called this SOS off. Show this to the police.`;
        return { tone: 'caution', state: 'Contact lost', headline: `${who} may still need help`, detail };
    }
    const headline = `${who} needs help`;
    if (now - lastHeardAt < SILENT_AFTER_MS) {
        return { tone: 'alarm', state: 'SOS active', headline, detail: `They sent this SOS at ${at(startedAt)}.` };
    }
    const detail = `The SOS of ${at(startedAt)} is still on. Their phone may be off, flat or out of coverage.`;
    return { tone: 'caution', state: `No signal since ${at(lastHeardAt)}`, headline, detail };
}

function describeThreat({ link, session }, who, now) {
    const detail = session
        ? `They ended their SOS at ${lagosMoment(session.endedAt, now)} with a secret PIN that means “I am being forced”. Their phone has stopped sharing.`
        : `At ${lagosMoment(link.issuedAt, now)} they used a secret PIN that means “I am being forced”.`;
    const state = session ? 'Ended under threat' : 'Under threat';
    return { tone: 'alarm', state, headline: `${who} needs help`, detail, mustNotCall: true };
}

function describeCheckIn({ link: { status, dueAt, confirmedAt } }, who, now) {
    const due = lagosMoment(dueAt, now);
    if (status === 'confirmed') {
        const detail = `It was due at ${due} and confirmed at ${lagosMoment(confirmedAt, now)}.`;
        return { tone: 'calm', state: 'Check-in confirmed', headline: who, detail, over: true };
    }
    const detail = `They were due to check in by ${due}. Their battery may just be flat, or they may need help.`;
    return { tone: 'caution', state: 'Missed check-in', headline: `${who} is overdue`, detail };
}

function describeDrill({ link }, who, now) {
    const detail = `${who} sent it at ${lagosMoment(link.issuedAt, now)}, to see that an SOS would reach you.`;
    return { tone: 'calm', state: 'TEST', headline: 'This is only a test', detail, over: true };
}

const DESCRIBE = { sos: describeSos, threat: describeThreat, checkIn: describeCheckIn, drill: describeDrill };

function describeFacts({ batteryPct, lastHeardAt }, fix, over, now) {
    const battery = {
        label: 'Battery',
        value: batteryPct === null ? 'Not known' : `${batteryPct}%`,
        note: `at ${lagosMoment(lastHeardAt, now)}`,
        worrying: batteryPct !== null && batteryPct < LOW_BATTERY_PCT,
    };
    if (!fix) return [battery];
    const position = positionFact(fix, now, { worrying: now - fix.at >= FRESH_FIX_MS });
    return [
        // The page of an SOS that is over does not refresh, so an age on it would go stale.
        over ? { label: position.label, value: position.value } : position,
        {
            label: 'Coordinates',
            value: isApproximate(fix) ? `About ${fix.lat.toFixed(3)}, ${fix.lng.toFixed(3)}` : coordinatesOf(fix),
            worrying: isApproximate(fix),
            note: fix.accuracyM ? `within ${lengthInWords(fix.accuracyM)}` : 'accuracy not known',
        },
        battery,
    ];
}

function describePhone({ session, trail }, over, now) {
    const fix = lastFixOf(session);
    const fixIsLive = session.status === 'active' && Boolean(fix) && now - fix.at < FRESH_FIX_MS;
    return {
        facts: describeFacts(session, fix, over, now),
        fix,
        trail,
        fixIsLive,
        sharing: session.status !== 'ended',
    };
}

/**
 * Everything that the link page says, and nothing else of the session. A link with no session shows no phone. `who` is
 * the helper that the reader has said they are.
 */
export function pageModel(shown, now, who) {
    const { link, session, beacons = [] } = shown;
    const subject = link.kind === 'sos' ? session : link;
    const number = displayPhone(subject.phone);
    const summary = DESCRIBE[link.kind](shown, subject.name.trim() || number, now);
    const helpers = helpersOf(subject);
    const reader = readerAmong(helpers, who);
    return {
        ...summary,
        phonePlace: session ? describePhone(shown, summary.over, now) : null,
        vehicles: beacons.map((beacon) => vehiclePlace(beacon, now)),
        note: link.note,
        phone: subject.phone,
        number,
        helpers,
        reader,
        mayBeAbroad: reader?.isAbroad ?? helpers.some((helper) => helper.isAbroad),
        answers: subject.answers ?? [],
        now,
        expiresAt: link.expiresAt,
    };
}
