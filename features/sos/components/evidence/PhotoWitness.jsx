import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../../../functions/shared/time.js';

const PHOTO_EVERY_MS = 20 * SECOND_MS;
// A camera that has just opened has not found its exposure yet.
const SETTLE_MS = 1200;
const SHOT_LIMIT_MS = PHOTO_EVERY_MS - SECOND_MS;
const MAX_MISSES = 3;
const SIDES = ['back', 'front'];

/** Opens one camera, takes one silent photo with no flash, and calls `onDone` with whether it was kept. */
function Shot({ facing, keep, onDone }) {
    const camera = useRef(null);
    const timer = useRef(null);
    const giveUp = useEffectEvent(() => onDone(false));

    useEffect(() => {
        const limit = setTimeout(() => giveUp(), SHOT_LIMIT_MS);
        return () => {
            clearTimeout(limit);
            clearTimeout(timer.current);
        };
    }, []);

    async function take() {
        const { uri } = await camera.current.takePictureAsync({ quality: 0.4, imageType: 'jpg', shutterSound: false });
        await keep({ uri, format: 'jpg', createdAt: Date.now() });
        return true;
    }

    function onCameraReady() {
        timer.current ??= setTimeout(() => take().then(onDone, () => onDone(false)), SETTLE_MS);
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
                onMountError={() => onDone(false)}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

/** Photographs from the back and front in turn. No phone lets a hidden app use the camera, so the screen stays on. */
export default function PhotoWitness({ capture }) {
    const [turn, setTurn] = useState(0);
    const [doneTurn, setDoneTurn] = useState(null);
    const misses = useRef(0);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    useEffect(() => {
        const next = () => AppState.currentState === 'active' && setTurn((last) => last + 1);
        const timer = setInterval(next, PHOTO_EVERY_MS);
        return () => clearInterval(timer);
    }, []);

    function done(kept) {
        setDoneTurn(turn);
        misses.current = kept ? 0 : misses.current + 1;
        if (misses.current === MAX_MISSES) capture.fail('Photos stopped. The camera is busy, or the phone is full.');
    }

    return turn === doneTurn ? null : <Shot key={turn} facing={SIDES[turn % 2]} keep={capture.keep} onDone={done} />;
}

const styles = StyleSheet.create({
    // A camera with no size never starts.
    unseen: { position: 'absolute', width: 2, height: 2, opacity: 0.01, pointerEvents: 'none' },
});
