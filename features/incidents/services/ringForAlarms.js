import { alarmNotice } from '../../../functions/shared/incidents.js';
import { pushMessageOf } from '../../../functions/shared/notices.js';
import { timeNow } from '../../../services/clock.js';
import { selectSilencedBySos } from '../../../services/discreetSos.js';
import { observe } from '../../../services/observe.js';
import { selectAlarms } from '../selectors.js';

/**
 * Rings this phone once each time that the server rings for an alarm, whether the push or the listener tells of it
 * first, and stops when the alarm is seen or over. If an alarm returns and the server does not ring again, neither does
 * the phone. An alarm that an SOS has silenced rings when that SOS ends.
 */
export function ringForAlarms(store, localNotifications) {
    const lastRings = new Map();
    const showing = new Map();

    function ring(alarms) {
        const unseen = alarms.filter((alarm) => !alarm.seen);
        for (const alarm of unseen) {
            const silent = selectSilencedBySos(store.getState(), alarm.kind);
            const wasSilent = showing.get(alarm.incidentId)?.silent ?? silent;
            if (alarm.ring <= lastRings.get(alarm.incidentId) && silent === wasSilent) continue;
            lastRings.set(alarm.incidentId, alarm.ring);
            const shown = localNotifications.show({ ...pushMessageOf(alarmNotice(alarm, timeNow())), silent });
            showing.set(alarm.incidentId, { shown, silent });
        }
        for (const [tag, { shown }] of showing) {
            if (unseen.some(({ incidentId }) => incidentId === tag)) continue;
            showing.delete(tag);
            // This waits until the notification is showing, because withdrawing it sooner would leave the phone
            // ringing.
            shown.then(() => localNotifications.withdraw(tag));
        }
    }

    const update = () => ring(selectAlarms(store.getState()));
    const stops = [selectAlarms, selectSilencedBySos].map((select) => observe(store, select, update));
    return () => {
        stops.forEach((stop) => stop());
        ring([]);
    };
}
