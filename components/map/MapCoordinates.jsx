import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { coordinatesOf } from '../../functions/shared/geo.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

/** Takes the place of a map that cannot be drawn. */
export default function MapCoordinates({ pins }) {
    const { hairline } = usePalette();
    return (
        <View style={[styles.panel, { borderColor: hairline }]}>
            {pins.map((pin) => (
                <View key={pin.id}>
                    <Text variant="small" ink="inkSoft">
                        {pin.label}
                    </Text>
                    <Text variant="heading" selectable>
                        {coordinatesOf(pin)}
                    </Text>
                </View>
            ))}
            <Text variant="small" ink="inkSoft">
                This version of the app cannot show a map.{pins.length > 0 && ' Copy these numbers into any map app.'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.sm, padding: SPACE.lg, borderBottomWidth: 1 },
});
