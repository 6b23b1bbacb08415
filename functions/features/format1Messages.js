/**
 * Messages that were still waiting when the server was upgraded from format 1. Each is a job of the task "message" that
 * holds finished words: `{ key, queuedAt, giveUpMs, receipt, channel }`, with `{ to or toOwner, body }` for a text, or
 * `{ phoneId, exceptPhoneId, tag, title, body, data, urgent }` for a push. It moves to today's outbox, and goes only
 * while those words are still true.
 */
import { drillMessage } from './contacts/drill.js';
import { vaultPath } from '../services/privatePaths.js';
import { userPath } from '../shared/paths.js';
import { MINUTE_MS } from '../shared/time.js';
import { checkInPath, missedMessage } from './sos/checkIn.js';
import { alertMessage, closingMessage } from './sos/session/contactAlerts.js';
import { sessionPath } from './sos/session/records.js';

const TEST_LASTS_MS = 2 * MINUTE_MS;
const ALARM_WORDS = /^(?<sender>Maigadi: )?(?<hazard>Gas|Smoke)(?<event> alarm: .* at \d\d:\d\d\.)/;

/** Whether this contact has been told of no SOS, missed check-in or threat since the text was written. */
async function isLatestNews(tx, { userId }, { to, queuedAt }) {
    const [vault, newer] = await Promise.all([
        tx.get(vaultPath(userId)),
        tx.list(userPath(userId, 'sosSessions'), { where: [['lastHeardAt', '>', queuedAt]] }),
    ]);
    const isWarned = vault?.threat?.phones.includes(to) && vault.threat.at >= queuedAt;
    const isAlerted = vault?.lastAlert || vault?.checkIn?.linkPath || newer.some(({ status }) => status === 'active');
    return !isWarned && !isAlerted;
}

const sessionIs = (status) => async (tx, ids) => (await tx.get(sessionPath(ids)))?.status === status;

/** Whether a text to a contact still holds, by the kind that ends its key. */
const CONTACT_TEXT_HOLDS = {
    alert: sessionIs('active'),
    contactLost: sessionIs('contactLost'),
    silence: async (tx, ids, { queuedAt }) =>
        (await sessionIs('active')(tx, ids)) && tx.current(sessionPath(ids)).lastHeardAt < queuedAt,
    missed: (tx, ids) => tx.get(checkInPath(ids)),
    drill: (tx, ids, old) => tx.now - old.queuedAt < TEST_LASTS_MS && isLatestNews(tx, ids, old),
    ended: isLatestNews,
    endedButAnother: isLatestNews,
    past: isLatestNews,
    pastButAnother: isLatestNews,
    confirmed: isLatestNews,
};

/** An alarm that is over becomes a quiet note to its owner, and a neighbour hears nothing of it. */
async function alarmWords(tx, ownerId, old, { sender = '', hazard, event }) {
    const devices = await tx.list(userPath(ownerId, 'devices'));
    const stands = ({ kind, detector }) =>
        kind === `${hazard.toLowerCase()}Detector` &&
        detector.status === 'alarm' &&
        detector.alarmSince <= old.queuedAt;
    if (devices.some(stands)) return old;
    if (old.to) return null;
    const earlier = `Earlier ${hazard.toLowerCase()}`;
    const body = `${sender}${earlier}${event} It is over. Check the place.`;
    const data = { level: 'security', deviceId: old.data?.deviceId };
    return { tag: old.tag, title: `${earlier} alarm`, body, data, urgent: false };
}

async function compose(tx, { ownerId, about: old }) {
    // Only a duress warning has no owner, and nothing takes that back.
    if (!ownerId) return old;
    const [userId, id, , kind] = old.key.split(':');
    if (kind) return (await CONTACT_TEXT_HOLDS[kind](tx, { userId, id }, old)) ? old : null;

    const alarm = !old.body.includes('Back to normal') && ALARM_WORDS.exec(old.body);
    if (alarm) return alarmWords(tx, ownerId, old, alarm.groups);
    if (old.data?.level === 'test') return tx.now - old.queuedAt < TEST_LASTS_MS ? old : null;
    if (!old.body.includes('or your contacts will be texted')) return old;
    const checkIns = await tx.list(userPath(ownerId, 'checkIns'));
    return checkIns.some(({ status }) => status === 'reminded') ? old : null;
}

// The type that now does what each format 1 receipt task did.
const RECEIPT_HEIRS = {
    'sos.textOutcome': ({ key }) => (key.endsWith(':alert') ? alertMessage : closingMessage),
    'sos.checkInTextOutcome': () => missedMessage,
    'contacts.drillOutcome': () => drillMessage,
};

async function onOutcomes(tx, { ownerId, about: old }, [{ outcome }]) {
    if (!old.receipt) return;
    const { type, payload } = old.receipt;
    const heir = RECEIPT_HEIRS[type]?.(old);
    if (!heir) return outcome !== 'dropped' && tx.server.tasks[type]?.(tx, { ...payload, ownerId, outcome });
    const recipient = { contactId: payload.contactId, isFirstText: true };
    await heir.onOutcomes(tx, { ownerId: payload.userId, about: payload }, [{ recipient, outcome }]);
}

function send(tx, { ownerId, ...old }) {
    const { channel, to, phoneId, exceptPhoneId, queuedAt, giveUpMs } = old;
    const recipient = to ? { channel, phone: to } : { channel, uid: ownerId, phoneId, exceptPhoneId };
    tx.send('format1', { ownerId, about: old, to: [recipient], queuedAt, giveUpMs });
}

export const format1Messages = {
    tasks: { message: send },
    messages: { format1: { compose, onOutcomes } },
};
