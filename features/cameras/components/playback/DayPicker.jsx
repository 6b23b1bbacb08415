import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/IconButton.jsx';
import Text from '../../../../components/Text.jsx';
import { SPACE, TOUCH_PX } from '../../../../constants/theme.js';
import { DAY_MS, lagosDay } from '../../../../functions/shared/time.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { useNow } from '../../../../hooks/useNow.js';

export default function DayPicker({ day, oldestAt, count, onChange }) {
    const now = useNow();
    const cramped = useCramped();
    return (
        <View style={[styles.picker, cramped && styles.tight]}>
            <View style={styles.end}>
                {Boolean(oldestAt) && oldestAt < day && (
                    <IconButton icon="chevron-left" label="Day before" onPress={() => onChange(day - DAY_MS)} />
                )}
            </View>
            <View aria-live="polite" style={styles.words}>
                <Text variant={cramped ? 'strong' : 'heading'} level={2} centred>
                    {lagosDay(day, now)}
                </Text>
                {count > 0 && (
                    <Text variant="small" ink="inkSoft" centred>
                        {count === 1 ? '1 recording' : `${count} recordings`}
                    </Text>
                )}
            </View>
            <View style={styles.end}>
                {day + DAY_MS <= now && (
                    <IconButton icon="chevron-right" label="Day after" onPress={() => onChange(day + DAY_MS)} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
    tight: { paddingHorizontal: SPACE.xs },
    end: { width: TOUCH_PX, height: TOUCH_PX },
    words: { flex: 1 },
});
