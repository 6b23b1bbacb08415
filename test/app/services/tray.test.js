import * as library from 'expo-notifications';

import { tray } from '../../../services/phone/tray.js';

jest.mock('expo-notifications', () => ({
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: async () => ({ granted: true }),
    scheduleNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
}));

test('an alarm rings on a channel of its own, at the highest priority, with its sound and vibration', async () => {
    await tray.show({ tag: 'one', urgent: true });
    await tray.show({ tag: 'two', urgent: false });
    expect(library.setNotificationChannelAsync.mock.calls[0]).toMatchObject([
        'alarms',
        { importance: library.AndroidImportance.MAX, sound: 'alarm.wav', enableVibrate: true },
    ]);
    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ identifier: 'one', trigger: { channelId: 'alarms' }, content: { sound: 'alarm.wav' } }],
        [{ identifier: 'two', trigger: { channelId: 'notices' } }],
    ]);
});

test('an alarm channel that the user has silenced counts as notifications off', async () => {
    expect(await tray.isAllowed()).toBe(true);
    library.setNotificationChannelAsync.mockResolvedValueOnce({ importance: library.AndroidImportance.LOW });
    expect(await tray.isAllowed()).toBe(false);
});

test('the tap that opened the app is handed over and forgotten, and later taps follow', () => {
    const tapOn = (data) => ({ notification: { request: { content: { data } } } });
    const onTap = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(tapOn({ level: 'alarm' }));
    tray.onTap(onTap);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
    library.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn({ level: 'upkeep' }));
    expect(onTap.mock.calls).toEqual([[{ level: 'alarm' }], [{ level: 'upkeep' }]]);
});
