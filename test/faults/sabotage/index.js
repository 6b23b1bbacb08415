import { checkIn } from './checkIn.js';
import { home, household, wavering } from './home.js';
import { leaving } from './leaving.js';
import { road } from './road.js';
import { sos } from './sos.js';

/** Deliberate faults, by name. Each makes a `swap` of text in a `file`, which `check` must catch in its `scenario`. */
export const SABOTAGE = {};
for (const [scenario, faults] of Object.entries({ home, household, wavering, road, sos, checkIn, leaving })) {
    for (const [name, fault] of Object.entries(faults)) SABOTAGE[name] = { ...fault, scenario };
}
