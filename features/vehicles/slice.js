import { createDeviceCache } from '../devices/createDeviceCache.js';

const MAX_CACHED_VEHICLES = 20;

/** The newest `trips` of the vehicles that were opened last. */
export const tripsSlice = createDeviceCache('trips', MAX_CACHED_VEHICLES);

export const { received: tripsReceived } = tripsSlice.actions;
export const selectKeptTrips = (state, id) => tripsSlice.selectors.selectKept(state, id).trips;
