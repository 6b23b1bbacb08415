import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MonthCalendar from './MonthCalendar.jsx';
import Field from '../../../components/fields/Field.jsx';
import FieldProblem from '../../../components/fields/FieldProblem.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';

/** A typed time of day, for a row of fields. */
export function TimeField(field) {
    return (
        <View style={styles.time}>
            <Field keyboardType="numbers-and-punctuation" autoCorrect={false} selectTextOnFocus {...field} />
        </View>
    );
}

/** A day to pick from a calendar, beside a typed time unless it counts `wholeDays`. `value` is a moment. */
export default function MomentField({ form, name, label, value, wholeDays, onChange }) {
    const palette = usePalette();
    const now = useNow();
    const [picking, setPicking] = useState(false);
    const problem = form.formState.errors[name]?.message;
    const dayWords = lagosDay(value.day, now);
    const borderColor = problem ? palette.caution : palette.outline;

    function pick(day) {
        onChange({ ...value, day });
        setPicking(false);
    }

    return (
        <View style={styles.stack}>
            <View style={styles.pair}>
                <View style={[styles.stack, styles.day]}>
                    <Text variant="smallStrong" ink="inkSoft" aria-hidden>
                        {label} day
                    </Text>
                    <Tappable
                        label={`${label} day, ${dayWords}`}
                        onPress={() => setPicking(true)}
                        style={[styles.capsule, { backgroundColor: palette.card, borderColor }]}
                    >
                        <Text style={styles.words}>{dayWords}</Text>
                        <Icon name="calendar-month-outline" size={20} ink="accent" />
                    </Tappable>
                </View>
                {!wholeDays && (
                    <TimeField
                        form={form}
                        name={`${name}.time`}
                        label={`${label} time`}
                        value={value.time}
                        onChangeText={(time) => onChange({ ...value, time })}
                    />
                )}
            </View>
            <FieldProblem words={problem} />
            <Sheet open={picking} title={`${label} day`} onClose={() => setPicking(false)}>
                <MonthCalendar value={value.day} onChange={pick} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 6 },
    pair: { flexDirection: 'row', gap: SPACE.sm },
    day: { flex: 3 },
    time: { flex: 2 },
    capsule: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 54,
        paddingLeft: SPACE.gutter,
        paddingRight: SPACE.lg,
        borderRadius: RADIUS.xl,
        borderWidth: 1,
    },
    words: { flex: 1 },
});
