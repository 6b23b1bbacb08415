import { draftChanges, draftSchema, endOf, kindsFor, newDraft } from '../../../../features/locks/utils/pinDraft.js';
import { whenSentence } from '../../../../features/locks/utils/validity.js';
import { guestPinSchema } from '../../../../functions/shared/locks.js';
import { DAY_MS, lagosDayStart } from '../../../../functions/shared/time.js';

const FRIDAY = Date.parse('2027-01-08T15:00+01:00');
const LOCK = { capabilities: ['oneTimePins', 'weeklyPins'], lock: { pinLength: 6 } };

beforeAll(() => jest.useFakeTimers({ now: FRIDAY }));

const daysOn = (days) => ({ day: lagosDayStart(FRIDAY) + days * DAY_MS });
const set = (name, value) => () => [name, value];
const start = (part) => (draft) => ['validFrom', { ...draft.validFrom, ...part }];
const end = (part) => (draft) => ['validTo', { ...endOf(draft), ...part }];
const weekly = (days, from, to) => [set('kind', 'weekly'), set('weekly', { days, start: from, end: to })];

/** What the form says after the owner's `steps`: its sentence, or its first complaint. */
function outcomeOf(steps) {
    const apply = (draft, step) => ({ ...draft, ...draftChanges(draft, ...step(draft)) });
    const draft = steps.reduce(apply, { ...newDraft('048213', FRIDAY), name: 'Chidi' });
    const { data, error } = draftSchema.pipe(guestPinSchema(LOCK, Date)).safeParse(draft);
    return error?.issues[0].message ?? whenSentence(data, FRIDAY);
}

test.each([
    ['a chosen length', [set('span', '1 week'), start(daysOn(6))], '14 Jan, 15:00 to 21 Jan, 15:00'],
    [
        'half-typed times',
        [set('span', '3 hours'), start({ time: '9:' }), start({ time: '9:30 pm' })],
        '8 Jan, 21:30 to 9 Jan, 00:30',
    ],
    [
        'a typed end time',
        [set('span', '1 week'), end({ time: '17' }), start(daysOn(6))],
        '14 Jan, 15:00 to 21 Jan, 17:00',
    ],
    ['a picked end day', [end(daysOn(9)), start(daysOn(6))], '14 Jan, 15:00 to 17 Jan, 15:00'],
    ['a picked end day that it passes', [end(daysOn(2)), start(daysOn(6))], '14 Jan, 15:00 to 16 Jan, 15:00'],
])('the start moves after %s', (_case, steps, dates) => {
    expect(outcomeOf(steps)).toContain(`from ${dates}, Lagos time`);
});

test.each([
    [
        [set('span', '30 days'), start({ time: '07:00' }), end({ time: '17:00' })],
        'any number of times, day and night, from 8 Jan, 07:00 to 7 Feb, 17:00, Lagos time',
    ],
    [[set('kind', 'once'), set('span', '3 hours')], 'only once, at any time from 8 Jan, 15:00 to 18:00, Lagos time'],
    [[set('kind', 'weekly')], 'Monday to Friday from 07:00 to 17:00, Lagos time, until 6 Feb'],
    [weekly([5], '18:00', '7'), 'on Friday from 18:00 to 07:00 the next day, Lagos time, until 7 Feb, 07:00'],
    [weekly([6, 7], '0', '24:00'), 'on Saturday and Sunday all day, Lagos time, until 6 Feb'],
    [
        [...weekly([1, 3, 5], '7pm', '6am'), set('span', '1 year'), start(daysOn(3))],
        'on Monday, Wednesday and Friday from 19:00 to 06:00 the next day, Lagos time, starting 11 Jan and ending 10 Jan 2028, 06:00',
    ],
])('the form sums up case %# in one sentence', (steps, words) => {
    expect(outcomeOf(steps)).toBe(`This PIN opens the door ${words}.`);
});

test.each([
    [weekly([], '7', '17'), 'Choose at least one day.'],
    [weekly([1], '7', '5'), 'Add am or pm to both times.'],
    [weekly([1], '8am', '4:30'), 'Add am or pm to both times.'],
    [weekly([1], '2pm', '6'), 'Add am or pm to both times.'],
    [weekly([1], 'dawn', '17'), 'Enter a time like 14:30.'],
    [weekly([1, 2, 3, 4, 5, 6, 7], '7', '7am'), 'That is every hour of the week. Choose Dates instead.'],
    [[...weekly([3], '7', '17'), end(daysOn(2))], 'None of the chosen days comes before this end.'],
])('weekly hours that make no sense are refused, case %#', (steps, words) => {
    expect(outcomeOf(steps)).toBe(words);
    expect(outcomeOf([...steps, set('kind', 'dates')])).toContain('any number of times');
});

test('a lock is offered only the kinds that it enforces', () => {
    expect(kindsFor(LOCK)).toEqual(['once', 'weekly', 'dates']);
    expect(kindsFor({ capabilities: ['battery'] })).toEqual(['dates']);
});
