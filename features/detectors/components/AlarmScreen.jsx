import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import SosButton from '../../../components/SosButton.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { alarmTitle } from '../../../functions/shared/detectors.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { callEmergency } from '../../../services/emergencyCall.js';
import { goBack } from '../../../services/navigation.js';
import { kindAndPlace } from '../../devices/utils/describe.js';
import { alertsDismissed, selectAlarms } from '../slice.js';

export default function AlarmScreen() {
    const { alarmFill } = usePalette();
    const dispatch = useDispatch();
    const alarms = useSelector(selectAlarms);
    const now = useNow();
    const over = alarms.length === 0;

    useFocusEffect(useCallback(() => void (over && goBack()), [over]));

    function dismiss() {
        dispatch(alertsDismissed(alarms));
        goBack();
    }

    return (
        <SafeAreaView role="main" style={[styles.screen, { backgroundColor: alarmFill }]}>
            <View style={styles.top}>
                <Icon name="alarm-light-outline" size={52} ink="onFill" />
                <SosButton ring="onFill" />
            </View>
            <ScrollView contentContainerStyle={styles.alarms}>
                {alarms.map((device) => (
                    <View key={device.id} role="alert">
                        <Text variant="display" ink="onFill" level={1}>
                            {alarmTitle(device)}
                        </Text>
                        <Text variant="name" ink="onFill">
                            {device.name}
                        </Text>
                        <Text ink="onFill">
                            {kindAndPlace(device)} · {lagosMoment(device.detector.alarmSince, now)}
                        </Text>
                    </View>
                ))}
            </ScrollView>
            <Button kind="onAlarm" size="large" icon="phone" title="Call emergency 112" onPress={callEmergency} />
            <Button kind="onAlarmPlain" title="Dismiss alert" onPress={dismiss} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: SPACE.md, padding: SPACE.gutter },
    top: { flexDirection: 'row', justifyContent: 'space-between' },
    alarms: { gap: SPACE.gutter },
});
