import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AlertSource from './AlertSource.jsx';
import EndBreakIn from './EndBreakIn.jsx';
import MarkChecked from './MarkChecked.jsx';
import Responders from './Responders.jsx';
import SafetySteps from './SafetySteps.jsx';
import VehicleAlarm from './VehicleAlarm.jsx';
import Button from '../../../components/Button.jsx';
import SosButton from '../../../components/screen/SosButton.jsx';
import Text from '../../../components/Text.jsx';
import { FIXED_TEXT_SCALE, READING_WIDTH_PX, SMALL_SOS_PX, SPACE } from '../../../constants/theme.js';
import { INCIDENT_KINDS } from '../../../functions/shared/incidents.js';
import { useMay } from '../../../hooks/useMay.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectOffline } from '../../../services/connection.js';
import { goBack } from '../../../services/navigation.js';
import { callEmergency } from '../../../services/systemApps.js';
import { linesOf } from '../../../utils/titleFit.js';
import { selectAlerts } from '../selectors.js';
import { alarmSeen, alertDismissed, selectIncident } from '../slice.js';
import { alarmTitle, incidentRoute } from '../utils/alarms.js';

const ROOMY_HEIGHT_PX = 740;
// Below this, the margins and buttons shrink to leave the steps more of the screen.
const SHORT_HEIGHT_PX = 640;

/** A title that would wrap is set smaller, so that it does not push the steps down. */
function Headline({ alerts }) {
    const roomPx = useWindowDimensions().width - 2 * SPACE.gutter - SMALL_SOS_PX - SPACE.sm;
    const title = alerts.length === 1 ? alarmTitle(alerts[0]) : `${alerts.length} alarms`;
    const words = alerts[0].test ? 'TEST' : title;
    const variant = linesOf(words, 'display', roomPx) === 1 ? 'display' : 'title';
    return (
        <Text variant={variant} ink="onFill" level={1} maxFontSizeMultiplier={1.2} style={styles.fill}>
            {words}
        </Text>
    );
}

const kindsIn = (alerts) => Object.keys(INCIDENT_KINDS).filter((kind) => alerts.some((alert) => alert.kind === kind));

/**
 * Buttons for somebody who has dismissed the alert and come back to it. They are not shown the first time, so that
 * nothing distracts from the safety steps.
 */
function FollowUp({ alarm }) {
    const isListed = useSelector((state) => Boolean(selectIncident(state, alarm.incidentId)));
    const open = () => router.replace(incidentRoute(alarm.incidentId));
    return (
        <>
            {isListed && <Button kind="onAlarmPlain" size="small" title="See who was told" onPress={open} />}
            <MarkChecked alarm={alarm} kind="onAlarmPlain" size="small" />
        </>
    );
}

/** A picture is the quickest way to tell a burglar from a false alarm. */
function SeePictures({ alarm }) {
    const dispatch = useDispatch();
    const incident = useSelector((state) => selectIncident(state, alarm.incidentId));
    const may = useMay(incident);
    if (!incident?.events.some(({ data }) => data?.stillId) || !may('history')) return null;

    function open() {
        // Otherwise the alert would open again over the pictures.
        dispatch(alertDismissed(alarm));
        router.replace(incidentRoute(alarm.incidentId));
    }

    return <Button kind="onAlarmPlain" size="small" icon="cctv" title="See the pictures" onPress={open} />;
}

export default function AlarmScreen() {
    const palette = usePalette();
    const dispatch = useDispatch();
    const alerts = useSelector(selectAlerts);
    const offline = useSelector(selectOffline);
    const focused = useIsFocused();
    const incident = useSelector((state) => selectIncident(state, alerts[0]?.incidentId));
    const hasResponders = Boolean(incident && (incident.people.length > 1 || incident.contact));
    // The steps are drawn large only when nothing else needs the room. An alert that names its home is likely to get
    // responders when its incident arrives, so it starts small, and the steps do not shrink while they are being read.
    const isAlone = alerts.length === 1 && !alerts[0].homeName && !hasResponders && alerts[0].deviceKind !== 'tracker';
    const { height } = useWindowDimensions();
    const [roomy, isShort] = [height >= ROOMY_HEIGHT_PX && isAlone, height < SHORT_HEIGHT_PX];
    const open = alerts.filter((alert) => !alert.dismissed);

    // The banner reopens this screen with everything dismissed, so that alone must not close it.
    const [leaving, setLeaving] = useState(false);
    const done = alerts.length === 0 || (leaving && open.length === 0);
    useFocusEffect(useCallback(() => void (done && goBack()), [done]));
    if (alerts.length === 0) return null;

    function dismiss(alert) {
        if (alert) dispatch(alertDismissed(alert));
        setLeaving(true);
    }

    function call() {
        for (const alarm of alerts) dispatch(alarmSeen(alarm));
        callEmergency();
    }

    const { test } = alerts[0];
    const note = test
        ? 'This is only a test. A real alarm is red.'
        : offline && 'This phone is offline. Treat the alarm as still on.';
    // The address stays above the call button, except on a short screen, where it scrolls to leave the steps more room.
    const address = Boolean(incident?.address) && (
        <Text variant="small" ink="onFill" centred={!isShort} maxFontSizeMultiplier={FIXED_TEXT_SCALE} selectable>
            Give 112 this address: {incident.address}
        </Text>
    );
    return (
        <SafeAreaView
            role="main"
            style={[styles.screen, { backgroundColor: palette[test ? 'accentFill' : 'alarmFill'] }]}
        >
            {focused && <StatusBar style="light" />}
            <View style={[styles.column, isShort && styles.short]}>
                <View style={styles.top}>
                    <Headline alerts={alerts} />
                    <SosButton ring="onFill" />
                </View>
                <ScrollView
                    tabIndex={0}
                    persistentScrollbar
                    contentContainerStyle={roomy ? styles.roomy : styles.tight}
                >
                    {alerts.map((alert) => (
                        <AlertSource
                            key={alert.incidentId}
                            alert={alert}
                            roomy={roomy}
                            onDismiss={open.length > 1 && !alert.dismissed && dismiss}
                        />
                    ))}
                    {alerts.map((alert) => (
                        <VehicleAlarm key={alert.incidentId} alarm={alert} isOneOfSeveral={alerts.length > 1} />
                    ))}
                    {kindsIn(alerts).map((kind) => (
                        <SafetySteps
                            key={kind}
                            alerts={alerts.filter((alert) => alert.kind === kind)}
                            roomy={roomy}
                            test={test}
                        />
                    ))}
                    {note && (
                        <Text variant="smallStrong" ink="onFill">
                            {note}
                        </Text>
                    )}
                    {alerts.map((alert) => (
                        <SeePictures key={alert.incidentId} alarm={alert} />
                    ))}
                    {alerts.map(({ incidentId }) => (
                        <EndBreakIn key={incidentId} incidentId={incidentId} kind="onAlarmPlain" size="small" />
                    ))}
                    {hasResponders && <Responders incident={incident} />}
                    {isShort && address}
                    {alerts.length === 1 && open.length === 0 && !leaving && <FollowUp alarm={alerts[0]} />}
                </ScrollView>
                {!isShort && address}
                {!test && (
                    <Button
                        kind="onAlarm"
                        size={isShort ? 'regular' : 'large'}
                        icon="phone"
                        title="Call emergency 112"
                        onPress={call}
                    />
                )}
                {open.length <= 1 && (
                    // Keyed, so that a press which began on one alert cannot land on another that has just replaced it.
                    <Button
                        key={open[0]?.since}
                        kind="onAlarmPlain"
                        size={isShort ? 'small' : 'regular'}
                        title="Dismiss alert"
                        onPress={() => dismiss(open[0])}
                    />
                )}
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center' },
    fill: { flex: 1 },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: READING_WIDTH_PX,
        maxHeight: 860,
        alignSelf: 'center',
        gap: SPACE.md,
        padding: SPACE.gutter,
    },
    short: { gap: SPACE.sm, paddingVertical: SPACE.md },
    roomy: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gutter },
    tight: { gap: SPACE.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
