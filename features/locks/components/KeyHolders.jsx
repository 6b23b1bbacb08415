import { useSelector } from 'react-redux';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { selectKeyHolders } from '../slice.js';
import { alertWords, holderStatus, METHOD_ICONS } from '../utils/keyWords.js';

/** The named people who have a key to this lock. It shows nothing until somebody has been named. */
export default function KeyHolders({ device, onOpen }) {
    const now = useNow();
    const keyToThisLock = ({ keys }) => keys.find(({ deviceId }) => deviceId === device.id);
    const holders = useSelector(selectKeyHolders).filter(keyToThisLock);
    if (holders.length === 0) return null;

    function drawHolder(holder) {
        const [key, status] = [keyToThisLock(holder), holderStatus(holder, now)];
        return (
            <Row
                key={holder.id}
                icon={METHOD_ICONS[key.method]}
                title={holder.name}
                detail={alertWords(holder)}
                onPress={() => onOpen(key)}
            >
                {status && <Status {...status} />}
            </Row>
        );
    }

    return (
        <Section title="People you have named">
            <RowGroup>{holders.map(drawHolder)}</RowGroup>
        </Section>
    );
}
