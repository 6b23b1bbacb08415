import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ConcernList from './ConcernList.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE, TOUCH_PX } from '../../../constants/metrics.js';
import { TONES } from '../../../constants/tones.js';

const SHIELDS = {
    alarm: 'shield-alert',
    caution: 'shield-alert-outline',
    neutral: 'shield-outline',
    accent: 'shield-half-full',
    safe: 'shield-check',
};

const WITHOUT_CONCERNS = {
    neutral: 'Maigadi is waiting to hear about your devices, your contacts and this phone.',
    accent: 'You have a contact, a safety PIN and location. Add a device to watch your home or car.',
    safe: 'Every device is reporting, notifications are on, and SOS has a contact, a safety PIN and location.',
};

/** Home's one line about the `verdict` of `assess`, and the list that it opens. */
export default function ProtectionPill({ verdict: { tone, words, concerns } }) {
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const { ink } = TONES[tone];
    const more = concerns.length > 1 ? ` +${concerns.length - 1}\u00a0more` : '';
    return (
        <>
            <Card label={`Protection: ${words}${more}`} onPress={() => setOpen(true)} style={styles.pill}>
                <Icon name={SHIELDS[tone]} size={20} ink={ink} />
                <Text variant="smallStrong" ink={ink} style={styles.words}>
                    {words}
                    <Text variant="small">{more}</Text>
                </Text>
                <Icon name="chevron-right" size={20} ink="inkSoft" />
            </Card>
            <Sheet open={open} title="Am I protected right now?" onClose={close}>
                {concerns.length > 0 ? (
                    <ConcernList concerns={concerns} onLeave={close} />
                ) : (
                    <EmptyState icon={SHIELDS[tone]} tone={tone} title={words} text={WITHOUT_CONCERNS[tone]} />
                )}
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: 6,
        maxWidth: '100%',
        minHeight: TOUCH_PX,
        paddingVertical: SPACE.sm,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
        borderRadius: RADIUS.xl,
    },
    words: { flexShrink: 1 },
});
