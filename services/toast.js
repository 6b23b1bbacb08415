import { Toast } from 'react-native-toast-notifications';

/** `tone` is one of `constants/tones.js`. A toast cannot show above a sheet, so a sheet shows its own problems. */
export const showToast = (message, tone = 'safe') => Toast.show(message, { type: tone });
