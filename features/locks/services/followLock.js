import { followPasswords } from './followPasswords.js';
import { openLog } from './logPages.js';
import { watchList } from '../../../services/liveData.js';
import { lockReceived, selectLock } from '../slice.js';

/** Keeps a lock's cache up to date until the function that it gives is called. */
export function followLock(device, store) {
    const receive = (part) => store.dispatch(lockReceived({ id: device.id, ...part }));
    const stopPasswords = followPasswords(
        { device, watchList, kept: selectLock(store.getState(), device.id) },
        receive,
    );
    const log = openLog({ device, watchList }, ({ events }) => receive({ events }));
    return () => {
        stopPasswords();
        log.close();
    };
}
