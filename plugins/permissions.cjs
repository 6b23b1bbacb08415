/** What the phone shows when Maigadi asks for each permission. */
const PURPOSES = {
    location: 'Maigadi shares where you are with your trusted contacts during an SOS.',
    backgroundLocation:
        'During an SOS, Maigadi keeps sharing where you are while the phone is locked or in a pocket. It stops when the SOS ends.',
    camera: 'Maigadi scans the label of a device that you add, and takes photos during an SOS if you turn that on.',
    microphone: 'Maigadi lets you talk through your cameras, and records sound during an SOS if you turn that on.',
    contacts: 'Maigadi lets you pick trusted contacts from your address book. Only the number you pick is uploaded.',
    faceId: 'Maigadi uses Face ID to check that it is you who ends an SOS.',
    bluetooth: 'Maigadi uses Bluetooth to find nearby devices and connect them to your Wi-Fi.',
    localNetwork: 'Maigadi sets up your devices and plays your cameras over your home network.',
};

/** Libraries and Expo's template ask for these by default, and Maigadi uses none. */
const UNUSED_ON_ANDROID = [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_CONTACTS',
    'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

module.exports = { PURPOSES, UNUSED_ON_ANDROID };
