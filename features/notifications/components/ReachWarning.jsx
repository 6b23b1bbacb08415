import { useSelector, useStore } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { turnNotificationsOn } from '../services/reach.js';
import { selectReach } from '../slice.js';

const WARNINGS = {
    blocked: { title: 'Notifications are off', text: 'An alarm will not ring on this phone.' },
    notSetUp: { title: 'Push is not set up', text: 'An alarm will not ring on this phone while Maigadi is closed.' },
    failed: { title: 'Push could not be set up', text: 'An alarm may not ring on this phone. Maigadi keeps trying.' },
};

export default function ReachWarning() {
    const store = useStore();
    const reach = useSelector(selectReach);
    const turnOn = useWrite(() => turnNotificationsOn(store), undefined, { local: true });
    return (
        <Notice icon="bell-off-outline" {...WARNINGS[reach]}>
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
