import KeptDataNotice from './KeptDataNotice.jsx';
import Button from '../../../components/Button.jsx';
import Field from '../../../components/Field.jsx';
import Notice from '../../../components/Notice.jsx';
import Text from '../../../components/Text.jsx';

export default function PhoneStep({ form }) {
    return (
        <>
            <Text variant="display" level={1}>
                Your&nbsp;home, your&nbsp;car, your&nbsp;people.
            </Text>
            <Text ink="inkSoft">Sign in with your mobile number, and we will text you a code.</Text>
            <KeptDataNotice />
            <Field
                form={form}
                name="phone"
                label="Phone number"
                large
                start={<Text variant="strong">+234</Text>}
                inputMode="tel"
                autoComplete="tel"
                hint="With or without the first 0."
            />
            <Notice text={form.problem} />
            <Button title={form.problem ? 'Retry' : 'Send code'} size="large" busy={form.busy} onPress={form.submit} />
        </>
    );
}
