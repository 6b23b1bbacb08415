import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import EndBreakIn from './EndBreakIn.jsx';
import MarkChecked from './MarkChecked.jsx';
import Timeline from './Timeline.jsx';
import { EndVehicleAlarm } from './VehicleAlarm.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import IconButton from '../../../components/IconButton.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE, TONES } from '../../../constants/theme.js';
import { alarmOf, incidentPath } from '../../../functions/shared/incidents.js';
import { lagosClock, lagosDay } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useLiveDocument } from '../../../hooks/useLiveData.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectMemberships } from '../../../services/memberships.js';
import { goTo } from '../../../services/navigation.js';
import { selectUid } from '../../../services/session.js';
import { callNumber } from '../../../services/systemApps.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevice } from '../../devices/slice.js';
import { deviceRoute, kindAndPlace } from '../../devices/utils/describe.js';
import { selectHasSeen } from '../selectors.js';
import { alarmSeen, selectIncident, selectIncidentsUpdatedAt } from '../slice.js';
import { alarmTitle } from '../utils/alarms.js';
import { nameOf, summaryOf, timelineOf, toldLines } from '../utils/incidentWords.js';

function Summary({ incident, now }) {
    const { tone, icon, headline, text } = summaryOf(incident, now);
    return (
        <Card>
            <View style={styles.headline}>
                {!useCramped() && <IconBadge icon={icon} tone={tone} size={56} />}
                <Text variant="title" ink={TONES[tone].ink} level={2} aria-live="polite" style={styles.words}>
                    {headline}
                </Text>
            </View>
            <Text>{text}</Text>
            {incident.alarmCount > 1 && <Status tone="caution" words={`It went off ${incident.alarmCount} times`} />}
        </Card>
    );
}

/** The one thing to do next, or null once the incident is over and has been seen. */
function useNextAction(incident, uid) {
    const dispatch = useDispatch();
    const seen = useSelector((state) => selectHasSeen(state, incident));
    const alarm = alarmOf(incident, uid);
    if (incident.status === 'active') {
        return <Button kind="alarm" icon="alarm-light-outline" title="See what to do" onPress={goTo('/alarm')} />;
    }
    if (!seen)
        return <Button icon="eye-check-outline" title="I have seen this" onPress={() => dispatch(alarmSeen(alarm))} />;
    return incident.status === 'cleared' ? <MarkChecked alarm={alarm} cleared /> : null;
}

const callButton = (person, uid) =>
    person.id !== uid && (
        <IconButton
            icon="phone-outline"
            label={`Call ${nameOf(person, uid)}`}
            onPress={() => callNumber(person.phone)}
        />
    );

function Incident({ incident, uid, Picture }) {
    const now = useNow();
    const device = useSelector((state) => selectDevice(state, incident.deviceId));
    const when = `${lagosDay(incident.startedAt, now)}, ${lagosClock(incident.startedAt)}`;
    const source = device ?? incident.device;
    return (
        <Screen
            title={alarmTitle(incident)}
            subtitle={incident.home ? `${incident.home.name} · ${when}` : when}
            footer={useNextAction(incident, uid)}
        >
            <OfflineNotice updatedAt={useSelector(selectIncidentsUpdatedAt)} />
            <Summary incident={incident} now={now} />
            {incident.status === 'active' && <MarkChecked alarm={alarmOf(incident, uid)} kind="plain" />}
            {incident.status === 'active' && <EndVehicleAlarm alarm={incident} kind="plain" />}
            <EndBreakIn incidentId={incident.id} kind="plain" />
            <RowGroup>
                <Row
                    icon={KIND_LOOKS[source.kind].icon}
                    title={source.name}
                    detail={kindAndPlace(source)}
                    onPress={device && goTo(deviceRoute(device))}
                />
            </RowGroup>
            <Section title="What happened">
                <Timeline entries={timelineOf(incident, uid)} Picture={Picture} />
            </Section>
            <Section title="Who was told">
                <RowGroup>
                    {incident.people.map((person) => (
                        <PersonRow key={person.id} name={nameOf(person, uid)} end={callButton(person, uid)}>
                            {toldLines(incident, person, now).map((line) => (
                                <Status key={line.words} quiet {...line} />
                            ))}
                        </PersonRow>
                    ))}
                </RowGroup>
            </Section>
        </Screen>
    );
}

/** One that is too old to be kept on the phone is listened to only while this screen shows. */
function OlderIncident({ id, homeId, uid, Picture }) {
    const ownerId = useSelector((state) => selectMemberships(state)[homeId]?.ownerId) ?? uid;
    const incident = useLiveDocument(incidentPath({ ownerId, id: encodeURIComponent(id) }));
    if (incident) return <Incident {...{ incident, uid, Picture }} />;
    return (
        <Screen title="Alarm">
            {incident === null ? (
                <EmptyState
                    icon="history"
                    tone="neutral"
                    title="No record of this alarm"
                    text="Alarms are kept for 90 days."
                >
                    <Button kind="plain" title="Go to Activity" onPress={goTo('/activity')} />
                </EmptyState>
            ) : (
                <Loading what="this alarm" />
            )}
        </Screen>
    );
}

/** `Picture` draws the picture of an `event` in the timeline that has one. */
export default function IncidentScreen({ Picture }) {
    const { id, home: homeId } = useLocalSearchParams();
    // Kept in state, because the screen renders once more after a sign-out has cleared the uid.
    const [uid] = useState(useSelector(selectUid));
    const incident = useSelector((state) => selectIncident(state, id));
    return incident ? (
        <Incident {...{ incident, uid, Picture }} />
    ) : (
        <OlderIncident {...{ id, homeId, uid, Picture }} />
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    words: { flex: 1 },
});
