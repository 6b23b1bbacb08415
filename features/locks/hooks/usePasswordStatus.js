import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { nextOpening } from '../../../functions/shared/locks.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { onReturnToApp } from '../../../services/appState.js';
import { timeNow, watchClock } from '../../../services/clock.js';
import { selectLive } from '../../../services/connection.js';
import { passwordStatus } from '../utils/passwordStatus.js';

const LONGEST_WAIT_MS = 30 * SECOND_MS;

function comingChanges(password, now) {
    const opening = nextOpening(password, now);
    return [opening?.from, opening?.to, password.validTo, password.extendedFrom].filter((at) => at > now);
}

/** The time, renewed at the instant when any of `passwords` starts or stops working. */
export function usePinClock(passwords) {
    const [now, setNow] = useState(timeNow);
    const dueAt = Math.min(...passwords.flatMap((password) => comingChanges(password, now)));
    useEffect(() => {
        const timer = setTimeout(() => setNow(timeNow()), Math.min(dueAt - timeNow(), LONGEST_WAIT_MS));
        return () => clearTimeout(timer);
    }, [now, dueAt]);
    useEffect(() => onReturnToApp(() => setNow(timeNow())), []);
    useEffect(() => watchClock(() => setNow(timeNow())), []);
    return now;
}

/** As `passwordStatus`. Active is green only while the server is answering. */
export function usePasswordStatus(device, password) {
    const live = useSelector(selectLive);
    // The clock may last have been read before this PIN was made, which would make the PIN look as if it had not
    // started.
    const now = Math.max(usePinClock([password]), password.updatedAt);
    const status = passwordStatus(password, device, now);
    return status.tone === 'safe' && !live ? { ...status, tone: 'neutral' } : status;
}
