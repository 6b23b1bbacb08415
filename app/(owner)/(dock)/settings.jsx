import { useSelector } from 'react-redux';

import SettingsScreen from '../../../features/account/components/SettingsScreen.jsx';
import { selectUnsentEvidenceWords } from '../../../features/sos/evidenceSlice.js';
import { selectSosUnderway } from '../../../features/sos/slice.js';

export default function Settings() {
    const onlyHere = [useSelector(selectUnsentEvidenceWords)].filter(Boolean);
    return <SettingsScreen sosUnderway={useSelector(selectSosUnderway)} onlyHere={onlyHere} />;
}
