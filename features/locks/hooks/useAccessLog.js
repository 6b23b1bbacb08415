import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { watchList } from '../../../services/liveData.js';
import { openLog } from '../services/logPages.js';
import { selectKeptLock } from '../slice.js';

/** The log for one `method`, or for all. Until the server answers, it is `cached`: only the page kept on the phone. */
export function useAccessLog({ id, ownerId }, method) {
    const kept = useSelector((state) => selectKeptLock(state, id).events);
    const [answer, setAnswer] = useState(null);

    useEffect(() => {
        const log = openLog({ device: { id, ownerId }, method, watchList }, (pages) =>
            setAnswer({ ...pages, method, loadOlder: log.loadOlder }),
        );
        return () => {
            log.close();
            setAnswer(null);
        };
    }, [id, ownerId, method]);

    if (answer && answer.method === method) return answer;
    return { cached: true, events: (kept ?? []).filter((event) => !method || event.method === method) };
}
