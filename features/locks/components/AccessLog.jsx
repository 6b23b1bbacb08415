import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import LogEntry from './LogEntry.jsx';
import Button from '../../../components/Button.jsx';
import Chips from '../../../components/Chips.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { lagosDay, lagosDayStart } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectOffline } from '../../../services/connection.js';
import { watchList } from '../../../services/liveData.js';
import { openLog } from '../services/logPages.js';
import { selectKeptLock } from '../slice.js';
import { METHOD_TITLES } from '../utils/keyWords.js';

const FILTERS = { all: 'All', ...METHOD_TITLES };

/** The log for one `method`, or for all. Until the server answers, it is `cached`: only the page kept on the phone. */
function useAccessLog({ id, ownerId }, method) {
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

export default function AccessLog({ device, onName }) {
    const now = useNow();
    const offline = useSelector(selectOffline);
    const [filter, setFilter] = useState('all');
    const { events, cached, hasOlder, loading, loadOlder } = useAccessLog(device, filter === 'all' ? null : filter);
    const days = [...new Set(events.map(({ at }) => lagosDayStart(at)))];

    const nothing = cached ? (
        <Loading what="the access log" />
    ) : (
        <EmptyState
            icon="history"
            title={filter === 'all' ? 'No entries yet' : 'No entries of this kind'}
            text="Each try at the door is listed here for a year."
        />
    );

    return (
        <>
            <Chips label="Method" options={FILTERS} value={filter} onChange={setFilter} />
            {!device.online && <Notice text="The lock is offline. Newer entries will arrive when it reconnects." />}
            {events.length === 0 && nothing}
            {days.map((day) => (
                <Section key={day} title={lagosDay(day, now)}>
                    <RowGroup>
                        {events
                            .filter(({ at }) => lagosDayStart(at) === day)
                            .map((event) => (
                                <LogEntry key={event.id} event={event} onName={onName} />
                            ))}
                    </RowGroup>
                </Section>
            ))}
            {offline && events.length > 0 && (
                <Notice tone="neutral" text="Connect to the internet to see any older entries." />
            )}
            {!offline && (hasOlder || loading) && (
                <Button kind="plain" title="Show older" busy={loading} onPress={loadOlder} />
            )}
        </>
    );
}
