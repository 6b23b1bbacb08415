import { Platform } from 'react-native';

import { problemWords } from '../../../utils/problemWords.js';

const allow = (android, ios) => `In settings, allow ${Platform.select({ android, default: ios })}.`;

const FAILURES = {
    bluetoothDenied: {
        title: 'Bluetooth is not allowed',
        text: `Maigadi uses it only to find your lock and set it up. ${allow('Nearby devices and Location', 'Bluetooth')}`,
        inSettings: true,
    },
    bluetoothOff: { title: 'Bluetooth is off', text: 'Turn on Bluetooth on this phone, then retry.' },
    noBluetooth: { title: 'No Bluetooth LE on this phone', text: 'Sign in on another phone to set the lock up.' },
    locationOff: {
        icon: 'map-marker-off-outline',
        title: 'Location is off',
        text: 'Android finds Bluetooth devices only while Location is on.',
    },
    localNetworkDenied: {
        title: 'Local network access is not allowed',
        text: `Maigadi talks straight to your device to set it up. ${allow('Location', 'Local Network')}`,
        inSettings: true,
    },
    nothingFound: {
        icon: 'radar',
        title: 'Nothing found',
        text: 'Stand beside the device and check that it has power. Hold its set-up button until the light blinks.',
    },
    wrongCode: {
        title: 'Wrong pairing code',
        text: 'That code is not this device’s. Check the label, and that the device is yours.',
        field: 'pairingCode',
    },
    wrongPairingCode: { title: 'Wrong pairing code', field: 'pairingCode' },
    wrongPassword: {
        title: 'Wrong Wi-Fi password',
        text: 'The network refused it. Capitals and spaces count.',
        field: 'password',
    },
    noSuchNetwork: {
        title: 'No 2.4 GHz network has that name',
        text: 'The device cannot see 5 GHz networks. Check the name, where capitals and spaces count, and that the router is on and near.',
        field: 'ssid',
    },
    joinFailed: { title: 'The device did not join the network', text: 'Bring the router closer, or restart it.' },
    noInternet: {
        title: 'That network has no internet',
        text: 'The device joined it but could not reach Maigadi. Check that the router has data, or use another network.',
    },
    alreadyOwned: { title: 'Already owned' },
    wasReset: {
        title: 'This device was reset',
        text: 'It is on the network, but as a new device. Remove it here, then add it again.',
    },
};

/** `{ title, text }`, with the `field` that would put it right, or `inSettings` where the phone's settings would. */
export const describeFailure = (error) => ({
    title: 'That did not finish',
    text: problemWords(error),
    ...FAILURES[error.reason],
});
