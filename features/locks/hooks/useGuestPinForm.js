import { getRandomValues } from 'expo-crypto';

import { generatePin, guestPinSchema } from '../../../functions/shared/locks.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { callOwner } from '../../../services/server.js';
import { momentSchema, toMoment } from '../utils/moments.js';

const BLANK = { name: '', pin: '', validFrom: toMoment(0), validTo: toMoment(0) };

/** `prepare` fills in a fresh PIN and dates, unless a draft is waiting. `onSaved` gets `{ passwordId, pin }`. */
export function useGuestPinForm(device, onSaved) {
    const { pinLength } = device.lock;
    const form = useSchemaForm({
        schema: guestPinSchema({ pinLength, clock: Date, time: momentSchema }),
        defaultValues: BLANK,
        async save(guest) {
            const { passwordId } = await callOwner('locks.createPin', { ...guest, deviceId: device.id });
            onSaved({ passwordId, pin: guest.pin });
            form.reset(BLANK);
        },
    });
    const { isDirty } = form.formState;
    const newPin = () => generatePin(pinLength, getRandomValues);

    function prepare() {
        if (isDirty) return;
        const now = Date.now();
        form.reset({ name: '', pin: newPin(), validFrom: toMoment(now), validTo: toMoment(now + DAY_MS) });
    }

    function put(name, value) {
        form.setValue(name, value, { shouldDirty: true });
        if (form.formState.isSubmitted) form.trigger();
    }

    return { ...form, prepare, put, regenerate: () => put('pin', newPin()) };
}
