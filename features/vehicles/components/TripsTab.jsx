import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import TripRow from './TripRow.jsx';
import TripSheet from './TripSheet.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { lagosDay } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectOffline } from '../../../services/connection.js';
import { useTripDays } from '../hooks/useTripDays.js';
import { distanceWords } from '../utils/measures.js';

function DayTitle({ day, withTotal }) {
    return (
        <>
            {lagosDay(day.startAt, useNow())}
            {withTotal && (
                <Text variant="label" ink="inkSoft" style={styles.total}>{` · ${distanceWords(day.distanceKm)}`}</Text>
            )}
        </>
    );
}

export default function TripsTab({ device }) {
    const { days, showMore, loadingMore } = useTripDays(device);
    const offline = useSelector(selectOffline);
    const [openId, setOpenId] = useState(null);
    if (!days) return <Loading what="trips" />;
    if (days.length === 0) {
        return (
            <RowGroup>
                <Row
                    icon="map-marker-path"
                    title="No trips yet"
                    detail="Each one appears here, and is kept for a year."
                />
            </RowGroup>
        );
    }

    const opened = days.flatMap(({ trips }) => trips).find(({ id }) => id === openId);
    const hasMore = Boolean(showMore) || loadingMore;
    // The oldest day on show may go on past the page, and then its total would be too low.
    const isWhole = (day) => !hasMore || day !== days.at(-1);
    return (
        <>
            {days.map((day) => (
                <Section key={day.startAt} title={<DayTitle day={day} withTotal={isWhole(day)} />}>
                    <RowGroup>
                        {day.trips.map((trip) => (
                            <TripRow key={trip.id} trip={trip} onOpen={setOpenId} />
                        ))}
                    </RowGroup>
                </Section>
            ))}
            {hasMore && offline && <Notice tone="neutral" text="Connect to the internet for earlier trips." />}
            {hasMore && !offline && (
                <Button kind="plain" title="Show earlier trips" busy={loadingMore} onPress={showMore} />
            )}
            {opened && <TripSheet device={device} trip={opened} onClose={() => setOpenId(null)} />}
        </>
    );
}

// In capitals, "200 M" would not read as metres.
const styles = StyleSheet.create({ total: { textTransform: 'none' } });
