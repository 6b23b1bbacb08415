import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';

import DoubleTapShield from '../components/DoubleTapShield.jsx';
import { ICON_FONT } from '../components/Icon.jsx';
import Toasts from '../components/overlays/Toasts.jsx';
import { FONTS, PALETTES } from '../constants/theme.js';
import { selectTheme } from '../features/account/slice.js';
import { PaletteContext } from '../hooks/usePalette.js';
import { selectUid } from '../services/session.js';

export { default as ErrorBoundary } from '../components/screen/CrashScreen.jsx';

const FONT_FILES = {
    ...ICON_FONT,
    [FONTS.display]: require('../assets/fonts/SpaceGrotesk_700Bold.ttf'),
    [FONTS.body]: require('../assets/fonts/Inter_400Regular.ttf'),
    [FONTS.strong]: require('../assets/fonts/Inter_600SemiBold.ttf'),
};

export default function RootLayout() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const signedIn = Boolean(useSelector(selectUid));
    const theme = useSelector(selectTheme);
    const systemScheme = useColorScheme();
    const palette = PALETTES[theme] ?? PALETTES[systemScheme] ?? PALETTES.dark;
    const ready = fontsLoaded || Boolean(fontError);

    useEffect(() => {
        if (ready) hideSplash();
    }, [ready]);

    if (!ready) return null;
    return (
        <PaletteContext value={palette}>
            <GestureHandlerRootView>
                <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
                <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
                    <Stack.Protected guard={signedIn}>
                        <Stack.Screen name="(owner)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!signedIn}>
                        <Stack.Screen name="sign-in" />
                    </Stack.Protected>
                </Stack>
                <Toasts />
                <DoubleTapShield />
            </GestureHandlerRootView>
        </PaletteContext>
    );
}
