/**
 * A request that the server understood and will not carry out. `reason` is for programs, `message` is shown to the
 * user as it stands, and `status` is a callable error code.
 */
export class Refusal extends Error {
    constructor(reason, message, { status = 'failed-precondition', ...details } = {}) {
        super(message);
        Object.assign(this, { reason, status, details });
    }
}

/** Half an emoji, as a field's length limit can leave, is not UTF-8, and Firestore would fail the whole commit. */
export function withValidUnicode(value) {
    if (typeof value === 'string') return value.toWellFormed();
    if (Array.isArray(value)) return value.map(withValidUnicode);
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([name, member]) => [name, withValidUnicode(member)]));
}

/** The refusal for one of zod's issues. */
export const invalid = ({ path, message }) =>
    new Refusal('invalid', message, { status: 'invalid-argument', field: path.join('.') || 'body' });

export function parseOrRefuse(schema, input) {
    const { success, data, error } = schema.safeParse(input);
    if (success) return withValidUnicode(data);
    throw invalid(error.issues[0]);
}
