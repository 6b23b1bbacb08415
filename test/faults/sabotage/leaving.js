export const leaving = {
    erasureIsNeverResumed: {
        check: 'deletionFinishes',
        file: 'functions/services/jobs.js',
        swap: ['due.map(', '[].map('],
    },
    deletionTakesTheWarningAlong: {
        check: 'duressReaches',
        file: 'functions/features/contacts/duressWarnings.js',
        swap: ['ownerId: null, expiresAt', 'expiresAt'],
    },
    lateUploadOutlivesTheAccount: {
        check: 'deletionFinishes',
        file: 'functions/features/account/erasure.js',
        swap: ['data.type === EVIDENCE_TASK', 'false'],
    },
};
