import { randomBytes } from 'node:crypto';

import { labelText } from '../../../bridge/protocol/SyncClient.js';
import { button } from '../SimulatedDevice.js';

const HEARTBEAT_SEC = 25;

const LINK_WORDS = { online: 'claimed', starting: 'unclaimed' };

/**
 * The real bridge program for the workbench, with a few Zigbee devices already paired to its radio. A Matter lock is
 * unboxed only when asked for, since the library takes seconds to load.
 */
export class SimulatedBridge {
    id = randomBytes(8).toString('hex');
    kind = 'bridge';
    model = 'Maigadi bridge';
    internet = true;

    #options;
    #rig;
    #zigbee = {};
    #matterLock = null;
    #lastCode = null;
    #lastTry = 'None yet';

    constructor({ name, serverUrl, heartbeatSec = HEARTBEAT_SEC }) {
        this.name = name;
        this.#options = { serverUrl, heartbeatSec };
    }

    get pairingCode() {
        return (this.#lastCode = this.#rig.bridge?.identity.pairingCode ?? this.#lastCode);
    }

    get labelText() {
        return labelText({ kind: this.kind, pairingCode: this.pairingCode });
    }

    async plugIn() {
        const { BridgeRig } = await import('./BridgeRig.js');
        this.#rig = await BridgeRig.start(this.#options);
        const names = { door: 'Back door', smoke: 'Landing smoke', siren: 'Hall siren', lock: 'Side gate' };
        for (const [model, name] of Object.entries(names))
            this.#zigbee[model] = await this.#rig.zigbee.add(model, name);
        await this.#rig.powerOn();
        await Promise.all([this.#rig.wakeZigbeeDevices(), this.reportNow()]);
    }

    reportNow() {
        return this.#rig.bridge?.syncNow();
    }

    unplug() {
        return this.#rig.stop().catch(console.error);
    }

    async change(world) {
        const [rig, { door, smoke, lock }] = [this.#rig, this.#zigbee];
        if ('internet' in world) rig.router.setUp((this.internet = world.internet));
        if (world.powered === false) await rig.powerOff();
        if (world.powered && !rig.bridge) await rig.powerOn();
        if ('zigbee' in world) await rig.zigbee.setRunning(world.zigbee);
        if ('open' in world) await door.say({ contact: !world.open });
        if ('status' in world) await smoke.say({ smoke: world.status === 'alarm' });
        if (world.pairMotionSensor) {
            if (!rig.zigbee.permitsJoining) throw new Error('The bridge is not searching. Start a search in the app.');
            this.#zigbee.motion = await rig.zigbee.add('motion');
        }
        for (const occupancy of world.motion ? [true, false] : []) await this.#zigbee.motion.say({ occupancy });
        if (world.unboxMatterLock) this.#matterLock ??= await (await rig.matter()).addLock();

        const opened = await (world.keypad
            ? lock.tryPin(world.keypad)
            : world.matterKeypad && this.#matterLock.tryPin(world.matterKeypad));
        if (typeof opened === 'boolean') this.#lastTry = opened ? 'Opened the door' : 'Refused';
        return { opened, sharingCode: this.#matterLock?.code };
    }

    describe() {
        const { id, kind, name, model, pairingCode, internet } = this;
        const { bridge, failures } = this.#rig;
        const { door, smoke, siren, lock, motion } = this.#zigbee;
        const [isOpen, isSmoky, isZigbeeUp] = [!door.state.contact, smoke.state.smoke, bridge?.links.zigbee.isReady];
        const facts = {
            Link: bridge ? (LINK_WORDS[bridge.status] ?? bridge.status) : 'no power',
            Siren: siren.soundsUntil > Date.now() ? 'sounding' : 'quiet',
            'PINs on the side gate': lock.pins.size,
            'Last PIN tried': this.#lastTry,
            ...(this.#matterLock && { 'Matter sharing code': this.#matterLock.code }),
            ...(failures.length > 0 && { 'Last failure': failures.at(-1) }),
        };
        const controls = [
            button(isOpen ? 'Close back door' : 'Open back door', { open: !isOpen }),
            button(isSmoky ? 'Clear the smoke' : 'Make smoke', { status: isSmoky ? 'normal' : 'alarm' }),
            motion ? button('Walk past', { motion: true }) : button('Pair a motion sensor', { pairMotionSensor: true }),
            { type: 'text', label: 'Side gate keypad', field: 'keypad' },
            this.#matterLock
                ? { type: 'text', label: 'Matter lock keypad', field: 'matterKeypad' }
                : button('Unbox a Matter lock', { unboxMatterLock: true }),
        ];
        const mishaps = [
            button(bridge ? 'Cut power' : 'Restore power', { powered: !bridge }),
            button(internet ? 'Cut internet' : 'Restore internet', { internet: !internet }),
            button(isZigbeeUp ? 'Stop Zigbee2MQTT' : 'Start Zigbee2MQTT', { zigbee: !isZigbeeUp }),
        ];
        return { id, kind, name, model, pairingCode, facts, controls, mishaps };
    }
}
