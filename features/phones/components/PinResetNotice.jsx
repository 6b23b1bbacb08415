import { useSelector } from 'react-redux';

import StopPinReset from './StopPinReset.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectFirstPinResetAt } from '../slice.js';

export default function PinResetNotice() {
    const at = useSelector(selectFirstPinResetAt);
    const now = useNow();
    if (!at) return null;
    const when = at > now ? `from ${lagosMoment(at, now)}` : 'now';
    return (
        <Notice
            icon="shield-alert-outline"
            title="Your safety PIN is being reset"
            text={`The phone that asked can choose a new one ${when}. If it was not you, stop it.`}
        >
            <StopPinReset />
        </Notice>
    );
}
