import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { holderOf, keyHolderSchema, turnsAwayOff } from '../../../functions/shared/keyHolders.js';
import { EVERY_DAY, MONDAY_TO_FRIDAY } from '../../../functions/shared/weeklyHours.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { callOwner } from '../../../services/server.js';
import { clockWords, minuteSchema } from '../../../utils/weeklyWords.js';
import { selectKeyHolders } from '../slice.js';

const USUAL_DEADLINE_MIN = 18 * 60;
const USUAL_WINDOW_MIN = 6 * 60;
const LATE_FOR_WORK_MIN = 60;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export const expectedDraftSchema = z
    .object({ days: z.array(z.int()), by: minuteSchema, windowMin: z.int() })
    .transform(({ by, ...expected }) => ({ ...expected, byMin: by }));

const draftSchema = z.preprocess(
    ({ isExpected, expected, ...draft }) => ({ ...draft, expected: isExpected ? expected : null }),
    z.looseObject({ expected: expectedDraftSchema.nullable() }),
);

function suggestedDeadline(password) {
    if (!password) return { days: MONDAY_TO_FRIDAY, byMin: USUAL_DEADLINE_MIN };
    if (!password.weekly) return { days: EVERY_DAY, byMin: USUAL_DEADLINE_MIN };
    const { days, startMin } = password.weekly;
    return { days, byMin: Math.min(startMin + LATE_FOR_WORK_MIN, LAST_MINUTE_OF_DAY) };
}

function draftOf(holder, { key, password }) {
    const { days, byMin, windowMin = USUAL_WINDOW_MIN } = holder?.expected ?? suggestedDeadline(password);
    return {
        name: holder?.name ?? password?.name ?? '',
        tellsArrival: Boolean(holder?.tellsArrival),
        endsAway: Boolean(key) && turnsAwayOff(holder, key),
        isExpected: Boolean(holder?.expected),
        expected: { days, by: clockWords(byMin), windowMin },
    };
}

/** The form for the name and the alerts of whoever holds a key. For a guest PIN, `openFor` also takes its password. */
export function useKeyHolderForm() {
    const holders = useSelector(selectKeyHolders);
    const form = useSheetForm({
        schema: draftSchema.pipe(keyHolderSchema),
        valuesOf: (subject) => draftOf(holderOf(holders, subject.key), subject),
        save: (choices, { key }) => callOwner('locks.saveKeyHolder', { ...key, ...choices }),
    });

    // `openFor` stays the same function, so that the rows of a long log are not drawn again at each of the lock's
    // reports.
    const latest = useRef(form);
    useEffect(() => void (latest.current = form));
    const openFor = useCallback(({ deviceId, method, credentialId }, password) => {
        const key = { deviceId, method, credentialId };
        latest.current.open({ id: Object.values(key).join(), key, password });
    }, []);

    return { ...form, openFor };
}
