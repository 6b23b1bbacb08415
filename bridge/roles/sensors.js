/** The roles of detectors, door and motion sensors, and sirens. */
import { SECOND_MS } from '../../functions/shared/time.js';

const CHIRP_MS = SECOND_MS;
const SOUND_AGAIN_MS = 5 * SECOND_MS;

/** `hazard` is the field of a reading that is true during an alarm. */
export const detectorRole = (kind, hazard) => ({
    kind,
    traits: ({ selfTest }) => ({ capabilities: selfTest ? ['selfTest'] : [] }),
    create(device) {
        // The server must hear of an alarm even if the air has cleared first, so the two counts are stored. It `owesAllClear`
        // from the start of an alarm until the server has heard that it is over.
        const unalarmed = { alarmCount: 0, toldCount: 0, owesAllClear: false };
        const memory = Object.assign(device.memory, { ...unalarmed, ...device.memory });
        const hasUntoldAlarm = () => memory.alarmCount > memory.toldCount;
        let [isSounding, reportedCount] = [false, 0];
        // The reading is from before this start, and has yet to be compared with what the server shows.
        let isReadingStored = true;

        function state() {
            const { [hazard]: inAlarm, fault, testing = false } = device.reading;
            if (inAlarm || hasUntoldAlarm()) return { status: 'alarm' };
            if (inAlarm === undefined || isReadingStored) return null;
            return { status: fault ? 'fault' : 'normal', testing };
        }

        function onHeard(before, _when, { [hazard]: inAlarm }) {
            if (inAlarm === undefined) return;
            isReadingStored = false;
            if (inAlarm && !before[hazard]) {
                memory.alarmCount++;
                memory.owesAllClear = true;
                device.reportNow();
            }
            if (inAlarm !== isSounding) device.alarm.onHazard(device, (isSounding = inAlarm));
        }

        /**
         * After a start, takes over an alarm that the server shows and the disk lacks. An alarm is sent before it is
         * saved, and if the power failed in between, the older reading must not clear it.
         */
        function follow({ inAlarm }) {
            if (inAlarm && isReadingStored && !memory.owesAllClear) device.reading[hazard] = memory.owesAllClear = true;
            isReadingStored = false;
        }

        function delivered(report) {
            memory.toldCount = reportedCount;
            if (report.state.status === 'normal' && !report.silent && !hasUntoldAlarm()) memory.owesAllClear = false;
        }

        async function obey({ item }) {
            if (item !== 'test' || !device.outside?.selfTest) return undefined;
            await device.outside.selfTest();
            return { ok: true };
        }

        return {
            ...{ state, onHeard, follow, delivered, obey, hasUntoldAlarm, hasNews: hasUntoldAlarm },
            report: () => void (reportedCount = memory.alarmCount),
        };
    },
});

export const contactRole = {
    kind: 'doorSensor',
    create: (device) => ({
        state: () => (device.reading.open === undefined ? null : { open: device.reading.open }),
        onHeard(before, when) {
            // With no earlier reading there is no change to see, yet a door that says now that it is open has been opened.
            const wasClosed = before.open === undefined ? when.at !== null : !before.open;
            if (device.reading.open && wasClosed) device.trigger('opened', when);
        },
        onSensed: (type, when) => type === 'opened' && device.trigger('opened', when),
    }),
};

export const motionRole = {
    kind: 'motionSensor',
    create: (device) => ({ onSensed: (type, when) => type === 'motion' && device.trigger('motion', when) }),
};

export const sirenRole = {
    kind: 'siren',
    create(device) {
        const { clock } = device;
        let soundsUntilMs = 0;
        // The bridge's own command to the siren while the server cannot be reached, and when to try it next.
        let unasked = null;

        /** The siren is given the duration, so that it stops by itself if the bridge loses power. */
        async function soundFor(spanMs) {
            // One that is thought to be offline is tried too, since it may only have missed a check.
            if (!device.outside) throw new Error('The siren is not listed yet.');
            await device.outside.sound(Math.ceil(Math.max(0, spanMs) / SECOND_MS));
            soundsUntilMs = clock.uptimeMs() + spanMs;
        }

        async function obey({ item, value }) {
            if (item === 'siren') {
                unasked = null;
                await soundFor(value.sounding ? value.expiresAt - clock.now() : 0);
            } else if (item === 'test' && clock.uptimeMs() >= soundsUntilMs) await soundFor(CHIRP_MS);
            return item === 'siren' || item === 'test' ? { ok: true } : undefined;
        }

        async function review() {
            const wanted = unasked;
            if (!wanted || clock.uptimeMs() < wanted.tryAtMs) return;
            wanted.tryAtMs = Infinity;
            try {
                await soundFor(wanted.untilMs - clock.uptimeMs());
            } catch (error) {
                device.log('setting a siren', error);
                if (clock.uptimeMs() < Math.max(wanted.untilMs, soundsUntilMs)) {
                    wanted.tryAtMs = clock.uptimeMs() + SOUND_AGAIN_MS;
                }
            }
        }

        function soundUnasked(spanMs) {
            unasked = { untilMs: clock.uptimeMs() + spanMs, tryAtMs: 0 };
            review();
        }

        return { state: () => ({ sounding: clock.uptimeMs() < soundsUntilMs }), obey, review, soundUnasked };
    },
};
