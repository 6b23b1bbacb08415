/**
 * A device family is one feature's part in the life of some kinds of device; a video lock belongs to two. It keeps its
 * state in fields of its own in the device's document. All but `kinds` is optional:
 *
 * - `kinds`
 * - `stateFields`, `reportFields`: zod shapes that it adds to a report's `state` and to the report itself
 * - `reads({ ownerId, id }, report)`: paths to fetch in one trip with the device; with no report, those that `desired` needs
 * - `peeks({ ownerId }, report)`: the same, for paths that it may not need, and that the commit therefore does not check
 * - `isAlarm(report)`, `reportBurst`: what the limit on its reports must let through (see `devices/pace.js`)
 * - `unshownAlarm(device, report)`: `{ mayBeRepeat }` if the report tells of an alarm that the device is not showing.
 *   Counters that have fallen back are then followed sooner (see `devices/order.js`)
 * - `onClaim(tx, device)`
 * - `onReport(tx, device, report)`: `report.fresh` is false for a repeat, for one overtaken by a newer report, and
 *   for one that lacks a required field of its state. `unheardSince` is when the device was last heard, and
 *   `wasInTouch` whether it has stayed online since then without restarting
 * - `afterReport(tx, device, stored, report)`: it may put back the document as it was `stored`, to spare listeners a
 *   report with no news. It must then keep what the report changed, and give that from `latestContact(tx, device)`
 * - `keepsContactIn`: the `{ collection, pathOf(device) }` of the document that such a report does write, which must
 *   have a `deviceId`, and which `latestContact` must read
 * - `desired(tx, device)`: the `{ item, rev, value }` list that the device has yet to acknowledge
 * - `onVehicleChange(tx, device, vehicle)`: a tracker's rules have run, so an engine command may be ready to carry
 * - `onPlaced(tx, device, homeId)`: it was paired for that home, which after a reset may not be the one that it was in
 * - `onSilence(tx, device)`: it has missed its heartbeats
 * - `onCutOff(tx, device)`: its owner has given it a new secret address, so it is offline and `onSilence` will not follow
 * - `onAccessLost(tx, device)`: a member who could see it no longer may, so it must stop trusting what they were given
 * - `onAlertDismissed(tx, device)`, `onChecked(tx, device)`: somebody dismissed, or ended, an incident that it raised
 * - `onEvent(tx, device, event)`: one of its events has been emitted
 * - `onModeChange(tx, device, { mode, previous, cause })`: its home's mode has changed
 * - `onHomeChange(tx, device)`: it has been moved to another home
 * - `onSensed(tx, device, sensed)`: its report has new triggers, each a `{ type, from, to }`
 * - `onKeysAccepted`, `onWrongEntries`: a lock has logged these (see `arming/keys.js`)
 * - `onReset(tx, device)`: its owner has added it again after a factory reset, so it holds nothing that it was sent
 * - `refuseRemoval(tx, device)`: throws if it may not be removed now. Deleting the account, which takes the PIN, skips this
 * - `removalRisks(tx, device)`: names what might go on working if it were removed now. It changes nothing
 * - `onRemove(tx, device)`: it is being removed; whatever lies under its document and its vault is purged for it
 */
import { devicePath } from '../shared/paths.js';

export const familiesOf = (server, kind) => server.deviceFamilies.filter((family) => family.kinds.includes(kind));

export const isAlarm = (server, kind, report) => familiesOf(server, kind).some((family) => family.isAlarm?.(report));

/** Calls `hook` on each family in turn, so that each sees what the one before it changed. */
export async function callFamilies(tx, device, hook, ...rest) {
    const results = [];
    for (const family of familiesOf(tx.server, device.kind)) {
        if (family[hook]) results.push(await family[hook](tx, tx.current(devicePath(device)), ...rest));
    }
    return results;
}

/** The device with its true `lastSeenAt` and `lastReport`. Those in a tracker's document may be minutes old. */
export async function withLatestContact(tx, device) {
    return Object.assign({}, device, ...(await callFamilies(tx, device, 'latestContact')));
}

/** The document that every report of this device writes. `withLatestContact` must have read it. */
export function contactPath(tx, device) {
    const paths = familiesOf(tx.server, device.kind).flatMap((family) => family.keepsContactIn?.pathOf(device) ?? []);
    // A format 1 device has no other document until its first change.
    return paths.find((path) => tx.current(path)) ?? devicePath(device);
}
