import { Platform } from 'react-native';

import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { problemWords } from '../../../utils/problemWords.js';

const allow = (android, ios) => `In your phone’s settings, allow ${Platform.select({ android, default: ios })}.`;

export const kindInWords = (kind) => DEVICE_KINDS[kind].label.toLowerCase();

const ALREADY_OWNED = {
    title: 'Already owned',
    text: 'This device is already in somebody’s home on Maigadi.',
    isOwned: true,
};

const FAILURES = {
    cameraDenied: {
        title: 'The camera is not allowed',
        text: `Maigadi uses it here only to read the label. ${allow('Camera', 'Camera')}`,
        inSettings: true,
    },
    noCamera: { title: 'The camera did not start', text: 'Close any other app that is using it, or type the code.' },
    bluetoothDenied: {
        title: 'Bluetooth is not allowed',
        text: `Maigadi uses it only to find your lock and set it up. ${allow('Nearby devices and Location', 'Bluetooth')}`,
        inSettings: true,
    },
    bluetoothOff: { title: 'Bluetooth is off', text: 'Turn on Bluetooth on this phone, then retry.' },
    noBluetooth: {
        title: 'This phone cannot set up a lock',
        text: 'It lacks the kind of Bluetooth that locks use. Sign in on another phone to set the lock up.',
    },
    locationOff: {
        icon: 'map-marker-off-outline',
        title: 'Location is off',
        text: 'Android finds Bluetooth devices only while Location is on. Turn it on, then retry.',
    },
    localNetworkDenied: {
        title: 'Local network access is not allowed',
        text: `Maigadi talks straight to your device to set it up. ${allow('Location', 'Local Network')}`,
        inSettings: true,
    },
    nothingFound: {
        icon: 'radar',
        title: 'Nothing found',
        text: 'Stand beside the device and check that it has power. Hold its set-up button until the light blinks. Check too that you chose the right type of device.',
    },
    wrongCode: {
        title: 'Wrong pairing code',
        text: 'The device that answered has a different code. Check the code on your label, and that you are beside the right device.',
        fields: ['pairingCode'],
    },
    wrongPairingCode: { title: 'Wrong pairing code', fields: ['pairingCode'] },
    wrongPassword: {
        title: 'Wrong Wi-Fi password',
        text: 'The router refused that password. Type it exactly, with its capitals and spaces.',
        fields: ['password'],
    },
    noSuchNetwork: {
        title: 'No 2.4 GHz network has that name',
        text: 'Choose a network from the device’s own list, or type the name exactly. Check that the router is on and near. The device cannot use 5 GHz Wi-Fi.',
        fields: ['ssid', 'password'],
    },
    scanFailed: { title: 'The device did not list its networks', text: 'Try again, or type the network’s name.' },
    joinFailed: { title: 'The device did not join the network', text: 'Bring the router closer, or restart it.' },
    noInternet: {
        title: 'That network has no internet',
        text: 'The device joined it but could not reach Maigadi. Check that the router has data, or use another network. A second-hand device may only need one more try.',
        fields: ['ssid', 'password'],
    },
    alreadyOwned: ALREADY_OWNED,
    ownedNotInSetUp: ALREADY_OWNED,
    oursNotInSetUp: {
        title: 'This device is already on your account',
        text: 'If you have reset it, stand beside it, check that its light is blinking, and retry.',
    },
    wasReset: {
        title: 'This device was reset',
        text: 'It is on the network, but it will not report until you add it again. It keeps its name and its history.',
        offer: { title: 'Add it again' },
    },
    interrupted: {
        title: 'Set-up was stopped',
        text: 'Another screen opened, so Maigadi let go of the device to keep your phone online. Retry when you are ready.',
    },
};

const wrongKind = ({ message, details: { kind } }) => ({
    title: `This is a ${kindInWords(kind)}`,
    text: `${message} Check that its name still fits.`,
    fields: ['name'],
    offer: { title: `Add it as a ${kindInWords(kind)}`, kind },
});

/**
 * Gives `{ title, text }`, with the `fields` that would put it right, or `inSettings` where the phone's settings would.
 * It sets `isOwned` when the device is on another account. An `offer` takes the place of Retry when the device is ready,
 * and only needs the user's agreement to be claimed.
 */
export const describeFailure = (error) => ({
    title: 'That did not finish',
    text: problemWords(error),
    ...FAILURES[error.reason],
    ...(error.reason === 'wrongKind' && error.details.kind in DEVICE_KINDS && wrongKind(error)),
});
