import { WAVERING_QUIET_MS } from '../notices.js';
import { lagosMoment } from '../time.js';

/** A fix may have waited out a dead zone, so each of these says when the vehicle was really seen. */
const vehicleAlert = (title, newsOf) => ({
    level: 'security',
    words({ device, data }, now) {
        const seen = data.seenAt ? ` Last seen ${lagosMoment(data.seenAt, now)}.` : '';
        return { title, body: newsOf(device.name, data) + seen };
    },
});

export const vehicleEvents = {
    geofenceEntry: vehicleAlert('Geofence entry', (name, { fenceName }) => `${name} entered ${fenceName}.`),
    geofenceExit: vehicleAlert('Geofence exit', (name, { fenceName }) => `${name} left ${fenceName}.`),
    trackerSilent: vehicleAlert(
        'Tracker silent',
        (name) => `${name} was moving, and then its tracker was silent for 10 minutes.`,
    ),
    trackerPowerLost: {
        ...vehicleAlert(
            'Tracker lost power',
            (name) => `The tracker in ${name} lost the vehicle's power. It may have been unplugged.`,
        ),
        quietMs: WAVERING_QUIET_MS,
        holds: (device) => device.vehicle.powerLost,
    },
};
