export const home = {
    refusedMessageIsDropped: {
        check: 'alarmReaches',
        stories: ['alarms'],
        faults: ['providerDown', 'providerRefuses'],
        file: 'functions/services/outboxRules.js',
        swap: ['now < giveUpAt', 'false'],
    },
    overtakenAlarmIsIgnored: {
        check: 'alarmReaches',
        stories: ['alarms'],
        faults: ['networkDown', 'requestLost', 'requestLate'],
        file: 'functions/features/detectors/alarmRules.js',
        swap: ['return untold ?', 'return false ?'],
    },
    silenceClearsAnAlarm: {
        check: 'alarmStands',
        stories: ['alarms'],
        faults: ['networkDown', 'requestLost', 'powerCut'],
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
        file: 'functions/features/incidents/ladder.js',
        swap: [
            'if (textDueAt(person) <= now) {\n',
            `if (textDueAt(person) <= now && incident.status !== 'active') {
                incident = changePerson(incident, person.id, () => ({ textAt: null }));
            } else if (textDueAt(person) <= now) {`,
        ],
    },
    seenAlarmWakesTheNeighbour: {
        check: 'neighbourSpared',
        file: 'functions/features/incidents/ladder.js',
        swap: ['incident.people.some((other) => hasSeen(incident, other))', 'false'],
    },
    allClearIsForgotten: {
        check: 'allClearGiven',
        file: 'functions/features/incidents/ladder.js',
        swap: ['...(owedAllClear ?', '...(false ?'],
    },
    lateRetryRingsForAClearedAlarm: {
        check: 'messageTrue',
        stories: ['alarms'],
        faults: ['providerDown', 'providerRefuses'],
        file: 'functions/shared/incidents.js',
        swap: ["if (incident.status === 'active') return alarmNotice", 'if (!incident.endedAt) return alarmNotice'],
    },
    passedFaultIsStillTold: {
        check: 'messageTrue',
        stories: ['alarms'],
        faults: ['providerDown', 'providerRefuses'],
        file: 'functions/features/notifications/emit.js',
        swap: ['(holds && !holds(subject, event, tx.now))', 'false'],
    },
    oldAnswerConfirmsAPin: {
        check: 'pinAgrees',
        stories: ['guestPins'],
        file: 'functions/features/locks/pinRules.js',
        swap: ['rev !== pin.asked.rev || isSettled(pin)', '((rev = pin.asked.rev), isSettled(pin))'],
    },
    weeklyHoursAreNotSent: {
        check: 'pinOpensAsShown',
        stories: ['guestPins'],
        file: 'functions/features/locks/pinRules.js',
        swap: ['...(weekly && {', '...(false && {'],
    },
    nightShiftEndsAtMidnight: {
        check: 'pinOpensAsShown',
        stories: ['guestPins'],
        file: 'functions/shared/weeklyHours.js',
        swap: ['(index - 1) * DAY_MS', 'index * DAY_MS'],
    },
    oneTimeLimitIsNotSent: {
        check: 'pinOpensOnce',
        stories: ['guestPins'],
        file: 'functions/features/locks/pinRules.js',
        swap: ['...(once && { once })', '...{}'],
    },
    useIsKnownOnlyFromTheLog: {
        check: 'pinOpensOnce',
        stories: ['guestPins'],
        faults: ['powerCut'],
        file: 'functions/features/locks/pinSync.js',
        swap: ['!state.usedPins?.includes(pin.id)', 'true'],
    },
    silenceMeansAbsent: {
        check: 'absenceTrue',
        stories: ['arrivals'],
        faults: ['networkDown', 'requestLost', 'powerCut'],
        file: 'functions/features/locks/arrivalRules.js',
        swap: ['lock.logKnownTo >= deadline', 'true'],
    },
    commitIgnoresARace: {
        check: 'pinAgrees',
        stories: ['guestPins'],
        faults: ['commitStalls'],
        file: 'functions/services/transact.js',
        swap: ['store.commit(writes)', 'store.commit(writes.map(({ seen, ...write }) => write))'],
    },
    taskThrows: {
        check: 'noError',
        faults: ['timerDoubled'],
        file: 'functions/services/jobs.js',
        swap: ['job?.dueAt', 'job.dueAt'],
    },
};

export const household = {
    staffAreNotRung: {
        check: 'memberReached',
        file: 'functions/features/notifications/audience.js',
        swap: ['maySee(role, device))', "role !== 'staff')"],
    },
    waitingAlarmFollowsSomebodyOut: {
        check: 'outsiderShutOut',
        file: 'functions/features/incidents/alerts.js',
        swap: ['!isToBeSent(incident, audience, recipient) || !isStillOwed', '!isStillOwed'],
    },
    rulesForgetThatSomebodyLeft: {
        check: 'outsiderShutOut',
        file: 'functions/features/homes/members.js',
        swap: ['await saveMembership(tx, home, member.id, null);', ''],
    },
};

export const wavering = {
    ringsRepeatWithoutLimit: {
        check: 'notFlooded',
        stories: ['alarms'],
        file: 'functions/features/incidents/ladder.js',
        swap: ['rings < MOST_RINGS_WITH_REPEATS ? rungAt + RING_GAP_MS : Infinity', 'rungAt + RING_GAP_MS / 6'],
    },
    everyRoundIsTexted: {
        check: 'notFlooded',
        stories: ['alarms'],
        file: 'functions/features/incidents/ladder.js',
        swap: ['person.texts - person.textsDropped < MOST_ALARM_TEXTS && !person.textStands', 'true'],
    },
    everyFaultIsTold: {
        check: 'notFlooded',
        stories: ['alarms'],
        file: 'functions/features/notifications/emit.js',
        swap: ['if (!quietMs) return true;', 'return true;'],
    },
};
