import { createContext, memo, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import GridRow from '../../../components/GridRow.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { selectDevice } from '../slice.js';

/** Whether a card has its whole row to itself. */
export const AloneInRow = createContext(false);

/** Each card reads its own device, so that a report redraws only that one. */
const LiveTile = memo(function LiveTile({ id, Tile }) {
    // Deferred, so that the report which raises an alarm paints the alert screen before the card behind it.
    const device = useDeferredValue(useSelector((state) => selectDevice(state, id)));
    return device && <Tile device={device} />;
});

function ScrollingRow({ cardPx, children }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.edgeToEdge}
            contentContainerStyle={styles.cards}
        >
            {children.map((card) => (
                <View key={card.key} style={{ width: cardPx }}>
                    {card}
                </View>
            ))}
        </ScrollView>
    );
}

/** One of `homeRows`. `tiles` maps each kind of device to its card. */
export default function TileRow({ row: { title, columns, cardPx, devices }, tiles }) {
    const cards = devices.map(({ id, kind }) => <LiveTile key={id} id={id} Tile={tiles[kind]} />);
    return (
        <View style={styles.group}>
            {title && (
                <Text variant="label" ink="inkSoft" level={2}>
                    {title}
                </Text>
            )}
            <AloneInRow value={columns === 1}>
                {cardPx ? (
                    <ScrollingRow cardPx={cardPx}>{cards}</ScrollingRow>
                ) : (
                    <GridRow columns={columns}>{cards}</GridRow>
                )}
            </AloneInRow>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACE.xs },
    edgeToEdge: { marginHorizontal: -SPACE.gutter },
    cards: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
