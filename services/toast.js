import { Toast } from 'react-native-toast-notifications';

let last = null;

/** `tone` is one of `constants/theme.js`. A toast cannot show above a sheet, so a sheet shows its own problems. */
export function showToast(message, tone = 'safe') {
    // A pile would hide the screen, so only a different warning stays. An emptied toast is not drawn.
    if (last?.tone === 'safe' || last?.message === message) Toast.update(last.id, '');
    last = { id: Toast.show(message, { type: tone }), message, tone };
}

/** Takes the latest toast away at once. */
export function clearToast() {
    if (!last) return;
    Toast.update(last.id, '');
    last = null;
}
