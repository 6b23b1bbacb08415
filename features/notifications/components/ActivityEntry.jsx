import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card.jsx';
import Row from '../../../components/Row.jsx';
import Status from '../../../components/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { selectDevice } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';

const LOOKS = {
    alarm: { icon: 'alarm-light-outline', tone: 'alarm' },
    security: { icon: 'shield-alert-outline', tone: 'caution' },
    upkeep: { icon: 'wrench-outline', tone: 'caution' },
    checkIn: { icon: 'timer-outline', tone: 'caution' },
    test: { icon: 'bell-ring-outline', tone: 'accent' },
    allClear: { icon: 'check-circle-outline', tone: 'safe' },
};

export default memo(function ActivityEntry({ entry, unread }) {
    const route = useSelector((state) => {
        const device = selectDevice(state, entry.deviceId);
        return device && deviceRoute(device);
    });
    const open = route && (() => router.navigate(route));
    // A body may begin with its title, so as to stand alone in a text.
    const detail = entry.body.startsWith(`${entry.title}: `) ? entry.body.slice(entry.title.length + 2) : entry.body;
    return (
        <Card flush>
            <Row {...LOOKS[entry.level]} title={entry.title} detail={detail} onPress={open}>
                <View style={styles.foot}>
                    <Text variant="smallStrong" ink="inkSoft">
                        {lagosClock(entry.at)}
                    </Text>
                    {unread && <Status tone="accent" words="New" />}
                </View>
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({ foot: { flexDirection: 'row', gap: SPACE.md, marginTop: 2 } });
