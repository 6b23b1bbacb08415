import { alarmNotice } from '../../../functions/shared/incidents.js';
import { pushMessageOf } from '../../../functions/shared/notices.js';
import { timeNow } from '../../../services/clock.js';
import { selectSilencedBySos } from '../../../services/discreetSos.js';
import { observe } from '../../../services/observe.js';
import { selectAlarms } from '../selectors.js';

/**
 * Rings once for each ring of the server's ladder, whether the push or the listener tells of it first, and stops when
 * the alarm is seen or over, or an SOS silences it. An alarm that returns without a new ring stays silent here too.
 */
export function ringForAlarms(store, localNotifications) {
    const lastRings = new Map();
    const showing = new Map();

    function show(alarm) {
        const silent = selectSilencedBySos(store.getState(), alarm.kind);
        const shown = localNotifications.show({ ...pushMessageOf(alarmNotice(alarm, timeNow())), silent });
        showing.set(alarm.incidentId, { shown, silent });
    }

    function ring(alarms) {
        const unseen = alarms.filter((alarm) => !alarm.seen);
        for (const alarm of unseen) {
            if (alarm.ring <= lastRings.get(alarm.incidentId)) continue;
            lastRings.set(alarm.incidentId, alarm.ring);
            show(alarm);
        }
        for (const [tag, { shown, silent }] of showing) {
            const alarm = unseen.find(({ incidentId }) => incidentId === tag);
            if (alarm && (silent || !selectSilencedBySos(store.getState(), alarm.kind))) continue;
            showing.delete(tag);
            // A withdrawal that overtook the showing would leave the phone ringing.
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
