import Card from './Card.jsx';
import { platform } from '../services/platform.js';

/**
 * A map, drawn by the `MapCanvas` that the entry point handed in. Points are `{ lat, lng }`, and `ink` names a colour.
 *
 * - `focus`: points to keep in view; one is followed at the user's zoom, several are fitted
 * - `pins`: `{ id, lat, lng, ink, label }`
 * - `lines`: `{ id, points, ink }`
 * - `circles`: `{ id, lat, lng, radiusM, ink }`
 * - `onPress(point)`
 */
export default function MapFrame({ label, height = 260, pins = [], lines = [], circles = [], ...rest }) {
    const { MapCanvas } = platform;
    return (
        <Card flush role="group" aria-label={label} style={{ height }}>
            <MapCanvas pins={pins} lines={lines} circles={circles} {...rest} />
        </Card>
    );
}
