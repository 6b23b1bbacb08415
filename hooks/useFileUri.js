import { useEffect, useState } from 'react';

import { logIfBug } from '../services/log.js';
import { platform } from '../services/platform.js';

/** The address of one of the app's files: undefined until it is known, and null if it has none. */
export function useFileUri(path) {
    const [uri, setUri] = useState();
    useEffect(() => {
        if (!path) return;
        let wanted = true;
        const settle = (found) => wanted && setUri(found);
        platform.files.uri(path).then(settle, (error) => {
            logIfBug(error, 'finding a file');
            settle(null);
        });
        return () => void (wanted = false);
    }, [path]);
    return path ? uri : null;
}
