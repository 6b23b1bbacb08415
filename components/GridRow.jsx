import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';

/** One row of a grid. A short last row keeps its tiles the width of the others. */
export default function GridRow({ columns, children }) {
    return (
        <View style={styles.row}>
            {Array.from({ length: columns }, (_, index) => (
                <View key={index} style={styles.cell}>
                    {children[index]}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.md }, cell: { flex: 1 } });
