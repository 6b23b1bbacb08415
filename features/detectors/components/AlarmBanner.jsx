import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { alarmTitle } from '../../../functions/shared/detectors.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { selectAlarms } from '../slice.js';

export default function AlarmBanner() {
    const { alarmFill } = usePalette();
    const alarms = useSelector(selectAlarms);
    if (alarms.length === 0) return null;
    return (
        <Tappable onPress={() => router.navigate('/alarm')} style={[styles.banner, { backgroundColor: alarmFill }]}>
            <Icon name="alarm-light-outline" ink="onFill" />
            <Text variant="strong" ink="onFill" numberOfLines={3} style={styles.words}>
                {alarms.map((device) => `${alarmTitle(device)}: ${device.name}`).join('\n')}
            </Text>
            <Icon name="chevron-right" ink="onFill" />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        marginTop: SPACE.sm,
        padding: 14,
        borderRadius: RADIUS.md,
    },
    words: { flex: 1 },
});
