import { createSelector } from '@reduxjs/toolkit';

import { armingOf, canBeArmed } from '../../functions/shared/arming.js';
import { homeIdOf } from '../../functions/shared/homes.js';
import { selectMay } from '../../services/memberships.js';
import { selectDevices } from '../devices/slice.js';
import { selectHomes } from '../homes/selectors.js';

export const selectDevicesIn = createSelector([selectDevices, (_state, home) => home.id], (devices, homeId) =>
    devices.filter((device) => homeIdOf(device) === homeId),
);

/** A home with nothing to arm is never shown modes, unless one is on or scheduled and so may need turning off. */
export function selectHasModes(state, home) {
    const { mode, schedule } = armingOf(home);
    return Boolean(home) && (mode !== 'off' || schedule.length > 0 || selectDevicesIn(state, home).some(canBeArmed));
}

/** A home whose entry delay is running, and whose mode this person may lower. */
export const selectHomeBeingEntered = (state) =>
    selectHomes(state).find((home) => armingOf(home).entryDueAt && selectMay(state, home, 'control'));
