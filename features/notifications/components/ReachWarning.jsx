import { useSelector, useStore } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { REACH_WARNINGS, SILENCER_WARNINGS } from '../constants.js';
import { letAlarmsThrough, turnNotificationsOn } from '../services/reach.js';
import { selectReach, selectSilencer } from '../slice.js';

export default function ReachWarning() {
    const store = useStore();
    const reach = useSelector(selectReach);
    const turnOn = useWrite(() => turnNotificationsOn(store), undefined, { local: true });
    return (
        <Notice icon="bell-off-outline" {...REACH_WARNINGS[reach]}>
            {reach === 'blocked' && (
                <Button
                    kind="caution"
                    size="small"
                    title="Turn on notifications"
                    busy={turnOn.busy}
                    onPress={turnOn.run}
                />
            )}
        </Notice>
    );
}

export function SilencerWarning() {
    const store = useStore();
    const { remedy, ...words } = SILENCER_WARNINGS[useSelector(selectSilencer)] ?? {};
    const mending = useWrite(() => letAlarmsThrough(store), undefined, { local: true });
    return (
        <Notice icon="bell-sleep-outline" {...words}>
            <Button kind="caution" size="small" title={remedy} onPress={mending.run} />
        </Notice>
    );
}
