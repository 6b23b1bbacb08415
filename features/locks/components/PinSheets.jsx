import { useSelector } from 'react-redux';

import GuestPinSheet from './GuestPinSheet.jsx';
import PasswordActions from './PasswordActions.jsx';
import PinReveal from './PinReveal.jsx';
import { selectPasswords } from '../selectors.js';

export default function PinSheets({ device, sheets: { sheet, digits, form, close, forgetDigits } }) {
    const password = useSelector((state) => selectPasswords(state, device.id)?.find(({ id }) => id === sheet.id));

    function closeReveal() {
        if (password?.status === 'active') forgetDigits(sheet.id);
        close();
    }

    if (sheet.name === 'new') return <GuestPinSheet device={device} form={form} onClose={close} />;
    if (sheet.name === 'reveal') {
        return <PinReveal device={device} password={password} pin={digits[sheet.id]} onClose={closeReveal} />;
    }
    if (!password?.live) return null;
    return <PasswordActions device={device} password={password} onClose={close} />;
}
