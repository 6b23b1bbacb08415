import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import PinPrompt from '../../components/safetyPin/PinPrompt.jsx';
import { EmergencyContext } from '../../components/screen/SosButton.jsx';
import SignOutRow from '../../features/account/components/SignOutRow.jsx';
import EntryBanner from '../../features/arming/components/EntryBanner.jsx';
import AlarmBanner from '../../features/incidents/components/AlarmBanner.jsx';
import AlarmOpener from '../../features/incidents/components/AlarmOpener.jsx';
import NoticeOpener from '../../features/notifications/components/NoticeOpener.jsx';
import NewPhoneScreen from '../../features/phones/components/NewPhoneScreen.jsx';
import SosBanner from '../../features/sos/components/SosBanner.jsx';
import SosCompanion from '../../features/sos/components/SosCompanion.jsx';
import { tapSos } from '../../features/sos/services/runSos.js';
import { usePalette } from '../../hooks/usePalette.js';
import { selectNeedsPin } from '../../services/session.js';
import { selectSignOutLosses } from '../../store/selectors.js';

// Puts Home under a screen that was opened by a link, so that the phone's own Back leads there.
export const unstable_settings = { anchor: '(dock)' };

const BANNERS = (
    <>
        <AlarmBanner />
        <EntryBanner />
        <SosBanner />
    </>
);

// A phone that has yet to give the safety PIN is refused every other route.
const OPEN_WITHOUT_PIN = ['sos', 'forgot-pin'];

function BehindPin({ name, children }) {
    const needsPin = useSelector(selectNeedsPin);
    const losses = useSelector(selectSignOutLosses);
    if (!needsPin || OPEN_WITHOUT_PIN.includes(name)) return children;
    return (
        <NewPhoneScreen isHome={name === '(dock)'}>
            <SignOutRow {...losses} />
        </NewPhoneScreen>
    );
}

const behindPin = ({ route, children }) => <BehindPin name={route.name}>{children}</BehindPin>;

export default function OwnerLayout() {
    const palette = usePalette();
    const store = useStore();
    const emergency = useMemo(() => ({ banner: BANNERS, onSos: () => tapSos(store) }), [store]);

    return (
        <EmergencyContext value={emergency}>
            <Stack
                screenLayout={behindPin}
                screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
            >
                <Stack.Screen name="(dock)" />
                <Stack.Screen name="alarm" options={{ animation: 'none', gestureEnabled: false }} />
                <Stack.Screen name="sos" options={{ animation: 'none', gestureEnabled: false }} />
            </Stack>
            <NoticeOpener neverOver="/sos" />
            <AlarmOpener neverOver="/sos" />
            <SosCompanion />
            <PinPrompt />
        </EmergencyContext>
    );
}
