import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import SafetyPinEntry from './SafetyPinEntry.jsx';
import { useWrite } from '../../hooks/useWrite.js';
import {
    allowFingerprint,
    fingerprintStatus,
    forgetFingerprintKey,
    readFingerprintKey,
} from '../../services/fingerprintKey.js';
import { logError, logFailure, logIfBug } from '../../services/log.js';
import { selectProfile } from '../../services/session.js';
import { showToast } from '../../services/toast.js';
import { Problem } from '../../utils/problemWords.js';
import Button from '../Button.jsx';
import RowGroup from '../rows/RowGroup.jsx';
import ToggleRow from '../rows/ToggleRow.jsx';
import Notice from '../states/Notice.jsx';

const pinInstead = (cause) => new Problem('pinNeeded', { message: `${cause} Enter your safety PIN.` });

function notSaved(error) {
    logError(error, 'keeping the fingerprint key');
    showToast('Your fingerprint was not set up. You can try again next time.', 'caution');
}

/** Hands `submit` a `{ pin }` or a `{ fingerprintKey }` for the server to check. `purpose` heads the phone's prompt. */
export default function PinOrFingerprintEntry({ purpose, submit }) {
    const profile = useSelector(selectProfile);
    const [status, setStatus] = useState('none');
    const [wantsFingerprint, setWantsFingerprint] = useState(false);
    const [problem, setProblem] = useState(null);

    useEffect(() => {
        fingerprintStatus(profile).then(setStatus, logFailure('looking for the fingerprint key'));
    }, [profile]);

    async function submitPin(pin) {
        await submit({ pin });
        if (wantsFingerprint) allowFingerprint(profile, pin).catch(notSaved);
    }

    async function dropKey() {
        await forgetFingerprintKey();
        setStatus('possible');
        throw pinInstead('Your fingerprint has to be set up again.');
    }

    const finger = useWrite(async () => {
        setProblem(null);
        const fingerprintKey = await readFingerprintKey(purpose).catch((error) => {
            logIfBug(error, 'reading the fingerprint key');
            throw pinInstead('Your fingerprint was not read.');
        });
        if (!fingerprintKey) return dropKey();
        await submit({ fingerprintKey }).catch((error) =>
            error.reason === 'pinNeeded' ? dropKey() : Promise.reject(error),
        );
    }, setProblem);

    return (
        <>
            <SafetyPinEntry submit={submitPin} />
            <Notice text={problem} />
            {status === 'ready' && (
                <Button
                    kind="plain"
                    icon="fingerprint"
                    title="Use fingerprint"
                    busy={finger.busy}
                    onPress={finger.run}
                />
            )}
            {status === 'possible' && (
                <RowGroup>
                    <ToggleRow
                        title="Use my fingerprint next time"
                        detail="Faster than a PIN, but someone could force you to use it"
                        value={wantsFingerprint}
                        onChange={setWantsFingerprint}
                    />
                </RowGroup>
            )}
        </>
    );
}
