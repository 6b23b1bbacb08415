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

export function parseOrRefuse(schema, input) {
    const { success, data, error } = schema.safeParse(input);
    if (success) return data;
    const [{ path, message }] = error.issues;
    throw new Refusal('invalid', message, { status: 'invalid-argument', field: path.join('.') || 'body' });
}
