import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { router, usePathname } from 'expo-router';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { evidenceCamera } from '../services/runSos.js';
import { screenAskedFor, selectConcealed, selectScreenWanted, selectSosSession } from '../slice.js';

// A camera that has just opened has not found its exposure yet.
const SETTLE_MS = 1200;
const SILENT_AND_SMALL = { quality: 0.4, imageType: 'jpg', shutterSound: false };

/** Opens one camera and takes one silent photo with no flash. */
function Shot({ facing, resolve, reject }) {
    const camera = useRef(null);
    const timer = useRef(null);
    useEffect(() => () => clearTimeout(timer.current), []);

    const take = async () => (await camera.current.takePictureAsync(SILENT_AND_SMALL)).uri;

    function onCameraReady() {
        timer.current ??= setTimeout(() => take().then(resolve, reject), SETTLE_MS);
    }

    return (
        <View aria-hidden style={styles.unseen}>
            <CameraView
                ref={camera}
                facing={facing}
                flash="off"
                animateShutter={false}
                pictureSize="1280x720"
                onCameraReady={onCameraReady}
                onMountError={({ message }) => reject(new Error(message))}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

/**
 * expo-camera takes photos only through a view, so this lends one to the SOS runner: `ref.current.takePhoto(facing)`
 * gives a file's address. It keeps the screen on, because no phone lets a hidden app use the camera.
 */
export function EvidenceCamera({ ref }) {
    const [shot, setShot] = useState(null);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    useImperativeHandle(ref, () => {
        let count = 0;
        return {
            takePhoto: (facing) =>
                new Promise((resolve, reject) => setShot({ id: ++count, facing, resolve, reject })).finally(() =>
                    setShot(null),
                ),
        };
    }, []);

    return shot && <Shot key={shot.id} {...shot} />;
}

const selectCountingDown = (state) => selectSosSession(state)?.status === 'countdown';
const selectTakesPhotos = (state) => Boolean(selectSosSession(state)?.capture.photo);

/** Mounted beside every signed-in screen. It opens and leaves the SOS screen, and lends the runner a camera. */
export default function SosCompanion() {
    const store = useStore();
    const isShowing = usePathname() === '/sos';
    const wanted = useSelector(selectScreenWanted);
    const countingDown = useSelector(selectCountingDown);
    const concealed = useSelector(selectConcealed);

    // An app that is reopened during an SOS goes back to it, unless it is discreet.
    useEffect(() => {
        const session = selectSosSession(store.getState());
        if (session && !session.discreet) store.dispatch(screenAskedFor(true));
    }, [store]);

    useEffect(() => {
        if (isShowing && wanted) store.dispatch(screenAskedFor(false));
        if (isShowing || !(wanted || countingDown)) return;
        Keyboard.dismiss();
        router.navigate('/sos');
    }, [store, isShowing, wanted, countingDown]);

    useEffect(() => {
        if (isShowing && concealed) router.dismissTo('/');
    }, [isShowing, concealed]);

    return useSelector(selectTakesPhotos) && <EvidenceCamera ref={evidenceCamera} />;
}

const styles = StyleSheet.create({
    // A camera with no size never starts.
    unseen: { position: 'absolute', width: 2, height: 2, opacity: 0.01, pointerEvents: 'none' },
});
