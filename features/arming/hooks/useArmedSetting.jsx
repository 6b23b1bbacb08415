import { useState } from 'react';

import Sheet from '../../../components/overlays/Sheet.jsx';
import PinOrFingerprintEntry from '../../../components/safetyPin/PinOrFingerprintEntry.jsx';
import Text from '../../../components/Text.jsx';
import { callOwner } from '../../../services/server.js';
import { Problem } from '../../../utils/problemWords.js';

const TITLE = 'Confirm this change';

/**
 * For a setting that takes the safety PIN only while a mode is on. `save(action, input)` settles once the server has the
 * change or the person has given up. Draw `sheet` beside any other sheet, never inside one.
 */
export function useArmedSetting() {
    const [asking, setAsking] = useState(null);

    async function save(action, input) {
        try {
            await callOwner(action, input);
        } catch (error) {
            if (error.reason !== 'pinNeeded') throw error;
            await new Promise((resolve, reject) => setAsking({ action, input, resolve, reject })).finally(() =>
                setAsking(null),
            );
        }
    }

    const submit = (proof) => callOwner(asking.action, { ...asking.input, ...proof }).then(asking.resolve);
    const giveUp = () =>
        asking.reject(new Problem('pinNeeded', { message: 'That was not saved, because it needs your safety PIN.' }));
    const sheet = (
        <Sheet open={Boolean(asking)} title={TITLE} onClose={giveUp}>
            <Text ink="inkSoft">A mode is on, so changing what it watches takes your safety PIN.</Text>
            <PinOrFingerprintEntry purpose={TITLE} submit={submit} />
        </Sheet>
    );
    return { save, sheet };
}
