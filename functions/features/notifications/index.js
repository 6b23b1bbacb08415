import { registerPush } from './registration.js';

export const notifications = {
    actions: { 'notifications.registerPush': registerPush },
    expiring: ['activity'],
};
