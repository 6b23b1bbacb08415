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
