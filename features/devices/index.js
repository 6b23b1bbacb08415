import { orderBy } from 'firebase/firestore';

import { devicesReceived, devicesSlice } from './slice.js';
import { deviceConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { watchList } from '../../services/liveData.js';

export const devicesFeature = {
    slices: [{ slice: devicesSlice, version: 1 }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'devices'), [orderBy('addedAt')], (list) =>
            store.dispatch(devicesReceived({ list, at: Date.now() })),
        ),
    concerns: deviceConcerns,
};
