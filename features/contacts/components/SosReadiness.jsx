import { openSettings } from 'expo-linking';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { EvidenceStep, LocationStep, NameStep, PinStep } from './SetUpSteps.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { useLocationAccess } from '../../../hooks/useLocationAccess.js';
import { usePhoneReading } from '../../../hooks/usePhoneReading.js';
import { allowCapture, captureAccess } from '../../../services/capturePermissions.js';
import { holdsSafetyPin } from '../../../services/safetyPin.js';
import { selectProfile } from '../../../services/session.js';

const STEPS = {
    pin: { icon: 'dialpad', title: 'Safety PIN', question: 'Set up your safety PIN', Step: PinStep },
    name: { icon: 'account-outline', title: 'Your name', question: 'What is your name?', Step: NameStep },
    location: {
        icon: 'map-marker-outline',
        title: 'Your location',
        question: 'Let your contacts find you',
        Step: LocationStep,
    },
    evidence: {
        icon: 'camera-outline',
        title: 'Camera and microphone',
        question: 'Allow photos and audio',
        Step: EvidenceStep,
    },
};

export const ALL_STEPS = Object.keys(STEPS);

async function readCapture() {
    const both = await Promise.all([captureAccess('photo'), captureAccess('audio')]);
    const lacking = both.filter(({ granted }) => !granted);
    return { granted: lacking.length === 0, canAsk: lacking.every(({ canAskAgain }) => canAskAgain) };
}

/** What has to be set up before an SOS, by step. A step that is known to be missing has a `lack`, which says so in words. */
function useReadiness() {
    const profile = useSelector(selectProfile);
    const { shortfall, mend } = useLocationAccess();
    const [capture, renewCapture] = usePhoneReading(readCapture);
    const [holdsPin, renewPin] = usePhoneReading(useCallback(() => holdsSafetyPin(profile), [profile]));

    async function mendCapture() {
        if (!capture.canAsk) return openSettings();
        await allowCapture('photo');
        await allowCapture('audio');
        await renewCapture();
    }

    const pinLack = profile?.hasSafetyPin ? holdsPin === false && 'Not on this phone yet' : 'Not set';
    return {
        pin: { lack: profile && pinLack, renew: renewPin },
        name: { lack: profile && !profile.displayName && 'Not set' },
        location: { lack: shortfall?.title, remedy: shortfall?.remedy, mend },
        evidence: { lack: capture?.granted === false && 'Not allowed', mend: mendCapture },
    };
}

/** Lists what an SOS would lack, if anything, and walks through those of `steps` that are among them. */
export default function SosReadiness({ steps, onSteps }) {
    const readiness = useReadiness();
    const isLacking = (step) => readiness[step].lack;
    const [current, ...later] = steps.filter(isLacking);
    const { Step, question } = STEPS[current] ?? {};
    const next = () => onSteps((left) => left.filter((step) => later.includes(step)));

    if (!ALL_STEPS.some(isLacking)) return null;
    return (
        <Section title="Finish setting up SOS">
            <RowGroup>
                {ALL_STEPS.filter(isLacking).map((step) => (
                    <Row key={step} icon={STEPS[step].icon} title={STEPS[step].title} onPress={() => onSteps([step])}>
                        <Status tone="caution" words={readiness[step].lack} />
                    </Row>
                ))}
            </RowGroup>
            {current && (
                <Sheet open title={question} onClose={() => onSteps([])}>
                    <Step need={readiness[current]} onDone={next} />
                    <Button kind="quiet" size="small" title="Not now" onPress={next} />
                </Sheet>
            )}
        </Section>
    );
}
