import { StyleSheet, View } from 'react-native';

import Field from '../../../components/fields/Field.jsx';
import FieldProblem from '../../../components/fields/FieldProblem.jsx';
import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';

/** A day to pick from a calendar, beside a typed time. */
export default function MomentField({ form, name, label, moment, onPickDay }) {
    const palette = usePalette();
    const now = useNow();
    const problem = form.formState.errors[name]?.message;
    const dayWords = lagosDay(moment.day, now);
    const borderColor = problem ? palette.caution : palette.outline;

    return (
        <View style={styles.stack}>
            <View style={styles.pair}>
                <View style={[styles.stack, styles.day]}>
                    <Text variant="smallStrong" ink="inkSoft" aria-hidden>
                        {label} day
                    </Text>
                    <Tappable
                        label={`${label} day, ${dayWords}`}
                        onPress={() => onPickDay({ name, title: `${label} day` })}
                        style={[styles.capsule, { backgroundColor: palette.card, borderColor }]}
                    >
                        <Text style={styles.words}>{dayWords}</Text>
                        <Icon name="calendar-month-outline" size={20} ink="accent" />
                    </Tappable>
                </View>
                <View style={styles.time}>
                    <Field
                        form={form}
                        name={`${name}.time`}
                        label={`${label} time`}
                        keyboardType="numbers-and-punctuation"
                        autoCorrect={false}
                        selectTextOnFocus
                        onChangeText={(time) => form.put(`${name}.time`, time)}
                    />
                </View>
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
