import { removeContact, saveContact } from './actions.js';
import { drill, drillOutcome } from './drill.js';

export const contacts = {
    actions: { 'contacts.save': saveContact, 'contacts.remove': removeContact, 'contacts.drill': drill },
    tasks: { 'contacts.drillOutcome': drillOutcome },
};
