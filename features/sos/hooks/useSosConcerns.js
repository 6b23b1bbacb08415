import { useSelector } from 'react-redux';

import { useLocationAccess } from '../../../hooks/useLocationAccess.js';
import { checkInSlice } from '../checkInSlice.js';
import { selectSession, selectSosElsewhere, selectUntoldEnd } from '../slice.js';
import { checkInConcerns, locationConcerns, sosConcerns } from '../utils/concerns.js';

/** Gives three lists, as each may be unknown on its own. */
export function useSosConcerns(now) {
    const isOn = useSelector((state) => Boolean(selectSession(state) || selectSosElsewhere(state)));
    return [
        sosConcerns({ isOn, endUnsent: useSelector(selectUntoldEnd)?.unsent }),
        checkInConcerns(useSelector(checkInSlice.selectSlice), now),
        locationConcerns(useLocationAccess()),
    ];
}
