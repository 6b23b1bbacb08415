import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { keyedHash } from '../../services/secrets.js';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;

const keyFor = (deviceId) => Buffer.from(keyedHash('guestPinKey', deviceId), 'hex');

/** Differs from lock to lock, so that one PIN on two locks does not show. */
export const hashGuestPin = (deviceId, digits) => keyedHash('guestPin', deviceId, digits);

export function sealPin(deviceId, digits) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, keyFor(deviceId), nonce);
    const sealed = Buffer.concat([cipher.update(digits), cipher.final()]);
    return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function unsealPin({ deviceId, sealedPin }) {
    const [nonce, sealed, tag] = sealedPin.split('.').map((part) => Buffer.from(part, 'base64url'));
    const decipher = createDecipheriv(CIPHER, keyFor(deviceId), nonce).setAuthTag(tag);
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}
