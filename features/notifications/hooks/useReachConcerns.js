import { useSelector, useStore } from 'react-redux';

import { turnNotificationsOn } from '../services/reach.js';
import { selectReach } from '../slice.js';
import { reachConcerns } from '../utils/concerns.js';

export function useReachConcerns() {
    const store = useStore();
    return reachConcerns(useSelector(selectReach), () => turnNotificationsOn(store));
}
