import { useSelector } from 'react-redux';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import SafetyPinEntry, { PinCard } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import SosButton from '../../../components/screen/SosButton.jsx';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { goTo } from '../../../services/navigation.js';
import { confirmSafetyPin } from '../../../services/safetyPin.js';
import { selectThisPhone } from '../../../services/session.js';

function whyAsked(trustLostAt, now) {
    if (!trustLostAt) return 'You need to do this only once. It keeps out anybody who has only your SIM.';
    return `A safety PIN was set on another of your phones at ${lagosMoment(trustLostAt, now)}. If that was not you, tap “Forgot your PIN?” below.`;
}

function resetWords(pinResetAt, now) {
    if (!pinResetAt) return null;
    return pinResetAt > now ? `Choose a new one from ${lagosMoment(pinResetAt, now)}` : 'Choose a new one now';
}

/** Stands in for Home, and any other screen, until this phone gives the safety PIN. `children` are further rows. */
export default function NewPhoneScreen({ isHome, children }) {
    const { pinResetAt, trustLostAt } = useSelector(selectThisPhone) ?? {};
    const now = useNow();

    // SOS is at the top, where the keyboard cannot cover it.
    const header = isHome ? { title: 'Home', docked: true, actions: <SosButton /> } : { title: 'PIN needed' };
    return (
        <Screen {...header}>
            <PinCard
                title="Enter your safety PIN to use this phone"
                text={whyAsked(trustLostAt, now)}
                note="Even without the PIN, SOS works and alarms reach you by text."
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
