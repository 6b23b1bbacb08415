import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';

import ActiveSos, { SosElsewhere } from './ActiveSos.jsx';
import InactiveSos from './InactiveSos.jsx';
import Button from '../../../../components/Button.jsx';
import Tappable from '../../../../components/Tappable.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, READING_WIDTH_PX, SOS_CIRCLE_PX, SPACE } from '../../../../constants/theme.js';
import { COUNTDOWN_MS } from '../../../../functions/shared/sos.js';
import { SECOND_MS } from '../../../../functions/shared/time.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { useNow } from '../../../../hooks/useNow.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { phoneNow } from '../../../../services/clock.js';
import { selectOffline } from '../../../../services/connection.js';
import { goBack } from '../../../../services/navigation.js';
import { callEmergency } from '../../../../services/systemApps.js';
import { clearToast, showToast } from '../../../../services/toast.js';
import { selectConcealed, selectRecipients, selectSosSession, selectSosElsewhere, sosCancelled } from '../../slice.js';
import { whoIsTexted } from '../../utils/words.js';

const FRAME_MS = 50;
const RING_SHARE_OF_HEIGHT = { usual: 0.29, cramped: 0.2 };
const RING = { cx: 50, cy: 50, r: 47, strokeWidth: 4.5, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

const cancel = (dispatch, getState) => {
    const { status, handedOver } = selectSosSession(getState()) ?? {};
    dispatch(sosCancelled(phoneNow()));
    // A tap just as the countdown ends is too late, and one that was handed to the server is not cancelled until it says so.
    if (status !== 'countdown' || handedOver) return;
    showToast('SOS cancelled', 'neutral');
    goBack();
};

function CountdownRing({ leftMs, seconds, size }) {
    const { onFill } = usePalette();
    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size} style={styles.drawing}>
                <Circle {...RING} stroke={onFill} strokeOpacity={0.22} />
                <Circle
                    {...RING}
                    stroke={onFill}
                    strokeLinecap="round"
                    strokeDasharray={[AROUND, AROUND]}
                    strokeDashoffset={AROUND * (1 - leftMs / COUNTDOWN_MS)}
                />
            </Svg>
            <Text
                role="timer"
                aria-live="assertive"
                variant="display"
                ink="onFill"
                allowFontScaling={false}
                style={{ fontSize: size * 0.54, lineHeight: size * 0.66 }}
            >
                {seconds}
            </Text>
        </View>
    );
}

export function Countdown({ session }) {
    const { alarmFill, onFill } = usePalette();
    const { height } = useWindowDimensions();
    const ringPx = height * RING_SHARE_OF_HEIGHT[useCramped() ? 'cramped' : 'usual'];
    const dispatch = useDispatch();
    const contacts = useSelector(selectRecipients);
    const offline = useSelector(selectOffline);
    const leftMs = Math.max(0, session.startedAt - useNow(FRAME_MS, phoneNow));
    const seconds = Math.ceil(leftMs / SECOND_MS);

    // A toast from before, such as "SOS cancelled", would pass for news of this SOS, and could cover Cancel.
    useEffect(clearToast, []);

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
                    <CountdownRing leftMs={leftMs} seconds={seconds} size={ringPx} />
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
                        {offline ? 'There is no data, but you can text from your SIM.' : 'You can put the phone away.'}
                        {'\n'}Only Cancel stops the SOS.
                    </Text>
                </View>
            </View>
        </SafeAreaView>
    );
}

export default function SosScreen() {
    const session = useSelector(selectSosSession);
    const concealed = useSelector(selectConcealed);
    const elsewhereId = useSelector(selectSosElsewhere);

    // When another phone's SOS ends on this screen, the screen must describe that one, and not this phone's last.
    const [watchedId, setWatchedId] = useState(null);
    const nowWatchedId = session ? null : (elsewhereId ?? watchedId);
    if (nowWatchedId !== watchedId) setWatchedId(nowWatchedId);

    if (concealed) return null;
    if (session?.status === 'countdown') return <Countdown session={session} />;
    if (session) return <ActiveSos session={session} />;
    return elsewhereId ? (
        <SosElsewhere key={elsewhereId} id={elsewhereId} />
    ) : (
        <InactiveSos endedElsewhereId={watchedId} />
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center' },
    column: { flex: 1, width: '100%', maxWidth: READING_WIDTH_PX, padding: SPACE.gutter, paddingBottom: 0 },
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    call: { alignSelf: 'flex-start' },
    middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.gutter, padding: SPACE.md },
    cancel: { minHeight: 72, justifyContent: 'center', borderRadius: RADIUS.capsule },
    // No button lies where an SOS button was, so a frightened second tap cannot cancel the first.
    underThumb: { minHeight: SOS_CIRCLE_PX + SPACE.gutter, justifyContent: 'center' },
});
