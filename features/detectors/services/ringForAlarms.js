import { alarmNotice } from '../../../functions/shared/detectors.js';
import { pushMessageOf } from '../../../functions/shared/notices.js';
import { observe } from '../../../services/observe.js';
import { selectAlarms } from '../selectors.js';

/** Rings once for each alarm, even if its push was lost, and stops when it is seen or over. */
export function ringForAlarms(store, tray) {
    let ringing = [];

    function ring(alarms) {
        const unseen = alarms.filter((alarm) => !alarm.seen);
        const messages = unseen.map((alarm) => pushMessageOf(alarmNotice(alarm)));
        const tags = messages.map(({ tag }) => tag);
        for (const message of messages) if (!ringing.includes(message.tag)) tray.show(message);
        for (const tag of ringing) if (!tags.includes(tag)) tray.withdraw(tag);
        ringing = tags;
    }

    const stop = observe(store, selectAlarms, ring);
    return () => {
        stop();
        ring([]);
    };
}
