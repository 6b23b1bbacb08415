/** Faults put into the product's source as it loads, each with the check that must catch it. No file changes. */
export const SABOTAGE = {
    refusedMessageIsDropped: {
        check: 'alarmReaches',
        file: 'functions/services/outbox.js',
        swap: ["outcome === 'retrying'", 'false'],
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
    sweepSkipsLostTimers: {
        check: 'sosReaches',
        file: 'functions/services/jobs.js',
        swap: ['await runOverdueJobs(server);', ''],
    },
    phoneDropsAnUnsentSos: {
        check: 'sosReaches',
        file: 'features/sos/services/reporter.js',
        swap: ["error.reason === 'noContacts'", 'true'],
    },
    locationOutlivesAnSos: {
        check: 'sosStops',
        file: 'features/sos/services/locator.js',
        swap: ['watch === null || stop()', 'null'],
    },
    serverTakesLatePositions: {
        check: 'sosStops',
        file: 'functions/features/sos/session/ending.js',
        swap: ['endedElsewhere: true', 'endedAt: tx.now + 60000'],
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
    cutIgnoresSpeed: {
        check: 'cutOnlySlow',
        file: 'functions/shared/engine.js',
        swap: ['CUT_LIMIT_KMH = 20', 'CUT_LIMIT_KMH = 21'],
    },
    cutLivesTooLong: {
        check: 'cutOnlyFresh',
        file: 'functions/shared/engine.js',
        swap: ['COMMAND_LIFE_MS = 30', 'COMMAND_LIFE_MS = 60'],
    },
    taskThrows: {
        check: 'noError',
        file: 'functions/services/jobs.js',
        swap: ['!job || ', ''],
    },
};

let chosen;

// Node's module hooks, which `run.js` registers.
export function initialize(sabotage) {
    chosen = sabotage;
}

export async function load(url, context, loadAsUsual) {
    const loaded = await loadAsUsual(url, context);
    if (url !== new URL(`../../${chosen.file}`, import.meta.url).href) return loaded;
    const [right, wrong] = chosen.swap;
    const source = String(loaded.source);
    if (!source.includes(right)) throw new Error(`${chosen.file} no longer has "${right}". Update sabotage.js.`);
    return { ...loaded, source: source.replace(right, wrong) };
}
