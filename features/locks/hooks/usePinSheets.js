import { useState } from 'react';

import { useGuestPinForm } from './useGuestPinForm.js';

/** Which `sheet` is open, as `{ name, id }`. New PINs' `digits` live only here, until they have been seen active. */
export function usePinSheets(device) {
    const [sheet, setSheet] = useState({});
    const [digits, setDigits] = useState({});
    const open = (name, id) => setSheet({ name, id });
    const form = useGuestPinForm(device, ({ passwordId, pin }) => {
        setDigits((known) => ({ ...known, [passwordId]: pin }));
        open('reveal', passwordId);
    });

    return {
        sheet,
        digits,
        form,
        open,
        close: () => setSheet({}),
        forgetDigits: (id) => setDigits(({ [id]: _seen, ...rest }) => rest),
        startNew() {
            form.prepare();
            open('new');
        },
    };
}
