import { PermissionsAndroid, Platform } from 'react-native';

const BLUETOOTH_PERMISSIONS_API = 31;

/** Whether Android lets us look for devices over `transport`. iOS asks by itself, at first use. */
export async function mayLookNearby(transport) {
    if (Platform.OS !== 'android') return true;
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
        PermissionsAndroid.PERMISSIONS;
    const needsBluetooth = transport === 'ble' && Platform.Version >= BLUETOOTH_PERMISSIONS_API;
    const answers = await PermissionsAndroid.requestMultiple([
        ...(needsBluetooth ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : []),
        ACCESS_COARSE_LOCATION,
        ACCESS_FINE_LOCATION,
    ]);
    return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}
