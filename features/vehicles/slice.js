import { createDeviceCache } from '../devices/createDeviceCache.js';

const MAX_CACHED_VEHICLES = 20;
export const MAX_KEPT_TRIPS = 60;

/** The newest `trips` of the vehicles that were opened last. None is missing after the time `completeFrom`. */
export const tripsSlice = createDeviceCache('trips', MAX_CACHED_VEHICLES);

/** The last copy of each vehicle's `live` and `limits` documents, and of any `stolenLink`. */
export const vehiclesSlice = createDeviceCache('vehicles', MAX_CACHED_VEHICLES);

export const { received: tripsReceived } = tripsSlice.actions;
export const { selectKept: selectKeptTrips } = tripsSlice.selectors;
export const stolenLinkReceived = (id, stolenLink) => vehiclesSlice.actions.received({ id, stolenLink });
export const { selectKept: selectKeptVehicle } = vehiclesSlice.selectors;

const asShown = ({ id, name, lat, lng, radiusM, onEnter, onExit, inside }) => ({
    id,
    name,
    lat,
    lng,
    radiusM,
    onEnter,
    onExit,
    inside,
});

const shownLimits = ({ drivingAlerts, geofences, description = null }) => ({
    drivingAlerts,
    geofences: geofences.map(asShown),
    description,
});

const shownLive = ({ id, memory, contact, heldUntil, silenceGroup, silenceDueAt, timersAtRisk, ...shown }) => shown;

/** Keeps what screens need from a vehicle's `documents`, and none of the server's working state. */
export function vehicleReceived(id, documents) {
    const { live, limits } = Object.fromEntries(documents.map((document) => [document.id, document]));
    return vehiclesSlice.actions.received({
        id,
        ...(live && { live: shownLive(live) }),
        ...(limits && { limits: shownLimits(limits) }),
    });
}
