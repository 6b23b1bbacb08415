export const home = {
    refusedMessageIsDropped: {
        check: 'alarmReaches',
        file: 'functions/services/outboxRules.js',
        swap: ['now < giveUpAt', 'false'],
    },
    overtakenAlarmIsIgnored: {
        check: 'alarmReaches',
        file: 'functions/features/detectors/alarmRules.js',
        swap: ['return untold ?', 'return false ?'],
    },
    silenceClearsAnAlarm: {
        check: 'alarmStands',
        file: 'functions/features/detectors/alarmRules.js',
        swap: ["? 'alarm' : 'offline'", "? 'offline' : 'offline'"],
    },
    lostClearHidesAnAlarm: {
        check: 'hookAlarmReaches',
        file: 'functions/features/hardware/alarmHook.js',
        swap: ['missedClear ?', 'false ?'],
    },
    testEndsAnAlarm: {
        check: 'alarmStands',
        file: 'functions/features/detectors/alarmRules.js',
        swap: ["testing && state.status === 'alarm'", 'false'],
    },
    neighbourHearsOnlyOfAStandingAlarm: {
        check: 'neighbourTold',
        file: 'functions/features/detectors/neighbour.js',
        swap: ['!device?.detector.neighbourDueAt', "device?.detector.status !== 'alarm'"],
    },
    seenAlarmWakesTheNeighbour: {
        check: 'neighbourSpared',
        file: 'functions/features/detectors/alarmRules.js',
        swap: ['textDueAt: null, neighbourDueAt: null }', 'textDueAt: null }'],
    },
    oldAnswerConfirmsAPin: {
        check: 'pinAgrees',
        file: 'functions/features/locks/pinRules.js',
        swap: ['rev !== pin.asked.rev || isSettled(pin)', '((rev = pin.asked.rev), isSettled(pin))'],
    },
    commitIgnoresARace: {
        check: 'pinAgrees',
        file: 'functions/services/transact.js',
        swap: ['store.commit(writes)', 'store.commit(writes.map(({ path, data }) => ({ path, data })))'],
    },
    taskThrows: {
        check: 'noError',
        file: 'functions/services/jobs.js',
        swap: ['!job || ', ''],
    },
};
