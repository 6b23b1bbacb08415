import LoginFields from './LoginFields.jsx';
import Button from '../../../../components/Button.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { useSchemaForm } from '../../../../hooks/useSchemaForm.js';
import { keepLogins } from '../../services/recorder/logins.js';
import { proveLogins } from '../../services/recorder/survey.js';
import { loginIn, loginsFormSchema } from '../../utils/recorderForms.js';

/** Asks a phone that did not add this camera for its passwords. */
export default function LoginsForm({ device, onKept }) {
    const { recorderLogin, cameraLogin, liveUrl, playbackUrl, onvifUrl } = device.recorder;
    const form = useSchemaForm({
        schema: loginsFormSchema,
        defaultValues: { recorderUser: '', recorderPassword: '', cameraUser: '', cameraPassword: '' },
        async save(values) {
            const logins = { recorder: loginIn(values, 'recorder'), camera: loginIn(values, 'camera') };
            await proveLogins(device.recorder, logins);
            await keepLogins(device, logins);
            onKept(logins);
        },
    });
    const goesTo = (...urls) =>
        `For ${[...new Set(urls.filter(Boolean).map((url) => new URL(url).hostname))].join(' and ')}`;

    return (
        <>
            <Notice
                tone="accent"
                icon="key-outline"
                title="This phone needs the passwords"
                text="Maigadi’s server never holds them, so each phone is asked once."
            />
            {recorderLogin && <LoginFields form={form} who="recorder" hint={goesTo(liveUrl, playbackUrl)} />}
            {cameraLogin && <LoginFields form={form} who="camera" hint={goesTo(onvifUrl)} />}
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
}
