import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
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
            {hasContacts && (
                <Row
                    icon="tune-variant"
                    title="SOS options"
                    detail="How it ends, and what it shows"
                    onPress={goTo('/sos-options')}
                />
            )}
            <Row
                icon="history"
                title="SOS history"
                detail="Trails and evidence, for 30 days"
                onPress={goTo('/sos-history')}
            />
        </RowGroup>
    );
}
