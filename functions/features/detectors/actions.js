import { z } from 'zod';

import { applySeen } from './alarmRules.js';
import { Refusal } from '../../services/refusal.js';
import { DETECTOR_KINDS } from '../../shared/detectors.js';
import { sensitivitySchema } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { reportsAlarmsOnly } from '../../shared/hardware.js';
import { ownDevice, updateDevice, updatePart } from '../devices/records.js';
import { askDevice } from '../devices/requests.js';

const onDetector = (fields, act) => ({
    schema: z.object({ deviceId: idSchema, ...fields }),
    async run(tx, input, caller) {
        act(tx, await ownDevice(tx, caller, input.deviceId, DETECTOR_KINDS), input, caller);
    },
});

function askDetector(tx, device, request) {
    if (reportsAlarmsOnly(device)) throw new Refusal('unsupported', 'This alarm only reports. Use its own button.');
    askDevice(tx, device, request);
}

const setSensitivity = onDetector({ sensitivity: sensitivitySchema }, (tx, device, input) =>
    askDetector(tx, device, { item: 'sensitivity', value: input.sensitivity }),
);

const test = onDetector({}, (tx, device) => {
    if (device.detector.status === 'alarm') {
        throw new Refusal('inAlarm', 'This detector is in a real alarm, so it cannot be tested now.');
    }
    askDetector(tx, device, { item: 'test', value: true, lapses: true });
});

const markSeen = onDetector({ episode: z.int().min(1), dismissed: z.boolean() }, (tx, device, input) =>
    updateDevice(tx, device, { detector: applySeen(device.detector, input, tx.now) }),
);

const setNeighbour = onDetector({ contactId: idSchema.nullable() }, (tx, device, { contactId }, { vault }) => {
    if (contactId && !vault.contacts?.some(({ id }) => id === contactId)) {
        throw new Refusal('noSuchContact', 'That person is no longer one of your contacts.', { status: 'not-found' });
    }
    const choice = contactId ? { neighbourId: contactId } : { neighbourId: null, neighbourDueAt: null };
    updatePart(tx, device, 'detector', choice);
});

export const detectorActions = {
    'detectors.setNeighbour': setNeighbour,
    'detectors.setSensitivity': setSensitivity,
    'detectors.test': test,
    'detectors.markSeen': { ...markSeen, repeatable: true },
};
