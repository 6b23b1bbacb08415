import { createCipheriv, createDecipheriv, createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

import { settings } from './settings.js';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;

export const newId = () => randomUUID().replaceAll('-', '');

/** Codes and PINs are too short for a plain hash. `purpose` keeps one kind of hash from standing in for another. */
export function keyedHash(purpose, ...parts) {
    return createHmac('sha256', settings().MAIGADI_KEY)
        .update(JSON.stringify([purpose, ...parts]))
        .digest('hex');
}

export const sameHash = (one, other) => timingSafeEqual(Buffer.from(one), Buffer.from(other));

const keyFor = (purpose, deviceId) => Buffer.from(keyedHash(purpose, deviceId), 'hex');

/** Encrypts a secret that must be stored until a device has taken it. */
export function seal(purpose, deviceId, text) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, keyFor(purpose, deviceId), nonce);
    const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
    return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function unseal(purpose, deviceId, text) {
    const [nonce, sealed, tag] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
    const decipher = createDecipheriv(CIPHER, keyFor(purpose, deviceId), nonce).setAuthTag(tag);
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}
