import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { logFailure } from '../services/log.js';

const READ_EVERY_MS = 3000;

/**
 * What the async `read` gives, null at first, and a function that reads it again. It is renewed while the screen shows,
 * because a phone does not announce a change of permission. `read` must keep its identity between renders.
 */
export function usePhoneReading(read) {
    const [reading, setReading] = useState(null);
    const renew = useCallback(async () => {
        const next = await read().catch(logFailure('reading a permission', null));
        setReading((last) => (shallowEqual(last, next) ? last : next));
    }, [read]);

    useFocusEffect(
        useCallback(() => {
            renew();
            const timer = setInterval(renew, READ_EVERY_MS);
            return () => clearInterval(timer);
        }, [renew]),
    );
    return [reading, renew];
}
