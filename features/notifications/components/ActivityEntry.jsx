import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import IconBadge from '../../../components/IconBadge.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { describeEntry, EVENT_TYPES } from '../../../functions/shared/events/index.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { goTo } from '../../../services/navigation.js';
import { selectDevice } from '../../devices/slice.js';
import { selectHasSeveralHomes } from '../../homes/selectors.js';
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
    // Somebody with one home does not need its name on every entry.
    const homeName = useSelector(selectHasSeveralHomes) && entry.home?.name;
    const words = describeEntry({ ...entry, home: null }, device);
    const { icon, tone } = LOOKS[entry.level] ?? LOOKS.news;
    const type = EVENT_TYPES[entry.type];
    return (
        <Card onPress={route && goTo(route)} style={styles.entry}>
            <View style={styles.line}>
                {!useCramped() && (
                    <IconBadge
                        icon={type?.icon ?? icon}
                        tone={type?.isOver?.(entry.data) ? 'neutral' : tone}
                        size={36}
                    />
                )}
                <View style={styles.words}>
                    <View style={styles.heading}>
                        <Text variant="strong" style={styles.words}>
                            {words.title}
                        </Text>
                        <Text variant="small" ink="inkSoft">
                            {lagosClock(entry.at)}
                        </Text>
                    </View>
                    <Text variant="small" ink="inkSoft">
                        {detailOf(words)}
                    </Text>
                    <View style={styles.marks}>
                        {Boolean(homeName) && <Text variant="smallStrong">{homeName}</Text>}
                        {unread && <Status tone="accent" words="New" />}
                    </View>
                </View>
            </View>
            {Picture && <Picture event={entry} />}
        </Card>
    );
});

const styles = StyleSheet.create({
    entry: { gap: SPACE.sm, padding: SPACE.md },
    line: { flexDirection: 'row', gap: SPACE.md },
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
    marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
    words: { flex: 1 },
});
