import { offerBoxes, showDevices } from './devices.js';
import { api, byId } from './dom.js';
import { showInbox } from './inbox.js';
import { offerPhoneControls } from './phoneControls.js';

const POLL_MS = 700;

async function refresh() {
    const answers = await Promise.all([api('sms'), api('push'), api('devices')]).catch(() => null);
    byId('stopped').hidden = Boolean(answers);
    if (!answers) return;
    const [sms, push, devices] = answers;
    showInbox('sms', sms);
    showInbox('push', push);
    showDevices(devices);
}

const { appUrl, kinds, demoNumber, safetyPin } = await api('set-up');
byId('app').src = appUrl;
byId('demo-number').append(demoNumber);
byId('safety-pin').append(safetyPin);
offerPhoneControls();
offerBoxes(kinds, refresh);

refresh();
setInterval(refresh, POLL_MS);
