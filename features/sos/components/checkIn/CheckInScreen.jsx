import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import NewCheckIn from './NewCheckIn.jsx';
import RunningCheckIn from './RunningCheckIn.jsx';
import Button from '../../../../components/Button.jsx';
import SafetyPinOffer from '../../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Loading from '../../../../components/states/Loading.jsx';
import { selectProfile } from '../../../../services/session.js';
import { checkInSlice } from '../../checkInSlice.js';
import { selectHasNobody } from '../../slice.js';

function NotReady({ hasNobody }) {
    return (
        <>
            <EmptyState
                icon="timer-outline"
                title={hasNobody ? 'Add a contact first' : 'Set a safety PIN first'}
                text="A check-in texts your contacts unless you confirm it with your safety PIN."
            >
                {hasNobody && <Button title="Go to Contacts" onPress={() => router.dismissTo('/contacts')} />}
            </EmptyState>
            {!hasNobody && <SafetyPinOffer title="It guards your home too" />}
        </>
    );
}

export default function CheckInScreen() {
    const { current, updatedAt } = useSelector(checkInSlice.selectSlice);
    const profile = useSelector(selectProfile);
    const hasNobody = useSelector(selectHasNobody);
    const loaded = Boolean(updatedAt && profile);

    if (current) return <RunningCheckIn checkIn={current} />;
    if (loaded && profile.hasSafetyPin && !hasNobody) return <NewCheckIn />;
    return (
        <Screen title="Check-in">
            {loaded ? <NotReady hasNobody={hasNobody} /> : <Loading what="your check-in" />}
        </Screen>
    );
}
