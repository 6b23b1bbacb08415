import { alarmTitle, alertTimes, incidentRoute } from './alarms.js';
import { INCIDENT_KINDS, outcomeOf } from '../../../functions/shared/incidents.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { selectAlarms, selectHasSeen } from '../selectors.js';
import { selectIncidents, selectIncidentsUpdatedAt } from '../slice.js';

const alarmConcern = (alarm, now) => ({
    type: 'emergency',
    key: alarm.incidentId,
    icon: 'alarm-light-outline',
    title: `${alarm.name}: ${alarmTitle(alarm)}`,
    brief: 'Not safe right now',
    detail: `${alertTimes(alarm, now)}. ${Object.values(INCIDENT_KINDS[alarm.kind].steps)[0]}`,
    remedy: 'See what to do',
    route: '/alarm',
});

function earlierAlarmConcern(incident, now) {
    const startedAt = lagosMoment(incident.startedAt, now);
    return {
        type: 'earlierAlarm',
        key: incident.id,
        icon: 'history',
        title: `${incident.device.name}: ${alarmTitle(incident)} at ${startedAt}`,
        // In the past tense, so that nobody takes it for the banner of an alarm that is still on.
        brief: `${incident.device.name} went off at ${startedAt}. Check the place`,
        detail: outcomeOf(incident, now),
        remedy: 'See what happened',
        route: incidentRoute(incident.id),
    };
}

/** An incident is a concern while it is open, and after that until this person has seen it. */
export function incidentConcerns(state, now) {
    const alarms = selectAlarms(state);
    if (alarms.length === 0 && !selectIncidentsUpdatedAt(state)) return null;
    const earlier = selectIncidents(state)
        .filter(({ id }) => !alarms.some(({ incidentId }) => incidentId === id))
        .filter((incident) => incident.status !== 'ended' || !selectHasSeen(state, incident));
    return [...alarms.map((one) => alarmConcern(one, now)), ...earlier.map((one) => earlierAlarmConcern(one, now))];
}
