import { StyleSheet, View } from 'react-native';

import { FieldProblem } from './FieldParts.jsx';
import { FIXED_TEXT_SCALE, RADIUS, SPACE, TOUCH_PX } from '../../constants/theme.js';
import { EVERY_DAY } from '../../functions/shared/weeklyHours.js';
import { usePalette } from '../../hooks/usePalette.js';
import { dayName } from '../../utils/weeklyWords.js';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

const DISC_PX = 40;

/** Chooses any days of the week. `value` lists them in order, from 1 for Monday. */
export default function WeekdayPicker({ value, problem, onChange }) {
    const palette = usePalette();

    function drawDay(day) {
        const chosen = value.includes(day);
        const look = {
            backgroundColor: palette[chosen ? 'accentFill' : 'card'],
            borderColor: palette[chosen ? 'accentFill' : 'outline'],
        };
        return (
            <Tappable
                key={day}
                role="checkbox"
                aria-checked={chosen}
                label={dayName(day)}
                onPress={() => onChange(EVERY_DAY.filter((each) => (each === day ? !chosen : value.includes(each))))}
                style={styles.cell}
            >
                <View style={[styles.disc, look]}>
                    <Text
                        variant="smallStrong"
                        ink={chosen ? 'onFill' : 'inkSoft'}
                        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                    >
                        {dayName(day).slice(0, 2)}
                    </Text>
                </View>
            </Tappable>
        );
    }

    return (
        <View>
            <View role="group" aria-label="Days" style={styles.week}>
                {EVERY_DAY.map(drawDay)}
            </View>
            <FieldProblem words={problem} />
        </View>
    );
}

const styles = StyleSheet.create({
    // The row extends into the screen's side margins, so that a day is wide enough for a thumb on the smallest phone.
    week: { flexDirection: 'row', marginHorizontal: -SPACE.lg + 2 },
    cell: { flex: 1, height: TOUCH_PX, alignItems: 'center', justifyContent: 'center' },
    disc: {
        width: DISC_PX,
        maxWidth: '100%',
        height: DISC_PX,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.capsule,
    },
});
