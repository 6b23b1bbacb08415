import { shareLink } from '../../../functions/shared/sos.js';
import { alertText, endedText, pastText } from '../../../functions/shared/sosTexts.js';
import { platform } from '../../../services/platform.js';
import { selectProfile } from '../../../services/session.js';
import { Problem } from '../../../utils/problemWords.js';
import { selectRecipients } from '../slice.js';

function textFor({ status, opened }) {
    if (status === 'active') return alertText;
    return status === 'ended' && !opened ? pastText : endedText;
}

/** Opens the phone's own composer with the text that the server would have sent for `session`. */
export async function composeOwnText(state, session) {
    // A phone that lost its data just after signing in has no profile yet.
    const { displayName: name = '', phone = '' } = selectProfile(state) ?? {};
    const link = shareLink(platform.backend.functionsUrl, session.shareToken);
    const body = textFor(session)({ ...session, name, phone, link, fix: session.lastFix }, Date.now());
    const numbers = selectRecipients(state).map((contact) => contact.phone);

    await platform.composer.open(numbers, body).catch(() => {
        throw new Problem('noComposer', { message: 'This phone cannot send texts. Call someone instead.' });
    });
}
