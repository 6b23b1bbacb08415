import { useSelector } from 'react-redux';

import SettingsScreen from '../../../features/account/components/SettingsScreen.jsx';
import { selectSosUnderway } from '../../../features/sos/slice.js';

export default function Settings() {
    return <SettingsScreen sosUnderway={useSelector(selectSosUnderway)} onlyHere={[]} />;
}
