import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { displayPhone, readPhone } from '../../../functions/shared/phone.js';
import { check } from '../../support/properties.js';

test('every way of writing a number gives the same one', () => {
    const spellings = [
        '08031234567',
        '803 123 4567',
        '+234 0803 123 4567',
        '234-803-123-4567',
        '+234 (0) 803.123.4567',
        '002348031234567',
        '\u202a+234 803 123 4567\u202c',
        ' 0803\u00a0123\u20114567\n',
    ];
    for (const text of spellings) assert.deepEqual(readPhone(text), { phone: '+2348031234567' }, text);
});

test('a refusal names the cause', () => {
    const causes = {
        '+44 7911 123456': /not Nigerian/,
        '01 271 2345': /landline/,
        '0201 271 2345': /landline/,
        '0803 123 456': /digit is missing/,
        '0803 123 45678': /too many digits/,
        '0700 123 4567': /not a Nigerian mobile/,
        'O803 123 4567': /only digits/,
        ' ': /Enter a phone number/,
    };
    for (const [text, cause] of Object.entries(causes)) assert.match(readPhone(text).problem, cause, text);
});

test('a contact may be abroad', () => {
    assert.deepEqual(readPhone('+44 7911 123456', { abroad: true }), { phone: '+447911123456' });
});

test('a displayed number reads back as itself', () => {
    check(
        fc.property(
            fc.constantFrom('803', '706', '813', '905'),
            fc.integer({ min: 0, max: 9_999_999 }),
            (prefix, rest) => {
                const phone = `+234${prefix}${String(rest).padStart(7, '0')}`;
                assert.deepEqual(readPhone(displayPhone(phone)), { phone });
            },
        ),
    );
});

test('any text gives either a Nigerian mobile number or a problem', () => {
    check(
        fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^\+?[0-9 -]{0,18}$/)), (text) => {
            const { phone, problem } = readPhone(text);
            assert.ok(problem ? !phone : /^\+234[789]\d{9}$/.test(phone));
        }),
    );
});
