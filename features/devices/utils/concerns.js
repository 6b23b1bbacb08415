import { deviceRoute } from './describe.js';
import { offlineSince } from '../../../functions/shared/bridges.js';
import { DEVICE_KINDS, isBatteryLow, isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeIdOf } from '../../../functions/shared/homes.js';
import { areaOf, byOutageTag, latestCutStart } from '../../../functions/shared/outages.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { selectMay } from '../../../services/memberships.js';
import { selectDevicesIn, selectHome } from '../../homes/selectors.js';
import { KIND_LOOKS } from '../constants.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';

/**
 * A device's entries for the protection list. `found` maps a name for each check to its concern, if it has one.
 * A concern's `words` follow the device's name to make a sentence. Once the device is on another account, nothing else
 * about it is listed.
 */
export function concernsAbout(device, found) {
    return Object.entries(found)
        .filter(([check, concern]) => concern && (check === 'claimedElsewhere' || !isClaimedElsewhere(device)))
        .map(([check, { words, ...concern }]) => ({
            key: `${device.id}:${check}`,
            homeId: homeIdOf(device),
            icon: KIND_LOOKS[device.kind].icon,
            title: `${device.name} ${words}`,
            remedy: `Go to this ${DEVICE_KINDS[device.kind].label.toLowerCase()}`,
            route: deviceRoute(device),
            ...concern,
        }));
}

/** A feature's check, made of `check(device, now)` for each device that it `covers`. */
export const checkEach = (covers, check) => (state, now) =>
    selectDevices(state)
        .filter(covers)
        .flatMap((device) => check(device, now));

const hasHeartbeat = (device) => device.heartbeatSec !== null;

export const silenceWords = (device, now) =>
    device.lastSeenAt ? `has been offline since ${lagosMoment(offlineSince(device), now)}` : 'has not reported yet';

export const silenceOf = (device, now, detail) =>
    hasHeartbeat(device) && !device.online && { type: 'silent', words: silenceWords(device, now), detail };

const checkDevice = (device) =>
    concernsAbout(device, {
        claimedElsewhere: isClaimedElsewhere(device) && {
            type: 'unmonitored',
            icon: 'account-alert-outline',
            words: 'is now on another account',
            detail: 'Somebody reset it and added it to their own account, so it no longer reports to you.',
        },
        battery: isBatteryLow(device) && {
            type: 'upkeep',
            icon: 'battery-alert-variant-outline',
            words: `has ${device.batteryPct}% of its battery left`,
            detail: 'Charge or replace the battery before the next power cut.',
        },
        heartbeat: !hasHeartbeat(device) &&
            !device.recorder && {
                type: 'unverifiable',
                words: 'must be tested by hand',
                detail: 'It sends no sign of life, so Maigadi cannot tell when it fails. Test it every week.',
            },
    });

export const isSilent = (device) => hasHeartbeat(device) && !device.online && Boolean(device.lastSeenAt);

/** Groups the silent devices of one home by the cut that took them. */
function cutsAmong(devices) {
    const silent = devices.filter(
        (device) => areaOf(device) === 'home' && isSilent(device) && device.detector?.status !== 'alarm',
    );
    const cuts = [];
    for (const device of silent.sort((one, other) => offlineSince(one) - offlineSince(other))) {
        if (cuts.length > 0 && offlineSince(device) <= latestCutStart(cuts.at(-1))) cuts.at(-1).push(device);
        else cuts.push([device]);
    }
    return cuts;
}

// Staff are not told of power cuts, so they have no choice to make about them.
const remedyForCut = (state, [device]) =>
    selectMay(state, device, 'history')
        ? { remedy: 'Choose which power cuts you are told of', route: '/notifications' }
        : { remedy: `Go to ${device.name}`, route: deviceRoute(device) };

function powerCutConcern(state, devices, now) {
    const since = lagosMoment(offlineSince(devices[0]), now);
    const hasDetector = devices.some(({ detector }) => detector);
    const homeId = homeIdOf(devices[0]);
    const home = selectHome(state, homeId);
    const isWholeHome = !selectDevicesIn(state, homeId).some((device) => device.online && areaOf(device) === 'home');
    const subject = isWholeHome ? `${home?.name || 'Your home'} has` : `${devices.length} devices have`;
    const risk = hasDetector ? 'An alarm there will not reach your phone.' : 'No alert can come from them.';
    return {
        type: hasDetector ? 'unmonitored' : 'silent',
        key: `${devices[0].id}:powerCut`,
        homeId,
        replaces: devices.map(({ id }) => `${id}:silence`),
        icon: 'power-plug-off-outline',
        title: `${subject} been offline since ${since}. The power may be out`,
        namesItsHome: isWholeHome && Boolean(home?.name),
        detail: `${listInWords(devices.map(({ name }) => name))} are not reporting. ${risk}`,
        ...remedyForCut(state, devices),
    };
}

/** What can be wrong with a device of any kind, and with several at once. */
export function deviceConcerns(state, now) {
    if (!selectDevicesUpdatedAt(state)) return null;
    const cuts = Object.values(byOutageTag(selectDevices(state)))
        .flatMap(cutsAmong)
        .filter((devices) => devices.length > 1);
    return [
        ...cuts.map((devices) => powerCutConcern(state, devices, now)),
        ...selectDevices(state).flatMap(checkDevice),
    ];
}
