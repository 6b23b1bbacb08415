import { EVENT_TYPES } from '../../../functions/shared/events/index.js';
import { selectMemberships } from '../../../services/memberships.js';
import { selectDevice } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { selectAlarms } from '../../incidents/selectors.js';
import { alarmOfPush, incidentRoute } from '../../incidents/utils/alarms.js';

/** A push or an entry from format 1 has no type. */
function format1Route({ about, level }) {
    if (about === 'phones') return '/phones';
    return level === 'checkIn' ? '/check-in' : null;
}

function selectRoute(state, notice, incidentId) {
    // An incident that the phone does not keep is fetched from its owner's account, so another's home is named.
    const joinedHome = selectMemberships(state)[notice.homeId] ? `?home=${notice.homeId}` : '';
    if (incidentId) return incidentRoute(encodeURIComponent(incidentId)) + joinedHome;
    const device = selectDevice(state, notice.deviceId);
    const route = EVENT_TYPES[notice.type]?.route;
    if (typeof route === 'function') return route({ ...notice, ...notice.data });
    return route ?? (device ? deviceRoute(device) : format1Route(notice));
}

/** The screen that an entry of Activity is about, or null. */
export const selectEntryRoute = (state, entry) => selectRoute(state, entry, entry.data?.incidentId);

/** The screen that a tap on a push with this `data` opens. */
export function selectPushRoute(state, data) {
    const tappedId = data.incidentId ?? alarmOfPush(data)?.incidentId;
    if (selectAlarms(state).some(({ incidentId }) => incidentId === tappedId)) return '/alarm';
    return selectRoute(state, data, data.incidentId) ?? '/activity';
}
