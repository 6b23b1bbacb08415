import { breakIn, month } from './arming.js';
import { bridge } from './bridge.js';
import { brownOut } from './brownOut.js';
import { checkIn } from './checkIn.js';
import { home, household, wavering } from './home.js';
import { leaving } from './leaving.js';
import { road, theft } from './road.js';
import { sos } from './sos.js';

const BY_SCENARIO = { home, household, breakIn, month, wavering, brownOut, road, theft, sos, checkIn, leaving, bridge };

/**
 * Deliberate faults, by name. Each is a `swap` of text inside a function of `file`, which `check` must catch in its
 * `scenario`. To be caught sooner, it may name the only `stories` that it needs, and `faults` to have at their worst.
 */
export const SABOTAGE = {};
for (const [scenario, faults] of Object.entries(BY_SCENARIO)) {
    for (const [name, fault] of Object.entries(faults)) {
        if (name in SABOTAGE) throw new Error(`Two sabotages are named ${name}.`);
        SABOTAGE[name] = { ...fault, scenario };
    }
}
