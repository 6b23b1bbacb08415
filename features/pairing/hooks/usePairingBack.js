import { useState } from 'react';

import { useStepBack } from '../../../hooks/useStepBack.js';

/** Back undoes one step at a time, down to `toStart`, and then asks before typing is lost. Gives `LeaveDialog`'s props. */
export function usePairingBack({ pairing: { form, progress, cancel }, setUp, toStart }) {
    const [leaving, setLeaving] = useState(null);
    const askFirst = form.formState.isDirty && ((leave) => setLeaving({ leave }));
    const stepBack = progress ? cancel : setUp.forgetLock || toStart || askFirst;
    useStepBack(progress?.step !== 'done' && stepBack);
    return { leaving, onClose: () => setLeaving(null) };
}
