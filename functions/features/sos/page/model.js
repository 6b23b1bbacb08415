import { LOW_BATTERY_PCT } from '../../../shared/devices.js';
import { displayPhone } from '../../../shared/phone.js';
import { coordinatesOf, FRESH_FIX_MS, lastFixOf, lengthInWords } from '../../../shared/sos.js';
import { ageInWords, formatLagos, lagosMoment } from '../../../shared/time.js';
import { SILENT_AFTER_MS } from '../silenceRules.js';

function describeState({ status, startedAt, endedAt, lastHeardAt }, who, now) {
    const at = (time) => lagosMoment(time, now);
    if (status === 'ended') {
        const detail = `It began at ${at(startedAt)} and ended at ${at(endedAt)}. Please check on them.`;
        return { tone: 'calm', state: 'SOS ended', headline: who, detail };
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

function describeFacts(session, fix, now) {
    const { batteryPct, lastHeardAt, status } = session;
    const battery = {
        label: 'Phone battery',
        value: batteryPct === null ? 'Not known' : `${batteryPct}%`,
        note: `at ${lagosMoment(lastHeardAt, now)}`,
        worrying: batteryPct !== null && batteryPct < LOW_BATTERY_PCT,
    };
    if (!fix) return [battery];
    return [
        {
            label: 'Last position',
            value: lagosMoment(fix.at, now),
            // The page of an SOS that is over does not refresh, so an age on it would go stale.
            note: status === 'active' && ageInWords(fix.at, now),
            worrying: status !== 'ended' && now - fix.at >= FRESH_FIX_MS,
        },
        {
            label: 'Coordinates',
            value: coordinatesOf(fix),
            note: fix.accuracyM ? `within ${lengthInWords(fix.accuracyM)}` : 'accuracy not known',
        },
        battery,
    ];
}

/** Everything that the link page says, and nothing else of the session. */
export function pageModel({ session, link, trail }, now) {
    const fix = lastFixOf(session);
    const number = displayPhone(session.phone);
    return {
        ...describeState(session, session.name.trim() || number, now),
        facts: describeFacts(session, fix, now),
        phone: session.phone,
        number,
        fix,
        trail,
        fixIsLive: session.status === 'active' && now - fix?.at < FRESH_FIX_MS,
        over: session.status === 'ended',
        shownAt: formatLagos(now, 'HH:mm:ss'),
        expires: link.expiresAt && formatLagos(link.expiresAt, 'd MMM, HH:mm'),
    };
}
