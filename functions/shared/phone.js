import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { withoutSeparators } from './fields.js';

const NIGERIAN_MOBILE_DIGITS = 10;
const MAX_DIALLED_DIGITS = 18;

function nigerianProblem(number) {
    const digits = number.nationalNumber.replace(/^0/, '');
    if (/^[1-6]/.test(digits)) return 'That looks like a landline. Use a mobile number, which can receive texts.';
    if (digits.length !== NIGERIAN_MOBILE_DIGITS) {
        const cause = digits.length < NIGERIAN_MOBILE_DIGITS ? 'A digit is missing' : 'That has too many digits';
        return `${cause}. A mobile number has 11, like 0803 123 4567.`;
    }
    return number.isValid() ? null : 'That is not a Nigerian mobile number. Check the first four digits.';
}

function foreignProblem(number, abroad) {
    if (!abroad) return 'That number is not Nigerian. Use one that starts with +234 or 0.';
    return number.isValid() ? null : `That is not a mobile number for +${number.countryCallingCode}. Check its digits.`;
}

/** Most of the world dials abroad with 00 and Nigeria with 009, so 00971… could be read as +971 or as +7. */
function parse(digits) {
    const readings = [/^00/, /^009/].map((prefix) =>
        parsePhoneNumberFromString(digits.replace(prefix, '+').replace(/^234/, '+234'), 'NG'),
    );
    return readings.find((number) => number?.isValid()) ?? readings[0];
}

// Nigeria dials America as 009 1, and most of the world dials India as 00 91.
const fitsTwoCountries = (digits) =>
    digits.startsWith('0091') && ['+91', '+1'].every((code) => parse(digits.replace('0091', code))?.isValid());

function readOne(text, abroad) {
    const compact = withoutSeparators(text.normalize('NFKC')).replace(/[().]/g, '');
    if (!compact) return { problem: 'Enter a phone number.' };
    if (!/^\+?\d+$/.test(compact)) return { problem: 'Use only digits, like 0803 123 4567.' };
    if (fitsTwoCountries(compact))
        return { problem: 'That number could be in India or North America. Start it with +91 or +1.' };

    const number = parse(compact);
    if (!number) return { problem: 'That is not a whole phone number. Type it like 0803 123 4567.' };
    const problem = number.countryCallingCode === '234' ? nigerianProblem(number) : foreignProblem(number, abroad);
    return problem ? { problem } : { phone: number.number };
}

/** Reads groups of digits as one number after another. All must be used, or part of a number could pass for another. */
function readInTurn(groups) {
    if (groups.length === 0) return [];
    for (let count = Math.min(groups.length, MAX_DIALLED_DIGITS); count > 0; count--) {
        const { phone } = readOne(groups.slice(0, count).join(''), true);
        const rest = phone && readInTurn(groups.slice(count));
        if (rest) return [phone, ...rest];
    }
    return null;
}

/** Every mobile number in a text such as "MTN 0803 123 4567 / 0805 123 4567", in E.164. */
export const phonesIn = (text) =>
    text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .split(/[^\d\s().+\p{Pd}]+|\n|(?=\+)/u)
        .flatMap((part) => readInTurn(part.match(/\+?\D*\d+/g) ?? []) ?? []);

/** Reads a number as people type or paste it. Gives `{ phone }` in E.164, or `{ problem }` in plain words. */
export function readPhone(text, { abroad = false } = {}) {
    const reading = readOne(text, abroad);
    const isSeveral = reading.problem && phonesIn(text).length > 1;
    return isSeveral ? { problem: 'That is more than one number. Keep only one of them.' } : reading;
}

export function phoneSchema(options) {
    return z
        .string('Enter a phone number.')
        .max(40, 'That is too long for a phone number.')
        .transform((text, context) => {
            const { phone, problem } = readPhone(text, options);
            if (problem) context.addIssue({ code: 'custom', message: problem });
            return phone;
        });
}

export function displayPhone(phone) {
    const number = parsePhoneNumberFromString(phone);
    return number.countryCallingCode === '234' ? number.formatNational() : number.formatInternational();
}
