import { selectLive, selectOffline } from '../../services/connection.js';
import { openNetworkSettings } from '../../services/systemApps.js';

const OFFLINE = {
    type: 'phoneOffline',
    key: 'phoneOffline',
    icon: 'cloud-off-outline',
    title: 'This phone is offline',
    detail: 'Alarms can reach it only by text, and what Maigadi shows may be out of date.',
    remedy: 'Turn on data or Wi-Fi',
    mend: openNetworkSettings,
};

function connectionConcerns(state) {
    if (selectOffline(state)) return [OFFLINE];
    return selectLive(state) ? [] : null;
}

/** Takes what `useLocationAccess` gives. */
export function locationConcerns({ ready, shortfall, mend }) {
    if (!shortfall) return ready ? [] : null;
    const { title, text, remedy } = shortfall;
    const detail = `An SOS needs it. ${text}`;
    return [{ type: 'noLocation', key: 'location', icon: 'map-marker-off-outline', title, detail, remedy, mend }];
}

export const protectionFeature = { concerns: connectionConcerns };
