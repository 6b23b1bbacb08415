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

const ALARM_SOUND = 'alarm.wav';
const ALARM_VIBRATION_MS = [0, ...Array(3).fill([500, 500, 500, 500, 500, 1500]).flat()];

const ALARMS = {
    channelId: 'alarms',
    channel: {
        name: 'Gas and smoke alarms',
        importance: AndroidImportance.MAX,
        sound: ALARM_SOUND,
        // The alarm clock's volume, which silent mode leaves alone.
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: ALARM_VIBRATION_MS,
        bypassDnd: true,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    },
    content: { sound: ALARM_SOUND, vibrate: ALARM_VIBRATION_MS, priority: 'max', interruptionLevel: 'timeSensitive' },
};

const NOTICES = {
    channelId: 'notices',
    channel: { name: 'Security and device notices', importance: AndroidImportance.HIGH, enableVibrate: true },
    content: { sound: true },
};

/** Android keeps what the user has changed in a channel, and gives it back as it stands. iOS gives null. */
const openChannel = ({ channelId, channel }) => setNotificationChannelAsync(channelId, channel);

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

    askToAllow: () => requestPermissionsAsync(),

    async show({ tag, title, body, data, urgent }) {
        const kind = urgent ? ALARMS : NOTICES;
        withdrawn.delete(tag);
        await openChannel(kind);
        const content = { ...kind.content, title, body, data };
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
            onTap(response.notification.request.content.data ?? {});
        }
        const subscription = addNotificationResponseReceivedListener(handle);
        const opening = getLastNotificationResponse();
        if (opening) handle(opening);
        return () => subscription.remove();
    },
};
