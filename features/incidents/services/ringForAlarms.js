import { alarmNotice } from '../../../functions/shared/incidents.js';
import { pushMessageOf } from '../../../functions/shared/notices.js';
import { timeNow } from '../../../services/clock.js';
import { observe } from '../../../services/observe.js';
import { selectAlarms } from '../selectors.js';

/**
 * Rings once for each ring of the server's ladder, whether the push or the listener tells of it first, and stops when
 * the alarm is seen or over. An alarm that returns without a new ring stays silent here too.
 */
export function ringForAlarms(store, localNotifications) {
    const lastRings = new Map();
    const showing = new Map();

    function ring(alarms) {
        const unseen = alarms.filter((alarm) => !alarm.seen);
        for (const alarm of unseen) {
            if (alarm.ring <= lastRings.get(alarm.incidentId)) continue;
            lastRings.set(alarm.incidentId, alarm.ring);
            showing.set(alarm.incidentId, localNotifications.show(pushMessageOf(alarmNotice(alarm, timeNow()))));
        }
        for (const [tag, shown] of showing) {
            if (unseen.some(({ incidentId }) => incidentId === tag)) continue;
            showing.delete(tag);
            // A withdrawal that overtook the showing would leave the phone ringing.
            shown.then(() => localNotifications.withdraw(tag));
        }
    }

    const stop = observe(store, selectAlarms, ring);
    return () => {
        stop();
        ring([]);
    };
}
