export const sos = {
    sweepSkipsLostTimers: {
        check: 'sosReaches',
        file: 'functions/services/jobs.js',
        swap: ['due.map(', '[].map('],
    },
    phoneDropsAnUnsentSos: {
        check: 'sosReaches',
        file: 'features/sos/services/reporter.js',
        swap: ["error.reason === 'noContacts'", 'true'],
    },
    alertOutlivesItsSos: {
        check: 'messageTrue',
        file: 'functions/features/sos/session/contactTexts.js',
        swap: ["return session?.status === 'active' ?", 'return session ?'],
    },
    endedTextFollowsAWarning: {
        check: 'messageTrue',
        file: 'functions/features/sos/session/contactTexts.js',
        swap: ['isFirstText ? standing : null', '{ body: endedText(facts, tx.now) }'],
    },
    testTextFollowsAnSos: {
        check: 'messageTrue',
        file: 'functions/features/contacts/drill.js',
        swap: [' || alertedSince(news, vault, phone)', ''],
    },
    noAnswerCountsAsARefusal: {
        check: 'notFlooded',
        file: 'functions/services/delivery.js',
        swap: ["{ answer: 'unanswered', late }", "{ answer: 'refused' }"],
    },
    locationOutlivesAnSos: {
        check: 'sosStops',
        file: 'features/sos/services/locator.js',
        swap: ['!session && watch !== null', 'false'],
    },
    serverTakesLatePositions: {
        check: 'sosStops',
        file: 'functions/features/sos/session/lifecycle.js',
        swap: ['endedElsewhere: true', 'endedAt: tx.now + 60000'],
    },
    deletedSosComesBack: {
        check: 'sosStops',
        file: 'functions/features/sos/session/report.js',
        swap: ['if (sender) return null;', ''],
    },
    phoneForgetsTheSeal: {
        check: 'duressReaches',
        file: 'features/sos/slice.js',
        swap: ['state.session.seal = seal;', ''],
    },
    everySealIsDuress: {
        check: 'duressMeant',
        file: 'functions/features/safetyPin/hashes.js',
        swap: ['=== seal', "!== ''"],
    },
    sessionRecordsDuress: {
        check: 'duressHidden',
        file: 'functions/features/sos/session/lifecycle.js',
        swap: ['const session = { ...told,', 'const session = { underThreat, ...told,'],
    },
    failedUploadIsDropped: {
        check: 'evidenceKept',
        file: 'features/sos/services/evidenceQueue.js',
        swap: ["'dropped' : null", "'dropped' : 'dropped'"],
    },
    robberDeletesTheEvidence: {
        check: 'evidenceHeld',
        file: 'functions/features/sos/session/retention.js',
        swap: ['if (!until) return null;', 'return null;'],
    },
    lateUploadOutlivesDeletion: {
        check: 'evidenceErased',
        file: 'functions/features/sos/session/retention.js',
        swap: ['record || !deleted', '!deleted'],
    },
};
