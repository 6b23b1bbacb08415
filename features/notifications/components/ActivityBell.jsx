import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/metrics.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { ACTIVITY_PAGE_ROWS, selectUnreadCount } from '../slice.js';

export default function ActivityBell() {
    const { accentFill, page } = usePalette();
    const unread = useSelector(selectUnreadCount);
    const count = unread < ACTIVITY_PAGE_ROWS ? unread : `${unread}+`;
    return (
        <IconButton
            icon="bell-outline"
            label={unread > 0 ? `Activity, ${count} unread` : 'Activity'}
            onPress={() => router.navigate('/activity')}
        >
            {unread > 0 && (
                <View style={[styles.count, { backgroundColor: accentFill, borderColor: page }]}>
                    <Text variant="smallStrong" ink="onFill" allowFontScaling={false} centred>
                        {count}
                    </Text>
                </View>
            )}
        </IconButton>
    );
}

const styles = StyleSheet.create({
    count: {
        position: 'absolute',
        top: -7,
        right: -7,
        minWidth: 24,
        paddingHorizontal: SPACE.xs,
        borderWidth: 2,
        borderRadius: RADIUS.capsule,
    },
});
