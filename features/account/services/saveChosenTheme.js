/** A theme takes effect on this phone at once, with or without a connection, and is saved to the account afterwards. */
import { userPath } from '../../../functions/shared/paths.js';
import { selectLive } from '../../../services/connection.js';
import { savePreference } from '../../../services/liveData.js';
import { logFailure } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { selectProfile } from '../../../services/session.js';
import { themeChosen, themeSaved } from '../slice.js';

const selectThemeToSave = (state) => selectLive(state) && !state.theme.isSaved && state.theme.chosen;

const selectProfileHasIt = (state) => state.theme.isSaved && state.theme.chosen === selectProfile(state)?.theme;

/** A save that fails is tried again when the connection next returns. */
export function saveChosenTheme({ uid, store }) {
    // One at a time, so that an earlier choice cannot reach the server after a later one.
    let saving = Promise.resolve();

    async function save(theme) {
        await savePreference(userPath(uid), { theme });
        store.dispatch(themeSaved(theme));
    }

    const stops = [
        observe(store, selectThemeToSave, (theme) => {
            if (theme) saving = saving.then(() => save(theme)).catch(logFailure('saving the theme'));
        }),
        observe(store, selectProfileHasIt, (hasIt) => hasIt && store.dispatch(themeChosen(null))),
    ];
    return () => stops.forEach((stop) => stop());
}
