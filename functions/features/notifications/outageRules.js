/**
 * Devices that fall silent together are one outage. An outage is `{ id, at, cutAt, devices, told }`: when it was
 * noticed, the latest that the cut can have begun, each device's `{ id, name, lastSeenAt, backAt }`, and who has been
 * told on which channel. A bridge also has the `lostCount` of the devices behind it. One of those is listed, with its
 * `lostWithBridgeAt`, only if somebody is shown it and not the bridge.
 */
import { silentAt } from '../../records/devices.js';
import { offlineSince } from '../../shared/bridges.js';
import { latestCutStart } from '../../shared/outages.js';
import { MINUTE_MS } from '../../shared/time.js';

const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** True while a device that has not been heard since the cut will soon be found silent too. */
export function expectsMore(devices, silent, now) {
    const [cutAt, giveUpAt] = [latestCutStart(silent), Math.min(...silent.map(silentAt)) + LONGEST_WAIT_MS];
    const isSuspect = (device) => device.online && device.lastSeenAt <= cutAt && silentAt(device) <= giveUpAt;
    return silent.length > 0 && now < giveUpAt && devices.some(isSuspect);
}

/** A device that has been heard again is back, even if it has since fallen silent once more. A removed one is left out. */
export function noteReturns(outage, devices) {
    const listed = outage.devices.flatMap((entry) => {
        if (entry.backAt) return entry;
        const device = devices.find(({ id }) => id === entry.id);
        if (!device) return [];
        const isBack = device.online || device.lastSeenAt > entry.lastSeenAt;
        return { ...entry, name: device.name, backAt: isBack ? (device.notices.backAt ?? device.lastSeenAt) : null };
    });
    return { ...outage, devices: listed };
}

export const isOver = (outage) => outage.devices.every(({ backAt }) => backAt);

const entryOf = ({ id, name, lastSeenAt, bridge, lostWithBridgeAt }) => ({
    ...{ id, name, lastSeenAt, backAt: null },
    ...(bridge && { lostCount: bridge.lostCount }),
    ...(lostWithBridgeAt && { lostWithBridgeAt }),
});

/** A device with a slow heartbeat joins the outage that took it. The rest of `silent` begin a new one, called `id`. */
export function addSilent(outages, silent, { id, at }) {
    let rest = silent;
    const joined = outages.map((outage) => {
        const taken = isOver(outage) ? [] : rest.filter(({ lastSeenAt }) => lastSeenAt <= outage.cutAt);
        rest = rest.filter((device) => !taken.includes(device));
        return { ...outage, devices: [...outage.devices, ...taken.map(entryOf)] };
    });
    if (rest.length === 0) return joined;
    return [...joined, { id, at, cutAt: latestCutStart(rest), devices: rest.map(entryOf), told: [] }];
}

export const startOf = (entries) => Math.min(...entries.map(offlineSince));
