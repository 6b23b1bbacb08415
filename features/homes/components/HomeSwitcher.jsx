import { useDispatch, useSelector } from 'react-redux';

import Chips from '../../../components/Chips.jsx';
import { homeName } from '../../../functions/shared/homes.js';
import { selectChosenHome, selectHomes } from '../selectors.js';
import { homeChosen } from '../slice.js';

function markFor(concerns) {
    if (concerns.some(({ tone }) => tone === 'alarm')) return { tone: 'alarm', words: 'Alarm' };
    const count = concerns.filter(({ tone }) => tone === 'caution').length;
    return count > 0 ? { tone: 'caution', words: `${count} to check` } : null;
}

/** Chooses the home that Home shows, and marks each that has any of `concerns`. With one home it shows nothing. */
export default function HomeSwitcher({ concerns }) {
    const dispatch = useDispatch();
    const homes = useSelector(selectHomes);
    const chosen = useSelector(selectChosenHome);
    if (homes.length < 2) return null;
    const byHome = (describe) => Object.fromEntries(homes.map((home) => [home.id, describe(home)]));
    return (
        <Chips
            label="Home to show"
            options={byHome((home) => homeName(home))}
            marks={byHome(({ id }) => markFor(concerns.filter(({ homeId }) => homeId === id)))}
            value={chosen.id}
            onChange={(homeId) => dispatch(homeChosen(homeId))}
            wraps
        />
    );
}
