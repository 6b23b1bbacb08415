import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import SosHistoryRow from '../../../components/SosHistoryRow.jsx';
import SosOptionsRow from '../../../components/SosOptionsRow.jsx';
import { goTo } from '../../../services/navigation.js';

/** Without `onDrill`, no test is offered. */
export default function SosTools({ hasContacts, onDrill }) {
    return (
        <RowGroup>
            {hasContacts && (
                <Row
                    icon="timer-outline"
                    title="Check-in"
                    detail="Tell them if you do not get there"
                    onPress={goTo('/check-in')}
                />
            )}
            {onDrill && (
                <Row
                    icon="message-check-outline"
                    title="Send a test"
                    detail="Find a wrong number now"
                    onPress={onDrill}
                />
            )}
            {hasContacts && <SosOptionsRow />}
            <SosHistoryRow />
        </RowGroup>
    );
}
