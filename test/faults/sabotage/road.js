export const road = {
    cutIgnoresSpeed: {
        check: 'cutOnlySlow',
        stories: ['engineCuts'],
        file: 'functions/features/vehicles/rules/cutSafety.js',
        swap: ["> CUT_LIMIT_KMH) return 'tooFast'", "<= CUT_LIMIT_KMH + 1) return 'safe'"],
    },
    knotsPassForKmh: {
        check: 'cutOnlySlow',
        stories: ['traccarCuts'],
        file: 'functions/features/hardware/traccar/forwarding.js',
        swap: ["'knots'", "'kmh'"],
    },
    cutLivesTooLong: {
        check: 'cutOnlyFresh',
        stories: ['traccarCuts'],
        faults: ['networkDown', 'requestLost', 'replyLost'],
        file: 'functions/features/vehicles/rules/engine.js',
        swap: ['command.at + COMMAND_LIFE_MS', 'command.at + 2 * COMMAND_LIFE_MS'],
    },
    slowCommitOutlastsACut: {
        check: 'cutOnlyFresh',
        stories: ['traccarCuts'],
        file: 'functions/features/hardware/traccar/commands.js',
        swap: ['isCut && server.clock.now()', 'false && server.clock.now()'],
    },
    cutIsRetriedLikeARestore: {
        check: 'cutOnlyOnce',
        stories: ['traccarCuts'],
        faults: ['providerSlow', 'providerDown'],
        file: 'functions/features/hardware/traccar/sendingRules.js',
        swap: ['command.rev !== traccar.handedRev', '(command.rev !== traccar.handedRev || !traccar.status)'],
    },
    restoredEngineShowsAsCut: {
        check: 'engineAgrees',
        stories: ['engineCuts'],
        file: 'functions/features/vehicles/rules/engine.js',
        swap: ["cut: action === 'cut', inDoubt", "cut: engine.cut || action === 'cut', inDoubt"],
    },
    lateFixIsDropped: {
        check: 'fixKept',
        stories: ['sparePhone'],
        faults: ['networkDown', 'requestLost', 'requestLate'],
        file: 'functions/features/vehicles/family.js',
        swap: ['{ changes, positions,', '{ changes, positions: fresh ? positions : [],'],
    },
    onlyTheNewestFixCrossesFences: {
        check: 'crossingTold',
        stories: ['geofences'],
        file: 'functions/features/vehicles/steps.js',
        swap: ['seeFixes(fence, previous, fixes)', 'seeFixes(fence, previous, fixes.slice(-1))'],
    },
    backlogCrossesNoFence: {
        check: 'crossingTold',
        stories: ['geofences'],
        file: 'functions/features/vehicles/steps.js',
        swap: ['late.length === 0 || geofences.length === 0', 'true'],
    },
    repeatedBacklogIsToldAgain: {
        check: 'crossingTrue',
        stories: ['geofences'],
        faults: ['replyLost', 'requestRepeated'],
        file: 'functions/features/vehicles/rules/geofences.js',
        swap: ['fence.crossings.some(isSame)', 'false'],
    },
    edgeIsCrossedAllDay: {
        check: 'edgeQuiet',
        stories: ['geofences'],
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
