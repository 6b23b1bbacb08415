import { router, usePathname } from 'expo-router';
import { useSelector } from 'react-redux';

import Banner from '../../../components/screen/Banner.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { checkInStatus, selectCheckIn } from '../checkIn.js';
import { selectLastEnded, selectSosSession, selectSosElsewhere, selectUnsentEnd } from '../slice.js';
import { UNSENT_ENDS } from '../utils/words.js';

/** The way to `route` from every other screen. */
function BannerTo({ route, ...banner }) {
    return usePathname() === route ? null : <Banner {...banner} onPress={() => router.navigate(route)} />;
}

function selectWords(state) {
    const [session, unsentEnd, ended] = [selectSosSession(state), selectUnsentEnd(state), selectLastEnded(state)];
    if (session?.discreet) return null;
    if (session) return session.unsent ? 'Your SOS is unsent' : 'Your SOS is on';
    if (selectSosElsewhere(state)) return 'Your SOS is on, from another phone';
    if (unsentEnd?.unsent) return UNSENT_ENDS[unsentEnd.status].title;
    return ended?.cancel === 'tooLate' && !ended.seen ? 'Your SOS went out before your Cancel arrived' : null;
}

function CheckInBanner({ checkIn }) {
    const { tone, title } = checkInStatus(checkIn, useNow());
    return <BannerTo route="/check-in" tone={tone} icon="timer-outline" words={title} />;
}

/** The way back to an SOS, or else to a check-in. */
export default function SosBanner() {
    const words = useSelector(selectWords);
    const checkIn = useSelector(selectCheckIn);
    if (words) return <BannerTo route="/sos" tone="alarm" icon="access-point" words={words} />;
    return checkIn && <CheckInBanner checkIn={checkIn} />;
}
