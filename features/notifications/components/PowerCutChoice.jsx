import { useState } from 'react';

import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { userPath } from '../../../functions/shared/paths.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { savePreference } from '../../../services/liveData.js';

const WAITS_HOURS = { 0: 'Every cut', 1: 'Over 1 h', 6: 'Over 6 h' };

const NOTES = {
    0: 'You are told each time that devices at home go offline.',
    1: 'You are told only when devices at home have been offline for an hour.',
    6: 'You are told only when devices at home have been offline for six hours.',
};

const ALWAYS = 'Home shows every cut. If a detector goes offline during an alarm, you are always told at once.';

export default function PowerCutChoice({ profile: { id, outageWaitHours = 0 } }) {
    const [problem, setProblem] = useState(null);
    function save(hours) {
        setProblem(null);
        return savePreference(userPath(id), { outageWaitHours: Number(hours) });
    }
    const { value, choose, busy } = useSetting(String(outageWaitHours), save, setProblem);
    return (
        <Section title="Power cuts">
            <Segments label="Tell me about" options={WAITS_HOURS} value={value} onChange={choose} />
            <Text variant="small" ink="inkSoft">
                {busy ? 'Saving…' : `${NOTES[value]} ${ALWAYS}`}
            </Text>
            <Notice text={problem} />
        </Section>
    );
}
