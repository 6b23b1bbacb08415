import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { usePalette } from '../hooks/usePalette.js';

const STREET_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
const EDGE_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export default function PhoneMap({ focus, pins, lines, circles, onPress }) {
    const palette = usePalette();
    const map = useRef(null);
    const [ready, setReady] = useState(false);
    const focusKey = JSON.stringify(focus.map(toCoordinate));

    useEffect(() => {
        if (!ready) return;
        const points = JSON.parse(focusKey);
        if (points.length === 1) map.current.animateCamera({ center: points[0] });
        else map.current.fitToCoordinates(points, { edgePadding: EDGE_PADDING });
    }, [ready, focusKey]);

    return (
        <MapView
            ref={map}
            style={StyleSheet.absoluteFill}
            initialRegion={{ ...toCoordinate(focus[0]), ...STREET_SPAN }}
            userInterfaceStyle={palette.scheme}
            toolbarEnabled={false}
            onMapReady={() => setReady(true)}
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
            {lines.map(({ id, points, ink }) => (
                <Polyline key={id} coordinates={points.map(toCoordinate)} strokeWidth={4} strokeColor={palette[ink]} />
            ))}
            {pins.map((pin) => (
                <Marker key={pin.id} coordinate={toCoordinate(pin)} title={pin.label} pinColor={palette[pin.ink]} />
            ))}
        </MapView>
    );
}
