import { button, SimulatedDevice } from './SimulatedDevice.js';
import { CUT_LIMIT_KMH } from '../../functions/shared/engine.js';
import { HISTORY_KEPT_MS } from '../../functions/shared/retention.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';
import { lagosDrive } from '../drives/lagosDrive.js';
import { readDrive } from '../drives/readDrive.js';

const MAX_FIXES = 1000;
const RESTING_FIX_MS = 5 * SECOND_MS;
const WORTH_LISTENING_MS = 10 * SECOND_MS;

/** It has no position until it is given a `fix` or a drive. Without internet it buffers, as a real one does. */
export class Tracker extends SimulatedDevice {
    clockAheadMin = 0;
    engineCut = false;
    externalPower = true;
    gps = true;
    ignition;

    #fix = null;
    #unsent = [];
    #nextFixTimer = null;

    constructor({ fix, ...options }) {
        super({ model: 'MG-T1', capabilities: ['engineControl'], heartbeatSec: 20, listens: true, ...options });
        if (fix) this.#moveTo(fix);
    }

    report() {
        if (!this.#nextFixTimer && Date.now() - this.#fix?.at >= RESTING_FIX_MS) this.#takeFix();
        const { engineCut, externalPower, ignition } = this;
        return { state: { engineCut, externalPower, ignition }, positions: this.#unsent.slice(0, MAX_FIXES) };
    }

    delivered({ positions }) {
        this.#unsent.splice(0, positions.length);
    }

    obey({ item, value }) {
        if (item === 'report') {
            this.#takeFix();
            return { ok: true };
        }
        if (item !== 'engine') return super.obey({ item, value });
        const cuts = value.action === 'cut';
        if (cuts && Date.now() >= value.expiresAt) return { ok: false, reason: 'expired' };
        if (cuts && this.#fix?.speedKmh > CUT_LIMIT_KMH) return { ok: false, reason: 'tooFast' };
        this.engineCut = cuts;
        if (cuts) this.#park();
        return { ok: true };
    }

    react({ fix, driveFile, drive, alarm, ...world }) {
        if (alarm) this.triggers.add(alarm);
        for (const name of ['clockAheadMin', 'externalPower', 'gps', 'ignition'])
            this[name] = world[name] ?? this[name];
        if (fix) {
            this.#stopPlaying();
            this.#moveTo(fix);
        }
        if (driveFile !== undefined) this.#play(readDrive(Buffer.from(driveFile, 'base64')));
        if (drive === 'lagos') this.#play(lagosDrive());
        if (drive === 'park') this.#park();
    }

    erase() {
        this.#unsent = [];
    }

    unplug() {
        this.#stopPlaying();
        super.unplug();
    }

    facts() {
        const { lat, lng, speedKmh } = this.#fix ?? {};
        return {
            Position: this.#fix ? [lat, lng].map((degrees) => Number(degrees).toFixed(5)).join(', ') : 'none yet',
            Speed: Number.isFinite(speedKmh) ? `${Math.round(speedKmh)} km/h` : 'unknown',
            Engine: this.engineCut ? 'cut' : 'not cut',
        };
    }

    controls() {
        return [
            button('Play Lagos drive', { drive: 'lagos' }),
            button('Park', { drive: 'park' }),
            { type: 'file', label: 'Play a recorded drive', field: 'driveFile', accept: '.csv,.tsv,.txt' },
            button(this.clockAheadMin ? 'Put clock right' : 'Set clock to Lagos time', {
                clockAheadMin: this.clockAheadMin ? 0 : 60,
            }),
            button(this.ignition ? 'Switch off' : 'Start the engine', { ignition: !this.ignition }),
            button('Press SOS', { alarm: 'sos' }),
            button(this.gps ? 'Lose GPS' : 'Find GPS', { gps: !this.gps }),
            button(this.externalPower ? 'Unplug from car' : 'Plug into car', { externalPower: !this.externalPower }),
        ];
    }

    #moveTo(fix) {
        this.#fix = { at: Date.now(), ...fix };
        if (this.gps) this.#unsent.push({ ...this.#fix, at: this.#fix.at + this.clockAheadMin * MINUTE_MS });
    }

    #takeFix(changes) {
        if (this.#fix) this.#moveTo({ ...this.#fix, ...changes, at: Date.now() });
    }

    #stopPlaying() {
        clearTimeout(this.#nextFixTimer);
        this.#nextFixTimer = null;
        this.listens = true;
    }

    #park() {
        this.#stopPlaying();
        this.#takeFix({ speedKmh: 0 });
    }

    /** Plays `rows` at their own pace, with their times shifted so that the first is now. */
    #play(rows) {
        if (this.engineCut) throw new Error('The engine is cut. Restore it in the app first.');
        this.#stopPlaying();
        const sorted = rows.filter(({ at }) => at !== null).sort((one, other) => one.at - other.at);
        // One row from a clock that was not yet set would put years between it and the rest.
        const fixes = sorted.filter(({ at }) => at > sorted[Math.floor(sorted.length / 2)].at - HISTORY_KEPT_MS);
        const shiftMs = Date.now() - fixes[0].at;

        const reach = (index) => {
            const next = fixes[index + 1];
            this.#moveTo({ ...fixes[index], at: fixes[index].at + shiftMs });
            this.#nextFixTimer = next ? setTimeout(reach, next.at + shiftMs - Date.now(), index + 1) : null;
            // Frequent reports fetch commands by themselves.
            this.listens = !next || next.at - fixes[index].at > WORTH_LISTENING_MS;
            if (index > 0) this.reportNow();
        };
        reach(0);
    }
}
