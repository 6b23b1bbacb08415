import { SOS_WIDGET_LINK } from '../services/navigation.js';

/** The widget's link names no screen. `services/phone/homeScreen.jsx` checks its key, and the SOS opens its own screen. */
export function redirectSystemPath({ path, initial }) {
    if (!path.startsWith(SOS_WIDGET_LINK)) return path;
    return initial ? '/' : null;
}
