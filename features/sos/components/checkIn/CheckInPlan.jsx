import { useSelector } from 'react-redux';

import Card from '../../../../components/Card.jsx';
import NumberedSteps from '../../../../components/NumberedSteps.jsx';
import Section from '../../../../components/Section.jsx';
import Text from '../../../../components/Text.jsx';
import { lagosClock } from '../../../../functions/shared/time.js';
import { selectRecipients } from '../../slice.js';
import { whoIsTexted } from '../../utils/words.js';

export default function CheckInPlan({ dueAt, alertAt }) {
    const steps = [
        `At ${lagosClock(dueAt)} we remind you, by notification and text.`,
        `At ${lagosClock(alertAt)} we text ${whoIsTexted(useSelector(selectRecipients))}.`,
    ];
    return (
        <Section title="If you do not check in">
            <Card>
                <NumberedSteps steps={steps} />
                <Text variant="small" ink="inkSoft">
                    It works with this phone off, and never reads the phone’s location.
                </Text>
            </Card>
        </Section>
    );
}
