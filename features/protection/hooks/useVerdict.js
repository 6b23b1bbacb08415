import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';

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

/** Tells of changes a moment late, so that an alarm paints the alert screen before every device is checked again. */
const subscribeLate = (store) => (onChange) => {
    let timer;
    const unsubscribe = store.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(onChange);
    });
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
};

// Nearly every report leaves the concerns as they were, and must not redraw the top of Home.
const STABLE = { resultEqualityCheck: (one, other) => JSON.stringify(one) === JSON.stringify(other) };

const runChecks = (checks, now) =>
    lruMemoize((state) => checks.map((check) => forThisPerson(state, check(state, now))), STABLE);

/** What `assess` makes of the features' `checks`, each `(state, now) => concerns`, and of the phone's location. */
export function useVerdict(checks) {
    const store = useStore();
    const now = useNow();
    const subscribe = useMemo(() => subscribeLate(store), [store]);
    const selectLists = useMemo(() => runChecks(checks, now), [checks, now]);
    const lists = useSyncExternalStore(subscribe, () => selectLists(store.getState()));
    const deviceCount = useSelector((state) => selectDevices(state).length);
    return assess([...lists, locationConcerns(useLocationAccess())], deviceCount);
}
