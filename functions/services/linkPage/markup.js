const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup extends String {}

function write(value) {
    if (value instanceof Markup) return value;
    if (Array.isArray(value)) return value.map(write).join('');
    return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag for HTML. It escapes each value that is not itself `markup`, and leaves out false and null. */
export const markup = (parts, ...values) =>
    new Markup(parts.map((part, index) => part.replace(/\n\s*/g, '\n') + write(values[index])).join(''));
