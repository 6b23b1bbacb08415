import { StyleSheet, View } from 'react-native';

import Icon from '../../../../components/Icon.jsx';
import Text from '../../../../components/Text.jsx';
import PictureTag from '../../../../components/video/PictureTag.jsx';
import { SPACE } from '../../../../constants/theme.js';

const TAGS = {
    checking: { icon: 'timer-sand', words: 'Checking if live' },
    live: { icon: 'access-point', ink: 'live', words: 'LIVE' },
    buffering: { icon: 'timer-sand', ink: 'caution', words: 'Waiting for picture' },
};

const ROUTES = {
    local: { icon: 'wifi', words: 'Direct, on this Wi-Fi' },
    remote: { icon: 'web', words: 'Direct, over the internet' },
    relay: { icon: 'cloud-outline', words: 'Through Maigadi' },
};

const delayOf = ({ phase, behindSec }) => phase === 'live' && behindSec && `${behindSec} s behind`;

/** Which way the picture comes, and how far behind it is. */
export function RouteLine({ stream }) {
    const { icon = 'timer-outline', words } = ROUTES[stream.route] ?? {};
    return (
        <View style={styles.route}>
            <Icon name={icon} size={16} ink="inkSoft" />
            <Text variant="small" ink="inkSoft" style={styles.words}>
                {[words, delayOf(stream)].filter(Boolean).join(' · ')}
            </Text>
        </View>
    );
}

export default function StreamTag({ stream, withDelay }) {
    const delay = withDelay && delayOf(stream);
    return (
        <>
            {TAGS[stream.phase] && <PictureTag {...TAGS[stream.phase]} />}
            {Boolean(delay) && <PictureTag icon={ROUTES[stream.route]?.icon ?? 'timer-outline'} words={delay} />}
        </>
    );
}

const styles = StyleSheet.create({
    route: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        marginVertical: -SPACE.xs,
    },
    words: { flexShrink: 1 },
});
