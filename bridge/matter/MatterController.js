import {
    causedBy,
    ChangeNotificationService,
    ControllerBehavior,
    NetworkClient,
    Seconds,
    ServerNode,
} from '@matter/main';
import {
    DeviceAlreadyCommissionedToThisFabricError,
    MaximumCommissionedFabricsReachedError,
} from '@matter/main/protocol';
import { ManualPairingCodeCodec, QrPairingCodeCodec } from '@matter/main/types';

import { isolatedEnvironment, MATTER_FORMAT } from './environment.js';
import { MatterDevice, rolesOf } from './MatterDevice.js';

// A device that is already on the network answers within seconds, so a longer wait would only delay the bad news.
const DISCOVERY_SEC = 45;
// The library notes which events it has heard. Saving that later than the events themselves can only repeat one.
const SAVE_DELAY_MS = 2000;

const failure = (reason, cause) =>
    Object.assign(new Error(`The device was not added: ${reason}.`, { cause }), { reason });

function reasonFor(error) {
    // A power cut can fall after a device has accepted the bridge, and before the bridge has saved that.
    if (causedBy(error, DeviceAlreadyCommissionedToThisFabricError)) return 'alreadyShared';
    return causedBy(error, MaximumCommissionedFabricsReachedError) ? 'sharedTooWidely' : 'notFound';
}

function decode(code) {
    try {
        if (!code.startsWith('MT:')) {
            const { passcode, shortDiscriminator } = ManualPairingCodeCodec.decode(code);
            return { passcode, shortDiscriminator };
        }
        const [{ passcode, discriminator }] = QrPairingCodeCodec.decode(code);
        return { passcode, discriminator };
    } catch {
        // The library's own message may quote the code.
        throw failure('badCode');
    }
}

/** A Matter controller with a fabric of its own. It uses neither the certificate ledger nor the update service. */
export class MatterController {
    devices = [];
    hasListed = false;

    #options;
    #node = null;
    #file = null;
    #saveTimer = null;
    #subscriptions = new WeakMap();

    constructor(options) {
        this.#options = options;
    }

    async start() {
        const { network, openFile } = this.#options;
        this.#file = openFile('matter', MATTER_FORMAT);
        const stored = { values: this.#file.data, onChange: () => this.#saveSoon() };
        this.#node = await ServerNode.create(ServerNode.RootEndpoint.with(ControllerBehavior), {
            id: 'controller',
            environment: isolatedEnvironment('bridge', network, stored),
            // The maker's app shows this label among the services that a device is shared with.
            controller: { adminFabricLabel: 'Maigadi', ble: false },
            commissioning: { enabled: false },
            // By default the library keeps what it learns of a device unsaved for 20 minutes, and a power cut loses it.
            network: { port: 0, clientCacheFlushInterval: undefined },
        });
        this.#node.env.get(ChangeNotificationService).change.on((change) => this.#onChange(change));
        // Before the start, so that the events which a lock kept while the bridge was off are heard too.
        this.#list();
        await this.#node.start();
    }

    async stop() {
        await this.#node?.close();
        clearTimeout(this.#saveTimer);
        await this.#file?.save();
    }

    /** Joins the device whose sharing `code` this is, and gives the ids of what it holds. */
    async commission(code, limitSec, signal) {
        const timeout = Seconds(Math.min(limitSec, DISCOVERY_SEC));
        const discovery = this.#node.peers.commission({ ...decode(code), timeout });
        signal.addEventListener('abort', () => discovery.stop());
        const [{ value: peer, reason }] = await Promise.allSettled([discovery]);
        if (!peer) throw failure(reasonFor(reason), reason);

        await this.#file.save();
        this.#list();
        const added = this.devices.filter((device) => device.peer === peer);
        for (const device of added) device.tell({ at: null });
        if (added.length > 0) return added.map(({ id }) => id);
        await peer.decommission();
        throw failure('unsupported');
    }

    /** Gives up the bridge's rights over a device, unless its box also holds one of `idsInUse`. */
    async release(id, idsInUse) {
        const { peer, isReachable } = this.devices.find((device) => device.id === id) ?? {};
        if (!peer || this.devices.some((device) => device.peer === peer && idsInUse.includes(device.id))) return;
        await (isReachable ? peer.decommission() : peer.delete());
        this.#list();
    }

    #saveSoon() {
        this.#saveTimer ??= setTimeout(() => {
            this.#saveTimer = null;
            this.#file.save().catch((error) => this.#options.log('saving to the disk', error));
        }, SAVE_DELAY_MS);
    }

    #list() {
        const peers = [...this.#node.peers].filter((peer) => peer.lifecycle.isCommissioned);
        const known = (endpoint) => this.devices.find((device) => device.endpoint === endpoint);
        const { emit } = this.#options;
        this.devices = peers.flatMap((peer) => {
            const subscription = this.#subscriptions.get(peer) ?? this.#follow(peer);
            return [...peer.endpoints]
                .filter((endpoint) => rolesOf(endpoint).length > 0)
                .map((endpoint) => known(endpoint) ?? new MatterDevice({ peer, endpoint, subscription, emit }));
        });
        this.hasListed = true;
        emit('change');
    }

    /** Gives an object whose `isActive` says from now on whether the node is reporting to the bridge. */
    #follow(peer) {
        const subscription = { isActive: peer.act((agent) => agent.get(NetworkClient).subscriptionActive) === true };
        this.#subscriptions.set(peer, subscription);
        const tellAll = (when) =>
            this.devices.filter((device) => device.peer === peer).forEach((one) => one.tell(when));
        const { subscriptionStatusChanged, subscriptionAlive } = peer.events.network;
        subscriptionAlive.on(() => tellAll());
        subscriptionStatusChanged.on((isActive) => {
            subscription.isActive = isActive;
            if (!isActive) return void this.#options.emit('change');
            this.#list();
            // Whatever has changed did so at some time while the device could not be heard.
            tellAll({ at: null });
        });
        return subscription;
    }

    #onChange({ kind, endpoint, event, payload, timestamp, number }) {
        try {
            for (const device of this.devices) {
                if (kind === 'event' && device.endpoint === endpoint)
                    device.onEvent(event.name, { ...payload, number: Number(number) }, timestamp);
                if (kind === 'update' && device.endpoint === endpoint) device.tell();
            }
        } catch (error) {
            this.#options.log('reading a Matter device', error);
        }
    }
}
