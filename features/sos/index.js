import { checkInReceived, checkInSlice, checkInStatus } from './checkIn.js';
import { evidenceSlice } from './evidenceSlice.js';
import { runSos } from './services/runSos.js';
import { selectSosSession, selectSosElsewhere, selectUnsentEnd, sosSlice } from './slice.js';
import { UNSENT_ENDS } from './utils/words.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';

const SOS_ON = {
    type: 'emergency',
    key: 'sos',
    icon: 'access-point',
    title: 'An SOS is on',
    brief: 'Not safe right now',
    detail: 'It stays on until you end it.',
    remedy: 'See who knows',
    route: '/sos',
};

const END_UNSENT = {
    type: 'contactsWaiting',
    key: 'sosEnd',
    icon: 'cloud-off-outline',
    brief: 'Your SOS has ended only on this phone',
    remedy: 'Text them yourself',
    route: '/sos',
};

export function sosConcerns(state) {
    const [session, unsentEnd] = [selectSosSession(state), selectUnsentEnd(state)];
    if (session?.discreet) return [];
    const isOn = session || selectSosElsewhere(state);
    return [isOn && SOS_ON, unsentEnd?.unsent && { ...END_UNSENT, ...UNSENT_ENDS[unsentEnd.status] }].filter(Boolean);
}

function checkInConcerns(state, now) {
    const { current, updatedAt } = checkInSlice.selectSlice(state);
    if (!current) return updatedAt ? [] : null;
    const { tone, title, words } = checkInStatus(current, now);
    if (tone !== 'caution') return [];
    return [
        {
            type: 'contactsWaiting',
            key: 'checkIn',
            icon: 'timer-outline',
            title,
            brief: 'You have not checked in',
            detail: current.status === 'missed' ? 'Your contacts may think that you need help.' : `${words}.`,
            remedy: 'Check in',
            route: '/check-in',
        },
    ];
}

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
