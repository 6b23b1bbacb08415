import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import FirstReport, { useFirstReport } from './FirstReport.jsx';
import Instructions, { LEAVING_ADDRESS } from './Instructions.jsx';
import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { OWN_HARDWARE, ownDeviceSchema } from '../../../functions/shared/hardware.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useStepBack } from '../../../hooks/useStepBack.js';
import { callOwner } from '../../../services/server.js';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import FirstDeviceStep, { useFinishAdding } from '../../devices/components/FirstDeviceStep.jsx';
import HomeForNewDevice, { useHomeForNewDevice } from '../../homes/components/HomeForNewDevice.jsx';
import { GUIDES } from '../guides.js';

function DetailsStep({ title, guide, hardware, form }) {
    const { kind, adapter } = OWN_HARDWARE[hardware];
    const footer = (
        <>
            <Notice text={form.problem} />
            <Button title="Continue" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen title={title} subtitle="Step 1 of 2" footer={footer}>
            <Text>{guide.about}</Text>
            <DetailsFields form={form} kind={kind} />
            {adapter === 'traccar' && (
                <Field
                    form={form}
                    name="uniqueId"
                    label="Tracker ID"
                    hint="This is usually the long IMEI number on its box. Your installer knows it."
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            )}
            <HomeForNewDevice />
            <Notice tone="accent" text={guide.limit} />
        </Screen>
    );
}

/**
 * Shows the address that was `issued` until the user taps Done. It does not move on at the first report, because a
 * smoke or gas alarm needs three addresses and may report when it has been given only one.
 */
function ConnectStep({ title, guide, issued, onDone }) {
    const { device, heard } = useFirstReport(issued);
    const report = <FirstReport guide={guide} device={device} heard={heard} />;
    const footer = heard ? <Button title="Done" onPress={onDone} /> : report;
    return (
        // The key changes at the first report, which scrolls the screen back to the top, where that report is shown.
        <Screen key={heard} title={title} subtitle="Step 2 of 2" footer={footer}>
            {heard && report}
            <Instructions guide={guide} address={issued.address} device={device} heard={heard} />
        </Screen>
    );
}

function OwnDevice({ hardware }) {
    const [issued, setIssued] = useState(null);
    const [leaving, setLeaving] = useState(null);
    const [done, setDone] = useState(false);
    const home = useHomeForNewDevice();
    const form = useSchemaForm({
        schema: ownDeviceSchema,
        defaultValues: { hardware, name: '', place: '', uniqueId: '' },
        async save(details) {
            setIssued(await callOwner('hardware.add', { ...details, homeId: home.homeId }));
            home.show();
        },
    });
    useStepBack(!done && form.formState.isDirty && ((leave) => setLeaving({ leave })));
    const finish = () => setDone(true);
    if (useFinishAdding(done)) return <FirstDeviceStep />;

    const step = { title: OWN_HARDWARE[hardware].model, guide: GUIDES[hardware] };
    return (
        <>
            {issued ? (
                <ConnectStep {...step} issued={issued} onDone={finish} />
            ) : (
                <DetailsStep {...step} hardware={hardware} form={form} />
            )}
            <LeaveDialog
                title="Leave without adding it?"
                {...(issued && { ...LEAVING_ADDRESS, onConfirm: finish })}
                leaving={leaving}
                onClose={() => setLeaving(null)}
            />
        </>
    );
}

export default function OwnDeviceScreen() {
    const { hardware } = useLocalSearchParams();
    return Object.hasOwn(OWN_HARDWARE, hardware) ? <OwnDevice hardware={hardware} /> : <Redirect href="/add-device" />;
}
