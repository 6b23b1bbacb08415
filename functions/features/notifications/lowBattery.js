import { notify } from './notify.js';
import { isBatteryLow } from '../../shared/devices.js';
import { updatePart } from '../devices/records.js';

// Well above the threshold, so that a reading which wavers round it alerts once.
const RECHARGED_PCT = 30;

function applyBattery(told, batteryPct) {
    if (isBatteryLow({ batteryPct })) return { state: true, effects: told ? [] : ['lowBattery'] };
    return { state: told && batteryPct < RECHARGED_PCT, effects: [] };
}

export async function watchBattery(tx, device) {
    const { state, effects } = applyBattery(device.notices.lowBatteryTold, device.batteryPct);
    updatePart(tx, device, 'notices', { lowBatteryTold: state });
    if (effects.length === 0) return;
    const body = `Low battery: ${device.name} is at ${device.batteryPct}%. Charge or replace it soon.`;
    await notify(tx, device, { level: 'upkeep', title: 'Low battery', body });
}
