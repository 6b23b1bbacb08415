import { ACTION_ACCESS } from './actionAccess.js';
import { homeActions } from './homeActions.js';
import { INVITATION_MESSAGE, invitationActions, invitationMessage } from './invitations.js';
import { memberActions } from './members.js';
import { RESHARE_TASK, reshareActivity, sharingActions } from './sharing.js';

export const homes = {
    access: ACTION_ACCESS,
    actions: { ...homeActions, ...invitationActions, ...memberActions, ...sharingActions },
    messages: { [INVITATION_MESSAGE]: invitationMessage },
    tasks: { [RESHARE_TASK]: reshareActivity },
    expiring: ['invitations', 'joinRequests'],
};
