import { useSelector } from 'react-redux';

import SettingsScreen from '../../../features/account/components/SettingsScreen.jsx';
import { selectUnsentEvidenceWords } from '../../../features/sos/evidenceSlice.js';
import { selectSosUnderway } from '../../../features/sos/slice.js';
import { selectSavedMediaWords } from '../../../services/media.js';

export default function Settings() {
    const onlyHere = [useSelector(selectSavedMediaWords), useSelector(selectUnsentEvidenceWords)].filter(Boolean);
    return <SettingsScreen sosUnderway={useSelector(selectSosUnderway)} onlyHere={onlyHere} />;
}
