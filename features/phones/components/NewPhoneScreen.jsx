import { useSelector } from 'react-redux';

import PinCard from './PinCard.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import SafetyPinEntry from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import SosButton from '../../../components/screen/SosButton.jsx';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { goTo } from '../../../services/navigation.js';
import { confirmSafetyPin } from '../../../services/safetyPin.js';
import { selectThisPhone } from '../../../services/session.js';

function resetWords(pinResetAt, now) {
    if (!pinResetAt) return null;
    return pinResetAt > now ? `Choose a new one from ${lagosMoment(pinResetAt, now)}` : 'Choose a new one now';
}

/** Stands in for Home, and any other screen, until this phone gives the safety PIN. `children` are further rows. */
export default function NewPhoneScreen({ isHome, children }) {
    const { pinResetAt } = useSelector(selectThisPhone) ?? {};
    const now = useNow();

    // SOS is at the top, where the keyboard cannot cover it.
    const header = isHome ? { title: 'Home', docked: true, actions: <SosButton /> } : { title: 'PIN needed' };
    return (
        <Screen {...header}>
            <PinCard
                title="Is it you?"
                text="A new phone gives the PIN once, so that a SIM alone cannot open your home."
                note="Without it, SOS works and alarms come by text."
            >
                <SafetyPinEntry submit={confirmSafetyPin} />
            </PinCard>
            <RowGroup>
                <Row
                    icon="help-circle-outline"
                    title="Forgot your PIN?"
                    detail={resetWords(pinResetAt, now)}
                    onPress={goTo('/forgot-pin')}
                />
                {children}
            </RowGroup>
        </Screen>
    );
}
