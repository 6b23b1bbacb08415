import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { kindAndPlace } from '../../devices/utils/describe.js';
import { alertTimes, sourceName } from '../utils/alarms.js';

/** Says which device raised the alert, where and when. It has its own Dismiss button when it is one of several. */
export default function AlertSource({ alert, roomy, onDismiss }) {
    const { onFill } = usePalette();
    const now = useNow();
    const [title, detail] = onDismiss ? ['strong', 'small'] : ['name', 'body'];
    return (
        <View style={[styles.source, onDismiss && styles.wrapping]}>
            {roomy && (
                <View style={[styles.badge, { backgroundColor: onFill }]}>
                    <Icon
                        name={KIND_LOOKS[alert.deviceKind].icon}
                        size={44}
                        ink={alert.test ? 'accentFill' : 'alarmFill'}
                    />
                </View>
            )}
            <View role="alert" style={styles.words}>
                <Text variant={title} ink="onFill">
                    {sourceName(alert)}
                </Text>
                <Text variant={detail} ink="onFill">
                    {kindAndPlace({ kind: alert.deviceKind, place: alert.place })}
                </Text>
                <Text variant={detail} ink="onFill">
                    {alertTimes(alert, now)}
                    {alert.dismissed && ', and still on'}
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
    badge: { marginRight: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.capsule },
    wrapping: { flexWrap: 'wrap' },
    words: { flex: 1, minWidth: 140 },
    dismiss: { paddingHorizontal: SPACE.md },
});
