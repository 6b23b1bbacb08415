import { api, byId, element } from './dom.js';

const SETTINGS = {
    place: {
        label: 'Place',
        choices: {
            driving: 'Driving in Ikeja',
            walking: 'Walking in Ikeja',
            still: 'Lying still',
            noFix: 'No fix',
            off: 'Location off',
            browser: 'Where this browser is',
        },
    },
    permission: {
        label: 'Location permission',
        choices: { always: 'Allowed always', whileUsing: 'Allowed while using', none: 'Not allowed' },
    },
    lock: { label: 'Screen lock', choices: { biometric: 'Fingerprint', passcode: 'Passcode', none: 'No screen lock' } },
    addressBook: { label: 'Address book', choices: { allowed: 'Allowed', denied: 'Not allowed' } },
    // A key of 7 would be listed first, and so become the default.
    batteryPct: { label: 'Battery', choices: { 64: '64%', '07': '7%' } },
    radios: {
        label: 'Radios',
        choices: {
            working: 'Working',
            bluetoothOff: 'Bluetooth off',
            bluetoothDenied: 'Bluetooth denied',
            localNetworkDenied: 'Local network denied',
            outOfRange: 'Out of range',
        },
    },
};

function drawSetting([name, { label, choices }]) {
    const options = Object.entries(choices).map(([value, words]) => element('option', { value }, words));
    return element('label', {}, label, element('select', { name }, ...options));
}

export function offerPhoneControls() {
    const [form, app] = [byId('phone'), byId('app')];

    function apply() {
        const { radios, ...phoneWorld } = Object.fromEntries(new FormData(form));
        app.contentWindow.postMessage({ phoneWorld }, new URL(app.src).origin);
        api('radios/condition', { condition: radios });
    }

    form.append(...Object.entries(SETTINGS).map(drawSetting));
    form.addEventListener('change', apply);
    app.addEventListener('load', apply);
}
