import Field from '../../../../components/fields/Field.jsx';
import PasswordField from '../../../../components/fields/PasswordField.jsx';

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

const TITLES = { recorder: 'Recorder', camera: 'Camera' };

export default function LoginFields({ form, who, hint }) {
    return (
        <>
            <Field form={form} name={`${who}User`} label={`${TITLES[who]} user name`} {...AS_TYPED} />
            <PasswordField
                form={form}
                name={`${who}Password`}
                label={`${TITLES[who]} password`}
                hint={hint}
                {...AS_TYPED}
            />
        </>
    );
}
