import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { useNow } from '../../../hooks/useNow.js';
import { kindAndPlace } from '../../devices/utils/describe.js';
import { alertTimes } from '../utils/detectorStatus.js';

/** Which detector, where and since when. It has a button of its own when it is one of several to dismiss. */
export default function AlertSource({ alert, onDismiss }) {
    const now = useNow();
    const detail = onDismiss ? 'small' : 'body';
    return (
        <View style={styles.source}>
            <View role="alert" style={styles.words}>
                <Text variant="name" ink="onFill">
                    {alert.name}
                </Text>
                <Text variant={detail} ink="onFill">
                    {kindAndPlace(alert)}
                </Text>
                <Text variant={detail} ink="onFill">
                    {alertTimes(alert, now)}
                    {alert.dismissed && ' · dismissed, not over'}
                </Text>
            </View>
            {onDismiss && (
                <Button
                    kind="onAlarmPlain"
                    size="small"
                    title="Dismiss"
                    label={`Dismiss alert: ${alert.name}`}
                    onPress={() => onDismiss(alert)}
                    style={styles.dismiss}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    source: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flex: 1 },
    dismiss: { paddingHorizontal: SPACE.md },
});
