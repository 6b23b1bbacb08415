export const breakIn = {
    entryDelayHasNoTimer: {
        check: 'breakInRings',
        file: 'functions/features/arming/triggers.js',
        swap: ['if (sorted.pending.length > 0) {', 'if (false) {'],
    },
    staffSleepThroughABreakIn: {
        check: 'breakInRings',
        file: 'functions/shared/homes.js',
        swap: ["...unnamed, shownTo: 'everybody'", '...unnamed'],
    },
    awayRingsAtOnce: {
        check: 'breakInTrue',
        file: 'functions/features/arming/triggerRules.js',
        swap: ['now + ENTRY_MS', 'now'],
    },
    sirensAreNeverStopped: {
        check: 'sirenFollows',
        file: 'functions/features/incidents/sirens.js',
        swap: ['if (ends.length > 0)', 'if (false)'],
    },
};

export const month = {
    lateTriggerCountsAsNew: {
        check: 'familyLifeIsQuiet',
        file: 'functions/features/sensors/triggerReports.js',
        swap: ['now - Math.round(ageMs)', 'now'],
    },
};
