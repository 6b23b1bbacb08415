const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup extends String {}

function write(value) {
    if (value instanceof Markup) return value;
    if (Array.isArray(value)) return value.map(write).join('');
    return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template whose values stay text, unless they are themselves made by it. False and null leave nothing. */
export const markup = (parts, ...values) =>
    new Markup(parts.map((part, index) => part.replace(/\n\s*/g, '\n') + write(values[index])).join(''));
