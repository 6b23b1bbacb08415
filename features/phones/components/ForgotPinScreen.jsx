import { useSelector } from 'react-redux';

import { StopPinReset } from './PinResetNotice.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import { NewPinEntry, PinCard } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Text from '../../../components/Text.jsx';
import { PIN_RESET_WAIT_MS } from '../../../functions/shared/account.js';
import { HOUR_MS, lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { goBack } from '../../../services/navigation.js';
import { finishPinReset } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectThisPhone } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';

const WAIT = `${PIN_RESET_WAIT_MS / HOUR_MS} hours`;

function Explanation() {
    return (
        <>
            <Text variant="title" level={2}>
                A reset takes {WAIT}
            </Text>
            <Text ink="inkSoft">
                If somebody steals your SIM and asks for a reset, the wait gives you time to stop it.
            </Text>
            <RowGroup>
                <Row
                    icon="message-text-outline"
                    title="Now"
                    detail="Your trusted contacts are texted, and your other phones are told."
                />
                <Row
                    icon="timer-outline"
                    title="Meanwhile"
                    detail="SOS still works. Typing the old PIN on any of your phones stops the reset."
                />
                <Row icon="shield-key-outline" title={`After ${WAIT}`} detail="You choose a new PIN on this phone." />
            </RowGroup>
        </>
    );
}

async function choose(pin) {
    await finishPinReset(pin);
    showToast('Safety PIN saved');
    goBack();
}

function Reset({ at }) {
    const now = useNow();
    if (at > now) {
        const text = 'You can then choose a new PIN here. Stay signed in, or the wait starts again.';
        return (
            <EmptyState icon="timer-outline" title={`Wait until ${lagosMoment(at, now)}`} text={text}>
                <StopPinReset onStopped={goBack} />
            </EmptyState>
        );
    }
    return (
        <PinCard
            title="The wait is over"
            text="Your new safety PIN replaces the forgotten one."
            note="If you had a duress PIN, set it again in SOS options."
        >
            <NewPinEntry label="New safety PIN" save={choose} />
        </PinCard>
    );
}

export default function ForgotPinScreen() {
    const at = useSelector(selectThisPhone)?.pinResetAt;
    const ask = useWrite(() => callOwner('phones.askPinReset'));
    const footer = !at && <Button title="Start the reset" busy={ask.busy} onPress={ask.run} />;
    return (
        <Screen title="Forgotten PIN" footer={footer}>
            {at ? <Reset at={at} /> : <Explanation />}
        </Screen>
    );
}
