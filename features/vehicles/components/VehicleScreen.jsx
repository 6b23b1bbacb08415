import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import ArmingControl from './ArmingControl.jsx';
import ControlsTab from './ControlsTab.jsx';
import GeofenceSheet from './GeofenceSheet.jsx';
import GeofencesTab from './GeofencesTab.jsx';
import LiveMap from './LiveMap.jsx';
import StolenSheet, { useStolenForm } from './StolenSheet.jsx';
import TheftNotice, { TheftActions } from './TheftNotice.jsx';
import TripsTab from './TripsTab.jsx';
import VehicleWarnings from './VehicleWarnings.jsx';
import Card from '../../../components/Card.jsx';
import Segments from '../../../components/Segments.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import { takesCommand } from '../../../functions/shared/engine.js';
import { useMay } from '../../../hooks/useMay.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import { deviceRoute } from '../../devices/utils/describe.js';
import { WhoCanSee } from '../../homes/components/DeviceSharing.jsx';
import { useGeofenceEditor } from '../hooks/useGeofenceEditor.js';
import { useLiveVehicle, useStolenLink } from '../hooks/useLiveVehicle.js';
import { FAULTS, whereaboutsOf } from '../utils/vehicleStatus.js';

function Whereabouts({ device }) {
    if (device.vehicle.position) return <LiveMap device={device} />;
    const fault = FAULTS[whereaboutsOf(device.vehicle).fault];
    return (
        <Card>
            <EmptyState
                icon="satellite-variant"
                title="No position yet"
                text={
                    fault
                        ? `${fault.title}. ${fault.text}`
                        : 'Park under open sky. The first position can take a few minutes.'
                }
            />
        </Card>
    );
}

function Vehicle({ tracker, dashCam }) {
    const device = useLiveVehicle(tracker);
    const stolenForm = useStolenForm(device);
    const reporting = { device, link: useStolenLink(device), onReport: () => stolenForm.open() };
    const UnderMap = device.vehicle.theft ? TheftActions : ArmingControl;
    const [chosen, setChosen] = useState(useLocalSearchParams().tab);
    const editor = useGeofenceEditor(device);
    const may = useMay(device);
    const tabs = {
        ...(may('history') ? { trips: 'Trips', geofences: 'Geofences' } : { map: 'Map' }),
        ...(dashCam && { dashCam: 'Dash cam' }),
        ...(may('control') && takesCommand(device, 'restore') && { controls: 'Controls' }),
    };
    const tab = Object.hasOwn(tabs, chosen) ? chosen : Object.keys(tabs)[0];

    return (
        <>
            {device.vehicle.theft && <TheftNotice {...reporting} onCommanded={() => setChosen('controls')} />}
            <VehicleWarnings device={device} />
            {/* A phone has no room for both the map and the dash cam's picture. */}
            {tab !== 'dashCam' && <Whereabouts device={device} />}
            {tab !== 'dashCam' && <UnderMap {...reporting} />}
            <WhoCanSee device={tracker} />
            {Object.keys(tabs).length > 1 && (
                <Segments tabs label="Vehicle" options={tabs} value={tab} onChange={setChosen} />
            )}
            {tab === 'trips' && <TripsTab device={device} places={editor.places} />}
            {tab === 'geofences' && <GeofencesTab device={device} onEdit={editor.begin} />}
            {tab === 'dashCam' && dashCam}
            {tab === 'controls' && <ControlsTab device={device} />}
            {editor.form.isOpen && <GeofenceSheet device={device} editor={editor} />}
            <StolenSheet device={device} form={stolenForm} />
        </>
    );
}

/** `dashCam` is the body of the Dash cam tab, or null to hide it. */
export default function VehicleScreen({ dashCam = null }) {
    return (
        <DeviceScreen>
            {(device) =>
                device.vehicle ? (
                    <Vehicle key={device.id} tracker={device} dashCam={dashCam} />
                ) : (
                    <Redirect href={deviceRoute(device)} />
                )
            }
        </DeviceScreen>
    );
}
