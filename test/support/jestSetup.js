import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
    randomUUID: () => require('node:crypto').randomUUID(),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (kind, bytes) =>
        Uint8Array.from(require('node:crypto').createHash(kind).update(bytes).digest()).buffer,
    digestStringAsync: async (kind, text) => require('node:crypto').createHash(kind).update(text).digest('hex'),
    getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-router', () => ({
    router: {
        navigate: jest.fn(),
        push: jest.fn(),
        back: jest.fn(),
        replace: jest.fn(),
        dismissTo: jest.fn(),
        canGoBack: jest.fn(),
    },
    useIsFocused: () => true,
    useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
    useLocalSearchParams: jest.fn(() => ({})),
    usePathname: jest.fn(() => '/'),
}));
jest.mock('../../services/probe.js', () => ({
    answersWithin: jest.fn(async () => true),
    probe: jest.fn(async () => 0),
}));
// On iOS a sheet waits for the last one to go, which here would be that of the test before.
jest.mock('../../components/overlays/nativeModal.js', () => ({
    ...jest.requireActual('../../components/overlays/nativeModal.js'),
    useModalTurn: (wanted) => wanted,
}));
