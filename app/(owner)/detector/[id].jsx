import { useSelector } from 'react-redux';

import { selectKnownContacts } from '../../../features/contacts/slice.js';
import DetectorScreen from '../../../features/detectors/components/DetectorScreen.jsx';

export default function Detector() {
    return <DetectorScreen contacts={useSelector(selectKnownContacts)} />;
}
