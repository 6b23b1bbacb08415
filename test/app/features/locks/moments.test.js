import fc from 'fast-check';

import { momentSchema, monthGrid, monthStart, toMoment } from '../../../../features/locks/utils/moments.js';
import { formatLagos, HOUR_MS, lagosDayStart, MINUTE_MS, readClock } from '../../../../functions/shared/time.js';
import { check } from '../../../support/properties.js';

const FRIDAY = Date.parse('2027-01-08T15:00+01:00');

test('a time is read as people type it', () => {
    for (const typed of ['14:30', '1430', ' 14.30 ', '2:30pm', '2:30 P.M.'])
        expect(readClock(typed)).toBe(14.5 * HOUR_MS);
    expect(['12am', '12 pm', '9', '930'].map((typed) => readClock(typed) / HOUR_MS)).toEqual([0, 12, 9, 9.5]);
    for (const typed of ['', '24:00', '13pm', '9:60', '9:5', 'noon']) expect(readClock(typed)).toBeNull();
});

test('any minute survives the form, and sits under its own weekday in the calendar', () => {
    check(
        fc.property(fc.nat(5_000_000), (minutes) => {
            const at = FRIDAY + minutes * MINUTE_MS;
            expect(momentSchema.parse(toMoment(at))).toBe(at);
            expect((monthGrid(monthStart(at)).indexOf(lagosDayStart(at)) % 7) + 1).toBe(Number(formatLagos(at, 'i')));
        }),
    );
});
