import { useWatch } from 'react-hook-form';

import NetworkChooser from './NetworkChooser.jsx';
import Field from '../../../components/fields/Field.jsx';
import { FieldButton } from '../../../components/fields/FieldParts.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';

const EXACTLY_AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

// A keyboard's suggestion adds a space that nobody sees, and a network's name and password are never trimmed.
const strayHint = (typed) =>
    typed !== typed.trim() && 'This starts or ends with a space. Delete it unless it belongs there.';

/** The field of `usePairing`'s form that is called `name`, with the way to fill it in without typing. */
export default function SetUpField({ pairing: { form, target, scanner, label, remembered }, name }) {
    const typed = useWatch({ control: form.control, name });
    const field = { form, name, ...EXACTLY_AS_TYPED };

    if (name === 'name') return <Field form={form} name="name" label="Name" hint="Alerts use this name." />;
    if (name === 'pairingCode') {
        return (
            <Field
                {...field}
                label="Pairing code"
                hint={
                    typed === label?.pairingCode
                        ? 'This was read from the label.'
                        : 'Scan or type the code on the device’s label.'
                }
                autoCapitalize="characters"
                end={<FieldButton icon="qrcode-scan" label="Scan the label" onPress={scanner.open} />}
            />
        );
    }
    if (name === 'password') {
        const isRemembered = typed && typed === remembered?.password;
        const hint = isRemembered
            ? 'Filled in from the last device that you set up.'
            : 'It goes only to the device, encrypted.';
        return <PasswordField {...field} label="Wi-Fi password" hint={strayHint(typed) || hint} />;
    }
    return (
        <>
            <NetworkChooser form={form} target={target} />
            <Field
                {...field}
                label="Network name"
                hint={strayHint(typed) || 'It must be 2.4 GHz Wi-Fi, which nearly every router has.'}
            />
        </>
    );
}
