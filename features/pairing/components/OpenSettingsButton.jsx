import { openSettings } from 'expo-linking';

import Button from '../../../components/Button.jsx';
import { showToast } from '../../../services/toast.js';

const goToSettings = () => openSettings().catch(() => showToast('Open your phone’s settings, then Maigadi.', 'accent'));

export default function OpenSettingsButton() {
    return <Button kind="caution" size="small" title="Open settings" onPress={goToSettings} />;
}
