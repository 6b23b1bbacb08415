import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { RADIUS } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';

const STREET_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
const EDGE_PADDING = { top: 40, right: 56, bottom: 40, left: 56 };
const DASHES = [4, 10];

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function Pin({ pin }) {
    const palette = usePalette();
    const heading = pin.heading ?? 0;
    // Google's map turns the marker itself. Apple's ignores `rotation`, but shows a live view that can be turned.
    const turn = Platform.OS === 'ios' && { transform: [{ rotate: `${heading}deg` }] };
    return (
        <Marker coordinate={toCoordinate(pin)} title={pin.label} anchor={{ x: 0.5, y: 0.5 }} rotation={heading} flat>
            <View
                style={[
                    styles.pin,
                    pin.text && styles.tag,
                    { backgroundColor: palette[pin.ink], borderColor: palette.card },
                ]}
            >
                {Boolean(pin.text) && (
                    <Text variant="smallStrong" ink="card" numberOfLines={1} allowFontScaling={false}>
                        {pin.text}
                    </Text>
                )}
                {Number.isFinite(pin.heading) && <Icon name="navigation" size={18} ink="card" style={turn} />}
            </View>
        </Marker>
    );
}

function NativeMap({ focus, following, pins, lines, circles, onPress, onDrag }) {
    const palette = usePalette();
    const map = useRef(null);
    const [ready, setReady] = useState(false);
    const [laidOut, setLaidOut] = useState(false);
    const focusKey = JSON.stringify(focus.map(toCoordinate));

    useEffect(() => {
        // Google's map throws when it is asked to fit points before it has a size.
        if (!ready || !laidOut || !following) return;
        const points = JSON.parse(focusKey);
        if (points.length === 1) map.current.animateCamera({ center: points[0] });
        else map.current.fitToCoordinates(points, { edgePadding: EDGE_PADDING });
    }, [ready, laidOut, following, focusKey]);

    return (
        <MapView
            ref={map}
            style={StyleSheet.absoluteFill}
            initialRegion={{ ...toCoordinate(focus[0]), ...STREET_SPAN }}
            userInterfaceStyle={palette.scheme}
            toolbarEnabled={false}
            rotateEnabled={false}
            pitchEnabled={false}
            moveOnMarkerPress={false}
            // Otherwise Android gives a tap on a school's or a shop's label to `onPoiClick`, and not to `onPress`.
            poiClickEnabled={false}
            onMapReady={() => setReady(true)}
            onLayout={() => setLaidOut(true)}
            onPanDrag={onDrag}
            onPress={({ nativeEvent: { coordinate } }) =>
                onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
            }
        >
            {circles.map((circle) => (
                <Circle
                    key={circle.id}
                    center={toCoordinate(circle)}
                    radius={circle.radiusM}
                    strokeWidth={2}
                    strokeColor={palette[circle.ink]}
                    fillColor={`${palette[circle.ink]}22`}
                />
            ))}
            {lines.map(({ id, points, ink, dashed }) => (
                <Polyline
                    key={id}
                    coordinates={points.map(toCoordinate)}
                    strokeWidth={4}
                    strokeColor={palette[ink]}
                    lineDashPattern={dashed ? DASHES : undefined}
                />
            ))}
            {/* Android draws a marker once as a bitmap, so a pin would keep its old colour or arrow. */}
            {pins.map((pin) => (
                <Pin key={`${pin.id} ${pin.ink} ${pin.text} ${Number.isFinite(pin.heading)}`} pin={pin} />
            ))}
        </MapView>
    );
}

export default function PhoneMap(map) {
    // Google's map takes its theme only when it is made.
    return <NativeMap key={usePalette().scheme} {...map} />;
}

/** Null where there is no key, since Google's map crashes the app when it is mounted without one. */
export const usablePhoneMap = () =>
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey ? PhoneMap : null;

const styles = StyleSheet.create({
    pin: { padding: 6, borderWidth: 3, borderRadius: RADIUS.capsule },
    tag: { maxWidth: 120, paddingHorizontal: 8, paddingVertical: 2, borderWidth: 2 },
});
