import { createContext, memo, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import GridRow from '../../../components/GridRow.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE, TYPE_SCALE } from '../../../constants/theme.js';
import { selectDevice } from '../slice.js';
import { WHOLE_ROW_SHAPE } from '../utils/homeRows.js';

// Even the widest card leaves enough of the next in view to show that the row scrolls.
const WIDEST_SHARE = 0.72;
const ALWAYS_IN_VIEW = 2;
const TITLE_GAP_PX = SPACE.xs;

export const TileShape = createContext(WHOLE_ROW_SHAPE);

/** Each card reads its own device, so that a report redraws only that one. */
const LiveTile = memo(function LiveTile({ id, Tile }) {
    // Deferred, so that the report which raises an alarm paints the alert screen before the card behind it.
    const device = useDeferredValue(useSelector((state) => selectDevice(state, id)));
    return device && <Tile device={device} />;
});

/** Each card is as wide as its words, so an ordinary name never wraps. Cards that all fit share the spare room. */
function ScrollingRow({ children }) {
    const maxWidth = useWindowDimensions().width * WIDEST_SHARE;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            style={styles.edgeToEdge}
            contentContainerStyle={styles.cards}
        >
            {children.map((card) => (
                <View key={card.key} style={[styles.card, { maxWidth }]}>
                    {card}
                </View>
            ))}
        </ScrollView>
    );
}

/** The title of a row that scrolls also shows how many devices it has, since some may be out of sight. */
function GroupTitle({ row: { title, scrolls, devices, shape } }) {
    const marginTop = shape.titlePx - TYPE_SCALE.label.lineHeight - TITLE_GAP_PX;
    return (
        <View style={[styles.title, { marginTop }]}>
            <Text variant="label" ink="inkSoft" level={2} style={styles.name}>
                {title}
            </Text>
            {scrolls && devices.length > ALWAYS_IN_VIEW && (
                <Text variant="label" ink="accent">
                    {devices.length}
                </Text>
            )}
        </View>
    );
}

/** One of `homeRows`. `tiles` maps each kind of device to its card. */
export default function TileRow({ row, tiles }) {
    const cards = row.devices.map(({ id, kind }) => <LiveTile key={id} id={id} Tile={tiles[kind]} />);
    return (
        <View>
            {row.title && <GroupTitle row={row} />}
            <TileShape value={row.shape}>
                {row.scrolls ? <ScrollingRow>{cards}</ScrollingRow> : <GridRow columns={row.columns}>{cards}</GridRow>}
            </TileShape>
        </View>
    );
}

const styles = StyleSheet.create({
    title: { flexDirection: 'row', gap: SPACE.sm, marginBottom: TITLE_GAP_PX, paddingLeft: 2 },
    name: { flexShrink: 1 },
    edgeToEdge: { marginHorizontal: -SPACE.gutter },
    cards: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
    card: { flexGrow: 1, minWidth: 132 },
});
