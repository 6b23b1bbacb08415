import { alarmNotice } from '../../../functions/shared/detectors.js';
import { pushMessageOf } from '../../../functions/shared/notices.js';
import { observe } from '../../../services/observe.js';
import { selectAlarms } from '../selectors.js';

/** Rings once for each alarm, even if its push was lost, and stops when it is seen or over. */
export function ringForAlarms(store, localNotifications) {
    let ringing = new Map();

    function ring(alarms) {
        const messages = alarms.filter((alarm) => !alarm.seen).map((alarm) => pushMessageOf(alarmNotice(alarm)));
        const next = new Map(
            messages.map((message) => [message.tag, ringing.get(message.tag) ?? localNotifications.show(message)]),
        );
        // A withdrawal that overtook the showing would leave the phone ringing.
        for (const [tag, shown] of ringing) if (!next.has(tag)) shown.then(() => localNotifications.withdraw(tag));
        ringing = next;
    }

    const stop = observe(store, selectAlarms, ring);
    return () => {
        stop();
        ring([]);
    };
}
