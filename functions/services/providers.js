import { initializeApp } from 'firebase-admin/app';

import { SECOND_MS } from '../shared/time.js';

export const PROVIDER_LIMIT_MS = 5 * SECOND_MS;

/** The methods of each provider that an operator supplies. `docs/deploying.md` says what each must do. */
const PROVIDER_METHODS = { sms: ['send'], push: ['send'], mediaStore: ['put', 'get', 'delete'] };
export const PROVIDER_ROLES = Object.keys(PROVIDER_METHODS);

const FUNCTIONS_FOLDER = new URL('..', import.meta.url);

async function importProviders(name) {
    // The module may call `getMessaging()` or `getStorage()` as it loads.
    initializeApp();
    try {
        return await import(name.startsWith('.') ? new URL(name, FUNCTIONS_FOLDER) : name);
    } catch (cause) {
        throw new Error(`The setting MAIGADI_PROVIDERS names ${name}, which did not load: ${cause.message}`, { cause });
    }
}

/** Gives the `providers` that the module `name` exports, and the names of those `missing` from it. */
export async function loadProviders(name) {
    const exported = name ? await importProviders(name) : {};
    const given = PROVIDER_ROLES.filter((role) => exported[role]);

    const lacking = given.flatMap((role) =>
        PROVIDER_METHODS[role]
            .filter((method) => typeof exported[role][method] !== 'function')
            .map((method) => `${role}.${method}`),
    );
    if (lacking.length > 0) throw new Error(`The providers in ${name} lack ${lacking.join(', ')}.`);

    return {
        providers: Object.fromEntries(given.map((role) => [role, exported[role]])),
        missing: PROVIDER_ROLES.filter((role) => !given.includes(role)),
    };
}
