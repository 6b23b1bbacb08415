import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme.js';

/** Buttons that have the props `HALF_WIDTH` go two to a line, or one to a line where their words need it. */
export default function ButtonPairs({ children }) {
    return <View style={styles.pairs}>{children}</View>;
}

const styles = StyleSheet.create({
    pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    half: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACE.sm },
});

export const HALF_WIDTH = { kind: 'plain', size: 'small', style: styles.half };
