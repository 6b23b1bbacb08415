import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import GridRow from '../../../components/GridRow.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { useColumns } from '../../../hooks/useWindowSize.js';
import { inRows } from '../../../utils/inRows.js';
import { KIND_LOOKS } from '../../devices/constants.js';

// These come first, so that like sits beside like. Every other kind follows them.
const IN_PAIRS = [
    'lock',
    'videoLock',
    'smokeDetector',
    'gasDetector',
    'camera',
    'dashCam',
    'doorSensor',
    'motionSensor',
];
const KINDS = [...new Set([...IN_PAIRS, ...Object.keys(DEVICE_KINDS)])];

export default function KindChooser({ onChoose }) {
    const fitting = useColumns();
    // Three columns would part the pairs.
    const columns = fitting === 3 ? 4 : fitting;
    const drawKind = (kind, _index, row) => (
        <Card key={kind} onPress={() => onChoose(kind)} style={row.length === 1 ? styles.alone : styles.tile}>
            <IconBadge icon={KIND_LOOKS[kind].icon} />
            <Text variant="strong" style={styles.label}>
                {DEVICE_KINDS[kind].label}
            </Text>
        </Card>
    );
    return (
        <View style={styles.grid}>
            {inRows(KINDS, columns).map((kinds) => (
                <GridRow key={kinds[0]} columns={kinds.length}>
                    {kinds.map(drawKind)}
                </GridRow>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: SPACE.md },
    tile: { flexGrow: 1 },
    alone: { flexDirection: 'row', alignItems: 'center' },
    label: { flexShrink: 1 },
});
