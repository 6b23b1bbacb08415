import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useWrite } from './useWrite.js';

/** A form checked by the server's own schema. A refusal shows beside the field it names, or else as `problem`. */
export function useSchemaForm({ schema, defaultValues, save }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { run, busy } = useWrite(save, (message, error) => {
        const field = error.details?.field;
        form.setError(field in defaultValues ? field : 'root.server', { message, type: error.reason });
    });
    const submit = form.handleSubmit((values) => run(values));
    return { ...form, submit: () => submit(), busy, problem: form.formState.errors.root?.server?.message };
}
