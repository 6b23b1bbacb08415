import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { generatePin, guestPinSchema } from '../../../functions/shared/locks.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { timeNow } from '../../../services/clock.js';
import { callOwner } from '../../../services/server.js';
import { keepUnseenPin } from '../services/unseenPins.js';
import { draftChanges, draftSchema, newDraft } from '../utils/pinDraft.js';

function useGuestPinForm(device, onSaved) {
    const store = useStore();
    const now = useNow();
    const [firstSentAt, setFirstSentAt] = useState(null);
    const form = useSheetForm({
        schema: draftSchema.pipe(guestPinSchema(device, { now: timeNow })),
        // An untouched start follows the clock, so that "3 hours" stays three hours however long the form is open. It
        // stops at the first Save, because the server recognises a retry only if it is the same request.
        valuesOf: ({ pin = '', openedAt = 0 }) => newDraft(pin, Math.max(openedAt, firstSentAt ?? now)),
        async save(guest) {
            setFirstSentAt(firstSentAt ?? now);
            const digitsId = await keepUnseenPin(store, device.id, guest.pin);
            const { passwordId } = await callOwner('locks.createPin', { ...guest, deviceId: device.id, digitsId });
            onSaved(passwordId, guest.pin);
        },
    });
    const newPin = () => generatePin(device.lock.pinLength, getRandomValues);

    function change(name, value) {
        for (const [field, next] of Object.entries(draftChanges(form.getValues(), name, value))) {
            form.setValue(field, next, { shouldDirty: true });
        }
        if (form.formState.isSubmitted) form.trigger();
    }

    function startNew() {
        setFirstSentAt(null);
        form.open({ isNew: true, pin: newPin(), openedAt: timeNow() });
    }

    return {
        ...form,
        change,
        regenerate: () => change('pin', newPin()),
        startNew,
    };
}

/** The `form` for a new PIN, and which other `sheet` is open: `{ name }`, with the `id` or `pin` that it is about. */
export function usePinSheets(device) {
    const [sheet, open] = useState({});
    const form = useGuestPinForm(device, (id, pin) => open({ name: 'reveal', id, pin }));
    return { form, sheet, open, close: () => open({}) };
}
