import { useEffect, useRef, useState } from 'react';

import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { logError } from '../../../services/log.js';
import { platform } from '../../../services/platform.js';
import { callOwner } from '../../../services/server.js';
import { createPairing } from '../services/createPairing.js';
import { describeFailure } from '../utils/failures.js';

const BLANK = { ssid: '', password: '', pairingCode: '', name: '', place: '' };

/** The form, which alone holds the Wi-Fi password, and `progress`: null, or `{ step, failure, deviceId }`. */
export function usePairing({ schema, target, deviceId }) {
    const [pair] = useState(() => createPairing({ provisioning: platform.provisioning, call: callOwner }));
    const [progress, setProgress] = useState(null);
    const latest = useRef(null);
    useEffect(() => () => void (latest.current = null), []);

    async function attempt(values) {
        latest.current = values;
        const isWanted = () => latest.current === values;
        function enter(step, outcome) {
            if (!isWanted()) throw new Error('Cancelled.');
            setProgress({ step, ...outcome });
        }
        try {
            enter('done', { deviceId: await pair({ ...values, target, deviceId }, enter) });
        } catch (error) {
            if (!isWanted()) return;
            logError(error, 'adding a device');
            setProgress((reached) => ({ ...reached, failure: describeFailure(error) }));
        }
    }

    function cancel() {
        latest.current = null;
        setProgress(null);
    }

    const form = useSchemaForm({ schema, defaultValues: BLANK, save: (values) => void attempt(values) });
    return { form, progress, cancel };
}
