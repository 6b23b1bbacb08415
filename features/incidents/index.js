import { limit, orderBy, where } from 'firebase/firestore';

import { reportSightings } from './services/reportSightings.js';
import { ringForAlarms } from './services/ringForAlarms.js';
import { ALARM_MIGRATIONS, alarmsSlice, incidentsReceived, incidentsSlice, KEPT_INCIDENTS } from './slice.js';
import { incidentConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';
import { followMemberships } from '../../services/memberships.js';
import { platform } from '../../services/platform.js';
import { callInBackground } from '../../services/server.js';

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
