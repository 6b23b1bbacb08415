import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldProblem } from '../../../components/fields/FieldParts.jsx';
import IconButton from '../../../components/IconButton.jsx';
import MapFrame from '../../../components/map/MapFrame.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { radiusSchema } from '../../../functions/shared/geofences.js';
import { platform } from '../../../services/platform.js';
import { useVehiclePin } from '../hooks/useLiveVehicle.js';
import { rimOf } from '../utils/mapShapes.js';

const NIGERIA = [
    { lat: 4.3, lng: 2.7 },
    { lat: 13.9, lng: 14.7 },
];

/** Draws the circle that `form` holds, and moves its centre to wherever the map is tapped. */
export default function GeofenceMap({ device, form }) {
    const vehicle = useVehiclePin(device);
    const [lat, lng, typedRadius] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });
    const radiusM = radiusSchema.safeParse(typedRadius).data;
    const centre = lat === null ? null : { id: 'centre', lat, lng, radiusM, ink: 'accent', label: 'Centre' };
    const circles = centre && radiusM ? [centre] : [];
    const unplaced = Boolean(form.formState.errors.lat);
    const hint = platform.MapCanvas
        ? `Tap the map to ${centre ? 'move' : 'place'} the centre.`
        : 'Without a map, the centre can only be where the vehicle is.';

    function place(point) {
        for (const name of ['lat', 'lng']) form.setValue(name, point[name], { shouldValidate: true });
    }

    function focus() {
        if (!centre) return NIGERIA;
        return radiusM ? rimOf(centre) : [centre];
    }

    const panel = (
        <View style={styles.strip}>
            <View style={styles.hint}>
                {unplaced ? (
                    <FieldProblem words={hint} />
                ) : (
                    <Text variant="small" ink="inkSoft">
                        {hint}
                    </Text>
                )}
            </View>
            {vehicle && <IconButton icon="car-outline" label="Centre on the vehicle" onPress={() => place(vehicle)} />}
        </View>
    );
    return (
        <MapFrame
            label="Map of the geofence"
            height={210}
            leavePx={690}
            focus={focus()}
            pins={[centre, vehicle].filter(Boolean)}
            circles={circles}
            onPress={place}
            fullscreen={{ panel }}
        >
            {panel}
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.xs, paddingLeft: SPACE.lg },
    hint: { flex: 1, paddingVertical: SPACE.xs },
});
