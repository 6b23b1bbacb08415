import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Fade from './Fade.jsx';
import Icon from '../Icon.jsx';
import SosButton from './SosButton.jsx';
import { DOCK_HEIGHT_PX, RADIUS, SOS_CIRCLE_PX, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Tappable from '../Tappable.jsx';
import Text from '../Text.jsx';

const LEFT = [
    { name: 'index', title: 'Home', icon: 'home-variant-outline', currentIcon: 'home-variant' },
    { name: 'activity', title: 'Activity', icon: 'bell-outline', currentIcon: 'bell' },
];
const RIGHT = [
    { name: 'contacts', title: 'Contacts', icon: 'account-heart-outline', currentIcon: 'account-heart' },
    { name: 'settings', title: 'Settings', icon: 'cog-outline', currentIcon: 'cog' },
];

// On a narrower screen the titles would run into each other, so only the icons show.
const TITLES_FIT_PX = 300;

/** `unread` gives a count for any destination, by its name. */
export default function Dock({ current, unread, onSelect }) {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const showsTitles = useWindowDimensions().width >= TITLES_FIT_PX;

    const destination = ({ name, title, icon, currentIcon }) => {
        const isCurrent = name === current;
        const ink = isCurrent ? 'accent' : 'inkSoft';
        const count = unread[name];
        return (
            <Tappable
                key={name}
                label={count ? `${title}, ${count} unread` : title}
                aria-current={isCurrent ? 'page' : undefined}
                accessibilityState={{ selected: isCurrent }}
                onPress={() => onSelect(name)}
                style={styles.destination}
            >
                <Icon name={isCurrent ? currentIcon : icon} size={24} ink={ink} />
                {showsTitles && (
                    <Text variant="smallStrong" ink={ink} allowFontScaling={false} style={styles.title}>
                        {title}
                    </Text>
                )}
                {Boolean(count) && (
                    <View style={[styles.count, { backgroundColor: palette.accentFill, borderColor: palette.card }]}>
                        <Text variant="smallStrong" ink="onFill" allowFontScaling={false} centred style={styles.title}>
                            {` ${count} `}
                        </Text>
                    </View>
                )}
            </Tappable>
        );
    };

    return (
        <View role="navigation" style={[styles.dock, { paddingBottom: insets.bottom + SPACE.md }]}>
            <Fade solidFrom={0.45} style={styles.fade} />
            <View style={[styles.capsule, { backgroundColor: palette.card, borderColor: palette.hairline }]}>
                {LEFT.map(destination)}
                <View style={styles.gap} />
                {RIGHT.map(destination)}
            </View>
            <SosButton size={SOS_CIRCLE_PX} style={[styles.sos, { boxShadow: `0 0 0 4px ${palette.page}` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    dock: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: 'center',
        paddingTop: SPACE.lg,
        paddingHorizontal: SPACE.xs,
        pointerEvents: 'box-none',
    },
    fade: { top: 0, bottom: 0 },
    capsule: {
        flexDirection: 'row',
        width: '100%',
        maxWidth: 350,
        height: DOCK_HEIGHT_PX,
        paddingHorizontal: 6,
        borderWidth: 1,
        borderRadius: RADIUS.capsule,
        boxShadow: '0 8px 24px rgba(5, 5, 20, 0.28)',
    },
    destination: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    title: { fontSize: 11, lineHeight: 16 },
    count: {
        position: 'absolute',
        top: 3,
        left: '52%',
        minWidth: 20,
        borderWidth: 2,
        borderRadius: RADIUS.capsule,
    },
    gap: { width: SOS_CIRCLE_PX + SPACE.sm },
    sos: { position: 'absolute', top: 0 },
});
