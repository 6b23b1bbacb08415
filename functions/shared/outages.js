/** What the server and Home must agree on about a power cut. */
import { DEVICE_KINDS } from './devices.js';
import { SECOND_MS } from './time.js';

const SAME_CUT_MS = 15 * SECOND_MS;

/** A power cut takes the devices of the home and leaves those in a vehicle, so each area has its own outages. */
export const OUTAGE_AREAS = ['home', 'vehicles'];

export const areaOf = ({ kind }) => (DEVICE_KINDS[kind].group === 'vehicles' ? 'vehicles' : 'home');

/** Every outage push of an area has this tag, so each replaces the last. */
export const outageTag = (area) => `outage-${area}`;

/**
 * The latest time at which the cut that silenced these devices can have begun. It came before the first heartbeat that
 * any of them missed, so a device that was heard after this outlived it.
 */
export function cutBy(devices) {
    const missedAt = devices.map(({ lastSeenAt, heartbeatSec }) => lastSeenAt + heartbeatSec * SECOND_MS);
    return Math.min(...missedAt) + SAME_CUT_MS;
}
