import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Greeting from './Greeting.jsx';
import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Text from '../../../components/Text.jsx';
import { isLinkedDashCam } from '../../../functions/shared/cameras.js';
import { homeName } from '../../../functions/shared/homes.js';
import { useColumns } from '../../../hooks/responsiveLayout.js';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { selectStorageWorking } from '../../../services/storageHealth.js';
import TileRow from '../../devices/components/TileRow.jsx';
import { selectDevices, selectDevicesUpdatedAt, selectOwnDevices } from '../../devices/slice.js';
import { homeRows } from '../../devices/utils/homeRows.js';
import { selectChosenHome, selectDevicesIn, selectHasSeveralHomes } from '../selectors.js';
import { selectInvitations } from '../slice.js';

function StorageNotice() {
    if (useSelector(selectStorageWorking)) return null;
    return (
        <Notice
            title="This phone’s storage is not working"
            text="New changes may be gone after a restart. Free some space, then reopen Maigadi."
        />
    );
}

const FIRST_PAINT_ROWS = 6;

const addDevice = goTo('/add-device');

/** A vehicle has one card, so a dash cam that is linked to a tracker is reached through the tracker's. */
function selectDevicesOnHome(state) {
    const devices = selectHasSeveralHomes(state)
        ? selectDevicesIn(state, selectChosenHome(state).id)
        : selectDevices(state);
    return devices.filter((device) => !isLinkedDashCam(device, devices));
}

// The rows depend only on which devices there are, what they are called and where they are.
const sameLayout = (one, other) =>
    one.length === other.length &&
    one.every((device, at) => ['id', 'name', 'place'].every((field) => device[field] === other[at][field]));

function NoDevices() {
    const loaded = useSelector((state) => Boolean(selectDevicesUpdatedAt(state)));
    const home = useSelector(selectChosenHome);
    const hasOthers = useSelector((state) => selectOwnDevices(state).length > 0);
    const isInvited = useSelector((state) => selectInvitations(state).length > 0);
    const may = useMay(home);
    if (!loaded) return <Loading what="your devices" />;
    if (home && !may('manage')) {
        const text = `No alarm from ${homeName(home)} can reach you until its owner adds a device, or shows one to you.`;
        return <EmptyState icon="eye-off-outline" tone="neutral" title="No device is shown to you" text={text} />;
    }
    return (
        <EmptyState
            icon="shield-home-outline"
            title={hasOthers ? 'Nothing is being watched here' : 'Nothing is being watched yet'}
            text="Add a camera, a lock, a smoke or gas detector, or your car’s tracker."
        >
            <Button title={hasOthers ? 'Add a device here' : 'Add your first device'} icon="plus" onPress={addDevice} />
            {!hasOthers && !isInvited && (
                <Text variant="small" ink="inkSoft" centred>
                    Does somebody at home already use Maigadi? Ask them to invite your number from their Settings.
                </Text>
            )}
        </EmptyState>
    );
}

function LastUpdated() {
    return <OfflineNotice updatedAt={useSelector(selectDevicesUpdatedAt)} />;
}

/** `tiles` are the cards, by kind of device. The home's `status` follows the greeting, and `children` are notices. */
export default function HomeScreen({ tiles, status, children }) {
    const devices = useSelector(selectDevicesOnHome, sameLayout);
    const { width, height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const { rows, wide } = homeRows(devices, useColumns(), { width, height: height - top - bottom, fontScale });

    const list = {
        data: rows,
        renderItem: ({ item }) => <TileRow row={item} tiles={tiles} />,
        initialNumToRender: FIRST_PAINT_ROWS,
        windowSize: 5,
        ListEmptyComponent: <NoDevices />,
    };

    return (
        <Screen docked wide={wide} list={list}>
            <Greeting>
                <IconButton bare icon="play-box-multiple-outline" label="Media" onPress={goTo('/media')} />
                <IconButton bare icon="plus" label="Add device" onPress={addDevice} />
            </Greeting>
            {status}
            <LastUpdated />
            {children}
            <StorageNotice />
        </Screen>
    );
}
