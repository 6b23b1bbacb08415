import { byId, element } from './dom.js';

const CHOICES = {
    place: {
        driving: 'Driving in Ikeja',
        walking: 'Walking in Ikeja',
        still: 'Lying still',
        noFix: 'No fix',
        off: 'Location off',
        browser: 'Where this browser is',
    },
    permission: { always: 'Allowed always', whileUsing: 'Allowed while using', none: 'Not allowed' },
    lock: { biometric: 'Fingerprint', passcode: 'Passcode', none: 'No screen lock' },
    batteryPct: { 64: '64%', '07': '7%' },
};
const LABELS = { place: 'Place', permission: 'Location permission', lock: 'Screen lock', batteryPct: 'Battery' };

const form = byId('phone');
for (const [name, options] of Object.entries(CHOICES)) {
    const choices = Object.entries(options).map(([value, label]) => element('option', { value }, label));
    form.append(element('label', {}, LABELS[name], element('select', { name }, ...choices)));
}

function tellApp() {
    const { contentWindow, src } = byId('app');
    if (src) contentWindow.postMessage({ phoneWorld: Object.fromEntries(new FormData(form)) }, new URL(src).origin);
}

form.addEventListener('change', tellApp);
byId('app').addEventListener('load', tellApp);
