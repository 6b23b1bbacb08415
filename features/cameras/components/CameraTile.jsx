import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import FilePicture from '../../../components/video/FilePicture.jsx';
import OnPicture, { PICTURE_GROUND, PICTURE_SHADE } from '../../../components/video/OnPicture.jsx';
import PictureTag from '../../../components/video/PictureTag.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import BatteryLevel from '../../devices/components/BatteryLevel.jsx';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { KIND_LOOKS } from '../../devices/constants.js';
import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { useCamera } from '../hooks/useCamera.js';
import { useStill } from '../hooks/useStill.js';

const FADE = [`${PICTURE_GROUND}00`, PICTURE_SHADE];

/** A camera's card on Home: a still with its time, so that it never passes for live. */
export default function CameraTile({ device }) {
    const camera = useCamera(device);
    const still = useStill(device, camera, { inReach: device.online && device.camera.ready });
    const status = useDeviceStatus(device);
    const now = useNow();
    if (device.recorder) return <DeviceTile device={device} />;
    return (
        <OnPicture>
            <Card flush onPress={() => router.navigate(deviceRoute(device))} style={styles.tile}>
                <FilePicture path={still?.path} />
                <View style={styles.clear} />
                <LinearGradient colors={FADE} style={styles.fade} />
                <View style={styles.words}>
                    <Text variant="strong">{device.name}</Text>
                    <View style={styles.facts}>
                        <Status {...status} />
                        <BatteryLevel device={device} />
                    </View>
                </View>
                <View style={styles.corner}>
                    {still ? (
                        <PictureTag icon="camera-outline" words={lagosMoment(still.at, now)} />
                    ) : (
                        <IconBadge icon={KIND_LOOKS[device.kind].icon} />
                    )}
                </View>
            </Card>
        </OnPicture>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, justifyContent: 'flex-end' },
    // The part of the still that no words cover. A percentage of padding is of the tile's width.
    clear: { paddingTop: '36%', minHeight: 72 },
    fade: { height: 28 },
    words: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, backgroundColor: PICTURE_SHADE },
    facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    corner: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm },
});
