import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useLocationAccess } from '../../../hooks/useLocationAccess.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectDevices } from '../../devices/slice.js';
import { assess } from '../utils/assess.js';
import { locationConcerns } from '../utils/concerns.js';

/** What `assess` makes of the features' `checks`, each `(state, now) => concerns`, and of the phone's location. */
export function useVerdict(checks) {
    const { subscribe, getState } = useStore();
    // Deferred, so that an alarm paints the alert screen before every device is checked again.
    const state = useDeferredValue(useSyncExternalStore(subscribe, getState));
    const now = useNow();
    const lists = useMemo(() => checks.map((check) => check(state, now)), [checks, state, now]);
    return assess([...lists, locationConcerns(useLocationAccess())], selectDevices(state).length);
}
