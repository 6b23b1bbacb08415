import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import Greeting from './Greeting.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import GridRow from '../../../components/GridRow.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Loading from '../../../components/Loading.jsx';
import OfflineNotice from '../../../components/OfflineNotice.jsx';
import Screen from '../../../components/Screen.jsx';
import Section from '../../../components/Section.jsx';
import StorageNotice from '../../../components/StorageNotice.jsx';
import { useColumns } from '../../../hooks/useColumns.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';
import { homeRows } from '../utils/homeRows.js';

const FIRST_PAINT_ROWS = 4;

const addDevice = () => router.navigate('/add-device');

const DeviceGrid = memo(function DeviceGrid({ devices, updatedAt, tiles, actions, children }) {
    const { rows, wide } = homeRows(devices, useColumns());

    function renderItem({ item }) {
        const row = (
            <GridRow columns={item.columns}>
                {item.devices.map((device) => {
                    const Tile = tiles[device.kind];
                    return <Tile key={device.id} device={device} />;
                })}
            </GridRow>
        );
        return item.title ? <Section title={item.title}>{row}</Section> : row;
    }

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
        renderItem,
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
            <OfflineNotice updatedAt={updatedAt} />
            <StorageNotice />
            {children}
        </Screen>
    );
});

/** `tiles` maps each kind of device to its card. `actions` join the greeting, and `children` follow it. */
export default function HomeScreen(props) {
    // Deferred, so that the report which raises an alarm paints the alert screen before it redraws the list behind it.
    const devices = useDeferredValue(useSelector(selectDevices));
    const updatedAt = useDeferredValue(useSelector(selectDevicesUpdatedAt));
    return <DeviceGrid {...props} devices={devices} updatedAt={updatedAt} />;
}
