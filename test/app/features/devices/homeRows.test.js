import { homeRows } from '../../../../features/devices/utils/homeRows.js';

/** Each row as "tiles/columns". */
function layOut(kinds, fittingColumns, { name = 'Back door', width = 390, fontScale = 1 } = {}) {
    const all = kinds.map((kind) => ({ kind, name: kind === 'videoLock' ? name : 'Gate' }));
    const { rows, wide } = homeRows(all, fittingColumns, { width, fontScale });
    return { wide, rows: rows.map(({ devices, columns }) => `${devices.length}/${columns}`) };
}

const THREE_LOCKS = ['camera', 'lock', 'lock', 'videoLock'];

test('on a phone, a group of one fills its row, a small group shares one row and a large group is a grid', () => {
    expect(layOut(THREE_LOCKS, 2)).toEqual({ wide: false, rows: ['1/1', '3/2'] });
    expect(layOut(Array(7).fill('lock'), 2).rows).toEqual(['2/2', '2/2', '2/2', '1/2']);
});

test('a tablet adds only the columns that some group fills', () => {
    expect(layOut(['camera', 'lock', 'lock'], 4)).toEqual({ wide: false, rows: ['1/1', '2/2'] });
    expect(layOut(THREE_LOCKS, 4)).toEqual({ wide: true, rows: ['1/3', '3/3'] });
});

test('a group takes whole rows where half of one would break a name in mid-word', () => {
    const rowsWith = (screen) =>
        layOut(['camera', 'camera', 'lock', 'videoLock'], 2, { name: 'Ilẹ̀kùn Olúwatóbilọ́ba', ...screen }).rows;
    expect(rowsWith({ width: 390 })).toEqual(['2/2', '2/2']);
    expect(rowsWith({ width: 320 })).toEqual(['2/2', '1/1', '1/1']);
    expect(rowsWith({ width: 390, fontScale: 1.3 })).toEqual(['2/2', '1/1', '1/1']);
});
