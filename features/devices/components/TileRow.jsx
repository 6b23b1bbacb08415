import { createContext, memo, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import GridRow from '../../../components/GridRow.jsx';
import Section from '../../../components/Section.jsx';
import { selectDevice } from '../slice.js';

/** Whether a card has its whole row to itself. */
export const AloneInRow = createContext(false);

/** Each card reads its own device, so that a report redraws only that one. */
const LiveTile = memo(function LiveTile({ id, Tile }) {
    // Deferred, so that the report which raises an alarm paints the alert screen before the card behind it.
    const device = useDeferredValue(useSelector((state) => selectDevice(state, id)));
    return device && <Tile device={device} />;
});

/** One of `homeRows`. `tiles` maps each kind of device to its card. */
export default function TileRow({ row: { title, columns, devices }, tiles }) {
    const cards = (
        <AloneInRow value={columns === 1}>
            <GridRow columns={columns}>
                {devices.map(({ id, kind }) => (
                    <LiveTile key={id} id={id} Tile={tiles[kind]} />
                ))}
            </GridRow>
        </AloneInRow>
    );
    return title ? <Section title={title}>{cards}</Section> : cards;
}
