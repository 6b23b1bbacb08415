import { useSelector } from 'react-redux';

import ContactsScreen from '../../../features/contacts/components/ContactsScreen.jsx';
import { selectSosElsewhere, selectSosUnderway } from '../../../features/sos/slice.js';

export default function Contacts() {
    const duringSos = useSelector((state) => selectSosUnderway(state) || Boolean(selectSosElsewhere(state)));
    return <ContactsScreen duringSos={duringSos} />;
}
