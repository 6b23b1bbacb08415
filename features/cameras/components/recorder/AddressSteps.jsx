import LoginFields, { AS_TYPED } from './LoginFields.jsx';
import Button from '../../../../components/Button.jsx';
import Field from '../../../../components/Field.jsx';
import Notice from '../../../../components/Notice.jsx';
import Screen from '../../../../components/Screen.jsx';
import Text from '../../../../components/Text.jsx';

const STAYS_HERE = 'It is kept only on this phone.';

const AddressField = (field) => <Field inputMode="url" {...AS_TYPED} {...field} />;

function FormStep({ header, form, title, text, onSkip, children }) {
    const footer = (
        <>
            <Notice text={form.problem} />
            <Button title={form.busy ? 'Checking' : 'Next'} busy={form.busy} onPress={form.submit} />
            {onSkip && <Button kind="quiet" size="small" title="Skip" disabled={form.busy} onPress={onSkip} />}
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            <Text variant="heading" level={2}>
                {title}
            </Text>
            <Text ink="inkSoft">{text}</Text>
            {children}
        </Screen>
    );
}

export function RecorderStep({ header, setUp: { recorderForm: form } }) {
    return (
        <FormStep header={header} form={form} title="Where is the recorder?" text="Put this phone on the same Wi-Fi.">
            <AddressField form={form} name="liveUrl" label="Recorder address" hint="Like 192.168.1.20" />
            <Field
                form={form}
                name="stream"
                label="Stream name"
                hint="It is under “paths” in the settings."
                {...AS_TYPED}
            />
            <LoginFields form={form} who="recorder" hint={STAYS_HERE} />
            <AddressField
                form={form}
                name="playbackUrl"
                label="Playback address"
                hint="Only if it is not the usual port, 9996."
            />
        </FormStep>
    );
}

export function OnvifStep({ header, setUp: { onvifForm: form, skipOnvif } }) {
    return (
        <FormStep
            header={header}
            form={form}
            title="Does the camera have ONVIF?"
            text="It adds snapshots, and pan and tilt. Turn it on in the camera’s own settings."
            onSkip={skipOnvif}
        >
            <AddressField
                form={form}
                name="onvifUrl"
                label="Camera address"
                hint="With its ONVIF port, like 192.168.1.64:8000"
            />
            <LoginFields form={form} who="camera" hint={STAYS_HERE} />
        </FormStep>
    );
}
