import { useState } from 'react';
import { useStore } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { useWrite } from '../../../../hooks/useWrite.js';
import { composeOwnText } from '../../services/ownText.js';
import { hasFailedText } from '../../utils/words.js';

const RETRYING = 'Trying again every 10 seconds.';

function unsentWords({ status, opened }) {
    if (status === 'active' && opened) return `Your contacts cannot see where you are now. ${RETRYING}`;
    if (status === 'active') return `${RETRYING} A text from your own SIM needs no data.`;
    if (status === 'cancelled') return `Your contacts may be alerted, though you cancelled. ${RETRYING}`;
    if (opened) return `Your contacts have not been told that it is over. ${RETRYING}`;
    return `Your contacts may know nothing of this SOS. ${RETRYING}`;
}

function describe(session) {
    if (session.unsent) return { icon: 'cloud-off-outline', title: 'Unsent', text: unsentWords(session) };
    const title = Object.values(session.texts).includes('sent') ? 'Not everyone was texted' : 'Nobody has been texted';
    return hasFailedText(session) && { title, text: 'Try from your own SIM.' };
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
