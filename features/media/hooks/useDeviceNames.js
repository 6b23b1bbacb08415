import { shallowEqual, useSelector } from 'react-redux';

import { selectSavedNames } from '../../../services/mediaSlice.js';
import { selectDevice } from '../../devices/slice.js';

const selectNames = (state) =>
    Object.fromEntries(
        Object.entries(selectSavedNames(state)).map(([id, name]) => [id, selectDevice(state, id)?.name ?? name]),
    );

/** By id, the name of each device that has saved something: its present one, or its last if it was removed. */
export const useDeviceNames = () => useSelector(selectNames, shallowEqual);
