import { z } from 'zod';

import { detectorFamily } from './family.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { offers } from '../../shared/bridges.js';
import { DETECTOR_KINDS } from '../../shared/detectors.js';
import { sensitivitySchema } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { reportsAlarmsOnly } from '../../shared/hardware.js';
import { askDevice } from '../devices/requests.js';

const onDetector = (fields, act) => ({
    schema: z.object({ deviceId: idSchema, ...fields }),
    async run(tx, input, caller) {
        act(tx, await requireVisibleDevice(tx, caller, input.deviceId, DETECTOR_KINDS), input);
    },
});

function askDetector(tx, device, request) {
    if (reportsAlarmsOnly(device) || !offers(device, request.item === 'test' ? 'selfTest' : 'sensitivity')) {
        throw new Refusal(
            'unsupported',
            'Maigadi cannot send commands to this alarm. Use the button on the alarm itself.',
        );
    }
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

const detectorActions = {
    'detectors.setSensitivity': setSensitivity,
    'detectors.test': test,
};

export const detectors = { actions: detectorActions, deviceFamily: detectorFamily };
