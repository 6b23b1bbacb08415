import { StyleSheet, View } from 'react-native';

import Tags from './Tags.jsx';
import MapFrame from '../../../components/map/MapFrame.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { provenKmh } from '../../../functions/shared/fixes.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { useTrail } from '../hooks/useLiveVehicle.js';
import { useRoute } from '../hooks/useTrips.js';
import { cornersOf, lineOf } from '../utils/mapShapes.js';
import { distanceWords, durationWords, tagsOf } from '../utils/tripWords.js';

function noteOn(trip, route) {
    if (trip.approximate) {
        return 'The tracker reported only every few minutes, so the real route was longer and the times may be a little out.';
    }
    return route ? null : 'This is a rough outline, until the route has loaded.';
}

function RouteMap({ trip, route }) {
    const line = lineOf(trip, route);
    const pin = ({ lat, lng }, label, ink) => ({ id: label, lat, lng, label, ink });
    const fastest = route?.find(({ at }) => at === trip.topSpeedAt);
    const note = noteOn(trip, route);
    const legend = (
        <View style={[styles.spread, styles.legend]}>
            <Status tone="accent" words={`Left at ${lagosClock(trip.startAt)}`} />
            <Status tone="live" words={`${trip.underway ? 'Seen' : 'Arrived'} at ${lagosClock(trip.endAt)}`} />
        </View>
    );
    return (
        <MapFrame
            label="Map of the route"
            height={240}
            leavePx={460}
            focus={cornersOf(line.points)}
            lines={[{ ...line, ink: 'accent' }]}
            pins={[
                pin(line.points[0], 'Start', 'accent'),
                pin(line.points.at(-1), 'End', 'live'),
                ...(fastest
                    ? [{ ...pin(fastest, 'Fastest point', 'ink'), text: `${Math.round(trip.topSpeedKmh)} km/h` }]
                    : []),
            ]}
            fullscreen={{ panel: legend }}
        >
            {legend}
            {note && (
                <Text variant="small" ink="inkSoft" style={styles.note}>
                    {note}
                </Text>
            )}
        </MapFrame>
    );
}

function Figure({ label, value }) {
    return (
        <View accessible>
            <Text variant="small" ink="inkSoft">
                {label}
            </Text>
            <Text variant="heading">{value}</Text>
        </View>
    );
}

/** The stored route, followed for a trip in progress by the newer positions that the live map has already received. */
function useWholeRoute(device, trip) {
    const stored = useRoute(device, trip);
    const trail = useTrail(device.vehicle);
    return (
        stored && [
            ...stored,
            ...trail.filter(({ at }) => at > (stored.at(-1)?.at ?? 0) && at >= trip.routeFrom && at <= trip.routeTo),
        ]
    );
}

export default function TripSheet({ device, entry: { trip, title }, onClose }) {
    const route = useWholeRoute(device, trip);
    // A trip of format 1 was stored without its top speed.
    const topKmh =
        trip.topSpeedKmh ?? Math.max(0, ...(route ?? []).slice(1).map((fix, index) => provenKmh(route[index], fix)));
    return (
        <Sheet open title={title} onClose={onClose}>
            <RouteMap trip={trip} route={route} />
            <View style={styles.spread}>
                <Figure label="Distance" value={distanceWords(trip.distanceKm)} />
                <Figure label="Duration" value={durationWords(trip.endAt - trip.startAt)} />
                {topKmh > 0 && <Figure label="Top speed" value={`${Math.round(topKmh)} km/h`} />}
            </View>
            <Tags tags={tagsOf({ ...trip, topSpeedKmh: 0 }, device.vehicle.drivingAlerts)} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
    note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
    legend: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
