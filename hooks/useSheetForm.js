import { useRef, useState } from 'react';

import { editedFields, useSchemaForm } from './useSchemaForm.js';

const isSameSubject = (one, other) => (one.isNew && other.isNew) || one.id === other.id;

/**
 * A `useSchemaForm` for a `FormSheet`. Every `open(subject)` starts from what is stored now. What was typed and then
 * closed without saving is never put back unasked: the sheet offers to `restore` it.
 *
 * - `subject` says what is being edited, as `{ id }` or `{ isNew: true }`, with anything else that the caller wants to
 *   fix at the moment of opening. A form that only ever edits one thing needs none.
 * - `valuesOf(subject)` gives the stored values. It is called on every render, with `{}` before the first opening.
 * - `save(values, subject)` stores them, and the sheet closes when it has.
 */
export function useSheetForm({ schema, valuesOf, save }) {
    const [subject, setSubject] = useState({});
    const [isOpen, setIsOpen] = useState(false);
    const [abandoned, setAbandoned] = useState(null);
    const latestSubject = useRef(subject);
    const stored = valuesOf(subject);

    /** Closes the sheet and keeps nothing, as after a save or a deletion. */
    function finish() {
        setAbandoned((draft) => (draft && isSameSubject(draft.subject, subject) ? null : draft));
        // A slow save can end after the sheet has been opened for something else.
        if (latestSubject.current !== subject) return;
        setIsOpen(false);
        form.reset();
    }

    const form = useSchemaForm({
        schema,
        defaultValues: stored,
        async save(values) {
            await save(values, subject);
            finish();
        },
    });

    function open(chosen) {
        latestSubject.current = { ...chosen };
        setSubject(latestSubject.current);
        form.reset(valuesOf(latestSubject.current));
        setIsOpen(true);
    }

    function close() {
        const edits = editedFields(form.getValues(), stored);
        setAbandoned(edits.length > 0 ? { subject, edits } : null);
        setIsOpen(false);
    }

    function restore() {
        for (const [name, value] of abandoned.edits) form.setValue(name, value, { shouldDirty: true });
        setAbandoned(null);
    }

    const canRestore = abandoned && isSameSubject(abandoned.subject, subject);
    return { ...form, subject, isOpen, open, close, finish, restore: canRestore ? restore : null };
}
