import LockFinder from './LockFinder.jsx';
import PairingProgress from './PairingProgress.jsx';
import SetUpField from './SetUpField.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Notice from '../../../components/states/Notice.jsx';

function adviceFor(target) {
    if (!target) return 'Put in its SIM and switch it on. It needs no Wi-Fi.';
    if (target.transport === 'ble') return `Stay beside ${target.name} until this is done.`;
    return 'Switch it on and hold its set-up button until the light blinks. Your phone will ask to join its hotspot.';
}

/** The radar, the form and then the progress. `children` join the form, and `lastStep` follows success. */
export default function PairingSteps({ setUp, pairing, doneWords, lastStep, children, ...header }) {
    const { target, needsRadar, pickLock } = setUp;
    const { form, progress } = pairing;

    if (progress) return <PairingProgress {...{ header, pairing, doneWords, lastStep }} wifi={Boolean(target)} />;
    if (needsRadar) return <LockFinder header={header} onPick={pickLock} />;

    const footer = (
        <>
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            <Notice tone="accent" text={adviceFor(target)} />
            {target && <SetUpField form={form} name="ssid" />}
            {target && <SetUpField form={form} name="password" />}
            <SetUpField form={form} name="pairingCode" />
            {children}
        </Screen>
    );
}
