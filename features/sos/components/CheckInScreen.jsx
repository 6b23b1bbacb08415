import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import BeaconToggles, { useBeacons } from './BeaconToggles.jsx';
import ContactsNotified from './ContactsNotified.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Field from '../../../components/fields/Field.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import PinGate from '../../../components/safetyPin/PinGate.jsx';
import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { CHECK_IN_GRACE_MS, CHECK_IN_MORE_MS } from '../../../functions/shared/sos.js';
import { lagosClock, MINUTE_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useStepBack } from '../../../hooks/useStepBack.js';
import { selectOffline } from '../../../services/connection.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { checkInFormSchema, checkInSlice, checkInStatus, howSoon, nextTimeOf } from '../checkIn.js';
import { selectHasNoContacts, selectRecipients } from '../slice.js';
import { whoIsTexted } from '../utils/words.js';

function CheckInPlan({ dueAt, alertAt }) {
    const steps = [
        `At ${lagosClock(dueAt)} we will remind you, by notification and text.`,
        `At ${lagosClock(alertAt)} we will text ${whoIsTexted(useSelector(selectRecipients))}.`,
    ];
    return (
        <Section title="If you do not check in">
            <Card>
                <NumberedSteps steps={steps} />
                <Text variant="small" ink="inkSoft">
                    A check-in works even if this phone is off, and never reads your location.
                </Text>
            </Card>
        </Section>
    );
}

const SPANS_BY_MINUTES = { 30: '30 min', 60: '1 hour', 120: '2 hours', 240: '4 hours' };

const clockAfter = (minutes, now) => lagosClock(now + minutes * MINUTE_MS);

export function NewCheckIn() {
    const now = useNow();
    const [minutes, setMinutes] = useState('60');
    // A span counts from now, however long this screen stays open. Only a time that was typed stands still.
    const spanEnd = clockAfter(minutes, now);
    const form = useSchemaForm({
        schema: checkInFormSchema,
        defaultValues: { dueAt: spanEnd, note: '' },
        save: (checkIn) => callOwner('sos.startCheckIn', checkIn),
    });
    const [typed, note] = useWatch({ control: form.control, name: ['dueAt', 'note'] });
    const dueAt = nextTimeOf(typed, now);
    const [leaving, setLeaving] = useState(null);
    useStepBack(note.trim() && ((leave) => setLeaving({ leave })));

    function choose(chosen) {
        setMinutes(chosen);
        form.setValue('dueAt', clockAfter(chosen, now), { shouldValidate: true });
    }

    const footer = (
        <>
            <Notice text={form.problem} />
            <Button icon="timer-outline" title="Start check-in" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen title="Check-in" footer={footer}>
            <Text variant="title" level={2}>
                When will you arrive?
            </Text>
            <Segments
                label="Time from now"
                options={SPANS_BY_MINUTES}
                value={typed === spanEnd && minutes}
                onChange={choose}
            />
            <Field
                form={form}
                name="dueAt"
                label="Check in by"
                hint={dueAt && `That is ${lagosClock(dueAt)} Lagos time ${howSoon(dueAt, now)}.`}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                selectTextOnFocus
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('note')}
            />
            <Field
                form={form}
                name="note"
                label="Note (optional)"
                placeholder="Your route, who you are with, the taxi’s plate"
                hint="Your contacts see it only in an emergency."
                multiline
                textAlignVertical="top"
                onSubmitEditing={null}
            />
            {dueAt && <CheckInPlan dueAt={dueAt} alertAt={dueAt + CHECK_IN_GRACE_MS} />}
            <BeaconToggles />
            <LeaveDialog title="Leave without starting it?" leaving={leaving} onClose={() => setLeaving(null)} />
        </Screen>
    );
}

const MORE_TIME = `${CHECK_IN_MORE_MS / MINUTE_MS} more minutes`;
const OFFLINE_WORDS = 'Your check-in is still on. Get online to check in, or ring your contacts.';

const CONFIRM = { action: 'sos.confirmCheckIn', title: 'Check in?', confirm: 'Check in', done: 'Checked in' };
const ASKS = {
    confirm: { ...CONFIRM, text: 'This stops the check-in and deletes your note.' },
    confirmLate: { ...CONFIRM, text: 'Your contacts will be texted that you have checked in.' },
    putOff: {
        action: 'sos.putOffCheckIn',
        title: 'Running late?',
        text: `You will get ${MORE_TIME} to check in.`,
        confirm: 'Add time',
        done: 'Time added',
    },
};

function RunningCheckIn({ checkIn }) {
    const { tone, words } = checkInStatus(checkIn, useNow());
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
            <Section title={missed ? 'Your contacts can see' : 'Your contacts would see'}>
                <RowGroup>
                    <Row icon="note-text-outline" title="Your note" detail={checkIn.note || 'You did not write one.'} />
                    {vehicles.map((name, index) => (
                        <Row key={index} icon="car-outline" title={name} detail="Where this vehicle is" />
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

function NotReady({ hasNoContacts }) {
    return (
        <>
            <EmptyState
                icon="timer-outline"
                title={hasNoContacts ? 'Add a contact first' : 'Set a safety PIN first'}
                text={`If you do not check in on time, your contacts are texted. ${hasNoContacts ? 'You have none yet.' : 'Checking in takes your safety PIN.'}`}
            >
                {hasNoContacts && <Button title="Go to Contacts" onPress={() => router.dismissTo('/contacts')} />}
            </EmptyState>
            {!hasNoContacts && <SafetyPinOffer title="A safety PIN protects your home too" />}
        </>
    );
}

export default function CheckInScreen() {
    const { current, updatedAt } = useSelector(checkInSlice.selectSlice);
    const profile = useSelector(selectProfile);
    const hasNoContacts = useSelector(selectHasNoContacts);
    const loaded = Boolean(updatedAt && profile);

    if (current) return <RunningCheckIn checkIn={current} />;
    if (loaded && profile.hasSafetyPin && !hasNoContacts) return <NewCheckIn />;
    return (
        <Screen title="Check-in">
            {loaded ? <NotReady hasNoContacts={hasNoContacts} /> : <Loading what="your check-in" />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    clock: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.gutter },
    more: { marginTop: SPACE.md },
    time: { fontSize: 56, lineHeight: 64 },
});
