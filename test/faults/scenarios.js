import { alarms } from './stories/alarms.js';
import { arrivals } from './stories/arrivals.js';
import { breakIns } from './stories/breakIns.js';
import { brownOuts } from './stories/brownOuts.js';
import { checkIns } from './stories/checkIns.js';
import { deletion } from './stories/deletion.js';
import { duress } from './stories/duress.js';
import { engineCuts } from './stories/engineCuts.js';
import { evidence } from './stories/evidence.js';
import { geofences } from './stories/geofences.js';
import { guestPins } from './stories/guestPins.js';
import { hookAlarms } from './stories/hookAlarms.js';
import { members } from './stories/members.js';
import { neighbour } from './stories/neighbour.js';
import { sos } from './stories/sos.js';
import { sparePhone } from './stories/sparePhone.js';
import { thefts } from './stories/thefts.js';
import { traccarCuts } from './stories/traccarCuts.js';

/**
 * Seeds take these in turn. Each story sets its part of the household going, in this order. It may give a `lastCheck`,
 * which waits while any story `isBusy()`, and is skipped after the account's deletion unless it `outlivesAccount`.
 *
 * The scenarios check that:
 *
 * - home, wavering: every alarm reaches people, stands until cleared and gets its all-clear. A PIN opens the door
 *   exactly as shown, and nobody who came in is called absent
 * - household: members get every alarm, and outsiders get nothing
 * - breakIn: every armed trigger rings every member, and the sirens start and stop
 * - brownOut: counters that fall back are followed, and no late report passes for the newest
 * - road: no cut is sent at speed, late or twice. Each position and crossing counts once
 * - theft: every theft rings only those who are shown the car, and drift never rings
 * - sos: every SOS and duress warning reaches every contact, duress stays hidden, and evidence is erased on time
 * - checkIn: contacts are texted exactly when a check-in is missed
 * - leaving: nothing is left of a deleted account
 * - bridge, which runs only when it is named: the bridge neither loses nor invents an alarm
 * - month, likewise: thirty days of family life and power cuts ring nobody
 *
 * In all of them, every message is true when it is sent, nobody is flooded, and only the injected faults are logged.
 * `world/weather.js` lists those faults. The phone's storage never fails.
 *
 * To cover a feature, add a file to `stories/` and list it here. Then give each new check an entry in `sabotage/`,
 * which is a deliberate fault that the check must catch in `npm test -- sabotage`. A change to the code may alter a
 * seed, so keep each fault that you find as an ordinary test.
 */
export const SCENARIOS = [
    { name: 'home', stormMin: 4, stories: [alarms, hookAlarms, neighbour, guestPins, arrivals] },
    { name: 'household', stormMin: 6, stories: [alarms, hookAlarms, members, neighbour] },
    { name: 'breakIn', stormMin: 6, stories: [breakIns] },
    { name: 'wavering', stormMin: 20, stories: [alarms, hookAlarms, neighbour] },
    { name: 'brownOut', stormMin: 4, stories: [brownOuts, guestPins, engineCuts] },
    { name: 'road', stormMin: 4, stories: [engineCuts, traccarCuts, sparePhone, geofences] },
    { name: 'theft', stormMin: 6, stories: [thefts] },
    { name: 'sos', stormMin: 5, stories: [sos, duress, evidence] },
    { name: 'checkIn', stormMin: 70, stories: [checkIns, duress] },
    {
        name: 'leaving',
        stormMin: 3,
        stories: [alarms, neighbour, guestPins, traccarCuts, sos, duress, evidence, deletion],
    },
];

export const scenarioOf = (seed) => SCENARIOS[(seed - 1) % SCENARIOS.length];
