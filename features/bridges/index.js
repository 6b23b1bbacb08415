import { linkAdvice, linksDown, unheardDevices } from './utils/bridgeStatus.js';
import { checkEach, concernsAbout, silenceOf } from '../devices/utils/concerns.js';
import { BRIDGE_ADVICE } from '../devices/utils/describe.js';

function checkBridge(device, now) {
    return concernsAbout(device, {
        silence: silenceOf(device, now, BRIDGE_ADVICE),
        links: linksDown(device).length > 0 && {
            type: 'silent',
            words: `cannot hear its ${unheardDevices(device)}`,
            detail: linkAdvice(device),
        },
    });
}

export const bridgesFeature = { concerns: checkEach(({ kind }) => kind === 'bridge', checkBridge) };
