const PAGE = '#09091A';

export default {
    name: 'Maigadi',
    slug: 'maigadi',
    scheme: 'maigadi',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    backgroundColor: PAGE,
    ios: {
        bundleIdentifier: 'ng.maigadi.app',
        supportsTablet: true,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
        package: 'ng.maigadi.app',
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            monochromeImage: './assets/mark.png',
            backgroundColor: '#602FBE',
        },
    },
    plugins: [
        [
            'expo-notifications',
            {
                icon: './assets/mark.png',
                color: '#602FBE',
                defaultChannel: 'notices',
                sounds: ['./assets/sounds/alarm.wav'],
            },
        ],
        'expo-router',
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE }],
    ],
};
