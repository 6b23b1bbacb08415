import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import CountdownRing from './CountdownRing.jsx';
import Button from '../../../../components/Button.jsx';
import Tappable from '../../../../components/Tappable.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, READING_WIDTH_PX, SOS_CIRCLE_PX, SPACE } from '../../../../constants/metrics.js';
import { SECOND_MS } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { selectOffline } from '../../../../services/connection.js';
import { callEmergency } from '../../../../services/emergencyCall.js';
import { goBack } from '../../../../services/navigation.js';
import { showToast } from '../../../../services/toast.js';
import { selectRecipients, selectSession, sosCancelled } from '../../slice.js';
import { whoIsTexted } from '../../utils/words.js';

const FRAME_MS = 50;
const RING_SHARE = 0.29;

const cancel = (dispatch, getState) => {
    dispatch(sosCancelled(Date.now()));
    // A tap that lands just as the countdown ends is too late, and must not pass for a cancel.
    if (selectSession(getState())) return;
    showToast('SOS cancelled', 'neutral');
    goBack();
};

export default function Countdown({ session }) {
    const { alarmFill, onFill } = usePalette();
    const { height } = useWindowDimensions();
    const dispatch = useDispatch();
    const contacts = useSelector(selectRecipients);
    const offline = useSelector(selectOffline);
    const leftMs = Math.max(0, session.startedAt - useNow(FRAME_MS));
    const seconds = Math.ceil(leftMs / SECOND_MS);

    // One buzz a second tells a pocket that SOS was pressed by mistake.
    useEffect(() => void impactAsync(ImpactFeedbackStyle.Heavy), [seconds]);

    useEffect(() => {
        const back = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => back.remove();
    }, []);

    return (
        <SafeAreaView role="main" style={[styles.screen, { backgroundColor: alarmFill }]}>
            <StatusBar style="light" />
            <View style={styles.column}>
                <Button
                    kind="onAlarmPlain"
                    size="small"
                    icon="phone"
                    title="Call 112"
                    onPress={callEmergency}
                    style={styles.call}
                />
                <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
                    <Text variant="title" ink="onFill" level={1} centred>
                        Sending SOS in
                    </Text>
                    <CountdownRing leftMs={leftMs} seconds={seconds} size={height * RING_SHARE} />
                    <Text variant="strong" ink="onFill" centred>
                        To {whoIsTexted(contacts)}
                    </Text>
                </ScrollView>
                <Tappable onPress={() => dispatch(cancel)} style={[styles.cancel, { backgroundColor: onFill }]}>
                    <Text variant="title" ink="alarmFill" centred>
                        Cancel
                    </Text>
                </Tappable>
                <View style={styles.underThumb}>
                    <Text variant="small" ink="onFill" centred maxFontSizeMultiplier={1.4}>
                        {offline ? 'No data. Next you can text from your SIM.' : 'You can put the phone away.'}
                        {'\n'}Only Cancel stops it.
                    </Text>
                </View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center' },
    column: { flex: 1, width: '100%', maxWidth: READING_WIDTH_PX, padding: SPACE.gutter, paddingBottom: 0 },
    call: { alignSelf: 'flex-start' },
    middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.gutter, padding: SPACE.md },
    cancel: { minHeight: 72, justifyContent: 'center', borderRadius: RADIUS.capsule },
    // No button lies where an SOS button was, so a frightened second tap cannot cancel the first.
    underThumb: { minHeight: SOS_CIRCLE_PX + SPACE.gutter, justifyContent: 'center' },
});
