import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { newSafetyPinSchema, SAFETY_PIN_DIGITS } from '../../functions/shared/account.js';
import { SECOND_MS, waitInWords } from '../../functions/shared/time.js';
import { PIN_REFUSALS } from '../../functions/shared/wrongPins.js';
import { useNow } from '../../hooks/useNow.js';
import { useWrite } from '../../hooks/useWrite.js';
import { phoneNow } from '../../services/clock.js';
import Card from '../Card.jsx';
import CodeEntry from '../fields/CodeEntry.jsx';
import Text from '../Text.jsx';

const OFFLINE_WORDS = 'No connection. This phone has to be online to check your PIN.';

/** Hands the PIN to `submit`, shows why that failed, and counts down the wait after too many wrong ones. */
export default function SafetyPinEntry({ prompt = 'Type your safety PIN', submit }) {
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
                problem={leftMs > 0 ? `${PIN_REFUSALS.pinLocked} Try again in ${waitInWords(leftMs)}.` : problem}
                onComplete={check.run}
            />
        </>
    );
}

/** Asks for a new PIN twice, since a slip would go unnoticed until an emergency, then calls `save(pin)`. */
export function NewPinEntry({ label = 'Safety PIN', save }) {
    const [first, setFirst] = useState(null);
    const [problem, setProblem] = useState(null);
    const saving = useWrite(save, setProblem);

    async function complete(pin) {
        const weakness = !first && newSafetyPinSchema.safeParse(pin).error;
        if (weakness) return setProblem(weakness.issues[0].message);
        setProblem(first && pin !== first ? 'The two PINs did not match. Start again.' : null);
        if (pin === first) await saving.run(pin);
        setFirst(first ? null : pin);
    }

    const prompt = first ? 'Type it once more' : 'Choose four digits';
    return (
        <>
            <Text variant="strong" centred aria-live="polite">
                {saving.busy ? 'Saving…' : prompt}
            </Text>
            <CodeEntry label={label} digits={SAFETY_PIN_DIGITS} secret problem={problem} onComplete={complete} />
        </>
    );
}

/** Heads a screen that asks for a PIN. `children` are its field, and the `note` goes under the card. */
export function PinCard({ title, text, note, children }) {
    // The field is left out while another screen covers this one, or it would raise the keyboard over the SOS screen.
    const inFront = useIsFocused();
    return (
        <>
            <Card style={styles.card}>
                <View style={styles.words}>
                    <Text variant="title" level={2} centred>
                        {title}
                    </Text>
                    <Text ink="inkSoft" centred>
                        {text}
                    </Text>
                </View>
                {inFront && children}
            </Card>
            <Text variant="small" ink="inkSoft" centred>
                {note}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.lg, paddingVertical: SPACE.gutter },
    words: { gap: SPACE.sm },
});
