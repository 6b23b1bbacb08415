import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../../components/Icon.jsx';
import Text from '../../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { useMay } from '../../../../hooks/useMay.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { selectDevice } from '../../../devices/slice.js';
import { useEventStill } from '../../hooks/useEventStill.js';

function Picture({ device, event }) {
    const palette = usePalette();
    const { image, problem } = useEventStill(device.id, { ...event.data, at: event.at });
    if (problem) {
        return (
            <Text variant="small" ink="inkSoft">
                {problem}
            </Text>
        );
    }
    return (
        <View style={[styles.frame, { backgroundColor: palette.raised }]}>
            <Icon name="image-outline" size={28} ink="inkSoft" />
            {image && (
                <Image {...image} accessibilityLabel={`Picture from ${device.name}`} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

/** The picture of an `event` in Activity or in an incident's timeline. It draws nothing for an event that has none. */
export default function EventPicture({ event }) {
    const device = useSelector((state) => event.data?.stillId && selectDevice(state, event.deviceId));
    const may = useMay(device);
    return device && may('history') ? <Picture key={event.data.stillId} device={device} event={event} /> : null;
}

const styles = StyleSheet.create({
    frame: {
        width: '100%',
        maxWidth: 400,
        aspectRatio: 16 / 9,
        alignItems: 'center',
        justifyContent: 'center',
        marginTop: SPACE.xs,
        borderRadius: RADIUS.md,
        overflow: 'hidden',
    },
});
