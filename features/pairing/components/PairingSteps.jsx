import { useSelector } from 'react-redux';

import LockFinder from './LockFinder.jsx';
import PairingFailure from './PairingFailure.jsx';
import ProgressList from './ProgressList.jsx';
import Radar from './Radar.jsx';
import SetUpField from './SetUpField.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import { goBack } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevice } from '../../devices/slice.js';

function Outcome({ deviceId, doneWords }) {
    const device = useSelector((state) => selectDevice(state, deviceId));
    if (!device) return null;
    const text = device.online ? 'It is online and reporting.' : 'It has not reported yet. Keep it switched on.';
    return (
        <EmptyState
            icon={KIND_LOOKS[device.kind].icon}
            tone={device.online ? 'safe' : 'accent'}
            title={`${device.name} ${doneWords}`}
            named
            text={text}
        />
    );
}

function Progress({ header, wifi, pairing: { form, progress, cancel }, doneWords, lastStep }) {
    const { step, failure, deviceId } = progress;
    const footer = deviceId ? (
        <Button title="Done" onPress={goBack} />
    ) : (
        <>
            <Notice text={form.problem} />
            {failure ? (
                <Button title="Retry" onPress={form.submit} />
            ) : (
                <Button kind="plain" title="Cancel" onPress={cancel} />
            )}
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            {failure && <PairingFailure failure={failure} />}
            {failure?.field && <SetUpField form={form} name={failure.field} />}
            {!failure && !deviceId && <Radar locks={[]} scanning />}
            {deviceId && <Outcome deviceId={deviceId} doneWords={doneWords} />}
            {deviceId && lastStep}
            <ProgressList step={step} failed={Boolean(failure)} wifi={wifi} />
            {failure && <Button kind="plain" title="Edit details" onPress={cancel} />}
        </Screen>
    );
}

function adviceFor(target) {
    if (!target) return 'Put in its SIM and switch it on. It needs no Wi-Fi.';
    if (target.transport === 'ble') return `Stay beside ${target.name}. The code on its label proves that it is yours.`;
    return 'Switch it on and hold its set-up button until the light blinks. Your phone will ask to join its hotspot.';
}

/** The radar, the form and then the progress. `children` join the form, and `lastStep` follows success. */
export default function PairingSteps({ setUp, pairing, doneWords, lastStep, children, ...header }) {
    const { target, needsRadar, pickLock } = setUp;
    const { form, progress } = pairing;

    if (progress) return <Progress {...{ header, pairing, doneWords, lastStep }} wifi={Boolean(target)} />;
    if (needsRadar) return <LockFinder header={header} onPick={pickLock} />;

    const footer = (
        <>
            <Notice text={form.problem} />
            <Button title="Save" onPress={form.submit} />
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            <Notice tone="accent" text={adviceFor(target)} />
            {[...(target ? ['ssid', 'password'] : []), 'pairingCode'].map((name) => (
                <SetUpField key={name} form={form} name={name} />
            ))}
            {children}
        </Screen>
    );
}
