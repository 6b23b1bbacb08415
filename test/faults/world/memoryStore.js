const OPERATORS = {
    '==': (value, wanted) => value === wanted,
    '<': (value, bound) => typeof value === typeof bound && value < bound,
    '<=': (value, bound) => typeof value === typeof bound && value <= bound,
    '>': (value, bound) => typeof value === typeof bound && value > bound,
    '>=': (value, bound) => typeof value === typeof bound && value >= bound,
};

/** A deep copy without undefined fields, which Firestore drops. */
function copy(value) {
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return value.map(copy);
    const fields = {};
    for (const name in value) if (value[name] !== undefined) fields[name] = copy(value[name]);
    return fields;
}

const compare = (one, other) => (one > other) - (one < other);

function isIn(path, collection, group) {
    const parent = path.slice(0, path.lastIndexOf('/'));
    return parent === collection || (group && parent.endsWith(`/${collection}`));
}

/** Keeps the contract of `functions/services/store.js` in memory. `store.test.js` holds both to it. */
export function createMemoryStore() {
    const documents = new Map();
    const watchers = new Set();
    let version = 0;

    const recordOf = (path) => ({ path, ...documents.get(path), data: copy(documents.get(path)?.data ?? null) });

    function put(path, data) {
        if (data) documents.set(path, { data: copy(data), version: ++version });
        else documents.delete(path);
        for (const watcher of watchers) if (watcher.path === path) tell(watcher);
    }

    function tell(watcher) {
        const record = recordOf(watcher.path);
        queueMicrotask(() => watchers.has(watcher) && watcher.onRecord(record));
    }

    const conflicts = ({ path, seen }) => seen && documents.get(path)?.version !== seen.version;

    return {
        read: async (paths) => paths.map(recordOf),

        async query(collection, { where = [], orderBy: [field, direction] = [], after, limit, group = false } = {}) {
            const matches = (data) =>
                (!field || field in data) && where.every(([name, is, value]) => OPERATORS[is](data[name], value));
            const order = (one, other) =>
                (direction === 'desc' ? -1 : 1) *
                (compare(one.data[field], other.data[field]) || compare(one.path, other.path));
            return [...documents]
                .filter(([path, { data }]) => isIn(path, collection, group) && matches(data))
                .map(([path]) => recordOf(path))
                .filter((record) => !after || order(record, after) > 0)
                .sort(order)
                .slice(0, limit);
        },

        async commit(writes) {
            if (writes.some(conflicts)) return false;
            for (const { path, data, isCheck } of writes) if (!isCheck) put(path, data);
            return true;
        },

        watch(path, onRecord) {
            const watcher = { path, onRecord };
            watchers.add(watcher);
            tell(watcher);
            return () => watchers.delete(watcher);
        },

        async removeTree(root) {
            for (const path of [...documents.keys()]) if (`${path}/`.startsWith(`${root}/`)) put(path, null);
        },
    };
}
