import { accountFeature } from '../features/account/index.js';
import { armingFeature } from '../features/arming/index.js';
import { bridgesFeature } from '../features/bridges/index.js';
import { camerasFeature } from '../features/cameras/index.js';
import { contactsFeature } from '../features/contacts/index.js';
import { detectorsFeature } from '../features/detectors/index.js';
import { devicesFeature } from '../features/devices/index.js';
import { homesFeature } from '../features/homes/index.js';
import { incidentsFeature } from '../features/incidents/index.js';
import { locksFeature } from '../features/locks/index.js';
import { mediaFeature } from '../features/media/index.js';
import { notificationsFeature } from '../features/notifications/index.js';
import { phonesFeature } from '../features/phones/index.js';
import { protectionFeature } from '../features/protection/index.js';
import { sensorsFeature } from '../features/sensors/index.js';
import { sosFeature } from '../features/sos/index.js';
import { vehiclesFeature } from '../features/vehicles/index.js';
import { clockSlice } from '../services/clock.js';
import { connectionSlice } from '../services/connection.js';
import { sessionSlice } from '../services/session.js';
import { storageSlice } from '../services/storageHealth.js';

const SHARED_SLICES = [
    { slice: sessionSlice, version: 1, outlastsDistrust: true },
    { slice: clockSlice, version: 1, outlastsDistrust: true },
    { slice: connectionSlice, outlastsSignOut: true },
    { slice: storageSlice, outlastsSignOut: true },
];

/**
 * Each feature may give:
 * - `slices`: `{ slice, version, migrations }`. One with a version is kept on the phone under a key of its own.
 *   Each is emptied at sign-out and when the phone loses its trust. One that holds what began on this phone, and no
 *   copy of the account, sets `outlastsDistrust`. One that sets `outlastsSignOut` is never emptied. One that sets
 *   `byRecord` has each record of its `byId` stored apart.
 * - `whileSignedIn({ uid, store })`: starts its listeners or queues, and returns the function that stops them.
 *   They wait until the phone is trusted.
 * - `evenUntrusted({ uid, store })`: the same, for what must also run before the phone has given the safety PIN.
 * - `concerns(state, now)`: its entries for Home's protection list, or null while it cannot tell.
 */
export const features = [
    { slices: SHARED_SLICES },
    accountFeature,
    armingFeature,
    bridgesFeature,
    camerasFeature,
    contactsFeature,
    detectorsFeature,
    devicesFeature,
    homesFeature,
    incidentsFeature,
    locksFeature,
    mediaFeature,
    notificationsFeature,
    phonesFeature,
    protectionFeature,
    sensorsFeature,
    sosFeature,
    vehiclesFeature,
];
