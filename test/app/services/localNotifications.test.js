import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from '../../../services/phone/localNotifications.js';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'ng.maigadi.app' }, extra: {} } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    requestPermissionsAsync: jest.fn(),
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

test('a silent alarm stops the one that it replaces, and has no sound or vibration', async () => {
    await localNotifications.show({ tag: 'hiding', title: 'Break-in alarm', urgent: true, silent: true });
    expect(library.dismissNotificationAsync).toHaveBeenLastCalledWith('hiding');
    expect(library.scheduleNotificationAsync).toHaveBeenLastCalledWith({
        identifier: 'hiding',
        content: { title: 'Break-in alarm', sound: false, interruptionLevel: 'passive' },
        trigger: { channelId: 'notices' },
    });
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

test('a push that an iPhone got from any provider still opens what it is about', () => {
    const trigger = { type: 'push', payload: { aps: { alert: 'Gas alarm' }, level: 'alarm', deviceId: 'cooker' } };
    const onTap = jest.fn();
    library.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content: { data: null }, trigger } },
    });
    localNotifications.onTap(onTap);
    expect(onTap.mock.calls).toEqual([[{ level: 'alarm', deviceId: 'cooker' }]]);
});

if (Platform.OS === 'android') {
    test('an alarm channel that may not bypass Do Not Disturb is found, and its own settings are opened', async () => {
        expect(await localNotifications.silencer()).toBeNull();
        library.setNotificationChannelAsync.mockResolvedValueOnce({ bypassDnd: false });
        expect(await localNotifications.silencer()).toBe('doNotDisturb');
        await localNotifications.allowThroughSilence();
        expect(sendIntent.mock.calls).toMatchObject([
            ['android.settings.CHANNEL_NOTIFICATION_SETTINGS', [{ value: 'ng.maigadi.app' }, { value: 'alarms' }]],
        ]);
    });
} else {
    test('an iPhone is silenced by its switch until critical alerts are granted, asked for and allowed', async () => {
        expect(await localNotifications.silencer()).toBe('silentSwitch');
        Constants.expoConfig.extra.hasCriticalAlerts = true;
        expect(await localNotifications.silencer()).toBe('criticalAlertsOff');
        await localNotifications.allowThroughSilence();
        expect(library.requestPermissionsAsync.mock.calls).toMatchObject([[{ ios: { allowCriticalAlerts: true } }]]);
        expect(openSettings).toHaveBeenCalled();

        library.getPermissionsAsync.mockResolvedValue({ status: 'granted', ios: { allowsCriticalAlerts: true } });
        library.scheduleNotificationAsync.mockClear();
        for (const urgent of [true, false]) await localNotifications.show({ tag: 'one', urgent });
        expect(await localNotifications.silencer()).toBeNull();
        expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
            [{ content: { interruptionLevel: 'critical', sound: 'defaultCritical' } }],
            [{ content: { sound: true } }],
        ]);
    });
}
