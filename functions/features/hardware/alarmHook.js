/** Alarms that call one address when they go off, one when they stop and one when tested, as Shelly Plus Smoke does. */
import { addressRoute } from './addresses.js';
import { isPhoneApp, isShelly, previewRefusal } from './previews.js';
import { readPercent } from './values.js';
import { findDevice, scheduleForDevice, updatePart } from '../../records/devices.js';
import { deviceVaultPath } from '../../services/privatePaths.js';
import { MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { applyReport } from '../devices/report.js';

export const TEST_OVER_TASK = 'hardware.testOver';

const TEST_LASTS_MS = 30 * SECOND_MS;
const SAME_ALARM_MS = MINUTE_MS;

const STATES = { alarm: { status: 'alarm' }, clear: { status: 'normal' }, test: { status: 'normal', testing: true } };

/**
 * Catches previews that show no sign of being one. The device's vault notes whether it was last `calledByShelly`. If so,
 * no phone speaks for it and only a Shelly clears it. Another make of relay can take its place by a test or an alarm.
 */
function checkCaller(tx, device, request, event) {
    const path = deviceVaultPath(device);
    const [wasShelly, calledByShelly] = [Boolean(tx.current(path).calledByShelly), isShelly(request)];
    if (wasShelly === calledByShelly) return;
    if (wasShelly && (event === 'clear' || isPhoneApp(request))) throw previewRefusal();
    tx.update(path, { calledByShelly });
}

async function take(tx, stored, request, { event }) {
    checkCaller(tx, stored, request, event);
    // It calls once for each alarm. So a "clear" was lost, and the old alarm must not hide the new one.
    const { status, alarmSince } = stored.detector;
    const missedClear = event === 'alarm' && status === 'alarm' && tx.now - alarmSince > SAME_ALARM_MS;
    const device = missedClear ? updatePart(tx, stored, 'detector', { status: 'offline' }) : stored;

    const state = { ...STATES[event], batteryPct: readPercent(request.query.battery) };
    await applyReport(tx, device, { boot: 0, seq: (device.lastReport?.seq ?? 0) + 1, state, acks: [] });
    if (event === 'test') scheduleForDevice(tx, device, { type: TEST_OVER_TASK, at: tx.now + TEST_LASTS_MS });
}

/** No call says that a test has ended. */
export async function endTest(tx, ids) {
    const device = await findDevice(tx, ids);
    if (device) updatePart(tx, device, 'detector', { testing: false });
}

export const alarmHookRoute = addressRoute({
    adapter: 'hook',
    methods: ['GET'],
    tail: `/(?<event>${Object.keys(STATES).join('|')})`,
    take,
});
