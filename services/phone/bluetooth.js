import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { mayLookNearby } from './nearbyPermission.js';
import { Problem } from '../../utils/problemWords.js';
import { logError, logIfBug } from '../log.js';

const STATE_FAILURES = {
    [State.PoweredOff]: 'bluetoothOff',
    [State.Unauthorized]: 'bluetoothDenied',
    [State.Unsupported]: 'noBluetooth',
};
const SCAN_FAILURES = {
    [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
    [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
    [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

let manager;

export const bluetooth = {
    /** Asks for permission, and rejects with the reason if Bluetooth cannot be used. */
    async prepare() {
        if (!(await mayLookNearby('ble'))) throw new Problem('bluetoothDenied');
        // Made here, because making it is what shows iOS's permission prompt.
        manager ??= new BleManager();
        let subscription;
        const state = await new Promise((resolve) => {
            subscription = manager.onStateChange(
                (next) => (next === State.PoweredOn || STATE_FAILURES[next]) && resolve(next),
                true,
            );
        });
        subscription.remove();
        if (state !== State.PoweredOn) throw new Problem(STATE_FAILURES[state]);
    },

    /** After `prepare`, calls `onFound({ name, rssi })` for each advertisement. Gives the function that stops it. */
    scan(onFound, onFailure) {
        const fail = (error) => {
            const reason = SCAN_FAILURES[error.errorCode];
            if (!reason) logError(error, 'scanning with Bluetooth');
            onFailure(new Problem(reason ?? 'nothingFound'));
        };
        const hear = (error, device) => {
            if (error) fail(error);
            // iOS gives 127 when it has no reading, which would rank as the nearest lock.
            else if (device.rssi < 0) onFound({ name: device.localName ?? device.name ?? '', rssi: device.rssi });
        };
        manager.startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, hear).catch(fail);
        // The phone refuses to stop only when Bluetooth has gone off, which has stopped the scan already.
        return () => manager.stopDeviceScan().catch((error) => logIfBug(error, 'stopping a Bluetooth scan'));
    },
};
