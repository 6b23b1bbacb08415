import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import {
    addNotificationResponseReceivedListener,
    AndroidAudioUsage,
    AndroidImportance,
    AndroidNotificationVisibility,
    clearLastNotificationResponse,
    dismissAllNotificationsAsync,
    dismissNotificationAsync,
    getLastNotificationResponse,
    getPermissionsAsync,
    requestPermissionsAsync,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const ALARM_SOUND = 'alarm.wav';
const ALARM_VIBRATION_MS = [0, ...Array(3).fill([500, 500, 500, 500, 500, 1500]).flat()];

const ALARMS = {
    channelId: 'alarms',
    channel: {
        name: 'Alarms and SOS',
        importance: AndroidImportance.MAX,
        sound: ALARM_SOUND,
        // This uses the alarm clock's volume, which silent mode leaves alone.
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: ALARM_VIBRATION_MS,
        // Android ignores this request until the owner turns it on in the channel's settings.
        bypassDnd: true,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    },
    content: { sound: ALARM_SOUND, vibrate: ALARM_VIBRATION_MS, priority: 'max', interruptionLevel: 'timeSensitive' },
};

// expo-notifications cannot mark a sound of our own as critical, and only a critical one plays on silent.
const CRITICAL_CONTENT = { sound: 'defaultCritical', interruptionLevel: 'critical' };

const NOTICES = {
    channelId: 'notices',
    channel: { name: 'Security and device alerts', importance: AndroidImportance.HIGH, enableVibrate: true },
    content: { sound: true },
};

// expo-notifications silences one that has no sound and no `vibrate`, whatever its channel. It takes `vibrate: false` to
// mean the usual vibration. On an iPhone, a passive one does not light the screen either.
const SILENT = { ...NOTICES, content: { sound: false, interruptionLevel: 'passive' } };

/** Android keeps what the user has changed in a channel, and gives it back as it stands. iOS gives null. */
const openChannel = ({ channelId, channel }) => setNotificationChannelAsync(channelId, channel);

const hasCriticalEntitlement = () => Boolean(Constants.expoConfig.extra?.hasCriticalAlerts);

const mayBeCritical = async () =>
    Platform.OS === 'ios' && Boolean((await getPermissionsAsync()).ios?.allowsCriticalAlerts);

/** On iOS, a push has `data` only if it came in the `body` key, as Expo's own service sends it. Others put it on top. */
function dataOf({ content, trigger }) {
    const { aps: _, ...besideTheAlert } = trigger?.payload ?? {};
    return content.data ?? besideTheAlert;
}

// Scheduling resolves before the handler is asked, so a withdrawal can come while there is nothing yet to dismiss.
const withdrawn = new Set();

// With the app in front, a push comes through PushService and then `show`, so the original would be a second copy.
setNotificationHandler({
    async handleNotification({ request }) {
        const shows = request.trigger?.type !== 'push' && !withdrawn.has(request.identifier);
        return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false };
    },
});

/** Shows and withdraws the notifications that the app raises itself, and reports taps on any notification. */
export const localNotifications = {
    async isAllowed() {
        const [permission, alarms] = await Promise.all([getPermissionsAsync(), ...[ALARMS, NOTICES].map(openChannel)]);
        const silenced = alarms
            ? alarms.importance < AndroidImportance.DEFAULT || !alarms.sound
            : permission.ios?.allowsSound === false;
        // From Android 13, only `status` also counts the app's own notifications switch.
        return permission.status === 'granted' && !silenced;
    },

    askToAllow: () =>
        requestPermissionsAsync({
            ios: {
                allowAlert: true,
                allowBadge: true,
                allowSound: true,
                allowCriticalAlerts: hasCriticalEntitlement(),
            },
        }),

    /**
     * What can still keep an alarm silent although notifications are allowed: "doNotDisturb" on Android, and on an iPhone
     * "criticalAlertsOff", or "silentSwitch" where the app has no critical alerts to offer. Null if nothing can.
     */
    async silencer() {
        if (Platform.OS === 'android') return (await openChannel(ALARMS))?.bypassDnd === false ? 'doNotDisturb' : null;
        if (await mayBeCritical()) return null;
        return hasCriticalEntitlement() ? 'criticalAlertsOff' : 'silentSwitch';
    },

    /** Takes the owner to where an alarm can be let through. iOS lists critical alerts only once it has asked about them. */
    async allowThroughSilence() {
        if (Platform.OS === 'android') {
            return sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
                { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig.android.package },
                { key: 'android.provider.extra.CHANNEL_ID', value: ALARMS.channelId },
            ]);
        }
        await localNotifications.askToAllow();
        if (!(await mayBeCritical())) await openSettings();
    },

    async show({ tag, title, body, data, urgent, silent }) {
        const kind = (silent && SILENT) || (urgent ? ALARMS : NOTICES);
        withdrawn.delete(tag);
        // The notification that this replaces may still be sounding.
        if (silent) await dismissNotificationAsync(tag);
        await openChannel(kind);
        const content = {
            ...kind.content,
            ...(kind === ALARMS && (await mayBeCritical()) && CRITICAL_CONTENT),
            title,
            body,
            data,
        };
        await scheduleNotificationAsync({ identifier: tag, content, trigger: { channelId: kind.channelId } });
    },

    withdraw(tag) {
        withdrawn.add(tag);
        return dismissNotificationAsync(tag);
    },

    clear: () => dismissAllNotificationsAsync(),

    /** Calls `onTap(data)` for each tap, starting with the one that opened the app. */
    onTap(onTap) {
        function handle(response) {
            clearLastNotificationResponse();
            onTap(dataOf(response.notification.request));
        }
        const subscription = addNotificationResponseReceivedListener(handle);
        const opening = getLastNotificationResponse();
        if (opening) handle(opening);
        return () => subscription.remove();
    },
};
