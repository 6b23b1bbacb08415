import { DoorLockClient } from '@matter/main/behaviors/door-lock';
import { SmokeCoAlarmClient } from '@matter/main/behaviors/smoke-co-alarm';
import { DoorLock } from '@matter/main/clusters/door-lock';

import { MatterKeypad } from './MatterKeypad.js';

const { AlarmCode, CredentialType, DataOperationType, LockOperationType, LockState, OperationError, OperationSource } =
    DoorLock;

// A leak or rain sensor has the same cluster as a door sensor, and a thermostat the same as a motion sensor.
const CONTACT_SENSOR = 0x15;
const OCCUPANCY_SENSOR = 0x107;

// The library notices a lost subscription by itself. This only bounds a device that sleeps as long as Matter allows.
const HEARTBEAT_SEC = 36000;
const LOW_BATTERY_PCT = 10;
const EVERY_USER = 0xfffe;
// A device with no clock stamps its events with the time since it started.
const EARLIEST_DATE = Date.UTC(2020, 0);

const BOLTS = {
    [LockState.Locked]: 'locked',
    [LockState.Unlocked]: 'unlocked',
    [LockState.Unlatched]: 'unlocked',
    // A motor passes through this state, so only the lock's own alarm means that it is jammed.
    [LockState.NotFullyLocked]: 'unlocked',
};
const METHOD_BY_CREDENTIAL = {
    [CredentialType.Pin]: 'pin',
    [CredentialType.Rfid]: 'card',
    [CredentialType.Fingerprint]: 'fingerprint',
    [CredentialType.FingerVein]: 'fingerprint',
};
const METHOD_BY_SOURCE = {
    [OperationSource.Keypad]: 'pin',
    [OperationSource.Rfid]: 'card',
    [OperationSource.Aliro]: 'card',
    [OperationSource.Biometric]: 'fingerprint',
};
const ALARMS = { [AlarmCode.DoorForcedOpen]: 'forced', [AlarmCode.FrontEsceutcheonRemoved]: 'tampered' };

export function rolesOf(endpoint) {
    const types = (endpoint.maybeStateOf('descriptor')?.deviceTypeList ?? []).map(({ deviceType }) => deviceType);
    const alarm = endpoint.maybeStateOf('smokeCoAlarm');
    const roles = {
        lock: endpoint.maybeStateOf('doorLock'),
        smoke: alarm?.smokeState !== undefined,
        carbonMonoxide: alarm?.coState !== undefined,
        contact: types.includes(CONTACT_SENSOR) && endpoint.maybeStateOf('booleanState'),
        motion: types.includes(OCCUPANCY_SENSOR) && endpoint.maybeStateOf('occupancySensing'),
    };
    return Object.keys(roles).filter((role) => roles[role]);
}

/** One endpoint of a Matter node. */
export class MatterDevice {
    heartbeatSec = HEARTBEAT_SEC;
    // A lock keeps its events, and gives those that were missed when it is next subscribed to.
    log = 'kept';

    #emit;
    #subscription;
    #wasOccupied = true;
    #jammedIn = null;

    constructor({ peer, endpoint, subscription, emit }) {
        this.#subscription = subscription;
        const id = `${peer.state.commissioning.peerAddress.nodeId}-${endpoint.number}`;
        Object.assign(this, { id, peer, endpoint, roles: rolesOf(endpoint) });
        this.#emit = (event, ...rest) => emit(event, id, ...rest);

        const label = { ...peer.maybeStateOf('basicInformation'), ...this.#inherited('bridgedDeviceBasicInformation') };
        this.name = label.nodeLabel || label.productName || '';
        this.model = [label.vendorName, label.productName].filter(Boolean).join(' ');
        if (this.roles.includes('lock')) this.keypad = MatterKeypad.of(endpoint);
        if (endpoint.maybeStateOf('smokeCoAlarm')?.acceptedCommandList?.length > 0) {
            this.selfTest = () => endpoint.commandsOf(SmokeCoAlarmClient).selfTestRequest();
        }
    }

    /** A maker's hub may be in touch while a device behind it is not. */
    get isReachable() {
        return this.#subscription.isActive && this.#inherited('bridgedDeviceBasicInformation')?.reachable !== false;
    }

    /** Reads a lock's bolt from the lock itself. */
    async refresh() {
        await this.endpoint.getStateOf(DoorLockClient, ['lockState']);
        this.tell();
    }

    /** Passes on its present state, as a sign of life. */
    tell(when = {}) {
        if (!this.isReachable) return;
        const state = (name) => this.endpoint.maybeStateOf(name);
        const isOccupied = Boolean(state('occupancySensing')?.occupancy?.occupied);
        const reading = {
            ...(state('doorLock') && { bolt: this.#boltOf(state('doorLock')) }),
            ...(state('booleanState') && { open: !state('booleanState').stateValue }),
            ...(state('smokeCoAlarm') && readAlarm(state('smokeCoAlarm'))),
            batteryPct: this.#batteryPct(),
        };
        this.#emit('heard', reading, when);
        if (isOccupied && !this.#wasOccupied) this.#emit('sensed', 'motion', when);
        this.#wasOccupied = isOccupied;
    }

    onEvent(name, event, timestamp) {
        const when = this.isReachable ? {} : { at: timestamp > EARLIEST_DATE ? Math.round(timestamp) : null };
        const { number } = event;
        // A door can open and close again between two reports of its state.
        if (name === 'StateChange' && !event.stateValue) this.#emit('sensed', 'opened', when, { number });
        if (name === 'LockOperation' || name === 'LockOperationError') this.#onOperation(event, when);
        if (name === 'DoorLockAlarm') this.#onLockAlarm(event, when);
        if (name === 'LockUserChange' && event.dataOperationType === DataOperationType.Clear) {
            const user = event.userIndex === null || event.userIndex === EVERY_USER ? 'all' : event.userIndex;
            this.#emit('sensed', 'keysChanged', when, { user, number });
        }
    }

    #onOperation({ lockOperationType: type, operationSource, operationError, userIndex, credentials, number }, when) {
        const [credential] = credentials ?? [];
        const method = METHOD_BY_CREDENTIAL[credential?.credentialType] ?? METHOD_BY_SOURCE[operationSource];
        if (!method || type === LockOperationType.Lock || type === LockOperationType.NonAccessUserEvent) return;
        const reason = operationError === OperationError.Restricted ? 'outsideHours' : undefined;
        const entry = { method, opened: operationError === undefined, user: userIndex, reason, number };
        this.#emit('sensed', 'entry', when, { ...entry, key: credential?.credentialIndex });
    }

    #onLockAlarm({ alarmCode, number }, when) {
        if (ALARMS[alarmCode]) this.#emit('sensed', ALARMS[alarmCode], when, { number });
        if (alarmCode !== AlarmCode.LockJammed || !this.isReachable) return;
        this.#jammedIn = this.endpoint.maybeStateOf('doorLock').lockState;
        this.tell();
    }

    /** A jam lasts until the bolt next moves. A lock that does not know where its bolt is is not called locked. */
    #boltOf({ lockState }) {
        if (lockState !== this.#jammedIn) this.#jammedIn = null;
        return this.#jammedIn === null ? (BOLTS[lockState] ?? 'unlocked') : 'jammed';
    }

    #batteryPct() {
        const { batPercentRemaining: halves, batChargeLevel } = this.#inherited('powerSource') ?? {};
        const level = batChargeLevel || (this.endpoint.maybeStateOf('smokeCoAlarm')?.batteryAlert ?? batChargeLevel);
        const pct = typeof halves === 'number' ? Math.min(100, Math.round(halves / 2)) : undefined;
        if (level === undefined) return pct;
        return level > 0 ? Math.min(pct ?? 100, LOW_BATTERY_PCT) : (pct ?? 100);
    }

    /** The state of a cluster on this endpoint, or else on the nearest one above it. */
    #inherited(name) {
        for (let endpoint = this.endpoint; endpoint !== this.peer.owner; endpoint = endpoint.owner) {
            if (endpoint.maybeStateOf(name)) return endpoint.maybeStateOf(name);
        }
    }
}

function readAlarm({ smokeState, coState, testInProgress, hardwareFaultAlert, endOfServiceAlert }) {
    return {
        ...(smokeState !== undefined && { smoke: smokeState > 0 }),
        ...(coState !== undefined && { carbonMonoxide: coState > 0 }),
        testing: Boolean(testInProgress),
        fault: Boolean(hardwareFaultAlert || endOfServiceAlert),
    };
}
