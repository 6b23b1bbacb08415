import { selectLive } from '../../services/connection.js';
import { observe } from '../../services/observe.js';
import { platform } from '../../services/platform.js';
import { callOwner } from '../../services/server.js';

async function registerPush() {
    await callOwner('notifications.registerPush', { pushToken: (await platform.push?.register()) ?? null });
}

export const notificationsFeature = {
    // A failed registration is tried again when the connection next returns.
    whileSignedIn: ({ store }) => observe(store, selectLive, (live) => live && registerPush().catch(() => {})),
};
