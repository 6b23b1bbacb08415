import { useWatch } from 'react-hook-form';

import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';

const FIELDS = {
    ssid: { label: 'Network name', hint: 'A 2.4 GHz Wi-Fi network.' },
    password: { label: 'Wi-Fi password', hint: 'It goes only to the device, encrypted.' },
    pairingCode: { label: 'Pairing code', hint: 'It is on the device’s label.', autoCapitalize: 'characters' },
};

export default function SetUpField({ form, name }) {
    const typed = useWatch({ control: form.control, name });
    // A keyboard's suggestion adds a space that nobody sees, and it is never trimmed.
    const strayHint = name !== 'pairingCode' &&
        typed !== typed.trim() && { hint: 'It starts or ends with a space, which counts.' };
    const Input = name === 'password' ? PasswordField : Field;
    return (
        <Input
            form={form}
            name={name}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            {...FIELDS[name]}
            {...strayHint}
        />
    );
}
