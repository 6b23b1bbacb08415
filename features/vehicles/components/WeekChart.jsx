import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Status from '../../../components/states/Status.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/theme.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { totalsOf } from '../utils/dayStory.js';
import { distanceWords, durationWords, tripCountWords } from '../utils/tripWords.js';

const TALLEST_PX = 56;
const SHORTEST_PX = 5;
// Seven names share one line, so they have little room to grow.
const DAY_TEXT_SCALE = 1.1;

// The two differ in width too, so that colour is not the only sign of which is which.
const SERIES = [
    { field: 'distanceKm', ink: 'accent', width: 14 },
    { field: 'drivingMs', ink: 'live', width: 6 },
];

export const daySummary = ({ trips, distanceKm, drivingMs }) =>
    [
        tripCountWords(trips.length),
        ...(trips.length > 0 ? [distanceWords(distanceKm), durationWords(drivingMs)] : []),
    ].join(' · ');

function Bars({ day, days }) {
    const palette = usePalette();
    if (day.trips.length === 0) return <View style={[styles.none, { backgroundColor: palette.outline }]} />;
    return SERIES.map(({ field, ink, width }) => {
        const share = day[field] / Math.max(1e-9, ...days.map((each) => each[field]));
        const look = { width, height: Math.max(SHORTEST_PX, share * TALLEST_PX), backgroundColor: palette[ink] };
        return <View key={field} style={[styles.bar, look]} />;
    });
}

function DayColumn({ day, days, chosen, onChoose }) {
    const palette = usePalette();
    const cramped = useCramped();
    const dayText = { ink: chosen ? 'ink' : 'inkSoft', numberOfLines: 1, maxFontSizeMultiplier: DAY_TEXT_SCALE };
    return (
        <Tappable
            role="radio"
            aria-checked={chosen}
            label={`${formatLagos(day.startAt, 'EEEE d MMMM')}: ${daySummary(day)}`}
            onPress={() => onChoose(day.startAt)}
            style={[styles.day, chosen && { backgroundColor: palette.accentTint, borderColor: palette.accent }]}
        >
            <View style={styles.bars}>
                <Bars day={day} days={days} />
            </View>
            <Text variant="small" {...dayText}>
                {formatLagos(day.startAt, cramped ? 'EEEEE' : 'EEE')}
            </Text>
            <Text variant="smallStrong" {...dayText}>
                {formatLagos(day.startAt, 'd')}
            </Text>
        </Tappable>
    );
}

/**
 * Each day's distance and driving time as a pair of bars. A tap on a pair chooses that day. An arrow shows only when
 * there is an earlier or a later week to go to.
 */
export default function WeekChart({ title, days, chosenAt, onChoose, onEarlier, onLater }) {
    const trips = days.flatMap((day) => day.trips);
    const { distanceKm, drivingMs } = totalsOf(trips);
    return (
        <Card flush>
            <View style={styles.top}>
                <View style={styles.words}>
                    <Text variant="heading" level={2}>
                        {title}
                    </Text>
                    {trips.length > 0 && (
                        <View style={styles.totals}>
                            <Status tone="accent" words={distanceWords(distanceKm)} />
                            <Status tone="live" words={`${durationWords(drivingMs)} of driving`} />
                        </View>
                    )}
                </View>
                {onEarlier && <IconButton icon="chevron-left" label="Earlier trips" onPress={onEarlier} />}
                {onLater && <IconButton icon="chevron-right" label="Later trips" onPress={onLater} />}
            </View>
            <View role="radiogroup" aria-label="Day" style={styles.days}>
                {days.map((day) => (
                    <DayColumn
                        key={day.startAt}
                        day={day}
                        days={days}
                        chosen={day.startAt === chosenAt}
                        onChoose={onChoose}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', gap: SPACE.xs, padding: SPACE.lg, paddingRight: SPACE.md, paddingBottom: SPACE.sm },
    words: { flex: 1, justifyContent: 'center', gap: 2, minHeight: TOUCH_PX },
    totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
    days: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: 6 },
    day: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: SPACE.sm,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.md,
    },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: TALLEST_PX, marginBottom: 6 },
    bar: { borderRadius: 2, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
    none: { width: 10, height: 2, borderRadius: 1 },
});
