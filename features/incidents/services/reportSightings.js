import { SECOND_MS } from '../../../functions/shared/time.js';
import { selectHasNetwork } from '../../../services/connection.js';
import { logError } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { isRetryable } from '../../../utils/problemWords.js';
import { selectUnreportedSighting } from '../selectors.js';
import { sightingReported } from '../slice.js';

const RETRY_MS = 5 * SECOND_MS;

const selectSendable = (state) => selectHasNetwork(state) && selectUnreportedSighting(state);

/**
 * Tells the server each time that this person taps or dismisses an alarm, so that it does not text them about it as
 * well. A report that does not get through is sent again.
 */
export function reportSightings(store, send) {
    let current, timer;

    async function report(sighting) {
        const { reported, ...input } = sighting;
        const again = await send(input).then(
            () => false,
            (error) => {
                logError(error, 'reporting a seen alarm');
                return isRetryable(error);
            },
        );
        if (sighting !== current) return;
        if (again) timer = setTimeout(report, RETRY_MS, sighting);
        else store.dispatch(sightingReported(input));
    }

    function follow(sighting) {
        clearTimeout(timer);
        current = sighting;
        if (sighting) report(sighting);
    }

    const stop = observe(store, selectSendable, follow);
    return () => {
        stop();
        follow(null);
    };
}
