import { lagosMoment } from '../../../functions/shared/time.js';
import { connectionStatus, whatToCheck } from '../../devices/utils/describe.js';

const BOLTS = {
    locked: { tone: 'safe', words: 'Locked', icon: 'lock-outline' },
    unlocked: { tone: 'caution', words: 'Unlocked', icon: 'lock-open-variant-outline' },
    jammed: { tone: 'caution', words: 'Jammed', icon: 'lock-alert-outline' },
};

export const JAM_ADVICE = 'The door may not be locked. Free the bolt by hand.';

export function silenceAdvice(device) {
    const check = device.via ? whatToCheck(device) : 'Check its batteries and the Wi-Fi router.';
    return `Until it reconnects, Maigadi cannot tell who comes in. ${check}`;
}

/**
 * An offline lock shows as "was locked" and never as "Locked", since the door may have been opened after its last
 * report.
 */
export function lockStatus(device, now) {
    const bolt = BOLTS[device.lock.bolt];
    if (!bolt) return { ...connectionStatus(device, now), headline: 'Status unknown' };
    if (device.online) return { tone: bolt.tone, words: bolt.words };
    const words = `Offline, was ${device.lock.bolt} at ${lagosMoment(device.lastSeenAt, now)}`;
    return { tone: 'caution', words, headline: `Was ${device.lock.bolt}` };
}

export const boltIcon = (device) => (device.online ? BOLTS[device.lock.bolt].icon : 'lock-question');

/** The guests whose PIN should have stopped working, but may not have, since the lock has not confirmed it. */
export const guestsInDoubt = ({ lock }, now) =>
    lock.doubts.filter(({ validTo }) => validTo > now).map(({ name }) => name);
