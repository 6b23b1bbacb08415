import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { withoutSeparators } from './fields.js';

const NIGERIAN_MOBILE_DIGITS = 10;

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

/** Reads a number as people type or paste it. Gives `{ phone }` in E.164, or `{ problem }` in plain words. */
export function readPhone(text, { abroad = false } = {}) {
    const compact = withoutSeparators(text.normalize('NFKC'))
        .replace(/[().]/g, '')
        .replace(/^00(?!9)/, '+');
    if (!compact) return { problem: 'Enter a phone number.' };
    if (!/^\+?\d+$/.test(compact)) return { problem: 'Use only digits, like 0803 123 4567.' };

    const number = parsePhoneNumberFromString(compact.replace(/^234/, '+234'), 'NG');
    if (!number) return { problem: 'That is not a whole phone number. Type it like 0803 123 4567.' };
    const problem = number.countryCallingCode === '234' ? nigerianProblem(number) : foreignProblem(number, abroad);
    return problem ? { problem } : { phone: number.number };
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
