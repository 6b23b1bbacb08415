import { StyleSheet, View } from 'react-native';

import Icon from '../Icon.jsx';
import Row from './Row.jsx';
import { RADIUS } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';

/** The picture of a switch, for a control that takes the tap itself. */
export function SwitchMark({ value }) {
    const palette = usePalette();
    const track = value
        ? { backgroundColor: palette.accentFill, borderColor: palette.accent, alignItems: 'flex-end' }
        : { backgroundColor: palette.raised, borderColor: palette.outline };
    return (
        <View style={[styles.track, track]}>
            <View style={[styles.thumb, { backgroundColor: value ? palette.onFill : palette.outline }]}>
                {value && <Icon name="check" size={16} ink="accentFill" />}
            </View>
        </View>
    );
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export default function ToggleRow({ value, onChange, children, ...row }) {
    // Beside very large text, the switch would leave room for only one word a line.
    const isBelow = useCramped();
    const mark = <SwitchMark value={value} />;
    return (
        <Row
            role="switch"
            label={row.title}
            accessibilityHint={row.detail || undefined}
            aria-checked={value}
            onPress={() => onChange(!value)}
            end={!isBelow && mark}
            {...row}
        >
            {isBelow && mark}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    track: { width: 52, padding: 3, borderWidth: 1, borderRadius: RADIUS.capsule },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.capsule, alignItems: 'center', justifyContent: 'center' },
});
