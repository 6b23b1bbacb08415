import { keyedHash, seal, unseal } from '../../services/secrets.js';

/** Differs from lock to lock, so that one PIN on two locks does not show. */
export const hashGuestPin = (deviceId, digits) => keyedHash('guestPin', deviceId, digits);

export const sealPin = (deviceId, digits) => seal('guestPinKey', deviceId, digits);

export const unsealPin = ({ deviceId, sealedPin }) => unseal('guestPinKey', deviceId, sealedPin);
