import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import Dialog from '../../../../components/overlays/Dialog.jsx';
import Sheet from '../../../../components/overlays/Sheet.jsx';
import SafetyPinEntry from '../../../../components/safetyPin/SafetyPinEntry.jsx';
import Text from '../../../../components/Text.jsx';
import { logFailure } from '../../../../services/log.js';
import { platform } from '../../../../services/platform.js';
import { holdsSafetyPin, sealWithPin } from '../../../../services/safetyPin.js';
import { selectNeedsPin, selectProfile } from '../../../../services/session.js';

export const ENDING_WORDS = 'Sharing stops, and your contacts are texted that the SOS has ended.';

// All that an untrusted phone knows of the account.
const BEHIND_A_PIN = { hasSafetyPin: true };

const unlock = (biometricOnly) =>
    platform.phoneLock.unlock('End SOS', { biometricOnly }).catch(logFailure('asking for the phone’s lock', false));

/**
 * Calls `onEnd` after the best proof of the owner that there is: the PIN or a biometric, the phone's lock, or a yes.
 * After a PIN it is given the seal to send with the end.
 */
export default function EndSosPrompt({ sessionId, onEnd, onClose }) {
    const needsPin = useSelector(selectNeedsPin);
    const profile = useSelector((state) => (needsPin ? BEHIND_A_PIN : selectProfile(state)));
    const [phone, setPhone] = useState(null);

    const begin = useEffectEvent(async (lock) => {
        if (profile?.hasSafetyPin) setPhone({ lock, holdsPin: await holdsSafetyPin(profile) });
        else if (lock === 'none') setPhone({ lock });
        else if (await unlock(false)) onEnd();
        else onClose();
    });
    useEffect(() => void platform.phoneLock.kind().then(begin, () => begin('none')), []);

    if (!phone) return null;
    if (!profile?.hasSafetyPin) {
        const words = { title: 'End this SOS?', text: ENDING_WORDS, confirm: 'End SOS', cancel: 'Keep sharing' };
        return <Dialog open local {...words} onConfirm={onEnd} onClose={onClose} />;
    }

    // Whoever made the owner unlock the phone knows its passcode, so that counts only where the PIN is missing.
    const biometric = phone.lock === 'biometric';
    const offersLock = !profile.endsByPinOnly && (biometric || (phone.lock === 'passcode' && !phone.holdsPin));
    return (
        <Sheet open title="End this SOS?" onClose={onClose}>
            <Text ink="inkSoft">{ENDING_WORDS}</Text>
            <SafetyPinEntry submit={(pin) => sealWithPin(profile, pin, sessionId).then(onEnd)} />
            {offersLock && (
                <Button
                    kind="plain"
                    icon={biometric ? 'fingerprint' : 'cellphone-lock'}
                    title={biometric ? 'Use fingerprint or face' : 'Use the phone’s lock'}
                    onPress={async () => (await unlock(phone.holdsPin)) && onEnd()}
                />
            )}
            {/* A recycled number's new holder has no PIN to give, and must be able to stop sharing where they are. */}
            {needsPin && !offersLock && <Button kind="plain" title="End without the PIN" onPress={() => onEnd()} />}
        </Sheet>
    );
}
