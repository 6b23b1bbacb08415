import { createSelector } from '@reduxjs/toolkit';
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
import { homeIdOf } from '../../../functions/shared/homes.js';
import { useColumns } from '../../../hooks/useColumns.js';
import { goTo } from '../../../services/navigation.js';
import { selectChosenHome, selectHasSeveralHomes } from '../../homes/selectors.js';
import { selectDevices, selectDevicesUpdatedAt } from '../slice.js';
import { homeRows } from '../utils/homeRows.js';

const FIRST_PAINT_ROWS = 4;

const addDevice = goTo('/add-device');

const selectHomeFilter = (state) => (selectHasSeveralHomes(state) ? selectChosenHome(state).id : null);

const selectDevicesOnHome = createSelector([selectDevices, selectHomeFilter], (devices, homeId) =>
    devices.filter((device) => !homeId || homeIdOf(device) === homeId),
);

// The rows depend only on which devices there are and what they are called.
const sameLayout = (one, other) =>
    one.length === other.length && one.every(({ id, name }, at) => id === other[at].id && name === other[at].name);

function LastUpdated() {
    return <OfflineNotice updatedAt={useSelector(selectDevicesUpdatedAt)} />;
}

/** `tiles` are the cards, by kind of device. `actions` join the greeting, and `children` follow it. */
export default function HomeScreen({ tiles, actions, children }) {
    const devices = useSelector(selectDevicesOnHome, sameLayout);
    const loaded = useSelector((state) => Boolean(selectDevicesUpdatedAt(state)));
    const { rows, wide } = homeRows(devices, useColumns(), useWindowDimensions());

    const empty = loaded ? (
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
            <LastUpdated />
            <StorageNotice />
        </Screen>
    );
}
