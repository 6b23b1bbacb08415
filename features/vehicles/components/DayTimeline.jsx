import { StyleSheet, View } from 'react-native';

import Tags from './Tags.jsx';
import TripSketch from './TripSketch.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { HOUR_MS, lagosClock } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { isUnnamedPlace } from '../utils/dayStory.js';
import { distanceWords, durationWords, tagsOf, timesWords, tripTimes } from '../utils/tripWords.js';

const NODE_PX = 36;
const RAIL_PX = 4;
const LONG_STOP_MS = HOUR_MS;

const PLACE_ICONS = [
    [/school|cr[eè]che|college|academy|universit/i, 'school'],
    [/office|work/i, 'briefcase'],
    [/market|shop|mall|store/i, 'storefront'],
    [/church|chapel|parish/i, 'church'],
    [/mosque|masjid/i, 'mosque'],
    [/hospital|clinic/i, 'hospital-box'],
    [/home|house/i, 'home'],
];

const iconOf = (name) => PLACE_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? 'map-marker';

/** The column at the left of an entry: its `node`, if it has one, and then a line in the colour `ink` to the next. */
function Rail({ node, ink }) {
    const palette = usePalette();
    return (
        <View aria-hidden style={styles.rail}>
            {node}
            {ink && <View style={[styles.line, { backgroundColor: palette[ink] }]} />}
        </View>
    );
}

function StopNode({ spot }) {
    const palette = usePalette();
    if (!spot.number) {
        return (
            <View style={[styles.node, { backgroundColor: palette.accentFill, borderColor: palette.accent }]}>
                <Icon name={iconOf(spot.name)} size={18} ink="onFill" />
            </View>
        );
    }
    return (
        <View style={[styles.node, { backgroundColor: palette.card, borderColor: palette.accent }]}>
            <Text variant="smallStrong" ink="accent" allowFontScaling={false}>
                {spot.number}
            </Text>
        </View>
    );
}

function stayWords({ arrivedAt, leftAt }, isLong) {
    if (!arrivedAt) return `Left at ${lagosClock(leftAt)}`;
    if (!leftAt) return `Arrived at ${lagosClock(arrivedAt)}`;
    return timesWords(arrivedAt, leftAt) + (isLong ? '' : ` · ${durationWords(leftAt - arrivedAt)}`);
}

function StopEntry({ entry, railInk, places }) {
    const { spot } = entry;
    const saving = useWrite(() => places.save(spot));
    const stayedMs = entry.leftAt - entry.arrivedAt;
    const isLong = stayedMs >= LONG_STOP_MS;
    const action = { kind: 'quiet', size: 'small', style: styles.action };
    return (
        <View style={styles.entry}>
            <Rail node={<StopNode spot={spot} />} ink={railInk} />
            <View style={styles.stop}>
                <View accessible>
                    <Text variant="strong">{spot.areaName ? `${spot.name}, in ${spot.areaName}` : spot.name}</Text>
                    <Text variant="small" ink="inkSoft">
                        {stayWords(entry, isLong)}
                    </Text>
                </View>
                {isLong && (
                    <Tags tags={[{ tone: 'live', icon: 'parking', words: `Parked for ${durationWords(stayedMs)}` }]} />
                )}
                {places && spot.number && (
                    <Button
                        {...action}
                        icon="map-marker-plus-outline"
                        title="Save as a place"
                        accessibilityHint={spot.name}
                        busy={saving.busy}
                        onPress={saving.run}
                    />
                )}
                {places && isUnnamedPlace(spot) && (
                    <Button
                        {...action}
                        icon="pencil-outline"
                        title="Name this place"
                        onPress={() => places.rename(spot)}
                    />
                )}
            </View>
        </View>
    );
}

function TripEntry({ entry: { trip, title }, railInk, drivingAlerts, onOpenTrip }) {
    const palette = usePalette();
    const cramped = useCramped();
    return (
        <View style={styles.entry}>
            <Rail ink={railInk} />
            <Tappable
                onPress={() => onOpenTrip(trip.id)}
                style={[styles.trip, { backgroundColor: palette.page, borderColor: palette.hairline }]}
            >
                <View style={styles.tripTop}>
                    <View style={styles.tripWords}>
                        <Text variant="smallStrong">{title}</Text>
                        <Text variant="small" ink="inkSoft">
                            {tripTimes(trip)}
                        </Text>
                        <Text variant="small" ink="inkSoft">
                            {distanceWords(trip.distanceKm)} · {durationWords(trip.endAt - trip.startAt)}
                        </Text>
                    </View>
                    {!cramped && <TripSketch sketch={trip.sketch} />}
                </View>
                <Tags tags={tagsOf(trip, drivingAlerts)} />
            </Tappable>
        </View>
    );
}

function GapEntry({ railInk }) {
    return (
        <View style={styles.entry}>
            <Rail ink={railInk} />
            <Text variant="small" ink="inkSoft" style={styles.gap}>
                The vehicle moved, but its tracker recorded no trip.
            </Text>
        </View>
    );
}

const ENTRIES = { stop: StopEntry, trip: TripEntry, gap: GapEntry };

function railInkOf(entry) {
    if (entry?.kind === 'trip') return entry.trip.underway ? 'live' : 'accent';
    return entry && 'hairline';
}

/** The `entries` of `storyOf`, down a line. `places` can `save` a stop and `rename` it, once the geofences are known. */
export default function DayTimeline({ entries, ...shared }) {
    return (
        <View style={styles.timeline}>
            {entries.map((entry, index) => {
                const Entry = ENTRIES[entry.kind];
                // The line below a stop takes the colour of the entry that follows it.
                const railInk = railInkOf(entry.kind === 'stop' ? entries[index + 1] : entry);
                return <Entry key={entry.key} entry={entry} railInk={railInk} {...shared} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    timeline: { padding: SPACE.md, paddingVertical: SPACE.lg },
    entry: { flexDirection: 'row', gap: SPACE.md },
    rail: { width: NODE_PX, alignItems: 'center' },
    line: { flexGrow: 1, width: RAIL_PX },
    node: {
        width: NODE_PX,
        height: NODE_PX,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADIUS.capsule,
    },
    stop: { flex: 1, alignItems: 'flex-start', gap: 6, marginTop: -3 },
    // Negative margins line the button's words up with those above, while it stays large enough for a thumb.
    action: { marginVertical: -10, marginLeft: -2, paddingLeft: 0, paddingRight: SPACE.md, borderRadius: 0 },
    trip: {
        flex: 1,
        gap: SPACE.sm,
        marginVertical: SPACE.md,
        marginBottom: SPACE.lg,
        marginLeft: -SPACE.md,
        padding: SPACE.md - 1,
        borderWidth: 1,
        borderRadius: RADIUS.md,
    },
    tripTop: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    tripWords: { flex: 1 },
    gap: { flex: 1, paddingVertical: SPACE.lg },
});
