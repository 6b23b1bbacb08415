/**
 * Whoever takes a vehicle may have taken the phone too. Moving its tracker to another home, cutting the tracker off or
 * hiding it from the family would each do the work of disarming it, so they take the safety PIN as disarming does.
 */
import { devicesIn } from './records.js';
import { maySee, roleIn } from '../../shared/homes.js';
import { checkPromptedPin } from '../safetyPin/checks.js';

const isArmedOrStolen = ({ vehicle }) => Boolean(vehicle?.arming?.armedAt || vehicle?.theft);

/** An action names either a member or a device, and a tracker goes wherever its dash cam does. */
const isAffected = (tracker, { memberId, deviceId }, home) =>
    memberId ? maySee(roleIn(home, memberId), tracker) : [tracker.id, tracker.dashCamId].includes(deviceId);

/** Adds that to an action's `access`, beside any other reason that it has to ask for the PIN. */
export const withPinForArmedVehicle = (access) => ({
    ...access,
    async checkPin(tx, input, caller, pin) {
        const devices = caller.vault.safetyPinHash ? await devicesIn(tx, caller.home) : [];
        return devices.some((device) => isArmedOrStolen(device) && isAffected(device, input, caller.home))
            ? checkPromptedPin(tx, caller, pin, 'pinForVehicle')
            : access.checkPin?.(tx, input, caller, pin);
    },
});
