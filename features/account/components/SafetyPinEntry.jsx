import { useState } from 'react';

import CodeEntry from '../../../components/CodeEntry.jsx';
import Text from '../../../components/Text.jsx';
import { SAFETY_PIN_DIGITS } from '../../../functions/shared/account.js';
import { useWrite } from '../../../hooks/useWrite.js';

/** Asks for the present safety PIN, hands it to `submit`, and shows the server's refusal. */
export default function SafetyPinEntry({ prompt, submit }) {
    const [problem, setProblem] = useState(null);
    const { run, busy } = useWrite(submit, setProblem);
    return (
        <>
            <Text variant="strong" centred aria-live="polite">
                {busy ? 'Checking' : prompt}
            </Text>
            <CodeEntry
                label="Safety PIN"
                digits={SAFETY_PIN_DIGITS}
                secret
                problem={busy ? null : problem}
                onComplete={run}
            />
        </>
    );
}
