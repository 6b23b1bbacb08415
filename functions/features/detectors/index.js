import { z } from 'zod';

import { applyStatus, UNHEARD_DETECTOR } from './alarmRules.js';
import { alarmTitle, DETECTOR_KINDS } from '../../shared/detectors.js';
import { lagosClock } from '../../shared/time.js';
import { updateDevice } from '../devices/records.js';
import { notify } from '../notifications/notify.js';

const NOTICES = {
    alarm: (device, now) => ({
        level: 'alarm',
        title: alarmTitle(device),
        body: `${alarmTitle(device)}: ${device.name}, at ${lagosClock(now)}. Get everyone out.`,
    }),
    fault: (device) => ({ level: 'upkeep', title: 'Detector fault', body: `${device.name} reports a fault.` }),
};

async function onReport(tx, device, report) {
    if (!report.fresh) return;
    const { state, effects } = applyStatus(device.detector, report.state.status, tx.now);
    updateDevice(tx, device, { detector: state });
    for (const effect of effects) await notify(tx, device, NOTICES[effect](device, tx.now));
}

export const detectors = {
    deviceFamily: {
        kinds: DETECTOR_KINDS,
        stateFields: { status: z.enum(['normal', 'alarm', 'fault']) },
        onClaim: (tx, device) => updateDevice(tx, device, { detector: UNHEARD_DETECTOR }),
        onReport,
    },
};
