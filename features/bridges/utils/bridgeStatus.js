import { LINKS } from '../../../functions/shared/bridges.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

/** The links of a bridge that is online which are set up and not working. */
export const linksDown = ({ online, bridge }) =>
    online ? Object.keys(LINKS).filter((name) => bridge.links[name] === false) : [];

const REACHED_THROUGH = { zigbee: 'Zigbee devices', matter: 'Matter devices', camera: 'cameras' };

export const unheardDevices = (bridge) => listInWords(linksDown(bridge).map((through) => REACHED_THROUGH[through]));

export const linkAdvice = (bridge) =>
    `No alarm from the bridge’s ${unheardDevices(bridge)} can reach you. Check that everything is plugged into the bridge, then switch it off and on again. If that does not help, ask whoever set it up.`;

export function bridgeStatus(device, now) {
    if (!device.online) return { ...connectionStatus(device, now), headline: 'Not watching' };
    const down = linksDown(device).map((through) => LINKS[through]);
    if (down.length === 0) return { tone: 'safe', words: 'Working' };
    return { tone: 'caution', words: `${listInWords(down)} ${down.length > 1 ? 'are' : 'is'} not working` };
}

// Long enough to read how a search ended, after the longest one.
const ENDING_SHOWN_MS = 10 * MINUTE_MS;

export const isSearching = ({ online, bridge: { search } }) => online && ['asked', 'running'].includes(search?.status);

/** The latest search, if it has just ended with that `status`. */
export const recentSearch = (status, { bridge: { search } }, now) =>
    search?.status === status && now - search.askedAt < ENDING_SHOWN_MS ? search : null;
