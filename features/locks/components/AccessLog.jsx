import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Loading from '../../../components/Loading.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Status from '../../../components/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosClock, lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectOffline } from '../../../services/connection.js';
import { useAccessLog } from '../hooks/useAccessLog.js';

const METHOD_TITLES = { fingerprint: 'Fingerprint', pin: 'PIN', card: 'Card', guestPin: 'Guest PIN' };
const METHOD_ICONS = {
    fingerprint: 'fingerprint',
    pin: 'dialpad',
    card: 'credit-card-wireless-outline',
    guestPin: 'account-key-outline',
};

const Entry = memo(function Entry({ event: { method, result, guestName, at, clockWrong } }) {
    const accepted = result === 'success';
    return (
        <Row
            accessible
            icon={METHOD_ICONS[method]}
            tone={accepted ? 'accent' : 'caution'}
            title={guestName ?? METHOD_TITLES[method]}
            detail={[guestName && METHOD_TITLES[method], clockWrong && 'The lock’s clock was wrong']
                .filter(Boolean)
                .join(' · ')}
            end={<Text variant="smallStrong">{`${clockWrong ? 'by ' : ''}${lagosClock(at)}`}</Text>}
        >
            {accepted ? <Status tone="neutral" words="Accepted" /> : <Status tone="caution" words="Refused" />}
        </Row>
    );
});

export default function AccessLog({ device }) {
    const now = useNow();
    const offline = useSelector(selectOffline);
    const [filter, setFilter] = useState('all');
    const { events, cached, hasOlder, loading, loadOlder } = useAccessLog(device, filter === 'all' ? null : filter);
    const days = [...new Set(events.map(({ at }) => lagosDayStart(at)))];

    const nothing = cached ? (
        <Loading what="the access log" />
    ) : (
        <EmptyState
            icon="history"
            title={filter === 'all' ? 'Nobody has used this lock yet' : 'No entries of this kind'}
            text="Each try at the door is listed here for a year."
        />
    );

    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.filter}
                contentContainerStyle={styles.filterContent}
            >
                <View style={styles.track}>
                    <Segments
                        label="Method"
                        options={{ all: 'All', ...METHOD_TITLES }}
                        value={filter}
                        onChange={setFilter}
                    />
                </View>
            </ScrollView>
            {!device.online && <Notice text="The lock is offline. Newer entries will arrive when it reconnects." />}
            {events.length === 0 && nothing}
            {days.map((day) => (
                <Section key={day} title={lagosDay(day, now)}>
                    <RowGroup>
                        {events
                            .filter(({ at }) => lagosDayStart(at) === day)
                            .map((event) => (
                                <Entry key={event.id} event={event} />
                            ))}
                    </RowGroup>
                </Section>
            ))}
            {offline && events.length > 0 && (
                <Notice tone="neutral" text="Connect to the internet for any older entries." />
            )}
            {!offline && (hasOlder || loading) && (
                <Button kind="plain" title="Show older" busy={loading} onPress={loadOlder} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    filter: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
    filterContent: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
    track: { flexGrow: 1 },
});
