import { homeRows } from '../../../../features/devices/utils/homeRows.js';

const PHONE = { width: 390, height: 844, fontScale: 1 };
const TABLET = { width: 1080, height: 1180, fontScale: 1 };

const devicesOf = (kinds) => kinds.map((kind) => ({ kind, name: 'Gate', place: '' }));

/** Each row as "cards/columns", or as "cards sideways" if it scrolls. */
function layOut(devices, fittingColumns = 2, screen = PHONE) {
    const { rows, wide } = homeRows(devices, fittingColumns, screen);
    const inWords = (row) => `${row.devices.length}${row.scrolls ? ' sideways' : `/${row.columns}`}`;
    return { wide, rows: rows.map(inWords) };
}

const THREE_LOCKS = devicesOf(['camera', 'lock', 'lock', 'videoLock']);
const FULL_HOUSE = [...THREE_LOCKS, ...devicesOf(['gasDetector', 'coDetector', 'siren', 'doorSensor', 'tracker'])];

test('nothing scrolls sideways while every card fits on the screen', () => {
    expect(layOut(THREE_LOCKS)).toEqual({ wide: false, rows: ['1/1', '1/1', '1/1', '1/1'] });
    expect(layOut(devicesOf(['camera', 'camera', 'lock'])).rows).toEqual(['2/2', '1/1']);
});

test('a full house has one row for each group, and smaller cards on a shorter screen', () => {
    expect(layOut(FULL_HOUSE).rows).toEqual(['1/1', '3 sideways', '2 sideways', '2 sideways', '1/1']);
    const cardPxOn = (height) => homeRows(FULL_HOUSE, 2, { ...PHONE, height }).rows[0].shape.cardPx;
    expect(cardPxOn(712)).toBeLessThan(cardPxOn(844));
});

test('a tablet adds only the columns that some group fills', () => {
    expect(layOut(devicesOf(['camera', 'lock', 'lock']), 4, TABLET)).toEqual({ wide: false, rows: ['1/1', '2/2'] });
    expect(layOut(THREE_LOCKS, 4, TABLET)).toEqual({ wide: true, rows: ['1/3', '3/3'] });
});

test('a large group is a grid, unless that would break a name or hide the place that tells two devices apart', () => {
    const six = devicesOf(Array(6).fill('lock'));
    const rowsWith = (seventh) => layOut([...six, { kind: 'lock', place: '', ...seventh }]).rows;
    expect(rowsWith({ name: 'Back door' })).toEqual(['2/2', '2/2', '2/2', '1/2']);
    expect(rowsWith({ name: 'Olúwafúnmiláyọ̀-Adé' })).toEqual(Array(7).fill('1/1'));
    expect(rowsWith({ name: 'Gate', place: 'Yard' })).toEqual(Array(7).fill('1/1'));
});
