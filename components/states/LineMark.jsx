import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPE_SCALE } from '../../constants/theme.js';

/** Holds an icon or a dot level with the first line of the small text beside it, at any text size. */
export default function LineMark({ children }) {
    const height = TYPE_SCALE.small.lineHeight * useWindowDimensions().fontScale;
    return <View style={[styles.mark, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({ mark: { justifyContent: 'center' } });
