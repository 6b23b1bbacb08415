import { clamp } from '../../../functions/shared/clamp.js';

const NEAR_DBM = -40;
const FAR_DBM = -95;
// One reading can be 10 dB out, which would shuffle the list under the thumb.
const SMOOTHING = 0.2;

const BANDS = [
    { aboveDbm: -60, words: 'Strong signal', icon: 'signal-cellular-3' },
    { aboveDbm: -78, words: 'Fair signal', icon: 'signal-cellular-2' },
    { aboveDbm: -Infinity, words: 'Weak signal', icon: 'signal-cellular-1' },
];

export const signalBand = (rssi) => BANDS.find(({ aboveDbm }) => rssi > aboveDbm);

/** 0 beside the phone and 1 at the edge of its range. */
export const remoteness = (rssi) => clamp((NEAR_DBM - rssi) / (NEAR_DBM - FAR_DBM), 0, 1);

/** The nearby locks, strongest first, after one more reading. */
export function withReading(locks, { name, rssi }) {
    const before = locks.find((lock) => lock.name === name)?.rssi ?? rssi;
    const others = locks.filter((lock) => lock.name !== name);
    return [...others, { name, rssi: before + SMOOTHING * (rssi - before) }].sort(
        (one, other) => other.rssi - one.rssi || one.name.localeCompare(other.name),
    );
}
