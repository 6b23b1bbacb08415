import Row from './Row.jsx';
import { goTo } from '../../services/navigation.js';

export default function SosHistoryRow() {
    return (
        <Row
            icon="history"
            title="SOS history"
            detail="Trails and evidence, for 30 days"
            onPress={goTo('/sos-history')}
        />
    );
}
