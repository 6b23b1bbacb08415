import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import DeleteDialog from './DeleteDialog.jsx';
import MediaTile from './MediaTile.jsx';
import SelectionActions from './SelectionActions.jsx';
import Button from '../../../components/Button.jsx';
import Chips from '../../../components/Chips.jsx';
import GridRow from '../../../components/GridRow.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useColumns, useCramped } from '../../../hooks/responsiveLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectMedia } from '../../../services/mediaSlice.js';
import { useDeviceNames } from '../hooks/useDeviceNames.js';
import { countInWords, sizeInWords } from '../utils/describe.js';

/** The grid as flat rows, so that it draws only what is in view. The first row of a day carries `day`. */
export function mediaRows(items, columns) {
    const rows = [];
    let lastDay;
    for (const item of items) {
        const day = lagosDayStart(item.createdAt);
        if (day !== lastDay) rows.push({ key: item.id, day, items: [item] });
        else if (rows.at(-1).items.length === columns) rows.push({ key: item.id, items: [item] });
        else rows.at(-1).items.push(item);
        lastDay = day;
    }
    return rows;
}

const FIRST_PAINT_ROWS = 4;

const EMPTY = (
    <EmptyState
        icon="play-box-multiple-outline"
        title="Nothing saved yet"
        text="Open a camera and tap Snapshot or Record. What you save stays on this phone and plays without data."
    />
);

/** What the filter lets through. Once its device has nothing left, everything shows again. */
function filtered(all, wantedId) {
    const own = all.filter(({ deviceId }) => deviceId === wantedId);
    const items = own.length > 0 ? own : all;
    return {
        items,
        filter: own.length > 0 ? wantedId : 'all',
        deviceIds: [...new Set(all.map(({ deviceId }) => deviceId))],
        bytes: items.reduce((sum, item) => sum + item.bytes, 0),
    };
}

const allTicked = (items) => Object.fromEntries(items.map(({ id }) => [id, true]));

/** `children` lie above the grid. The route's `deviceId` is the first filter, and its `share` selects everything. */
export default function MediaScreen({ children }) {
    const { deviceId, share } = useLocalSearchParams();
    const all = useSelector(selectMedia);
    const names = useDeviceNames();
    const fittingColumns = useColumns();
    const columns = useCramped() ? 1 : fittingColumns;
    const now = useNow();
    const [wantedId, setWantedId] = useState(deviceId);
    // By item id, and null unless items are being selected.
    const [ticks, setTicks] = useState(() => (share ? allTicked(all) : null));
    const [deleting, setDeleting] = useState(false);
    const { items, filter, deviceIds, bytes } = useMemo(() => filtered(all, wantedId), [all, wantedId]);
    const rows = useMemo(() => mediaRows(items, columns), [items, columns]);
    const ticked = ticks ? items.filter(({ id }) => ticks[id]) : [];

    function selectButton() {
        if (!ticks) return { title: 'Select', onPress: () => setTicks({}) };
        if (ticked.length === items.length) return { title: 'Select none', onPress: () => setTicks({}) };
        return { title: 'Select all', onPress: () => setTicks(allTicked(items)) };
    }

    function drawTile(item) {
        const tick = () => setTicks({ ...ticks, [item.id]: !ticks?.[item.id] });
        return (
            <MediaTile
                key={item.id}
                item={item}
                deviceName={names[item.deviceId]}
                ticked={ticks ? Boolean(ticks[item.id]) : undefined}
                onPress={ticks ? tick : () => router.navigate(`/saved/${item.id}`)}
                onLongPress={tick}
            />
        );
    }

    function renderItem({ item: row }) {
        const tiles = <GridRow columns={columns}>{row.items.map(drawTile)}</GridRow>;
        return row.day ? <Section title={`Saved ${lagosDay(row.day, now)}`}>{tiles}</Section> : tiles;
    }

    // The route's device comes first, so that the chosen filter is not scrolled out of sight.
    const chipIds = deviceIds.includes(deviceId) ? [deviceId, ...deviceIds] : deviceIds;
    const devices = { all: 'All', ...Object.fromEntries(chipIds.map((id) => [id, names[id]])) };
    return (
        <Screen
            wide
            title="Media"
            actions={ticks && <IconButton icon="close" label="Stop selecting" onPress={() => setTicks(null)} />}
            list={{
                data: rows,
                renderItem,
                initialNumToRender: FIRST_PAINT_ROWS,
                windowSize: 3,
                ListEmptyComponent: EMPTY,
            }}
            footer={ticked.length > 0 && <SelectionActions items={ticked} onDelete={() => setDeleting(true)} />}
        >
            {children}
            {deviceIds.length > 1 && <Chips label="Device" options={devices} value={filter} onChange={setWantedId} />}
            {items.length > 0 && (
                <View style={styles.summary}>
                    <Text ink="inkSoft">
                        {ticks ? `${ticked.length} selected` : `${countInWords(items)} · ${sizeInWords(bytes)}`}
                    </Text>
                    <Button kind="plain" size="small" {...selectButton()} />
                </View>
            )}
            <DeleteDialog
                open={deleting}
                items={ticked}
                onDelete={() => setTicks(null)}
                onClose={() => setDeleting(false)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACE.sm,
    },
});
