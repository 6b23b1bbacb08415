import { selectLive } from '../../../services/connection.js';
import { logFailure } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { callInBackground } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { selectOwnDevices } from '../../devices/slice.js';

/** Null when the homes are current. Otherwise it differs for each new name, so that each one is sent. */
function selectWhatIsStale(state) {
    const profile = selectProfile(state);
    if (!profile || !selectLive(state)) return null;
    const hasOldName = state.homes.own.some(({ people }) => people[0].name !== profile.displayName);
    const hasOldNeighbour = selectOwnDevices(state).some(({ detector }) => detector?.neighbourId);
    return hasOldName || hasOldNeighbour ? profile.displayName : null;
}

/**
 * Has the server copy into this person's homes a name that they have changed, and the neighbour whom a detector had in
 * format 1. If that fails, it is asked again when the connection returns.
 */
export const keepHomesCurrent = ({ store }) =>
    observe(store, selectWhatIsStale, (stale) => {
        if (stale !== null) callInBackground('homes.adopt', {}).catch(logFailure('bringing homes up to date'));
    });
