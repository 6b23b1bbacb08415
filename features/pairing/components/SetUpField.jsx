import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import Field from '../../../components/Field.jsx';
import FieldButton from '../../../components/FieldButton.jsx';

const FIELDS = {
    ssid: { label: 'Network name', hint: 'A 2.4 GHz Wi-Fi network.' },
    password: { label: 'Wi-Fi password', hint: 'It goes only to the device, encrypted.' },
    pairingCode: { label: 'Pairing code', hint: 'It is on the device’s label.', autoCapitalize: 'characters' },
};

export default function SetUpField({ form, name }) {
    const [hidden, setHidden] = useState(true);
    const typed = useWatch({ control: form.control, name });
    // A keyboard's suggestion adds a space that nobody sees, and it is never trimmed.
    const strayHint = name !== 'pairingCode' &&
        typed !== typed.trim() && { hint: 'It starts or ends with a space, which counts.' };
    const secret = name === 'password' && {
        secureTextEntry: hidden,
        end: (
            <FieldButton
                icon={hidden ? 'eye-outline' : 'eye-off-outline'}
                label={hidden ? 'Show password' : 'Hide password'}
                onPress={() => setHidden(!hidden)}
            />
        ),
    };
    return (
        <Field
            form={form}
            name={name}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            {...FIELDS[name]}
            {...strayHint}
            {...secret}
        />
    );
}
