export const brownOut = {
    newRunIsNeverFollowed: {
        check: 'runFollowed',
        file: 'functions/features/devices/order.js',
        swap: ['if (isProven(run, last, now) || ', 'if (false && '],
    },
    lateReportStartsANewRun: {
        check: 'lateIgnored',
        file: 'functions/features/devices/order.js',
        swap: ['if (isProven(run, last, now) || ', 'if (true || '],
    },
    ignoredReportShowsHealth: {
        check: 'healthEarned',
        file: 'functions/features/devices/report.js',
        swap: ['heard: place.fresh', 'heard: true'],
    },
    equalCountersMakeARepeat: {
        check: 'entryLogged',
        file: 'functions/features/locks/doorRules.js',
        swap: ['return isSameMoment(entry.at)', 'return true'],
    },
};
