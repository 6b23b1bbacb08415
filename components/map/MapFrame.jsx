import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../Card.jsx';
import IconButton from '../IconButton.jsx';
import MapCoordinates from './MapCoordinates.jsx';
import { SPACE } from '../../constants/metrics.js';
import { platform } from '../../services/platform.js';

const NO_SHAPES = { pins: [], lines: [], circles: [] };

/**
 * A map, drawn by the `MapCanvas` that the entry point handed in. Points are `{ lat, lng }`, and `ink` names a colour.
 *
 * - `height`: the least. With `leavePx`, it grows until only that much of the window's height is left
 * - `focus`: points to keep in view until the user drags away; one is followed at the user's zoom, several are fitted
 * - `pins`: `{ id, lat, lng, ink, label }`, with an arrow when it has a `heading`
 * - `lines`: `{ id, points, ink }`
 * - `circles`: `{ id, lat, lng, radiusM, ink }`
 * - `onPress(point)`
 * - `children` go on the same card, under the map
 */
export default function MapFrame({ label, height, leavePx = Infinity, children, ...map }) {
    const Canvas = platform.MapCanvas ?? MapCoordinates;
    const minHeight = Math.max(height, useWindowDimensions().height - leavePx);
    const [following, setFollowing] = useState(true);
    return (
        <Card flush role="group" aria-label={label}>
            <View style={platform.MapCanvas && { minHeight }}>
                <Canvas {...NO_SHAPES} {...map} following={following} onDrag={() => setFollowing(false)} />
                {!following && (
                    <IconButton
                        icon="crosshairs-gps"
                        label="Recentre the map"
                        onPress={() => setFollowing(true)}
                        style={styles.recentre}
                    />
                )}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({ recentre: { position: 'absolute', right: SPACE.md, bottom: SPACE.md } });
