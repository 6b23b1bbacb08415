import { breakIn, month } from './arming.js';
import { brownOut } from './brownOut.js';
import { checkIn } from './checkIn.js';
import { home, household, wavering } from './home.js';
import { leaving } from './leaving.js';
import { road, theft } from './road.js';
import { sos } from './sos.js';

const BY_SCENARIO = { home, household, breakIn, month, wavering, brownOut, road, theft, sos, checkIn, leaving };

/** Deliberate faults, by name. Each makes a `swap` of text in a `file`, which `check` must catch in its `scenario`. */
export const SABOTAGE = {};
for (const [scenario, faults] of Object.entries(BY_SCENARIO)) {
    for (const [name, fault] of Object.entries(faults)) SABOTAGE[name] = { ...fault, scenario };
}
