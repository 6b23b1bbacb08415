import Row from './Row.jsx';
import { goTo } from '../../services/navigation.js';

export default function SosOptionsRow() {
    return (
        <Row
            icon="tune-variant"
            title="SOS options"
            detail="How it ends, and what it shows"
            onPress={goTo('/sos-options')}
        />
    );
}
