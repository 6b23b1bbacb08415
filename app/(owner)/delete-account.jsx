import { useSelector } from 'react-redux';

import DeleteAccountScreen from '../../features/account/components/DeleteAccountScreen.jsx';
import { selectSosUnderway } from '../../features/sos/slice.js';

export default function DeleteAccount() {
    return <DeleteAccountScreen sosUnderway={useSelector(selectSosUnderway)} />;
}
