import { orderBy } from 'firebase/firestore';

import { contactsReceived, contactsSlice } from './slice.js';
import { contactConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';

export const contactsFeature = {
    slices: [{ slice: contactsSlice, version: 1 }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'contacts'), [orderBy('addedAt')], (list) =>
            store.dispatch(contactsReceived({ list, at: timeNow() })),
        ),
    concerns: contactConcerns,
};
