import { openSettings } from 'expo-linking';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import { showToast } from '../../../services/toast.js';

const goToSettings = () => openSettings().catch(() => showToast('Open your phone’s settings, then Maigadi.', 'accent'));

export default function PairingFailure({ failure: { title, text, inSettings } }) {
    return (
        <Notice title={title} text={text}>
            {inSettings && <Button kind="caution" size="small" title="Open settings" onPress={goToSettings} />}
        </Notice>
    );
}
