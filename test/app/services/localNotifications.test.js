import * as library from 'expo-notifications';

import { localNotifications } from '../../../services/phone/localNotifications.js';

jest.mock('expo-notifications', () => ({
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
}));

const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

test('an alarm rings on a channel of its own, at the highest priority, with its sound and vibration', async () => {
    await localNotifications.show({ tag: 'one', urgent: true });
    await localNotifications.show({ tag: 'two', urgent: false });
    expect(library.setNotificationChannelAsync.mock.calls[0]).toMatchObject([
        'alarms',
        { importance: library.AndroidImportance.MAX, sound: 'alarm.wav', enableVibrate: true },
    ]);
    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ identifier: 'one', trigger: { channelId: 'alarms' }, content: { sound: 'alarm.wav' } }],
        [{ identifier: 'two', trigger: { channelId: 'notices' } }],
    ]);
});

test.each([
    ['the alarm channel is set to silent', { importance: library.AndroidImportance.LOW, sound: 'custom' }, {}],
    ['the alarm channel’s sound is None', { importance: library.AndroidImportance.MAX, sound: null }, {}],
    ['Android’s switch for the app is off', null, { status: 'denied' }],
    ['an iPhone allows no sound', null, { ios: { allowsSound: false } }],
])('notifications count as off when %s', async (_cause, channel, permission) => {
    expect(await localNotifications.isAllowed()).toBe(true);
    library.setNotificationChannelAsync.mockResolvedValueOnce(channel);
    library.getPermissionsAsync.mockResolvedValueOnce({ granted: true, status: 'granted', ...permission });
    expect(await localNotifications.isAllowed()).toBe(false);
});

test('an alarm that is withdrawn before the phone has shown it does not ring', async () => {
    const rings = async () => (await handleNotification({ request: { identifier: 'gas-1' } })).shouldPlaySound;
    await localNotifications.show({ tag: 'gas-1', urgent: true });
    expect(await rings()).toBe(true);
    await localNotifications.withdraw('gas-1');
    expect(await rings()).toBe(false);
});

test('the tap that opened the app is handed over and forgotten, and later taps follow', () => {
    const tapOn = (data) => ({ notification: { request: { content: { data } } } });
    const onTap = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(tapOn({ level: 'alarm' }));
    localNotifications.onTap(onTap);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
    library.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn({ level: 'upkeep' }));
    expect(onTap.mock.calls).toEqual([[{ level: 'alarm' }], [{ level: 'upkeep' }]]);
});
