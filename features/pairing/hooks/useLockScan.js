import { useEffect, useState } from 'react';

import { scanForLocks } from '../services/scanForLocks.js';
import { describeFailure } from '../utils/failures.js';

/** One scan for locks in set-up mode, as `{ locks, scanning, failure }`. */
export function useLockScan() {
    const [{ locks, scanning, error }, setScan] = useState({ locks: [], scanning: true });
    useEffect(() => scanForLocks(setScan), []);
    return { locks, scanning, failure: error && describeFailure(error) };
}
