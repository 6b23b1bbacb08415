import { createContext } from 'react';

import GridRow from '../../../components/GridRow.jsx';
import Section from '../../../components/Section.jsx';

/** Whether a card has its whole row to itself. */
export const AloneInRow = createContext(false);

/** One of `homeRows`. `tiles` maps each kind of device to its card. */
export default function TileRow({ row: { title, columns, devices }, tiles }) {
    const cards = (
        <AloneInRow value={columns === 1}>
            <GridRow columns={columns}>
                {devices.map((device) => {
                    const Tile = tiles[device.kind];
                    return <Tile key={device.id} device={device} />;
                })}
            </GridRow>
        </AloneInRow>
    );
    return title ? <Section title={title}>{cards}</Section> : cards;
}
