const refuse = (why) => Promise.reject(new Error(why));

function listenIn(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

/** BackgroundActionsModule.java and RNBackgroundActionsTask.java. Whatever would crash the app fails the test. */
function backgroundActions(phone) {
    let starting = false;

    function checkType(type) {
        const has = (name) => phone.permissions.has(name);
        const allowed = {
            location: has('ACCESS_COARSE_LOCATION') && (phone.onScreen || has('ACCESS_BACKGROUND_LOCATION')),
            microphone: has('RECORD_AUDIO') && phone.onScreen,
            specialUse: true,
        };
        if (!allowed[type]) crash(`a service of type ${type} is not allowed now`);
    }

    const crash = (why) =>
        phone.soon(() => {
            throw new Error(`The app crashed: ${why}.`);
        });

    const module = {
        hasStarted: false,
        async start(options) {
            await module.stop();
            if (!phone.onScreen && !phone.batteryUnrestricted && !phone.service)
                throw new Error('Not from the background.');
            if (options.foregroundServiceType.length === 0) crash('a service has no type');
            options.foregroundServiceType.forEach(checkType);
            [module.hasStarted, starting] = [true, true];
            phone.soon(() => {
                starting = false;
                phone.runService(options);
            });
        },
        async stop() {
            if (starting) crash('its service was stopped before it reached the foreground');
            // The module stops only a service that it started in this process.
            if (module.hasStarted) phone.service = null;
            module.hasStarted = false;
        },
        updateNotification: async ({ taskDesc }) => void (phone.service = { ...phone.service, taskDesc }),
    };
    return module;
}

/** LocationModule.kt. */
function expoLocation(phone) {
    const permission = (name) => ({ granted: phone.permissions.has(name), canAskAgain: true });
    return {
        Accuracy: { High: 4 },
        getForegroundPermissionsAsync: async () => ({
            ...permission('ACCESS_COARSE_LOCATION'),
            android: { accuracy: phone.permissions.has('ACCESS_FINE_LOCATION') ? 'fine' : 'coarse' },
        }),
        getBackgroundPermissionsAsync: async () => permission('ACCESS_BACKGROUND_LOCATION'),
        hasServicesEnabledAsync: async () => true,
        getLastKnownPositionAsync: async () => null,
        getCurrentPositionAsync: async () => (phone.hasFix && phone.mayLocate() ? phone.position() : refuse('No fix.')),
        hasStartedLocationUpdatesAsync: async () => phone.locationTask,
        async startLocationUpdatesAsync(_task, { foregroundService, distanceInterval }) {
            if (!foregroundService && !phone.permissions.has('ACCESS_BACKGROUND_LOCATION'))
                throw new Error('Not allowed.');
            if (foregroundService) phone.otherNotifications.push(foregroundService.notificationBody);
            // This phone lies still, so any distance filter silences it.
            phone.locationTask = distanceInterval === 0;
        },
        stopLocationUpdatesAsync: async () => void (phone.locationTask = false),
    };
}

/** AudioModule.kt and AudioRecorder.kt. A clip's size counts only the sound that Android let it hear. */
function expoAudio(phone, app) {
    let mode = {};

    class AudioRecorder {
        isRecording = false;
        isPrepared = false;

        constructor() {
            if (!phone.activity) throw new Error('There is no activity.');
            app.recorders.push(this);
        }

        async prepareToRecordAsync({ android, bitRate }) {
            if (this.isPrepared || !phone.permissions.has('RECORD_AUDIO')) throw new Error('It cannot be prepared.');
            const uri = `file:///clip-${phone.sizes.size}`;
            Object.assign(this, {
                isPrepared: true,
                uri,
                bitRate,
                currentTime: 0,
                bytes: 0,
                format: android.outputFormat,
            });
            phone.sizes.set(uri, 0);
        }

        record() {
            if (phone.microphoneBusy) throw new Error('start failed.');
            if (mode.allowsBackgroundRecording) phone.otherNotifications.push('Recording audio');
            this.isRecording = this.isPrepared;
        }

        async stop() {
            if (this.isPrepared) phone.sizes.set(this.uri, this.bytes);
            Object.assign(this, { isPrepared: false, isRecording: false });
        }

        followScreen(onScreen) {
            if (!mode.allowsBackgroundRecording) this.isRecording = onScreen && this.isPrepared;
        }

        hear(spanMs) {
            if (!this.isRecording) return;
            this.currentTime += spanMs / 1000;
            const mayHear = phone.onScreen || phone.service?.foregroundServiceType.includes('microphone');
            if (mayHear) this.bytes += (this.bitRate / 8) * (spanMs / 1000);
            // An MP4 file can be played only once it has been closed.
            if (this.format === 'aac_adts') phone.sizes.set(this.uri, this.bytes);
        }
    }

    return {
        AudioModule: { AudioRecorder },
        RecordingPresets: { HIGH_QUALITY: { android: { outputFormat: 'mpeg4' } } },
        setAudioModeAsync: async (next) => void (mode = next),
    };
}

function reactNative(phone, app) {
    return {
        Platform: { OS: 'android', Version: 36, select: (choices) => choices.android ?? choices.default },
        AppRegistry: { registerHeadlessTask: (name, provider) => app.providers.set(name, provider) },
        AppState: {
            get currentState() {
                return phone.onScreen ? 'active' : 'background';
            },
            addEventListener: (_event, listener) => listenIn(app.listeners.change, listener),
        },
        NativeEventEmitter: class {
            addListener() {}
        },
        NativeModules: { RNBackgroundActions: backgroundActions(phone) },
        PermissionsAndroid: { check: async (name) => phone.permissions.has(name.split('.').pop()) },
        Vibration: { vibrate: (spanMs) => phone.buzzes.push({ at: phone.now, spanMs }) },
    };
}

/**
 * A loader for each library that has native code, for one process `app` of `phone`. The JavaScript of
 * react-native-background-actions is left as it is.
 */
export const nativeLibraries = (phone, app) => ({
    'react-native': () => reactNative(phone, app),
    'expo-location': () => expoLocation(phone),
    'expo-audio': () => expoAudio(phone, app),
    'expo-task-manager': () => ({ defineTask: (_name, task) => (app.onLocations = task) }),
    'expo-linking': () => ({
        getLinkingURL: () => app.latestUrl,
        addEventListener: (_event, listener) => listenIn(app.listeners.url, listener),
    }),
    // ExpoQuickActionsModule.kt reads the opening shortcut once, as it loads, and needs an activity to set any.
    'expo-quick-actions': () => ({
        initial: phone.activity?.shortcut,
        addListener: (listener) => listenIn(app.listeners.shortcut, listener),
        setItems: async (items) => void (phone.shortcuts = phone.activity ? items : await refuse('No activity.')),
    }),
    'react-native-android-widget': () => ({
        FlexWidget: 'FlexWidget',
        TextWidget: 'TextWidget',
        registerWidgetTaskHandler: (handler) => (app.onWidgetEvent = handler),
        requestWidgetUpdate: async ({ renderWidget }) =>
            void (phone.widget = renderWidget({ width: 70, height: 90 }).props),
    }),
    '@react-native-async-storage/async-storage': () => ({
        getItem: async (key) => phone.storage.get(key) ?? null,
        setItem: async (key, value) => void phone.storage.set(key, value),
        removeItem: async (key) => void phone.storage.delete(key),
    }),
});
