import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette.js';
import Card from '../Card.jsx';

/** Rows on one card, with a line between each two. */
export default function RowGroup({ children }) {
    const { hairline } = usePalette();
    return (
        <Card flush>
            {Children.toArray(children).map((row, index) => (
                <View key={row.key} style={index > 0 && [styles.divided, { borderColor: hairline }]}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1 } });
