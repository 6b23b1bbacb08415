import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { describeEntry, EVENT_TYPES } from '../../../functions/shared/events/index.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { goTo } from '../../../services/navigation.js';
import { selectDevice } from '../../devices/slice.js';
import { selectEntryRoute } from '../utils/noticeRoute.js';

const LOOKS = {
    alarm: { icon: 'alarm-light-outline', tone: 'alarm' },
    security: { icon: 'shield-alert-outline', tone: 'caution' },
    upkeep: { icon: 'wrench-outline', tone: 'caution' },
    checkIn: { icon: 'timer-outline', tone: 'caution' },
    test: { icon: 'bell-ring-outline', tone: 'accent' },
    news: { icon: 'bell-outline', tone: 'accent' },
    record: { icon: 'clipboard-check-outline', tone: 'neutral' },
    allClear: { icon: 'check-circle-outline', tone: 'safe' },
};

/** A body stands alone in a text, so it may repeat the title that the row already shows. */
const detailOf = ({ title, body }) => body.replace(`${title}: `, '');

export default memo(function ActivityEntry({ entry, unread, Picture }) {
    const route = useSelector((state) => selectEntryRoute(state, entry));
    const device = useSelector((state) => selectDevice(state, entry.deviceId));
    const words = describeEntry(entry, device);
    const { icon, tone } = LOOKS[entry.level] ?? LOOKS.news;
    return (
        <Card onPress={route && goTo(route)} style={styles.entry}>
            <View style={styles.line}>
                <IconBadge icon={EVENT_TYPES[entry.type]?.icon ?? icon} tone={tone} />
                <View style={styles.words}>
                    <Text variant="strong">{words.title}</Text>
                    <View style={styles.line}>
                        <Text variant="small" ink="inkSoft">
                            {lagosClock(entry.at)}
                        </Text>
                        {unread && <Status tone="accent" words="New" />}
                    </View>
                </View>
                {route && <Icon name="chevron-right" ink="inkSoft" />}
            </View>
            <Text variant="small">{detailOf(words)}</Text>
            {Picture && <Picture event={entry} />}
        </Card>
    );
});

const styles = StyleSheet.create({
    entry: { gap: SPACE.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    words: { flex: 1 },
});
