import { z } from 'zod';

import { Refusal } from '../../services/refusal.js';
import { keyedHash, newId } from '../../services/secrets.js';
import { detailsSchema } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { recorderSchema } from '../../shared/recorders.js';
import { addDevice } from '../devices/addDevice.js';
import { ownDevice, updateDevice } from '../devices/records.js';

const fieldsOf = (recorder) => ({
    recorder,
    capabilities: [recorder.playbackUrl && 'localRecord', recorder.moves && 'ptz'].filter(Boolean),
});

/** The server only keeps these addresses for the owner's phones. It never calls them, and is never called by them. */
export const addRecorder = {
    schema: detailsSchema.extend({ recorder: recorderSchema, homeId: idSchema.optional() }),
    async run(tx, { recorder, ...details }, caller) {
        const nobodysSecret = keyedHash('noSecret', newId());
        const traits = { ownerId: caller.uid, kind: 'camera', model: 'MediaMTX', heartbeatSec: null };
        const device = await addDevice(tx, nobodysSecret, { ...traits, ...details, ...fieldsOf(recorder) });
        return { deviceId: device.id };
    },
};

export const changeRecorder = {
    schema: z.object({ deviceId: idSchema, recorder: recorderSchema }),
    async run(tx, { deviceId, recorder }, caller) {
        const device = await ownDevice(tx, caller, deviceId, ['camera']);
        if (!device.recorder) throw new Refusal('unsupported', 'That camera has no recorder.');
        updateDevice(tx, device, fieldsOf(recorder));
    },
};
