import { useState } from 'react';

import { setUpRadioOf } from '../../../functions/shared/setUpRadio.js';

/** The radio `target` of a `kind` of device. A lock has to be picked on the radar first. */
export function useSetUpTarget(kind) {
    const [lockName, pickLock] = useState(null);
    const radio = kind && setUpRadioOf(kind);
    return {
        target: radio && { ...radio, name: lockName ?? radio.name },
        needsRadar: radio?.transport === 'ble' && !lockName,
        pickLock,
        forgetLock: lockName && (() => pickLock(null)),
    };
}
