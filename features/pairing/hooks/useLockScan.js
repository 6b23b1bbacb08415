import { useEffect, useState } from 'react';

import { setUpRadioOf } from '../../../functions/shared/setUpRadio.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { platform } from '../../../services/platform.js';
import { Problem } from '../../../utils/problemWords.js';
import { describeFailure } from '../utils/failures.js';
import { withReading } from '../utils/signal.js';

const SCAN_LIMIT_MS = 12 * SECOND_MS;
const REDRAW_MS = 400;

/** One scan for locks in set-up mode, as `{ locks, scanning, failure }`. */
export function useLockScan() {
    const [scan, setScan] = useState({ locks: [], scanning: true, failure: null });

    useEffect(() => {
        let locks = [];
        let stops = [];

        function stop() {
            stops?.forEach((stopOne) => stopOne());
            stops = null;
        }

        function finish(error) {
            if (stops) setScan({ locks, scanning: false, failure: error && describeFailure(error) });
            stop();
        }

        function hear(reading) {
            if (reading.name.startsWith(setUpRadioOf('lock').name)) locks = withReading(locks, reading);
        }

        function start() {
            if (!stops) return;
            const redraw = setInterval(() => setScan({ locks, scanning: true, failure: null }), REDRAW_MS);
            const limit = setTimeout(
                () => finish(locks.length > 0 ? null : new Problem('nothingFound')),
                SCAN_LIMIT_MS,
            );
            stops = [() => clearInterval(redraw), () => clearTimeout(limit), platform.bluetooth.scan(hear, finish)];
        }

        platform.bluetooth.prepare().then(start, finish);
        return stop;
    }, []);

    return scan;
}
