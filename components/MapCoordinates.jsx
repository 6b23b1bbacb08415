import { StyleSheet, View } from 'react-native';

import IconBadge from './IconBadge.jsx';
import Text from './Text.jsx';
import { SPACE } from '../constants/metrics.js';
import { coordinatesOf } from '../functions/shared/geo.js';

/** Takes the place of a map that cannot be drawn. */
export default function MapCoordinates({ pins }) {
    return (
        <View style={styles.panel}>
            <IconBadge icon="map-marker-outline" size={52} />
            {pins.map((pin) => (
                <View key={pin.id}>
                    <Text variant="small" ink="inkSoft" centred>
                        {pin.label}
                    </Text>
                    <Text variant="heading" selectable centred>
                        {coordinatesOf(pin)}
                    </Text>
                </View>
            ))}
            <Text variant="small" ink="inkSoft" centred>
                The map is not set up.{pins.length > 0 && ' Copy these numbers into any map app.'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.lg },
});
