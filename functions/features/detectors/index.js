import { detectorActions } from './actions.js';
import { escalationTasks } from './escalation.js';
import { detectorFamily } from './family.js';
import { neighbourTasks } from './neighbour.js';

export const detectors = {
    actions: detectorActions,
    tasks: { ...escalationTasks, ...neighbourTasks },
    deviceFamily: detectorFamily,
};
