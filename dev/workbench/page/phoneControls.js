import { api, byId, element } from './dom.js';

const SETTINGS = {
    place: {
        label: 'Place',
        choices: {
            driving: 'Driving near home',
            walking: 'Walking near home',
            still: 'Lying still',
            noFix: 'No fix',
            off: 'Location off',
            browser: 'Where this browser is',
        },
    },
    permission: {
        label: 'Location permission',
        choices: {
            always: 'Allowed always',
            whileUsing: 'Allowed while using',
            approximate: 'Only approximate',
            none: 'Not allowed',
        },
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

export function offerPhoneControls({ tell }) {
    const [form, app] = [byId('phone'), byId('app')];

    function apply() {
        const { radios, ...phoneWorld } = Object.fromEntries(new FormData(form));
        tell({ phoneWorld });
        api('radios/condition', { condition: radios });
    }

    const widget = element('button', { type: 'button' }, 'Tap the SOS widget');
    widget.addEventListener('click', () => tell({ widgetTapped: true }));
    form.append(...Object.entries(SETTINGS).map(drawSetting), widget);
    form.addEventListener('change', apply);
    app.addEventListener('load', apply);
}
