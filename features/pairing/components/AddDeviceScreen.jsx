import Button from '../../../components/Button.jsx';
import Field from '../../../components/Field.jsx';
import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import { claimSchema } from '../../../functions/shared/devices.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { goBack } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';

async function save(claim) {
    await callOwner('devices.claim', claim);
    showToast(`${claim.name} was added.`);
    goBack();
}

export default function AddDeviceScreen() {
    const form = useSchemaForm({ schema: claimSchema, defaultValues: { pairingCode: '', name: '', place: '' }, save });
    return (
        <Screen title="Add device" footer={<Button title="Save" busy={form.busy} onPress={form.submit} />}>
            <Field
                form={form}
                name="pairingCode"
                label="Pairing code"
                hint="It is on the device’s label."
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <Field form={form} name="name" label="Name" />
            <Field
                form={form}
                name="place"
                label="Place"
                hint="Optional. An alarm names it, so you know where to look."
            />
            <Notice text={form.problem} />
        </Screen>
    );
}
