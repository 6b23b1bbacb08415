import { Image } from 'expo-image';
import { KEY_PREFIX } from 'redux-persist';

import { forgetPasses } from '../features/cameras/services/passes.js';
import { forgetUnseenPins } from '../features/locks/services/unseenPins.js';
import { formerLogins } from '../services/cameraKeychain.js';
import { forgetFingerprintKey } from '../services/fingerprintKey.js';
import { platform } from '../services/platform.js';
import { forgetSafetyPin } from '../services/safetyPin.js';
import { sessionSlice } from '../services/session.js';

// The session's own key stays, because it records that a clearing is unfinished.
const removeSlices = (storages) =>
    Object.entries(storages)
        .filter(([name]) => name !== sessionSlice.name)
        .map(([name, storage]) => storage.removeItem(KEY_PREFIX + name));

/** Starts removing all that the phone keeps of an account, and gives a promise for each part. */
export const clearPhone = (storages) => [
    forgetSafetyPin(),
    forgetFingerprintKey(),
    forgetPasses(),
    formerLogins.forget(),
    forgetUnseenPins(),
    platform.files.clear(),
    platform.localNotifications.clear(),
    Image.clearDiskCache(),
    ...removeSlices(storages),
];
