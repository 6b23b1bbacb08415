import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import LineMark from '../../../components/states/LineMark.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TONES } from '../../../constants/theme.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { usePalette } from '../../../hooks/usePalette.js';

/**
 * `entries` are `{ at, tone, title, body, event }`, oldest first. One on a later day than the first also shows its
 * date.
 */
export default function Timeline({ entries, Picture }) {
    const palette = usePalette();
    return (
        <Card role="list" style={styles.timeline}>
            {entries.map(({ at, tone, title, body, event }, index) => {
                const isLast = index === entries.length - 1;
                return (
                    <View key={index} role="listitem" style={styles.entry}>
                        <View style={styles.rail}>
                            <LineMark>
                                <View style={[styles.dot, { backgroundColor: palette[TONES[tone].ink] }]} />
                            </LineMark>
                            {!isLast && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
                        </View>
                        <View style={[styles.words, !isLast && styles.spaced]}>
                            <Text variant="small" ink="inkSoft">
                                {lagosMoment(at, entries[0].at)}
                            </Text>
                            <Text variant="strong">{title}</Text>
                            {Boolean(body) && <Text variant="small">{body}</Text>}
                            {event && Picture && <Picture event={event} />}
                        </View>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    timeline: { gap: 0 },
    entry: { flexDirection: 'row', gap: SPACE.md },
    rail: { alignItems: 'center' },
    dot: { width: 12, height: 12, borderRadius: RADIUS.capsule },
    line: { flex: 1, width: 2, borderRadius: RADIUS.capsule },
    words: { flex: 1 },
    spaced: { paddingBottom: SPACE.lg },
});
