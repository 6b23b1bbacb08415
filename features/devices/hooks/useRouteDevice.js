import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectDevice } from '../slice.js';

/** The route's `id`, and the `device` that it names if that is on the account. */
export function useRouteDevice() {
    const { id } = useLocalSearchParams();
    return { id, device: useSelector((state) => selectDevice(state, id)) };
}
