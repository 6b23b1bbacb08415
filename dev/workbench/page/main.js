import { offerBoxes, showDevices } from './devices.js';
import { api, byId } from './dom.js';
import { showInbox } from './inbox.js';
import { offerPhoneControls } from './phoneControls.js';
import { offerPhones } from './phones.js';
import { offerStories } from './stories.js';

const POLL_MS = 700;

const setUp = await api('set-up');
const phones = offerPhones(setUp);
const showStories = offerStories(phones.first);

async function refresh() {
    const answers = await Promise.all(['sms', 'push', 'devices', 'demo'].map((path) => api(path))).catch(() => null);
    byId('stopped').hidden = Boolean(answers);
    if (!answers) return;
    const [sms, push, devices, demo] = answers;
    phones.giveTo(demo.people);
    showStories(demo);
    showInbox('sms', sms, { phones, names: setUp.names });
    showInbox('push', push, { phones, names: setUp.names });
    showDevices(devices);
}

byId('demo-number').append(setUp.demoNumber);
byId('safety-pin').append(setUp.safetyPin);
offerPhoneControls(phones.first);
offerBoxes(setUp.kinds, refresh);

refresh();
setInterval(refresh, POLL_MS);
