import { memo, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import Greeting from './Greeting.jsx';
import TileRow from './TileRow.jsx';
import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import StorageNotice from '../../../components/states/StorageNotice.jsx';
import { useColumns } from '../../../hooks/useColumns.js';
import { goTo } from '../../../services/navigation.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';
import { homeRows } from '../utils/homeRows.js';

const FIRST_PAINT_ROWS = 4;

const addDevice = goTo('/add-device');

const DeviceGrid = memo(function DeviceGrid({ devices, updatedAt, tiles, actions, children }) {
    const { rows, wide } = homeRows(devices, useColumns(), useWindowDimensions());

    const empty = updatedAt ? (
        <EmptyState
            icon="shield-home-outline"
            title="Nothing is being watched yet"
            text="Add a camera, a lock, a smoke or gas detector, or your car’s tracker."
        >
            <Button title="Add your first device" icon="plus" onPress={addDevice} />
        </EmptyState>
    ) : (
        <Loading what="your devices" />
    );
    const list = {
        data: rows,
        renderItem: ({ item }) => <TileRow row={item} tiles={tiles} />,
        initialNumToRender: FIRST_PAINT_ROWS,
        windowSize: 5,
        ListEmptyComponent: empty,
    };

    return (
        <Screen docked wide={wide} list={list}>
            <Greeting>
                {actions}
                <IconButton icon="plus" label="Add device" onPress={addDevice} />
            </Greeting>
            {children}
            <OfflineNotice updatedAt={updatedAt} />
            <StorageNotice />
        </Screen>
    );
});

/** `tiles` are the cards, by kind of device. `actions` join the greeting, and `children` follow it. */
export default function HomeScreen(props) {
    // Deferred, so that the report which raises an alarm paints the alert screen before it redraws the list behind it.
    const devices = useDeferredValue(useSelector(selectDevices));
    const updatedAt = useDeferredValue(useSelector(selectDevicesUpdatedAt));
    return <DeviceGrid {...props} devices={devices} updatedAt={updatedAt} />;
}
