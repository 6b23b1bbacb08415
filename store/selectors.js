import { createSelector } from '@reduxjs/toolkit';

import { selectUnsentEvidenceWords } from '../features/sos/services/evidenceQueue.js';
import { selectSosUnderway } from '../features/sos/slice.js';
import { selectSavedMediaWords } from '../services/media.js';

/** What a sign-out would cut short, and what it would erase that is `onlyHere`. */
export const selectSignOutLosses = createSelector(
    [selectSosUnderway, selectSavedMediaWords, selectUnsentEvidenceWords],
    (sosUnderway, ...words) => ({ sosUnderway, onlyHere: words.filter(Boolean) }),
);
