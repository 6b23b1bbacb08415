import { useState } from 'react';
import { useStore } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { shareLink } from '../../../../functions/shared/sos.js';
import { alertText, endedText, pastText } from '../../../../functions/shared/sosTexts.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { fromPhoneTime, timeNow } from '../../../../services/clock.js';
import { logIfBug } from '../../../../services/log.js';
import { platform } from '../../../../services/platform.js';
import { selectProfile } from '../../../../services/session.js';
import { Problem } from '../../../../utils/problemWords.js';
import { selectRecipients } from '../../slice.js';
import { hasFailedText, UNSENT_ENDS } from '../../utils/words.js';

const RETRYING = 'Maigadi tries again every 10 seconds.';

function unsentWords({ status, opened }) {
    if (status === 'active' && opened) return `Your contacts cannot see where you are now. ${RETRYING}`;
    if (status === 'active') return `${RETRYING} A text from your own SIM needs no data.`;
    if (status !== 'cancelled' && !opened) return `Your contacts may know nothing of this SOS. ${RETRYING}`;
    const { title, detail } = UNSENT_ENDS[status];
    return `${title}. ${detail} ${RETRYING}`;
}

function failureTitle(states) {
    if (states.includes('unknown')) return 'Some texts may not have gone';
    return states.includes('sent') ? 'Not everyone was texted' : 'Nobody has been texted';
}

function describe(session) {
    if (session.unsent) return { icon: 'cloud-off-outline', title: 'Unsent', text: unsentWords(session) };
    return (
        hasFailedText(session) && {
            title: failureTitle(Object.values(session.texts)),
            text: 'You can text them from your own SIM instead.',
        }
    );
}

function textFor({ status, opened }) {
    if (status === 'active') return alertText;
    return status === 'ended' && !opened ? pastText : endedText;
}

/** An SOS runs on the phone's own clock, but a contact must read the true time. */
const trueTimesOf = ({ startedAt, endedAt, lastFix }) => ({
    startedAt: fromPhoneTime(startedAt),
    endedAt: endedAt && fromPhoneTime(endedAt),
    fix: lastFix && { ...lastFix, at: fromPhoneTime(lastFix.at) },
});

/** Opens the phone's own composer with the text that the server would have sent for `session`. */
async function composeOwnText(state, session) {
    // A phone that lost its data just after signing in has no profile yet.
    const { displayName: name = '', phone = '' } = selectProfile(state) ?? {};
    const link = shareLink(platform.backend.functionsUrl, session.shareToken);
    const body = textFor(session)({ ...session, ...trueTimesOf(session), name, phone, link }, timeNow());
    const numbers = selectRecipients(state).map((contact) => contact.phone);

    await platform.composer.open(numbers, body).catch((error) => {
        logIfBug(error, 'opening the messaging app');
        throw new Problem('noComposer', { message: 'This phone cannot send texts. Call someone instead.' });
    });
}

export default function UnsentNotice({ session }) {
    const store = useStore();
    const [note, setNote] = useState(null);
    const texting = useWrite(
        async () => {
            await composeOwnText(store.getState(), session);
            setNote('Maigadi cannot tell whether your text went. Look in your messages.');
        },
        setNote,
        { local: true },
    );

    return (
        <Notice {...describe(session)}>
            <Button icon="message-text-outline" title="Text my contacts" onPress={texting.run} />
            {note && <Text variant="small">{note}</Text>}
        </Notice>
    );
}
