import { guestsInDoubt } from './lockStatus.js';
import { checkEach, concernsAbout, silenceOf } from '../../devices/utils/concerns.js';

const BOLTS = {
    jammed: { type: 'doorAtRisk', words: 'Jammed', detail: 'The door may not be locked. Free the bolt by hand.' },
    unlocked: { type: 'unlocked', words: 'Unlocked', detail: 'Lock it at the door.' },
};

function checkLock(device, now) {
    const names = guestsInDoubt(device, now);
    return concernsAbout(device, {
        bolt: BOLTS[device.lock.bolt],
        pins: names.length > 0 && {
            type: 'doorAtRisk',
            icon: 'dialpad',
            words: `${names.length === 1 ? 'PIN' : `${names.length} PINs`} not yet removed`,
            detail: `${names.join(', ')} may still get in. Touch the keypad to wake the lock.`,
        },
        silence: silenceOf(device, now, 'Who comes in is not known. Check its batteries and the Wi-Fi router.'),
    });
}

export const lockConcerns = checkEach((device) => device.lock, checkLock);
