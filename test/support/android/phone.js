/**
 * An Android 16 phone for Jest, on which the real SOS runner and the real wrappers in `services/phone/` run. It was
 * written from the libraries' native source and Android's documentation, and names the file behind each rule. It shows
 * that the app obeys those rules, and not that a handset has no others.
 */
import { setImmediate as settle } from 'node:timers/promises';

import { nativeLibraries } from './nativeLibraries.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const STEP_MS = 500;
const FIX_EVERY_MS = 5 * SECOND_MS;
const EVERY_PERMISSION = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'RECORD_AUDIO',
];

// These three are from expo-task-manager's TaskService.java.
const JOB_LIMIT_MS = 15 * SECOND_MS;
const EXPO_TASK_LIMIT_MS = 10 * MINUTE_MS;
const CLOSE_HEADLESS_AFTER_MS = 2 * SECOND_MS;
// These two are guesses: what a job that returns at once costs, and the quota of an app that is seldom opened.
const QUICK_JOB_MS = 50;
const JOB_QUOTA_MS = 10 * MINUTE_MS;

const replaced = [];

/** A Jest spy would do, but it records every call, and hours of an SOS read the clock a great many times. */
function replaceForTest(holder, name, standIn) {
    replaced.unshift({ holder, name, original: holder[name] });
    holder[name] = standIn;
}

afterEach(() => {
    for (const { holder, name, original } of replaced.splice(0)) holder[name] = original;
});

/** Loads the app's JavaScript afresh, as a new process does, over what the last one had stored. */
function loadApp(phone, app) {
    jest.resetModules();
    for (const [name, load] of Object.entries(nativeLibraries(phone, app))) jest.doMock(name, load);
    jest.doMock('../../../services/server.js', () => ({ callSos: phone.server.call }));

    const services = { battery: { percent: async () => 64 }, files: phone.files, mediaStore: phone.server.mediaStore };
    for (const file of ['audioRecorder.js', 'foregroundService.js', 'homeScreen.jsx', 'location.js']) {
        Object.assign(services, require(`../../../services/phone/${file}`));
    }
    require('../../../services/platform.js').provide({ ...services, logger: phone.logger });

    const sos = require('../../../features/sos/slice.js');
    const { runSos, tapSos } = require('../../../features/sos/services/runSos.js');
    const store = require('@reduxjs/toolkit').configureStore({
        reducer: {
            sos: sos.sosSlice.reducer,
            evidence: require('../../../features/sos/evidenceSlice.js').evidenceSlice.reducer,
            contacts: (state = { list: [{ id: 'ada' }], updatedAt: 1 }) => state,
            connection: (state = { hasNetwork: true }) => state,
            session: (state = {}) => state,
        },
        preloadedState: phone.stored && JSON.parse(JSON.stringify(phone.stored)),
        middleware: () => [],
    });
    store.subscribe(() => phone.app === app && (phone.stored = store.getState()));
    Object.assign(app, {
        services,
        tapSos: () => tapSos(store),
        dispatch: (name, value) => store.dispatch(sos[name](value)),
    });
    // Reading storage takes a moment, so Android's first calls arrive before the runner has started.
    phone.soon(() => phone.app === app && phone.signedIn && (app.signOut = runSos({ store })));
}

function createServer(phone) {
    const server = { reachable: true, tries: [], heard: [], evidence: [], mediaStore: { put: async () => {} } };
    server.call = async (action, input) => {
        if (action === 'sos.report') server.tries.push(input);
        if (!server.reachable) throw Object.assign(new Error('Offline'), { reason: 'offline' });
        if (action === 'sos.report') server.heard.push({ ...input, heardAt: phone.now });
        else if (input.uploaded) server.evidence.push(input);
        return { status: input.status, texts: {}, storagePath: input.id };
    };
    return server;
}

export function createAndroidPhone({ without = [], ...settings } = {}) {
    const mainThread = [];
    const phone = {
        now: Date.UTC(2027, 0, 8, 21),
        permissions: new Set(EVERY_PERMISSION.filter((name) => !without.includes(name))),
        ...{ signedIn: true, hasFix: true, batteryUnrestricted: false, jobQuotaMs: JOB_QUOTA_MS, ...settings },
        // What the system holds for the app, which outlasts its process.
        ...{ service: null, locationTask: false, widget: null, shortcuts: [], storage: new Map(), sizes: new Map() },
        ...{ app: null, activity: null, onScreen: false, launches: 0, buzzes: [], otherNotifications: [] },

        soon: (step) => mainThread.push(step),

        launch() {
            if (phone.app) return phone.app;
            phone.launches++;
            const listeners = { change: new Set(), url: new Set(), shortcut: new Set() };
            phone.app = { listeners, timers: new Set(), providers: new Map(), tasks: new Set(), jobs: new Set() };
            Object.assign(phone.app, { recorders: [], latestUrl: phone.activity?.url ?? null });
            loadApp(phone, phone.app);
            return phone.app;
        },

        /** Opens the app. `intent` is `{ url }` or `{ shortcut }`, as the launcher or any other app can send it. */
        open(intent = {}) {
            const { app, activity } = phone;
            phone.activity ??= intent;
            // ReactHostImpl.kt drops a new intent until the app has loaded. Expo's LinkingReactActivityLifecycleListener
            // still notes its link.
            if (app && activity && intent.url) app.listeners.url.forEach((hear) => hear(intent));
            if (app && activity && intent.shortcut) app.listeners.shortcut.forEach((hear) => hear(intent.shortcut));
            phone.launch().latestUrl = intent.url ?? phone.app.latestUrl;
            phone.show(true);
        },

        show(onScreen) {
            phone.onScreen = onScreen;
            phone.app.listeners.change.forEach((hear) => hear(onScreen ? 'active' : 'background'));
            phone.app.recorders.forEach((recorder) => recorder.followScreen(onScreen));
        },

        pocket: () => phone.show(false),

        swipeAway() {
            phone.pocket();
            phone.activity = null;
        },

        /** Kills the process. HeadlessJsTaskService.kt asks for its intent again, which a restart of the phone forgets. */
        kill({ restartsService = true } = {}) {
            const { service } = phone;
            Object.assign(phone, { app: null, onScreen: false, service: null });
            if (service && restartsService) phone.soon(() => phone.runService(service));
            if (!restartsService) phone.activity = null;
        },

        /** As AppRegistryImpl.js and HeadlessJsTaskService.kt do: the service stops when it has no task running. */
        async runService(options) {
            phone.service = options;
            const app = phone.launch();
            const task = app.providers.get(options.taskName)?.()() ?? Promise.resolve();
            app.tasks.add(task);
            await task;
            app.tasks.delete(task);
            if (app === phone.app && app.tasks.size === 0) phone.service = null;
        },

        mayLocate: () =>
            phone.permissions.has('ACCESS_COARSE_LOCATION') &&
            (phone.onScreen ||
                phone.permissions.has('ACCESS_BACKGROUND_LOCATION') ||
                Boolean(phone.service?.foregroundServiceType.includes('location'))),

        position: () => ({ coords: { latitude: 6.45, longitude: 3.39, accuracy: 9 }, timestamp: phone.now }),

        async pass(spanMs) {
            await runMainThread();
            for (let passedMs = 0; passedMs < spanMs; passedMs += STEP_MS) {
                phone.now += STEP_MS;
                if (phone.now % FIX_EVERY_MS === 0) deliverPosition();
                if (phone.app) advance(phone.app);
                await runMainThread();
            }
        },
    };

    async function runMainThread() {
        do {
            mainThread.splice(0).forEach((step) => step());
            await settle();
        } while (mainThread.length > 0);
    }

    /** As TaskManagerUtils.java and TaskService.java do: each position is a job, and one over the quota is dropped. */
    async function deliverPosition() {
        if (!phone.locationTask || !phone.hasFix || phone.jobQuotaMs <= 0) return;
        phone.jobQuotaMs -= QUICK_JOB_MS;
        const app = phone.app ?? Object.assign(phone.launch(), { startedByExpo: true });
        const job = { at: phone.now };
        if (app.jobs.size === 0) app.jobsBegunAt = phone.now;
        app.jobs.add(job);
        await app.onLocations({ data: { locations: [phone.position()] } });
        app.jobs.delete(job);
        app.jobEndedAt = phone.now;
    }

    function advance(app) {
        if ([...app.jobs].some(({ at }) => at < phone.now && phone.now - at <= JOB_LIMIT_MS))
            phone.jobQuotaMs -= STEP_MS;
        app.recorders.forEach((recorder) => recorder.hear(STEP_MS));

        // JavaTimerManager.kt runs timers only on screen, or while some headless task runs.
        const hasExpoTask = app.jobs.size > 0 && phone.now - app.jobsBegunAt < EXPO_TASK_LIMIT_MS;
        if (phone.onScreen || app.tasks.size > 0 || hasExpoTask) {
            for (const timer of [...app.timers]) if (timer.at <= phone.now && app.timers.delete(timer)) timer.fire();
        }

        // RNHeadlessAppLoader.kt closes an app that it started, unless the app has an activity by then.
        if (app.startedByExpo && app.jobs.size === 0 && phone.now - app.jobEndedAt >= CLOSE_HEADLESS_AFTER_MS) {
            app.startedByExpo = false;
            if (!phone.activity) phone.app = null;
        }
    }

    phone.server = createServer(phone);
    phone.files = {
        adopt: async (_path, uri) => phone.sizes.get(uri),
        ...{ read: async () => 'bytes', remove: async () => {}, clearFolder: async () => {} },
    };

    replaceForTest(Date, 'now', () => phone.now);
    replaceForTest(performance, 'now', () => phone.now);
    replaceForTest(globalThis, 'clearTimeout', (timer) => phone.app?.timers.delete(timer));
    replaceForTest(globalThis, 'setTimeout', (fire, delayMs) => {
        const timer = { fire, at: phone.now + delayMs };
        phone.app?.timers.add(timer);
        return timer;
    });
    return phone;
}
