import { NAME_MAX_CHARS, tidy } from '../functions/shared/fields.js';
import { displayPhone, phonesIn } from '../functions/shared/phone.js';

// iOS wraps its own labels, as in "_$!<Mobile>!$_".
const plainLabel = (label) => (label ?? '').replace(/^_\$!<|>!\$_$/g, '');

/**
 * An address-book card's name and its different mobile numbers. A card often has one number saved two ways, or two in
 * one field. With no mobile number it gives what the card does have, so that the form can say what is wrong with it.
 */
export function readAddressBookEntry({ name, numbers }) {
    const mobiles = new Map();
    for (const { label, number } of numbers) {
        for (const phone of phonesIn(number ?? '')) {
            if (!mobiles.has(phone)) mobiles.set(phone, { label: plainLabel(label), number: displayPhone(phone) });
        }
    }
    return {
        name: tidy(name ?? '').slice(0, NAME_MAX_CHARS),
        choices: mobiles.size > 0 ? [...mobiles.values()] : [{ label: '', number: numbers[0]?.number ?? '' }],
    };
}
