import { useState } from 'react';

import { SAFETY_PIN_DIGITS } from '../../functions/shared/account.js';
import { SECOND_MS, stopwatch } from '../../functions/shared/time.js';
import { PIN_REFUSALS } from '../../functions/shared/wrongPins.js';
import { useNow } from '../../hooks/useNow.js';
import { useWrite } from '../../hooks/useWrite.js';
import { phoneNow } from '../../services/clock.js';
import CodeEntry from '../fields/CodeEntry.jsx';
import Text from '../Text.jsx';

const OFFLINE_WORDS = 'No connection. This phone needs one to check your PIN.';

/** Hands the PIN to `submit`, shows why that failed, and counts down the wait after too many wrong ones. */
export default function SafetyPinEntry({ prompt = 'Your four-digit safety PIN', submit }) {
    const now = useNow(SECOND_MS, phoneNow);
    const [problem, setProblem] = useState(null);
    const [wait, setWait] = useState({ from: 0, spanMs: 0 });

    function explain(words, { reason, details }) {
        setWait({ from: phoneNow(), spanMs: details?.retryInMs ?? 0 });
        if (details?.retryInMs) setProblem(null);
        else setProblem(reason === 'offline' ? OFFLINE_WORDS : words);
    }
    const check = useWrite(submit, explain, { local: true });
    const leftMs = wait.spanMs - Math.max(0, now - wait.from);

    return (
        <>
            <Text variant="strong" centred aria-live="polite">
                {check.busy ? 'Checking…' : prompt}
            </Text>
            <CodeEntry
                label="Safety PIN"
                digits={SAFETY_PIN_DIGITS}
                secret
                problem={leftMs > 0 ? `${PIN_REFUSALS.pinLocked} Try again in ${stopwatch(leftMs)}.` : problem}
                onComplete={check.run}
            />
        </>
    );
}
