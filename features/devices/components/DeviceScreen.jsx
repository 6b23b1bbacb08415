import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { SPACE } from '../../../constants/theme.js';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { goTo } from '../../../services/navigation.js';
import { useRouteDevice } from '../hooks/useDevice.js';
import { selectDevicesUpdatedAt } from '../slice.js';
import { placeOrKind } from '../utils/describe.js';

function ClaimedElsewhere({ device }) {
    const when = lagosMoment(device.claimedElsewhereAt, useNow());
    const isOwner = useMay(device)('manage');
    const advice = isOwner
        ? 'To get it back, reset it to factory settings and add it again. If you gave it away, remove it.'
        : 'Tell the owner of this home.';
    return (
        <Notice
            icon="account-alert-outline"
            title={`Reset and added to another account, ${when}`}
            text={`It no longer reports to you, so all that you see here is old. ${advice}`}
        >
            {isOwner && <Button kind="caution" size="small" title="Add it again" onPress={goTo('/add-device')} />}
        </Notice>
    );
}

/** The frame of the screen for the device that the route's `id` names. `children(device)` draws its body. */
export default function DeviceScreen({ children, ...screen }) {
    const { id, device } = useRouteDevice();
    const updatedAt = useSelector(selectDevicesUpdatedAt);

    if (device) {
        const openSettings = () => router.navigate(`/device-settings/${id}`);
        const settings = (
            <IconButton bare icon="cog-outline" label="Device settings" onPress={openSettings} style={styles.cog} />
        );
        return (
            <Screen title={device.name} subtitle={placeOrKind(device)} actions={settings} {...screen}>
                <OfflineNotice updatedAt={updatedAt} />
                {isClaimedElsewhere(device) && <ClaimedElsewhere device={device} />}
                {children(device)}
            </Screen>
        );
    }
    return (
        <Screen title="Device">
            {updatedAt ? (
                <EmptyState
                    icon="magnify"
                    tone="neutral"
                    title="Not on your account"
                    text="This device may have been removed, or it is no longer shown to you."
                >
                    <Button title="Go to Home" onPress={() => router.dismissTo('/')} />
                </EmptyState>
            ) : (
                <Loading what="this device" />
            )}
        </Screen>
    );
}

// The button reaches into the gaps beside it, to leave a small phone room for the device's name.
const styles = StyleSheet.create({
    cog: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
});
