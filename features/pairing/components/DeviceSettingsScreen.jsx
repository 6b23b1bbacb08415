import { router } from 'expo-router';
import { useState } from 'react';

import RemoveDevice from './RemoveDevice.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { detailsSchema } from '../../../functions/shared/devices.js';
import { isOwnHardware } from '../../../functions/shared/hardware.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { setUpRadioOf } from '../../../functions/shared/setUpRadio.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { savePreference } from '../../../services/liveData.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';

function DeviceSettings({ device, children }) {
    const { id, kind, name, place } = device;
    const [editing, setEditing] = useState(false);
    const form = useSchemaForm({
        schema: detailsSchema,
        defaultValues: { name, place },
        async save(details) {
            await savePreference(devicePath(device), details);
            form.reset(details);
            setEditing(false);
        },
    });
    const { isDirty } = form.formState;

    function edit() {
        // Another phone may have changed either since this screen opened, and saving would undo that.
        if (!isDirty) form.reset({ name, place });
        setEditing(true);
    }

    return (
        <>
            <RowGroup>
                <Row icon="pencil-outline" title="Name" detail={name} onPress={edit} />
                <Row icon="map-marker-outline" title="Place" detail={place || 'Not set'} onPress={edit} />
                {!isOwnHardware(device) && setUpRadioOf(kind) && (
                    <Row
                        icon="wifi"
                        title="Wi-Fi network"
                        detail="Move it to another one"
                        onPress={() => router.push(`/change-wifi/${id}`)}
                    />
                )}
            </RowGroup>
            {children}
            {!device.recorder && (
                <Section title="Notifications">
                    <ChannelToggles
                        path={devicePath(device)}
                        field="channels"
                        value={device.channels}
                        device={device}
                    />
                </Section>
            )}
            <RemoveDevice device={device} />
            <Text variant="small" ink="inkSoft" centred>
                {device.model} · added {formatLagos(device.addedAt, 'd MMM y')}
            </Text>
            <Sheet open={editing} title="Name and place" onClose={() => setEditing(false)}>
                <DetailsFields form={form} kind={kind} alerts={!device.recorder} />
                <Notice text={form.problem} />
                <Button title="Save" busy={form.busy} onPress={form.submit} />
            </Sheet>
        </>
    );
}

/** `children(device)` draws the settings that other features add. */
export default function DeviceSettingsScreen({ children }) {
    return (
        <DeviceScreen subtitle="Device settings" actions={null}>
            {(device) => (
                <DeviceSettings key={device.id} device={device}>
                    {children(device)}
                </DeviceSettings>
            )}
        </DeviceScreen>
    );
}
