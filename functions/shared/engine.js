import { supports } from './devices.js';
import { SECOND_MS } from './time.js';

export const CUT_LIMIT_KMH = 20;
export const COMMAND_LIFE_MS = 30 * SECOND_MS;

/** The tracker has confirmed that the engine is cut. False for every other kind of device. */
export const isEngineCut = (device) => device.vehicle?.engine.cut === true;

/** Also true when a cut went out and the tracker has not said what became of it. */
export const mayEngineBeCut = (device) => isEngineCut(device) || device.vehicle?.engine.inDoubt === true;

/** A tracker can lose its engine control, but never the way back from a cut. */
export const takesCommand = (device, action) =>
    supports(device, 'engineControl') ||
    (action === 'restore' && mayEngineBeCut(device) && Boolean(device.traccar?.host));

export const isUnderway = (command) => command?.status === 'checking' || command?.status === 'sent';

export function tooFastWords(speedKmh) {
    // Rounded up, so that a refused speed never reads as the limit itself.
    const shownKmh = Math.ceil(Math.round(speedKmh * 100) / 10) / 10;
    return (
        `Refused: the vehicle is moving at ${shownKmh} km/h. Cutting the engine above ${CUT_LIMIT_KMH} km/h could ` +
        'cause a crash. Try again when it slows down.'
    );
}
