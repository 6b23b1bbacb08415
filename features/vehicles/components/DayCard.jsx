import { useState } from 'react';

import DayTimeline from './DayTimeline.jsx';
import TripSheet from './TripSheet.jsx';
import Card from '../../../components/Card.jsx';
import MapFrame from '../../../components/map/MapFrame.jsx';
import { platform } from '../../../services/platform.js';
import { useVehiclePin } from '../hooks/useLiveVehicle.js';
import { useRoute } from '../hooks/useTrips.js';
import { storyOf } from '../utils/dayStory.js';
import { cornersOf, lineOf, pinOf } from '../utils/mapShapes.js';

/** On the card, the trips' own outlines are enough and cost no data. The exact roads load once it fills the screen. */
function DayMap({ device, trips, spots, children }) {
    const [wasEnlarged, setWasEnlarged] = useState(false);
    const fixes = useRoute(device, { routeFrom: trips[0].routeFrom, routeTo: trips.at(-1).routeTo }, wasEnlarged);
    const vehiclePin = useVehiclePin(device);
    const lines = trips.map((trip) => lineOf(trip, fixes));
    return (
        <MapFrame
            label="Map of the day’s route"
            height={220}
            focus={cornersOf([...spots, ...lines.flatMap(({ points }) => points)])}
            lines={lines}
            pins={[...spots.map(pinOf), ...(trips.at(-1).underway ? [vehiclePin] : [])]}
            fullscreen={{ onOpen: () => setWasEnlarged(true) }}
        >
            {children}
        </MapFrame>
    );
}

/** One day's `trips` on a map, with a timeline under it. `before` is the trip that came before them, if it is known. */
export default function DayCard({ device, trips, before, places }) {
    const { geofences, drivingAlerts } = device.vehicle;
    const [openId, setOpenId] = useState(null);
    const { spots, entries } = storyOf(trips, { geofences: geofences ?? [], before });
    const opened = entries.find(({ key }) => key === openId);
    const timeline = (
        <DayTimeline
            entries={entries}
            drivingAlerts={drivingAlerts}
            places={geofences && places}
            onOpenTrip={setOpenId}
        />
    );
    return (
        <>
            {platform.MapCanvas ? (
                <DayMap device={device} trips={trips} spots={spots}>
                    {timeline}
                </DayMap>
            ) : (
                <Card flush>{timeline}</Card>
            )}
            {opened && <TripSheet device={device} entry={opened} onClose={() => setOpenId(null)} />}
        </>
    );
}
