const NO_CONTACTS = {
    type: 'noContacts',
    key: 'noContacts',
    icon: 'account-heart-outline',
    title: 'No SOS contacts',
    detail: 'An SOS would reach nobody.',
    remedy: 'Add a contact',
    route: '/contacts',
};

export const contactConcerns = (contacts) => contacts && (contacts.length === 0 ? [NO_CONTACTS] : []);
