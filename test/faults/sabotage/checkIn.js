export const checkIn = {
    onlyOneContactHearsOfAMiss: {
        check: 'checkInReaches',
        file: 'functions/features/sos/checkIn.js',
        swap: ['.contacts.map', '.contacts.slice(0, 1).map'],
    },
    graceIsCutShort: {
        check: 'checkInQuiet',
        file: 'functions/features/sos/checkIn.js',
        swap: ['alertAt: now + CHECK_IN_GRACE_MS', 'alertAt: now + CHECK_IN_GRACE_MS - 30000'],
    },
};
