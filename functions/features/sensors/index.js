import { z } from 'zod';

import { sensorFamilies } from './families.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { idSchema } from '../../shared/fields.js';
import { askDevice } from '../devices/requests.js';

const testSiren = {
    schema: z.object({ deviceId: idSchema }),
    async run(tx, { deviceId }, caller) {
        askDevice(tx, await requireVisibleDevice(tx, caller, deviceId, ['siren']), {
            item: 'test',
            value: true,
            lapses: true,
        });
    },
};

export const sensors = { actions: { 'sensors.testSiren': testSiren }, deviceFamily: sensorFamilies };
