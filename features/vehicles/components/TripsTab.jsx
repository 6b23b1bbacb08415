import { useState } from 'react';

import TripRow from './TripRow.jsx';
import TripSheet from './TripSheet.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Loading from '../../../components/Loading.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { useTripDays } from '../hooks/useTripDays.js';
import { distanceWords } from '../utils/measures.js';

export default function TripsTab({ device }) {
    const now = useNow();
    const { days, showMore } = useTripDays(device);
    const earlier = useWrite(showMore);
    const [openId, setOpenId] = useState(null);
    if (!days) return <Loading what="trips" />;
    if (days.length === 0) {
        const text = 'Drive off, and each trip appears here with its route. Trips are kept for a year.';
        return <EmptyState icon="map-marker-path" title="No trips yet" text={text} />;
    }

    const opened = days.flatMap(({ trips }) => trips).find(({ id }) => id === openId);
    // The oldest day on show may go on past the page, and then its total would be too low.
    const totalOf = (day) => (showMore && day === days.at(-1) ? '' : ` · ${distanceWords(day.distanceKm)}`);
    return (
        <>
            {days.map((day) => (
                <Section key={day.startAt} title={lagosDay(day.startAt, now) + totalOf(day)}>
                    <RowGroup>
                        {day.trips.map((trip) => (
                            <TripRow key={trip.id} trip={trip} onOpen={setOpenId} />
                        ))}
                    </RowGroup>
                </Section>
            ))}
            {showMore && <Button kind="plain" title="Show earlier trips" onPress={earlier.run} />}
            {opened && <TripSheet device={device} trip={opened} onClose={() => setOpenId(null)} />}
        </>
    );
}
