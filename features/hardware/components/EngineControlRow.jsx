import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import Text from '../../../components/Text.jsx';
import { supports } from '../../../functions/shared/devices.js';
import { traccarLinkSchema } from '../../../functions/shared/hardware.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';

export default function EngineControlRow({ device }) {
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
    const turnOff = <Button kind="quiet" title="Turn off" busy={unlink.busy} onPress={unlink.run} />;

    return (
        <>
            <Row
                icon="engine-outline"
                title="Engine control"
                detail={supports(device, 'engineControl') ? `Through ${host}` : 'Not set up'}
                onPress={form.open}
            />
            <FormSheet form={form} title="Engine control" actions={Boolean(host) && turnOff}>
                <Text ink="inkSoft">
                    Commands go through Traccar, and work only if a relay was wired in. Try a cut while parked.
                </Text>
                <Field
                    form={form}
                    name="url"
                    label="Traccar address"
                    hint="Where you open it, like gps.example.com."
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <PasswordField
                    form={form}
                    name="token"
                    label="Token"
                    hint="From Traccar’s Preferences. Choose a distant expiry, or it lasts only a week."
                />
            </FormSheet>
        </>
    );
}
