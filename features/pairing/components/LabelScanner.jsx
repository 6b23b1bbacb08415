import { CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import FailureNotice from './FailureNotice.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import OnPicture, { PICTURE_GROUND, PictureButton } from '../../../components/video/OnPicture.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { allowCapture } from '../../../services/capturePermissions.js';
import { logFailure } from '../../../services/log.js';
import { Problem } from '../../../utils/problemWords.js';
import { describeFailure } from '../utils/failures.js';
import { readLabel } from '../utils/label.js';

const QR_ONLY = { barcodeTypes: ['qr'] };
const CORNERS =
    'M6,22 V10 Q6,6 10,6 H22 M78,6 H90 Q94,6 94,10 V22 M94,78 V90 Q94,94 90,94 H78 M22,94 H10 Q6,94 6,90 V78';

function Viewfinder({ allowed, onText, onBroken }) {
    const { onFill } = usePalette();
    const { width, height } = useWindowDimensions();
    const [torch, setTorch] = useState(false);
    // An SOS that opens over this screen needs the camera for its photos.
    const onScreen = useOnScreen();
    const side = Math.min(width - 2 * SPACE.gutter, height * 0.45);
    return (
        <View style={[styles.viewfinder, { width: side, height: side }]}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {allowed && onScreen && (
                    <CameraView
                        facing="back"
                        enableTorch={torch}
                        barcodeScannerSettings={QR_ONLY}
                        onBarcodeScanned={({ data }) => onText(data)}
                        onMountError={onBroken}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <Svg viewBox="0 0 100 100" width={side} height={side} style={StyleSheet.absoluteFill}>
                    <Path d={CORNERS} stroke={onFill} strokeWidth={1.2} strokeLinecap="round" fill="none" />
                </Svg>
            </View>
            <OnPicture>
                <PictureButton
                    icon={torch ? 'flashlight-off' : 'flashlight'}
                    label={torch ? 'Turn the torch off' : 'Turn the torch on'}
                    onPress={() => setTorch(!torch)}
                />
            </OnPicture>
        </View>
    );
}

function OneScan({ onLabel, onAgain }) {
    // "asking", "allowed", or the reason why there is no picture.
    const [camera, setCamera] = useState('asking');
    const [sawOtherCode, setSawOtherCode] = useState(false);
    const finished = useRef(false);

    useEffect(() => {
        allowCapture('photo')
            .then((allowed) => (allowed ? 'allowed' : 'cameraDenied'), logFailure('asking for the camera', 'noCamera'))
            .then(setCamera);
    }, []);

    // The camera reports a code many times a second.
    function onText(text) {
        if (finished.current) return;
        const label = readLabel(text);
        if (!label) return setSawOtherCode(true);
        finished.current = true;
        notificationAsync(NotificationFeedbackType.Success);
        onLabel(label);
    }

    if (!['asking', 'allowed'].includes(camera)) {
        return <FailureNotice failure={describeFailure(new Problem(camera))} onRetry={onAgain} />;
    }
    return (
        <>
            <Viewfinder allowed={camera === 'allowed'} onText={onText} onBroken={() => setCamera('noCamera')} />
            {sawOtherCode ? (
                <Notice title="That is not a Maigadi label" text="Look for the QR code beside the pairing code." />
            ) : (
                <Text ink="inkSoft" centred>
                    Point the camera at the QR code on the device or its box.
                </Text>
            )}
        </>
    );
}

/** The screen that reads a device's label. `scanner` comes from `usePairing`. */
export default function LabelScanner({ scanner }) {
    const footer = (
        <Button kind="plain" icon="keyboard-outline" title="Type the code instead" onPress={scanner.close} />
    );
    const [round, setRound] = useState(0);
    return (
        <Screen title="Scan the label" footer={footer}>
            <OneScan key={round} onLabel={scanner.onLabel} onAgain={() => setRound(round + 1)} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    viewfinder: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: SPACE.md,
        borderRadius: RADIUS.xl,
        overflow: 'hidden',
        backgroundColor: PICTURE_GROUND,
    },
});
