import { SECOND_MS } from '../../../functions/shared/time.js';

/** The odds of each fault at each chance that it gets, at its worst. */
export const WORST_ODDS = {
    requestLost: 0.3,
    requestRepeated: 0.3,
    requestLate: 0.3,
    replyLost: 0.3,
    replyLate: 0.3,
    networkDown: 0.08,
    providerDown: 0.3,
    providerRefuses: 0.5,
    providerSlow: 0.4,
    gatewaySluggish: 0.15,
    timerLost: 0.8,
    timerDoubled: 0.5,
    timerLate: 0.5,
    sweepMissed: 0.5,
    storeSlow: 0.1,
    storeFails: 0.03,
    commitStalls: 0.1,
    commitRepeated: 0.05,
    crash: 0.04,
    clockWrong: 0.15,
    powerCut: 0.1,
    countersLost: 0.1,
    appKilled: 0.3,
};

const LONGEST_OUTAGE_MS = 90 * SECOND_MS;

export class InjectedFault extends Error {
    name = 'InjectedFault';
}

/** What a dead process gives whoever waits for it. */
export const never = () => new Promise(() => {});

/** Decides when faults strike. Each seed has its own mix, since a fault that is always on hides those behind it. */
export function createWeather({ dice, time, note }, worstFaults) {
    const odds = Object.fromEntries(
        Object.entries(WORST_ODDS).map(([fault, worst]) => [fault, worst * dice.pick([0, 0.3, 1])]),
    );
    for (const fault of worstFaults) odds[fault] = WORST_ODDS[fault];
    const outageEnds = new Map();

    const weather = {
        stormy: false,
        struck: {},
        // A story may narrow this to the faults that its checks can hold under.
        possible: new Set(Object.keys(WORST_ODDS)),

        strikes(fault, victim) {
            if (!weather.stormy || !weather.possible.has(fault) || !dice.chance(odds[fault])) return false;
            weather.struck[fault] = (weather.struck[fault] ?? 0) + 1;
            note(`FAULT ${fault}: ${victim}`);
            return true;
        },

        /** A fault that lasts a while once it has struck. */
        holds(fault, victim) {
            if (weather.stormy && outageEnds.get(victim) > time.now()) return true;
            if (!weather.strikes(fault, victim)) return false;
            outageEnds.set(victim, time.now() + dice.between(0, LONGEST_OUTAGE_MS));
            return true;
        },

        delayMs: (fault, victim, worstMs) => dice.between(1, weather.strikes(fault, victim) ? worstMs : 40),

        /** Seconds, minutes, an hour or years, ahead or behind. */
        clockErrorMs: () => dice.pick([-1, 1]) * dice.between(1, dice.pick([25, 300, 3600, 3e8])) * SECOND_MS,
    };
    return weather;
}
