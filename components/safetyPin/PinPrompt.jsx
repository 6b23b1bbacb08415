import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { PIN_REFUSALS } from '../../functions/shared/wrongPins.js';
import { useWrite } from '../../hooks/useWrite.js';
import { selectDiscreetSos } from '../../services/discreetSos.js';
import {
    allowFingerprint,
    fingerprintStanding,
    forgetFingerprintKey,
    readFingerprintKey,
} from '../../services/fingerprintKey.js';
import { logError, logFailure, logIfBug } from '../../services/log.js';
import { onPinNeeded } from '../../services/server.js';
import { selectProfile } from '../../services/session.js';
import { showToast } from '../../services/toast.js';
import { Problem } from '../../utils/problemWords.js';
import Button from '../Button.jsx';
import Sheet from '../overlays/Sheet.jsx';
import RowGroup from '../rows/RowGroup.jsx';
import ToggleRow from '../rows/ToggleRow.jsx';
import Notice from '../states/Notice.jsx';
import Text from '../Text.jsx';
import SafetyPinEntry from './SafetyPinEntry.jsx';

const pinInstead = (cause) => new Problem('pinNeeded', { message: `${cause} Enter your safety PIN.` });

function notSaved(error) {
    logError(error, 'keeping the fingerprint key');
    showToast('Your fingerprint was not set up. You can try again next time.', 'caution');
}

/** Hands `submit` a `{ pin }` or a `{ fingerprintKey }` for the server to check. `purpose` heads the phone's prompt. */
export function PinOrFingerprintEntry({ purpose, submit }) {
    const profile = useSelector(selectProfile);
    const [standing, setStanding] = useState('none');
    const [wantsFingerprint, setWantsFingerprint] = useState(false);
    const [problem, setProblem] = useState(null);

    useEffect(() => {
        fingerprintStanding(profile).then(setStanding, logFailure('looking for the fingerprint key'));
    }, [profile]);

    async function submitPin(pin) {
        await submit({ pin });
        if (wantsFingerprint) allowFingerprint(profile, pin).catch(notSaved);
    }

    async function dropKey() {
        await forgetFingerprintKey();
        setStanding('possible');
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
            {standing === 'ready' && (
                <Button
                    kind="plain"
                    icon="fingerprint"
                    title="Use fingerprint"
                    busy={finger.busy}
                    onPress={finger.run}
                />
            )}
            {standing === 'possible' && (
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

const FIELD_DELAY_MS = 100;

const declined = () => new Problem('pinDeclined', { message: 'This needs your safety PIN, so nothing was changed.' });

/** A sheet or dialog underneath holds on to the focus until this one has opened, so the field comes a moment later. */
function LateEntry({ submit }) {
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setReady(true), FIELD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return ready && <SafetyPinEntry submit={submit} />;
}

/** Asks for the safety PIN whenever the server wants it for a change that usually takes none, so that no screen has to. */
export default function PinPrompt() {
    const [request, setRequest] = useState(null);
    const discreet = useSelector(selectDiscreetSos);
    const pathname = usePathname();

    useEffect(() => {
        let decline;
        const stopListening = onPinNeeded((sendWith, why) =>
            new Promise((resolve, reject) => {
                decline?.();
                decline = () => reject(declined());
                setRequest({ sendWith, why, resolve, reject });
            }).finally(() => setRequest((shown) => (shown?.sendWith === sendWith ? null : shown))),
        );
        // The prompt belongs to the screen that asked, and must not cover an alarm that opens over it.
        return () => {
            stopListening();
            decline?.();
        };
    }, [pathname]);

    // A wrong PIN is shown here. Any other outcome goes back to the screen that asked.
    const submit = (pin) =>
        request.sendWith(pin).then(request.resolve, (error) => {
            if (error.reason in PIN_REFUSALS) throw error;
            request.reject(error);
        });

    return (
        <Sheet open={Boolean(request)} title="Enter your safety PIN" onClose={() => request.reject(declined())}>
            <Text ink="inkSoft">{discreet ? 'This change needs your safety PIN.' : request?.why}</Text>
            <LateEntry submit={submit} />
        </Sheet>
    );
}
