import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { LOCK_SCREEN_WAIT_MS } from '../../../functions/shared/notices.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';

const WAIT = `${LOCK_SCREEN_WAIT_MS / SECOND_MS} seconds`;

const PROGRESS = {
    waiting: {
        tone: 'accent',
        icon: 'lock-outline',
        title: 'Lock your phone now',
        text: `The test is sent in ${WAIT}.`,
    },
    sent: {
        tone: 'neutral',
        title: 'Test sent. Did it ring?',
        text: 'If the locked phone stayed silent, follow the steps below and test again.',
    },
    muted: { title: 'Test sent, but it cannot ring', text: 'Turn on notifications, with sound, and test again.' },
    unknown: { title: 'The test may not have been sent', text: 'The push service did not answer. Try again.' },
    failed: { title: 'Test not sent', text: 'The push service did not take it. Try again.' },
    notSetUp: { title: 'Test not sent', text: 'Push is not set up on this phone.' },
};

export default function LockScreenTest() {
    const [attempt, setAttempt] = useState({});
    const result = useSelector((state) => selectProfile(state)?.pushTest);
    const send = useWrite(
        async () => setAttempt(await callOwner('notifications.testPush')),
        (problem) => setAttempt({ problem }),
    );
    return (
        <Card>
            <Text variant="heading" level={2}>
                Will an alarm wake you?
            </Text>
            <Text ink="inkSoft">Start the test and lock your phone. It should ring loudly after {WAIT}.</Text>
            <Notice text={attempt.problem} />
            {attempt.testId && <Notice {...PROGRESS[result?.id === attempt.testId ? result.outcome : 'waiting']} />}
            <Button title="Test locked screen" icon="bell-ring-outline" busy={send.busy} onPress={send.run} />
        </Card>
    );
}
