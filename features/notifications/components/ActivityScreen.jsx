import { router } from 'expo-router';

import ActivityEntry from './ActivityEntry.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useActivity } from '../hooks/useActivity.js';

export default function ActivityScreen() {
    const { entries, readAt, updatedAt, loadOlder } = useActivity();
    const now = useNow();

    function renderItem({ item, index }) {
        const row = <ActivityEntry entry={item} unread={item.at > readAt} />;
        const startsDay = index === 0 || lagosDayStart(entries[index - 1].at) !== lagosDayStart(item.at);
        return startsDay ? <Section title={lagosDay(item.at, now)}>{row}</Section> : row;
    }

    const empty = updatedAt ? (
        <EmptyState
            icon="bell-outline"
            title="No alerts yet"
            text="Alarms, faults and other alerts are kept here for 90 days."
        >
            <Button kind="plain" title="Test this phone" onPress={() => router.navigate('/notifications')} />
        </EmptyState>
    ) : (
        <Loading what="your activity" />
    );

    return (
        <Screen
            title="Activity"
            list={{ data: entries, renderItem, onEndReached: loadOlder, ListEmptyComponent: empty }}
        >
            <OfflineNotice updatedAt={updatedAt} />
        </Screen>
    );
}
