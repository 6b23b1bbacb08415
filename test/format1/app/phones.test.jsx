import { fireEvent, screen } from '@testing-library/react-native';

import { openPhone, pass, visit } from './savedPhone.jsx';
import { formerDetailsOf } from '../../../services/cameraKeychain.js';
import { sealWith } from '../../support/sosClient.js';
import keys from '../saved/keys.json';
import phones from '../saved/phones.json';

const { uid, devices, contacts, guestPins, safetyPin, duressPin } = keys.accounts.furnished;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** The words on the screen in front, in reading order and split by bars. */
const shown = () => screen.getAllByText(/\S/).map(textOf).join(' | ');

function expectShown(...phrases) {
    const words = shown();
    for (const phrase of phrases) expect(words).toMatch(phrase);
}

async function press(words) {
    fireEvent.press(screen.getAllByText(words).at(-1));
    await pass(600);
}

function agree(action, input) {
    if (action === 'sos.report') return { status: input.status, texts: {} };
    // No camera can be opened here, and the app takes an empty result for a fault of the server's.
    if (action.startsWith('cameras.')) return null;
    return action === 'sos.recordEvidence' ? { storagePath: `${input.id}.${input.format}` } : {};
}

const inputsOf = (phone, wanted) =>
    phone.calls.filter(({ action }) => action.endsWith(wanted)).map(({ input }) => input);

test('with no network, it opens on its unsent SOS, and shows every card, alarm, PIN, log, trip and clip', async () => {
    const phone = await openPhone('furnished');
    expectShown('Unsent', /1 on this phone only.*1 on this phone only/);
    expect(phone.foregroundService.hold.mock.calls).toEqual([[{ plain: false }]]);

    await visit('/');
    // A linked dash cam has no card of its own. It is a tab on its vehicle's screen.
    const cards = Object.values(devices).filter(({ name }) => name !== 'Dash cam');
    expectShown(...cards.map(({ name }) => name), '2 alarms', 'last updated');
    await visit('/contacts');
    expectShown(...Object.values(contacts).map(({ name }) => name));
    await visit('/media');
    expectShown('2 items');
    expect(screen.getByLabelText(/^Clip, 0:15, Compound camera/)).toBeTruthy();
    await visit('/alarm');
    expectShown(/Kitchen gas.*and still on.*Hall smoke.*and still on/);
    await visit('/activity');
    expectShown('Smoke alarm', 'TEST', 'Lock jammed', 'Time to check in', 'Low battery', 'Back to normal');
    await visit('/check-in');
    expectShown('Driving home from Ikeja');

    await visit(`/lock/${devices.backDoor.id}`);
    const STATUSES = {
        ...{ active: 'Active', frozen: 'Frozen', expired: 'Expired', upcoming: 'Starts', pendingSync: 'Pending' },
        ...{ syncFailed: 'Sync failed', refused: 'Sync failed', revokeUnconfirmed: 'Revoked, not confirmed' },
    };
    const rowOf = ([key, status]) => new RegExp(`${guestPins[key].name} \\| ([^|]*\\| ){0,2}${status}`);
    expectShown('Locked', ...Object.entries(STATUSES).map(rowOf));
    await press('Access log');
    expectShown('Chidi', 'Tunde', 'Fingerprint', 'Card', 'clock was wrong', /(Refused.*){5}/);

    await visit(`/vehicle/${devices.corolla.id}`);
    await press('Trips');
    await press('Fri');
    expectShown(/11:06.*4\skm.*14:13.*4\skm/);
    await press('Geofences');
    expectShown('Office', 'Dash cam');
    await visit(`/vehicle/${devices.hilux.id}`);
    expectShown('Engine is cut');

    expect([...phone.files.keys()]).toEqual(Object.keys(phones.furnished.files));
    // Both alarms had been dismissed.
    expect(phone.localNotifications.show).not.toHaveBeenCalledWith(expect.objectContaining({ urgent: true }));
});

test('back online, it is still signed in, and sends its two SOSes, their evidence and its Dismiss', async () => {
    const phone = await openPhone('furnished');
    const pins = JSON.parse(phones.furnished.keychain.safetyPin);
    await phone.goOnline(agree);
    await pass(3000);

    const [, claims] = phone.calls[0].authorization.split('.');
    expect(JSON.parse(Buffer.from(claims, 'base64url')).sub).toBe(uid);
    const reportThatIs = (wanted) => inputsOf(phone, 'sos.report').findLast(({ status }) => status === wanted);
    const [ended, active] = ['ended', 'active'].map(reportThatIs);
    expect(ended).toMatchObject({ seal: sealWith(pins, duressPin, ended.id), fixes: [{ lat: 6.4541 }] });
    const queued = Object.entries(phones.furnished.files).filter(([path]) => path.startsWith('evidenceQueue/'));
    const uploaded = [...phone.mediaStore.files].map(([name, bytes]) => [`evidenceQueue/${name}`, bytes.length]);
    expect(uploaded.sort()).toEqual(queued);
    expect(inputsOf(phone, 'markSeen')).toMatchObject([{ dismissed: true }]);

    // The keychain still checks the PIN, with no help from the server.
    await press('End SOS');
    fireEvent.changeText(screen.getByLabelText('Safety PIN'), safetyPin);
    await pass(1000);
    expect(reportThatIs('ended')).toMatchObject({ id: active.id, seal: sealWith(pins, safetyPin, active.id) });
    expect(inputsOf(phone, 'confirmPin')).toEqual([]);

    // It has stored no SOS options, so a new SOS starts with the defaults.
    await press('SOS');
    expectShown('Sending SOS in');
});

test('an IP camera keeps its card and clips, calls no recorder, and leads to a bridge with the login that was stored', async () => {
    const phone = await openPhone('furnished');
    const { id, name, logins } = devices.compoundCamera;
    await visit('/');
    expectShown(new RegExp(`${name}.*Needs a bridge`));
    await visit(`/media?deviceId=${id}`);
    expect(screen.getByLabelText(new RegExp(`^Clip, 0:15, ${name}`))).toBeTruthy();
    phone.answerOthers = jest.fn(phone.answerOthers);
    await visit(`/camera/${id}`);
    expectShown('This camera now needs a bridge');
    await press('Move it to a bridge');
    expectShown('You need a bridge first');

    const stored = JSON.parse(JSON.parse(phones.furnished.storage['persist:devices']).list).find(
        (one) => one.id === id,
    );
    expect(phone.answerOthers.mock.calls.filter(([url]) => url.startsWith(stored.recorder.liveUrl))).toEqual([]);
    const { username: user, password } = logins.camera;
    expect(await formerDetailsOf(stored)).toEqual({ address: stored.recorder.onvifUrl, user, password });
});

test('the phone of an account with no safety PIN opens on its devices', async () => {
    await openPhone('noPin');
    expectShown(/Shop door.*Locked/, /Shop gas.*Normal/, 'Okada');
});

test('a phone that had not given the PIN still asks for it', async () => {
    await openPhone('untrusted');
    expect(screen.getByLabelText('Safety PIN')).toBeTruthy();
});
