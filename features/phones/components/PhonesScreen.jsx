import { useState } from 'react';
import { useSelector } from 'react-redux';

import PinResetNotice from './PinResetNotice.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import PinGate from '../../../components/safetyPin/PinGate.jsx';
import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { lagosClock, lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { callOwner } from '../../../services/server.js';
import { selectThisPhone } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { selectPhones, selectPhonesUpdatedAt } from '../slice.js';

function standingOf({ trusted, pinResetAt }) {
    if (pinResetAt) return { tone: 'caution', words: 'Asked to reset your PIN' };
    return trusted ? { tone: 'accent', words: 'Full access' } : { tone: 'caution', words: 'No PIN given: SOS only' };
}

function PhoneRows({ phones }) {
    const now = useNow();
    return (
        <RowGroup>
            {phones.map(({ id, name, signedInAt, ...standing }) => (
                <Row
                    key={id}
                    icon="cellphone"
                    title={name || 'Phone'}
                    detail={`Signed in: ${lagosDay(signedInAt, now)}, ${lagosClock(signedInAt)}`}
                >
                    <Status {...standingOf(standing)} />
                </Row>
            ))}
        </RowGroup>
    );
}

async function signOutOthers(pin) {
    await callOwner('phones.signOutOthers', { pin });
    showToast('The other phones were signed out');
}

export default function PhonesScreen() {
    const phones = useSelector(selectPhones);
    const updatedAt = useSelector(selectPhonesUpdatedAt);
    const thisId = useSelector(selectThisPhone)?.id;
    const [asking, setAsking] = useState(false);
    if (!phones) {
        return (
            <Screen title="Phones">
                <Loading what="your phones" />
            </Screen>
        );
    }

    const others = phones.filter(({ id }) => id !== thisId);
    const footer = others.length > 0 && (
        <Button kind="caution" icon="logout" title="Sign out the others" onPress={() => setAsking(true)} />
    );
    return (
        <Screen title="Phones" footer={footer}>
            <OfflineNotice updatedAt={updatedAt} />
            <PinResetNotice />
            <SafetyPinOffer title="No safety PIN" />
            <Section title="This phone">
                <PhoneRows phones={phones.filter(({ id }) => id === thisId)} />
            </Section>
            <Section title="Other phones">
                {others.length > 0 ? (
                    <PhoneRows phones={others} />
                ) : (
                    <Text ink="inkSoft">No other phone is signed in.</Text>
                )}
            </Section>
            <PinGate
                open={asking}
                icon="logout"
                title="Sign out the others?"
                text="They are shut out at once and stop ringing for alarms. Each erases its saved clips when it next connects."
                confirm="Sign them out"
                onConfirm={signOutOthers}
                onClose={() => setAsking(false)}
            />
        </Screen>
    );
}
