/** What the server and Home must agree on about a power cut. */
import { offlineSince } from './bridges.js';
import { DEVICE_KINDS } from './devices.js';
import { homeIdOf } from './homes.js';
import { SECOND_MS } from './time.js';

const SAME_CUT_MS = 15 * SECOND_MS;

/** A power cut takes the devices of a home and leaves those in its vehicles, so each area has its own outages. */
export const areaOf = ({ kind }) => (DEVICE_KINDS[kind].group === 'vehicles' ? 'vehicles' : 'home');

/** Names one area of one home. It is also the tag of that area's outage pushes, so each replaces the last. */
export const outageTag = (device) => `outage-${areaOf(device)}-${homeIdOf(device)}`;

/** The devices that can share an outage, by their tag. */
export function byOutageTag(devices) {
    const groups = {};
    for (const device of devices) (groups[outageTag(device)] ??= []).push(device);
    return groups;
}

/**
 * The latest time at which the cut that silenced these devices can have begun. It came before the first heartbeat that
 * any of them missed, so a device that was heard after this outlived it.
 */
export function latestCutStart(devices) {
    const missedAt = devices.map((device) => offlineSince(device) + device.heartbeatSec * SECOND_MS);
    return Math.min(...missedAt) + SAME_CUT_MS;
}
