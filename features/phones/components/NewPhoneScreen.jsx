import { router, useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import SafetyPinEntry from '../../../components/SafetyPinEntry.jsx';
import Screen from '../../../components/Screen.jsx';
import SosButton from '../../../components/SosButton.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { confirmSafetyPin } from '../../../services/safetyPin.js';
import { selectThisPhone } from '../../../services/session.js';

function resetWords(pinResetAt, now) {
    if (!pinResetAt) return null;
    return pinResetAt > now ? `Choose a new one from ${lagosMoment(pinResetAt, now)}` : 'Choose a new one now';
}

/** Stands in for Home, and any other screen, until this phone gives the safety PIN. `children` are further rows. */
export default function NewPhoneScreen({ isHome, children }) {
    const { pinResetAt } = useSelector(selectThisPhone) ?? {};
    const now = useNow();
    // Under the SOS screen, the field would raise the keyboard over it.
    const inFront = useIsFocused();

    // SOS is at the top, where the keyboard cannot cover it.
    const header = isHome ? { title: 'Home', docked: true, actions: <SosButton /> } : { title: 'PIN needed' };
    return (
        <Screen {...header}>
            <Card style={styles.card}>
                <View style={styles.heading}>
                    <IconBadge icon="shield-key-outline" />
                    <Text variant="heading" level={2} style={styles.title}>
                        Is it you?
                    </Text>
                </View>
                <Text ink="inkSoft">
                    Give your safety PIN once on this phone, so that a SIM alone cannot open your home.
                </Text>
                {inFront && <SafetyPinEntry submit={confirmSafetyPin} />}
            </Card>
            <Text variant="small" ink="inkSoft" centred>
                SOS works without it. Alarms come by text until then.
            </Text>
            <RowGroup>
                <Row
                    icon="help-circle-outline"
                    title="Forgot your PIN?"
                    detail={resetWords(pinResetAt, now)}
                    onPress={() => router.navigate('/forgot-pin')}
                />
                {children}
            </RowGroup>
        </Screen>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.lg },
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    title: { flex: 1 },
});
