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
    ios: { bundleIdentifier: 'ng.maigadi.app', supportsTablet: true },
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
        'expo-router',
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE }],
    ],
};
