import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { supports } from '../../../functions/shared/devices.js';
import { traccarLinkSchema } from '../../../functions/shared/hardware.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';

export default function EngineControlRow({ device }) {
    const { host } = device.traccar;
    const [open, setOpen] = useState(false);

    async function finish(action, input, words) {
        await callOwner(action, { deviceId: device.id, ...input });
        form.resetField('token');
        setOpen(false);
        showToast(words);
    }

    const form = useSchemaForm({
        schema: traccarLinkSchema,
        defaultValues: { url: host ?? '', token: '' },
        save: (account) => finish('hardware.linkTraccar', account, 'Engine control is on'),
    });
    const unlink = useWrite(
        () => finish('hardware.unlinkTraccar', {}, 'Engine control is off'),
        (message) => form.setError('root.server', { message }),
    );

    return (
        <>
            <Row
                icon="engine-outline"
                title="Engine control"
                detail={supports(device, 'engineControl') ? `Through ${host}` : 'Not set up'}
                onPress={() => setOpen(true)}
            />
            <Sheet open={open} title="Engine control" onClose={() => setOpen(false)}>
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
                <Notice text={form.problem} />
                <Button title="Save" busy={form.busy} onPress={form.submit} />
                {Boolean(host) && <Button kind="quiet" title="Turn off" busy={unlink.busy} onPress={unlink.run} />}
            </Sheet>
        </>
    );
}
