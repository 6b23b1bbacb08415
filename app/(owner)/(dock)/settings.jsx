import { useSelector } from 'react-redux';

import SettingsScreen from '../../../features/account/components/SettingsScreen.jsx';
import { selectSignOutLosses } from '../../../store/selectors.js';

export default function Settings() {
    return <SettingsScreen {...useSelector(selectSignOutLosses)} />;
}
