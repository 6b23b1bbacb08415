import { useState } from 'react';

import { OnvifStep, RecorderStep } from './AddressSteps.jsx';
import PictureStep from './PictureStep.jsx';
import PrepareStep from './PrepareStep.jsx';
import LeaveDialog from '../../../../components/overlays/LeaveDialog.jsx';
import { useMay } from '../../../../hooks/useMay.js';
import { useStepBack } from '../../../../hooks/useStepBack.js';
import FirstDeviceStep, { useFinishAdding } from '../../../devices/components/FirstDeviceStep.jsx';
import { useRouteDevice } from '../../../devices/hooks/useRouteDevice.js';
import { useLogins } from '../../hooks/useLogins.js';
import { useOwnCamera } from '../../hooks/useOwnCamera.js';

const STEPS = { prepare: PrepareStep, recorder: RecorderStep, onvif: OnvifStep, picture: PictureStep };

function Steps({ device, logins }) {
    const setUp = useOwnCamera(device, logins);
    const [leaving, setLeaving] = useState(null);
    const { steps, step, setStep, done, recorderForm } = setUp;
    const { isDirty } = recorderForm.formState;
    const index = steps.indexOf(step);

    const stepBack = index > 0 ? () => setStep(steps[index - 1]) : isDirty && ((leave) => setLeaving({ leave }));
    useStepBack(!done && stepBack);
    if (useFinishAdding(done)) return <FirstDeviceStep />;

    const Step = STEPS[step];
    const header = { title: device?.name ?? 'IP camera', subtitle: `Step ${index + 1} of ${steps.length}` };
    return (
        <>
            <Step header={header} setUp={setUp} isNew={!device} />
            <LeaveDialog title="Leave without saving?" leaving={leaving} onClose={() => setLeaving(null)} />
        </>
    );
}

function ChangeSteps({ device }) {
    const [logins] = useLogins(device);
    return logins !== undefined && <Steps device={device} logins={logins} />;
}

/** Adds an IP camera that the owner already has. With the `id` of one, it changes that camera's addresses. */
export default function OwnCameraScreen() {
    const { device } = useRouteDevice();
    const may = useMay(device);
    return may('manage') && device.recorder ? <ChangeSteps device={device} /> : <Steps />;
}
