import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { supports } from '../../../functions/shared/devices.js';
import { traccarLinkSchema } from '../../../functions/shared/hardware.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { ENGINE_CONTROL_STEPS, GUIDES } from '../guides.js';
import FirstReport, { useFirstReport } from './FirstReport.jsx';
import InstallerSteps, { messageOf, SendButton } from './InstallerSteps.jsx';
import Instructions, { LEAVING_ADDRESS } from './Instructions.jsx';

const ENGINE_REQUEST = messageOf('Please help me set up engine control in the Maigadi app.', ENGINE_CONTROL_STEPS);

function EngineControlRow({ device }) {
    const { host } = device.traccar;
    const form = useSheetForm({
        schema: traccarLinkSchema,
        valuesOf: () => ({ url: host ?? '', token: '' }),
        async save(account) {
            await callOwner('hardware.linkTraccar', { deviceId: device.id, ...account });
            showToast('Engine control is on');
        },
    });
    const unlink = useWrite(
        async () => {
            await callOwner('hardware.unlinkTraccar', { deviceId: device.id });
            form.finish();
            showToast('Engine control is off');
        },
        (message) => form.setError('root.server', { message }),
    );
    const turnOff = <Button kind="quiet" title="Turn engine control off" busy={unlink.busy} onPress={unlink.run} />;

    return (
        <>
            <Row
                icon="engine-outline"
                title="Engine control"
                detail={
                    supports(device, 'engineControl')
                        ? `It is on, through ${host}`
                        : 'Set this up to cut the engine in a theft'
                }
                onPress={form.open}
            />
            <FormSheet form={form} title="Engine control" actions={Boolean(host) && turnOff}>
                <Text ink="inkSoft">
                    Your installer has these two details. A cut works only if they wired the tracker to the engine, so
                    try a cut while you are parked.
                </Text>
                <Field
                    form={form}
                    name="url"
                    label="Tracking website"
                    hint="Its address looks like gps.example.com."
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <PasswordField form={form} name="token" label="Access key" />
                <SendButton kind="plain" size="small" title="Ask your installer" message={ENGINE_REQUEST} />
                <InstallerSteps steps={ENGINE_CONTROL_STEPS} />
            </FormSheet>
        </>
    );
}

function NewAddress({ guide, issued, onDone }) {
    const { device, heard } = useFirstReport(issued);
    return (
        <>
            <Instructions guide={guide} address={issued.address} device={device} heard={heard} />
            <FirstReport guide={guide} device={device} heard={heard} />
            {heard && <Button title="Done" onPress={onDone} />}
        </>
    );
}

function SecretAddressRow({ device: { id, name, hardware } }) {
    // This is "sheet", or "question" while the user is asked whether they have copied the new address, or null.
    const [showing, setShowing] = useState(null);
    const [issued, setIssued] = useState(null);
    const [problem, setProblem] = useState(null);
    const replace = useWrite(async () => {
        setIssued(await callOwner('hardware.replaceAddress', { deviceId: id }));
        // The old address is dead by now, so the new one is shown even if the sheet was closed meanwhile.
        setShowing('sheet');
    }, setProblem);

    function close() {
        setShowing(null);
        setIssued(null);
        setProblem(null);
    }

    return (
        <>
            <Row
                icon="key-outline"
                title="Secret address"
                detail="Get a new one if you lost it, or if somebody else has it"
                onPress={() => setShowing('sheet')}
            >
                {problem && !showing && <Status tone="caution" words={problem} />}
            </Row>
            <Sheet
                open={showing === 'sheet'}
                title={issued ? 'New address' : 'Replace the address?'}
                onClose={issued ? () => setShowing('question') : close}
            >
                {issued ? (
                    <NewAddress guide={GUIDES[hardware]} issued={issued} onDone={close} />
                ) : (
                    <>
                        <Text ink="inkSoft">
                            {name} reports to a secret web address. If you replace it, you get no alerts until you put
                            the new one into the device.
                        </Text>
                        <Notice text={problem} />
                        <Button kind="caution" title="Replace" busy={replace.busy} onPress={replace.run} />
                        <Button kind="plain" title="Keep it" onPress={close} />
                    </>
                )}
            </Sheet>
            <LeaveDialog
                {...LEAVING_ADDRESS}
                leaving={showing === 'question' && { leave: close }}
                onClose={() => setShowing((shown) => shown && 'sheet')}
            />
        </>
    );
}

export default function HardwareSettings({ device }) {
    const may = useMay(device);
    if (!device.hardware || !may('manage')) return null;
    return (
        <RowGroup>
            <SecretAddressRow device={device} />
            {device.traccar && <EngineControlRow device={device} />}
        </RowGroup>
    );
}
