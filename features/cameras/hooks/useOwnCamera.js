import { useState } from 'react';

import { detailsSchema } from '../../../functions/shared/devices.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { newId } from '../../../services/ids.js';
import { logFailure } from '../../../services/log.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { useHomeForNewDevice } from '../../homes/components/HomeForNewDevice.jsx';
import { keepLogins } from '../services/recorder/logins.js';
import { NO_ONVIF, surveyCamera, surveyRecorder } from '../services/recorder/survey.js';
import { loginIn, onvifFormSchema, recorderFormSchema, usualPlaybackUrl } from '../utils/recorderForms.js';

const typedLogin = (logins, who) => ({
    [`${who}User`]: logins?.[who]?.username ?? '',
    [`${who}Password`]: logins?.[who]?.password ?? '',
});

const suggestSettings = () => ({ stream: 'camera', recorderUser: 'maigadi', recorderPassword: newId().slice(-16) });

/** The steps that add an IP camera, or change the addresses of `device`. Each proves what was typed before the next. */
export function useOwnCamera(device, keptLogins) {
    const { homeId, show: showHome } = useHomeForNewDevice();
    const steps = [...(device ? [] : ['prepare']), 'recorder', 'onvif', 'picture'];
    const [step, setStep] = useState(steps[0]);
    const [draft, setDraft] = useState({});
    const [unguarded, setUnguarded] = useState(false);
    const [done, setDone] = useState(false);
    const [suggested] = useState(suggestSettings);
    const known = (field) => device?.recorder[field] ?? '';

    function advance(next, recorder, logins) {
        setDraft((last) => ({ recorder: { ...last.recorder, ...recorder }, logins: { ...last.logins, ...logins } }));
        setStep(next);
    }

    const recorderForm = useSchemaForm({
        schema: recorderFormSchema,
        defaultValues: {
            liveUrl: known('liveUrl'),
            stream: known('stream'),
            playbackUrl: known('playbackUrl') === usualPlaybackUrl(known('liveUrl')) ? '' : known('playbackUrl'),
            ...typedLogin(keptLogins, 'recorder'),
        },
        async save(values) {
            const recorder = loginIn(values, 'recorder');
            const { unguarded, ...found } = await surveyRecorder(values, recorder);
            setUnguarded(unguarded);
            advance('onvif', found, { recorder });
        },
    });

    const onvifForm = useSchemaForm({
        schema: onvifFormSchema,
        defaultValues: { onvifUrl: known('onvifUrl'), ...typedLogin(keptLogins, 'camera') },
        async save(values) {
            const camera = loginIn(values, 'camera');
            advance('picture', await surveyCamera(values.onvifUrl, camera), { camera });
        },
    });

    const detailsForm = useSchemaForm({
        schema: detailsSchema,
        defaultValues: { name: device?.name ?? '', place: '' },
        async save(details) {
            const { recorder, logins } = draft;
            if (device) await callOwner('cameras.changeRecorder', { deviceId: device.id, recorder });
            const id =
                device?.id ?? (await callOwner('cameras.addRecorder', { ...details, homeId, recorder })).deviceId;
            if (!device) showHome();
            // The camera is on the account by now. If the keychain fails, its screen asks for the passwords.
            await keepLogins({ id, recorder }, logins).catch(logFailure('keeping a camera’s passwords'));
            showToast(`${details.name} was ${device ? 'updated' : 'added'}.`);
            setDone(true);
        },
    });

    const skipOnvif = () => advance('picture', NO_ONVIF, { camera: null });
    return { steps, step, setStep, done, draft, unguarded, suggested, recorderForm, onvifForm, detailsForm, skipOnvif };
}
