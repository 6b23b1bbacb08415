import fc from 'fast-check';

const ODD_TEXT = [
    ...['', ' ', '\0', 'a\0b', '\ud83d', 'Ada \udc00', '\u202eadA', '😀'.repeat(40), 'x'.repeat(5000)],
    ...['__proto__', 'constructor', '__name__', '../../vaults/x', 'a/b', '..', '%', '<script>', 'NaN', '1e999'],
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308, 5e-324];
const ODD_SHAPES = [
    ...[null, true, [], {}, [[]], [null], { length: 1e9 }, { toString: 1, valueOf: 1 }, { '': 1, 'a.b': 1 }],
    ...[JSON.parse('{"__proto__":{"polluted":true}}'), { '@type': 'unheard of' }],
    { '@type': 'type.googleapis.com/google.protobuf.Int64Value', value: 'Infinity' },
];

export const oddText = fc.constantFrom(...ODD_TEXT);

/** Anything that JSON can carry, leaning to what breaks servers. */
export const rubbish = fc.oneof(
    oddText,
    fc.constantFrom(...ODD_NUMBERS),
    fc.constantFrom(...ODD_SHAPES),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Every field of `value`, at any depth and including itself, as `{ keys, value }`. */
export function fieldsOf(value, keys = []) {
    const members = value && typeof value === 'object' ? Object.entries(value) : [];
    return [{ keys, value }, ...members.flatMap(([key, member]) => fieldsOf(member, [...keys, key]))];
}

function withField(whole, [key, ...rest], value) {
    if (key === undefined) return value;
    const member = withField(whole[key], rest, value);
    return Array.isArray(whole) ? whole.with(Number(key), member) : { ...whole, [key]: member };
}

/** `valid` with one field, or the whole, left out or replaced by rubbish. */
export const spoiled = (valid) =>
    fc
        .tuple(fc.constantFrom(...fieldsOf(valid)), fc.option(rubbish, { nil: undefined, freq: 12 }))
        .map(([{ keys }, value]) => withField(valid, keys, value));

/** `valid` with each text in turn ending in half an emoji, as when a field's limit cuts one in two. */
export const withBrokenText = (valid) =>
    fieldsOf(valid)
        .filter(({ value }) => typeof value === 'string')
        .map(({ keys, value }) => withField(valid, keys, `${value}\ud83d`));

/** As text, since `JSON.stringify` cannot go this deep. */
export const nestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);
