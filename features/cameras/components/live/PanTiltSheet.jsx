import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../../../components/Icon.jsx';
import IconButton from '../../../../components/IconButton.jsx';
import Notice from '../../../../components/Notice.jsx';
import Sheet from '../../../../components/Sheet.jsx';
import { RADIUS } from '../../../../constants/metrics.js';
import { clamp } from '../../../../functions/shared/clamp.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { useCameraProblem } from '../../hooks/useCameraProblem.js';
import { createSteering } from '../../services/steering.js';

const ARROWS = {
    up: { label: 'Tilt up', place: { top: '3%' } },
    left: { label: 'Pan left', place: { left: '3%' } },
    right: { label: 'Pan right', place: { right: '3%' } },
    down: { label: 'Tilt down', place: { bottom: '3%' } },
};

// The pad shrinks on a short phone, to leave the picture in view.
const PAD_PX = { least: 164, most: 232 };
const PAD_SHARE_OF_HEIGHT = 0.28;

export default function PanTiltSheet({ camera, onClose }) {
    const palette = usePalette();
    const { height } = useWindowDimensions();
    const explain = useCameraProblem(camera);
    const [problem, setProblem] = useState(null);
    const steering = useMemo(() => createSteering(camera, (error) => setProblem(explain(error))), [camera, explain]);
    useEffect(() => steering.release, [steering]);

    function hold(direction) {
        setProblem(null);
        steering.hold(direction);
    }

    const size = clamp(height * PAD_SHARE_OF_HEIGHT, PAD_PX.least, PAD_PX.most);
    return (
        <Sheet open undimmed title="Pan and tilt" onClose={onClose}>
            <Notice text={problem} />
            <View style={[styles.pad, { width: size, height: size, backgroundColor: palette.raised }]}>
                <Icon name="cctv" size={28} ink="inkSoft" />
                {Object.entries(ARROWS).map(([direction, { label, place }]) => (
                    <IconButton
                        key={direction}
                        icon={`arrow-${direction}-bold`}
                        ink="onFill"
                        label={label}
                        onPressIn={() => hold(direction)}
                        onPressOut={steering.release}
                        onPress={() => steering.nudge(direction)}
                        style={[styles.arrow, place, { backgroundColor: palette.accentFill }]}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pad: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
    arrow: { position: 'absolute', width: '31%', height: '31%', borderWidth: 0 },
});
