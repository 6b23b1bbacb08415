import { useSelector } from 'react-redux';

import Banner from './Banner.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { selectCheckIn } from '../checkInSlice.js';
import { selectSession, selectSosElsewhere, selectUntoldEnd } from '../slice.js';
import { checkInStanding } from '../utils/checkIn.js';

function selectWords(state) {
    const session = selectSession(state);
    if (session) return session.unsent ? 'Your SOS is unsent' : 'Your SOS is on';
    if (selectSosElsewhere(state)) return 'SOS is on, from another phone';
    return selectUntoldEnd(state)?.unsent ? 'The end of your SOS is unsent' : null;
}

function CheckInBanner({ checkIn }) {
    const { tone, title } = checkInStanding(checkIn, useNow());
    return <Banner route="/check-in" tone={tone} icon="timer-outline" words={title} />;
}

/** The way back to an SOS, or else to a check-in. */
export default function SosBanner() {
    const words = useSelector(selectWords);
    const checkIn = useSelector(selectCheckIn);
    if (words) return <Banner route="/sos" tone="alarm" icon="access-point" words={words} />;
    return checkIn && <CheckInBanner checkIn={checkIn} />;
}
