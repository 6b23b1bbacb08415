import { orderBy } from 'firebase/firestore';

import { phonesReceived, phonesSlice } from './slice.js';
import { phoneConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { watchList } from '../../services/liveData.js';

export const phonesFeature = {
    slices: [{ slice: phonesSlice }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'phones'), [orderBy('signedInAt', 'desc')], (list) =>
            store.dispatch(phonesReceived({ list, at: Date.now() })),
        ),
    concerns: phoneConcerns,
};
