import { ACTION_ACCESS } from './actionAccess.js';
import { homeActions } from './homeActions.js';
import { INVITATION_MESSAGE, invitationActions, invitationMessage } from './invitations.js';
import { memberActions } from './members.js';
import { reshare, RESHARE_TASK, reshareActivity, sharingActions } from './sharing.js';
import { DEVICE_KINDS } from '../../shared/devices.js';

export const homes = {
    access: ACTION_ACCESS,
    actions: { ...homeActions, ...invitationActions, ...memberActions, ...sharingActions },
    messages: { [INVITATION_MESSAGE]: invitationMessage },
    tasks: { [RESHARE_TASK]: reshareActivity },
    deviceFamily: {
        kinds: Object.keys(DEVICE_KINDS),
        onPlaced: (tx, device, homeId) => reshare(tx, device, { homeId }),
    },
    expiring: ['invitations', 'joinRequests'],
};
