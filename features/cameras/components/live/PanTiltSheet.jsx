import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../../../components/Icon.jsx';
import IconButton from '../../../../components/IconButton.jsx';
import Sheet from '../../../../components/overlays/Sheet.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { useCameraProblem } from '../../hooks/useCameraProblem.js';
import { createSteering } from '../../services/steering.js';

const ARROWS = {
    left: { label: 'Pan left', place: { left: '3%' } },
    up: { label: 'Tilt up', place: { top: '3%' } },
    down: { label: 'Tilt down', place: { bottom: '3%' } },
    right: { label: 'Pan right', place: { right: '3%' } },
};

// To leave the picture in view, the pad shrinks on a short screen, and on a shorter one becomes a row.
const PAD_PX = { least: 164, most: 232 };
const ABOVE_PAD_PX = 520;

export default function PanTiltSheet({ camera, onTurn, onClose }) {
    const palette = usePalette();
    const { height } = useWindowDimensions();
    const explain = useCameraProblem(camera);
    const [problem, setProblem] = useState(null);
    const steering = useMemo(() => createSteering(camera, (error) => setProblem(explain(error))), [camera, explain]);
    useEffect(() => steering.release, [steering]);

    function hold(direction) {
        setProblem(null);
        steering.hold(direction);
        onTurn();
    }

    const size = Math.min(height - ABOVE_PAD_PX, PAD_PX.most);
    const round = size >= PAD_PX.least;
    const shape = round ? { width: size, height: size } : styles.row;
    return (
        <Sheet open undimmed title="Pan and tilt" onClose={onClose}>
            <Notice text={problem} />
            <View style={[styles.pad, shape, { backgroundColor: palette.raised }]}>
                {round && <Icon name="cctv" size={28} ink="inkSoft" />}
                {Object.entries(ARROWS).map(([direction, { label, place }]) => (
                    <IconButton
                        key={direction}
                        icon={`arrow-${direction}-bold`}
                        ink="onFill"
                        label={label}
                        onPressIn={() => hold(direction)}
                        onPressOut={steering.release}
                        onPress={() => steering.nudge(direction)}
                        style={[round ? [styles.onRim, place] : styles.inRow, { backgroundColor: palette.accentFill }]}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pad: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
    row: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        width: '100%',
        maxWidth: 264,
        paddingVertical: SPACE.sm,
    },
    inRow: { borderWidth: 0 },
    onRim: { position: 'absolute', width: '31%', height: '31%', borderWidth: 0 },
});
