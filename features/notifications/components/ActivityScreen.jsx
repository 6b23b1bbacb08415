import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import ActivityEntry from './ActivityEntry.jsx';
import Button from '../../../components/Button.jsx';
import Chips from '../../../components/Chips.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeName } from '../../../functions/shared/homes.js';
import { lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectMay } from '../../../services/memberships.js';
import { GROUP_TITLES } from '../../devices/constants.js';
import { selectJoinedHomes } from '../../homes/selectors.js';
import { useActivity } from '../hooks/useActivity.js';

function selectUnlistedHomes(state) {
    const homes = selectJoinedHomes(state).filter((home) => !selectMay(state, home, 'history'));
    return homes.length > 0 ? listInWords(homes.map((home) => homeName(home))) : null;
}

const FILTERS = { all: 'All', alerts: 'Alarms and alerts', ...GROUP_TITLES };

function passes(filter, { level, device }) {
    if (filter === 'alerts') return level === 'alarm' || level === 'security';
    return filter === 'all' || DEVICE_KINDS[device?.kind]?.group === filter;
}

/** Only the filters that would show some entries and hide others are offered. */
function useFilter(entries) {
    const [chosen, onChange] = useState('all');
    const narrows = (filter) => new Set(entries.map((entry) => passes(filter, entry))).size > 1;
    const options = Object.fromEntries(
        Object.entries(FILTERS).filter(([filter]) => filter === 'all' || narrows(filter)),
    );
    const value = chosen in options ? chosen : 'all';
    return { entries: entries.filter((entry) => passes(value, entry)), chips: { options, value, onChange } };
}

/** `Picture` draws the picture of an `event` that has one. */
export default function ActivityScreen({ Picture }) {
    const { entries: loaded, newIds, updatedAt, loadOlder } = useActivity();
    const { entries, chips } = useFilter(loaded);
    const now = useNow();
    const unlisted = useSelector(selectUnlistedHomes);

    function renderItem({ item, index }) {
        const row = <ActivityEntry entry={item} Picture={Picture} unread={newIds.includes(item.id)} />;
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
            docked
            title="Activity"
            list={{ data: entries, renderItem, onEndReached: loadOlder, ListEmptyComponent: empty }}
        >
            {Object.keys(chips.options).length > 1 && <Chips label="Show" {...chips} />}
            <OfflineNotice updatedAt={updatedAt} />
            <Notice
                tone="neutral"
                text={
                    unlisted &&
                    `You are staff at ${unlisted}, so you get the alarms there, but they are not listed here.`
                }
            />
        </Screen>
    );
}
