import { StyleSheet, View } from 'react-native';

import MapFrame from '../../../components/map/MapFrame.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosClock, lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTripRoute } from '../hooks/useTripRoute.js';
import { cornersOf, sketchPoints } from '../utils/mapShapes.js';
import { distanceWords, durationWords } from '../utils/measures.js';

function RouteMap({ trip, route, rough }) {
    const end = ({ lat, lng }, label, ink) => ({ id: label, lat, lng, label, ink });
    return (
        <MapFrame
            label="Map of the route"
            height={280}
            leavePx={400}
            focus={cornersOf(route)}
            lines={[{ id: trip.id, points: route, ink: 'accent' }]}
            pins={[end(route[0], 'Start', 'accent'), end(route.at(-1), 'End', 'live')]}
        >
            <View style={[styles.spread, styles.legend]}>
                <Status tone="accent" words={`Left ${lagosClock(trip.startAt)}`} />
                <Status tone="live" words={`${trip.underway ? 'Seen' : 'Ended'} ${lagosClock(trip.endAt)}`} />
            </View>
            {rough && (
                <Text variant="small" ink="inkSoft" style={styles.note}>
                    A rough outline, until the route has loaded.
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

export default function TripSheet({ device, trip, onClose }) {
    const route = useTripRoute(device, trip);
    const isLoaded = route?.length > 0;
    // A derived speed is too jumpy to accuse a driver with.
    const topKmh = route?.reduce((top, fix) => (fix.derived ? top : Math.max(top, fix.speedKmh)), 0);
    return (
        <Sheet open title={`${lagosDay(trip.startAt, useNow())}, ${lagosClock(trip.startAt)}`} onClose={onClose}>
            <RouteMap trip={trip} route={isLoaded ? route : sketchPoints(trip.sketch)} rough={!isLoaded} />
            <View style={styles.spread}>
                <Figure label="Distance" value={distanceWords(trip.distanceKm)} />
                <Figure label="Duration" value={durationWords(trip.endAt - trip.startAt)} />
                {topKmh > 0 && <Figure label="Top speed" value={`${Math.round(topKmh)} km/h`} />}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.md },
    note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
    legend: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
