import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/theme.js';
import { formatLagos, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { inRows } from '../../../utils/inRows.js';
import { monthGrid, monthStart } from '../utils/moments.js';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DISC_PX = 42;

/** Picks a Lagos day from today on. */
export default function MonthCalendar({ value, onChange }) {
    const now = useNow();
    const palette = usePalette();
    const [month, setMonth] = useState(() => monthStart(value));
    const today = lagosDayStart(now);
    const turn = (months) => setMonth(monthStart(month, months));

    function drawDay(day, place) {
        if (day === null) return <View key={place} style={styles.cell} />;
        const [chosen, past] = [day === value, day < today];
        const fill = (chosen && palette.accentFill) || (day === today && palette.accentTint);
        return (
            <Tappable
                key={place}
                role="radio"
                aria-checked={chosen}
                label={formatLagos(day, 'EEEE d MMMM')}
                disabled={past}
                onPress={() => onChange(day)}
                style={styles.cell}
            >
                {fill && <View style={[styles.disc, { backgroundColor: fill }]} />}
                <Text
                    variant={past ? 'small' : 'strong'}
                    ink={(chosen && 'onFill') || (past ? 'inkSoft' : 'ink')}
                    maxFontSizeMultiplier={1.4}
                    style={past && styles.past}
                >
                    {formatLagos(day, 'd')}
                </Text>
            </Tappable>
        );
    }

    return (
        <View style={styles.calendar}>
            <View style={[styles.week, styles.heading]}>
                <View style={styles.arrow}>
                    {month > monthStart(now) && (
                        <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
                    )}
                </View>
                <Text variant="strong" centred aria-live="polite" style={styles.share}>
                    {formatLagos(month, 'MMMM y')}
                </Text>
                <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
            </View>
            <View aria-hidden style={styles.week}>
                {WEEKDAYS.map((weekday) => (
                    <Text
                        key={weekday}
                        variant="small"
                        ink="inkSoft"
                        centred
                        maxFontSizeMultiplier={1.4}
                        style={styles.share}
                    >
                        {weekday}
                    </Text>
                ))}
            </View>
            {inRows(monthGrid(month), WEEKDAYS.length).map((week, index) => (
                <View key={index} style={styles.week}>
                    {week.map(drawDay)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // The calendar extends into the sheet's side margins, so that a day is wide enough for a thumb on the smallest
    // phone.
    calendar: { marginHorizontal: -SPACE.lg },
    heading: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
    week: { flexDirection: 'row', alignItems: 'center' },
    share: { flex: 1 },
    cell: { flex: 1, height: TOUCH_PX, alignItems: 'center', justifyContent: 'center' },
    disc: { position: 'absolute', width: DISC_PX, height: DISC_PX, borderRadius: RADIUS.capsule },
    arrow: { width: TOUCH_PX },
    past: { textDecorationLine: 'line-through' },
});
