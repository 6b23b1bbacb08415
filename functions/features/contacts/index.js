import { removeContact, saveContact } from './actions.js';
import { drill, drillMessage } from './drill.js';

export const contacts = {
    actions: { 'contacts.save': saveContact, 'contacts.remove': removeContact, 'contacts.drill': drill },
    messages: { 'contacts.drill': drillMessage },
};
