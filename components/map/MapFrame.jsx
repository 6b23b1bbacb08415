import { useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Card from '../Card.jsx';
import IconButton from '../IconButton.jsx';
import MapCoordinates from './MapCoordinates.jsx';
import { SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import { platform } from '../../services/platform.js';
import Overlay from '../overlays/Overlay.jsx';
import SosButton, { EmergencyContext } from '../screen/SosButton.jsx';

const NO_SHAPES = { pins: [], lines: [], circles: [] };

/** The map itself, with `children` as buttons in its corner. */
function MapArea({ style, children, ...map }) {
    const Canvas = platform.MapCanvas;
    const [following, setFollowing] = useState(true);
    return (
        <View style={style}>
            <Canvas {...NO_SHAPES} {...map} following={following} onDrag={() => setFollowing(false)} />
            <View style={styles.corner}>
                {!following && (
                    <IconButton icon="crosshairs-gps" label="Recentre the map" onPress={() => setFollowing(true)} />
                )}
                {children}
            </View>
        </View>
    );
}

/** The map covers the whole screen, so it draws the SOS button and the alarm banner itself. */
function FullscreenMap({ label, panel, onClose, map }) {
    const { card } = usePalette();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const { banner } = useContext(EmergencyContext);
    const ground = {
        backgroundColor: card,
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
    };
    return (
        <Overlay label={label} onClose={onClose}>
            <View style={[styles.fill, ground]}>
                <View style={styles.banner}>{banner}</View>
                <View style={styles.fill}>
                    <MapArea {...map} style={styles.fill}>
                        <IconButton icon="fullscreen-exit" label="Exit fullscreen" onPress={onClose} />
                    </MapArea>
                    <SosButton style={styles.sos} />
                </View>
                {panel}
            </View>
        </Overlay>
    );
}

/**
 * A map, drawn by the `MapCanvas` that the entry point handed in. Points are `{ lat, lng }`, and `ink` names a colour.
 *
 * - `height`: its least height. With `leavePx`, it grows until only that much of the window's height is left
 * - `focus`: points to keep in view until the user drags away; one is followed at the user's zoom, several are fitted
 * - `pins`: `{ id, lat, lng, ink, label }`, with an arrow when it has a `heading`, or a tag that shows its `text`
 * - `lines`: `{ id, points, ink, dashed }`
 * - `circles`: `{ id, lat, lng, radiusM, ink }`
 * - `onPress(point)`
 * - `fullscreen`: lets it fill the screen, with any `panel` under it, and calls any `onOpen` when it does
 * - `children` go on the same card, under the map
 */
export default function MapFrame({ label, height, leavePx = Infinity, fullscreen, children, ...map }) {
    const minHeight = Math.max(height, useWindowDimensions().height - leavePx);
    const [fillsScreen, setFillsScreen] = useState(false);

    function enlarge() {
        setFillsScreen(true);
        fullscreen.onOpen?.();
    }

    function canvas() {
        if (!platform.MapCanvas) return <MapCoordinates pins={map.pins} />;
        // A cheap phone should not draw the same map twice.
        if (fillsScreen) return <View style={{ minHeight }} />;
        return (
            <MapArea {...map} style={{ minHeight }}>
                {fullscreen && <IconButton icon="fullscreen" label="Fullscreen map" onPress={enlarge} />}
            </MapArea>
        );
    }

    return (
        <Card flush role="group" aria-label={label}>
            {canvas()}
            {children}
            {fillsScreen && (
                <FullscreenMap label={label} panel={fullscreen.panel} map={map} onClose={() => setFillsScreen(false)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    banner: { paddingHorizontal: SPACE.gutter },
    corner: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, flexDirection: 'row', gap: SPACE.sm },
    sos: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
