import { EvidenceStep, LocationStep, NameStep, PinStep } from './SetUpSteps.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Sheet from '../../../components/Sheet.jsx';
import Status from '../../../components/Status.jsx';
import { useReadiness } from '../hooks/useReadiness.js';

const STEPS = {
    pin: { icon: 'dialpad', title: 'Safety PIN', question: 'A PIN to end an SOS', Step: PinStep },
    name: { icon: 'account-outline', title: 'Your name', question: 'Who is it from?', Step: NameStep },
    location: { icon: 'map-marker-outline', title: 'Location', question: 'Let them find you', Step: LocationStep },
    evidence: { icon: 'camera-outline', title: 'Camera and microphone', question: 'Keep evidence', Step: EvidenceStep },
};

export const ALL_STEPS = Object.keys(STEPS);

/** Shows what an SOS would lack, and walks through those of `steps` that are not settled yet. */
export default function SosReadiness({ steps, onSteps }) {
    const readiness = useReadiness();
    const current = steps.find((step) => !readiness[step].ready);
    const { Step, question } = STEPS[current] ?? {};
    const next = () => onSteps((left) => left.filter((step) => step !== current && !readiness[step].ready));

    return (
        <Section title="Ready for an SOS">
            <RowGroup>
                {Object.entries(STEPS).map(([step, { icon, title }]) => {
                    const { ready, words } = readiness[step];
                    return (
                        <Row key={step} icon={icon} title={title} {...(!ready && { onPress: () => onSteps([step]) })}>
                            <Status tone={ready ? 'safe' : 'caution'} words={words} />
                        </Row>
                    );
                })}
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
