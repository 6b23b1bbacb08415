import { createSelector } from '@reduxjs/toolkit';

import { selectUnsentEvidenceWords } from '../features/sos/evidenceSlice.js';
import { selectSosUnderway } from '../features/sos/slice.js';
import { selectSavedMediaWords } from '../services/mediaSlice.js';

/** Whether a sign-out would cut an SOS short, and in `onlyHere`, the words for what it would erase for good. */
export const selectSignOutLosses = createSelector(
    [selectSosUnderway, selectSavedMediaWords, selectUnsentEvidenceWords],
    (sosUnderway, ...words) => ({ sosUnderway, onlyHere: words.filter(Boolean) }),
);
