import { geofenceSchema } from '../../../functions/shared/geofences.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { newId } from '../../../services/ids.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { PLACE_RADIUS_M, unusedPlaceName } from '../utils/dayStory.js';

const BLANK = { name: '', lat: null, lng: null, radiusM: '500', onEnter: true, onExit: true };

const fieldsOf = ({ name, lat, lng, radiusM, onEnter, onExit }) => ({
    name,
    lat,
    lng,
    radiusM: String(radiusM),
    onEnter,
    onExit,
});

/** The form for one geofence. `begin()` starts a new one round the vehicle's present position. */
export function useGeofenceEditor(device) {
    const { geofences, position } = device.vehicle;
    const form = useSheetForm({
        schema: geofenceSchema,
        valuesOf: (subject) => fieldsOf(geofences?.find(({ id }) => id === subject.id) ?? { ...BLANK, ...subject }),
        async save(values, { id }) {
            await callOwner('vehicles.saveGeofence', { deviceId: device.id, id, ...values });
            showToast('Geofence saved');
        },
    });

    function begin(fence) {
        const { lat, lng } = position ?? BLANK;
        form.open(fence ?? { id: newId(), isNew: true, lat, lng });
    }

    async function remove() {
        await callOwner('vehicles.deleteGeofence', { deviceId: device.id, id: form.subject.id });
        form.finish();
        showToast('Geofence deleted');
    }

    const places = {
        /** A place is a geofence with its alerts off. */
        async save({ lat, lng }) {
            const name = unusedPlaceName(geofences);
            const place = { id: newId(), name, lat, lng, radiusM: PLACE_RADIUS_M };
            await callOwner('vehicles.saveGeofence', { deviceId: device.id, ...place, onEnter: false, onExit: false });
            showToast(`Saved as ${name}`);
        },
        rename: ({ fenceId }) => begin(geofences.find(({ id }) => id === fenceId)),
    };

    return { form, begin, remove, places };
}
