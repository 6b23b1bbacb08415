import { NAME_MAX_CHARS } from '../../../functions/shared/fields.js';
import { displayPhone, readPhone } from '../../../functions/shared/phone.js';

// iOS wraps its own labels, as in "_$!<Mobile>!$_".
const plainLabel = (label) => (label ?? '').replace(/^_\$!<|>!\$_$/g, '');

/**
 * An address-book card's name and its different mobile numbers, as a card often has one number saved two ways. With no
 * mobile number it gives what the card does have, so that the form can say what is wrong with it.
 */
export function readCard({ name, numbers }) {
    const mobiles = new Map();
    for (const { label, number } of numbers) {
        const { phone } = readPhone(number ?? '', { abroad: true });
        if (phone && !mobiles.has(phone)) mobiles.set(phone, { label: plainLabel(label), number: displayPhone(phone) });
    }
    return {
        name: (name ?? '').slice(0, NAME_MAX_CHARS),
        choices: mobiles.size > 0 ? [...mobiles.values()] : [{ label: '', number: numbers[0]?.number ?? '' }],
    };
}
