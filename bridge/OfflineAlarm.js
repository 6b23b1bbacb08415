import {
    ENTRY_MS,
    exitEndsAt,
    isPassage,
    isScheduledNight,
    KEY_GRACE_MS,
    modeAfterBoundary,
    nextBoundary,
    responseAt,
    responseTo,
    SIREN_MS,
} from '../functions/shared/arming.js';
import { HOUR_MS, SECOND_MS } from '../functions/shared/time.js';
import { withTimeLimit } from '../functions/shared/timeLimit.js';

// How long the server has to take over. It is also time for a lock to tell of the key that explains an open door.
const SERVER_WAIT_MS = 2 * SECOND_MS;
const PROBE_LIMIT_MS = 3 * SECOND_MS;
// A door that swings in the wind must not keep the street awake all night.
const MOST_SOUNDINGS = 3;
const SOUNDINGS_COUNT_MS = 6 * HOUR_MS;

/**
 * Sounds one home's sirens when the server cannot. While the server answers, it alone decides, so that the household
 * can silence the sirens in the app. The rules are the server's own, on the mode that the bridge last heard of.
 *
 * A cause is `{ device, type, dueMs }`, where the type is a trigger's, or "hazard" for smoke, gas or carbon monoxide.
 */
export class OfflineAlarm {
    #home;
    #pending = [];
    // The causes that this has set the sirens off for, and when it last did so for a break-in.
    #sounded = [];
    #breakInsMs = [];
    #keyGraceEndsMs = -Infinity;

    /** `arming()` gives the stored mode and schedule, and `reachServer()` whether a sync is answered now. */
    constructor(home) {
        this.#home = home;
    }

    get isOff() {
        return this.#arming().mode === 'off';
    }

    onHazard(device, isOn) {
        const isItsOwn = (cause) => cause.device === device && cause.type === 'hazard';
        if (isOn) this.#expect({ device, type: 'hazard' }, 0);
        else this.#withdraw(isItsOwn);
    }

    onTrigger(device, type) {
        const at = this.#home.clock.now() ?? Infinity;
        const cause = { device, type };
        const response = responseAt(type, this.#arming(), device.record.alarmChoice, at);
        const isExplained = this.#mayHaveKey(cause) && this.#home.clock.uptimeMs() < this.#keyGraceEndsMs;
        if (response !== 'none' && !isExplained) this.#expect(cause, response === 'delayed' ? ENTRY_MS : 0);
    }

    /** A lock has accepted a key. With no internet, one of the household's own is the only way to stop a siren. */
    async onKey({ isGuest }) {
        const { clock, onModeGuessed, sirens } = this.#home;
        const arming = this.#arming();
        if (arming.mode === 'off' || sirens().length === 0) return;
        this.#keyGraceEndsMs = clock.uptimeMs() + KEY_GRACE_MS[arming.mode];
        const endsAway = !isGuest && arming.mode === 'away' && (clock.now() ?? Infinity) >= exitEndsAt(arming);
        if (isGuest) this.#pending = this.#pending.filter((cause) => !this.#mayHaveKey(cause));
        else this.#withdraw(({ type }) => type !== 'hazard');

        if (!endsAway || (await this.#serverAnswers())) return;
        const startsNight = clock.now() !== null && isScheduledNight(arming, clock.now());
        Object.assign(arming, { mode: startsNight ? 'night' : 'off', cause: 'key' });
        onModeGuessed();
    }

    review() {
        this.#withdraw(
            ({ device, type }) =>
                type !== 'hazard' && responseTo(type, this.#arming().mode, device.record.alarmChoice) === 'none',
        );
        const isDue = ({ dueMs }) => dueMs <= this.#home.clock.uptimeMs();
        for (const cause of this.#pending.filter(isDue)) this.#decide(cause);
    }

    /** The mode, after any change that the schedule has made since the server last spoke. */
    #arming() {
        const arming = this.#home.arming() ?? { mode: 'off' };
        const now = this.#home.clock.now();
        while (arming.nextChangeAt && arming.nextChangeAt <= now) {
            const at = arming.nextChangeAt;
            const mode = modeAfterBoundary(arming, at);
            if (mode !== arming.mode) Object.assign(arming, { mode, since: at, cause: 'schedule' });
            arming.nextChangeAt = nextBoundary(arming.schedule, at);
        }
        return arming;
    }

    #mayHaveKey({ device, type }) {
        return isPassage(type) && device.record.alarmChoice.wayIn;
    }

    #expect(cause, delayMs) {
        const { clock, sirens } = this.#home;
        if (sirens().length > 0) this.#pending.push({ ...cause, dueMs: clock.uptimeMs() + delayMs + SERVER_WAIT_MS });
    }

    #withdraw(isOver) {
        const wasSounding = this.#sounding().length > 0;
        this.#pending = this.#pending.filter((cause) => !isOver(cause));
        this.#sounded = this.#sounded.filter((cause) => !isOver(cause));
        if (wasSounding && this.#sounding().length === 0) this.#setSirens(0);
    }

    #sounding() {
        return this.#sounded.filter(({ untilMs }) => untilMs > this.#home.clock.uptimeMs());
    }

    async #serverAnswers() {
        const [outcome] = await Promise.allSettled([withTimeLimit(this.#home.reachServer(), PROBE_LIMIT_MS)]);
        return outcome.value === true;
    }

    /** The line may have been cut after the report went, so the server must also answer now. */
    async #decide(cause) {
        cause.dueMs = Infinity;
        const serverActs = (await this.#serverAnswers()) && !cause.device.isUntold;
        const stillHolds = this.#pending.includes(cause);
        this.#pending = this.#pending.filter((other) => other !== cause);
        if (serverActs || !stillHolds || !(cause.type === 'hazard' || this.#maySoundForBreakIn())) return;
        this.#sounded = [...this.#sounding(), { ...cause, untilMs: this.#home.clock.uptimeMs() + SIREN_MS }];
        this.#setSirens(SIREN_MS);
    }

    #maySoundForBreakIn() {
        const nowMs = this.#home.clock.uptimeMs();
        this.#breakInsMs = this.#breakInsMs.filter((atMs) => nowMs - atMs < SOUNDINGS_COUNT_MS);
        const isSpent =
            this.#breakInsMs.length >= MOST_SOUNDINGS || this.#sounding().some((one) => one.type !== 'hazard');
        if (isSpent) return false;
        this.#breakInsMs.push(nowMs);
        return true;
    }

    #setSirens(forMs) {
        for (const { role } of this.#home.sirens()) role.soundUnasked(forMs);
    }
}
