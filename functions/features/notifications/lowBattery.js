import { notify } from './notify.js';
import { isBatteryLow } from '../../shared/devices.js';
import { updatePart } from '../devices/records.js';

// Well above the threshold, so that a reading which wavers round it alerts once.
const RECHARGED_PCT = 30;

export async function watchBattery(tx, device) {
    const [low, told] = [isBatteryLow(device), device.notices.lowBatteryTold];
    updatePart(tx, device, 'notices', { lowBatteryTold: low || (told && device.batteryPct < RECHARGED_PCT) });
    if (!low || told) return;
    const body = `Low battery: ${device.name} is at ${device.batteryPct}%. Charge or replace it soon.`;
    await notify(tx, device, { level: 'upkeep', title: 'Low battery', body });
}
