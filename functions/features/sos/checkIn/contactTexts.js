/** The texts that contacts get about a check-in: that it was missed, and then that it was confirmed after all. */
import { vaultPath } from '../../../services/privatePaths.js';
import { userPath } from '../../../shared/paths.js';
import { checkedInText, missedCheckInText } from '../../../shared/sosTexts.js';
import {
    alertedSince,
    factsOf,
    latestNews,
    noteAlert,
    noteOutcomes,
    recipientOf,
    warnedSince,
} from '../../contacts/contactTexts.js';
import { standingWarning, warningWords } from '../../contacts/duressWarnings.js';

export const checkInPath = ({ userId, id }) => userPath(userId, 'checkIns', id);

export function textMissed(tx, { userId, id, dueAt, contacts }, link) {
    noteAlert(tx, userId, contacts);
    const about = { userId, id, facts: { ...factsOf(link), dueAt } };
    tx.send('sos.checkInMissed', { ownerId: userId, about, to: contacts.map(recipientOf) });
}

export const missedMessage = {
    async compose(tx, { about }) {
        return (await tx.get(checkInPath(about))) && { body: missedCheckInText(about.facts, tx.now) };
    },
    onOutcomes: (tx, { about }, outcomes) => noteOutcomes(tx, checkInPath(about), outcomes),
};

/** A duress `warning` goes in the text's place, so that both take as long. */
export function textConfirmed(tx, { userId, dueAt, contacts }, link, warning) {
    const facts = { ...factsOf(link), dueAt, confirmedAt: tx.now };
    const about = { userId, facts, warning, news: latestNews(tx.current(vaultPath(userId))) };
    tx.send('sos.checkInConfirmed', { ownerId: warning ? null : userId, about, to: contacts.map(recipientOf) });
}

export const confirmedMessage = {
    async compose(tx, { about: { userId, facts, news, warning } }, { phone }) {
        const [vault, profile] = await Promise.all([tx.get(vaultPath(userId)), tx.get(userPath(userId))]);
        const warned = warningWords(warning, phone);
        if (warned) return warned;
        if (!profile || alertedSince(news, vault, phone) || warnedSince(news, vault, phone)) return null;
        const standing = await standingWarning(tx, userId, { phone, deed: 'checked in' });
        return standing ?? { body: checkedInText(facts, tx.now) };
    },
};
