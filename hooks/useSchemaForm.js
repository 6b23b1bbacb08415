import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';

import { useWrite } from './useWrite.js';

// Metro takes the library's own zodResolver as CommonJS, which bundles a second copy of react-hook-form.
const resolverOf = (schema) => async (values, _context, options) => {
    const { data, error } = await schema.safeParseAsync(values);
    if (!error) return { values: data, errors: {} };
    const byField = {};
    for (const { path, code, message } of error.issues) byField[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(byField, options) };
};

/** A form checked by the server's own schema. A refusal shows beside the field it names, or else as `problem`. */
export function useSchemaForm({ schema, defaultValues, save }) {
    const form = useForm({ resolver: resolverOf(schema), defaultValues });
    const { run, busy } = useWrite(save, (message, error) => {
        const field = error.details?.field;
        form.setError(
            field in defaultValues ? field : 'root.server',
            { message, type: error.reason },
            { shouldFocus: true },
        );
    });
    const submit = form.handleSubmit((values) => run(values));
    return { ...form, submit: () => submit(), busy, problem: form.formState.errors.root?.server?.message };
}
