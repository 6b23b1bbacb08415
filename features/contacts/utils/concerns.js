import { isTextFailing } from '../../../utils/textStatus.js';
import { selectDevices } from '../../devices/slice.js';
import { concernsAbout } from '../../devices/utils/concerns.js';
import { selectKnownContacts } from '../slice.js';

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

const DELETED_NEIGHBOUR = {
    type: 'upkeep',
    icon: 'account-remove-outline',
    words: 'No neighbour to text',
    detail: 'That contact was deleted, so nobody else is texted if you miss an alarm.',
    remedy: 'Choose someone else',
};

function checkNeighbour(device, contacts) {
    const neighbourId = device.detector?.neighbourId;
    const isDeleted = neighbourId && !contacts.some(({ id }) => id === neighbourId);
    return concernsAbout(device, { neighbour: isDeleted && DELETED_NEIGHBOUR });
}

export function contactConcerns(state) {
    const contacts = selectKnownContacts(state);
    if (!contacts) return null;
    return [
        ...(contacts.length === 0 ? [NO_CONTACTS] : []),
        ...contacts.filter(({ drill }) => isTextFailing(drill?.state)).map(failedDrill),
        ...selectDevices(state).flatMap((device) => checkNeighbour(device, contacts)),
    ];
}
