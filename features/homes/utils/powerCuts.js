import { offlineSince } from '../../../functions/shared/bridges.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeIdOf } from '../../../functions/shared/homes.js';
import { areaOf, byOutageTag, latestCutStart } from '../../../functions/shared/outages.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { selectMay } from '../../../services/memberships.js';
import { selectDevices, selectDevicesUpdatedAt } from '../../devices/slice.js';
import { isSilent } from '../../devices/utils/concerns.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { selectDevicesIn, selectHome } from '../selectors.js';

/** Groups the silent devices of one home by when they went offline, so that each group is one power cut. */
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

/** Devices of one home that went silent together are listed once, as a likely power cut. */
export function powerCutConcerns(state, now) {
    if (!selectDevicesUpdatedAt(state)) return null;
    return Object.values(byOutageTag(selectDevices(state)))
        .flatMap(cutsAmong)
        .filter((devices) => devices.length > 1)
        .map((devices) => powerCutConcern(state, devices, now));
}
