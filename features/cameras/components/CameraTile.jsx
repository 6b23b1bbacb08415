import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import FilePicture from '../../../components/video/FilePicture.jsx';
import OnPicture, { PICTURE_GROUND } from '../../../components/video/OnPicture.jsx';
import PictureTag from '../../../components/video/PictureTag.jsx';
import { SPACE } from '../../../constants/theme.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { KIND_LOOKS } from '../../devices/constants.js';
import { useCamera } from '../hooks/useCamera.js';
import { useStill } from '../hooks/useStill.js';

/** A camera's card on Home: a still with its time, so that it never passes for live. */
export default function CameraTile({ device }) {
    const camera = useCamera(device);
    const still = useStill(device, camera, { inReach: device.online && device.camera.ready });
    const now = useNow();
    if (device.recorder) return <DeviceTile device={device} />;
    const picture = (
        <OnPicture>
            <View style={styles.picture}>
                {!still && <Icon name={KIND_LOOKS[device.kind].icon} ink="inkSoft" />}
                <FilePicture path={still?.path} />
                {still && <PictureTag icon="camera-outline" words={lagosMoment(still.at, now)} style={styles.time} />}
            </View>
        </OnPicture>
    );
    return <DeviceTile device={device} picture={picture} />;
}

const styles = StyleSheet.create({
    picture: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: PICTURE_GROUND },
    time: { position: 'absolute', left: SPACE.xs, bottom: SPACE.xs },
});
