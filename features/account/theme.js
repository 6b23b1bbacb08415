/** A theme takes effect on this phone at once, with or without a connection, and is saved to the account afterwards. */
import { createSlice } from '@reduxjs/toolkit';

import { userPath } from '../../functions/shared/paths.js';
import { selectLive } from '../../services/connection.js';
import { savePreference } from '../../services/liveData.js';
import { logFailure } from '../../services/log.js';
import { observe } from '../../services/observe.js';
import { selectProfile } from '../../services/session.js';

/** `chosen` is the theme that was last tapped here, until the account has it. `isSaved` says that the server took it. */
export const themeSlice = createSlice({
    name: 'theme',
    initialState: { chosen: null, isSaved: false },
    reducers: {
        themeChosen: (_state, { payload: chosen }) => ({ chosen, isSaved: false }),
        themeSaved: (state, { payload: saved }) => ({ ...state, isSaved: saved === state.chosen }),
    },
});

export const { themeChosen } = themeSlice.actions;

export const selectTheme = (state) => state.theme.chosen ?? selectProfile(state)?.theme;

const selectThemeToSave = (state) => selectLive(state) && !state.theme.isSaved && state.theme.chosen;

const selectProfileHasIt = (state) => state.theme.isSaved && state.theme.chosen === selectProfile(state)?.theme;

/** A save that fails is tried again when the connection next returns. */
export function saveChosenTheme({ uid, store }) {
    // One at a time, so that an earlier choice cannot reach the server after a later one.
    let saving = Promise.resolve();

    async function save(theme) {
        await savePreference(userPath(uid), { theme });
        store.dispatch(themeSlice.actions.themeSaved(theme));
    }

    const stops = [
        observe(store, selectThemeToSave, (theme) => {
            if (theme) saving = saving.then(() => save(theme)).catch(logFailure('saving the theme'));
        }),
        observe(store, selectProfileHasIt, (hasIt) => hasIt && store.dispatch(themeChosen(null))),
    ];
    return () => stops.forEach((stop) => stop());
}
