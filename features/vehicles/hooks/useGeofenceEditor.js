import { useState } from 'react';

import { geofenceSchema } from '../../../functions/shared/geofences.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { newId } from '../../../services/ids.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';

const BLANK = { name: '', lat: null, lng: null, radiusM: '500', onEnter: true, onExit: true };

const valuesOf = ({ name, lat, lng, radiusM, onEnter, onExit }) => ({
    name,
    lat,
    lng,
    radiusM: String(radiusM),
    onEnter,
    onExit,
});

/** One geofence being drawn or changed. Closing the sheet keeps the draft until another fence is opened. */
export function useGeofenceEditor(device) {
    const [draft, setDraft] = useState(null);
    const [open, setOpen] = useState(false);

    async function finish(action, values, words) {
        await callOwner(action, { deviceId: device.id, id: draft.id, ...values });
        setOpen(false);
        setDraft(null);
        showToast(words);
    }

    const form = useSchemaForm({
        schema: geofenceSchema,
        defaultValues: BLANK,
        save: (values) => finish('vehicles.saveGeofence', values, 'Geofence saved'),
    });

    function begin(fence) {
        const resumes = fence ? draft?.id === fence.id : draft?.isNew;
        if (!resumes) {
            setDraft({ id: fence?.id ?? newId(), name: fence?.name, isNew: !fence });
            form.reset(valuesOf(fence ?? { ...BLANK, ...device.vehicle.position }));
        }
        setOpen(true);
    }

    return {
        form,
        draft,
        open,
        begin,
        close: () => setOpen(false),
        remove: () => finish('vehicles.deleteGeofence', {}, 'Geofence deleted'),
    };
}
