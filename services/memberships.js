/** This person's place in other people's homes. The server keeps it on their profile. */
import { observe } from './observe.js';
import { selectProfile } from './session.js';
import { may } from '../functions/shared/homes.js';

const NONE = {};

/** By home: `{ ownerId, role }`. */
export const selectMemberships = (state) => selectProfile(state)?.memberships ?? NONE;

/**
 * The role for a home, or for something that names one in `homeId`, such as a device or an incident. The phone holds
 * nothing of a home that it has left, so whatever is in none of the `memberships` is this person's own.
 */
export const roleFor = (memberships, thing) => memberships[thing.homeId ?? thing.id]?.role ?? 'owner';

export const selectRole = (state, thing) => roleFor(selectMemberships(state), thing);

export const selectMay = (state, thing, permission) => may(selectRole(state, thing), permission);

/**
 * Calls `start({ homeId, ownerId, role })` for each membership, and the function that it gives when that ends. A change
 * of role stops it and starts it again. Returns the function that stops them all.
 */
export function followMemberships(store, start) {
    const running = new Map();

    function follow(memberships) {
        for (const [homeId, { role, stop }] of running) {
            if (memberships[homeId]?.role === role) continue;
            running.delete(homeId);
            stop?.();
        }
        for (const [homeId, { ownerId, role }] of Object.entries(memberships)) {
            if (!running.has(homeId)) running.set(homeId, { role, stop: start({ homeId, ownerId, role }) });
        }
    }

    const stopObserving = observe(store, selectMemberships, follow);
    return () => {
        stopObserving();
        follow(NONE);
    };
}
