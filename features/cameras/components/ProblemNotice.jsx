import { openSettings } from 'expo-linking';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

/** The `problem` of `useSaving`, with the way out of it. */
export default function ProblemNotice({ problem }) {
    const settings = useWrite(openSettings, undefined, { local: true });
    if (!problem) return null;
    const { title, text, reason, onRetry } = problem;
    return (
        <Notice title={title} text={text}>
            {onRetry && <Button kind="caution" size="small" title="Save again" onPress={onRetry} />}
            {reason === 'noMicrophone' && (
                <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
            )}
        </Notice>
    );
}
