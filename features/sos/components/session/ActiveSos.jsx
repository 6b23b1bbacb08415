import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import CaptureToggles, { EvidenceTally } from './CaptureToggles.jsx';
import SosFooter from './SosFooter.jsx';
import UnsentNotice from './UnsentNotice.jsx';
import Button from '../../../../components/Button.jsx';
import Icon from '../../../../components/Icon.jsx';
import IconButton from '../../../../components/IconButton.jsx';
import Dialog from '../../../../components/overlays/Dialog.jsx';
import Sheet from '../../../../components/overlays/Sheet.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import SafetyPinEntry from '../../../../components/safetyPin/SafetyPinEntry.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { namesByDeed } from '../../../../functions/shared/contacts.js';
import { lastFixOf } from '../../../../functions/shared/sos.js';
import { SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { useLocationAccess } from '../../../../hooks/useLocationAccess.js';
import { useNow } from '../../../../hooks/useNow.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { phoneNow } from '../../../../services/clock.js';
import { selectSilencedBySos } from '../../../../services/discreetSos.js';
import { logFailure } from '../../../../services/log.js';
import { goBack } from '../../../../services/navigation.js';
import { platform } from '../../../../services/platform.js';
import { holdsSafetyPin, sealWithPin } from '../../../../services/safetyPin.js';
import { callSos } from '../../../../services/server.js';
import { selectNeedsPin, selectProfile } from '../../../../services/session.js';
import { useSosRecord } from '../../hooks/useSosRecord.js';
import { selectRecipients, sosEnded } from '../../slice.js';
import { hasFailedText, whoKnows } from '../../utils/words.js';
import ContactsNotified, { ContactAnswers } from '../ContactsNotified.jsx';
import RecordStatus from '../RecordStatus.jsx';
import SosMap from '../SosMap.jsx';

const ENDING_WORDS = 'This stops sharing your location, and texts your contacts that the SOS has ended.';

// An untrusted phone cannot read the profile. It knows only that the account has a safety PIN.
const UNTRUSTED_PROFILE = { hasSafetyPin: true };

const unlock = (biometricOnly) =>
    platform.phoneLock.unlock('End SOS', { biometricOnly }).catch(logFailure('asking for the phone’s lock', false));

/**
 * Calls `onEnd` after the best proof of the owner that there is: the PIN or a biometric, the phone's lock, or a yes.
 * After a PIN it is given the seal to send with the end.
 */
export function EndSosPrompt({ sessionId, onEnd, onClose }) {
    const needsPin = useSelector(selectNeedsPin);
    const profile = useSelector((state) => (needsPin ? UNTRUSTED_PROFILE : selectProfile(state)));
    const [phone, setPhone] = useState(null);

    const begin = useEffectEvent(async (lock) => {
        if (profile?.hasSafetyPin) setPhone({ lock, holdsPin: await holdsSafetyPin(profile) });
        else if (lock === 'none') setPhone({ lock });
        else if (await unlock(false)) onEnd();
        else onClose();
    });
    useEffect(() => {
        platform.phoneLock.kind().catch(logFailure('reading the phone’s lock', 'none')).then(begin);
    }, []);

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

function SosHeadline({ startedAt, clock, summary, onHide }) {
    const { alarmFill, onFill } = usePalette();
    const now = useNow(SECOND_MS, clock);
    return (
        <View style={[styles.card, { backgroundColor: alarmFill }]}>
            <View style={styles.state}>
                <Icon name="access-point" ink="onFill" />
                <Text variant="heading" ink="onFill" level={1}>
                    SOS active
                </Text>
            </View>
            {Boolean(startedAt) && (
                <Text role="timer" variant="display" ink="onFill" maxFontSizeMultiplier={1.2} style={styles.elapsed}>
                    {stopwatch(now - startedAt)}
                </Text>
            )}
            <Text variant="strong" ink="onFill" aria-live="polite">
                {summary}
            </Text>
            {onHide && (
                <IconButton
                    icon="chevron-down"
                    ink="onFill"
                    label="Hide this screen. The SOS goes on"
                    onPress={onHide}
                    style={[styles.hide, { backgroundColor: alarmFill, borderColor: onFill }]}
                />
            )}
        </View>
    );
}

/** It never asks by itself, since a system dialog would cover the screen in an emergency. */
function LocationWarning() {
    const { shortfall, mend } = useLocationAccess();
    const mending = useWrite(mend, undefined, { local: true });
    if (!shortfall) return null;
    return (
        <Notice icon="map-marker-alert-outline" title={shortfall.title} text={shortfall.text}>
            <Button kind="caution" size="small" title={shortfall.remedy} onPress={mending.run} />
        </Notice>
    );
}

function SilenceNotice() {
    if (!useSelector(selectSilencedBySos)) return null;
    return (
        <Notice
            tone="neutral"
            icon="volume-off"
            title="For two hours, only gas, smoke and carbon monoxide alarms ring"
            text="Calls and texts can still sound. If you are hiding, put your phone on silent."
        />
    );
}

export default function ActiveSos({ session }) {
    const dispatch = useDispatch();
    const contacts = useSelector(selectRecipients).map((contact) => ({ ...contact, state: session.texts[contact.id] }));
    const [ending, setEnding] = useState(false);
    const end = (seal) => dispatch(sosEnded({ at: phoneNow(), seal }));
    // With very large text, pinned switches would push "Text my contacts" out of sight.
    const pinsSwitches = !(useCramped() && (session.unsent || hasFailedText(session)));
    const switches = <CaptureToggles session={session} stacked={!pinsSwitches} />;

    const footer = (
        <>
            {pinsSwitches && switches}
            <SosFooter title="End SOS" onPress={() => setEnding(true)} />
        </>
    );
    return (
        <Screen footer={footer}>
            <SosHeadline startedAt={session.startedAt} clock={phoneNow} summary={whoKnows(session)} onHide={goBack} />
            <UnsentNotice session={session} />
            <ContactAnswers answers={session.answers} />
            <LocationWarning />
            <Notice icon="microphone-off" text={session.captureProblems.audio} />
            <Notice icon="camera-off-outline" text={session.captureProblems.photo} />
            {!pinsSwitches && switches}
            <SosMap live fix={session.lastFix} trail={session.trail} clock={phoneNow} />
            <ContactsNotified contacts={contacts} unsent={session.unsent} />
            <SilenceNotice />
            <EvidenceTally session={session} />
            {ending && <EndSosPrompt sessionId={session.id} onEnd={end} onClose={() => setEnding(false)} />}
        </Screen>
    );
}

/** An SOS from a phone that is lost, stolen or flat, as the owner's replacement phone shows it. */
export function SosElsewhere({ id }) {
    const { session, trail } = useSosRecord(id);
    const [ending, setEnding] = useState(false);

    return (
        <Screen title="Emergency" footer={<SosFooter title="End SOS" onPress={() => setEnding(true)} />}>
            <SosHeadline
                startedAt={session?.startedAt}
                summary="Another phone started it. This one is not sharing its location."
            />
            <RecordStatus what="this SOS" loaded={Boolean(session)} />
            {session && (
                <>
                    <ContactAnswers answers={namesByDeed(session.answers)} />
                    <SosMap live fix={lastFixOf(session)} trail={trail} />
                    <ContactsNotified contacts={session.contacts} />
                </>
            )}
            <PinGate
                open={ending}
                title="End this SOS?"
                text={ENDING_WORDS}
                confirm="End SOS"
                onConfirm={(pin) => callSos('sos.end', { id, pin })}
                onClose={() => setEnding(false)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: SPACE.md, padding: SPACE.gutter, paddingVertical: SPACE.lg, borderRadius: RADIUS.xl },
    state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginRight: 52 },
    elapsed: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
    hide: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
});
