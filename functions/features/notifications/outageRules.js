import { channelsFor } from '../../shared/notices.js';
import { lagosMoment, MINUTE_MS, SECOND_MS } from '../../shared/time.js';
import { silentAt } from '../devices/silence.js';

const SAME_CUT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;
const NAMED_DEVICES = 5;

const earliest = (devices, timeOf) => Math.min(...devices.map(timeOf));
const inAlarm = (device) => device.detector?.status === 'alarm';
const levelOf = (devices) => (devices.some(inAlarm) ? 'security' : 'upkeep');
const wanting = (devices, channel) =>
    devices.filter((device) => channelsFor(levelOf([device]), device.channels)[channel]);

/** The cut came before the first missed heartbeat, so a device that was heard after this outlived it. */
const cutBy = (quiet) => earliest(quiet, (device) => device.lastSeenAt + device.heartbeatSec * SECOND_MS) + SAME_CUT_MS;

/** True while a device that has not been heard since the cut will soon be found silent too. */
export function expectsMore(devices, quiet, now) {
    const [cutAt, giveUpAt] = [cutBy(quiet), earliest(quiet, silentAt) + LONGEST_WAIT_MS];
    const isSuspect = (device) => device.online && device.lastSeenAt <= cutAt && silentAt(device) <= giveUpAt;
    return now < giveUpAt && devices.some(isSuspect);
}

function namesOf(devices) {
    const names = devices.slice(0, NAMED_DEVICES).map(({ name }) => name);
    if (devices.length > NAMED_DEVICES) names.push(`${devices.length - NAMED_DEVICES} more`);
    return names.length === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function outageNotice(devices, now) {
    const lastHeardAt = earliest(devices, (device) => device.lastSeenAt);
    const alarming = devices.filter(inAlarm);
    const advice = alarming.length > 0 ? `Still in alarm: ${namesOf(alarming)}.` : 'Power or network may be down.';
    return {
        level: levelOf(devices),
        title: devices.length === 1 ? 'Device offline' : `${devices.length} devices offline`,
        body: `Not monitored since ${lagosMoment(lastHeardAt, now)}: ${namesOf(devices)}. ${advice}`,
    };
}

/**
 * Decides who is named on each channel when the devices `quiet` fall silent. The state is the account's last outage,
 * or null. A slow device that the same cut took goes to Activity, without a second push or text.
 */
export function applyOutage(last, quiet) {
    const fromLastCut = (device) => last !== null && device.lastSeenAt <= last.cutAt && !inAlarm(device);
    const untold = (channel) => wanting(quiet, channel).filter((device) => !(fromLastCut(device) && last[channel]));
    const named = { push: untold('push'), sms: untold('sms'), inApp: wanting(quiet, 'inApp') };

    const others = quiet.filter((device) => !fromLastCut(device));
    const outage = others.length > 0 ? { cutAt: cutBy(others), push: false, sms: false } : last;
    return {
        state: { ...outage, push: outage.push || named.push.length > 0, sms: outage.sms || named.sms.length > 0 },
        effects: Object.entries(named)
            .filter(([, devices]) => devices.length > 0)
            .map(([channel, devices]) => ({ channel, devices })),
    };
}
