import { useSelector } from 'react-redux';

import ExtendPin from './ExtendPin.jsx';
import FreezeSeveral from './FreezeSeveral.jsx';
import GuestPinSheet from './GuestPinSheet.jsx';
import PasswordActions from './PasswordActions.jsx';
import PinReveal from './PinReveal.jsx';
import { keyOfPassword } from '../../../functions/shared/keyHolders.js';
import { selectPasswords } from '../selectors.js';

export default function PinSheets({ device, sheets: { form, sheet, open, close }, openHolder }) {
    const passwords = useSelector((state) => selectPasswords(state, device.id));
    const password = passwords?.find(({ id }) => id === sheet.id);

    if (form.isOpen) return <GuestPinSheet device={device} form={form} />;
    if (sheet.name === 'reveal') {
        return <PinReveal device={device} password={password} pin={sheet.pin} onClose={close} />;
    }
    if (sheet.name === 'several') return <FreezeSeveral verb={sheet.verb} passwords={passwords} onClose={close} />;
    if (!password?.live) return null;
    if (sheet.name === 'extend') return <ExtendPin password={password} onClose={close} />;

    function openAlerts() {
        close();
        openHolder(keyOfPassword(password), password);
    }
    const sheetOpeners = {
        extend: () => open({ ...sheet, name: 'extend' }),
        alerts: openHolder && openAlerts,
    };
    return <PasswordActions device={device} password={password} sheetOpeners={sheetOpeners} onClose={close} />;
}
