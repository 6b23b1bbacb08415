import { REFRESH_MS } from './BridgedDevice.js';
import { ROLES } from './roles/index.js';
import { MAX_FOUND, SEARCH_SEC } from '../functions/shared/bridges.js';
import { DEVICE_KINDS } from '../functions/shared/devices.js';
import { NAME_MAX_CHARS, tidy } from '../functions/shared/fields.js';
import { DAY_MS, SECOND_MS } from '../functions/shared/time.js';

const asName = (text, kind) => tidy(tidy(text ?? '').slice(0, NAME_MAX_CHARS)) || DEVICE_KINDS[kind].label;

/** A smoke and carbon monoxide alarm in one box has two roles, and is two devices in the app. */
function describeFound(through, outside, roleName) {
    const { kind, traits } = ROLES[roleName];
    return {
        ...{ id: `${through}:${roleName}:${outside.id}`, through, kind },
        ...{ name: asName(outside.name, kind), model: asName(outside.model, kind) },
        heartbeatSec: Math.min(outside.heartbeatSec * SECOND_MS + REFRESH_MS, DAY_MS) / SECOND_MS,
        ...traits?.(outside),
    };
}

/** What `npm run bridge -- list` says of one of a link's devices. */
export const listingOf = ({ name, roles }) => ({ name, kinds: roles.map((roleName) => ROLES[roleName].kind) });

/** Says which devices the `links` could add to the app, and runs the owner's searches for more. */
export class DeviceFinder {
    /** The `{ id, status, reason }` of the latest search, or null. */
    progress = null;

    #links;
    #log;
    #searching = null;

    constructor({ links, log }) {
        this.#links = links;
        this.#log = log;
    }

    /** All that the links can see, less the devices whose found ids are in `added`. */
    foundExcept(added) {
        const found = Object.entries(this.#links).flatMap(([through, { devices }]) =>
            devices.flatMap((outside) => outside.roles.map((roleName) => describeFound(through, outside, roleName))),
        );
        return found.filter(({ id }) => !added.has(id)).slice(0, MAX_FOUND);
    }

    /** Resolves when the search has ended. A new search ends the one before it. */
    async search({ id, through, ...details }) {
        this.stop();
        const searching = (this.#searching = new AbortController());
        const timer = setTimeout(() => searching.abort(), SEARCH_SEC * SECOND_MS).unref();
        this.progress = { id, status: 'running' };
        let outcome;
        try {
            const found = await this.#links[through].search({ ...details, limitSec: SEARCH_SEC }, searching.signal);
            outcome = found.length > 0 ? { status: 'done' } : { status: 'failed', reason: 'notFound' };
        } catch (error) {
            this.#log(`looking for a device through ${through}`, error);
            outcome = { status: 'failed', reason: typeof error.reason === 'string' ? error.reason : 'fault' };
        }
        clearTimeout(timer);
        if (this.#searching === searching) this.progress = { id, ...outcome };
    }

    stop() {
        this.#searching?.abort();
    }
}
