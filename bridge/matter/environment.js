import {
    Crypto,
    Entropy,
    Environment,
    fromJson,
    Logger,
    MemoryBlobStorageDriver,
    MemoryStorageDriver,
    Network,
    StorageService,
    toJson,
} from '@matter/main';

// The library logs each command with its fields, a PIN's digits among them.
Logger.level = 'fatal';

/** For a file that holds the library's values, which include bytes and big integers. */
export const MATTER_FORMAT = { parse: fromJson, stringify: toJson };

/**
 * The library's own file storage takes a lock by process id. After a power cut another program may have that id, and
 * the library then refuses to start. So it works on `values` in memory, which the caller saves at each `onChange`.
 */
class WatchedStorage extends MemoryStorageDriver {
    #onChange;

    constructor({ values, onChange }) {
        super(values);
        this.#onChange = onChange;
        this.initialize();
    }

    set(...change) {
        super.set(...change);
        this.#onChange?.();
    }

    delete(...change) {
        super.delete(...change);
        this.#onChange?.();
    }

    clearAll(...change) {
        super.clearAll(...change);
        this.#onChange?.();
    }
}

/** An environment with no parent, so that a node in it can reach no network but the one that it is given. */
export function isolatedEnvironment(name, network, stored = {}) {
    const environment = new Environment(name);
    environment.set(Crypto, Environment.default.get(Crypto));
    environment.set(Entropy, Environment.default.get(Entropy));
    environment.set(Network, network);

    const storage = environment.get(StorageService);
    storage.registerDriver({ id: 'file', create: () => new WatchedStorage(stored) });
    storage.registerBlobDriver({ id: 'memory', create: () => new MemoryBlobStorageDriver() });
    Object.assign(storage, { defaultDriver: 'file', defaultBlobDriver: 'memory' });
    return environment;
}
