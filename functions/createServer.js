import { features } from './features/index.js';
import { outboxTasks } from './services/outbox.js';

const merged = (part) => Object.assign({}, ...features.map((feature) => feature[part]));
const joined = (part) => features.flatMap((feature) => feature[part] ?? []);

/** Every handler gets `{ store, auth, sms, push, mediaStore, outbound, timers, clock }` and the features' parts. */
export const createServer = (services) => ({
    ...services,
    actions: merged('actions'),
    sosActions: merged('sosActions'),
    access: merged('access'),
    tasks: { ...outboxTasks, ...merged('tasks'), ...merged('timetableTasks'), ...merged('upkeepTasks') },
    timetableTasks: merged('timetableTasks'),
    upkeepTasks: merged('upkeepTasks'),
    neverSetAside: joined('neverSetAside'),
    messages: merged('messages'),
    deviceRoutes: joined('deviceRoutes'),
    deviceFamilies: joined('deviceFamily'),
    expiring: ['jobs', 'rateLimits', 'receipts', ...joined('expiring')],
});
