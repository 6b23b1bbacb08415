import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import GridRow from '../../../components/GridRow.jsx';
import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { useColumns, useCramped } from '../../../hooks/responsiveLayout.js';
import { inRows } from '../../../utils/inRows.js';
import { KIND_LOOKS } from '../../devices/constants.js';

// These come first, so that like sits beside like. Every other kind follows them.
const IN_PAIRS = [
    ['lock', 'videoLock'],
    ['camera', 'siren'],
    ['smokeDetector', 'gasDetector'],
    ['tracker', 'dashCam'],
    ['doorSensor', 'motionSensor'],
];
const KINDS = [...new Set([...IN_PAIRS.flat(), ...Object.keys(DEVICE_KINDS)])];

export default function KindChooser({ onChoose }) {
    const fitting = useColumns();
    const columns = useCramped() ? 1 : Math.min(fitting, 2);
    const drawKind = (kind) => (
        <Card key={kind} flush onPress={() => onChoose(kind)} style={styles.tile}>
            <Icon name={KIND_LOOKS[kind].icon} ink="accent" />
            <Text variant="smallStrong" style={styles.label}>
                {DEVICE_KINDS[kind].label}
            </Text>
        </Card>
    );
    return (
        <View style={styles.grid}>
            {inRows(KINDS, columns).map((kinds) => (
                <GridRow key={kinds[0]} columns={columns}>
                    {kinds.map(drawKind)}
                </GridRow>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: SPACE.md },
    tile: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        minHeight: 56,
        padding: SPACE.sm,
        paddingLeft: SPACE.md,
        borderRadius: RADIUS.md,
    },
    label: { flex: 1 },
});
