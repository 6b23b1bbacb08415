import { Toast } from 'react-native-toast-notifications';

let last = null;

/** `tone` is one of `constants/theme.js`. A toast cannot show above a sheet, so a sheet shows its own problems. */
export function showToast(message, tone = 'safe') {
    // A pile of toasts would hide the screen, so the last one is removed unless it is a different warning. Emptying a
    // toast's text is what removes it.
    if (last?.tone === 'safe' || last?.message === message) Toast.update(last.id, '');
    last = { id: Toast.show(message, { type: tone }), message, tone };
}

/** Takes the latest toast away at once. */
export function clearToast() {
    if (!last) return;
    Toast.update(last.id, '');
    last = null;
}
