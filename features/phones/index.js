import { orderBy } from 'firebase/firestore';

import { phonesReceived, phonesSlice, selectPhones } from './slice.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';

const concernFor = ({ id, pinResetAt }) => ({
    type: 'unknownPhone',
    key: `unknownPhone:${id}`,
    icon: 'cellphone-lock',
    title: pinResetAt ? 'A phone asked to reset your safety PIN' : 'A phone signed in without your safety PIN',
    detail: 'If it is not yours, someone has your SIM or that phone.',
    remedy: 'See your phones',
    route: '/phones',
});

const isStrange = ({ trusted, pinResetAt }) => !trusted || pinResetAt;

const phoneConcerns = (state) => selectPhones(state)?.filter(isStrange).map(concernFor) ?? null;

export const phonesFeature = {
    slices: [{ slice: phonesSlice }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'phones'), [orderBy('signedInAt', 'desc')], (list) =>
            store.dispatch(phonesReceived({ list, at: timeNow() })),
        ),
    concerns: phoneConcerns,
};
