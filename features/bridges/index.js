import { linksDown } from './utils/bridgeStatus.js';
import { LINKS } from '../../functions/shared/bridges.js';
import { listInWords } from '../../functions/shared/fields.js';
import { checkEach, concernsAbout, silenceOf } from '../devices/utils/concerns.js';
import { BRIDGE_ADVICE } from '../devices/utils/describe.js';

function checkBridge(device, now) {
    const down = listInWords(linksDown(device).map((through) => LINKS[through]));
    return concernsAbout(device, {
        silence: silenceOf(device, now, BRIDGE_ADVICE),
        links: down && {
            type: 'silent',
            words: `cannot hear its ${down} devices`,
            detail: `${down} is not working. Switch the bridge off and on again, or ask whoever set it up.`,
        },
    });
}

export const bridgesFeature = { concerns: checkEach(({ kind }) => kind === 'bridge', checkBridge) };
