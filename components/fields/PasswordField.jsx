import { useState } from 'react';

import Field from './Field.jsx';
import { FieldButton } from './FieldParts.jsx';

export default function PasswordField(field) {
    const [hidden, setHidden] = useState(true);
    const toggle = (
        <FieldButton
            icon={hidden ? 'eye-outline' : 'eye-off-outline'}
            label={hidden ? 'Show password' : 'Hide password'}
            onPress={() => setHidden(!hidden)}
        />
    );
    return <Field secureTextEntry={hidden} end={toggle} {...field} />;
}
