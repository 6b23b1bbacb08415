import { checkInReceived, checkInSlice } from './checkInSlice.js';
import { evidenceSlice } from './evidenceSlice.js';
import { runSos } from './services/runSos.js';
import { sosSlice } from './slice.js';
import { checkInConcerns, sosConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';

const watchCheckIn = ({ uid, store }) =>
    watchList(userPath(uid, 'checkIns'), [], ([current]) =>
        store.dispatch(checkInReceived({ current, at: timeNow() })),
    );

export const sosFeature = {
    slices: [
        { slice: sosSlice, version: 1, outlastsDistrust: true },
        { slice: evidenceSlice, version: 1, outlastsDistrust: true },
        { slice: checkInSlice, version: 1 },
    ],
    whileSignedIn: watchCheckIn,
    evenUntrusted: runSos,
    concerns: [sosConcerns, checkInConcerns],
};
