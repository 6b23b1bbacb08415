import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import SosHistoryRow from '../../../components/rows/SosHistoryRow.jsx';
import SosOptionsRow from '../../../components/rows/SosOptionsRow.jsx';
import Section from '../../../components/Section.jsx';
import { goTo } from '../../../services/navigation.js';

const CHECK_IN = { icon: 'timer-outline', title: 'Check-in', detail: 'In case you do not arrive' };
const DRILL = { icon: 'message-check-outline', title: 'Send a test', detail: 'Find a wrong number' };

/** Without `onDrill`, no test is offered. */
export default function SosTools({ hasContacts, onDrill }) {
    return (
        <Section title="SOS tools">
            <RowGroup>
                {hasContacts && <Row {...CHECK_IN} onPress={goTo('/check-in')} />}
                {onDrill && <Row {...DRILL} onPress={onDrill} />}
                {hasContacts && <SosOptionsRow />}
                <SosHistoryRow />
            </RowGroup>
        </Section>
    );
}
