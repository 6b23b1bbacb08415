import { offlineSince } from '../../../functions/shared/bridges.js';
import { isBatteryLow, isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { connectionStatus, whatToCheck } from '../../devices/utils/describe.js';
import { alarmTitle, alertTimes, standingAlarm } from '../../incidents/utils/alarms.js';

/** The `headline`, where there is one, heads the detector's screen, which shows the times separately. */
export function detectorStatus(device, now, alarm = standingAlarm(device)) {
    if (alarm) {
        const headline = alarmTitle(alarm);
        return { tone: 'alarm', headline, words: alarm.lostAt ? alertTimes(alarm, now) : headline };
    }
    const { online, lastSeenAt, detector } = device;
    if (!lastSeenAt) return { tone: 'caution', words: 'Not monitored yet' };
    if (reportsAlarmsOnly(device)) return { ...connectionStatus(device, now), headline: 'No alarm reported' };
    if (!online) {
        const headline = 'Not monitored';
        return { tone: 'caution', headline, words: `${headline} since ${lagosMoment(offlineSince(device), now)}` };
    }
    // In contact again, but so far only with an old report.
    if (detector.status === 'offline') return { tone: 'caution', words: 'Waiting for a reading' };
    if (detector.status === 'fault') return { tone: 'caution', words: 'Fault' };
    return detector.testing ? { tone: 'accent', words: 'TEST' } : { tone: 'safe', words: 'Normal' };
}

function adviceWithoutHeartbeat({ detector, lastSeenAt }) {
    if (detector.status === 'alarm')
        return 'It has not said that it has stopped. If it is silent and the place is safe, mark it as checked.';
    if (!lastSeenAt)
        return 'Finish setting it up in its own app, then press its test button. If you have lost its web addresses, make new ones in Device settings.';
    return 'Maigadi cannot tell when its power or the Wi-Fi fails. Press its test button every week.';
}

export function adviceFor(device) {
    if (reportsAlarmsOnly(device)) return adviceWithoutHeartbeat(device);
    const { status } = device.detector;
    if (status === 'alarm') return device.online ? null : 'It went silent during the alarm. Treat the danger as real.';
    if (isClaimedElsewhere(device)) return 'An alarm there will not reach your phone.';
    if (!device.online) return `An alarm there will not reach your phone. ${whatToCheck(device)}`;
    if (status === 'fault') return 'It may not sense danger. Clean it and restart it. Replace it if the fault stays.';
    return isBatteryLow(device) ? 'Change the battery soon, or it may stop in the next power cut.' : null;
}
