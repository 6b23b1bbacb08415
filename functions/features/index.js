import { account } from './account/index.js';
import { arming } from './arming/index.js';
import { bridges } from './bridges/index.js';
import { cameras } from './cameras/index.js';
import { contacts } from './contacts/index.js';
import { deployment } from './deployment/index.js';
import { detectors } from './detectors/index.js';
import { devices } from './devices/index.js';
import { format1Messages } from './format1Messages.js';
import { hardware } from './hardware/index.js';
import { homes } from './homes/index.js';
import { incidents } from './incidents/index.js';
import { locks } from './locks/index.js';
import { notifications } from './notifications/index.js';
import { phones } from './phones/index.js';
import { safetyPin } from './safetyPin/index.js';
import { sensors } from './sensors/index.js';
import { sos } from './sos/index.js';
import { vehicles } from './vehicles/index.js';

/**
 * Each feature may give:
 * - `actions` and `sosActions`, by name, for the two callables (see `services/guard.js`). Each also needs a line
 *   in `homes/actionAccess.js`, which that feature gives as `access`;
 * - `tasks`, by name, for `tx.schedule`, `timetableTasks` for those that many households set for one minute, and
 *   `upkeepTasks` for those that may wait their turn (see `services/queues.js`);
 * - `neverSetAside`, the names of tasks that are retried however often they throw (see `services/jobs.js`);
 * - `messages`, the types of message, by name, for `tx.send` (see `services/outbox.js`);
 * - `deviceRoutes` for the `device` function (see `services/http.js`);
 * - `deviceFamily`, its part in a device's life, or a list of them (see `records/deviceFamilies.js`);
 * - `expiring`, the collections whose documents the sweep deletes at their `expiresAt`.
 */
export const features = [
    account,
    arming,
    bridges,
    cameras,
    contacts,
    deployment,
    detectors,
    devices,
    format1Messages,
    hardware,
    homes,
    incidents,
    locks,
    notifications,
    phones,
    safetyPin,
    sensors,
    sos,
    vehicles,
];
