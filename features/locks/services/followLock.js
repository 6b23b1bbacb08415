import { limit, orderBy } from 'firebase/firestore';

import { openLog } from './logPages.js';
import { MAX_GUEST_PINS } from '../../../functions/shared/locks.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { watchList } from '../../../services/liveData.js';
import { lockReceived } from '../slice.js';

const MAX_PASSWORDS = MAX_GUEST_PINS + 10;

/** Keeps a lock's cache up to date until the function that it gives is called. */
export function followLock(device, dispatch) {
    const receive = (part) => dispatch(lockReceived({ id: device.id, ...part }));
    // Those that may be on the lock come first, so that revoked ones can never crowd them out.
    const liveFirst = [orderBy('live', 'desc'), limit(MAX_PASSWORDS)];
    const stopPasswords = watchList(devicePath(device, 'passwords'), liveFirst, (passwords) => receive({ passwords }));
    const log = openLog({ device, watchList }, ({ events }) => receive({ events }));
    return () => {
        stopPasswords();
        log.close();
    };
}
