import { useSelector } from 'react-redux';

import ContactsScreen from '../../../features/contacts/components/ContactsScreen.jsx';
import { selectCheckIn } from '../../../features/sos/checkIn.js';
import { selectDuringSos } from '../../../features/sos/slice.js';

export default function Contacts() {
    const duringSos = useSelector(selectDuringSos);
    const checkIn = useSelector(selectCheckIn);
    return <ContactsScreen fixedDuring={duringSos ? 'an SOS' : checkIn && 'a check-in'} />;
}
