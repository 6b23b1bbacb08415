import { randomBytes } from 'node:crypto';

import { footageSource } from './footageSource.js';
import { Motor } from './Motor.js';
import { Speaker } from './Speaker.js';
import { CameraEndpoint } from '../../../bridge/protocol/camera/CameraEndpoint.js';
import { supports } from '../../../functions/shared/devices.js';
import { URLS } from '../../thisCopy.js';
import { button } from '../SimulatedDevice.js';

// The gate's footage has three cuts each way, and the middle one covers this much to either side.
const MIDDLE_DEGREES = 5;

const FACTORY_SETTINGS = { motionSensitivity: 'med', powerSave: false };

// What each change in the workbench's world makes a camera report.
const EVENTS = { motion: 'motion', ring: 'doorbell', impact: 'impact' };

const WAYS_IN = { local: 'local address', remote: 'remote address', relay: 'relay' };

const cutFor = (degrees) => (Math.abs(degrees) <= MIDDLE_DEGREES ? 1 : 1 + Math.sign(degrees));

/** Gives a kind of simulated device a camera. Like most in Nigeria, it has no public address unless it is given one. */
export const withCamera = (Device) =>
    class extends Device {
        serial = randomBytes(6).toString('hex');
        cameraSettings = { ...FACTORY_SETTINGS };
        frozenAt = null;
        faults = {
            awayFromPhone: false,
            breaksDownloads: false,
            losesPictures: false,
            losesStops: false,
            recordsNothing: false,
        };
        served = { seconds: 0, view: null };
        recordedEvents = [];
        motor = new Motor();
        speaker = new Speaker();

        endpoint = new CameraEndpoint({
            source: footageSource(this),
            callServer: (path, options) => this.callServer(path, options),
            onError: (error) => this.reachesServer && console.error(`${this.name}: ${error.message}`),
        });

        /** It holds its sync, so that a phone's call for the relay reaches it at once. */
        constructor({ hasPublicAddress = false, ...options }) {
            super({ listens: true, ...options });
            this.hasPublicAddress = hasPublicAddress;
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
                ...this.endpoint.state,
                localUrl: `${URLS.workbench}/cameras/${this.serial}/local`,
                remoteUrl: this.hasPublicAddress ? `${URLS.workbench}/cameras/${this.serial}/remote` : null,
                ...(supports(this, 'battery') && this.cameraSettings),
            };
            return { ...report, ...this.endpoint.report(), state: { ...report.state, camera } };
        }

        delivered(report) {
            super.delivered(report);
            this.endpoint.delivered(report);
        }

        obey(desired) {
            if (!(desired.item in this.cameraSettings)) return this.endpoint.obey(desired) ?? super.obey(desired);
            this.cameraSettings[desired.item] = desired.value;
            return { ok: true };
        }

        erase() {
            super.erase();
            this.endpoint.erase();
            this.cameraSettings = { ...FACTORY_SETTINGS };
        }

        unplug() {
            super.unplug();
            this.endpoint.stop();
        }

        react(world) {
            if ('frozen' in world) this.frozenAt = world.frozen ? Date.now() : null;
            this.hasPublicAddress = world.hasPublicAddress ?? this.hasPublicAddress;
            for (const fault of Object.keys(this.faults)) this.faults[fault] = world[fault] ?? this.faults[fault];
            for (const [change, type] of Object.entries(EVENTS)) {
                if (!world[change] || !this.powered) continue;
                // A dash cam's one sensor is for knocks.
                const sensed = this.kind === 'dashCam' ? 'impact' : type;
                this.endpoint.noteEvent(sensed);
                this.recordedEvents.push({ trigger: sensed, at: Date.now() });
            }
            return super.react(world);
        }

        facts() {
            const { seconds, view } = this.served;
            const { motionSensitivity, powerSave } = this.cameraSettings;
            return {
                ...super.facts(),
                'Reached by': WAYS_IN[this.endpoint.lastReachedBy] ?? 'no phone yet',
                'Video sent': view ? `${seconds} s, ${view} view` : 'none',
                ...(supports(this, 'ptz') && this.motor.facts(Date.now())),
                ...(supports(this, 'talk') && { 'Talk heard': `${this.speaker.seconds.toFixed(1)} s` }),
                ...(supports(this, 'battery') && { Motion: motionSensitivity, 'Power-save': powerSave ? 'on' : 'off' }),
            };
        }

        controls() {
            const { seconds } = this.speaker;
            const { breaksDownloads, awayFromPhone } = this.faults;
            const talk = { type: 'audio', label: 'Last talk', src: `/cameras/${this.serial}/heard.wav?s=${seconds}` };
            return [
                ...super.controls(),
                ...(this.kind === 'videoLock' ? [button('Ring the doorbell', { ring: true })] : []),
                this.kind === 'dashCam'
                    ? button('Bump the car', { impact: true })
                    : button('Walk past', { motion: true }),
                button(awayFromPhone ? 'Bring the phone home' : 'Take the phone away', {
                    awayFromPhone: !awayFromPhone,
                }),
                ...(seconds > 0 ? [talk] : []),
                button(this.frozenAt ? 'Unfreeze video' : 'Freeze video', { frozen: !this.frozenAt }),
                button(breaksDownloads ? 'Mend downloads' : 'Break downloads', { breaksDownloads: !breaksDownloads }),
            ];
        }
    };
