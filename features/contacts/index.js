import { orderBy } from 'firebase/firestore';

import { contactsReceived, contactsSlice, selectKnownContacts } from './slice.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchList } from '../../services/liveData.js';
import { isTextFailing } from '../../utils/textStatus.js';

const NO_CONTACTS = {
    type: 'contactsUnreachable',
    key: 'noContacts',
    icon: 'account-heart-outline',
    title: 'No SOS contacts',
    detail: 'An SOS would reach nobody.',
    remedy: 'Add a contact',
    route: '/contacts',
};

const failedDrill = ({ id, name }) => ({
    type: 'contactsUnreachable',
    key: `drill:${id}`,
    icon: 'message-alert-outline',
    title: `Your SOS test may not have reached ${name}`,
    detail: 'A real SOS may not reach them either.',
    remedy: 'Check the number and test again',
    route: '/contacts',
});

function contactConcerns(state) {
    const contacts = selectKnownContacts(state);
    if (!contacts) return null;
    return [
        ...(contacts.length === 0 ? [NO_CONTACTS] : []),
        ...contacts.filter(({ drill }) => isTextFailing(drill?.state)).map(failedDrill),
    ];
}

export const contactsFeature = {
    slices: [{ slice: contactsSlice, version: 1 }],
    whileSignedIn: ({ uid, store }) =>
        watchList(userPath(uid, 'contacts'), [orderBy('addedAt')], (list) =>
            store.dispatch(contactsReceived({ list, at: timeNow() })),
        ),
    concerns: contactConcerns,
};
