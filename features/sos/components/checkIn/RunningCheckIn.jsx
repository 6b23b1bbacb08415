import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import CheckInPlan from './CheckInPlan.jsx';
import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Row from '../../../../components/rows/Row.jsx';
import RowGroup from '../../../../components/rows/RowGroup.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Section from '../../../../components/Section.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import Text from '../../../../components/Text.jsx';
import { SPACE } from '../../../../constants/metrics.js';
import { CHECK_IN_MORE_MS } from '../../../../functions/shared/checkIn.js';
import { lagosClock, MINUTE_MS } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { selectOffline } from '../../../../services/connection.js';
import { callOwner } from '../../../../services/server.js';
import { showToast } from '../../../../services/toast.js';
import { checkInStanding } from '../../utils/checkIn.js';
import ContactsNotified from '../ContactsNotified.jsx';
import { useBeacons } from '../options/BeaconToggles.jsx';

const MORE_TIME = `${CHECK_IN_MORE_MS / MINUTE_MS} more minutes`;
const OFFLINE_WORDS = 'Your check-in is still on. Get online to confirm it, or ring your contacts.';

const CONFIRM = { action: 'sos.confirmCheckIn', title: 'Check in?', confirm: 'Check in', done: 'Checked in' };
const ASKS = {
    confirm: { ...CONFIRM, text: 'The timer stops, and your note is deleted.' },
    confirmLate: { ...CONFIRM, text: 'Your contacts are texted that you have checked in.' },
    putOff: {
        action: 'sos.putOffCheckIn',
        title: 'Running late?',
        text: `You get ${MORE_TIME}.`,
        confirm: 'Add time',
        done: 'Time added',
    },
};

export default function RunningCheckIn({ checkIn }) {
    const { tone, words } = checkInStanding(checkIn, useNow());
    const offline = useSelector(selectOffline);
    const vehicles = useBeacons().flatMap(({ name, shown }) => (shown ? name : []));
    const [asking, setAsking] = useState(null);
    const missed = checkIn.status === 'missed';
    const confirming = missed ? ASKS.confirmLate : ASKS.confirm;
    const { action, done, ...ask } = asking === 'putOff' ? ASKS.putOff : confirming;

    const footer = <Button icon="check" title="Check in now" onPress={() => setAsking('confirm')} />;
    return (
        <Screen title="Check-in" footer={footer}>
            {offline && <Notice icon="cloud-off-outline" title="No connection" text={OFFLINE_WORDS} />}
            <Card style={styles.clock}>
                <Text variant="label" ink="inkSoft">
                    {missed ? 'Was due at' : 'Check in by'}
                </Text>
                <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.time}>
                    {lagosClock(checkIn.dueAt)}
                </Text>
                <Status tone={tone} words={words} />
                {!missed && (
                    <Button
                        kind="plain"
                        size="small"
                        title={MORE_TIME}
                        onPress={() => setAsking('putOff')}
                        style={styles.more}
                    />
                )}
            </Card>
            {missed ? <ContactsNotified contacts={checkIn.contacts} /> : <CheckInPlan {...checkIn} />}
            <Section title={missed ? 'Their link shows' : 'Their link would show'}>
                <RowGroup>
                    <Row icon="note-text-outline" title="Your note" detail={checkIn.note || 'None'} />
                    {vehicles.map((name, index) => (
                        <Row key={index} icon="car-outline" title={name} detail="Where its tracker is" />
                    ))}
                </RowGroup>
            </Section>
            <PinGate
                open={Boolean(asking)}
                {...ask}
                onConfirm={(pin) => callOwner(action, { id: checkIn.id, pin }).then(() => showToast(done))}
                onClose={() => setAsking(null)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    clock: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.gutter },
    more: { marginTop: SPACE.md },
    time: { fontSize: 56, lineHeight: 64 },
});
