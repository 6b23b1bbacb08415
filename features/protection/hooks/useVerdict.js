import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { homeName } from '../../../functions/shared/homes.js';
import { useLocationAccess } from '../../../hooks/useLocationAccess.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectMay } from '../../../services/memberships.js';
import { selectDevices } from '../../devices/slice.js';
import { selectHasSeveralHomes, selectHome } from '../../homes/selectors.js';
import { locationConcerns } from '../index.js';
import { assess } from '../utils/assess.js';

function forThisPerson(state, concerns) {
    const isTheirs = (concern) => !concern.needs || selectMay(state, concern, concern.needs);
    function withHomeName(concern) {
        const home = !concern.namesItsHome && selectHasSeveralHomes(state) && selectHome(state, concern.homeId);
        return home ? { ...concern, homeName: homeName(home) } : concern;
    }
    return concerns && concerns.filter(isTheirs).map(withHomeName);
}

/** What `assess` makes of the features' `checks`, each `(state, now) => concerns`, and of the phone's location. */
export function useVerdict(checks) {
    const { subscribe, getState } = useStore();
    // Deferred, so that an alarm paints the alert screen before every device is checked again.
    const state = useDeferredValue(useSyncExternalStore(subscribe, getState));
    const now = useNow();
    const lists = useMemo(() => checks.map((check) => forThisPerson(state, check(state, now))), [checks, state, now]);
    return assess([...lists, locationConcerns(useLocationAccess())], selectDevices(state).length);
}
