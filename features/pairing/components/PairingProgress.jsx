import { useSelector } from 'react-redux';

import FailureNotice from './FailureNotice.jsx';
import ProgressList from './ProgressList.jsx';
import Radar from './Radar.jsx';
import SetUpField from './SetUpField.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { goBack } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevice } from '../../devices/slice.js';
import { AskToJoin } from '../../homes/components/Invitations.jsx';

function outcomeWords({ restored, wasOurs }, isMoving) {
    if (restored) return 'was added again';
    if (isMoving) return 'is on the new network';
    return wasOurs ? 'is already on your account' : 'was added';
}

function Outcome({ outcome, isMoving, done }) {
    const device = useSelector((state) => selectDevice(state, outcome.deviceId));
    if (!device) return <Loading what="the device that you added" />;
    return (
        <>
            <EmptyState
                icon={KIND_LOOKS[device.kind].icon}
                tone={device.online ? 'safe' : 'accent'}
                title={`${device.name} ${outcomeWords(outcome, isMoving)}`}
                named
                text={device.online ? 'It is online and reporting.' : 'It has not reported yet. Keep it switched on.'}
            />
            {outcome.restored && (
                <Notice tone="accent" text="Its history is still here. The reset erased its settings, so check them." />
            )}
            {outcome.keptItsWifi && (
                <Notice
                    title="Its Wi-Fi was not changed"
                    text="It was already online. You can move it to another network in its Device settings."
                />
            )}
            {done?.(device)}
        </>
    );
}

function OwnedDevice({ pairingCode }) {
    return (
        <>
            <AskToJoin pairingCode={pairingCode} />
            <Notice
                tone="neutral"
                icon="swap-horizontal"
                title="Was it sold or given to you?"
                text="Then reset it to factory settings, stand beside it and retry. Its old owner will be told."
            />
        </>
    );
}

/** A try that has worked, has failed or is running. `done(device)` draws what follows success. */
export default function PairingProgress({ header, pairing, done }) {
    const { form, target, progress, cancel, isMoving } = pairing;
    const { step, failure, outcome } = progress;
    if (outcome) {
        return (
            <Screen {...header} footer={<Button title="Done" onPress={goBack} />}>
                <Outcome outcome={outcome} isMoving={isMoving} done={done} />
            </Screen>
        );
    }
    if (failure) {
        const goOn = (
            <Button
                kind={failure.isOwned ? 'plain' : 'main'}
                title={failure.offer?.title ?? 'Retry'}
                busy={form.busy}
                onPress={form.submit}
            />
        );
        return (
            <Screen {...header} footer={goOn}>
                <Notice text={form.problem} />
                <FailureNotice failure={failure} />
                {failure.fields?.map((name) => (
                    <SetUpField key={name} pairing={pairing} name={name} />
                ))}
                {failure.isOwned && <OwnedDevice pairingCode={form.getValues('pairingCode')} />}
                {target && !failure.offer && !failure.isOwned && <ProgressList step={step} failed wifi />}
                <Button kind="plain" title="Edit details" onPress={cancel} />
            </Screen>
        );
    }
    return (
        <Screen {...header} footer={<Button kind="plain" title="Cancel" onPress={cancel} />}>
            <Radar scanning heightShare={0.22} />
            <ProgressList step={step} wifi={Boolean(target)} />
        </Screen>
    );
}
