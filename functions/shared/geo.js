const EARTH_RADIUS_M = 6371008.8;
const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

const radians = (degrees) => (degrees * Math.PI) / 180;
const degreesOf = (angle) => (angle * 180) / Math.PI;

/** Great-circle distance between two `{ lat, lng }` points. */
export function distanceM(from, to) {
    const north = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
    const east = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
    const chord = north + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * east;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The compass heading from one point to another, in whole degrees. */
export function bearing(from, to) {
    const [fromLat, toLat, apart] = [from.lat, to.lat, to.lng - from.lng].map(radians);
    const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(apart);
    return Math.round(degreesOf(Math.atan2(Math.sin(apart) * Math.cos(toLat), north)) + 360) % 360;
}

/** The point that lies `metres` from `from` on a compass heading. */
export function travel(from, heading, metres) {
    const [fromLat, course, arc] = [radians(from.lat), radians(heading), metres / EARTH_RADIUS_M];
    const lat = Math.asin(Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(course));
    const east = Math.sin(course) * Math.sin(arc) * Math.cos(fromLat);
    const apart = Math.atan2(east, Math.cos(arc) - Math.sin(fromLat) * Math.sin(lat));
    return { lat: degreesOf(lat), lng: from.lng + degreesOf(apart) };
}

export const coordinatesOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Opens the position in whichever map app the reader's phone has. */
export function mapAppUrl({ lat, lng }, { onApple }) {
    const point = `${lat.toFixed(5)},${lng.toFixed(5)}`;
    return onApple ? `maps://?ll=${point}&q=${point}` : `geo:${point}?q=${point}`;
}

export const compassPoint = (heading) => COMPASS[Math.round(heading / 45) % COMPASS.length];

export const lengthInWords = (metres, kmDecimals = 1) =>
    metres < 1000 ? `${metres} m` : `${Number((metres / 1000).toFixed(kmDecimals))} km`;
