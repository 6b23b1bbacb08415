const EARTH_RADIUS_M = 6371008.8;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{ lat, lng }` points. */
export function distanceM(from, to) {
    const north = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
    const east = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
    const chord = north + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * east;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}
