import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { nameSchema } from '../../../functions/shared/fields.js';
import { displayPhone, phonesIn, readPhone } from '../../../functions/shared/phone.js';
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
        '0803 123 4567 / 0805 123 4567': /more than one number/,
        ' ': /Enter a phone number/,
    };
    for (const [text, cause] of Object.entries(causes)) assert.match(readPhone(text).problem, cause, text);
});

test('a contact may be abroad', () => {
    assert.deepEqual(readPhone('+44 7911 123456', { abroad: true }), { phone: '+447911123456' });
});

test('a number abroad may be dialled with 00, or with Nigeria’s 009', () => {
    const numbers = ['971501234567', '966501234567', '905321234567', '447400123456', '233241234567', '2348031234567'];
    for (const digits of numbers) {
        for (const prefix of ['+', '00', '009', '009 ']) {
            assert.deepEqual(readPhone(prefix + digits, { abroad: true }), { phone: `+${digits}` }, prefix + digits);
        }
    }
    assert.match(readPhone('0097150123456', { abroad: true }).problem, /\+971\./);
});

test('several numbers in one field are all found, however they are written and parted', () => {
    const written = fc.constantFrom(
        ['0803 123 4567', '+2348031234567'],
        ['08051234567', '+2348051234567'],
        ['(0706) 123-4567', '+2347061234567'],
        ['\u202a+234 (0) 813 123 4567\u202c', '+2348131234567'],
        ['(+44) 7400 123456', '+447400123456'],
        ['00971501234567', '+971501234567'],
    );
    const between = fc.constantFrom(' / ', '/', ',', '; ', ' or ', ' & ', ' ', '\n', ' - ', ' (home) Glo: ');
    check(
        fc.property(fc.array(written, { minLength: 1, maxLength: 3 }), between, (numbers, separator) => {
            const text = numbers.map(([typed]) => typed).join(separator);
            assert.deepEqual(
                phonesIn(text),
                numbers.map(([, phone]) => phone),
            );
        }),
    );
});

test('no number is made from part of another', () => {
    for (const text of ['+1 803 123 4567', '01 0803 123 4567', '0803 123 4567 8']) assert.deepEqual(phonesIn(text), []);
    assert.deepEqual(phonesIn('0803 123 4567/8'), ['+2348031234567']);
});

test('a name that would show nothing is refused, and one with joiners or tone marks is kept whole', () => {
    const invisible = fc.constantFrom(...' \u00ad\u0301\u115f\u180e\u200b\u200d\u202e\u2060\u2800\u3164\ufe0f\uffa0');
    check(
        fc.property(fc.string({ unit: invisible }), (name) => {
            assert.equal(nameSchema.safeParse(name).error?.issues[0].message, 'Enter a name.');
        }),
    );
    for (const name of ['Adébáyọ̀', '👩‍⚕️', '7']) assert.equal(nameSchema.parse(name), name.normalize('NFC'));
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

test('a number that could be in two countries is not guessed', () => {
    assert.match(readPhone('009 1 972 555 0123', { abroad: true }).problem, /\+91 or \+1/);
    assert.equal(readPhone('009 1 212 555 0123', { abroad: true }).phone, '+12125550123');
});
