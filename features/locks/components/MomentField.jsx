import { StyleSheet, View } from 'react-native';

import MonthCalendar from './MonthCalendar.jsx';
import { TimeField } from '../../../components/fields/Field.jsx';
import { FieldProblem } from '../../../components/fields/FieldParts.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';

/** The calendar that a `MomentField` asked for through `onPickDay`. It takes the place of the form's sheet. */
export function CalendarSheet({ picking, onClose }) {
    function pick(day) {
        picking.onPick(day);
        onClose();
    }
    return (
        <Sheet open title={picking.title} onClose={onClose}>
            <MonthCalendar value={picking.day} onChange={pick} />
        </Sheet>
    );
}

/** A day to pick from a calendar, beside a typed time unless it counts `wholeDays`. `value` is `{ day, time }`. */
export default function MomentField({ form, name, label, value, wholeDays, onChange, onPickDay }) {
    const palette = usePalette();
    const now = useNow();
    const problem = form.formState.errors[name]?.message;
    const dayWords = lagosDay(value.day, now);
    const borderColor = problem ? palette.caution : palette.outline;

    const pickDay = () =>
        onPickDay({ title: `${label} day`, day: value.day, onPick: (day) => onChange({ ...value, day }) });

    return (
        <View style={styles.stack}>
            <View style={styles.pair}>
                <View style={[styles.stack, styles.day]}>
                    <Text variant="smallStrong" ink="inkSoft" aria-hidden>
                        {label} day
                    </Text>
                    <Tappable
                        label={`${label} day, ${dayWords}`}
                        onPress={pickDay}
                        style={[styles.capsule, { backgroundColor: palette.card, borderColor }]}
                    >
                        <Text style={styles.words}>{dayWords}</Text>
                        <Icon name="calendar-month-outline" size={20} ink="accent" />
                    </Tappable>
                </View>
                {!wholeDays && (
                    <View style={styles.time}>
                        <TimeField
                            form={form}
                            name={`${name}.time`}
                            label={`${label} time`}
                            value={value.time}
                            onChangeText={(time) => onChange({ ...value, time })}
                        />
                    </View>
                )}
            </View>
            <FieldProblem words={problem} />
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
