import { LINKS } from '../../../functions/shared/bridges.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

/** The links of a bridge that is online which are set up and not working. */
export const linksDown = ({ online, bridge }) =>
    online ? Object.keys(LINKS).filter((name) => bridge.links[name] === false) : [];

export function bridgeStatus(device, now) {
    if (!device.online) return { ...connectionStatus(device, now), headline: 'Not watching' };
    const [down] = linksDown(device);
    return down ? { tone: 'caution', words: `${LINKS[down]} is not working` } : { tone: 'safe', words: 'Working' };
}

// Long enough to read how a search ended, after the longest one.
const ENDING_SHOWN_MS = 10 * MINUTE_MS;

export const isSearching = ({ online, bridge: { search } }) => online && ['asked', 'running'].includes(search?.status);

/** The latest search, if it has just ended with that `status`. */
export const searchJust = (status, { bridge: { search } }, now) =>
    search?.status === status && now - search.askedAt < ENDING_SHOWN_MS ? search : null;
