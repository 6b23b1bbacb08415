import { StyleSheet, View } from 'react-native';

import Row from './Row.jsx';
import { RADIUS } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

// A letter with its marks, so that the dot of Ọ or a tone mark is not cut off.
const initialOf = (name) => /[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0].toUpperCase() ?? '•';

export default function PersonRow({ name, ...row }) {
    const { accentTint } = usePalette();
    const badge = (
        <View aria-hidden style={[styles.badge, { backgroundColor: accentTint }]}>
            <Text variant="strong" ink="accent" allowFontScaling={false}>
                {initialOf(name)}
            </Text>
        </View>
    );
    return <Row start={!useCramped() && badge} title={name} {...row} />;
}

const styles = StyleSheet.create({
    badge: { width: 42, height: 42, borderRadius: RADIUS.capsule, alignItems: 'center', justifyContent: 'center' },
});
