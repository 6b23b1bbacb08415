import { lagosMoment } from '../../shared/time.js';

const NOTICES = {
    enter: (name, { fenceName }) => ({ title: 'Geofence entry', news: `${name} entered ${fenceName}.` }),
    exit: (name, { fenceName }) => ({ title: 'Geofence exit', news: `${name} left ${fenceName}.` }),
    silent: (name) => ({
        title: 'Tracker silent',
        news: `${name} was moving, and its tracker has now been silent for 10 minutes.`,
    }),
    powerLost: (name) => ({
        title: 'Tracker lost power',
        news: `The tracker in ${name} lost the vehicle's power. It may have been unplugged.`,
    }),
};

/** A fix may have waited out a dead zone, so every notice says when the vehicle was really seen. */
export function noticeOf({ name, vehicle: { position } }, alert, now) {
    const { title, news } = NOTICES[alert.type](name, alert);
    const seen = position ? ` Last seen ${lagosMoment(position.at, now)}.` : '';
    return { level: 'security', title, body: news + seen };
}
