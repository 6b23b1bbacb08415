import { z } from 'zod';

import {
    applyChecked,
    applyLateReading,
    applyReading,
    applySilence,
    isOfToldAlarm,
    UNHEARD_DETECTOR,
} from './alarmRules.js';
import { EFFECTS, tellOfSilenceInAlarm } from './alarms.js';
import { updateDevice, updatePart } from '../../records/devices.js';
import { DETECTOR_KINDS } from '../../shared/detectors.js';
import { sensitivitySchema } from '../../shared/devices.js';
import { LONGEST_DELAY_MS } from '../devices/order.js';
import { adoptAlarm } from '../incidents/format1.js';
import { openIncidentsPath } from '../incidents/lifecycle.js';
import { audiencePaths } from '../notifications/audience.js';

/** All that a new alarm needs, so that it takes one read trip before its commit. */
const reads = ({ ownerId, id }, report) =>
    report?.state.status === 'alarm' ? [openIncidentsPath({ ownerId, subjectId: id }), ...audiencePaths(ownerId)] : [];

const unshownAlarm = ({ detector }, report) =>
    report.state.status === 'alarm' && detector.status !== 'alarm' && { mayBeRepeat: isOfToldAlarm(detector, report) };

function confirmedSensitivity({ detector, requests }, { fresh, state, acks }) {
    if (fresh && state.sensitivity) return state.sensitivity;
    const confirms = ({ item, rev, ok }) => ok && item === 'sensitivity' && rev === requests.sensitivity?.rev;
    return acks.some(confirms) ? requests.sensitivity.value : detector.sensitivity;
}

async function onReport(tx, stored, report) {
    const device = await adoptAlarm(tx, stored);
    const followsSilence = tx.now - device.lastSeenAt >= LONGEST_DELAY_MS;
    const reading = { ...report.state, boot: report.boot, seq: report.seq, followsSilence };
    const { state, effects } = report.fresh
        ? applyReading(device.detector, reading, tx.now)
        : applyLateReading(device.detector, reading, tx.now);
    const sensitivity = confirmedSensitivity(device, report);
    const updated = updateDevice(tx, device, { detector: { ...state, sensitivity } });
    for (const effect of effects) await EFFECTS[effect](tx, updated);
}

async function onSilence(tx, stored) {
    const device = await adoptAlarm(tx, stored);
    updateDevice(tx, device, { detector: applySilence(device.detector) });
    if (device.detector.status === 'alarm') await tellOfSilenceInAlarm(tx, device);
}

export const detectorFamily = {
    kinds: DETECTOR_KINDS,
    stateFields: {
        status: z.enum(['normal', 'alarm', 'fault']),
        sensitivity: sensitivitySchema.optional(),
        testing: z.boolean().optional(),
    },
    reads,
    isAlarm: ({ state }) => state.status === 'alarm',
    unshownAlarm,
    onClaim: (tx, device) => updateDevice(tx, device, { detector: UNHEARD_DETECTOR }),
    onReport,
    onSilence,
    onAlertDismissed: (tx, device) =>
        updatePart(tx, device, 'detector', { alertDismissedAt: device.detector.alertDismissedAt ?? tx.now }),
    onChecked: (tx, device) => updateDevice(tx, device, { detector: applyChecked(device.detector) }),
};
