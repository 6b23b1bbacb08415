import { armingOf, canBeArmed } from '../../functions/shared/arming.js';
import { selectMay } from '../../services/memberships.js';
import { selectDevicesIn, selectHomes } from '../homes/selectors.js';

/** A home with nothing to arm is never shown modes, unless one is on or scheduled and so may need turning off. */
export function selectHasModes(state, home) {
    const { mode, schedule } = armingOf(home);
    return Boolean(home) && (mode !== 'off' || schedule.length > 0 || selectDevicesIn(state, home.id).some(canBeArmed));
}

/** A home whose entry delay is running, and whose mode this person may lower. */
export const selectHomeBeingEntered = (state) =>
    selectHomes(state).find((home) => armingOf(home).entryDueAt && selectMay(state, home, 'control'));
