import { StyleSheet, View } from 'react-native';

import Icon from '../../../../components/Icon.jsx';
import IconButton from '../../../../components/IconButton.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../../constants/metrics.js';
import { SECOND_MS, stopwatch } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { usePalette } from '../../../../hooks/usePalette.js';

export default function SosHeadline({ startedAt, summary, onHide }) {
    const { alarmFill, onFill } = usePalette();
    const now = useNow(SECOND_MS);
    return (
        <View style={[styles.card, { backgroundColor: alarmFill }]}>
            <View style={styles.state}>
                <Icon name="access-point" ink="onFill" />
                <Text variant="heading" ink="onFill" level={1}>
                    SOS active
                </Text>
            </View>
            {Boolean(startedAt) && (
                <Text role="timer" variant="display" ink="onFill" maxFontSizeMultiplier={1.2} style={styles.elapsed}>
                    {stopwatch(now - startedAt)}
                </Text>
            )}
            <Text variant="strong" ink="onFill" aria-live="polite">
                {summary}
            </Text>
            {onHide && (
                <IconButton
                    icon="chevron-down"
                    ink="onFill"
                    label="Hide this screen. The SOS goes on"
                    onPress={onHide}
                    style={[styles.hide, { backgroundColor: alarmFill, borderColor: onFill }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: SPACE.md, padding: SPACE.gutter, paddingVertical: SPACE.lg, borderRadius: RADIUS.xl },
    state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginRight: 52 },
    elapsed: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
    hide: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
});
