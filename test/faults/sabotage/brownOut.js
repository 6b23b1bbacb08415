export const brownOut = {
    newRunIsNeverFollowed: {
        check: 'runFollowed',
        stories: ['brownOuts'],
        faults: ['countersLost'],
        file: 'functions/features/devices/order.js',
        swap: ['if (isProven(run, last, now) || ', 'if (false && '],
    },
    lateReportStartsANewRun: {
        check: 'lateIgnored',
        stories: ['brownOuts'],
        faults: ['requestLate'],
        file: 'functions/features/devices/order.js',
        swap: ['if (isProven(run, last, now) || ', 'if (true || '],
    },
    ignoredReportShowsHealth: {
        check: 'healthEarned',
        stories: ['brownOuts'],
        faults: ['countersLost'],
        file: 'functions/features/devices/report.js',
        swap: ['heard: place.fresh', 'heard: true'],
    },
    equalCountersMakeARepeat: {
        check: 'entryLogged',
        stories: ['brownOuts'],
        faults: ['countersLost'],
        file: 'functions/features/locks/doorRules.js',
        swap: ['return isSameMoment(entry.at)', 'return true'],
    },
};
