import { router } from 'expo-router';

import RemoveDevice from './RemoveDevice.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { detailsSchema, isClaimedElsewhere, setUpRadioOf } from '../../../functions/shared/devices.js';
import { isOwnHardware } from '../../../functions/shared/hardware.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { savePreference } from '../../../services/liveData.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { SharingSettings } from '../../homes/components/DeviceSharing.jsx';

function Channels({ device }) {
    if (device.recorder) return null;
    return (
        <Section title="Notifications">
            <ChannelToggles device={device} />
        </Section>
    );
}

function MemberSettings({ device, children }) {
    return (
        <>
            {children}
            <Channels device={device} />
            <Notice tone="neutral" text="Only the owner of this home can rename, share, move or remove this device." />
        </>
    );
}

function OwnerSettings({ device, children }) {
    const { id, kind, name, place } = device;
    const form = useSheetForm({
        schema: detailsSchema,
        valuesOf: () => ({ name, place }),
        save: (details) => savePreference(devicePath(device), details),
    });

    return (
        <>
            <RowGroup>
                <Row icon="pencil-outline" title="Name" detail={name} onPress={form.open} />
                <Row icon="map-marker-outline" title="Place" detail={place || 'Not set'} onPress={form.open} />
                {!isOwnHardware(device) && !device.via && !isClaimedElsewhere(device) && setUpRadioOf(kind) && (
                    <Row
                        icon="wifi"
                        title="Wi-Fi network"
                        detail="Connect this device to another network"
                        onPress={() => router.push(`/change-wifi/${id}`)}
                    />
                )}
            </RowGroup>
            <SharingSettings device={device} />
            {children}
            <Channels device={device} />
            <RemoveDevice device={device} />
            <Text variant="small" ink="inkSoft" centred>
                {device.model} · added {formatLagos(device.addedAt, 'd MMM y')}
            </Text>
            <FormSheet form={form} title="Name and place">
                <DetailsFields form={form} kind={kind} alerts={!device.recorder} />
            </FormSheet>
        </>
    );
}

/** The settings that every device has. `children` are those that other features add, and each checks the role. */
export function DeviceSettings({ device, children }) {
    const Settings = useMay(device)('manage') ? OwnerSettings : MemberSettings;
    return (
        <Settings key={device.id} device={device}>
            {children}
        </Settings>
    );
}

/** `children(device)` draws the settings that other features add. */
export default function DeviceSettingsScreen({ children }) {
    return (
        <DeviceScreen subtitle="Device settings" actions={null}>
            {(device) => <DeviceSettings device={device}>{children(device)}</DeviceSettings>}
        </DeviceScreen>
    );
}
