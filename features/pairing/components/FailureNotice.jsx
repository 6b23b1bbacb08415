import { openSettings } from 'expo-linking';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { logError } from '../../../services/log.js';
import { showToast } from '../../../services/toast.js';

const goToSettings = () =>
    openSettings().catch((error) => {
        logError(error, 'opening the phone’s settings');
        showToast('Open your phone’s settings, then Maigadi.', 'accent');
    });

export function OpenSettingsButton() {
    return <Button kind="caution" size="small" title="Open settings" onPress={goToSettings} />;
}

/** Shows a `failure` that `describeFailure` has put into words. */
export default function FailureNotice({ failure: { title, text, inSettings }, onRetry }) {
    return (
        <Notice title={title} text={text}>
            {inSettings && <OpenSettingsButton />}
            {onRetry && <Button kind="caution" size="small" title="Try again" onPress={onRetry} />}
        </Notice>
    );
}
