import { phoneWorld } from './phoneWorld.js';
import { systemDialog } from './systemDialog.js';

export const phoneLock = {
    kind: async () => phoneWorld().lock,
    unlock: async (text) => (await systemDialog({ title: 'The phone’s lock', text, choices: ['Unlock'] })) === 0,
};
