export const leaving = {
    erasureIsNeverResumed: {
        check: 'deletionFinishes',
        stories: ['sos', 'duress', 'evidence', 'deletion'],
        faults: ['timerLost'],
        file: 'functions/services/jobs.js',
        swap: ['page.map(run)', '[].map(run)'],
    },
    deletionTakesTheWarningAlong: {
        check: 'duressReaches',
        stories: ['sos', 'duress', 'evidence', 'deletion'],
        file: 'functions/features/contacts/duressWarnings.js',
        swap: ['ownerId: null, expiresAt', 'expiresAt'],
    },
    lateUploadOutlivesTheAccount: {
        check: 'deletionFinishes',
        stories: ['sos', 'duress', 'evidence', 'deletion'],
        faults: ['providerSlow'],
        file: 'functions/features/account/erasure.js',
        swap: ['data.type === EVIDENCE_TASK', 'false'],
    },
};
