/** A camera's events. Their `data` is `{ stillId, happenedAt }`, and `happenedAt` is null if the camera could not tell when. */
import { whenWords } from '../arming.js';
import { nameAndPlace } from '../devices.js';

const WITH_STILL = {
    pushFields: ['stillId', 'happenedAt'],
    route: ({ deviceId, type, stillId, happenedAt }) =>
        `/camera-event/${deviceId}?${new URLSearchParams({ type, stillId, at: happenedAt ?? '' })}`,
};

const MOTION = {
    ...WITH_STILL,
    icon: 'motion-sensor',
    words: ({ device, data }, now) => ({
        title: 'Motion',
        body: `${nameAndPlace(device)} saw motion ${whenWords(data.happenedAt, now)}.`,
    }),
};

export const cameraEvents = {
    doorbell: {
        ...WITH_STILL,
        level: 'news',
        icon: 'doorbell',
        toStaff: true,
        words: ({ device, data }, now) => ({
            title: 'Doorbell',
            body: `Somebody rang ${nameAndPlace(device)} ${whenWords(data.happenedAt, now)}.`,
        }),
    },
    impact: {
        ...WITH_STILL,
        level: 'security',
        icon: 'alert-outline',
        words: ({ device, data }, now) => ({
            title: 'Impact',
            body: `${device.name} felt an impact ${whenWords(data.happenedAt, now)}.`,
            advice: ['Check on the vehicle and whoever is in it.'],
        }),
    },
    // A gate camera sees passers-by all night, so even in an armed home its motion is news and no alarm.
    motionAlert: { ...MOTION, level: 'news' },
    motionSeen: { ...MOTION, level: 'record' },
};
