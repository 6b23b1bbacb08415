import { alarmOf, alarmTitle } from '../../../functions/shared/detectors.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { connectionStatus } from '../../devices/utils/describe.js';

export function alertTimes({ since, lostAt, test }, now) {
    const began = `${test ? 'Tested' : 'Alarm'} at ${lagosMoment(since, now)}`;
    return lostAt ? `${began}, contact lost ${lagosMoment(lostAt, now)}` : began;
}

export const standingAlarm = (device) =>
    device.detector?.status === 'alarm'
        ? { ...alarmOf(device), lostAt: device.online || reportsAlarmsOnly(device) ? null : device.lastSeenAt }
        : null;

export function detectorStatus(device, now, alarm = standingAlarm(device)) {
    if (alarm) return { tone: 'alarm', words: alarm.lostAt ? alertTimes(alarm, now) : alarmTitle(alarm) };
    const { online, lastSeenAt, detector } = device;
    if (!lastSeenAt) return { tone: 'caution', words: 'Not monitored yet' };
    if (reportsAlarmsOnly(device)) return { ...connectionStatus(device, now), headline: 'No alarm reported' };
    if (!online) return { tone: 'caution', words: `Not monitored since ${lagosMoment(lastSeenAt, now)}` };
    // In contact again, but so far only with an old report.
    if (detector.status === 'offline') return { tone: 'caution', words: 'Waiting for a reading' };
    if (detector.status === 'fault') return { tone: 'caution', words: 'Fault' };
    return detector.testing ? { tone: 'accent', words: 'TEST' } : { tone: 'safe', words: 'Normal' };
}
