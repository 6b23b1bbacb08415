import { callOwner } from '../../../services/server.js';

/** `verb` is "freeze", "unfreeze", "revoke", "retry" or "rename". */
export const changePin = (verb, { deviceId, id }, fields) =>
    callOwner(`locks.${verb}Pin`, { deviceId, passwordId: id, ...fields });
