import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useEffectEvent, useRef } from 'react';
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

/** The `[name, value]` pairs of `values` that differ from `original`. */
export const editedFields = (values, original) =>
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]));

function useFollowDefaults(form, defaultValues) {
    const previous = useRef(defaultValues);
    const follow = useEffectEvent(() => {
        const changed = editedFields(defaultValues, previous.current);
        if (changed.length === 0) return;
        const typed = new Map(editedFields(form.getValues(), previous.current));
        for (const [name, value] of changed) if (!typed.has(name)) form.setValue(name, value);
        form.resetDefaultValues(defaultValues);
        previous.current = defaultValues;
    });
    useEffect(() => follow(), [defaultValues]);
}

/**
 * A form checked by the server's own schema. A refusal shows beside the field it names, or else as `problem`. A field
 * that the user has not changed follows `defaultValues`, so that saving never undoes what another phone has just done.
 */
export function useSchemaForm({ schema, defaultValues, save }) {
    const form = useForm({ resolver: resolverOf(schema), defaultValues });
    useFollowDefaults(form, defaultValues);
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
