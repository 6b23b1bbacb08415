const BLOCKED_KEY = 'tray:blocked';
const SILENCER_KEY = 'tray:silencer';
const SHOWN_KEY = 'tray:shown';

// Opening the app at /?tapped=<a push's data, as JSON> stands for a tap from a cold start.
let opening = JSON.parse(new URLSearchParams(window.location.search).get('tapped'));
if (opening) window.history.replaceState(null, '', '/');

const shownExcept = (tag) => JSON.parse(localStorage.getItem(SHOWN_KEY) ?? '[]').filter((shown) => shown.tag !== tag);
const keep = (messages) => localStorage.setItem(SHOWN_KEY, JSON.stringify(messages.slice(-20)));

/** Notifications are kept in local storage, where a test can read them or block them. */
export const localNotifications = {
    isAllowed: async () => !localStorage.getItem(BLOCKED_KEY),
    askToAllow: async () => localStorage.removeItem(BLOCKED_KEY),
    silencer: async () => localStorage.getItem(SILENCER_KEY),
    allowThroughSilence: async () => localStorage.removeItem(SILENCER_KEY),
    show: async (message) => keep([...shownExcept(message.tag), message]),
    withdraw: async (tag) => keep(shownExcept(tag)),
    clear: async () => localStorage.removeItem(SHOWN_KEY),

    onTap(onTap) {
        if (opening) onTap(opening);
        opening = null;
        return () => {};
    },
};
