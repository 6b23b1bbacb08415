import { limit, orderBy, where } from 'firebase/firestore';

import { selectAlarms, selectHasSeen } from './selectors.js';
import { homeIdOf } from '../../functions/shared/homes.js';
import { INCIDENT_KINDS, outcomeOf } from '../../functions/shared/incidents.js';
import { userPath } from '../../functions/shared/paths.js';
import { lagosMoment } from '../../functions/shared/time.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';
import { followMemberships } from '../../services/memberships.js';
import { platform } from '../../services/platform.js';
import { callInBackground } from '../../services/server.js';
import { selectDevice } from '../devices/slice.js';
import { reportSightings } from './services/reportSightings.js';
import { ringForAlarms } from './services/ringForAlarms.js';
import {
    ALARM_MIGRATIONS,
    alarmsSlice,
    incidentsReceived,
    incidentsSlice,
    KEPT_INCIDENTS,
    selectIncidents,
    selectIncidentsUpdatedAt,
} from './slice.js';
import { alarmTitle, alertTimes, incidentRoute, sourceName } from './utils/alarms.js';

const alarmConcern = (alarm, now) => ({
    type: 'emergency',
    key: alarm.incidentId,
    icon: 'alarm-light-outline',
    title: `${sourceName(alarm)}: ${alarmTitle(alarm)}`,
    brief: 'Not safe right now',
    detail: `${alertTimes(alarm, now)}. ${Object.values(INCIDENT_KINDS[alarm.kind].steps)[0]}`,
    remedy: 'See what to do',
    route: '/alarm',
});

function earlierAlarmConcern(incident, now) {
    const source = sourceName({ name: incident.device.name, homeName: incident.home?.name });
    const startedAt = lagosMoment(incident.startedAt, now);
    return {
        type: 'earlierAlarm',
        key: incident.id,
        icon: 'history',
        title: `${source}: ${alarmTitle(incident)} at ${startedAt}`,
        // In the past tense, so that nobody takes it for the banner of an alarm that is still on.
        brief: `${source} went off at ${startedAt}. Check the place`,
        detail: outcomeOf(incident, now),
        remedy: 'See what happened',
        route: incidentRoute(incident.id),
    };
}

/** An incident is a concern while it is open, and after that until this person has seen it. */
function incidentConcerns(state, now) {
    const alarms = selectAlarms(state);
    if (alarms.length === 0 && !selectIncidentsUpdatedAt(state)) return null;
    const earlier = selectIncidents(state)
        .filter(({ id }) => !alarms.some(({ incidentId }) => incidentId === id))
        .filter((incident) => incident.status !== 'ended' || !selectHasSeen(state, incident));

    function inItsHome({ deviceId, homeId }, concern) {
        const device = selectDevice(state, deviceId);
        return { ...concern, homeId: device ? homeIdOf(device) : homeId, namesItsHome: true };
    }
    return [
        ...alarms.map((one) => inItsHome(one, alarmConcern(one, now))),
        ...earlier.map((one) => inItsHome(one, earlierAlarmConcern(one, now))),
    ];
}

// An open incident has the latest expiry there is, so no number of ended ones can push it off this list.
const OPEN_FIRST = [orderBy('expiresAt', 'desc'), limit(KEPT_INCIDENTS)];

const watchOwnIncidents = ({ uid, store }) =>
    watchList(userPath(uid, 'incidents'), OPEN_FIRST, (list) =>
        store.dispatch(incidentsReceived({ list, at: timeNow(), ownerId: uid })),
    );

const watchSharedIncidents = ({ uid, store }) =>
    followMemberships(store, ({ homeId, ownerId }) =>
        watchList(
            userPath(ownerId, 'incidents'),
            [where('homeId', '==', homeId), where('readerIds', 'array-contains', uid), ...OPEN_FIRST],
            (list) => store.dispatch(incidentsReceived({ list, at: timeNow(), ownerId, homeId })),
        ),
    );

export const incidentsFeature = {
    slices: [
        { slice: incidentsSlice, version: 1 },
        { slice: alarmsSlice, version: 2, migrations: ALARM_MIGRATIONS },
    ],
    whileSignedIn: [
        watchOwnIncidents,
        watchSharedIncidents,
        ({ store }) => ringForAlarms(store, platform.localNotifications),
        ({ store }) => reportSightings(store, (sighting) => callInBackground('incidents.markSeen', sighting)),
    ],
    concerns: incidentConcerns,
};
