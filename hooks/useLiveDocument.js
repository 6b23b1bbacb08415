import { useEffect, useState } from 'react';

import { watchDocument } from '../services/liveData.js';

/** A document while a screen shows it: undefined until the server answers, and null when there is none. */
export function useLiveDocument(path) {
    const [answer, setAnswer] = useState(null);
    useEffect(() => watchDocument(path, (data) => setAnswer({ path, data })), [path]);
    return answer?.path === path ? answer.data : undefined;
}
