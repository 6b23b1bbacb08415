export const road = {
    cutIgnoresSpeed: {
        check: 'cutOnlySlow',
        file: 'functions/shared/engine.js',
        swap: ['CUT_LIMIT_KMH = 20', 'CUT_LIMIT_KMH = 21'],
    },
    knotsPassForKmh: {
        check: 'cutOnlySlow',
        file: 'functions/features/hardware/traccar/forwarding.js',
        swap: ["'knots'", "'kmh'"],
    },
    cutLivesTooLong: {
        check: 'cutOnlyFresh',
        file: 'functions/shared/engine.js',
        swap: ['COMMAND_LIFE_MS = 30', 'COMMAND_LIFE_MS = 60'],
    },
    slowCommitOutlastsACut: {
        check: 'cutOnlyFresh',
        file: 'functions/features/hardware/traccar/commands.js',
        swap: ['isCut && server.clock.now()', 'false && server.clock.now()'],
    },
    cutIsRetriedLikeARestore: {
        check: 'cutOnlyOnce',
        file: 'functions/features/hardware/traccar/handover.js',
        swap: ['command.rev !== traccar.handedRev', '(command.rev !== traccar.handedRev || !traccar.status)'],
    },
    restoredEngineShowsAsCut: {
        check: 'engineAgrees',
        file: 'functions/features/vehicles/rules/engine.js',
        swap: ["cut: action === 'cut', inDoubt", "cut: engine.cut || action === 'cut', inDoubt"],
    },
    lateFixIsDropped: {
        check: 'fixKept',
        file: 'functions/features/vehicles/family.js',
        swap: ['{ changes, positions,', '{ changes, positions: fresh ? positions : [],'],
    },
    onlyTheNewestFixCrossesFences: {
        check: 'crossingTold',
        file: 'functions/features/vehicles/steps.js',
        swap: ['seeFixes(fence, previous, fixes)', 'seeFixes(fence, previous, fixes.slice(-1))'],
    },
    backlogCrossesNoFence: {
        check: 'crossingTold',
        file: 'functions/features/vehicles/steps.js',
        swap: ['    gatherLateFixes,', ''],
    },
    repeatedBacklogIsToldAgain: {
        check: 'crossingTrue',
        file: 'functions/features/vehicles/rules/geofences.js',
        swap: ['fence.crossings.some(isSame)', 'false'],
    },
    edgeIsCrossedAllDay: {
        check: 'edgeQuiet',
        file: 'functions/features/vehicles/rules/geofences.js',
        swap: ['onEdge: !isClear', 'onEdge: false'],
    },
};

export const theft = {
    towingAndJammingAreIgnored: {
        check: 'theftRings',
        file: 'functions/features/vehicles/rules/theft.js',
        swap: ['        ...sensed,', ''],
    },
    oneWildFixIsATheft: {
        check: 'theftTrue',
        file: 'functions/features/vehicles/rules/movedAway.js',
        swap: ['if (farFixes === 1) return false', 'if (farFixes === 1) return true'],
    },
    everybodyHearsOfAPrivateCar: {
        check: 'theftPrivate',
        file: 'functions/features/notifications/audience.js',
        swap: ['!device || maySee(role, device)', 'role'],
    },
};
