import { supports } from './devices.js';
import { SECOND_MS } from './time.js';

export const CUT_LIMIT_KMH = 20;
export const COMMAND_LIFE_MS = 30 * SECOND_MS;

export const isUnderway = (command) => command?.status === 'checking' || command?.status === 'sent';

/** Whether this is a restore that the tracker has not answered. It is offered until it has, however long that takes. */
export const awaitsRestore = (command) =>
    command?.action === 'restore' && (command.status === 'sent' || command.reason === 'noAnswer');

/** The tracker has confirmed that the engine is cut, and no restore has been sent since. */
export const isEngineCut = ({ vehicle: { engine } }) => engine.cut && !engine.inDoubt && !awaitsRestore(engine.command);

/** It was cut when last heard of, or a cut has gone unanswered. False for every other kind of device. */
export const mayEngineBeCut = ({ vehicle }) => Boolean(vehicle?.engine.cut || vehicle?.engine.inDoubt);

/**
 * Whether a tracker may be sent this command. One that has lost its engine control may still be sent a restore, so that
 * no engine is left cut.
 */
export const takesCommand = (device, action) =>
    supports(device, 'engineControl') ||
    (action === 'restore' && mayEngineBeCut(device) && Boolean(device.traccar?.host));

export const LIMITED_COMMANDS_WORDS =
    'Your tracking account is not allowed to control the engine. Tell your installer that it has “Limit commands” switched on.';

export function tooFastWords(speedKmh) {
    // Rounded up, so that a refused speed never reads as the limit itself.
    const shownKmh = Math.ceil(Math.round(speedKmh * 100) / 10) / 10;
    return (
        `The vehicle was moving at ${shownKmh} km/h. Cutting the engine above ${CUT_LIMIT_KMH} km/h could cause a ` +
        'crash. Try again when it slows down.'
    );
}
