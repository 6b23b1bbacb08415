import { openSettings } from 'expo-linking';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

/** Why a control on the live picture did not work, with the way out where there is one. */
export default function ProblemNotice({ problem }) {
    const settings = useWrite(openSettings, undefined, { local: true });
    if (!problem) return null;
    const { title, text, reason } = problem;
    return (
        <Notice title={title} text={text}>
            {reason === 'noMicrophone' && (
                <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
            )}
        </Notice>
    );
}
