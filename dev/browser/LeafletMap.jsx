import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { usePalette } from '../../hooks/usePalette.js';

const TILE_URL = process.env.EXPO_PUBLIC_TILE_URL;
const STREET_ZOOM = 15;
const EDGE_PADDING = [40, 40];

function groundLayer(palette) {
    if (TILE_URL) return L.tileLayer(TILE_URL);
    const line = (angle) => `linear-gradient(${angle}deg, ${palette.outline}44 1px, transparent 1px) 0 0 / 64px 64px`;
    const grid = L.gridLayer();
    grid.createTile = () => {
        const tile = document.createElement('div');
        tile.style.background = `${line(0)}, ${line(90)}`;
        return tile;
    };
    return grid;
}

export default function LeafletMap({ focus, pins, lines, circles, onPress }) {
    const palette = usePalette();
    const element = useRef(null);
    const map = useRef(null);
    const focusKey = JSON.stringify(focus.map(({ lat, lng }) => [lat, lng]));
    const press = useEffectEvent(({ latlng: { lat, lng } }) => onPress?.({ lat, lng }));

    useEffect(() => {
        const leaflet = L.map(element.current, {
            center: [0, 0],
            zoom: STREET_ZOOM,
            maxZoom: 19,
            zoomControl: false,
            attributionControl: false,
            zoomAnimation: false,
            fadeAnimation: false,
        });
        L.control.scale({ imperial: false }).addTo(leaflet);
        leaflet.on('click', (event) => press(event));
        // A screen behind another has no size, and measuring it would lose the centre.
        const resizing = new ResizeObserver(([{ contentRect }]) => contentRect.width && leaflet.invalidateSize());
        resizing.observe(element.current);
        map.current = leaflet;
        return () => {
            resizing.disconnect();
            leaflet.remove();
        };
    }, []);

    useEffect(() => {
        const ground = groundLayer(palette).addTo(map.current);
        return () => void ground.remove();
    }, [palette]);

    useEffect(() => {
        const points = JSON.parse(focusKey);
        if (points.length === 1) map.current.panTo(points[0]);
        else map.current.fitBounds(points, { padding: EDGE_PADDING, maxZoom: 17 });
    }, [focusKey]);

    useEffect(() => {
        const drawn = L.layerGroup([
            ...circles.map((circle) =>
                L.circle(circle, { radius: circle.radiusM, color: palette[circle.ink], weight: 2, fillOpacity: 0.13 }),
            ),
            ...lines.map(({ points, ink }) => L.polyline(points, { color: palette[ink], weight: 4 })),
            ...pins.map((pin) =>
                L.circleMarker(pin, {
                    radius: 9,
                    color: palette.card,
                    weight: 3,
                    fillColor: palette[pin.ink],
                    fillOpacity: 1,
                }).on('add', ({ target }) => {
                    target.getElement().setAttribute('role', 'img');
                    target
                        .getElement()
                        .setAttribute('aria-label', `${pin.label}: ${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`);
                }),
            ),
        ]).addTo(map.current);
        return () => void drawn.remove();
    }, [pins, lines, circles, palette]);

    return <div ref={element} style={{ height: '100%', background: palette.raised }} />;
}
