import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ConcernList from './ConcernList.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, READING_WIDTH_PX, SPACE, TONES } from '../../../constants/theme.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { linesOf } from '../../../utils/titleFit.js';

const SHIELDS = {
    alarm: 'shield-alert',
    caution: 'shield-alert-outline',
    neutral: 'shield-outline',
    accent: 'shield-half-full',
    safe: 'shield-check',
};

const WITHOUT_CONCERNS = {
    neutral: 'Maigadi is waiting to hear about your devices, your contacts and this phone.',
    accent: 'You have a contact and a safety PIN, and location is allowed. Add a device to watch your home or car.',
    safe: 'Every device is reporting, notifications are on, and your SOS is ready to send. A break-in rings the alarm only in Night or Away, and only where a sensor is watching.',
};

// The gutters, the card's padding, the shield and the chevron.
const BESIDE_WORDS_PX = 124;

/** A long sentence is set smaller than a few words, so that it does not push the devices off the screen. */
function useHeadlineVariant(words) {
    const { width, fontScale } = useWindowDimensions();
    const roomPx = (Math.min(width, READING_WIDTH_PX) - BESIDE_WORDS_PX) / fontScale;
    if (linesOf(words, 'status', roomPx) === 1) return 'status';
    return linesOf(words, 'name', roomPx) <= 2 ? 'name' : 'strong';
}

/** The card that leads Home. Its headline gives the `verdict` of `assess` and opens the list. `children` go under it. */
export default function HomeStatus({ verdict: { tone, words, concerns }, children }) {
    const palette = usePalette();
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const { ink, tint } = TONES[tone];
    const others = concerns.length - 1;
    const more = `and ${others} more ${others === 1 ? 'thing' : 'things'} to check`;
    const label = `Protection: ${others > 0 ? `${words} ${more}` : words}`;
    return (
        <Card flush style={[styles.card, { borderColor: `${palette[ink]}40` }]}>
            <LinearGradient
                colors={[palette[tint], palette.card]}
                start={[0.3, 0]}
                end={[0.7, 1]}
                style={StyleSheet.absoluteFill}
            />
            <Tappable label={label} onPress={() => setOpen(true)} style={styles.headline}>
                {!useCramped() && <Icon name={SHIELDS[tone]} size={30} ink={ink} />}
                <View style={styles.words}>
                    <Text variant={useHeadlineVariant(words)} ink={ink}>
                        {words}
                    </Text>
                    {others > 0 && <Text variant="small">{more}</Text>}
                </View>
                <Icon name="chevron-right" size={20} ink="inkSoft" style={styles.chevron} />
            </Tappable>
            {children}
            <Sheet open={open} title="Am I protected right now?" onClose={close}>
                {concerns.length > 0 ? (
                    <ConcernList concerns={concerns} onLeave={close} />
                ) : (
                    <EmptyState icon={SHIELDS[tone]} tone={tone} title={words} text={WITHOUT_CONCERNS[tone]} />
                )}
            </Sheet>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.lg + SPACE.xs },
    headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
    words: { flex: 1 },
    chevron: { marginHorizontal: -SPACE.xs },
});
