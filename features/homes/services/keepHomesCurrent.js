import { selectLive } from '../../../services/connection.js';
import { logFailure } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { callInBackground } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { selectOwnDevices } from '../../devices/slice.js';

/**
 * Null when the homes are current. Otherwise it is the person's name, so that `observe` fires again if the name changes
 * once more.
 */
function selectWhatIsStale(state) {
    const profile = selectProfile(state);
    if (!profile || !selectLive(state)) return null;
    const hasOldName = state.homes.own.some(({ people }) => people[0].name !== profile.displayName);
    const hasOldNeighbour = selectOwnDevices(state).some(({ detector }) => detector?.neighbourId);
    return hasOldName || hasOldNeighbour ? profile.displayName : null;
}

/**
 * Asks the server to update this person's homes when they have changed their name, or when a detector still holds its
 * own neighbour, as it did in format 1. If that fails, it is asked again when the connection returns.
 */
export const keepHomesCurrent = ({ store }) =>
    observe(store, selectWhatIsStale, (stale) => {
        if (stale !== null) callInBackground('homes.adopt', {}).catch(logFailure('bringing homes up to date'));
    });
