import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { EmergencyContext } from '../../components/EmergencyContext.js';
import AlarmBanner from '../../features/detectors/components/AlarmBanner.jsx';
import AlarmOpener from '../../features/detectors/components/AlarmOpener.jsx';
import NoticeOpener from '../../features/notifications/components/NoticeOpener.jsx';
import SosBanner from '../../features/sos/components/SosBanner.jsx';
import SosCompanion from '../../features/sos/components/SosCompanion.jsx';
import { useStartSos } from '../../features/sos/hooks/useStartSos.js';
import { usePalette } from '../../hooks/usePalette.js';

// Puts Home under a screen that was opened by a link, so that the phone's own Back leads there.
export const unstable_settings = { anchor: '(dock)' };

const BANNERS = (
    <>
        <AlarmBanner />
        <SosBanner />
    </>
);

export default function OwnerLayout() {
    const palette = usePalette();
    const onSos = useStartSos();
    const emergency = useMemo(() => ({ banner: BANNERS, onSos }), [onSos]);

    return (
        <EmergencyContext value={emergency}>
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
                <Stack.Screen name="(dock)" />
                <Stack.Screen name="alarm" options={{ animation: 'none', gestureEnabled: false }} />
                <Stack.Screen name="sos" options={{ animation: 'none', gestureEnabled: false }} />
            </Stack>
            <NoticeOpener neverOver="/sos" />
            <AlarmOpener neverOver="/sos" />
            <SosCompanion />
        </EmergencyContext>
    );
}
