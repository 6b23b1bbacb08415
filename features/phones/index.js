import { orderBy } from 'firebase/firestore';

import { phonesReceived, phonesSlice } from './slice.js';
import { phoneConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';

export const phonesFeature = {
    slices: [{ slice: phonesSlice }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'phones'), [orderBy('signedInAt', 'desc')], (list) =>
            store.dispatch(phonesReceived({ list, at: timeNow() })),
        ),
    concerns: phoneConcerns,
};
