import { useState } from 'react';
import { useSelector } from 'react-redux';

import ModeSheet, { useEntryWords } from './ModeSheet.jsx';
import Banner from '../../../components/screen/Banner.jsx';
import { homeName } from '../../../functions/shared/homes.js';
import { selectHearsServer } from '../../../services/connection.js';
import { selectHasSeveralHomes } from '../../homes/selectors.js';
import { selectHomeBeingEntered } from '../selectors.js';

function Countdown({ home }) {
    const [asking, setAsking] = useState(false);
    const where = useSelector(selectHasSeveralHomes) ? ` at ${homeName(home)}` : '';
    const words = `${useEntryWords(home.arming.entryDueAt)}${where}. If it is you, turn Away off.`;
    return (
        <>
            <Banner tone="caution" icon="timer-sand" words={words} onPress={() => setAsking(true)} />
            {asking && <ModeSheet home={home} mode="off" onClose={() => setAsking(false)} />}
        </>
    );
}

/** The entry delay, above every screen. One that is known only from the cache has long been over. */
export default function EntryBanner() {
    const home = useSelector((state) => selectHearsServer(state) && selectHomeBeingEntered(state));
    return home ? <Countdown home={home} /> : null;
}
