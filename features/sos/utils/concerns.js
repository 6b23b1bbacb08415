import { checkInStanding } from './checkIn.js';
import { UNSENT_ENDS } from './words.js';
import { checkInSlice } from '../checkInSlice.js';
import { selectSession, selectSosElsewhere, selectUntoldEnd } from '../slice.js';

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
    brief: 'Check your SOS',
    remedy: 'Text them yourself',
    route: '/sos',
};

export function sosConcerns(state) {
    const [session, untold] = [selectSession(state), selectUntoldEnd(state)];
    if (session?.discreet) return [];
    const isOn = session || selectSosElsewhere(state);
    return [isOn && SOS_ON, untold?.unsent && { ...END_UNSENT, ...UNSENT_ENDS[untold.status] }].filter(Boolean);
}

export function checkInConcerns(state, now) {
    const { current, updatedAt } = checkInSlice.selectSlice(state);
    if (!current) return updatedAt ? [] : null;
    const { tone, title, words } = checkInStanding(current, now);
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
