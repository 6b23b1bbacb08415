import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ConcernList from './ConcernList.jsx';
import Icon from '../../../components/Icon.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Tappable from '../../../components/Tappable.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE, TONES, TOUCH_PX } from '../../../constants/theme.js';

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

/** A whole sentence is set smaller than a few words, so that it does not push the devices off the screen. */
function variantFor({ length }) {
    if (length <= 20) return 'status';
    return length <= 44 ? 'name' : 'strong';
}

/** Home's headline about the `verdict` of `assess`, and the list that it opens. */
export default function HomeStatus({ verdict: { tone, words, concerns } }) {
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const others = concerns.length - 1;
    const more = `and ${others} more ${others === 1 ? 'thing' : 'things'} to check`;
    const label = `Protection: ${others > 0 ? `${words} ${more}` : words}`;
    return (
        <>
            <Tappable label={label} onPress={() => setOpen(true)} style={styles.status}>
                <IconBadge icon={SHIELDS[tone]} tone={tone} size={40} />
                <Text variant={variantFor(words)} ink={TONES[tone].ink} style={styles.words}>
                    {words}
                    {others > 0 && (
                        <Text variant="small" ink="inkSoft">
                            {`\n${more}`}
                        </Text>
                    )}
                </Text>
                <Icon name="chevron-right" size={20} ink="inkSoft" />
            </Tappable>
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
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH_PX },
    words: { flex: 1 },
});
