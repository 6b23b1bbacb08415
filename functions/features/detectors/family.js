import { z } from 'zod';

import { applyLateReading, applyReading, applySilence, UNHEARD_DETECTOR } from './alarmRules.js';
import { raiseAlarm, tellLateAlarm } from './escalation.js';
import { NOTICES } from './notices.js';
import { DETECTOR_KINDS } from '../../shared/detectors.js';
import { sensitivitySchema } from '../../shared/devices.js';
import { updateDevice } from '../devices/records.js';
import { notify } from '../notifications/notify.js';

const ALARM_EFFECTS = { alarm: raiseAlarm, lateAlarm: tellLateAlarm };

function confirmedSensitivity({ detector, requests }, { fresh, state, acks }) {
    if (fresh && state.sensitivity) return state.sensitivity;
    const confirms = ({ item, rev, ok }) => ok && item === 'sensitivity' && rev === requests.sensitivity?.rev;
    return acks.some(confirms) ? requests.sensitivity.value : detector.sensitivity;
}

async function onReport(tx, device, report) {
    const reading = { ...report.state, boot: report.boot, seq: report.seq };
    const { state, effects } = report.fresh
        ? applyReading(device.detector, reading, tx.now)
        : applyLateReading(device.detector, reading, tx.now);
    const sensitivity = confirmedSensitivity(device, report);
    const updated = updateDevice(tx, device, { detector: { ...state, sensitivity } });
    for (const effect of effects) {
        if (effect in ALARM_EFFECTS) await ALARM_EFFECTS[effect](tx, updated);
        else await notify(tx, updated, NOTICES[effect](updated));
    }
}

export const detectorFamily = {
    kinds: DETECTOR_KINDS,
    stateFields: {
        status: z.enum(['normal', 'alarm', 'fault']),
        sensitivity: sensitivitySchema.optional(),
        testing: z.boolean().optional(),
    },
    onClaim: (tx, device) => updateDevice(tx, device, { detector: UNHEARD_DETECTOR }),
    onReport,
    onSilence: (tx, device) => updateDevice(tx, device, { detector: applySilence(device.detector) }),
};
