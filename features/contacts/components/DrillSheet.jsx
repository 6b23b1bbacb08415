import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { displayPhone } from '../../../functions/shared/phone.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { textStatus } from '../../../utils/textStatus.js';

function drillStatus(drill, now) {
    if (!drill) return { tone: 'neutral', words: 'Not tested yet' };
    const { tone, words } = textStatus(drill.state);
    return { tone, words: drill.state === 'sent' ? `${words} ${lagosMoment(drill.at, now)}` : words };
}

export default function DrillSheet({ contacts, onClose }) {
    const now = useNow();
    const [sent, setSent] = useState(false);
    const [problem, setProblem] = useState(null);
    const sending = useWrite(() => callOwner('contacts.drill').then(() => setSent(true)), setProblem);

    return (
        <Sheet open title="Send a test" onClose={onClose}>
            {sent ? (
                <Notice
                    tone="accent"
                    title="Now ask each contact whether it arrived"
                    text="A text to a wrong number shows as sent too."
                />
            ) : (
                <>
                    <Text ink="inkSoft">
                        Each contact gets a text marked TEST, with a link to try. It shares no location.
                    </Text>
                    <Notice text={problem} />
                    <Button icon="send-outline" title="Send test" busy={sending.busy} onPress={sending.run} />
                </>
            )}
            <RowGroup>
                {contacts.map(({ id, name, phone, drill }) => (
                    <PersonRow key={id} name={name} detail={displayPhone(phone)}>
                        <Status {...drillStatus(drill, now)} />
                    </PersonRow>
                ))}
            </RowGroup>
            {sent && <Button kind="plain" title="Done" onPress={onClose} />}
        </Sheet>
    );
}
