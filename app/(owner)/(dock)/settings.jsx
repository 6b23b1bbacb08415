import { useSelector } from 'react-redux';

import SettingsScreen from '../../../features/account/components/SettingsScreen.jsx';
import { selectAtStake } from '../../../store/selectors.js';

export default function Settings() {
    return <SettingsScreen {...useSelector(selectAtStake)} />;
}
