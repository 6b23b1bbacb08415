/**
 * A role turns what a link says of a device into one kind of Maigadi device. It has that `kind`, may give the `traits`
 * that the server needs when the device is added, and can `create` an object for a `BridgedDevice`, with any of these:
 *
 * - `state()`: its part of a report's `state`, or null until the device has said enough
 * - `report()`, `delivered(report)`, `hasNews()`: its other fields of a report, forgetting them, and whether any wait
 * - `hasUntoldAlarm()`: it must report even if the device can no longer be reached
 * - `obey(desired)`: gives `{ ok, reason }`, or nothing for an item that it does not know. A throw is tried again
 * - `onHeard(readingBefore, when, news)`, `onSensed(type, when, details)`, and `review()`, which is called every second
 * - `follow(entry)`: the server has described the device, as an entry of the `home`'s `devices`
 * - `stop()`: the bridge is stopping
 * - `retire()`: the owner has removed it. A throw is tried again
 */
import { cameraRole } from './Camera.js';
import { lockRole } from './Lock.js';
import { contactRole, detectorRole, motionRole, sirenRole } from './sensors.js';

export const ROLES = {
    lock: lockRole,
    smoke: detectorRole('smokeDetector', 'smoke'),
    gas: detectorRole('gasDetector', 'gas'),
    carbonMonoxide: detectorRole('coDetector', 'carbonMonoxide'),
    contact: contactRole,
    motion: motionRole,
    siren: sirenRole,
    camera: cameraRole,
};
