import { homeRows } from '../../../../features/devices/utils/homeRows.js';

/** Each row as "tiles/columns". */
function layOut(kinds, fittingColumns) {
    const { rows, wide } = homeRows(
        kinds.map((kind) => ({ kind })),
        fittingColumns,
    );
    return { wide, rows: rows.map(({ devices, columns }) => `${devices.length}/${columns}`) };
}

const THREE_LOCKS = ['camera', 'lock', 'lock', 'videoLock'];

test('on a phone, a group of one fills its row and a short last row does not', () => {
    expect(layOut(THREE_LOCKS, 2)).toEqual({ wide: false, rows: ['1/1', '2/2', '1/2'] });
});

test('a tablet adds only the columns that some group fills', () => {
    expect(layOut(['camera', 'lock', 'lock'], 4)).toEqual({ wide: false, rows: ['1/1', '2/2'] });
    expect(layOut(THREE_LOCKS, 4)).toEqual({ wide: true, rows: ['1/3', '3/3'] });
});
