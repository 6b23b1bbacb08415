import { textStatus } from '../../../utils/textStatus.js';

const NO_CONTACTS = {
    type: 'sosUnheard',
    key: 'noContacts',
    icon: 'account-heart-outline',
    title: 'No SOS contacts',
    detail: 'An SOS would reach nobody.',
    remedy: 'Add a contact',
    route: '/contacts',
};

const failedDrill = ({ id, name }) => ({
    type: 'sosUnheard',
    key: `drill:${id}`,
    icon: 'message-alert-outline',
    title: `A test did not reach ${name}`,
    detail: 'An SOS may not reach them either.',
    remedy: 'Check the number and test again',
    route: '/contacts',
});

export function contactConcerns(contacts) {
    if (!contacts) return null;
    if (contacts.length === 0) return [NO_CONTACTS];
    return contacts.filter(({ drill }) => textStatus(drill?.state).tone === 'caution').map(failedDrill);
}
