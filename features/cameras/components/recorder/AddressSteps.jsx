import { StyleSheet, View } from 'react-native';

import LoginFields, { AS_TYPED } from './LoginFields.jsx';
import Button from '../../../../components/Button.jsx';
import Field from '../../../../components/fields/Field.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { SPACE } from '../../../../constants/metrics.js';

const STAYS_HERE = 'It is kept only on this phone.';

const AddressField = (field) => <Field inputMode="url" {...AS_TYPED} {...field} />;

function FormStep({ header, form, title, text, onSkip, children }) {
    const footer = (
        <>
            <Notice text={form.problem} />
            <View style={styles.buttons}>
                {onSkip && <Button kind="plain" title="Skip" disabled={form.busy} onPress={onSkip} />}
                <Button
                    title={form.busy ? 'Checking' : 'Next'}
                    busy={form.busy}
                    onPress={form.submit}
                    style={styles.next}
                />
            </View>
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
                hint="Leave it empty for the usual port, 9996."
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

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACE.md }, next: { flex: 1 } });
