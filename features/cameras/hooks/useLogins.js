import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { traitsOf } from './useCamera.js';
import { loginsFor } from '../services/recorder/logins.js';

/** What `loginsFor` gives, or undefined until it is known, and the function that replaces it. */
export function useLogins(device) {
    const [logins, setLogins] = useState();
    const traits = traitsOf(device);
    const focused = useIsFocused();
    useEffect(() => {
        let wanted = focused;
        loginsFor(JSON.parse(traits)).then((kept) => wanted && setLogins(kept));
        return () => void (wanted = false);
    }, [traits, focused]);
    return [logins, setLogins];
}
