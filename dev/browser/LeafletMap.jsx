import 'leaflet/dist/leaflet.css';
import './leafletMap.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { coordinatesOf } from '../../functions/shared/geo.js';
import { usePalette } from '../../hooks/usePalette.js';
import { URLS } from '../standIns/servedFrom.js';

const TILE_URL = process.env.EXPO_PUBLIC_TILE_URL;
const IS_SKETCH = TILE_URL?.startsWith(URLS.workbench);
const STREET_ZOOM = 15;
const FIT = { padding: [68, 44], maxZoom: 17, animate: false };
const THEME_COLOURS = ['accentTint', 'card', 'hairline', 'ink', 'inkSoft', 'outline', 'raised'];

const Grid = L.GridLayer.extend({ createTile: () => L.DomUtil.create('div', 'grid-tile') });

function pinLayer(pin, palette) {
    const headed = Number.isFinite(pin.heading);
    const size = headed ? 52 : 38;
    const icon = L.divIcon({ className: headed ? 'pin headed' : 'pin', iconSize: [size, size] });
    return L.marker(pin, { icon, interactive: false, keyboard: false }).on('add', ({ target }) => {
        const node = Object.assign(target.getElement(), {
            role: 'img',
            ariaLabel: `${pin.label}: ${coordinatesOf(pin)}`,
        });
        if (pin.text) node.dataset.text = pin.text;
        node.style.setProperty('--pin', palette[pin.ink]);
        node.style.setProperty('--heading', `${pin.heading}deg`);
    });
}

export default function LeafletMap({ focus, following, pins, lines, circles, onPress, onDrag }) {
    const palette = usePalette();
    const element = useRef(null);
    const map = useRef(null);
    const focusKey = focus.map(coordinatesOf).join();
    const press = useEffectEvent(({ lat, lng }) => onPress?.({ lat, lng }));
    const drag = useEffectEvent(() => onDrag());
    const showFocus = useEffectEvent(() => {
        if (!following) return;
        if (focus.length === 1) map.current.panTo(focus[0]);
        else map.current.fitBounds(L.latLngBounds(focus), FIT);
    });

    useEffect(() => {
        const leaflet = L.map(element.current, {
            center: [0, 0],
            zoom: STREET_ZOOM,
            maxZoom: 19,
            zoomSnap: 0.25,
            // The wheel scrolls the screen that the map is on.
            scrollWheelZoom: false,
            attributionControl: false,
            zoomAnimation: false,
            fadeAnimation: false,
            // It shows wherever there is no tile to cover it.
            layers: [new Grid()],
        });
        if (IS_SKETCH)
            L.control.attribution({ position: 'bottomleft', prefix: 'Sketch: invented streets' }).addTo(leaflet);
        L.control.scale({ imperial: false }).addTo(leaflet);
        leaflet.on({ click: ({ latlng }) => press(latlng.wrap()), dragstart: () => drag(), resize: () => showFocus() });
        // A screen behind another has no size, and measuring it would lose the centre.
        const resizing = new ResizeObserver(([{ contentRect }]) => contentRect.width && leaflet.invalidateSize());
        resizing.observe(element.current);
        map.current = leaflet;
        return () => {
            resizing.disconnect();
            leaflet.remove();
        };
    }, []);

    useEffect(() => showFocus(), [focusKey, following]);

    useEffect(() => {
        if (!TILE_URL) return;
        const tiles = L.tileLayer(TILE_URL, { theme: palette.scheme, maxZoom: 19, zIndex: 2 }).addTo(map.current);
        return () => void tiles.remove();
    }, [palette.scheme]);

    useEffect(() => {
        const look = (ink) => ({ color: palette[ink], interactive: false });
        const drawn = L.layerGroup([
            ...circles.map((circle) =>
                L.circle(circle, { ...look(circle.ink), radius: circle.radiusM, weight: 2, fillOpacity: 0.12 }),
            ),
            ...lines.flatMap(({ points, ink, dashed }) => [
                L.polyline(points, { ...look('card'), weight: 8 }),
                L.polyline(points, { ...look(ink), weight: 4, dashArray: dashed ? '4 10' : null }),
            ]),
            ...pins.map((pin) => pinLayer(pin, palette)),
        ]).addTo(map.current);
        return () => void drawn.remove();
    }, [pins, lines, circles, palette]);

    const theme = Object.fromEntries(THEME_COLOURS.map((name) => [`--${name}`, palette[name]]));
    return <div ref={element} className="map" style={theme} />;
}
