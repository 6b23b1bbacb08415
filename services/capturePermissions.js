import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

const PERMISSIONS = {
    photo: { read: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
    audio: { read: getRecordingPermissionsAsync, ask: requestRecordingPermissionsAsync },
};

/** `type` is "photo" or "audio". Gives `{ granted, canAskAgain }`. */
export const captureAccess = (type) => PERMISSIONS[type].read();

/** Asking again would send Android's activity to the background for a moment, which ends a talk. */
export const allowCapture = async (type) =>
    (await captureAccess(type)).granted || (await PERMISSIONS[type].ask()).granted;
