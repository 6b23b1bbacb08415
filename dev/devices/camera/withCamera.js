import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { Motor } from './Motor.js';
import { Speaker } from './Speaker.js';
import { supports } from '../../../functions/shared/devices.js';
import { URLS } from '../../thisCopy.js';
import { button } from '../SimulatedDevice.js';

// The gate's footage has three cuts each way, and the middle one covers this much to either side.
const MIDDLE_DEGREES = 5;

const FACTORY_SETTINGS = { motionSensitivity: 'med', powerSave: false };

const cutFor = (degrees) => (Math.abs(degrees) <= MIDDLE_DEGREES ? 1 : 1 + Math.sign(degrees));

/** Gives a kind of simulated device a camera. `routes.js` is its side of the talk with the phone. */
export const withCamera = (Device) =>
    class extends Device {
        serial = randomBytes(6).toString('hex');
        filmingSince = Date.now();
        cameraKey = null;
        cameraSettings = { ...FACTORY_SETTINGS };
        frozenAt = null;
        faults = { awayFromPhone: false, breaksDownloads: false, losesStops: false, recordsNothing: false };
        served = { address: 'no phone yet', seconds: 0, view: null };
        motor = new Motor();
        speaker = new Speaker();

        sign(text) {
            return createHmac('sha256', this.cameraKey.key).update(text).digest('hex');
        }

        accepts(token, holder) {
            const [, expiresAt, signature] = /^(\d{1,15})-([0-9a-f]{64})$/.exec(token) ?? [];
            if (!signature || Number(expiresAt) <= Date.now()) return false;
            return timingSafeEqual(Buffer.from(signature), Buffer.from(this.sign(`${holder}:${expiresAt}`)));
        }

        sceneAt(view, at) {
            if (view !== 'main') return view;
            if (this.kind === 'videoLock') return 'porch';
            const { pan, tilt } = this.motor.aimAt(at);
            return `gate-${cutFor(pan)}-${cutFor(-tilt)}`;
        }

        report() {
            const report = super.report();
            const camera = {
                keyId: this.cameraKey?.id,
                localUrl: `${URLS.workbench}/cameras/${this.serial}/local`,
                remoteUrl: `${URLS.workbench}/cameras/${this.serial}/remote`,
                ...(supports(this, 'battery') && this.cameraSettings),
            };
            return { ...report, state: { ...report.state, camera } };
        }

        obey(desired) {
            if (desired.item === 'cameraKey') this.cameraKey = desired.value;
            else if (desired.item in this.cameraSettings) this.cameraSettings[desired.item] = desired.value;
            else return super.obey(desired);
            return { ok: true };
        }

        erase() {
            super.erase();
            Object.assign(this, { cameraKey: null, cameraSettings: { ...FACTORY_SETTINGS } });
        }

        react(world) {
            if ('frozen' in world) this.frozenAt = world.frozen ? Date.now() : null;
            for (const fault of Object.keys(this.faults)) this.faults[fault] = world[fault] ?? this.faults[fault];
            return super.react(world);
        }

        facts() {
            const { address, seconds, view } = this.served;
            const { motionSensitivity, powerSave } = this.cameraSettings;
            return {
                ...super.facts(),
                'Reached by': address,
                'Video sent': view ? `${seconds} s, ${view} view` : 'none',
                ...(supports(this, 'ptz') && this.motor.facts(Date.now())),
                ...(supports(this, 'talk') && { 'Talk heard': `${this.speaker.seconds.toFixed(1)} s` }),
                ...(supports(this, 'battery') && { Motion: motionSensitivity, 'Power-save': powerSave ? 'on' : 'off' }),
            };
        }

        controls() {
            const { seconds } = this.speaker;
            const { breaksDownloads } = this.faults;
            const talk = { type: 'audio', label: 'Last talk', src: `/cameras/${this.serial}/heard.wav?s=${seconds}` };
            return [
                ...super.controls(),
                ...(seconds > 0 ? [talk] : []),
                button(this.frozenAt ? 'Unfreeze video' : 'Freeze video', { frozen: !this.frozenAt }),
                button(breaksDownloads ? 'Mend downloads' : 'Break downloads', { breaksDownloads: !breaksDownloads }),
            ];
        }
    };
