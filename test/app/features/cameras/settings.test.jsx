import { screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import Camera from '../../../../app/(owner)/camera/[id].jsx';
import DeviceSettings from '../../../../app/(owner)/device-settings/[id].jsx';
import { devicesReceived } from '../../../../features/devices/slice.js';
import { serverAnswered } from '../../../../services/connection.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../features/cameras/components/live/LiveView.jsx', () => () => null);
jest.mock('../../../../features/cameras/components/playback/Playback.jsx', () => () => null);
jest.mock('../../../../services/liveData.js', () => ({ watchDocument: () => () => {}, watchList: () => () => {} }));

const GATE = {
    ...{ id: 'gate', ownerId: 'emeka', homeId: 'lekki', shownTo: 'everybody', kind: 'camera', name: 'Gate', place: '' },
    ...{ capabilities: ['battery'], batteryPct: 78, online: true, lastSeenAt: 1, addedAt: 1, requests: {} },
    channels: { push: true, sms: false, inApp: true },
    camera: { relays: true, motionSensitivity: 'med', powerSave: false },
};

const FOR_BATTERY = ['Battery 78%', 'Motion sensitivity', 'Power-save mode'];
const FOR_OWNER = ['Watch through Maigadi', 'Remove device'];
const ALL = [...FOR_BATTERY, 'Motion alerts', ...FOR_OWNER];

async function settingsOn(Route, role, traits) {
    const memberships = role === 'owner' ? {} : { lekki: { ownerId: 'emeka', role } };
    const uid = role === 'owner' ? 'emeka' : 'ngozi';
    useLocalSearchParams.mockReturnValue({ id: GATE.id, tab: 'settings' });
    renderScreen(<Route />, [
        signedIn(uid),
        serverAnswered(),
        profileReceived({ id: uid, displayName: '', memberships, notificationDefaults: GATE.channels }),
        devicesReceived({ list: [{ ...GATE, ...traits }], at: 1, homeId: role === 'owner' ? undefined : 'lekki' }),
    ]);
    await screen.findAllByText('Gate');
    return ALL.filter((words) => screen.queryByText(words));
}

const gear = () => screen.queryByRole('button', { name: 'Device settings' });

test.each([
    ['owner', ALL],
    ['family', [...FOR_BATTERY, 'Motion alerts']],
])(
    'for the %s, a battery camera has no gear, and its tab holds all that a link to its settings does',
    async (role, all) => {
        expect(await settingsOn(Camera, role)).toEqual(all);
        expect(gear()).toBeNull();
        expect(await settingsOn(DeviceSettings, role)).toEqual(all);
    },
);

test.each([
    ['a mains camera', 'family', { capabilities: [] }, ['Motion alerts']],
    ['a battery camera', 'staff', {}, []],
])('%s has a gear and no Settings tab for %s', async (_camera, role, traits, offered) => {
    expect(await settingsOn(Camera, role, traits)).toEqual([]);
    expect(gear()).toBeVisible();
    expect(await settingsOn(DeviceSettings, role, traits)).toEqual(offered);
});
