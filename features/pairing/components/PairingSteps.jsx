import LabelScanner from './LabelScanner.jsx';
import LockFinder from './LockFinder.jsx';
import OwnDeviceLinks from './OwnDeviceLinks.jsx';
import PairingProgress from './PairingProgress.jsx';
import SetUpField from './SetUpField.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { kindInWords } from '../utils/failures.js';

function adviceFor({ kind, target }) {
    if (kind === 'bridge') return 'Plug it into your router and switch it on. Whoever set it up has its pairing code.';
    if (!target) return 'Put in its SIM and switch it on. It needs no Wi-Fi.';
    if (target.transport === 'ble') {
        return `Stay beside your lock, ${target.name}, until this is done. If its light is not blinking, hold its set-up button.`;
    }
    return `Switch it on and hold its set-up button until the light blinks. When your phone asks to join ${target.name}, agree.`;
}

function OtherKindNotice({ label }) {
    const { kind, chosenKind } = label ?? {};
    if (!kind || !chosenKind || kind === chosenKind) return null;
    return (
        <Notice
            title={`This is a ${kindInWords(kind)}`}
            text={`You chose a ${kindInWords(chosenKind)}, but its label says otherwise. It will be added as a ${kindInWords(kind)}.`}
        />
    );
}

/** The scanner, the radar, the form and then the progress. `children` join the form, and `done` follows success. */
export default function PairingSteps({ pairing, done, children, ...header }) {
    const { target, needsRadar, pickLock, scanner, label, form, progress } = pairing;

    if (scanner.isOpen) return <LabelScanner scanner={scanner} />;
    if (progress) return <PairingProgress header={header} pairing={pairing} done={done} />;
    if (needsRadar) {
        return (
            <LockFinder header={header} onPick={pickLock}>
                {!pairing.isMoving && !label && (
                    <OwnDeviceLinks kind={pairing.kind} heading="Is it from another maker?" />
                )}
            </LockFinder>
        );
    }

    const footer = (
        <>
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen {...header} footer={footer}>
            {!pairing.isMoving && <OtherKindNotice label={label} />}
            <Notice tone="accent" text={adviceFor(pairing)} />
            <SetUpField pairing={pairing} name="pairingCode" />
            {target && (
                <Section title="Wi-Fi">
                    <SetUpField pairing={pairing} name="ssid" />
                    <SetUpField pairing={pairing} name="password" />
                </Section>
            )}
            {children}
        </Screen>
    );
}
