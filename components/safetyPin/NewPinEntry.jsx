import { useState } from 'react';

import { newSafetyPinSchema, SAFETY_PIN_DIGITS } from '../../functions/shared/account.js';
import { useWrite } from '../../hooks/useWrite.js';
import CodeEntry from '../fields/CodeEntry.jsx';
import Text from '../Text.jsx';

/** Asks for a new PIN twice, since a slip would go unnoticed until an emergency, then calls `save(pin)`. */
export default function NewPinEntry({ label = 'Safety PIN', save }) {
    const [first, setFirst] = useState(null);
    const [problem, setProblem] = useState(null);
    const saving = useWrite(save, setProblem);

    async function complete(pin) {
        const weakness = !first && newSafetyPinSchema.safeParse(pin).error;
        if (weakness) return setProblem(weakness.issues[0].message);
        setProblem(first && pin !== first ? 'The two did not match. Start again.' : null);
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
