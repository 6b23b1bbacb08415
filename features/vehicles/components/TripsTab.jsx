import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import DayCard from './DayCard.jsx';
import DrivingAlerts from './DrivingAlerts.jsx';
import WeekChart, { daySummary } from './WeekChart.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { DAY_MS, formatLagos, lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectOffline } from '../../../services/connection.js';
import { useTrips } from '../hooks/useTrips.js';
import { WEEK_DAYS, weekOf } from '../utils/dayStory.js';

const WEEK_MS = WEEK_DAYS * DAY_MS;

function Day({ day, now, ...card }) {
    return (
        <>
            <View style={styles.dayTitle}>
                <Text variant="title" level={2}>
                    {lagosDay(day.startAt, now)}
                </Text>
                <Text variant="small" ink="inkSoft">
                    {daySummary(day)}
                </Text>
            </View>
            {day.trips.length > 0 && <DayCard key={day.startAt} trips={day.trips} {...card} />}
        </>
    );
}

function Weeks({ device, places }) {
    // The newest position sets the time if the app's clock is behind it, so that the latest day's trips always show.
    const now = Math.max(useNow(), device.vehicle.position?.at ?? 0);
    const offline = useSelector(selectOffline);
    // Each step back skips the weeks that have no trips, so the way forward retraces the steps.
    const [steps, setSteps] = useState([]);
    const [chosenAt, setChosenAt] = useState(null);
    const from = steps.at(-1) ?? lagosDayStart(now) + DAY_MS - WEEK_MS;
    const found = useTrips(device, { from, until: from + WEEK_MS, isLatest: steps.length === 0 });
    if (!found) return <Loading what="trips" />;

    const { trips, before, partial } = found;
    if (trips.length === 0 && !before && steps.length === 0) {
        return (
            <RowGroup>
                <Row
                    icon="map-marker-path"
                    title="No trips yet"
                    detail="Each trip appears here once the vehicle is driven, and is kept for a year."
                />
            </RowGroup>
        );
    }

    const isLoading = partial && !offline;
    const days = weekOf(isLoading ? [] : trips, from);
    const day =
        days.find(({ startAt }) => startAt === chosenAt) ??
        days.findLast((each) => each.trips.length > 0) ??
        days.at(-1);
    const dates = [days[0], days.at(-1)].map(({ startAt }) => formatLagos(startAt, 'd MMM')).join(' – ');
    const stepBack = () => setSteps([...steps, from - Math.ceil((from - before.startAt) / WEEK_MS) * WEEK_MS]);
    const tripBefore = trips.findLast(({ startAt }) => startAt < day.startAt) ?? before;
    return (
        <>
            <WeekChart
                title={steps.length === 0 ? 'Last 7 days' : dates}
                days={days}
                chosenAt={isLoading ? null : day.startAt}
                onChoose={setChosenAt}
                onEarlier={before && stepBack}
                onLater={steps.length > 0 && (() => setSteps(steps.slice(0, -1)))}
            />
            {partial && offline && (
                <Notice
                    tone="neutral"
                    text="This phone may not have every trip of these days. Connect to the internet to load them."
                />
            )}
            {isLoading ? (
                <Loading what="trips" />
            ) : (
                <Day day={day} now={now} device={device} before={tripBefore} places={places} />
            )}
        </>
    );
}

/** `places` saves and renames the stops, as `DayTimeline` describes. */
export default function TripsTab({ device, places }) {
    return (
        <>
            <Weeks device={device} places={places} />
            {device.vehicle.geofences && <DrivingAlerts device={device} />}
        </>
    );
}

const styles = StyleSheet.create({
    dayTitle: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: SPACE.md,
        marginTop: SPACE.sm,
        marginBottom: -SPACE.xs,
    },
});
