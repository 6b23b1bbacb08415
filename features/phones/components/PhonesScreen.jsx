import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { lagosClock, lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile, selectThisPhone } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { selectPhones, selectPhonesUpdatedAt } from '../slice.js';

const ALL_OTHERS = {
    action: 'phones.signOutOthers',
    title: 'Sign out the others?',
    text: 'They will stop ringing for alarms at once. Each erases its saved clips when it next connects.',
    confirm: 'Sign them out',
    sosWarning: 'An SOS is running on one of them',
    done: 'The other phones were signed out',
};

const justOne = ({ id, name }) => ({
    action: 'phones.signOut',
    phoneId: id,
    title: `Sign out ${name || 'that phone'}?`,
    text: 'It will stop ringing for alarms at once. It erases its saved clips when it next connects.',
    confirm: 'Sign it out',
    sosWarning: 'An SOS is running on that phone',
    done: `${name || 'That phone'} was signed out`,
});

function statusOf({ trusted, pinResetAt }) {
    if (pinResetAt) return { tone: 'caution', words: 'Asked to reset your PIN' };
    return trusted
        ? { tone: 'accent', words: 'Full access' }
        : { tone: 'caution', words: 'Your PIN has not been entered on it' };
}

function PhoneRows({ phones, onSignOut }) {
    const now = useNow();
    return (
        <RowGroup>
            {phones.map((phone) => (
                <Row
                    key={phone.id}
                    icon="cellphone"
                    title={phone.name || 'Phone'}
                    detail={`Signed in: ${lagosDay(phone.signedInAt, now)}, ${lagosClock(phone.signedInAt)}`}
                >
                    <Status {...statusOf(phone)} />
                    {phone.runsSos && <Status tone="alarm" words="Running an SOS" />}
                    {onSignOut && (
                        <Button
                            kind="plain"
                            size="small"
                            title="Sign out"
                            label={`Sign out ${phone.name || 'that phone'}`}
                            onPress={() => onSignOut(phone)}
                            style={styles.signOut}
                        />
                    )}
                </Row>
            ))}
        </RowGroup>
    );
}

function SignOutPrompt({ choice: { action, phoneId, sosWarning, done, ...words }, others, onClose }) {
    const stopsSos = others.some(({ id, runsSos }) => runsSos && (!phoneId || id === phoneId));

    async function signOut(pin) {
        await callOwner(action, { phoneId, pin, evenDuringSos: stopsSos });
        showToast(done);
    }

    return (
        <PinGate open icon="logout" {...words} onConfirm={signOut} onClose={onClose}>
            {stopsSos && (
                <Notice
                    title={sosWarning}
                    text="Signing it out stops it from sharing its location. Your contacts will see only where it last was."
                />
            )}
        </PinGate>
    );
}

export default function PhonesScreen() {
    const phones = useSelector(selectPhones);
    const updatedAt = useSelector(selectPhonesUpdatedAt);
    const thisId = useSelector(selectThisPhone)?.id;
    const sosPhoneIds = useSelector(selectProfile)?.sosPhoneIds;
    const [choice, setChoice] = useState(null);
    if (!phones) {
        return (
            <Screen title="Phones">
                <Loading what="your phones" />
            </Screen>
        );
    }

    const others = phones
        .filter(({ id }) => id !== thisId)
        .map((phone) => ({ ...phone, runsSos: sosPhoneIds?.includes(phone.id) }));
    const footer = others.length > 0 && (
        <Button kind="caution" icon="logout" title="Sign out the others" onPress={() => setChoice(ALL_OTHERS)} />
    );
    return (
        <Screen title="Phones" footer={footer}>
            <OfflineNotice updatedAt={updatedAt} />
            <PinResetNotice />
            <SafetyPinOffer title="You have no safety PIN" />
            <Section title="This phone">
                <PhoneRows phones={phones.filter(({ id }) => id === thisId)} />
            </Section>
            <Section title="Other phones">
                {others.length > 0 ? (
                    <PhoneRows phones={others} onSignOut={(phone) => setChoice(justOne(phone))} />
                ) : (
                    <Text ink="inkSoft">No other phone is signed in.</Text>
                )}
            </Section>
            {choice && <SignOutPrompt choice={choice} others={others} onClose={() => setChoice(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({ signOut: { alignSelf: 'flex-start', marginTop: SPACE.sm } });
