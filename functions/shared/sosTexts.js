/**
 * Every text that a contact gets. Each is one GSM-7 part, because a longer one may arrive in halves or not at all.
 * They are made from `{ name, phone, link, fix, startedAt, endedAt, lastHeardAt }`.
 */
import { NAME_MAX_CHARS } from './fields.js';
import { foldName, PART_CHARS } from './gsm.js';
import { FRESH_FIX_MS, isApproximate } from './sos.js';
import { ageInWords, lagosMoment } from './time.js';
import { upToFirstName } from './titles.js';

/** The whole name, then with one more word dropped each time, down to the first name. */
function shorterNames(name) {
    const words = foldName(name).slice(0, NAME_MAX_CHARS).split(' ').filter(Boolean);
    const fewest = upToFirstName(words).length;
    return Array.from({ length: words.length - fewest + 1 }, (_, cut) => words.slice(0, words.length - cut).join(' '));
}

/**
 * `wordings` say everything, ever more tersely. `lastResorts` say less, for a long link or first name. If even the
 * last of those is too long, the name is cut short.
 */
function fit({ name, link = '' }, wordings, lastResorts) {
    const withLink = (words) => `${words} ${link}`.replace(/ +/g, ' ').trim();
    const names = shorterNames(name);
    const firstName = names.at(-1);
    const texts = [...names.flatMap((who) => wordings(who)), ...lastResorts(firstName)].map(withLink);
    const cutName = firstName.slice(0, PART_CHARS - texts.at(-1).length);
    return texts.find((text) => text.length <= PART_CHARS) ?? withLink(lastResorts(cutName).at(-1));
}

const when = (at, now) => lagosMoment(at, now).replace(',', '');

/** Two decimals are about a kilometre and four about 11 m, so a rough position gets no more than it can vouch for. */
function coordinates(fix) {
    const rounded = (decimals) => `${fix.lat.toFixed(decimals)},${fix.lng.toFixed(decimals)}`;
    return isApproximate(fix) ? `about ${rounded(fix.accuracyM > 1000 ? 2 : 3)}` : rounded(4);
}

function where(fix, now) {
    if (!fix) return 'no location yet';
    const age = now - fix.at < FRESH_FIX_MS ? '' : ` ${ageInWords(fix.at, now).replace(' ', '')}`;
    return `${coordinates(fix)}${age}`;
}

/** Wordings that drop the time and the number but keep the coordinates, since a contact with no data has only those. */
const keepingPlace =
    (opening, { phone, fix, startedAt }, now) =>
    (who) => {
        const [time, place] = [when(startedAt, now), fix ? where(fix, now) : ''];
        const facts = [`${who} ${phone} ${time}`, `${who} ${phone}`, `${who || phone} ${time}`, who || phone];
        return facts.map((each) => `${opening} ${each} ${place}`);
    };

export function alertText(sos, now) {
    const [time, place] = [when(sos.startedAt, now), where(sos.fix, now)];
    return fit(
        sos,
        (who) => [
            `SOS! ${who} ${sos.phone} needs help. ${time} WAT, ${sos.fix && !isApproximate(sos.fix) ? 'near' : ''} ${place}`,
            `SOS from ${who} ${sos.phone} at ${time}, ${place}`,
            `SOS ${who} ${sos.phone} ${time} ${place}`,
        ],
        keepingPlace('SOS', sos, now),
    );
}

/** For a contact who first hears of an SOS when it is already over. */
export function pastText(sos, now) {
    const [time, place] = [when(sos.startedAt, now), sos.fix ? where(sos.fix, now) : 'no location'];
    return fit(
        sos,
        (who) => [
            `Past SOS: ${who} ${sos.phone} ${time}, ended ${when(sos.endedAt, sos.startedAt)}, ${place}`,
            `Past SOS, ended: ${who} ${sos.phone} ${time} ${place}`,
            `Past SOS ${who} ${sos.phone} ${time} ${place}`,
        ],
        keepingPlace('Past SOS', sos, now),
    );
}

/** It never says "safe", because the server knows only that somebody ended the SOS. */
export function endedText({ name, phone, startedAt, endedAt }, now, { anotherActive = false } = {}) {
    const advice = anotherActive ? 'Their other SOS is STILL ACTIVE.' : 'Please check on them.';
    return fit(
        { name },
        (who) => [`The ${when(startedAt, now)} SOS from ${who} ${phone} ended at ${when(endedAt, now)} WAT. ${advice}`],
        (who) => [`An SOS from ${who} ended. ${advice}`],
    );
}

export function silenceText(sos, now) {
    const [time, place] = [when(sos.lastHeardAt, now), where(sos.fix, now)];
    return fit(
        sos,
        (who) => [
            `SOS from ${who} is still on. No signal since ${time}, ${place}`,
            `SOS ${who}: No signal since ${time}, ${place}`,
        ],
        (who) => [`SOS ${who}: No signal, ${place}`, `No signal ${who} ${place}`],
    );
}

export function contactLostText(sos, now) {
    return fit(
        sos,
        (who) => [`SOS ${who}: contact lost since ${when(sos.lastHeardAt, now)}. Link lasts 24h`],
        (who) => [`Contact lost ${who}`],
    );
}

/** The warning that follows a duress PIN. However long the name is, it says not to call. */
export function threatText(sos, { endedSos }) {
    const threat = `${endedSos ? 'ended' : 'is'} under threat; do not call them.`;
    const opening = endedSos ? 'SOS from' : 'SOS!';
    return fit(
        sos,
        (who) => [`${opening} ${who} ${sos.phone} ${threat}`, `SOS ${who} ${sos.phone} ${threat}`],
        (who) => [`SOS ${who} ${threat}`, `${who} ${threat}`],
    );
}

export function missedCheckInText(checkIn, now) {
    const time = when(checkIn.dueAt, now);
    return fit(
        checkIn,
        (who) => [
            `${who} ${checkIn.phone} missed a ${time} check-in and may need help.`,
            `${who} ${checkIn.phone} missed a ${time} safety check-in.`,
        ],
        (who) => [`${who} missed a safety check-in.`, `${who} is overdue.`],
    );
}

export function checkedInText({ name, phone, dueAt, confirmedAt }, now) {
    return fit(
        { name },
        (who) => [
            `The ${when(dueAt, now)} check-in of ${who} ${phone} was confirmed at ${when(confirmedAt, now)} WAT. Please check on them.`,
        ],
        (who) => [`The check-in of ${who} was confirmed. Please check on them.`],
    );
}

export function drillText(drill) {
    return fit(
        drill,
        (who) => [
            `TEST, no emergency. ${who} ${drill.phone} chose you as an SOS contact.`,
            `TEST only. You are an SOS contact of ${who} ${drill.phone}`,
        ],
        (who) => [`TEST only, from ${who} ${drill.phone}`, `TEST from ${who}`],
    );
}

export function threatStandsText({ name, phone, deed, warnedAt }, now) {
    const warning = `The ${when(warnedAt, now)} warning was real; do not call them.`;
    return fit(
        { name },
        (who) => [`Someone ${deed} from the phone of ${who} ${phone}. ${warning}`],
        (who) => [`SOS ${who}. ${warning}`],
    );
}

const aboutPin = ({ name, phone }, deed, advice) =>
    fit(
        { name },
        (who) => [`Someone ${deed} the Maigadi safety PIN of ${who} ${phone}. ${advice}`],
        () => [`Someone ${deed} the Maigadi safety PIN of ${phone}. ${advice}`],
    );

export const pinResetText = (owner) =>
    aboutPin(owner, 'asked to reset', 'Their SIM may be stolen. Tell them in person today.');

export const pinWasResetText = (owner) =>
    aboutPin(owner, 'reset', 'If their SOS or check-in now ends, they may not be safe.');
